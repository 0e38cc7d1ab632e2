import type { Permission, PermissionInfo } from '../services/api';

interface PermissionGroup {
  title: string;
  entries: PermissionInfo[];
}

export function groupPermissions(catalogue: PermissionInfo[]): PermissionGroup[] {
  const titles = [...new Set(catalogue.map(({ group }) => group))];
  return titles.map((title) => ({
    title,
    entries: catalogue.filter(({ group }) => group === title),
  }));
}

/** Granting `entry` grants its prerequisites; withdrawing it withdraws whatever requires it. */
export function togglePermission(
  catalogue: PermissionInfo[],
  granted: Permission[],
  entry: PermissionInfo,
): Permission[] {
  const isGranting = !granted.includes(entry.permission);
  function isGrantedAfterToggle({ permission, requires }: PermissionInfo): boolean {
    if (permission === entry.permission) return isGranting;
    return isGranting
      ? granted.includes(permission) || entry.requires.includes(permission)
      : granted.includes(permission) && !requires.includes(entry.permission);
  }
  return catalogue.filter(isGrantedAfterToggle).map(({ permission }) => permission);
}
