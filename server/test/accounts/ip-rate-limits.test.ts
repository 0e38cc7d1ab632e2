import { describe, expect, it } from 'vitest';
import { createEmail, PASSWORD } from '../support/accounts.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ environment: { IP_RATE_LIMIT_FACTOR: '1' } });

describe('one IP address', () => {
  it.each([
    ['sign-in-code', 30, 204],
    ['sign-in', 100, 422],
  ])('can call %s for %i addresses in 15 minutes', async (route, maxCount, expectedStatus) => {
    const sendRequest = () =>
      server.api.post(`/v1/auth/${route}`, { email: createEmail(), password: PASSWORD });
    for (let index = 0; index < maxCount; index++) {
      await sendRequest().expect(expectedStatus);
    }

    const { body } = await sendRequest().expect(429);

    expect(body.code).toBe('rate_limited');
  });
});
