import { like } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { oneTimeCodes } from '../../src/auth/auth.tables.js';
import { rateLimits } from '../../src/rate-limits/rate-limits.tables.js';
import { createEmail, createUser, PASSWORD } from '../support/accounts.js';
import { createSignUp, createWrongCode, readCode, readSubjects } from '../support/auth.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function requestSignInCode() {
  const { email } = await createUser(server);
  await server.api.post('/v1/auth/sign-in-code', { email }).expect(204);
  return { email, code: await readCode(server, email) };
}

function submitCode(email: string, code: string) {
  return server.api.post('/v1/auth/sign-in-code/verify', { email, code });
}

function submitWrongCodes(email: string, code: string, count: number) {
  return Promise.all(Array.from({ length: count }, () => submitCode(email, createWrongCode(code))));
}

describe('a one-time code', () => {
  it('works once', async () => {
    const { email, code } = await requestSignInCode();

    await submitCode(email, code).expect(200);

    await submitCode(email, code).expect(422);
  });

  it('is accepted with the space of a pasted code', async () => {
    const { email, code } = await requestSignInCode();

    await submitCode(email, `${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
  });

  it('works on the fifth attempt', async () => {
    const { email, code } = await requestSignInCode();

    await submitWrongCodes(email, code, 4);

    await submitCode(email, code).expect(200);
  });

  it('stops working after five wrong attempts', async () => {
    const { email, code } = await requestSignInCode();

    await submitWrongCodes(email, code, 5);

    expect((await submitCode(email, code).expect(422)).body.code).toBe('code_expired');
  });

  it('compares only five of twenty concurrent guesses', async () => {
    const { email, code } = await requestSignInCode();

    const responses = await submitWrongCodes(email, code, 20);

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
  });

  it.each([
    [9, 200],
    [10, 422],
  ])('answers after %i minutes with status %i', async (minutes, expectedStatus) => {
    const { email, code } = await requestSignInCode();

    server.clock.advanceTime({ minutes });

    await submitCode(email, code).expect(expectedStatus);
  });

  it('is replaced by the next code', async () => {
    const { email, code } = await requestSignInCode();

    await server.api.post('/v1/auth/sign-in-code', { email }).expect(204);

    await submitCode(email, code).expect(422);
  });

  it('is bound to its purpose', async () => {
    const { email, code } = await requestSignInCode();
    await server.api.post('/v1/auth/password-reset', { email, password: PASSWORD }).expect(204);

    await server.api
      .post('/v1/auth/password-reset/verify', { email, code, password: PASSWORD })
      .expect(422);
  });

  it('is bound to its address', async () => {
    const { code } = await requestSignInCode();
    const { email: otherEmail } = await requestSignInCode();

    await submitCode(otherEmail, code).expect(422);
  });

  it('is stored without the code or the address', async () => {
    const { email, code } = await requestSignInCode();

    const storedText = JSON.stringify(await server.db.select().from(oneTimeCodes));

    expect(storedText).not.toMatch(new RegExp(`${code}|${email}`));
  });

  it('is sent to one address at most 20 times a day', async () => {
    const email = createEmail();
    const statuses: number[] = [];

    for (let requestCount = 0; requestCount < 21; requestCount++) {
      // Limits follow the system time, so this stands in for the end of the 15-minute window.
      await server.db.delete(rateLimits).where(like(rateLimits.key, 'code_email:%'));
      statuses.push((await server.api.post('/v1/auth/sign-in-code', { email })).status);
    }

    expect(statuses).toEqual([...Array(20).fill(204), 429]);
  });

  it('is sent to one address at most five times in 15 minutes', async () => {
    const email = createEmail();

    const responses = await Promise.all(
      Array.from({ length: 7 }, () => server.api.post('/v1/auth/sign-up', createSignUp({ email }))),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
    expect(await readSubjects(server, email)).toHaveLength(5);
  });
});

describe('a registered and an unregistered address', () => {
  async function recordResponses(path: string, email: string) {
    const body = createSignUp({ email, password: 'not the password', code: '000000' });
    const responses = [await server.api.post(path, body)];
    for (let attempt = 0; attempt < 6; attempt++) {
      responses.push(await server.api.post(`${path}/verify`, body));
    }
    return responses.map(({ status, text }) => ({ status, text }));
  }

  it.each(['sign-up', 'member-sign-up', 'sign-in-code', 'password-reset'])(
    'get identical responses from %s',
    async (route) => {
      const { email } = await createUser(server);

      const registeredResponses = await recordResponses(`/v1/auth/${route}`, email);

      expect(await recordResponses(`/v1/auth/${route}`, createEmail())).toEqual(
        registeredResponses,
      );
    },
  );
});
