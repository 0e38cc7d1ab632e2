import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module.js';
import { CardReadsService } from './card-reads.service.js';
import { TapToPayController } from './tap-to-pay.controller.js';
import { TapToPayService } from './tap-to-pay.service.js';

@Module({
  imports: [PaymentsModule],
  controllers: [TapToPayController],
  providers: [CardReadsService, TapToPayService],
})
export class TapToPayModule {}
