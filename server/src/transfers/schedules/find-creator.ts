import { findMember } from '../../access/find-member.js';
import type { Member } from '../../common/caller.js';
import type { Executor } from '../../database/database.js';
import type { ScheduleRow } from './schedules.tables.js';

/** Returns the schedule's creator, or undefined if they no longer hold `transfer.create`. */
export async function findCreator(
  executor: Executor,
  { businessId, createdBy }: ScheduleRow,
): Promise<Member | undefined> {
  const creator = await findMember(executor, businessId, createdBy);
  return creator?.permissions.includes('transfer.create') ? creator : undefined;
}
