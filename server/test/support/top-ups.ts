import { createOwner, PIN, type TestMember } from './accounts.js';
import { fundWallet } from './money.js';
import type { TestServer } from './test-server.js';

export const OPENING_BALANCE_MINOR = 2_000_000;

/** The fake rail selects an item's outcome by the last four digits of its number. */
export const PHONES = {
  success: '0803 555 0141',
  failure: '0805 555 0102',
  timeoutThenSuccess: '0803 555 0103',
  timeoutThenFailure: '0803 555 0104',
  pending: '0803 555 0105',
};

export function createItem(phone = PHONES.success, amountMinor = 200_000, overrides = {}) {
  return { phone, networkCode: 'mtn', kind: 'airtime', amountMinor, ...overrides };
}

export async function createFundedOwner(server: TestServer) {
  const owner = await createOwner(server);
  await fundWallet(server, owner, OPENING_BALANCE_MINOR);
  return owner;
}

export function sendBatch(member: TestMember, items: object[], overrides = {}, key?: string) {
  return member.api.post('/top-ups', { country: 'NG', pin: PIN, items, ...overrides }, key);
}
