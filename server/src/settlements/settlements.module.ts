import { Module } from '@nestjs/common';
import { SettlementStatusService } from './settlement-status.service.js';

@Module({ providers: [SettlementStatusService], exports: [SettlementStatusService] })
export class SettlementsModule {}
