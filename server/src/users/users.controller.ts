import { Body, Controller, Get, Put } from '@nestjs/common';
import type { Caller } from '../common/caller.js';
import {
  CurrentCaller,
  RequireSession,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { PinService } from './pin.service.js';
import { meSchema, setPinSchema, type Me, type SetPin } from './users.schemas.js';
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

  @Put('pin')
  @RequireSession()
  @ReturnsNoContent()
  setPin(
    @CurrentCaller() caller: Caller,
    @Body({ schema: setPinSchema }) body: SetPin,
  ): Promise<void> {
    return this.pins.setFirstPin(caller.userId, body);
  }
}
