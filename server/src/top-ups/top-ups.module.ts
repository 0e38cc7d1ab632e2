import { Module } from '@nestjs/common';
import { RailOperationsModule } from '../rail-operations/rail-operations.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { UsersModule } from '../users/users.module.js';
import { TopUpOutcomesService } from './top-up-outcomes.service.js';
import { TopUpsController } from './top-ups.controller.js';
import { TopUpsService } from './top-ups.service.js';

@Module({
  imports: [RailOperationsModule, TransactionsModule, UsersModule],
  controllers: [TopUpsController],
  providers: [TopUpOutcomesService, TopUpsService],
})
export class TopUpsModule {}
