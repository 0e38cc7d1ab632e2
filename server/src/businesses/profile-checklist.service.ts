import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import type { Member } from '../common/caller.js';
import type { Permission } from '../common/permissions.js';
import { Database, getOnlyRow } from '../database/database.js';
import { RailService } from '../rail/rail.service.js';
import { settlementAccounts } from '../settlements/settlements.tables.js';
import { users } from '../users/users.tables.js';
import { getBusinessRow } from './business-queries.js';
import type { ProfileChecklist, ProfileStep } from './businesses.schemas.js';
import { getVerificationState, listMissingFields } from './verification-state.js';

/** Permissions whose actions ask for the PIN. */
const PIN_PERMISSIONS: Permission[] = [
  'transfer.create',
  'transfer.approve',
  'top_up.create',
  'refund.create',
  'settlement.manage',
];

@Injectable()
export class ProfileChecklistService {
  constructor(
    private readonly database: Database,
    private readonly rail: RailService,
  ) {}

  /** Lists only the steps that `member`'s role needs and can complete. */
  async getChecklist(member: Member): Promise<ProfileChecklist> {
    const { db } = this.database;
    const user = getOnlyRow(await db.select().from(users).where(eq(users.id, member.userId)));
    const business = await getBusinessRow(db, member.business.id);
    const canManageBusiness = member.permissions.includes('business.manage');

    const steps: ProfileStep[] = [{ key: 'name', isDone: user.displayName !== null }];
    if (canManageBusiness) {
      steps.push({ key: 'business_details', isDone: listMissingFields(business).length === 0 });
    }
    if (PIN_PERMISSIONS.some((permission) => member.permissions.includes(permission))) {
      steps.push({ key: 'pin', isDone: user.pinHash !== null });
    }
    // Adding an account takes the rail's name lookup.
    if (member.permissions.includes('settlement.manage') && this.rail.isAvailable) {
      const accountCount = await db.$count(
        settlementAccounts,
        and(eq(settlementAccounts.businessId, business.id), isNull(settlementAccounts.deletedAt)),
      );
      steps.push({ key: 'settlement_account', isDone: accountCount > 0 });
    }
    return { steps, verificationState: canManageBusiness ? getVerificationState(business) : null };
  }
}
