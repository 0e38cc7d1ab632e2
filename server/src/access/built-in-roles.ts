import { OWNER_ONLY_PERMISSIONS, PERMISSIONS, type Permission } from '../common/permissions.js';
import type { Executor } from '../database/database.js';
import { roles } from './access.tables.js';

export type BuiltInRoleKey = 'owner' | 'admin' | 'finance' | 'sales' | 'viewer';

interface BuiltInRole {
  id: string;
  name: string;
  permissions: Permission[];
}

const BASIC_VIEW: Permission[] = ['payment.view', 'invoice.view', 'customer.view', 'location.view'];

export const BUILT_IN_ROLES: Record<BuiltInRoleKey, BuiltInRole> = {
  owner: {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Owner',
    permissions: [...PERMISSIONS],
  },
  admin: {
    id: '00000000-0000-4000-8000-000000000002',
    name: 'Admin',
    permissions: PERMISSIONS.filter((permission) => !OWNER_ONLY_PERMISSIONS.includes(permission)),
  },
  finance: {
    id: '00000000-0000-4000-8000-000000000003',
    name: 'Finance',
    permissions: [
      ...BASIC_VIEW,
      'transaction.view',
      'report.view',
      'balance.view',
      'settlement.view',
      'transfer.create',
      'transfer.approve',
      'deposit.create',
      'top_up.create',
      'refund.create',
    ],
  },
  sales: {
    id: '00000000-0000-4000-8000-000000000004',
    name: 'Sales',
    permissions: [
      ...BASIC_VIEW,
      'customer.manage',
      'invoice.manage',
      'payment_link.manage',
      'tap.accept',
    ],
  },
  viewer: {
    id: '00000000-0000-4000-8000-000000000005',
    name: 'Viewer',
    permissions: [...BASIC_VIEW, 'transaction.view', 'report.view'],
  },
};

export async function storeBuiltInRoles(executor: Executor): Promise<void> {
  for (const { id, name, permissions } of Object.values(BUILT_IN_ROLES)) {
    await executor
      .insert(roles)
      .values({ id, name, permissions })
      .onConflictDoUpdate({ target: roles.id, set: { name, permissions } });
  }
}
