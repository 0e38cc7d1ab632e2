import { Body, Controller, Cookies, Get, Post, Query, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { IdParam, Public } from '../common/route.decorators.js';
import { PAY_PATH_PREFIXES } from '../payments/pay-url.js';
import { RailService } from '../rail/rail.service.js';
import { readFormValues } from './checkout-form.js';
import { CurrentPayAddress } from './checkout-paths.js';
import { CheckoutService, type CheckoutResponse } from './checkout.service.js';
import { sendPage } from './page.js';
import type { PayAddress } from './payable.js';
import { PAYER_COOKIE, PayerCookies } from './payer.js';

@Controller(Object.values(PAY_PATH_PREFIXES).map((prefix) => `${prefix}/:token`))
@ApiExcludeController()
export class CheckoutController {
  constructor(
    private readonly checkout: CheckoutService,
    private readonly cookies: PayerCookies,
    private readonly rail: RailService,
  ) {}

  @Get()
  @Public()
  async showPayable(
    @CurrentPayAddress() address: PayAddress,
    @Query('retry') retryId: unknown,
    @Cookies(PAYER_COOKIE) cookie: string | undefined,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const payer = this.cookies.identifyPayer(cookie, reply);
    this.sendResponse(reply, await this.checkout.showPayable(address, payer, retryId));
  }

  @Post()
  @Public()
  async submitCheckoutForm(
    @CurrentPayAddress() address: PayAddress,
    @Body() body: unknown,
    @Cookies(PAYER_COOKIE) cookie: string | undefined,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const payer = this.cookies.identifyPayer(cookie, reply);
    this.sendResponse(reply, await this.checkout.submitForm(address, payer, readFormValues(body)));
  }

  @Get('payments/:paymentId')
  @Public()
  async showAttempt(
    @CurrentPayAddress() address: PayAddress,
    @IdParam('paymentId') paymentId: string,
    @Cookies(PAYER_COOKIE) cookie: string | undefined,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const payer = this.cookies.identifyPayer(cookie, reply);
    this.sendResponse(reply, await this.checkout.showAttempt(address, payer, paymentId));
  }

  @Get('payments/:paymentId/status')
  @Public()
  getAttemptStatus(
    @CurrentPayAddress() address: PayAddress,
    @IdParam('paymentId') paymentId: string,
  ): Promise<string> {
    return this.checkout.getAttemptStatus(address, paymentId);
  }

  @Post('payments/:paymentId/abandon')
  @Public()
  async abandonAttempt(
    @CurrentPayAddress() address: PayAddress,
    @IdParam('paymentId') paymentId: string,
    @Cookies(PAYER_COOKIE) cookie: string | undefined,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const payer = this.cookies.identifyPayer(cookie, reply);
    this.sendResponse(reply, await this.checkout.abandonAttempt(address, payer, paymentId));
  }

  private sendResponse(reply: FastifyReply, response: CheckoutResponse): void {
    if ('redirectUrl' in response) {
      void reply.redirect(response.redirectUrl, 303);
    } else {
      const origins = response.form && this.rail.requireAdapter().charges.redirectOrigins;
      sendPage(reply, response, origins);
    }
  }
}
