import { Module } from '@nestjs/common';
import { BanksModule } from '../banks/banks.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { RailOperationsModule } from '../rail-operations/rail-operations.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { UsersModule } from '../users/users.module.js';
import { SettlementAccountsController } from './settlement-accounts.controller.js';
import { SettlementAccountsService } from './settlement-accounts.service.js';
import { SettlementRunsService } from './settlement-runs.service.js';
import { SettlementStatusService } from './settlement-status.service.js';
import { SettlementsController } from './settlements.controller.js';
import { SettlementsService } from './settlements.service.js';

@Module({
  imports: [BanksModule, BusinessesModule, RailOperationsModule, TransactionsModule, UsersModule],
  controllers: [SettlementAccountsController, SettlementsController],
  providers: [
    SettlementAccountsService,
    SettlementRunsService,
    SettlementStatusService,
    SettlementsService,
  ],
  exports: [SettlementStatusService, SettlementsService],
})
export class SettlementsModule {}
