import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { CustomersModule } from '../customers/customers.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { InvoiceDeliveriesService } from './invoice-deliveries.service.js';
import { InvoicePaymentsService } from './invoice-payments.service.js';
import { InvoicesController } from './invoices.controller.js';
import { InvoiceDetailService } from './invoice-detail.service.js';
import { InvoiceDraftsService } from './invoice-drafts.service.js';
import { InvoiceListService } from './invoice-list.service.js';
import { InvoicePdfController } from './invoice-pdf.controller.js';
import { InvoicePdfService } from './invoice-pdf.service.js';
import { InvoicesService } from './invoices.service.js';
import { ItemSuggestionsService } from './item-suggestions.service.js';
import { RemindersController } from './reminders.controller.js';
import { RemindersService } from './reminders.service.js';

@Module({
  imports: [BusinessesModule, CustomersModule, PaymentsModule],
  controllers: [InvoicesController, InvoicePdfController, RemindersController],
  providers: [
    InvoiceDetailService,
    InvoiceDraftsService,
    InvoiceListService,
    InvoicesService,
    ItemSuggestionsService,
    InvoiceDeliveriesService,
    InvoicePaymentsService,
    InvoicePdfService,
    RemindersService,
  ],
  exports: [
    InvoiceListService,
    InvoiceDraftsService,
    InvoicesService,
    InvoiceDeliveriesService,
    InvoicePdfService,
  ],
})
export class InvoicesModule {}
