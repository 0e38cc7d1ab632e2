import { eq } from 'drizzle-orm';
import { shipTerminals } from '../../dev/console/in-store-routes.js';
import { businesses } from '../../src/businesses/businesses.tables.js';
import { createOwner, type TestMember } from './accounts.js';
import type { TestServer } from './test-server.js';

export async function createLocation(member: TestMember, name = 'Lekki shop') {
  const { body } = await member.api.post('/locations', { name, city: 'Lagos' }).expect(200);
  return body.id as string;
}

export function updateBusiness(
  server: TestServer,
  { business }: TestMember,
  changes: Partial<typeof businesses.$inferInsert>,
) {
  return server.db.update(businesses).set(changes).where(eq(businesses.id, business.id));
}

export function requestTerminals(member: TestMember, locationId: string, overrides = {}) {
  const body = { locationId, quantity: 1, deliveryAddress: '12 Market Road, Lagos', ...overrides };
  return member.api.post('/terminal-requests', body);
}

/** Creates a verified business with one location. */
export async function createShop(server: TestServer) {
  const owner = await createOwner(server);
  await updateBusiness(server, owner, { kycStatus: 'verified' });
  return { owner, locationId: await createLocation(owner) };
}

export async function createTerminalRequest(server: TestServer, quantity = 1) {
  const shop = await createShop(server);
  const { body } = await requestTerminals(shop.owner, shop.locationId, { quantity }).expect(200);
  return { ...shop, requestId: body.id as string, terminalId: body.terminals[0].id as string };
}

export async function createShippedTerminal(server: TestServer) {
  const request = await createTerminalRequest(server);
  const [serial] = await shipTerminals(server.app, request.requestId);
  return { ...request, serial: serial! };
}
