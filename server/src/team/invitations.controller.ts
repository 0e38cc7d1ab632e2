import { Body, Controller, Delete, Post } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { InvitationsService } from './invitations.service.js';
import {
  invitationSchema,
  newInvitationSchema,
  type Invitation,
  type NewInvitation,
} from './team.schemas.js';

@Controller(`${BUSINESS_PATH}/invitations`)
export class InvitationsController {
  constructor(private readonly invitations: InvitationsService) {}

  @Post()
  @RequirePermission('team.manage')
  @Returns(invitationSchema)
  createInvitation(
    @CurrentMember() member: Member,
    @Body({ schema: newInvitationSchema }) body: NewInvitation,
  ): Promise<Invitation> {
    return this.invitations.createInvitation(member, body);
  }

  @Post(':invitationId/resend')
  @RequirePermission('team.manage')
  @ReturnsNoContent()
  resendInvitation(
    @CurrentMember() member: Member,
    @IdParam('invitationId') invitationId: string,
  ): Promise<void> {
    return this.invitations.resendInvitation(member, invitationId);
  }

  @Delete(':invitationId')
  @RequirePermission('team.manage')
  @ReturnsNoContent()
  revokeInvitation(
    @CurrentMember() member: Member,
    @IdParam('invitationId') invitationId: string,
  ): Promise<void> {
    return this.invitations.revokeInvitation(member, invitationId);
  }
}
