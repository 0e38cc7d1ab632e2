import { Injectable } from '@nestjs/common';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import { getBusinessRow, lockBusiness } from '../businesses/business-queries.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { createId } from '../common/random.js';
import { Database, type DbTransaction } from '../database/database.js';
import { locations } from '../locations/locations.tables.js';
import { requireLocation } from '../locations/require-location.js';
import { RailService } from '../rail/rail.service.js';
import { assertEligible, findIneligibility, RAIL_UNAVAILABLE } from './eligibility.js';
import { getSerialKey } from './serial.js';
import {
  MAX_REQUEST_QUANTITY,
  type Eligibility,
  type NewTerminalRequest,
  type Terminal,
  type TerminalRequest,
} from './terminals.schemas.js';
import { terminalRequests, terminals } from './terminals.tables.js';

/** Bounds the list, which the app loads whole. Rejected terminals are not counted. */
const MAX_TERMINAL_COUNT = 500;

function matchTerminals(member: Member, condition?: SQL): SQL | undefined {
  return and(eq(terminals.businessId, member.business.id), condition);
}

async function assertWithinLimit(
  tx: DbTransaction,
  member: Member,
  quantity: number,
): Promise<void> {
  const isLive = matchTerminals(member, ne(terminals.status, 'rejected'));
  if ((await tx.$count(terminals, isLive)) + quantity > MAX_TERMINAL_COUNT) {
    const message = `A business can have up to ${MAX_TERMINAL_COUNT} terminals.`;
    throw Problem.invalidField('quantity', message);
  }
}

/** The merchant's side of terminals. `TerminalFulfilmentService` is the operator's. */
@Injectable()
export class TerminalsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly rail: RailService,
  ) {}

  async getEligibility(member: Member): Promise<Eligibility> {
    const business = await getBusinessRow(this.database.db, member.business.id);
    return {
      ineligibility: this.rail.isAvailable ? findIneligibility(business) : RAIL_UNAVAILABLE,
      maxQuantity: MAX_REQUEST_QUANTITY,
    };
  }

  /** Orders by location, then newest request first. */
  async listTerminals(member: Member, condition?: SQL): Promise<Terminal[]> {
    const rows = await this.database.db
      .select({ terminal: terminals, request: terminalRequests, locationName: locations.name })
      .from(terminals)
      .innerJoin(terminalRequests, eq(terminalRequests.id, terminals.requestId))
      .innerJoin(locations, eq(locations.id, terminals.locationId))
      .where(matchTerminals(member, condition))
      .orderBy(locations.name, desc(terminalRequests.requestedAt), terminals.id);
    return rows.map(({ terminal, request, locationName }) => ({
      ...request,
      ...terminal,
      locationName,
      serial: terminal.status === 'active' ? terminal.serial : null,
      serialSuffix: terminal.serialKey?.slice(-4) ?? null,
    }));
  }

  async getTerminal(member: Member, terminalId: string): Promise<Terminal> {
    const [terminal] = await this.listTerminals(member, eq(terminals.id, terminalId));
    if (!terminal) {
      throw Problem.notFound('terminal');
    }
    return terminal;
  }

  async requestTerminals(member: Member, input: NewTerminalRequest): Promise<TerminalRequest> {
    this.rail.requireAdapter();
    const { id = createId(), locationId, quantity, deliveryAddress } = input;
    const businessId = member.business.id;
    const status = 'requested';
    await this.database.runInTransaction(async (tx) => {
      assertEligible(await lockBusiness(tx, businessId));
      const insertion = await tx
        .insert(terminalRequests)
        .values({
          id,
          businessId,
          status,
          quantity,
          deliveryAddress,
          requestedAt: this.clock.now(),
        })
        .onConflictDoNothing();
      if (insertion.rowCount === 0) {
        return;
      }
      const location = await requireLocation(tx, businessId, locationId);
      await assertWithinLimit(tx, member, quantity);
      const values = { businessId, requestId: id, locationId, status } as const;
      await tx.insert(terminals).values(Array.from({ length: quantity }, () => values));
      await this.audit.recordEvent(tx, member, {
        category: 'settings',
        action: 'terminal.requested',
        summary: `Requested ${quantity === 1 ? 'a terminal' : `${quantity} terminals`} for ${location.name}`,
      });
    });
    const requestedTerminals = await this.listTerminals(member, eq(terminals.requestId, id));
    if (requestedTerminals.length === 0) {
      // Another business's request has this id.
      throw Problem.notFound('request');
    }
    return { id, terminals: requestedTerminals };
  }

  /** Activating an active terminal changes nothing. */
  async activateTerminal(member: Member, serial: string): Promise<Terminal> {
    const terminalId = await this.database.runInTransaction(async (tx) => {
      const [terminal] = await tx
        .select()
        .from(terminals)
        .where(matchTerminals(member, eq(terminals.serialKey, getSerialKey(serial))))
        .for('no key update');
      if (!terminal) {
        const message = `No terminal with that serial number was sent to ${member.business.name}.`;
        throw Problem.invalidField('serial', message, 'serial_unknown');
      }
      if (terminal.status === 'shipped') {
        await tx
          .update(terminals)
          .set({ status: 'active', activatedAt: this.clock.now() })
          .where(eq(terminals.id, terminal.id));
        await this.audit.recordEvent(tx, member, {
          category: 'settings',
          action: 'terminal.activated',
          summary: `Activated the terminal ${terminal.serial}`,
          subject: { type: 'terminal', id: terminal.id },
        });
      }
      return terminal.id;
    });
    return this.getTerminal(member, terminalId);
  }

  /** Earlier payments keep the location that they were taken at. */
  async moveTerminal(member: Member, terminalId: string, locationId: string): Promise<Terminal> {
    await this.database.runInTransaction(async (tx) => {
      const location = await requireLocation(tx, member.business.id, locationId);
      const update = await tx
        .update(terminals)
        .set({ locationId })
        .where(matchTerminals(member, eq(terminals.id, terminalId)));
      if (update.rowCount === 0) {
        throw Problem.notFound('terminal');
      }
      await this.audit.recordEvent(tx, member, {
        category: 'settings',
        action: 'terminal.moved',
        summary: `Moved a terminal to ${location.name}`,
        subject: { type: 'terminal', id: terminalId },
      });
    });
    return this.getTerminal(member, terminalId);
  }
}
