import { describe, expect, it } from 'vitest';
import { createUser, PASSWORD, PIN, type TestUser } from '../support/accounts.js';
import { createWrongCode, readCode, readSubjects } from '../support/auth.js';
import { startTestServer } from '../support/test-server.js';

const NEW_PIN = '7391';
const WRONG_PIN = '0000';

const server = await startTestServer();

function submitPin(user: TestUser, pin: string) {
  return user.rootApi.post('/v1/me/pin/verify', { pin });
}

function submitWrongPins(user: TestUser, count: number) {
  return Promise.all(Array.from({ length: count }, () => submitPin(user, WRONG_PIN)));
}

function setPin(user: TestUser, overrides = {}) {
  return user.rootApi.put('/v1/me/pin', { password: PASSWORD, pin: NEW_PIN, ...overrides });
}

function changePin(user: TestUser, currentPin: string) {
  return user.rootApi.post('/v1/me/pin/change', { currentPin, pin: NEW_PIN });
}

async function requestResetCode(user: TestUser) {
  await user.rootApi.post('/v1/me/pin-reset', { password: PASSWORD }).expect(204);
  return readCode(server, user.email);
}

function resetPin(user: TestUser, code: string, password = PASSWORD) {
  return user.rootApi.post('/v1/me/pin-reset/verify', { password, code, pin: NEW_PIN });
}

describe('setting the first PIN', () => {
  it('makes the PIN work', async () => {
    const user = await createUser(server, { pinHash: null });

    await setPin(user).expect(204);

    await submitPin(user, NEW_PIN).expect(204);
  });

  it('emails a notice', async () => {
    const user = await createUser(server, { pinHash: null });

    await setPin(user).expect(204);

    expect(await readSubjects(server, user.email)).toEqual(['Your Tillwell PIN was set']);
  });

  it.each([
    ['password', 'wrong'],
    ['pin', '123'],
    ['pin', '12a4'],
  ])('rejects the %s "%s"', async (field, value) => {
    const user = await createUser(server, { pinHash: null });

    const { body } = await setPin(user, { [field]: value }).expect(422);

    expect(body.errors).toMatchObject([{ field }]);
  });

  it('does not replace an existing PIN', async () => {
    const { body } = await setPin(await createUser(server)).expect(409);

    expect(body.code).toBe('pin_already_set');
  });
});

describe('wrong PINs', () => {
  it('lock even the right PIN after five tries, with the time left', async () => {
    const user = await createUser(server);
    await submitWrongPins(user, 5);
    server.clock.advanceTime({ minutes: 29 });

    const { body } = await submitPin(user, PIN).expect(423);

    expect(body.meta.remainingSeconds).toBe(60);
  });

  it('report the time left of the lock without another attempt', async () => {
    const user = await createUser(server);
    await submitWrongPins(user, 5);
    server.clock.advanceTime({ minutes: 29 });

    await user.rootApi.get('/v1/me/pin/lock').expect(200, { remainingSeconds: 60 });
  });

  it('report no time left once the lock has expired', async () => {
    const user = await createUser(server);
    await submitWrongPins(user, 5);
    server.clock.advanceTime({ minutes: 31 });

    await user.rootApi.get('/v1/me/pin/lock').expect(200, { remainingSeconds: 0 });
  });

  it('stop locking after 30 minutes', async () => {
    const user = await createUser(server);
    await submitWrongPins(user, 5);

    server.clock.advanceTime({ minutes: 30 });

    await submitPin(user, PIN).expect(204);
  });

  it('are counted from the last right PIN', async () => {
    const user = await createUser(server);
    await submitWrongPins(user, 4);
    await submitPin(user, PIN).expect(204);

    const { body } = await submitPin(user, WRONG_PIN).expect(422);

    expect(body.meta.remainingAttempts).toBe(4);
  });

  it('get five tries among twenty concurrent guesses', async () => {
    const responses = await submitWrongPins(await createUser(server), 20);

    // The fifth try is answered with the lock.
    const remainingCounts = responses
      .filter(({ status }) => status === 422)
      .map(({ body }) => body.meta.remainingAttempts);
    expect(remainingCounts.sort((a, b) => b - a)).toEqual([4, 3, 2, 1]);
    expect(responses.filter(({ status }) => status === 423)).toHaveLength(16);
  });

  it('cause one email when they lock the PIN', async () => {
    const user = await createUser(server);

    await submitWrongPins(user, 8);

    expect(await readSubjects(server, user.email)).toEqual(['Your Tillwell PIN is locked']);
  });
});

describe('changing the PIN', () => {
  it('replaces the old PIN', async () => {
    const user = await createUser(server);

    await changePin(user, PIN).expect(204);

    await submitPin(user, PIN).expect(422);
    await submitPin(user, NEW_PIN).expect(204);
  });

  it('emails a notice', async () => {
    const user = await createUser(server);

    await changePin(user, PIN).expect(204);

    expect(await readSubjects(server, user.email)).toEqual(['Your Tillwell PIN was changed']);
  });

  it('counts a wrong current PIN towards the lock', async () => {
    const user = await createUser(server);
    await submitWrongPins(user, 4);

    await changePin(user, WRONG_PIN).expect(423);
  });
});

describe('resetting the PIN', () => {
  it('replaces the PIN, given the password and the code', async () => {
    const user = await createUser(server);

    await resetPin(user, await requestResetCode(user)).expect(204);

    await submitPin(user, NEW_PIN).expect(204);
  });

  it('sends no code for a wrong password', async () => {
    const user = await createUser(server);

    await user.rootApi.post('/v1/me/pin-reset', { password: 'wrong' }).expect(422);

    expect(await readSubjects(server, user.email)).toEqual([]);
  });

  it('rejects a wrong code', async () => {
    const user = await createUser(server);

    await resetPin(user, createWrongCode(await requestResetCode(user))).expect(422);
  });

  it('rejects the right code with a wrong password', async () => {
    const user = await createUser(server);

    await resetPin(user, await requestResetCode(user), 'wrong').expect(422);
  });

  it('does not lift a lock', async () => {
    const user = await createUser(server);
    await submitWrongPins(user, 5);

    await resetPin(user, await requestResetCode(user)).expect(204);

    await submitPin(user, NEW_PIN).expect(423);
  });
});
