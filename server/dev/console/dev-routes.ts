import { z } from 'zod';
import { JobsService } from '../../src/jobs/jobs.service.js';
import type { DevServer } from '../dev-server.js';
import { DECLINES } from '../fake-rail/charges.js';
import { registerBusinessRoutes } from './business-routes.js';
import { registerInStoreRoutes } from './in-store-routes.js';

const inboxQuerySchema = z.object({ to: z.string().optional() });
const referenceSchema = z.object({ reference: z.string() });
const clockAdvanceSchema = z.object({ minutes: z.coerce.number().min(0) });
const chargeOutcomeSchema = z.object({
  declineCode: z.enum(['05', '51', '54']).optional(),
  payerName: z.string().optional(),
});
const operationOutcomeSchema = z.object({
  kind: z.enum(['payout', 'airtime']),
  status: z.enum(['succeeded', 'failed', 'reversed']),
});

/** JSON routes through which end-to-end tests and the dev console drive the stand-ins. */
export function registerDevRoutes({ app, clock, inbox, rail }: DevServer): void {
  const fastify = app.getHttpAdapter().getInstance();
  const jobs = app.get(JobsService);
  registerBusinessRoutes(app);
  registerInStoreRoutes(app, rail);

  fastify.get('/dev/api/inbox', (request) =>
    inbox.listMessages(inboxQuerySchema.parse(request.query).to),
  );

  fastify.post('/dev/api/clock/advance', (request) => {
    clock.advanceTime(clockAdvanceSchema.parse(request.body));
    return { now: clock.now() };
  });

  fastify.post('/dev/api/jobs/run', async () => {
    await jobs.runDueWork();
    return { now: clock.now() };
  });

  fastify.post('/dev/api/rail/charges/:reference', async (request) => {
    const { reference } = referenceSchema.parse(request.params);
    const { declineCode, payerName } = chargeOutcomeSchema.parse(request.body ?? {});
    await rail.charges.completeCharge(reference, {
      failure: declineCode && DECLINES[declineCode],
      payerName,
    });
    return rail.charges.getStatus(reference);
  });

  fastify.post('/dev/api/rail/operations/:reference', async (request) => {
    const { reference } = referenceSchema.parse(request.params);
    const { kind, status } = operationOutcomeSchema.parse(request.body);
    const operations = kind === 'airtime' ? rail.airtime : rail.payouts;
    await operations.concludeOperation(reference, status);
    return operations.getStatus(reference);
  });
}
