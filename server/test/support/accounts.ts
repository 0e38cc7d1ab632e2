import { randomUUID } from 'node:crypto';
import { memberships } from '../../src/access/access.tables.js';
import { BUILT_IN_ROLES, type BuiltInRoleKey } from '../../src/access/built-in-roles.js';
import { SessionsService } from '../../src/access/sessions.service.js';
import type { NewBusiness } from '../../src/businesses/businesses.schemas.js';
import { BusinessesService } from '../../src/businesses/businesses.service.js';
import type { BusinessRow } from '../../src/businesses/businesses.tables.js';
import { Secrets } from '../../src/common/secrets.js';
import { getOnlyRow } from '../../src/database/database.js';
import { users } from '../../src/users/users.tables.js';
import { ApiClient } from './api-client.js';
import type { TestServer } from './test-server.js';

export const PASSWORD = 'correct horse battery';
export const PIN = '2580';

export type TestUser = Awaited<ReturnType<typeof createUser>>;
export type TestMember = ReturnType<typeof bindToBusiness>;

let credentialHashes: Promise<string[]> | undefined;

export function createEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** Creates a signed-in user with `PASSWORD` and `PIN`, who belongs to no business. */
export async function createUser(
  server: TestServer,
  overrides: Partial<typeof users.$inferInsert> = {},
) {
  const secrets = server.app.get(Secrets);
  credentialHashes ??= Promise.all([secrets.hashCredential(PASSWORD), secrets.hashCredential(PIN)]);
  const [passwordHash, pinHash] = await credentialHashes;
  const values = {
    email: createEmail(),
    passwordHash: passwordHash!,
    pinHash,
    createdAt: server.clock.now(),
  };
  const user = getOnlyRow(
    await server.db
      .insert(users)
      .values({ ...values, ...overrides })
      .returning(),
  );
  const token = await server.app
    .get(SessionsService)
    .createSession(server.db, user.id, 'Test phone');
  return { userId: user.id, email: user.email, token, rootApi: new ApiClient(server.url, token) };
}

/** `api` sends requests below the business's path, and `rootApi` below the server's root. */
function bindToBusiness(server: TestServer, user: TestUser, business: BusinessRow) {
  return {
    ...user,
    business,
    api: new ApiClient(`${server.url}/v1/businesses/${business.id}`, user.token),
  };
}

/** Creates a business, Nigerian by default, and returns its owner. */
export async function createOwner(server: TestServer, overrides: Partial<NewBusiness> = {}) {
  const user = await createUser(server);
  const input: NewBusiness = {
    businessName: 'Okafor Textiles',
    country: 'NG',
    currency: 'NGN',
    timeZone: 'Africa/Lagos',
    ...overrides,
  };
  const business = await server.database.runInTransaction((tx) =>
    server.app.get(BusinessesService).createBusiness(tx, user.userId, input),
  );
  return bindToBusiness(server, user, business);
}

export async function addMember(
  server: TestServer,
  { business }: TestMember,
  role: BuiltInRoleKey,
) {
  const user = await createUser(server);
  await server.db.insert(memberships).values({
    businessId: business.id,
    userId: user.userId,
    roleId: BUILT_IN_ROLES[role].id,
    status: 'active',
    createdAt: server.clock.now(),
  });
  return bindToBusiness(server, user, business);
}
