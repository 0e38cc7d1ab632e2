import { Module } from '@nestjs/common';
import { PinService } from './pin.service.js';
import { UsersController } from './users.controller.js';
import { UsersService } from './users.service.js';

@Module({
  controllers: [UsersController],
  providers: [UsersService, PinService],
  exports: [UsersService, PinService],
})
export class UsersModule {}
