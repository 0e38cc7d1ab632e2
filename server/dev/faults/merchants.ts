import { createId } from '../../src/common/random.js';
import { AdjustableClock } from '../clocks.js';
import { startDevServer, type DevServer } from '../dev-server.js';
import { getBusinessId, signUp } from '../seed/accounts.js';
import { HttpClient } from '../seed/http-client.js';
import { installTerminals } from '../seed/shop.js';
import { TEST_PIN as pin } from '../seed/test-logins.js';
import type { Settings } from './settings.js';

/** Few enough that concurrent operations often contend for one wallet. */
const MERCHANT_COUNT = 6;

export interface Merchant {
  businessId: string;
  token: string;
  customerId: string;
  linkUrl: string;
  terminalSerials: string[];
  bankRecipientId: string;
  businessRecipientIds: string[];
}

function getHandle(index: number): string {
  return `merchant-${index % MERCHANT_COUNT}`;
}

function createOwner(server: DevServer, index: number): Promise<HttpClient> {
  const login = { email: `owner-${index}@example.com`, displayName: `Owner ${index}` };
  return signUp(server, login, `Merchant ${index}`);
}

/** Merchants with an even `index` settle to a bank, and the others to their balance. */
async function configureMerchant(
  dev: HttpClient,
  user: HttpClient,
  index: number,
): Promise<Merchant> {
  const businessId = await getBusinessId(user);
  const owner = user.bindToBusiness(businessId);
  const account = { country: 'NG', bankCode: 'NG001', accountNumber: '0123452291' };
  const destination = index % 2 === 0 ? 'bank_account' : 'wallet';
  await dev.post(`/businesses/${businessId}/verify`);
  await owner.post('/settlement-accounts', { ...account, pin });
  await owner.put('/settlement-destination', { currency: 'NGN', destination, pin });

  const lookUpRecipient = async (details: object): Promise<string> =>
    (await owner.post('/recipients/lookup', details)).id;
  const location = await owner.post('/locations', { name: 'Shop', city: 'Lagos' });
  const customer = { id: createId(), name: 'Customer', email: 'customer@example.com' };
  const link = { title: 'Order', currency: 'NGN' };
  return {
    businessId,
    token: user.token,
    customerId: (await owner.post('/customers', { ...customer, country: 'NG', currency: 'NGN' }))
      .id,
    linkUrl: (await owner.post<{ url: string }>('/payment-links', link)).url,
    terminalSerials: await installTerminals(dev, owner, location.id),
    bankRecipientId: await lookUpRecipient({ type: 'bank', ...account, bankCode: 'NG002' }),
    // Both neighbours, so that transfers cross in opposite directions.
    businessRecipientIds: [
      await lookUpRecipient({ type: 'business', handle: getHandle(index + 1) }),
      await lookUpRecipient({ type: 'business', handle: getHandle(index + MERCHANT_COUNT - 1) }),
    ],
  };
}

/** Creates the merchants through a dev server, before any fault and before the cluster starts. */
export async function createMerchants({ databaseUrl, firstPort }: Settings): Promise<Merchant[]> {
  const server = await startDevServer({
    clock: new AdjustableClock('running'),
    environment: { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: String(firstPort) },
  });
  try {
    const users: HttpClient[] = [];
    for (let index = 0; index < MERCHANT_COUNT; index++) {
      users.push(await createOwner(server, index));
    }
    const dev = new HttpClient(`${server.url}/dev/api`);
    return await Promise.all(users.map((user, index) => configureMerchant(dev, user, index)));
  } finally {
    await server.stop();
  }
}
