import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { z } from 'zod';
import { rejectionReasonSchema } from '../../src/businesses/businesses.schemas.js';
import { Problem } from '../../src/common/problem.js';
import { createReadableCode } from '../../src/common/random.js';
import { amountSchema, currencySchema } from '../../src/common/schemas.js';
import { serialSchema } from '../../src/terminals/serial.js';
import { TerminalFulfilmentService } from '../../src/terminals/terminal-fulfilment.service.js';
import { DECLINES } from '../fake-rail/charges.js';
import type { FakeRail } from '../fake-rail/fake-rail.js';

const paramsSchema = z.object({ requestId: z.uuid() });
const rejectionSchema = z.object({ reason: rejectionReasonSchema });
const shipmentSchema = z.object({ serials: z.array(serialSchema).optional() });
const cardSchema = z.object({
  declineCode: z.enum(['05', '51', '54']).optional(),
  cardLabel: z.string().default('Visa •••• 4821'),
});
const saleSchema = cardSchema.extend({
  serial: z.string(),
  amountMinor: amountSchema,
  currency: currencySchema,
});
const presentationSchema = cardSchema.extend({ reference: z.uuid().optional() });

/** Approves the request if necessary and ships it. Returns the serials, which it invents by default. */
export async function shipTerminals(
  app: NestFastifyApplication,
  requestId: string,
  givenSerials?: string[],
): Promise<string[]> {
  const fulfilment = app.get(TerminalFulfilmentService);
  const { status, quantity } = await fulfilment.getRequest(requestId);
  if (status === 'requested') {
    await fulfilment.approveRequest(requestId);
  }
  const createSerial = (): string => `TW-${createReadableCode(4)}-${createReadableCode(4)}`;
  const serials = givenSerials ?? Array.from({ length: quantity }, createSerial);
  await fulfilment.shipRequest(requestId, serials);
  return serials;
}

async function getNewestPendingRead(rail: FakeRail): Promise<string> {
  const reads = await rail.records.listRecords('card_read');
  const read = reads.find(({ result }) => result.status === 'pending');
  if (!read) {
    throw Problem.conflict('no_pending_read', 'No Tap to Pay payment is waiting for a card.');
  }
  return read.reference;
}

/** The operator's decisions on terminals, and the card holder's part, as JSON routes. */
export function registerInStoreRoutes(app: NestFastifyApplication, rail: FakeRail): void {
  const fastify = app.getHttpAdapter().getInstance();
  const fulfilment = app.get(TerminalFulfilmentService);

  fastify.post('/dev/api/terminal-requests/:requestId/approve', (request) =>
    fulfilment.approveRequest(paramsSchema.parse(request.params).requestId),
  );

  fastify.post('/dev/api/terminal-requests/:requestId/reject', (request) => {
    const { requestId } = paramsSchema.parse(request.params);
    return fulfilment.rejectRequest(requestId, rejectionSchema.parse(request.body).reason);
  });

  fastify.post('/dev/api/terminal-requests/:requestId/ship', async (request) => {
    const { requestId } = paramsSchema.parse(request.params);
    const { serials } = shipmentSchema.parse(request.body ?? {});
    return { serials: await shipTerminals(app, requestId, serials) };
  });

  fastify.post('/dev/api/rail/terminal-payments', (request) => {
    const { serial, declineCode, ...sale } = saleSchema.parse(request.body);
    const failure = declineCode && DECLINES[declineCode];
    return rail.takeTerminalPayment({ ...sale, terminalSerial: serial, failure });
  });

  fastify.post('/dev/api/rail/card-reads/present', async (request) => {
    const { declineCode, cardLabel, ...options } = presentationSchema.parse(request.body ?? {});
    const reference = options.reference ?? (await getNewestPendingRead(rail));
    const failure = declineCode && DECLINES[declineCode];
    await rail.charges.completeCharge(reference, { failure, payerName: cardLabel });
    return rail.charges.getStatus(reference);
  });
}
