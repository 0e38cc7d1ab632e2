import { Body, Controller, Get, Ip, Post } from '@nestjs/common';
import type { Caller } from '../common/caller.js';
import {
  CurrentCaller,
  RequireSession,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { passwordConfirmationSchema, type PasswordConfirmation } from '../users/users.schemas.js';
import {
  deletionRequestSchema,
  userDeletionBlockersSchema,
  type DeletionRequest,
  type UserDeletionBlockers,
} from './deletion.schemas.js';
import { UserDeletionService } from './user-deletion.service.js';

@Controller('v1/me')
export class UserDeletionController {
  constructor(private readonly deletion: UserDeletionService) {}

  @Get('deletion-blockers')
  @RequireSession()
  @Returns(userDeletionBlockersSchema)
  getUserDeletionBlockers(@CurrentCaller() caller: Caller): Promise<UserDeletionBlockers> {
    return this.deletion.getBlockers(caller.userId);
  }

  @Post('deletion-code')
  @RequireSession()
  @ReturnsNoContent()
  sendDeletionCode(
    @CurrentCaller() caller: Caller,
    @Body({ schema: passwordConfirmationSchema }) body: PasswordConfirmation,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.deletion.sendCode(caller.userId, body.password, ipAddress);
  }

  @Post('deletion-request')
  @RequireSession()
  @ReturnsNoContent()
  createDeletionRequest(
    @CurrentCaller() caller: Caller,
    @Body({ schema: deletionRequestSchema }) body: DeletionRequest,
  ): Promise<void> {
    return this.deletion.createRequest(caller.userId, body.code);
  }
}
