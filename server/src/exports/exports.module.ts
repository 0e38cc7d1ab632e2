import { Module } from '@nestjs/common';
import { BalancesModule } from '../balances/balances.module.js';
import { CustomersModule } from '../customers/customers.module.js';
import { InvoicesModule } from '../invoices/invoices.module.js';
import { SettlementsModule } from '../settlements/settlements.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { ExportsController } from './exports.controller.js';
import { MoneyExportsService } from './money-exports.service.js';
import { SalesExportsService } from './sales-exports.service.js';

@Module({
  imports: [BalancesModule, CustomersModule, InvoicesModule, SettlementsModule, TransactionsModule],
  controllers: [ExportsController],
  providers: [MoneyExportsService, SalesExportsService],
})
export class ExportsModule {}
