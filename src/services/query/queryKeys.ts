import type { QueryKey } from '@tanstack/react-query';

const USER_SCOPE = 'user';
const BUSINESS_SCOPE = 'business';

export function getUserKey(userId: string, key: QueryKey = []): QueryKey {
  return [USER_SCOPE, userId, ...key];
}

export function getBusinessKey(userId: string, businessId: string, key: QueryKey = []): QueryKey {
  return getUserKey(userId, [BUSINESS_SCOPE, businessId, ...key]);
}

export function getMeKey(userId: string): QueryKey {
  return getUserKey(userId, ['me']);
}

/** Matches every query of every user. */
export const ALL_USERS_KEY = [USER_SCOPE];

export function isUserKey([scope]: QueryKey): boolean {
  return scope === USER_SCOPE;
}

/** Returns the scope of a key from `getBusinessKey`, and null for any other key. */
export function parseBusinessKey(key: QueryKey): { userId: string; businessId: string } | null {
  const [, userId, scope, businessId] = key;
  return scope === BUSINESS_SCOPE
    ? { userId: String(userId), businessId: String(businessId) }
    : null;
}
