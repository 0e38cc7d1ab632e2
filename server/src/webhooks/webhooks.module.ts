import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module.js';
import { RailOperationsModule } from '../rail-operations/rail-operations.module.js';
import { WebhooksController } from './webhooks.controller.js';

@Module({ imports: [PaymentsModule, RailOperationsModule], controllers: [WebhooksController] })
export class WebhooksModule {}
