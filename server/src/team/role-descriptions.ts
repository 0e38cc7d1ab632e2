import { BUILT_IN_ROLES } from '../access/built-in-roles.js';
import type { Permission } from '../common/permissions.js';
import { PERMISSION_CATALOGUE } from './permission-catalogue.js';
import type { RoleRow } from './team-queries.js';
import type { RoleInput } from './team.schemas.js';

const BUILT_IN_DESCRIPTIONS: Record<string, string> = {
  [BUILT_IN_ROLES.owner.id]: 'Can do everything, including deleting the business.',
  [BUILT_IN_ROLES.admin.id]: 'Runs everything except owners and deleting the business.',
  [BUILT_IN_ROLES.finance.id]: 'Sends, approves and refunds money, and sees balances.',
  [BUILT_IN_ROLES.sales.id]:
    'Bills customers and takes payments. Can’t send money or see balances.',
  [BUILT_IN_ROLES.viewer.id]: 'Sees transactions and reports. Can’t change anything.',
};

export function describeRole({ id, permissions }: RoleRow): string {
  return BUILT_IN_DESCRIPTIONS[id] ?? `Custom role with ${permissions.length} permissions.`;
}

/** Returns the labels of the permissions that are in `included` and not in `excluded`. */
function joinLabels(included: Permission[], excluded: Permission[]): string {
  return PERMISSION_CATALOGUE.filter(
    ({ permission }) => included.includes(permission) && !excluded.includes(permission),
  )
    .map(({ label }) => label)
    .join(', ');
}

export function describeRoleChange(previous: RoleInput, next: RoleInput): string {
  const addedLabels = joinLabels(next.permissions, previous.permissions);
  const removedLabels = joinLabels(previous.permissions, next.permissions);
  return [
    previous.name === next.name
      ? `Edited the role ${next.name}`
      : `Renamed the role ${previous.name} to ${next.name}`,
    addedLabels && `Added: ${addedLabels}`,
    removedLabels && `Removed: ${removedLabels}`,
  ]
    .filter(Boolean)
    .join('. ');
}
