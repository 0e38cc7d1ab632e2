import { ApiClient } from './api-client.js';
import { createEmail, PASSWORD } from './accounts.js';
import type { TestServer } from './test-server.js';

export function createSignUp(overrides = {}) {
  return {
    email: createEmail(),
    password: PASSWORD,
    businessName: 'Okafor Textiles',
    country: 'NG',
    currency: 'NGN',
    timeZone: 'Africa/Lagos',
    ...overrides,
  };
}

export async function readSubjects(server: TestServer, email: string) {
  return (await server.readMail(email)).map((message) => message.subject);
}

/** Returns the code of the newest email to `email` that has one. */
export async function readCode(server: TestServer, email: string) {
  const subjects = await readSubjects(server, email);
  return subjects.find((subject) => /^\d{6} /.test(subject))!.slice(0, 6);
}

export function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Starts another session and returns its client. */
export async function signIn(server: TestServer, email: string, overrides = {}) {
  const { body } = await server.api
    .post('/v1/auth/sign-in', { email, password: PASSWORD, ...overrides })
    .expect(200);
  return new ApiClient(server.url, body.token);
}
