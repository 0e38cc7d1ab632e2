import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import {
  activationSchema,
  eligibilitySchema,
  newTerminalRequestSchema,
  relocationSchema,
  terminalListSchema,
  terminalRequestSchema,
  terminalSchema,
  type Activation,
  type Eligibility,
  type NewTerminalRequest,
  type Relocation,
  type Terminal,
  type TerminalList,
  type TerminalRequest,
} from './terminals.schemas.js';
import { TerminalsService } from './terminals.service.js';

@Controller(BUSINESS_PATH)
export class TerminalsController {
  constructor(private readonly terminals: TerminalsService) {}

  @Get('terminal-eligibility')
  @RequirePermission('terminal.request')
  @Returns(eligibilitySchema)
  getTerminalEligibility(@CurrentMember() member: Member): Promise<Eligibility> {
    return this.terminals.getEligibility(member);
  }

  @Post('terminal-requests')
  @RequirePermission('terminal.request')
  @Returns(terminalRequestSchema)
  requestTerminals(
    @CurrentMember() member: Member,
    @Body({ schema: newTerminalRequestSchema }) body: NewTerminalRequest,
  ): Promise<TerminalRequest> {
    return this.terminals.requestTerminals(member, body);
  }

  @Get('terminals')
  @RequirePermission('location.view')
  @Returns(terminalListSchema)
  async listTerminals(@CurrentMember() member: Member): Promise<TerminalList> {
    return { items: await this.terminals.listTerminals(member) };
  }

  @Get('terminals/:terminalId')
  @RequirePermission('location.view')
  @Returns(terminalSchema)
  getTerminal(
    @CurrentMember() member: Member,
    @IdParam('terminalId') terminalId: string,
  ): Promise<Terminal> {
    return this.terminals.getTerminal(member, terminalId);
  }

  @Post('terminals/activate')
  @RequirePermission('terminal.request')
  @Returns(terminalSchema)
  activateTerminal(
    @CurrentMember() member: Member,
    @Body({ schema: activationSchema }) body: Activation,
  ): Promise<Terminal> {
    return this.terminals.activateTerminal(member, body.serial);
  }

  @Put('terminals/:terminalId/location')
  @RequirePermission('location.manage')
  @Returns(terminalSchema)
  moveTerminal(
    @CurrentMember() member: Member,
    @IdParam('terminalId') terminalId: string,
    @Body({ schema: relocationSchema }) body: Relocation,
  ): Promise<Terminal> {
    return this.terminals.moveTerminal(member, terminalId, body.locationId);
  }
}
