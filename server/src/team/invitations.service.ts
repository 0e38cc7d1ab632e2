import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { MailService } from '../mail/mail.service.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import { hasAllPermissionsOf, lockTeam, requireAssignableRole } from './team-authorization.js';
import {
  listActiveMembers,
  listPendingInvitations,
  type InvitationRecord,
} from './team-queries.js';
import type { Invitation, NewInvitation } from './team.schemas.js';
import { invitations, type InvitationRow } from './team.tables.js';

const VALIDITY_DAYS = 7;
/** Members and pending invitations together. */
const MAX_TEAM_SIZE = 200;

const SENDER_LIMIT: RateLimit = { name: 'invitation_sender', maxCount: 30, windowSeconds: 3600 };
const RECIPIENT_LIMIT: RateLimit = {
  name: 'invitation_recipient',
  maxCount: 5,
  windowSeconds: 3600,
};

export function toInvitation(viewer: Member, record: InvitationRecord, now: Date): Invitation {
  return {
    ...record,
    isExpired: record.expiresAt <= now,
    isManageable: hasAllPermissionsOf(viewer, record),
  };
}

function requireManageableInvitation(
  actor: Member,
  records: InvitationRecord[],
  invitationId: string,
): InvitationRecord {
  const record = records.find(({ id }) => id === invitationId);
  if (!record) {
    throw Problem.notFound('invitation');
  }
  if (!hasAllPermissionsOf(actor, record)) {
    throw Problem.forbidden('This invitation is for a role that can do more than yours.');
  }
  return record;
}

/** The inviting side. `ReceivedInvitationsService` is the invited side. */
@Injectable()
export class InvitationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async createInvitation(member: Member, { email, roleId }: NewInvitation): Promise<Invitation> {
    await this.consumeLimits(member, email);
    return this.database.runInTransaction(async (tx) => {
      const actor = await lockTeam(tx, member, 'team.manage');
      const { name: roleName, permissions } = await requireAssignableRole(tx, actor, roleId);
      await this.prepareAddress(tx, actor, email);
      const row = getOnlyRow(
        await tx
          .insert(invitations)
          .values({
            businessId: actor.business.id,
            email,
            roleId,
            ...this.getSendingColumns(actor),
          })
          .returning(),
      );
      const record = { ...row, roleName, permissions };
      await this.recordEvent(tx, actor, record, 'invitation.sent', 'Sent an invitation');
      this.enqueueMail(tx, actor, record);
      return toInvitation(actor, record, this.clock.now());
    });
  }

  /** Restarts the validity period and makes `member` the sender. */
  async resendInvitation(member: Member, invitationId: string): Promise<void> {
    const unlockedRecords = await listPendingInvitations(this.database.db, member.business.id);
    await this.consumeLimits(
      member,
      requireManageableInvitation(member, unlockedRecords, invitationId).email,
    );
    await this.database.runInTransaction(async (tx) => {
      const actor = await lockTeam(tx, member, 'team.manage');
      const records = await listPendingInvitations(tx, actor.business.id);
      const record = requireManageableInvitation(actor, records, invitationId);
      await tx
        .update(invitations)
        .set(this.getSendingColumns(actor))
        .where(eq(invitations.id, record.id));
      await this.recordEvent(tx, actor, record, 'invitation.resent', 'Resent an invitation');
      this.enqueueMail(tx, actor, record);
    });
  }

  revokeInvitation(member: Member, invitationId: string): Promise<void> {
    return this.database.runInTransaction(async (tx) => {
      const actor = await lockTeam(tx, member, 'team.manage');
      const records = await listPendingInvitations(tx, actor.business.id);
      const record = requireManageableInvitation(actor, records, invitationId);
      await tx.update(invitations).set({ status: 'revoked' }).where(eq(invitations.id, record.id));
      await this.recordEvent(tx, actor, record, 'invitation.revoked', 'Cancelled an invitation');
    });
  }

  /** Throws unless `email` can be invited, and closes its expired invitation if it has one. */
  private async prepareAddress(
    tx: DbTransaction,
    { business }: Member,
    email: string,
  ): Promise<void> {
    const members = await listActiveMembers(tx, business.id);
    if (members.some((member) => member.email === email)) {
      throw Problem.invalidField('email', 'This person is already on your team.', 'already_member');
    }
    const pendingInvitations = await listPendingInvitations(tx, business.id);
    const previous = pendingInvitations.find((invitation) => invitation.email === email);
    if (previous && previous.expiresAt > this.clock.now()) {
      throw Problem.invalidField(
        'email',
        'This person already has an invitation. You can resend it from Team.',
        'already_invited',
      );
    }
    if (previous) {
      await tx
        .update(invitations)
        .set({ status: 'revoked' })
        .where(eq(invitations.id, previous.id));
    } else if (members.length + pendingInvitations.length >= MAX_TEAM_SIZE) {
      throw Problem.conflict(
        'team_full',
        `A team can have up to ${MAX_TEAM_SIZE} people, counting invitations.`,
      );
    }
  }

  private async consumeLimits(member: Member, email: string): Promise<void> {
    await this.rateLimits.consumeLimit(SENDER_LIMIT, member.userId);
    await this.rateLimits.consumeLimit(RECIPIENT_LIMIT, `${member.business.id}:${email}`);
  }

  private getSendingColumns(
    actor: Member,
  ): Pick<InvitationRow, 'invitedBy' | 'sentAt' | 'expiresAt'> {
    const sentAt = this.clock.now();
    return { invitedBy: actor.userId, sentAt, expiresAt: addHours(sentAt, VALIDITY_DAYS * 24) };
  }

  private recordEvent(
    tx: DbTransaction,
    actor: Member,
    record: InvitationRecord,
    action: string,
    description: string,
  ): Promise<void> {
    return this.audit.recordEvent(tx, actor, {
      category: 'team',
      action,
      summary: `${description} (${record.roleName})`,
      subject: { type: 'invitation', id: record.id },
    });
  }

  /** The mail carries no token: the invitation belongs to whoever proves that they own the address. */
  private enqueueMail(tx: DbTransaction, { business }: Member, record: InvitationRecord): void {
    this.mail.enqueueMail(tx, {
      to: record.email,
      subject: `Join ${business.name} on Tillwell`,
      heading: `You’re invited to join ${business.name}`,
      paragraphs: [
        'Open the Tillwell app and sign in with this email address to accept.',
        'New to Tillwell? Choose “Join a team” on the first screen.',
      ],
      rows: [
        { label: 'Business', value: business.name },
        { label: 'Your role', value: record.roleName },
      ],
      footnote: `This invitation lasts ${VALIDITY_DAYS} days. If you weren’t expecting it, you can ignore it.`,
    });
  }
}
