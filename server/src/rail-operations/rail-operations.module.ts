import { Module } from '@nestjs/common';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { RailOperationsService } from './rail-operations.service.js';

@Module({
  imports: [TransactionsModule],
  providers: [RailOperationsService],
  exports: [RailOperationsService],
})
export class RailOperationsModule {}
