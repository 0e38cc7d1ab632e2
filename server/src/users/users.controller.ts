import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import type { Caller } from '../common/caller.js';
import {
  CurrentCaller,
  RequireSession,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { PinService } from './pin.service.js';
import {
  meSchema,
  passwordConfirmationSchema,
  pinChangeSchema,
  pinConfirmationSchema,
  pinLockSchema,
  profileSchema,
  setPinSchema,
  type Me,
  type PasswordConfirmation,
  type PinChange,
  type PinConfirmation,
  type PinLock,
  type Profile,
  type SetPin,
} from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('v1/me')
export class UsersController {
  constructor(
    private readonly users: UsersService,
    private readonly pins: PinService,
  ) {}

  @Get()
  @RequireSession()
  @Returns(meSchema)
  getMe(@CurrentCaller() caller: Caller): Promise<Me> {
    return this.users.getMe(caller.userId);
  }

  @Put('profile')
  @RequireSession()
  @Returns(meSchema)
  updateProfile(
    @CurrentCaller() caller: Caller,
    @Body({ schema: profileSchema }) body: Profile,
  ): Promise<Me> {
    return this.users.updateProfile(caller.userId, body);
  }

  @Post('password/verify')
  @RequireSession()
  @ReturnsNoContent()
  async verifyPassword(
    @CurrentCaller() caller: Caller,
    @Body({ schema: passwordConfirmationSchema }) body: PasswordConfirmation,
  ): Promise<void> {
    await this.users.verifyPassword(caller.userId, body.password);
  }

  @Put('pin')
  @RequireSession()
  @ReturnsNoContent()
  setPin(
    @CurrentCaller() caller: Caller,
    @Body({ schema: setPinSchema }) body: SetPin,
  ): Promise<void> {
    return this.pins.setFirstPin(caller.userId, body);
  }

  @Get('pin/lock')
  @RequireSession()
  @Returns(pinLockSchema)
  getPinLock(@CurrentCaller() caller: Caller): Promise<PinLock> {
    return this.pins.getLock(caller.userId);
  }

  @Post('pin/change')
  @RequireSession()
  @ReturnsNoContent()
  changePin(
    @CurrentCaller() caller: Caller,
    @Body({ schema: pinChangeSchema }) body: PinChange,
  ): Promise<void> {
    return this.pins.changePin(caller.userId, body);
  }

  @Post('pin/verify')
  @RequireSession()
  @ReturnsNoContent()
  verifyPin(
    @CurrentCaller() caller: Caller,
    @Body({ schema: pinConfirmationSchema }) body: PinConfirmation,
  ): Promise<void> {
    return this.pins.verifyPin(caller.userId, body.pin);
  }
}
