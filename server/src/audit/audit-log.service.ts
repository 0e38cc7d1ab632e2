import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Member } from '../common/caller.js';
import { Database } from '../database/database.js';
import { Keyset, type Page } from '../database/pagination.js';
import { invitations } from '../team/team.tables.js';
import { users, type UserRow } from '../users/users.tables.js';
import type { AuditEntry, AuditQuery } from './audit.schemas.js';
import { auditEvents } from './audit.tables.js';

const NEWEST_FIRST = new Keyset(auditEvents.createdAt, auditEvents.id, 'descending');

const actors = alias(users, 'actors');
const targets = alias(users, 'targets');

function getUserName(user: Pick<UserRow, 'email' | 'displayName' | 'deletedAt'>): string {
  return user.deletedAt ? 'Deleted user' : (user.displayName ?? user.email);
}

@Injectable()
export class AuditLogService {
  constructor(private readonly database: Database) {}

  /** Joins names at read time, so that deleting a user also removes them from the log. */
  async listEvents(member: Member, query: AuditQuery): Promise<Page<AuditEntry>> {
    const rows = await this.database.db
      .select({
        event: auditEvents,
        actor: {
          email: actors.email,
          displayName: actors.displayName,
          deletedAt: actors.deletedAt,
        },
        target: {
          email: targets.email,
          displayName: targets.displayName,
          deletedAt: targets.deletedAt,
        },
        invitedEmail: invitations.email,
      })
      .from(auditEvents)
      .leftJoin(actors, eq(actors.id, auditEvents.actorId))
      .leftJoin(targets, eq(targets.id, auditEvents.targetUserId))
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
    const entries = rows.map(({ event, actor, target, invitedEmail }) => ({
      ...event,
      actorName: actor ? getUserName(actor) : 'Tillwell',
      targetName: target ? getUserName(target) : invitedEmail,
    }));
    return NEWEST_FIRST.createPage(entries, query.limit, (entry) => entry.createdAt);
  }
}
