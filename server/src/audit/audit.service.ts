import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Subject } from '../common/subject.js';
import type { DbTransaction } from '../database/database.js';
import { auditEvents, type AuditCategory } from './audit.tables.js';

/** A `Member`, or `{ userId: null, business }` when Tillwell or an operator acts. */
export interface AuditActor {
  userId: string | null;
  business: { id: string };
}

interface AuditEvent {
  category: AuditCategory;
  /** Stable identifier, for example `refund.created`. */
  action: string;
  /**
   * Shown to users, for example `Refunded ₦2,000.00`. It never contains a member's name or email,
   * because deletion does not rewrite it; `targetUserId` identifies the affected member.
   */
  summary: string;
  targetUserId?: string;
  subject?: Subject;
}

@Injectable()
export class AuditService {
  constructor(private readonly clock: Clock) {}

  async recordEvent(tx: DbTransaction, actor: AuditActor, event: AuditEvent): Promise<void> {
    await tx.insert(auditEvents).values({
      ...event,
      businessId: actor.business.id,
      actorId: actor.userId,
      createdAt: this.clock.now(),
    });
  }
}
