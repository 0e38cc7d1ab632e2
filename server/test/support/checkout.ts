import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { PAYER_COOKIE } from '../../src/checkout/payer.js';
import { createToken } from '../../src/common/random.js';
import type { TestMember } from './accounts.js';
import type { TestServer } from './test-server.js';

export async function createLink(member: TestMember, overrides = {}) {
  const input = { title: 'Adire workshop', amountMinor: 24_000, currency: 'NGN', ...overrides };
  return (await member.api.post('/payment-links', input).expect(200)).body;
}

export async function getLink(member: TestMember, linkId: string) {
  return (await member.api.get(`/payment-links/${linkId}`).expect(200)).body;
}

export async function createQuickCharge(member: TestMember, overrides = {}) {
  const input = { amountMinor: 1_250_000, currency: 'NGN', ...overrides };
  return (await member.api.post('/quick-charges', input).expect(200)).body;
}

/** A browser with its own checkout cookie. It accepts pay URLs and follows no redirect. */
export class Payer {
  private readonly cookie = `${PAYER_COOKIE}=${createToken()}`;

  constructor(private readonly server: TestServer) {}

  openPage(url: string) {
    return this.sendRequest('get', url);
  }

  submitForm(url: string, fields = {}) {
    const defaults = { idempotencyKey: randomUUID(), name: 'Hannah Weber', method: 'card' };
    return this.sendRequest('post', url)
      .type('form')
      .send({ ...defaults, ...fields });
  }

  /** Returns the id of the new pending payment. */
  async startAttempt(url: string, fields = {}) {
    const { headers } = await this.submitForm(url, fields).expect(303);
    return headers.location!.split('/').at(-1)!;
  }

  abandonAttempt(url: string, paymentId: string) {
    return this.submitForm(`${url}/payments/${paymentId}/abandon`);
  }

  /** Returns the id of the successful payment. */
  async completePayment(url: string, fields = {}) {
    const paymentId = await this.startAttempt(url, fields);
    await this.server.rail.charges.completeCharge(paymentId);
    return paymentId;
  }

  private sendRequest(method: 'get' | 'post', url: string) {
    const path = url.replace(this.server.config.PUBLIC_URL, '');
    return request(this.server.url)[method](path).set('Cookie', this.cookie);
  }
}
