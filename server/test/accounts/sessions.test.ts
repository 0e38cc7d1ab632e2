import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/access/access.tables.js';
import { createUser } from '../support/accounts.js';
import type { ApiClient } from '../support/api-client.js';
import { signIn } from '../support/auth.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function listSessions(api: ApiClient) {
  return (await api.get('/v1/me/sessions').expect(200)).body.items;
}

describe('a session', () => {
  it('is stored without its token', async () => {
    const { token } = await createUser(server);

    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
  });

  it('ends at sign-out', async () => {
    const { rootApi } = await createUser(server);

    await rootApi.delete('/v1/auth/session').expect(204);

    expect((await rootApi.get('/v1/me').expect(401)).body.code).toBe('session_expired');
  });

  it('expires after 30 days without a request', async () => {
    const { rootApi } = await createUser(server);

    server.clock.advanceTime({ days: 30 });

    await rootApi.get('/v1/me').expect(401);
  });

  it('is extended by a request', async () => {
    const { rootApi } = await createUser(server);
    server.clock.advanceTime({ days: 29 });
    await rootApi.get('/v1/me').expect(200);

    server.clock.advanceTime({ days: 29 });

    await rootApi.get('/v1/me').expect(200);
  });

  it('is deleted once it has expired', async () => {
    const { userId } = await createUser(server);
    server.clock.advanceTime({ days: 30 });

    await server.runDueWork();

    expect(await server.db.$count(sessions, eq(sessions.userId, userId))).toBe(0);
  });
});

describe('signed-in devices', () => {
  it('lists the caller’s device first', async () => {
    const user = await createUser(server);
    server.clock.advanceTime({ minutes: 5 });
    await signIn(server, user.email, { deviceName: 'iPhone' });

    expect(await listSessions(user.rootApi)).toMatchObject([
      { deviceName: 'Test phone', isCurrent: true },
      { deviceName: 'iPhone', isCurrent: false },
    ]);
  });

  it('revokes one device', async () => {
    const user = await createUser(server);
    const otherApi = await signIn(server, user.email);
    const [otherSession] = await listSessions(otherApi);

    await user.rootApi.delete(`/v1/me/sessions/${otherSession.id}`).expect(204);

    await otherApi.get('/v1/me').expect(401);
  });

  it('revokes every other device', async () => {
    const user = await createUser(server);
    await signIn(server, user.email);
    await signIn(server, user.email);

    await user.rootApi.delete('/v1/me/other-sessions').expect(204);

    expect(await listSessions(user.rootApi)).toMatchObject([{ isCurrent: true }]);
  });

  it('does not revoke another user’s device', async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    const [otherSession] = await listSessions(otherUser.rootApi);

    await user.rootApi.delete(`/v1/me/sessions/${otherSession.id}`);

    await otherUser.rootApi.get('/v1/me').expect(200);
  });
});
