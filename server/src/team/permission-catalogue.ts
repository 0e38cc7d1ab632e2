import { OWNER_ONLY_PERMISSIONS, PERMISSIONS, type Permission } from '../common/permissions.js';

interface PermissionDefinition {
  group: string;
  label: string;
  /** Permissions whose data this permission's screens load. */
  requires?: Permission[];
}

/** Every role holds these: Home, Transactions and the location pickers load their data. */
const BASE_PERMISSIONS: readonly Permission[] = ['payment.view', 'location.view'];

/** In display order. */
const DEFINITIONS: Record<Permission, PermissionDefinition> = {
  'payment.view': { group: 'See', label: 'See incoming payments' },
  'location.view': { group: 'See', label: 'See locations and terminals' },
  'customer.view': { group: 'See', label: 'See customers' },
  'invoice.view': { group: 'See', label: 'See invoices', requires: ['customer.view'] },
  'transaction.view': { group: 'See', label: 'See all money in and out' },
  'report.view': {
    group: 'See',
    label: 'See reports',
    requires: ['transaction.view', 'invoice.view'],
  },
  'balance.view': {
    group: 'See',
    label: 'See balances and statements',
    requires: ['transaction.view'],
  },
  'settlement.view': { group: 'See', label: 'See settlements', requires: ['balance.view'] },

  'customer.manage': {
    group: 'Get paid',
    label: 'Add and edit customers',
    requires: ['customer.view'],
  },
  'invoice.manage': {
    group: 'Get paid',
    label: 'Create and send invoices',
    requires: ['invoice.view', 'customer.manage'],
  },
  'payment_link.manage': { group: 'Get paid', label: 'Create payment links' },
  'tap.accept': { group: 'Get paid', label: 'Take Tap to Pay payments' },

  'transfer.create': {
    group: 'Move money',
    label: 'Send transfers and withdraw',
    requires: ['settlement.view'],
  },
  'transfer.approve': {
    group: 'Move money',
    label: 'Approve transfers',
    requires: ['balance.view'],
  },
  'deposit.create': { group: 'Move money', label: 'Add money', requires: ['balance.view'] },
  'top_up.create': {
    group: 'Move money',
    label: 'Send airtime and data',
    requires: ['balance.view'],
  },
  'refund.create': { group: 'Move money', label: 'Refund payments', requires: ['balance.view'] },

  'settlement.manage': {
    group: 'Run the business',
    label: 'Change settlement accounts',
    requires: ['settlement.view'],
  },
  'location.manage': { group: 'Run the business', label: 'Add and edit locations' },
  'terminal.request': {
    group: 'Run the business',
    label: 'Request terminals',
    requires: ['location.manage'],
  },
  'team.manage': { group: 'Run the business', label: 'Invite and remove people' },
  'role.manage': { group: 'Run the business', label: 'Create and edit roles' },
  'business.manage': { group: 'Run the business', label: 'Change business details' },
  'audit.view': {
    group: 'Run the business',
    label: 'See the activity log',
    requires: ['transaction.view'],
  },

  'owner.manage': { group: 'Owners only', label: 'Add and remove owners' },
  'business.delete': { group: 'Owners only', label: 'Delete the business' },
};

/** Returns the direct and indirect prerequisites of `permission`. */
function listPrerequisites(permission: Permission): Permission[] {
  const direct = DEFINITIONS[permission].requires ?? [];
  return [...new Set([...direct, ...direct.flatMap(listPrerequisites)])];
}

/** Adds the base permissions and every prerequisite, and orders the result like `PERMISSIONS`. */
export function addPrerequisites(permissions: readonly Permission[]): Permission[] {
  const included = new Set([
    ...BASE_PERMISSIONS,
    ...permissions,
    ...permissions.flatMap(listPrerequisites),
  ]);
  return PERMISSIONS.filter((permission) => included.has(permission));
}

export const PERMISSION_CATALOGUE = (Object.keys(DEFINITIONS) as Permission[]).map(
  (permission) => ({
    ...DEFINITIONS[permission],
    permission,
    requires: listPrerequisites(permission),
    isAlwaysGranted: BASE_PERMISSIONS.includes(permission),
    isOwnerOnly: OWNER_ONLY_PERMISSIONS.includes(permission),
  }),
);
