import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module.js';
import { InvoiceDeliveriesService } from './invoice-deliveries.service.js';
import { InvoicePaymentsService } from './invoice-payments.service.js';

@Module({
  imports: [PaymentsModule],
  providers: [InvoiceDeliveriesService, InvoicePaymentsService],
  exports: [InvoiceDeliveriesService],
})
export class InvoicesModule {}
