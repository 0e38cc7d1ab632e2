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
import { RolesService } from './roles.service.js';
import {
  roleInputSchema,
  roleListSchema,
  roleSchema,
  type Role,
  type RoleInput,
  type RoleList,
} from './team.schemas.js';

@Controller(`${BUSINESS_PATH}/roles`)
export class RolesController {
  constructor(private readonly roles: RolesService) {}

  @Get()
  @RequireMembership()
  @Returns(roleListSchema)
  listRoles(@CurrentMember() member: Member): Promise<RoleList> {
    return this.roles.listRoles(member);
  }

  @Post()
  @RequirePermission('role.manage')
  @Returns(roleSchema)
  createRole(
    @CurrentMember() member: Member,
    @Body({ schema: roleInputSchema }) body: RoleInput,
  ): Promise<Role> {
    return this.roles.createRole(member, body);
  }

  @Put(':roleId')
  @RequirePermission('role.manage')
  @Returns(roleSchema)
  updateRole(
    @CurrentMember() member: Member,
    @IdParam('roleId') roleId: string,
    @Body({ schema: roleInputSchema }) body: RoleInput,
  ): Promise<Role> {
    return this.roles.updateRole(member, roleId, body);
  }

  @Delete(':roleId')
  @RequirePermission('role.manage')
  @ReturnsNoContent()
  deleteRole(@CurrentMember() member: Member, @IdParam('roleId') roleId: string): Promise<void> {
    return this.roles.deleteRole(member, roleId);
  }
}
