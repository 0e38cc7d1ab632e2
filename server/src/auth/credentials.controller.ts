import { Body, Controller, Ip, Post, Put } from '@nestjs/common';
import type { Caller } from '../common/caller.js';
import { CurrentCaller, RequireSession, ReturnsNoContent } from '../common/route.decorators.js';
import { passwordConfirmationSchema, type PasswordConfirmation } from '../users/users.schemas.js';
import {
  passwordChangeSchema,
  pinResetSchema,
  type PasswordChange,
  type PinReset,
} from './auth.schemas.js';
import { CredentialsService } from './credentials.service.js';

@Controller('v1/me')
export class CredentialsController {
  constructor(private readonly credentials: CredentialsService) {}

  @Put('password')
  @RequireSession()
  @ReturnsNoContent()
  changePassword(
    @CurrentCaller() caller: Caller,
    @Body({ schema: passwordChangeSchema }) body: PasswordChange,
  ): Promise<void> {
    return this.credentials.changePassword(caller, body);
  }

  @Post('pin-reset')
  @RequireSession()
  @ReturnsNoContent()
  sendPinResetCode(
    @CurrentCaller() caller: Caller,
    @Body({ schema: passwordConfirmationSchema }) body: PasswordConfirmation,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.credentials.sendPinResetCode(caller.userId, body.password, ipAddress);
  }

  @Post('pin-reset/verify')
  @RequireSession()
  @ReturnsNoContent()
  resetPin(
    @CurrentCaller() caller: Caller,
    @Body({ schema: pinResetSchema }) body: PinReset,
  ): Promise<void> {
    return this.credentials.resetPin(caller.userId, body);
  }
}
