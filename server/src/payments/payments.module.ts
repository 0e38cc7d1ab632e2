import { Module } from '@nestjs/common';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { ChargeResultsService } from './charge-results.service.js';
import { PaymentPollerService } from './payment-poller.service.js';
import { PaymentsService } from './payments.service.js';

@Module({
  imports: [TransactionsModule],
  providers: [ChargeResultsService, PaymentPollerService, PaymentsService],
  exports: [ChargeResultsService, PaymentPollerService, PaymentsService],
})
export class PaymentsModule {}
