import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module.js';
import { TerminalFulfilmentService } from './terminal-fulfilment.service.js';
import { TerminalPaymentsService } from './terminal-payments.service.js';
import { TerminalsController } from './terminals.controller.js';
import { TerminalsService } from './terminals.service.js';

@Module({
  imports: [PaymentsModule],
  controllers: [TerminalsController],
  providers: [TerminalFulfilmentService, TerminalPaymentsService, TerminalsService],
  exports: [TerminalFulfilmentService, TerminalPaymentsService],
})
export class TerminalsModule {}
