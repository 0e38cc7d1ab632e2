import { Module } from '@nestjs/common';
import { SettlementsModule } from '../settlements/settlements.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { TransactionDetailController } from './transaction-detail.controller.js';
import { TransactionDetailService } from './transaction-detail.service.js';

/** Separate from `TransactionsModule`, which `SettlementsModule` imports. */
@Module({
  imports: [SettlementsModule, TransactionsModule],
  controllers: [TransactionDetailController],
  providers: [TransactionDetailService],
})
export class TransactionDetailModule {}
