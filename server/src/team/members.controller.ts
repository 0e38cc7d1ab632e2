import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequireMembership,
  RequirePermission,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { MembersService } from './members.service.js';
import {
  ownershipGrantSchema,
  roleChangeSchema,
  teamSchema,
  type OwnershipGrant,
  type RoleChange,
  type Team,
} from './team.schemas.js';

@Controller(BUSINESS_PATH)
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get('team')
  @RequirePermission('team.manage')
  @Returns(teamSchema)
  getTeam(@CurrentMember() member: Member): Promise<Team> {
    return this.members.getTeam(member);
  }

  @Put('members/:userId/role')
  @RequirePermission('team.manage')
  @ReturnsNoContent()
  changeMemberRole(
    @CurrentMember() member: Member,
    @IdParam('userId') userId: string,
    @Body({ schema: roleChangeSchema }) body: RoleChange,
  ): Promise<void> {
    return this.members.changeRole(member, userId, body.roleId);
  }

  @Post('members/:userId/ownership')
  @RequirePermission('owner.manage')
  @ReturnsNoContent()
  grantOwnership(
    @CurrentMember() member: Member,
    @IdParam('userId') userId: string,
    @Body({ schema: ownershipGrantSchema }) body: OwnershipGrant,
  ): Promise<void> {
    return this.members.grantOwnership(member, userId, body);
  }

  @Delete('members/:userId')
  @RequirePermission('team.manage')
  @ReturnsNoContent()
  removeMember(@CurrentMember() member: Member, @IdParam('userId') userId: string): Promise<void> {
    return this.members.removeMember(member, userId);
  }

  @Delete('membership')
  @RequireMembership()
  @ReturnsNoContent()
  leaveBusiness(@CurrentMember() member: Member): Promise<void> {
    return this.members.leaveBusiness(member);
  }
}
