import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import type { Page } from '../database/pagination.js';
import {
  newPaymentLinkSchema,
  paymentLinkActivationSchema,
  paymentLinkInputSchema,
  paymentLinkPageSchema,
  paymentLinkQuerySchema,
  paymentLinkSchema,
  type NewPaymentLink,
  type PaymentLink,
  type PaymentLinkActivation,
  type PaymentLinkInput,
  type PaymentLinkQuery,
} from './payment-links.schemas.js';
import { PaymentLinksService } from './payment-links.service.js';

@Controller(`${BUSINESS_PATH}/payment-links`)
export class PaymentLinksController {
  constructor(private readonly links: PaymentLinksService) {}

  @Get()
  @RequirePermission('payment.view')
  @Returns(paymentLinkPageSchema)
  listPaymentLinks(
    @CurrentMember() member: Member,
    @Query({ schema: paymentLinkQuerySchema }) query: PaymentLinkQuery,
  ): Promise<Page<PaymentLink>> {
    return this.links.listLinks(member, query);
  }

  @Get(':linkId')
  @RequirePermission('payment.view', 'payment_link.manage')
  @Returns(paymentLinkSchema)
  getPaymentLink(
    @CurrentMember() member: Member,
    @IdParam('linkId') linkId: string,
  ): Promise<PaymentLink> {
    return this.links.getLink(member, linkId);
  }

  @Post()
  @RequirePermission('payment_link.manage')
  @Returns(paymentLinkSchema)
  createPaymentLink(
    @CurrentMember() member: Member,
    @Body({ schema: newPaymentLinkSchema }) body: NewPaymentLink,
  ): Promise<PaymentLink> {
    return this.links.createLink(member, body);
  }

  @Put(':linkId')
  @RequirePermission('payment_link.manage')
  @Returns(paymentLinkSchema)
  updatePaymentLink(
    @CurrentMember() member: Member,
    @IdParam('linkId') linkId: string,
    @Body({ schema: paymentLinkInputSchema }) body: PaymentLinkInput,
  ): Promise<PaymentLink> {
    return this.links.updateLink(member, linkId, body);
  }

  @Put(':linkId/activation')
  @RequirePermission('payment_link.manage')
  @Returns(paymentLinkSchema)
  setPaymentLinkActive(
    @CurrentMember() member: Member,
    @IdParam('linkId') linkId: string,
    @Body({ schema: paymentLinkActivationSchema }) body: PaymentLinkActivation,
  ): Promise<PaymentLink> {
    return this.links.setLinkActive(member, linkId, body.isActive);
  }
}
