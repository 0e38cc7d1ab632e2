import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { z } from 'zod';
import { formatAmount } from '../../src/common/currencies.js';
import { Problem } from '../../src/common/problem.js';
import { readTemplateFile } from '../../src/common/templates.js';
import { METHOD_LABELS } from '../../src/rail/method-labels.js';
import type { ChargeRequest, ChargeResult } from '../../src/rail/payment-rail.js';
import type { DevServer } from '../dev-server.js';
import { DECLINES, type ChargeCompletion } from '../fake-rail/charges.js';
import type { RailRecord } from '../fake-rail/records.js';

const PATH = '/dev/rail/charges/:reference';

/** Omits `form-action`, because the return URL can be on another origin. */
const CONTENT_SECURITY_POLICY = "default-src 'self' data:; style-src 'unsafe-inline'";

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });
const style = readTemplateFile('checkout/page.css');

const paramsSchema = z.object({ reference: z.string() });
const formSchema = z.object({ outcome: z.string() });

interface Outcome {
  label: string;
  completion: ChargeCompletion;
}

function listOutcomes({ amountMinor }: ChargeRequest): Record<string, Outcome> {
  return {
    approve: { label: 'Approve payment', completion: {} },
    decline: { label: 'Decline payment', completion: { failure: DECLINES['51'] } },
    duplicateWebhook: {
      label: 'Approve, sending the webhook twice',
      completion: { webhookCount: 2 },
    },
    loseWebhook: { label: 'Approve, losing the webhook', completion: { webhookCount: 0 } },
    payHalf: {
      label: 'Pay half of the amount',
      completion: { amountMinor: Math.ceil(amountMinor / 2) },
    },
  };
}

/** The provider's payment page: it concludes a charge of the fake rail through a signed webhook. */
export function registerStandInCheckout({ app, rail }: DevServer): void {
  const fastify = app.getHttpAdapter().getInstance();

  async function requireCharge(params: unknown): Promise<RailRecord<ChargeResult, ChargeRequest>> {
    const { reference } = paramsSchema.parse(params);
    const record = await rail.records.findRecord<ChargeResult, ChargeRequest>(reference);
    if (record?.kind !== 'charge') {
      throw Problem.notFound('charge');
    }
    return record;
  }

  fastify.get(PATH, async ({ params }, reply) => {
    const { request, result } = await requireCharge(params);
    const html = eta.render('page', {
      style,
      request,
      amount: formatAmount(request.amountMinor, request.currency),
      method: METHOD_LABELS[request.method],
      status: result.status,
      outcomes: listOutcomes(request),
    });
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', CONTENT_SECURITY_POLICY)
      .send(html);
  });

  fastify.post(PATH, async ({ params, body }, reply) => {
    const { reference, request } = await requireCharge(params);
    const outcome = listOutcomes(request)[formSchema.parse(body).outcome];
    if (!outcome) {
      throw Problem.invalidField('outcome', 'Choose one of the outcomes.');
    }
    await rail.charges.completeCharge(reference, outcome.completion);
    return reply.redirect(request.returnUrl, 303);
  });
}
