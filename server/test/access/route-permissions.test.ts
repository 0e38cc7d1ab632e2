import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../support/accounts.js';
import type { ApiClient } from '../support/api-client.js';
import { startTestServer } from '../support/test-server.js';
import { listRoutes, type Route } from './list-routes.js';

const server = await startTestServer();

const ROLES = ['owner', 'admin', 'finance', 'sales', 'viewer'] as const;
type Role = (typeof ROLES)[number];

/** The roles table of docs/permissions.md. It is deliberately not derived from `BUILT_IN_ROLES`. */
const ROLES_BY_PERMISSION: Record<string, Role[]> = {
  'payment.view': ['owner', 'admin', 'finance', 'sales', 'viewer'],
  'invoice.view': ['owner', 'admin', 'finance', 'sales', 'viewer'],
  'customer.view': ['owner', 'admin', 'finance', 'sales', 'viewer'],
  'location.view': ['owner', 'admin', 'finance', 'sales', 'viewer'],
  'transaction.view': ['owner', 'admin', 'finance', 'viewer'],
  'report.view': ['owner', 'admin', 'finance', 'viewer'],
  'balance.view': ['owner', 'admin', 'finance'],
  'settlement.view': ['owner', 'admin', 'finance'],
  'transfer.create': ['owner', 'admin', 'finance'],
  'transfer.approve': ['owner', 'admin', 'finance'],
  'deposit.create': ['owner', 'admin', 'finance'],
  'top_up.create': ['owner', 'admin', 'finance'],
  'refund.create': ['owner', 'admin', 'finance'],
  'customer.manage': ['owner', 'admin', 'sales'],
  'invoice.manage': ['owner', 'admin', 'sales'],
  'payment_link.manage': ['owner', 'admin', 'sales'],
  'tap.accept': ['owner', 'admin', 'sales'],
  'settlement.manage': ['owner', 'admin'],
  'location.manage': ['owner', 'admin'],
  'terminal.request': ['owner', 'admin'],
  'team.manage': ['owner', 'admin'],
  'role.manage': ['owner', 'admin'],
  'business.manage': ['owner', 'admin'],
  'audit.view': ['owner', 'admin'],
  'business.delete': ['owner'],
  'owner.manage': ['owner'],
};

/** Writes that affect only the caller, and so are open to a Viewer. */
const PERSONAL_WRITES: string[] = [
  'leaveBusiness',
  'markAllNotificationsRead',
  'markNotificationRead',
  'resolveIdempotencyKey',
];

const routes = listRoutes(server.app);
const businessRoutes = routes.filter(({ path }) => path.includes(':businessId'));

function isAllowed(role: Role, { rule }: Route) {
  return rule?.level === 'permission'
    ? rule.anyOf.some((permission) => ROLES_BY_PERMISSION[permission]!.includes(role))
    : rule?.level === 'member';
}

/** Sends no body and unknown ids. The guard runs first, so any other 4xx means that it admitted. */
async function getOutcome(api: ApiClient, route: Route, businessId: string = randomUUID()) {
  const path = route.path.replace(':businessId', businessId).replace(/:\w+/g, () => randomUUID());
  const { status, body } = await api.send(route.method, path);
  const isRefused = [401, 403].includes(status) || body.code === 'business_not_found';
  return isRefused || status >= 500 ? `${status} ${body.code}` : 'admitted';
}

describe('the route table', () => {
  it('contains every operation of openapi.json', () => {
    const document = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8');
    const operationIds = [...document.matchAll(/"operationId": "(\w+)"/g)].map(([, id]) => id);

    expect(operationIds).toContain('listCustomers');
    expect(routes.map(({ name }) => name)).toEqual(expect.arrayContaining(operationIds));
  });

  it('has no route without an access rule', () => {
    expect(routes.filter(({ rule }) => !rule)).toEqual([]);
  });

  it('requires a membership on exactly the routes below a business', () => {
    const guardedRoutes = routes.filter(
      ({ rule }) => rule?.level === 'member' || rule?.level === 'permission',
    );

    expect(guardedRoutes).toEqual(businessRoutes);
  });

  it('lets a Viewer change nothing of the business', () => {
    const viewerWrites = businessRoutes.filter(
      (route) => route.method !== 'get' && isAllowed('viewer', route),
    );

    expect(viewerWrites.map(({ name }) => name).sort()).toEqual(PERSONAL_WRITES);
  });
});

it.each(ROLES)('grants the %s role its documented permissions', async (role) => {
  const member = await addMember(server, await createOwner(server), role);
  const expectedPermissions = Object.keys(ROLES_BY_PERMISSION).filter((permission) =>
    ROLES_BY_PERMISSION[permission]!.includes(role),
  );

  const { body } = await member.rootApi.get('/v1/me').expect(200);

  expect(body.businesses[0].permissions.sort()).toEqual(expectedPermissions.sort());
});

describe.each(routes.filter(({ rule }) => rule?.level !== 'public'))('$method $path', (route) => {
  it('refuses a request without a session', async () => {
    expect(await getOutcome(server.api, route)).toBe('401 session_expired');
  });
});

describe.each(businessRoutes)('$method $path', (route) => {
  it.each(ROLES)('admits the %s role only if it holds the permission', async (role) => {
    const member = await addMember(server, await createOwner(server), role);

    expect(await getOutcome(member.rootApi, route, member.business.id)).toBe(
      isAllowed(role, route) ? 'admitted' : '403 permission_denied',
    );
  });

  it('refuses the owner of another business', async () => {
    const [owner, nonMember] = await Promise.all([createOwner(server), createOwner(server)]);

    expect(await getOutcome(nonMember.rootApi, route, owner.business.id)).toBe(
      '404 business_not_found',
    );
  });

  it('refuses a removed member', async () => {
    const owner = await createOwner(server);
    const removedMember = await addMember(server, owner, 'admin');
    await owner.api.delete(`/members/${removedMember.userId}`).expect(204);

    expect(await getOutcome(removedMember.rootApi, route, owner.business.id)).toBe(
      '404 business_not_found',
    );
  });
});
