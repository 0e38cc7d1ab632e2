import { Module } from '@nestjs/common';
import { SettlementsModule } from '../settlements/settlements.module.js';
import { BalancesController } from './balances.controller.js';
import { StatementsService } from './statements.service.js';

@Module({
  imports: [SettlementsModule],
  controllers: [BalancesController],
  providers: [StatementsService],
  exports: [StatementsService],
})
export class BalancesModule {}
