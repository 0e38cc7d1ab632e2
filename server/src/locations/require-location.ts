import { and, eq, isNull } from 'drizzle-orm';
import { Problem } from '../common/problem.js';
import type { DbTransaction } from '../database/database.js';
import { locations, type LocationRow } from './locations.tables.js';

/** Validates a request's `locationId`, and prevents the location's deletion until `tx` ends. */
export async function requireLocation(
  tx: DbTransaction,
  businessId: string,
  locationId: string,
): Promise<LocationRow> {
  const [location] = await tx
    .select()
    .from(locations)
    .where(
      and(
        eq(locations.id, locationId),
        eq(locations.businessId, businessId),
        isNull(locations.deletedAt),
      ),
    )
    .for('share');
  if (!location) {
    throw Problem.invalidField('locationId', 'Choose one of your locations.');
  }
  return location;
}
