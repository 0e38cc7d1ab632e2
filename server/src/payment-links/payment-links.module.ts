import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module.js';
import { PaymentLinksController } from './payment-links.controller.js';
import { PaymentLinksService } from './payment-links.service.js';
import { QuickChargesController } from './quick-charges.controller.js';
import { QuickChargesService } from './quick-charges.service.js';

@Module({
  imports: [PaymentsModule],
  controllers: [PaymentLinksController, QuickChargesController],
  providers: [PaymentLinksService, QuickChargesService],
})
export class PaymentLinksModule {}
