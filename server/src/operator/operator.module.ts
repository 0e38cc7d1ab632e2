import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { BUSINESS_COMMANDS } from './business.commands.js';
import { LEDGER_COMMANDS } from './ledger.commands.js';

@Module({
  imports: [BusinessesModule],
  providers: [...BUSINESS_COMMANDS, ...LEDGER_COMMANDS],
})
export class OperatorModule {}
