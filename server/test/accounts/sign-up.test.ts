import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/users/users.tables.js';
import { createEmail, createUser, PASSWORD } from '../support/accounts.js';
import { ApiClient } from '../support/api-client.js';
import { createSignUp, readCode, readSubjects, signIn } from '../support/auth.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function requestCode(body: { email: string }, path = '/v1/auth/sign-up') {
  await server.api.post(path, body).expect(204);
  return readCode(server, body.email.trim().toLowerCase());
}

async function completeSignUp(body: { email: string }, path = '/v1/auth/sign-up') {
  const code = await requestCode(body, path);
  const response = await server.api.post(`${path}/verify`, { ...body, code }).expect(200);
  return (await new ApiClient(server.url, response.body.token).get('/v1/me').expect(200)).body;
}

describe('signing up', () => {
  it('makes the user the owner of the new business', async () => {
    const me = await completeSignUp(createSignUp({ country: 'KE', currency: 'KES' }));

    expect(me.businesses).toMatchObject([
      { name: 'Okafor Textiles', country: 'KE', baseCurrency: 'KES', roleName: 'Owner' },
    ]);
  });

  it('creates no user before the code is verified', async () => {
    const body = createSignUp();

    await requestCode(body);

    expect(await server.db.$count(users, eq(users.email, body.email))).toBe(0);
  });

  it('trims and lower-cases the email', async () => {
    const me = await completeSignUp(createSignUp({ email: 'Wanjiru.Kamau@Example.com ' }));

    expect(me.user.email).toBe('wanjiru.kamau@example.com');
  });

  it('reports every invalid field at once', async () => {
    const body = createSignUp({
      email: 'amara',
      password: 'short',
      businessName: ' ',
      country: 'XX',
    });

    const response = await server.api.post('/v1/auth/sign-up', body).expect(422);

    expect(response.body.errors.map((error) => error.field).sort()).toEqual([
      'businessName',
      'country',
      'email',
      'password',
    ]);
  });

  it('activates the password that came with the code, not one from an earlier request', async () => {
    const body = createSignUp();
    const code = await requestCode({ ...body, password: 'chosen by an impostor' } as typeof body);

    await server.api.post('/v1/auth/sign-up/verify', { ...body, code }).expect(200);

    await signIn(server, body.email, { password: PASSWORD });
  });

  it('creates one account when the code is submitted five times concurrently', async () => {
    const body = createSignUp();
    const code = await requestCode(body);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () =>
        server.api.post('/v1/auth/sign-up/verify', { ...body, code }),
      ),
    );

    expect(responses.map((response) => response.status).sort((a, b) => a - b)).toEqual([
      200, 422, 422, 422, 422,
    ]);
  });

  it('emails a registered address a notice instead of a code', async () => {
    const { email } = await createUser(server);

    await server.api.post('/v1/auth/sign-up', createSignUp({ email })).expect(204);

    expect(await readSubjects(server, email)).toEqual(['You already have a Tillwell account']);
  });
});

describe('signing up to join a team', () => {
  it('creates a user without a business', async () => {
    const body = { email: createEmail(), password: PASSWORD };

    const me = await completeSignUp(body, '/v1/auth/member-sign-up');

    expect(me).toMatchObject({ user: { email: body.email, hasPin: false }, businesses: [] });
  });
});
