import { Injectable } from '@nestjs/common';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import { lockBusiness } from '../businesses/business-queries.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database, getOnlyRow, type DbTransaction, type Executor } from '../database/database.js';
import { terminals } from '../terminals/terminals.tables.js';
import type { LocationInput } from './locations.schemas.js';
import { locations, type LocationRow } from './locations.tables.js';

/** Bounds the list, which pickers load whole. */
const MAX_LOCATION_COUNT = 200;

/** Pickers and receipts show only the name, so it must identify the location. */
function assertNameIsUnused(otherLocations: LocationRow[], name: string): void {
  if (otherLocations.some((location) => location.name.toLowerCase() === name.toLowerCase())) {
    throw Problem.invalidField('name', 'You already have a location with this name.');
  }
}

@Injectable()
export class LocationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  async listLocations(
    member: Member,
    executor: Executor = this.database.db,
  ): Promise<LocationRow[]> {
    const rows = await executor
      .select()
      .from(locations)
      .where(and(eq(locations.businessId, member.business.id), isNull(locations.deletedAt)));
    return rows.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
  }

  createLocation(member: Member, input: LocationInput): Promise<LocationRow> {
    return this.database.runInTransaction(async (tx) => {
      const currentLocations = await this.lockLocations(tx, member);
      if (currentLocations.length >= MAX_LOCATION_COUNT) {
        const detail = `A business can have up to ${MAX_LOCATION_COUNT} locations.`;
        throw Problem.conflict('location_limit_reached', detail);
      }
      assertNameIsUnused(currentLocations, input.name);
      await this.recordChange(tx, member, 'created', `Added the location ${input.name}`);
      const values = { ...input, businessId: member.business.id, createdAt: this.clock.now() };
      return getOnlyRow(await tx.insert(locations).values(values).returning());
    });
  }

  updateLocation(member: Member, locationId: string, input: LocationInput): Promise<LocationRow> {
    return this.database.runInTransaction(async (tx) => {
      const currentLocations = await this.lockLocations(tx, member);
      const otherLocations = currentLocations.filter(({ id }) => id !== locationId);
      if (otherLocations.length === currentLocations.length) {
        throw Problem.notFound('location');
      }
      assertNameIsUnused(otherLocations, input.name);
      await this.recordChange(tx, member, 'updated', `Edited the location ${input.name}`);
      return getOnlyRow(
        await tx.update(locations).set(input).where(eq(locations.id, locationId)).returning(),
      );
    });
  }

  deleteLocation(member: Member, locationId: string): Promise<void> {
    return this.database.runInTransaction(async (tx) => {
      // The update waits for every `requireLocation` lock, so the count below includes their terminals.
      const [location] = await tx
        .update(locations)
        .set({ deletedAt: this.clock.now() })
        .where(
          and(
            eq(locations.id, locationId),
            eq(locations.businessId, member.business.id),
            isNull(locations.deletedAt),
          ),
        )
        .returning();
      if (!location) {
        throw Problem.notFound('location');
      }
      const terminalCount = await tx.$count(
        terminals,
        and(eq(terminals.locationId, locationId), ne(terminals.status, 'rejected')),
      );
      if (terminalCount > 0) {
        const detail =
          terminalCount === 1
            ? `${location.name} has a terminal. Move it to another location first.`
            : `${location.name} has ${terminalCount} terminals. Move them to another location first.`;
        throw Problem.conflict('location_has_terminals', detail);
      }
      await this.recordChange(tx, member, 'deleted', `Deleted the location ${location.name}`);
    });
  }

  /** Returns the locations, whose number and names cannot grow or change until `tx` ends. */
  private async lockLocations(tx: DbTransaction, member: Member): Promise<LocationRow[]> {
    await lockBusiness(tx, member.business.id);
    return this.listLocations(member, tx);
  }

  private recordChange(
    tx: DbTransaction,
    member: Member,
    change: 'created' | 'updated' | 'deleted',
    summary: string,
  ): Promise<void> {
    const action = `location.${change}`;
    return this.audit.recordEvent(tx, member, { category: 'settings', action, summary });
  }
}
