import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { OneTimeCodesService } from './one-time-codes.service.js';

@Module({
  imports: [AccessModule, BusinessesModule, UsersModule],
  controllers: [AuthController],
  providers: [AuthService, OneTimeCodesService],
})
export class AuthModule {}
