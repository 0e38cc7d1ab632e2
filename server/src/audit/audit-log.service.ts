import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import { selectMemberName } from '../common/member-name.js';
import { Database } from '../database/database.js';
import { Keyset, type Page } from '../database/pagination.js';
import { invitations } from '../team/team.tables.js';
import type { AuditEntry, AuditQuery } from './audit.schemas.js';
import { auditEvents } from './audit.tables.js';

const NEWEST_FIRST = new Keyset(auditEvents.createdAt, auditEvents.id, 'descending');

@Injectable()
export class AuditLogService {
  constructor(private readonly database: Database) {}

  /** Joins names at read time, so that deleting a user also removes them from the log. */
  async listEvents(member: Member, query: AuditQuery): Promise<Page<AuditEntry>> {
    const rows = await this.database.db
      .select({
        event: auditEvents,
        actorName: selectMemberName<string | null>(auditEvents.actorId),
        targetName: selectMemberName<string | null>(auditEvents.targetUserId),
        invitedEmail: invitations.email,
      })
      .from(auditEvents)

      .leftJoin(invitations, eq(invitations.id, sql`(${auditEvents.subject} ->> 'id')::uuid`))
      .where(
        and(
          eq(auditEvents.businessId, member.business.id),
          query.category && eq(auditEvents.category, query.category),
          query.actorId ? eq(auditEvents.actorId, query.actorId) : undefined,
          NEWEST_FIRST.startAfter(query.cursor),
        ),
      )
      .orderBy(...NEWEST_FIRST.orderBy)
      .limit(query.limit + 1);
    const entries = rows.map(({ event, actorName, targetName, invitedEmail }) => ({
      ...event,
      actorName: actorName ?? 'Tillwell',
      targetName: targetName ?? invitedEmail,
    }));
    return NEWEST_FIRST.createPage(entries, query.limit, (entry) => entry.createdAt);
  }
}
