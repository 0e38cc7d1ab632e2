import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import { Idempotent, type IdempotentRequest } from '../idempotency/idempotent-request.js';
import {
  newTapPaymentSchema,
  tapPaymentSchema,
  type NewTapPayment,
  type TapPayment,
} from './tap-to-pay.schemas.js';
import { TapToPayService } from './tap-to-pay.service.js';

@Controller(`${BUSINESS_PATH}/tap-payments`)
export class TapToPayController {
  constructor(private readonly tapToPay: TapToPayService) {}

  @Post()
  @RequirePermission('tap.accept')
  @Returns(tapPaymentSchema)
  createTapPayment(
    @CurrentMember() member: Member,
    @Idempotent() request: IdempotentRequest,
    @Body({ schema: newTapPaymentSchema }) body: NewTapPayment,
  ): Promise<TapPayment> {
    return this.tapToPay.createPayment(member, request, body);
  }

  @Get(':paymentId')
  @RequirePermission('tap.accept')
  @Returns(tapPaymentSchema)
  getTapPayment(
    @CurrentMember() member: Member,
    @IdParam('paymentId') paymentId: string,
  ): Promise<TapPayment> {
    return this.tapToPay.pollPayment(member, paymentId);
  }

  @Post(':paymentId/cancel')
  @RequirePermission('tap.accept')
  @Returns(tapPaymentSchema)
  cancelTapPayment(
    @CurrentMember() member: Member,
    @IdParam('paymentId') paymentId: string,
  ): Promise<TapPayment> {
    return this.tapToPay.cancelPayment(member, paymentId);
  }
}
