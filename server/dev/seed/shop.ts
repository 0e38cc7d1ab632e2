import type { DevServer } from '../dev-server.js';
import { createTeam, TIME_ZONE, type Team } from './accounts.js';
import { CUSTOMERS, type SampleCustomer } from './catalogue.js';
import { HttpClient } from './http-client.js';
import { TEST_PIN } from './test-logins.js';

/** The records that the daily activity refers to. */
export interface Shop extends Team {
  server: DevServer;
  customers: (SampleCustomer & { id: string })[];
  euroAccountId: string;
  lekkiLocationId: string;
  terminalSerials: string[];
  workshopUrl: string;
  recipientIds: Record<'dyeWorks' | 'cottonMill' | 'warehouse' | 'courier' | 'partner', string>;
}

async function verifyBusiness(dev: HttpClient, { owner, businessId }: Team): Promise<void> {
  await owner.put('/details', {
    name: 'Okafor Textiles',
    handle: 'okafor-textiles',
    timeZone: TIME_ZONE,
    legalName: 'Okafor Textiles Ltd',
    businessType: 'company',
    registrationNumber: 'RC 1482290',
    streetAddress: '14 Admiralty Way, Lekki',
    city: 'Lagos',
  });
  await owner.post('/verification');
  await dev.post(`/businesses/${businessId}/verify`);
}

/** Naira and dollars settle to a bank, and euros stay in the balance. Returns the euro account's id. */
async function configureSettlement({ owner }: Team): Promise<string> {
  const pin = TEST_PIN;
  await owner.post('/settlement-accounts', {
    country: 'NG',
    bankCode: 'NG001',
    accountNumber: '0123452291',
    pin,
  });
  await owner.post('/settlement-accounts', {
    country: 'US',
    bankCode: 'US001',
    accountNumber: '4400187341',
    pin,
  });
  await owner.put('/settlement-destination', { currency: 'EUR', destination: 'wallet', pin });
  return (
    await owner.post('/settlement-accounts', {
      country: 'DE',
      bankCode: 'DE001',
      accountNumber: '5320130851',
      pin,
    })
  ).id;
}

export async function installTerminals(
  dev: HttpClient,
  owner: HttpClient,
  locationId: string,
): Promise<string[]> {
  const request = { locationId, quantity: 2, deliveryAddress: '7 Allen Avenue, Ikeja, Lagos' };
  const { id } = await owner.post('/terminal-requests', request);
  const { serials } = await dev.post<{ serials: string[] }>(`/terminal-requests/${id}/ship`);
  for (const serial of serials) {
    await owner.post('/terminals/activate', { serial });
  }
  return serials;
}

async function saveRecipients({ finance }: Team): Promise<Shop['recipientIds']> {
  const lookUpRecipient = async (details: object): Promise<string> =>
    (await finance.post('/recipients/lookup', details)).id;
  const lookUpAccount = (country: string, accountNumber: string): Promise<string> =>
    lookUpRecipient({ type: 'bank', country, bankCode: `${country}001`, accountNumber });
  return {
    dyeWorks: await lookUpAccount('NG', '2048871562'),
    cottonMill: await lookUpAccount('GH', '1441007730'),
    warehouse: await lookUpAccount('NG', '3091145864'),
    courier: await lookUpAccount('NG', '0772390513'),
    partner: await lookUpRecipient({ type: 'business', handle: 'tunde-studio' }),
  };
}

export async function openShop(server: DevServer): Promise<Shop> {
  const dev = new HttpClient(`${server.url}/dev/api`);
  const team = await createTeam(server);
  await verifyBusiness(dev, team);
  const euroAccountId = await configureSettlement(team);

  const lekki = await team.owner.post('/locations', { name: 'Lekki shop', city: 'Lagos' });
  const ikeja = await team.owner.post('/locations', { name: 'Ikeja shop', city: 'Lagos' });
  const workshop = await team.sales.post<{ url: string }>('/payment-links', {
    title: 'Adire workshop',
    currency: 'EUR',
    amountMinor: 24_000,
    maxUses: 20,
  });
  await team.sales.post('/payment-links', { title: 'Custom order deposit', currency: 'NGN' });

  const customers: Shop['customers'] = [];
  for (const customer of CUSTOMERS) {
    customers.push({ ...customer, id: (await team.sales.post('/customers', customer)).id });
  }
  return {
    ...team,
    server,
    customers,
    euroAccountId,
    lekkiLocationId: lekki.id,
    terminalSerials: await installTerminals(dev, team.owner, ikeja.id),
    workshopUrl: workshop.url,
    recipientIds: await saveRecipients(team),
  };
}
