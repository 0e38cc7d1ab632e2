import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { createId } from '../common/random.js';
import { Database } from '../database/database.js';
import { defineStatement } from '../database/statement.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import type {
  ImportConfirmation,
  ImportFile,
  ImportPreview,
  ImportResult,
} from './customer-imports.schemas.js';
import { customerImports } from './customer-imports.tables.js';
import { parseFile, planImport, type ImportPlan, type ParsedFile } from './import-plan.js';

const PREVIEW_ROW_COUNT = 500;

const FILES_PER_USER: RateLimit = { name: 'customer_import', maxCount: 60, windowSeconds: 600 };

/** One JSON parameter holds every row: 10,000 rows would exceed the limit on bind parameters. */
const insertCustomers = defineStatement(
  'insert_imported_customers',
  `insert into customers (id, business_id, name, email, phone, country, search_text, created_at)
   select id, $1, name, email, phone, country, "searchText", $2
   from json_to_recordset($3)
     as imported(id uuid, name text, email text, phone text, country text, "searchText" text)`,
);

function countOutcomes({ addedRows, duplicateRows, rejectedRows }: ImportPlan): ImportResult {
  return {
    addedCount: addedRows.length,
    duplicateCount: duplicateRows.length,
    rejectedCount: rejectedRows.length,
  };
}

@Injectable()
export class CustomerImportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async previewImport(member: Member, { contentBase64 }: ImportFile): Promise<ImportPreview> {
    const file = await this.parseUpload(member, contentBase64);
    const plan = await planImport(this.database.db, member.business.id, file);
    return {
      ...countOutcomes(plan),
      addedRows: plan.addedRows.slice(0, PREVIEW_ROW_COUNT),
      duplicateRows: plan.duplicateRows.slice(0, PREVIEW_ROW_COUNT),
      rejectedRows: plan.rejectedRows.slice(0, PREVIEW_ROW_COUNT),
      ignoredHeadings: file.ignoredHeadings,
    };
  }

  /** Adds all of the file's new customers or none. Duplicates are determined again. */
  async confirmImport(
    member: Member,
    { id, contentBase64 }: ImportConfirmation,
  ): Promise<ImportResult> {
    const businessId = member.business.id;
    const contentHash = createHash('sha256').update(contentBase64).digest('hex');
    const file = await this.parseUpload(member, contentBase64);
    return this.database.runInTransaction(async (tx) => {
      // Serializes a business's imports, so that each one sees the customers of the one before.
      await tx.execute(
        sql`select pg_advisory_xact_lock(hashtextextended(${`customer_import:${businessId}`}, 0))`,
      );
      const [earlierImport] = await tx
        .select()
        .from(customerImports)
        .where(and(eq(customerImports.businessId, businessId), eq(customerImports.id, id)));
      if (earlierImport && earlierImport.contentHash !== contentHash) {
        throw Problem.invalidField(
          'id',
          'This import already ran with another file. Choose the file again.',
        );
      }
      if (earlierImport) {
        return earlierImport;
      }
      const plan = await planImport(tx, businessId, file);
      const result = countOutcomes(plan);
      const createdAt = this.clock.now();
      const rows = plan.addedRows.map((row) => ({ ...row, id: createId() }));
      await insertCustomers(tx, [businessId, createdAt, JSON.stringify(rows)]);
      await tx
        .insert(customerImports)
        .values({ ...result, businessId, id, contentHash, createdAt });
      await this.audit.recordEvent(tx, member, {
        category: 'sales',
        action: 'customers.imported',
        summary: `Imported ${rows.length.toLocaleString('en')} ${rows.length === 1 ? 'customer' : 'customers'}`,
      });
      return result;
    });
  }

  private async parseUpload(member: Member, contentBase64: string): Promise<ParsedFile> {
    await this.rateLimits.consumeLimit(FILES_PER_USER, member.userId);
    return parseFile(Buffer.from(contentBase64, 'base64'), member.business.country);
  }
}
