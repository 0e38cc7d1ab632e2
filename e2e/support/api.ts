import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  getMe,
  setPin,
  signUp,
  verifySignUp,
  type SignUpData,
} from '../../src/services/api/generated';
import { client } from '../../src/services/api/generated/client.gen';
import { API_URL } from './environment';

export const PASSWORD = 'correct horse battery';
export const PIN = '2580';

// Tests call the app's generated operations. A refusal rejects with an AxiosError.
client.setConfig({ baseURL: API_URL });
client.instance.interceptors.response.use(undefined, (error) => {
  error.message += ` ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
  throw error;
});

export interface Account {
  email: string;
  token: string;
  userId: string;
  businessId: string;
  businessName: string;
  handle: string;
  /** For a generated operation: `listCustomers({ headers, path })`. */
  headers: { Authorization: string };
  path: { businessId: string };
}

export interface InboxMessage {
  id: number;
  subject: string;
  text: string;
  html: string;
}

export function createEmail(): string {
  return `amara.${randomUUID().slice(0, 8)}@okafor.example`;
}

export function createMoneyHeaders(
  account: Account,
): Account['headers'] & { 'Idempotency-Key': string } {
  return { ...account.headers, 'Idempotency-Key': randomUUID() };
}

/** Calls a route under /dev/api/, for example `postDevRoute('clock/advance', { minutes: 30 })`. */
export async function postDevRoute<Result = unknown>(
  path: string,
  body: object = {},
): Promise<Result> {
  return (await client.instance.post<Result>(`${API_URL}/dev/api/${path}`, body)).data;
}

/** Waits for the newest email to `to` whose subject or text matches `pattern`. */
export async function waitForEmail(to: string, pattern: RegExp): Promise<InboxMessage> {
  let message: InboxMessage | undefined;
  await expect(async () => {
    const { data } = await client.instance.get<InboxMessage[]>(`${API_URL}/dev/api/inbox`, {
      params: { to },
    });
    message = data.find(({ subject, text }) => pattern.test(`${subject}\n${text}`));
    expect(message, `an email to ${to} that matches ${pattern}`).toBeDefined();
  }).toPass({ intervals: [100], timeout: 20_000 });
  return message!;
}

/** Pass `purposePattern` if the address has already received a code for something else. */
export async function readEmailedCode(to: string, purposePattern = /\b\d{6}\b/): Promise<string> {
  const { text } = await waitForEmail(to, purposePattern);
  return /\b\d{6}\b/.exec(text)![0];
}

/** Describes the session of `token` in `businessId`, or in the user's first business. */
export async function loadAccount(token: string, businessId?: string): Promise<Account> {
  const headers = { Authorization: `Bearer ${token}` };
  const { user, businesses } = (await getMe({ headers })).data;
  const business = businesses.find(({ id }) => id === businessId) ?? businesses[0]!;
  return {
    email: user.email,
    token,
    userId: user.id,
    businessId: business.id,
    businessName: business.name,
    handle: business.handle,
    headers,
    path: { businessId: business.id },
  };
}

/** Signs up the owner of a new business, with `PASSWORD` and, unless `hasPin` is false, `PIN`. */
export async function createAccount({
  hasPin = true,
  ...overrides
}: Partial<SignUpData['body']> & { hasPin?: boolean } = {}): Promise<Account> {
  const body: SignUpData['body'] = {
    email: createEmail(),
    password: PASSWORD,
    businessName: 'Okafor Textiles',
    country: 'NG',
    currency: 'NGN',
    timeZone: 'Africa/Lagos',
    ...overrides,
  };
  await signUp({ body });
  const { data } = await verifySignUp({
    body: { ...body, deviceName: 'Google Pixel 8', code: await readEmailedCode(body.email) },
  });
  const account = await loadAccount(data.token);
  if (hasPin)
    await setPin({ headers: account.headers, body: { password: body.password, pin: PIN } });
  return account;
}
