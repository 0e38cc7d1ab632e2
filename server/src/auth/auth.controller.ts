import { Body, Controller, Delete, Ip, Post } from '@nestjs/common';
import { SessionsService } from '../access/sessions.service.js';
import type { Caller } from '../common/caller.js';
import {
  CurrentCaller,
  Public,
  RequireSession,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import {
  sessionTokenSchema,
  signInSchema,
  signUpSchema,
  verifySignUpSchema,
  type SessionToken,
  type SignIn,
  type SignUp,
  type VerifySignUp,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';

@Controller('v1/auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('sign-up')
  @Public()
  @ReturnsNoContent()
  signUp(@Body({ schema: signUpSchema }) body: SignUp, @Ip() ipAddress: string): Promise<void> {
    return this.auth.sendSignUpCode(body.email, ipAddress);
  }

  @Post('sign-up/verify')
  @Public()
  @Returns(sessionTokenSchema)
  verifySignUp(@Body({ schema: verifySignUpSchema }) body: VerifySignUp): Promise<SessionToken> {
    return this.auth.verifySignUp(body);
  }

  @Post('sign-in')
  @Public()
  @Returns(sessionTokenSchema)
  signIn(
    @Body({ schema: signInSchema }) body: SignIn,
    @Ip() ipAddress: string,
  ): Promise<SessionToken> {
    return this.auth.signIn(body, ipAddress);
  }

  @Delete('session')
  @RequireSession()
  @ReturnsNoContent()
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.sessions.deleteSession(caller.sessionId);
  }
}
