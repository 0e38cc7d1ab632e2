import { Module, type DynamicModule } from '@nestjs/common';
import { AccessModule } from './access/access.module.js';
import { AuditModule } from './audit/audit.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BalancesModule } from './balances/balances.module.js';
import { BanksModule } from './banks/banks.module.js';
import { BusinessesModule } from './businesses/businesses.module.js';
import { CheckoutModule } from './checkout/checkout.module.js';
import { CustomerImportsModule } from './customer-imports/customer-imports.module.js';
import { CustomersModule } from './customers/customers.module.js';
import { DeletionModule } from './deletion/deletion.module.js';
import { DepositsModule } from './deposits/deposits.module.js';
import { ExportsModule } from './exports/exports.module.js';
import { HealthModule } from './health/health.module.js';
import { HomeModule } from './home/home.module.js';
import { IdempotencyModule } from './idempotency/idempotency.module.js';
import { InvoicesModule } from './invoices/invoices.module.js';
import { LocationsModule } from './locations/locations.module.js';
import { PaymentLinksModule } from './payment-links/payment-links.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PaymentsModule } from './payments/payments.module.js';
import { PlatformModule, type Dependencies } from './platform.module.js';
import { RailOperationsModule } from './rail-operations/rail-operations.module.js';
import { ReferenceModule } from './reference/reference.module.js';
import { RefundsModule } from './refunds/refunds.module.js';
import { RepeatInvoicesModule } from './repeat-invoices/repeat-invoices.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { SettlementsModule } from './settlements/settlements.module.js';
import { TapToPayModule } from './tap-to-pay/tap-to-pay.module.js';
import { TeamModule } from './team/team.module.js';
import { TerminalsModule } from './terminals/terminals.module.js';
import { TopUpsModule } from './top-ups/top-ups.module.js';
import { TransactionDetailModule } from './transaction-detail/transaction-detail.module.js';
import { TransactionsModule } from './transactions/transactions.module.js';
import { TransfersModule } from './transfers/transfers.module.js';
import { UsersModule } from './users/users.module.js';
import { WebhooksModule } from './webhooks/webhooks.module.js';

@Module({
  imports: [
    AccessModule,
    AuditModule,
    AuthModule,
    BalancesModule,
    BanksModule,
    BusinessesModule,
    CheckoutModule,
    CustomerImportsModule,
    CustomersModule,
    DeletionModule,
    DepositsModule,
    ExportsModule,
    HealthModule,
    HomeModule,
    IdempotencyModule,
    InvoicesModule,
    LocationsModule,
    PaymentLinksModule,
    NotificationsModule,
    PaymentsModule,
    RailOperationsModule,
    ReferenceModule,
    RefundsModule,
    RepeatInvoicesModule,
    ReportsModule,
    SettlementsModule,
    TapToPayModule,
    TeamModule,
    TerminalsModule,
    TopUpsModule,
    TransactionDetailModule,
    TransactionsModule,
    TransfersModule,
    UsersModule,
    WebhooksModule,
  ],
})
export class AppModule {
  static forRoot(dependencies: Dependencies): DynamicModule {
    return { module: AppModule, imports: [PlatformModule.forRoot(dependencies)] };
  }
}
