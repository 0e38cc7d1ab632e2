import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { z } from 'zod';
import { lockBusiness, updateBusinessRow } from '../../src/businesses/business-queries.js';
import { rejectionReasonSchema } from '../../src/businesses/businesses.schemas.js';
import { getVerificationState } from '../../src/businesses/verification-state.js';
import { VerificationService } from '../../src/businesses/verification.service.js';
import { Database } from '../../src/database/database.js';

const paramsSchema = z.object({ businessId: z.uuid() });
const rejectionSchema = z.object({ reason: rejectionReasonSchema });
const agentSchema = z.object({ isAgent: z.boolean().default(true) });

/** Fills blank legal details with samples and submits them, unless they await or passed review. */
export async function submitSampleDetails(
  app: NestFastifyApplication,
  businessId: string,
): Promise<void> {
  const business = await app.get(Database).runInTransaction(async (tx) => {
    const row = await lockBusiness(tx, businessId);
    return updateBusinessRow(tx, businessId, {
      legalName: row.legalName ?? `${row.name} Ltd`,
      businessType: row.businessType ?? 'company',
      registrationNumber: row.registrationNumber ?? 'RC 1234567',
      streetAddress: row.streetAddress ?? '12 Market Road',
      city: row.city ?? 'Lagos',
    });
  });
  if (['not_submitted', 'rejected'].includes(getVerificationState(business))) {
    await app.get(VerificationService).submitForReview({ userId: null, business });
  }
}

/** The operator's decisions, as JSON routes. */
export function registerBusinessRoutes(app: NestFastifyApplication): void {
  const fastify = app.getHttpAdapter().getInstance();
  const verification = app.get(VerificationService);

  fastify.post('/dev/api/businesses/:businessId/verify', async (request) => {
    const { businessId } = paramsSchema.parse(request.params);
    await submitSampleDetails(app, businessId);
    return verification.verifyBusiness(businessId);
  });

  fastify.post('/dev/api/businesses/:businessId/reject', async (request) => {
    const { businessId } = paramsSchema.parse(request.params);
    const { reason } = rejectionSchema.parse(request.body);
    await submitSampleDetails(app, businessId);
    return verification.rejectBusiness(businessId, reason);
  });

  fastify.post('/dev/api/businesses/:businessId/agent', (request) => {
    const { businessId } = paramsSchema.parse(request.params);
    return verification.setAgentStatus(businessId, agentSchema.parse(request.body ?? {}).isAgent);
  });
}
