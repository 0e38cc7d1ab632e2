import { Controller, Get, Post } from '@nestjs/common';
import {
  businessReferenceSchema,
  type BusinessReference,
} from '../businesses/businesses.schemas.js';
import type { Caller } from '../common/caller.js';
import {
  CurrentCaller,
  IdParam,
  RequireSession,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { ReceivedInvitationsService } from './received-invitations.service.js';
import { receivedInvitationListSchema, type ReceivedInvitationList } from './team.schemas.js';

@Controller('v1/me/invitations')
export class ReceivedInvitationsController {
  constructor(private readonly invitations: ReceivedInvitationsService) {}

  @Get()
  @RequireSession()
  @Returns(receivedInvitationListSchema)
  listReceivedInvitations(@CurrentCaller() caller: Caller): Promise<ReceivedInvitationList> {
    return this.invitations.listInvitations(caller.userId);
  }

  @Post(':invitationId/accept')
  @RequireSession()
  @Returns(businessReferenceSchema)
  acceptInvitation(
    @CurrentCaller() caller: Caller,
    @IdParam('invitationId') invitationId: string,
  ): Promise<BusinessReference> {
    return this.invitations.acceptInvitation(caller.userId, invitationId);
  }

  @Post(':invitationId/decline')
  @RequireSession()
  @ReturnsNoContent()
  declineInvitation(
    @CurrentCaller() caller: Caller,
    @IdParam('invitationId') invitationId: string,
  ): Promise<void> {
    return this.invitations.declineInvitation(caller.userId, invitationId);
  }
}
