import { describe, expect, it } from 'vitest';
import { UsersService } from '../../src/users/users.service.js';
import { createEmail, createUser, PASSWORD, type TestUser } from '../support/accounts.js';
import { ApiClient } from '../support/api-client.js';
import { readCode, readSubjects, signIn } from '../support/auth.js';
import { startTestServer } from '../support/test-server.js';

const NEW_PASSWORD = 'a brand new password';
const CHANGE_SUBJECT = 'Your Tillwell password was changed';

const server = await startTestServer();

function submitPassword(email: string, password: string) {
  return server.api.post('/v1/auth/sign-in', { email, password });
}

function submitWrongPasswords(email: string, count: number) {
  return Promise.all(Array.from({ length: count }, () => submitPassword(email, 'wrong')));
}

async function resetPassword(email: string) {
  const credentials = { email, password: NEW_PASSWORD };
  await server.api.post('/v1/auth/password-reset', credentials).expect(204);
  const code = await readCode(server, email);
  const { body } = await server.api
    .post('/v1/auth/password-reset/verify', { ...credentials, code })
    .expect(200);
  return new ApiClient(server.url, body.token);
}

function changePassword(user: TestUser, currentPassword = PASSWORD) {
  return user.rootApi.put('/v1/me/password', { currentPassword, password: NEW_PASSWORD });
}

describe('signing in with a password', () => {
  it('ignores the case and surrounding spaces of the email', async () => {
    const { email, userId } = await createUser(server);

    const api = await signIn(server, ` ${email.toUpperCase()} `);

    expect((await api.get('/v1/me')).body.user.id).toBe(userId);
  });

  it('answers a wrong password and an unknown email identically', async () => {
    const { email } = await createUser(server);

    const wrongPassword = await submitPassword(email, 'wrong').expect(422);
    const unknownEmail = await submitPassword(createEmail(), 'wrong').expect(422);

    expect(unknownEmail.text).toBe(wrongPassword.text);
  });

  it('is refused after ten wrong passwords', async () => {
    const { email } = await createUser(server);

    await submitWrongPasswords(email, 10);

    await submitPassword(email, PASSWORD).expect(429);
  });

  it('emails a notice that names the device, even with every category muted', async () => {
    const { email } = await createUser(server, { mutedEmailCategories: ['security', 'business'] });

    await signIn(server, email, { deviceName: 'Tecno Spark 20' });

    expect(await server.readMail(email)).toMatchObject([
      {
        subject: 'New sign-in to your Tillwell account',
        text: expect.stringContaining('Device: Tecno Spark 20'),
      },
    ]);
  });

  it('cannot complete once the password that it verified has been replaced', async () => {
    const user = await createUser(server);
    const usersService = server.app.get(UsersService);
    const authenticatedUser = await usersService.verifyPassword(user.userId, PASSWORD);

    await resetPassword(user.email);

    await expect(
      server.database.runInTransaction((tx) =>
        usersService.lockAuthenticatedUser(tx, authenticatedUser),
      ),
    ).rejects.toMatchObject({ code: 'account_changed' });
  });
});

describe('resetting a password', () => {
  it('replaces the old password', async () => {
    const { email } = await createUser(server);

    await resetPassword(email);

    await submitPassword(email, PASSWORD).expect(422);
    await submitPassword(email, NEW_PASSWORD).expect(200);
  });

  it('ends the other sessions and starts a new one', async () => {
    const user = await createUser(server);

    const newApi = await resetPassword(user.email);

    await user.rootApi.get('/v1/me').expect(401);
    await newApi.get('/v1/me').expect(200);
  });

  it('clears the count of wrong passwords', async () => {
    const { email } = await createUser(server);
    await submitWrongPasswords(email, 10);

    await resetPassword(email);

    await submitPassword(email, NEW_PASSWORD).expect(200);
  });

  it('emails a notice', async () => {
    const { email } = await createUser(server);

    await resetPassword(email);

    expect(await readSubjects(server, email)).toContain(CHANGE_SUBJECT);
  });
});

describe('changing a password', () => {
  it('reports a wrong current password at its field', async () => {
    const { body } = await changePassword(await createUser(server), 'wrong').expect(422);

    expect(body.errors).toEqual([{ field: 'currentPassword', message: 'That password is wrong.' }]);
  });

  it('keeps only the caller’s session', async () => {
    const user = await createUser(server);
    const otherApi = await signIn(server, user.email);

    await changePassword(user).expect(204);

    await user.rootApi.get('/v1/me').expect(200);
    await otherApi.get('/v1/me').expect(401);
  });

  it('emails a notice', async () => {
    const user = await createUser(server);

    await changePassword(user).expect(204);

    expect(await readSubjects(server, user.email)).toEqual([CHANGE_SUBJECT]);
  });
});

describe('confirming a password to unlock the app', () => {
  it.each([
    [PASSWORD, 204],
    ['wrong', 422],
  ])('answers "%s" with status %i', async (password, expectedStatus) => {
    const { rootApi } = await createUser(server);

    await rootApi.post('/v1/me/password/verify', { password }).expect(expectedStatus);
  });
});
