import { createContext, useContext } from 'react';
import type { User, MemberBusiness, Permission } from '../services/api';
import { useRequiredContext } from './useRequiredContext';

export interface Account {
  user: User;
  businesses: MemberBusiness[];
  /** The active business. Undefined for a user who belongs to none. */
  business: MemberBusiness | undefined;
}

/** Null while signed out. */
export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useBusiness(): MemberBusiness {
  const { business } = useAccount();
  if (!business) throw new Error('useBusiness requires a route whose access is "member"');
  return business;
}

/** One permission, or a list of which any one suffices. */
type PermissionRule = Permission | Permission[];

interface Permissions {
  /** True for `undefined`, which stands for "no permission required". */
  hasPermission: (permission: PermissionRule | undefined) => boolean;
  filterPermitted: <Item extends { permission?: PermissionRule }>(items: readonly Item[]) => Item[];
}

export function usePermissions(): Permissions {
  const granted = useContext(AccountContext)?.business?.permissions ?? [];
  const hasPermission: Permissions['hasPermission'] = (permission) =>
    permission === undefined || [permission].flat().some((name) => granted.includes(name));
  return {
    hasPermission,
    filterPermitted: (items) => items.filter((item) => hasPermission(item.permission)),
  };
}
