import { Controller, Post, Req, type RawBodyRequest } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { validate as isUuid } from 'uuid';
import { Problem } from '../common/problem.js';
import { Public, ReturnsNoContent } from '../common/route.decorators.js';
import { ChargeResultsService } from '../payments/charge-results.service.js';
import { RailOperationsService } from '../rail-operations/rail-operations.service.js';
import { RailService } from '../rail/rail.service.js';
import { TerminalPaymentsService } from '../terminals/terminal-payments.service.js';

@Controller('v1/webhooks')
@ApiExcludeController()
export class WebhooksController {
  constructor(
    private readonly chargeResults: ChargeResultsService,
    private readonly rail: RailService,
    private readonly railOperations: RailOperationsService,
    private readonly terminalPayments: TerminalPaymentsService,
  ) {}

  /** Answers only after the commit, so the provider redelivers an event that was not applied. */
  @Post('rail')
  @Public()
  @ReturnsNoContent()
  async receiveRailEvent(
    @Req() { rawBody, headers }: RawBodyRequest<FastifyRequest>,
  ): Promise<void> {
    const { webhooks } = this.rail.requireAdapter();
    const event = rawBody && webhooks.verifyEvent(rawBody, headers);
    if (!event) {
      throw new Problem(401, 'signature_invalid', 'The webhook signature does not match the body.');
    }
    if ('reference' in event && !isUuid(event.reference)) {
      throw Problem.notFound('reference');
    }
    switch (event.type) {
      case 'charge':
        return this.chargeResults.applyResult(event.reference, event.result);
      case 'operation':
        return this.railOperations.applyResult(event.reference, event.result);
      case 'terminal_payment':
        return this.terminalPayments.recordSale(event);
    }
  }
}
