import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import { lockBusiness } from '../businesses/business-queries.js';
import { businesses } from '../businesses/businesses.tables.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { NotifierService } from '../notifications/notifier.service.js';
import { assertEligible } from './eligibility.js';
import { getSerialKey } from './serial.js';
import {
  terminalRequests,
  terminals,
  type RequestStatus,
  type TerminalRequestRow,
} from './terminals.tables.js';

type Decision = Exclude<RequestStatus, 'requested'>;

/** The statuses from which each decision can be made. */
const PREVIOUS_STATUSES: Record<Decision, RequestStatus[]> = {
  approved: ['requested'],
  rejected: ['requested', 'approved'],
  shipped: ['approved'],
};

const NOTIFICATION_TITLES: Record<Decision, string> = {
  approved: 'Your terminal request was approved',
  rejected: 'Your terminal request wasn’t approved',
  shipped: 'Your terminal order is on its way',
};

/** The operator's decisions on terminal requests. */
@Injectable()
export class TerminalFulfilmentService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifier: NotifierService,
  ) {}

  /** Orders oldest first, as a work queue. */
  listRequests(
    statuses: RequestStatus[],
    limit: number,
  ): Promise<(TerminalRequestRow & { businessHandle: string })[]> {
    return this.database.db
      .select({ ...getTableColumns(terminalRequests), businessHandle: businesses.handle })
      .from(terminalRequests)
      .innerJoin(businesses, eq(businesses.id, terminalRequests.businessId))
      .where(and(inArray(terminalRequests.status, statuses), isNull(businesses.deletedAt)))
      .orderBy(terminalRequests.requestedAt)
      .limit(limit);
  }

  async getRequest(requestId: string): Promise<TerminalRequestRow> {
    const [request] = await this.database.db
      .select()
      .from(terminalRequests)
      .where(eq(terminalRequests.id, requestId));
    if (!request) {
      throw Problem.notFound('terminal request');
    }
    return request;
  }

  async approveRequest(requestId: string): Promise<TerminalRequestRow> {
    const request = await this.getRequest(requestId);
    const changes = { status: 'approved', approvedAt: this.clock.now() } as const;
    return this.database.runInTransaction((tx) =>
      this.recordDecision(tx, request, changes, 'We’ll tell you as soon as it ships.'),
    );
  }

  async rejectRequest(requestId: string, rejectionReason: string): Promise<TerminalRequestRow> {
    const request = await this.getRequest(requestId);
    const changes = { status: 'rejected', rejectedAt: this.clock.now(), rejectionReason } as const;
    return this.database.runInTransaction((tx) =>
      this.recordDecision(tx, request, changes, rejectionReason),
    );
  }

  /** @param serials One for each terminal of the request. */
  async shipRequest(requestId: string, serials: string[]): Promise<TerminalRequestRow> {
    const request = await this.getRequest(requestId);
    if (serials.length !== request.quantity) {
      const message = `The request needs ${request.quantity} serials, but ${serials.length} were given.`;
      throw Problem.invalidField('serials', message);
    }
    const changes = { status: 'shipped', shippedAt: this.clock.now() } as const;
    const body = 'When it arrives, scan the code on each terminal to activate it.';
    return this.database.runInTransaction(async (tx) => {
      const shippedRequest = await this.recordDecision(tx, request, changes, body);
      for (const serial of serials) {
        await this.assignSerial(tx, requestId, serial);
      }
      return shippedRequest;
    });
  }

  private async assignSerial(tx: DbTransaction, requestId: string, serial: string): Promise<void> {
    const serialKey = getSerialKey(serial);
    if ((await tx.$count(terminals, eq(terminals.serialKey, serialKey))) > 0) {
      throw Problem.conflict('serial_in_use', `Another terminal has the serial ${serial}.`);
    }
    const unassignedId = tx
      .select({ id: terminals.id })
      .from(terminals)
      .where(and(eq(terminals.requestId, requestId), isNull(terminals.serial)))
      .orderBy(terminals.id)
      .limit(1);
    await tx.update(terminals).set({ serial, serialKey }).where(eq(terminals.id, unassignedId));
  }

  private async recordDecision(
    tx: DbTransaction,
    { id, businessId }: TerminalRequestRow,
    changes: Partial<TerminalRequestRow> & { status: Decision },
    notificationBody: string,
  ): Promise<TerminalRequestRow> {
    const { status } = changes;
    // The business's lock also serializes the decisions on its requests.
    const business = await lockBusiness(tx, businessId);
    const isRequest = eq(terminalRequests.id, id);
    const current = getOnlyRow(await tx.select().from(terminalRequests).where(isRequest));
    if (!PREVIOUS_STATUSES[status].includes(current.status)) {
      const detail = `A request with status ${current.status} cannot be ${status}.`;
      throw Problem.conflict('terminal_request_status', detail);
    }
    if (status !== 'rejected') {
      assertEligible(business);
    }
    await tx.update(terminalRequests).set(changes).where(isRequest);
    const [terminal] = await tx
      .update(terminals)
      .set({ status })
      .where(eq(terminals.requestId, id))
      .returning();
    const subject = terminal && ({ type: 'terminal', id: terminal.id } as const);
    await this.audit.recordEvent(
      tx,
      { userId: null, business },
      {
        category: 'settings',
        action: `terminal.${status}`,
        summary: `A terminal request was ${status}`,
        subject,
      },
    );
    await this.notifier.notifyMembers(tx, {
      businessId,
      audience: { permission: 'terminal.request' },
      category: 'business',
      title: NOTIFICATION_TITLES[status],
      body: notificationBody,
      subject,
    });
    return { ...current, ...changes };
  }
}
