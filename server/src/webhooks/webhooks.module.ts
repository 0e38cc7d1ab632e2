import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module.js';
import { RailOperationsModule } from '../rail-operations/rail-operations.module.js';
import { TerminalsModule } from '../terminals/terminals.module.js';
import { WebhooksController } from './webhooks.controller.js';

@Module({
  imports: [PaymentsModule, RailOperationsModule, TerminalsModule],
  controllers: [WebhooksController],
})
export class WebhooksModule {}
