import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { RailEvent, WebhooksRail } from '../../src/rail/payment-rail.js';

export const SIGNATURE_HEADER = 'x-rail-signature';

export function signWebhook(body: Buffer | string): string {
  return createHmac('sha256', 'fake-rail-webhook-secret').update(body).digest('hex');
}

export class FakeWebhooks implements WebhooksRail {
  /** The API that receives the events. */
  apiUrl = '';

  verifyEvent(rawBody: Buffer, headers: IncomingHttpHeaders): RailEvent | null {
    const expected = Buffer.from(signWebhook(rawBody));
    const received = Buffer.from(String(headers[SIGNATURE_HEADER]));
    const isValid = received.length === expected.length && timingSafeEqual(received, expected);
    return isValid ? (JSON.parse(rawBody.toString()) as RailEvent) : null;
  }

  async deliverEvent(event: RailEvent): Promise<void> {
    const body = JSON.stringify(event);
    const response = await fetch(`${this.apiUrl}/v1/webhooks/rail`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signWebhook(body) },
      body,
    });
    if (!response.ok) {
      throw new Error(
        `Webhook ${event.type} was answered with ${response.status}: ${await response.text()}`,
      );
    }
  }
}
