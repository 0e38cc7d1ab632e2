import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { InvoiceDetailService } from './invoice-detail.service.js';
import { InvoiceDraftsService } from './invoice-drafts.service.js';
import { InvoiceListService } from './invoice-list.service.js';
import { InvoicePaymentsService } from './invoice-payments.service.js';
import {
  deliveryInputSchema,
  invoiceInputSchema,
  invoicePageSchema,
  invoiceQuerySchema,
  invoiceSchema,
  newInvoiceSchema,
  outsidePaymentInputSchema,
  suggestionListSchema,
  suggestionQuerySchema,
  type DeliveryInput,
  type Invoice,
  type InvoiceInput,
  type InvoicePage,
  type InvoiceQuery,
  type NewInvoice,
  type OutsidePaymentInput,
  type SuggestionList,
  type SuggestionQuery,
} from './invoices.schemas.js';
import { InvoicesService } from './invoices.service.js';
import { ItemSuggestionsService } from './item-suggestions.service.js';

@Controller(`${BUSINESS_PATH}/invoices`)
export class InvoicesController {
  constructor(
    private readonly invoices: InvoicesService,
    private readonly list: InvoiceListService,
    private readonly detail: InvoiceDetailService,
    private readonly drafts: InvoiceDraftsService,
    private readonly payments: InvoicePaymentsService,
    private readonly suggestions: ItemSuggestionsService,
  ) {}

  @Get()
  @RequirePermission('invoice.view')
  @Returns(invoicePageSchema)
  listInvoices(
    @CurrentMember() member: Member,
    @Query({ schema: invoiceQuerySchema }) query: InvoiceQuery,
  ): Promise<InvoicePage> {
    return this.list.listInvoices(member, query);
  }

  @Get('item-suggestions')
  @RequirePermission('invoice.manage')
  @Returns(suggestionListSchema)
  listItemSuggestions(
    @CurrentMember() member: Member,
    @Query({ schema: suggestionQuerySchema }) query: SuggestionQuery,
  ): Promise<SuggestionList> {
    return this.suggestions.listSuggestions(member, query);
  }

  @Get(':invoiceId')
  @RequirePermission('invoice.view')
  @Returns(invoiceSchema)
  getInvoice(
    @CurrentMember() member: Member,
    @IdParam('invoiceId') invoiceId: string,
  ): Promise<Invoice> {
    return this.detail.getInvoice(member, invoiceId);
  }

  @Post()
  @RequirePermission('invoice.manage')
  @Returns(invoiceSchema)
  async createInvoice(
    @CurrentMember() member: Member,
    @Body({ schema: newInvoiceSchema }) body: NewInvoice,
  ): Promise<Invoice> {
    return this.detail.getInvoice(member, await this.drafts.createDraft(member, body));
  }

  @Put(':invoiceId')
  @RequirePermission('invoice.manage')
  @Returns(invoiceSchema)
  async saveInvoice(
    @CurrentMember() member: Member,
    @IdParam('invoiceId') invoiceId: string,
    @Body({ schema: invoiceInputSchema }) body: InvoiceInput,
  ): Promise<Invoice> {
    await this.drafts.saveDraft(member, invoiceId, body);
    return this.detail.getInvoice(member, invoiceId);
  }

  @Delete(':invoiceId')
  @RequirePermission('invoice.manage')
  @ReturnsNoContent()
  deleteInvoice(
    @CurrentMember() member: Member,
    @IdParam('invoiceId') invoiceId: string,
  ): Promise<void> {
    return this.drafts.deleteDraft(member, invoiceId);
  }

  @Post(':invoiceId/send')
  @RequirePermission('invoice.manage')
  @Returns(invoiceSchema)
  async sendInvoice(
    @CurrentMember() member: Member,
    @IdParam('invoiceId') invoiceId: string,
    @Body({ schema: deliveryInputSchema }) body: DeliveryInput,
  ): Promise<Invoice> {
    await this.invoices.sendInvoice(member, invoiceId, { ...body, kind: 'invoice' });
    return this.detail.getInvoice(member, invoiceId);
  }

  @Post(':invoiceId/remind')
  @RequirePermission('invoice.manage')
  @Returns(invoiceSchema)
  async sendInvoiceReminder(
    @CurrentMember() member: Member,
    @IdParam('invoiceId') invoiceId: string,
    @Body({ schema: deliveryInputSchema }) body: DeliveryInput,
  ): Promise<Invoice> {
    await this.invoices.sendInvoice(member, invoiceId, { ...body, kind: 'reminder' });
    return this.detail.getInvoice(member, invoiceId);
  }

  @Post(':invoiceId/cancel')
  @RequirePermission('invoice.manage')
  @Returns(invoiceSchema)
  async cancelInvoice(
    @CurrentMember() member: Member,
    @IdParam('invoiceId') invoiceId: string,
  ): Promise<Invoice> {
    await this.invoices.cancelInvoice(member, invoiceId);
    return this.detail.getInvoice(member, invoiceId);
  }

  @Post(':invoiceId/payments')
  @RequirePermission('invoice.manage')
  @Returns(invoiceSchema)
  async recordOutsidePayment(
    @CurrentMember() member: Member,
    @IdParam('invoiceId') invoiceId: string,
    @Body({ schema: outsidePaymentInputSchema }) body: OutsidePaymentInput,
  ): Promise<Invoice> {
    await this.payments.recordOutsidePayment(member, invoiceId, body);
    return this.detail.getInvoice(member, invoiceId);
  }

  @Delete(':invoiceId/payments/:paymentId')
  @RequirePermission('invoice.manage')
  @Returns(invoiceSchema)
  async removeOutsidePayment(
    @CurrentMember() member: Member,
    @IdParam('invoiceId') invoiceId: string,
    @IdParam('paymentId') paymentId: string,
  ): Promise<Invoice> {
    await this.payments.removeOutsidePayment(member, invoiceId, paymentId);
    return this.detail.getInvoice(member, invoiceId);
  }
}
