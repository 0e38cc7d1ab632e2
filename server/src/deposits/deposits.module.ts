import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module.js';
import { DepositReturnController } from './deposit-return.controller.js';
import { DepositsController } from './deposits.controller.js';
import { DepositsService } from './deposits.service.js';

@Module({
  imports: [PaymentsModule],
  controllers: [DepositReturnController, DepositsController],
  providers: [DepositsService],
})
export class DepositsModule {}
