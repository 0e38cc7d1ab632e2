import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { TerminalsModule } from '../terminals/terminals.module.js';
import { BUSINESS_COMMANDS } from './business.commands.js';
import { LEDGER_COMMANDS } from './ledger.commands.js';
import { TERMINAL_COMMANDS } from './terminal.commands.js';

@Module({
  imports: [BusinessesModule, TerminalsModule],
  providers: [...BUSINESS_COMMANDS, ...LEDGER_COMMANDS, ...TERMINAL_COMMANDS],
})
export class OperatorModule {}
