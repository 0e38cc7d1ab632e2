import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Problem } from '../common/problem.js';
import { Database, type DbTransaction } from '../database/database.js';
import {
  claimHandle,
  getBusinessRow,
  lockBusiness,
  updateBusinessRow,
} from './business-queries.js';
import type { BusinessDetails, BusinessDetailsInput } from './businesses.schemas.js';
import type { BusinessRow } from './businesses.tables.js';
import { getVerificationState, LEGAL_FIELDS, listMissingFields } from './verification-state.js';
import { VerificationService } from './verification.service.js';

type DetailField = keyof BusinessDetailsInput;

type TimeZoneListener = (tx: DbTransaction, businessId: string, timeZone: string) => Promise<void>;

const FIELD_LABELS: Record<DetailField, string> = {
  name: 'business name',
  handle: 'handle',
  timeZone: 'time zone',
  legalName: 'legal name',
  businessType: 'business type',
  registrationNumber: 'registration number',
  streetAddress: 'street address',
  city: 'city',
};
const DETAIL_FIELDS = Object.keys(FIELD_LABELS) as DetailField[];

const listFormat = new Intl.ListFormat('en-GB');

export function toBusinessDetails(business: BusinessRow): BusinessDetails {
  return {
    ...business,
    verification: {
      state: getVerificationState(business),
      missingFields: listMissingFields(business),
      submittedAt: business.kycSubmittedAt,
      rejectionReason: business.kycRejectionReason,
    },
  };
}

@Injectable()
export class BusinessDetailsService {
  private readonly timeZoneListeners: TimeZoneListener[] = [];

  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
    private readonly verification: VerificationService,
  ) {}

  /** `listener` recomputes stored instants, in the transaction that changes the time zone. */
  registerTimeZoneListener(listener: TimeZoneListener): void {
    this.timeZoneListeners.push(listener);
  }

  async getDetails(member: Member): Promise<BusinessDetails> {
    return toBusinessDetails(await getBusinessRow(this.database.db, member.business.id));
  }

  async updateDetails(member: Member, input: BusinessDetailsInput): Promise<BusinessDetails> {
    await this.database.runInTransaction(async (tx) => {
      const business = await lockBusiness(tx, member.business.id);
      const changedFields = DETAIL_FIELDS.filter((field) => input[field] !== business[field]);
      if (changedFields.length === 0) {
        return;
      }
      if (!(await claimHandle(tx, business.id, input.handle))) {
        throw Problem.invalidField('handle', 'That handle is taken. Try another.', 'handle_taken');
      }
      await updateBusinessRow(tx, business.id, input);
      // The summary omits the values: a sole trader's legal name is a member's name.
      await this.audit.recordEvent(tx, member, {
        category: 'settings',
        action: 'business.updated',
        summary: `Changed the ${listFormat.format(changedFields.map((field) => FIELD_LABELS[field]))}`,
      });
      if (changedFields.includes('timeZone')) {
        for (const listener of this.timeZoneListeners) {
          await listener(tx, business.id, input.timeZone);
        }
      }
      if (LEGAL_FIELDS.some((field) => changedFields.includes(field))) {
        await this.verification.resetVerification(tx, member, business);
      }
    });
    return this.getDetails(member);
  }
}
