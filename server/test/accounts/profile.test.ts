import { describe, expect, it } from 'vitest';
import { createUser } from '../support/accounts.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function updateProfile(overrides = {}) {
  const { rootApi } = await createUser(server);
  return rootApi.put('/v1/me/profile', { displayName: 'Amara Okafor', ...overrides });
}

describe('updating the profile', () => {
  it('keeps the accents of a name and collapses its spaces', async () => {
    const { body } = await updateProfile({ displayName: ' Ọláyínká  Ṣóbọ̀wálé ' });

    expect(body.user.displayName).toBe('Ọláyínká Ṣóbọ̀wálé'.normalize());
  });

  it.each([
    ['0110 000 123', 'KE', '+254110000123'],
    ['+234 (0) 911 000 0123', undefined, '+2349110000123'],
    [' ', 'NG', null],
  ])('stores the phone "%s" in %s as %s', async (phone, phoneCountry, expectedPhone) => {
    const { body } = await updateProfile({ phone, phoneCountry });

    expect(body.user.phone).toBe(expectedPhone);
  });

  it('reports a phone number with a missing digit at its field', async () => {
    const { body } = await updateProfile({ phone: '0911 000 012', phoneCountry: 'NG' });

    expect(body.errors).toMatchObject([{ field: 'phone' }]);
  });

  it('returns no credential', async () => {
    const { body } = await updateProfile();

    expect(Object.keys(body.user)).toEqual(['id', 'email', 'displayName', 'phone', 'hasPin']);
  });
});
