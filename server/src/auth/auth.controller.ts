import { Body, Controller, Ip, Post } from '@nestjs/common';
import { Public, Returns, ReturnsNoContent } from '../common/route.decorators.js';
import {
  codeSignInSchema,
  newCredentialsSchema,
  sessionTokenSchema,
  signInCodeRequestSchema,
  signInSchema,
  signUpSchema,
  verifyCredentialsSchema,
  verifySignUpSchema,
  type CodeSignIn,
  type NewCredentials,
  type SessionToken,
  type SignIn,
  type SignInCodeRequest,
  type SignUp,
  type VerifyCredentials,
  type VerifySignUp,
} from './auth.schemas.js';
import { CredentialsService } from './credentials.service.js';
import { SignInService } from './sign-in.service.js';
import { SignUpService } from './sign-up.service.js';

@Controller('v1/auth')
export class AuthController {
  constructor(
    private readonly credentials: CredentialsService,
    private readonly signIns: SignInService,
    private readonly signUps: SignUpService,
  ) {}

  @Post('sign-up')
  @Public()
  @ReturnsNoContent()
  signUp(@Body({ schema: signUpSchema }) body: SignUp, @Ip() ipAddress: string): Promise<void> {
    return this.signUps.sendCode(body.email, ipAddress);
  }

  @Post('sign-up/verify')
  @Public()
  @Returns(sessionTokenSchema)
  verifySignUp(@Body({ schema: verifySignUpSchema }) body: VerifySignUp): Promise<SessionToken> {
    const { businessName, country, currency, timeZone, ...credentials } = body;
    return this.signUps.createAccount(credentials, { businessName, country, currency, timeZone });
  }

  @Post('member-sign-up')
  @Public()
  @ReturnsNoContent()
  signUpMember(
    @Body({ schema: newCredentialsSchema }) body: NewCredentials,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.signUps.sendCode(body.email, ipAddress);
  }

  @Post('member-sign-up/verify')
  @Public()
  @Returns(sessionTokenSchema)
  verifyMemberSignUp(
    @Body({ schema: verifyCredentialsSchema }) body: VerifyCredentials,
  ): Promise<SessionToken> {
    return this.signUps.createAccount(body);
  }

  @Post('sign-in')
  @Public()
  @Returns(sessionTokenSchema)
  signIn(
    @Body({ schema: signInSchema }) body: SignIn,
    @Ip() ipAddress: string,
  ): Promise<SessionToken> {
    return this.signIns.signInWithPassword(body, ipAddress);
  }

  @Post('sign-in-code')
  @Public()
  @ReturnsNoContent()
  sendSignInCode(
    @Body({ schema: signInCodeRequestSchema }) body: SignInCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.signIns.sendCode(body.email, 'sign_in', ipAddress);
  }

  @Post('sign-in-code/verify')
  @Public()
  @Returns(sessionTokenSchema)
  verifySignInCode(@Body({ schema: codeSignInSchema }) body: CodeSignIn): Promise<SessionToken> {
    return this.signIns.signInWithCode(body);
  }

  @Post('password-reset')
  @Public()
  @ReturnsNoContent()
  sendPasswordResetCode(
    @Body({ schema: newCredentialsSchema }) body: NewCredentials,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.signIns.sendCode(body.email, 'password_reset', ipAddress);
  }

  @Post('password-reset/verify')
  @Public()
  @Returns(sessionTokenSchema)
  resetPassword(
    @Body({ schema: verifyCredentialsSchema }) body: VerifyCredentials,
  ): Promise<SessionToken> {
    return this.credentials.resetPassword(body);
  }
}
