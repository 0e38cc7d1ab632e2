import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  RequirePermission,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { passwordConfirmationSchema, type PasswordConfirmation } from '../users/users.schemas.js';
import { BusinessDeletionService } from './business-deletion.service.js';
import {
  businessDeletionBlockersSchema,
  type BusinessDeletionBlockers,
} from './deletion.schemas.js';

@Controller(BUSINESS_PATH)
export class BusinessDeletionController {
  constructor(private readonly deletion: BusinessDeletionService) {}

  @Get('deletion-blockers')
  @RequirePermission('business.delete')
  @Returns(businessDeletionBlockersSchema)
  getBusinessDeletionBlockers(@CurrentMember() member: Member): Promise<BusinessDeletionBlockers> {
    return this.deletion.getBlockers(member);
  }

  @Post('deletion')
  @RequirePermission('business.delete')
  @ReturnsNoContent()
  deleteBusiness(
    @CurrentMember() member: Member,
    @Body({ schema: passwordConfirmationSchema }) body: PasswordConfirmation,
  ): Promise<void> {
    return this.deletion.deleteBusiness(member, body.password);
  }
}
