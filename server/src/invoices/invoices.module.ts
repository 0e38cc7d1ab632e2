import { Module } from '@nestjs/common';
import { CustomersModule } from '../customers/customers.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { InvoiceDeliveriesService } from './invoice-deliveries.service.js';
import { InvoicePaymentsService } from './invoice-payments.service.js';
import { InvoicesController } from './invoices.controller.js';
import { InvoiceDetailService } from './invoice-detail.service.js';
import { InvoiceDraftsService } from './invoice-drafts.service.js';
import { InvoiceListService } from './invoice-list.service.js';
import { InvoicesService } from './invoices.service.js';
import { ItemSuggestionsService } from './item-suggestions.service.js';

@Module({
  imports: [CustomersModule, PaymentsModule],
  controllers: [InvoicesController],
  providers: [
    InvoiceDetailService,
    InvoiceDraftsService,
    InvoiceListService,
    InvoicesService,
    ItemSuggestionsService,
    InvoiceDeliveriesService,
    InvoicePaymentsService,
  ],
  exports: [InvoiceListService, InvoiceDraftsService, InvoicesService, InvoiceDeliveriesService],
})
export class InvoicesModule {}
