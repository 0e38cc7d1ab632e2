import { Module } from '@nestjs/common';
import { InvoicesModule } from '../invoices/invoices.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { AttemptsService } from './attempts.service.js';
import { CheckoutFilesController } from './checkout-files.controller.js';
import { CheckoutController } from './checkout.controller.js';
import { CheckoutService } from './checkout.service.js';
import { PayerCookies } from './payer.js';
import { ReceiptsService } from './receipts.service.js';

@Module({
  imports: [InvoicesModule, PaymentsModule],
  controllers: [CheckoutController, CheckoutFilesController],
  providers: [AttemptsService, CheckoutService, PayerCookies, ReceiptsService],
})
export class CheckoutModule {}
