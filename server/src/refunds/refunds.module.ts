import { Module } from '@nestjs/common';
import { RailOperationsModule } from '../rail-operations/rail-operations.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { UsersModule } from '../users/users.module.js';
import { RefundOutcomesService } from './refund-outcomes.service.js';
import { RefundsController } from './refunds.controller.js';
import { RefundsService } from './refunds.service.js';

@Module({
  imports: [RailOperationsModule, TransactionsModule, UsersModule],
  controllers: [RefundsController],
  providers: [RefundOutcomesService, RefundsService],
})
export class RefundsModule {}
