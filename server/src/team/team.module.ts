import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { InvitationsController } from './invitations.controller.js';
import { InvitationsService } from './invitations.service.js';
import { MembersController } from './members.controller.js';
import { MembersService } from './members.service.js';
import { ReceivedInvitationsController } from './received-invitations.controller.js';
import { ReceivedInvitationsService } from './received-invitations.service.js';
import { RolesController } from './roles.controller.js';
import { RolesService } from './roles.service.js';

@Module({
  imports: [UsersModule],
  controllers: [
    InvitationsController,
    MembersController,
    ReceivedInvitationsController,
    RolesController,
  ],
  providers: [InvitationsService, MembersService, ReceivedInvitationsService, RolesService],
  exports: [MembersService],
})
export class TeamModule {}
