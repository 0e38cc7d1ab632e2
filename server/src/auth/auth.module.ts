import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { CredentialsController } from './credentials.controller.js';
import { CredentialsService } from './credentials.service.js';
import { OneTimeCodesService } from './one-time-codes.service.js';
import { SessionsController } from './sessions.controller.js';
import { SignInService } from './sign-in.service.js';
import { SignUpService } from './sign-up.service.js';

@Module({
  imports: [AccessModule, BusinessesModule, UsersModule],
  controllers: [AuthController, CredentialsController, SessionsController],
  providers: [CredentialsService, OneTimeCodesService, SignInService, SignUpService],
  exports: [OneTimeCodesService],
})
export class AuthModule {}
