import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import type { Caller, Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentCaller,
  CurrentMember,
  RequireMembership,
  RequirePermission,
  RequireSession,
  Returns,
} from '../common/route.decorators.js';
import { BusinessDetailsService, toBusinessDetails } from './business-details.service.js';
import {
  businessDetailsInputSchema,
  businessDetailsSchema,
  businessReferenceSchema,
  newBusinessSchema,
  profileChecklistSchema,
  timeZoneListSchema,
  type BusinessDetails,
  type BusinessDetailsInput,
  type BusinessReference,
  type NewBusiness,
  type ProfileChecklist,
  type TimeZoneList,
} from './businesses.schemas.js';
import { BusinessesService } from './businesses.service.js';
import { ProfileChecklistService } from './profile-checklist.service.js';
import { VerificationService } from './verification.service.js';

@Controller()
export class BusinessesController {
  constructor(
    private readonly businesses: BusinessesService,
    private readonly details: BusinessDetailsService,
    private readonly verification: VerificationService,
    private readonly checklist: ProfileChecklistService,
  ) {}

  @Post('v1/businesses')
  @RequireSession()
  @Returns(businessReferenceSchema)
  addBusiness(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newBusinessSchema }) body: NewBusiness,
  ): Promise<BusinessReference> {
    return this.businesses.addBusiness(caller.userId, body);
  }

  @Get('v1/time-zones')
  @RequireSession()
  @Returns(timeZoneListSchema)
  listTimeZones(): TimeZoneList {
    return { timeZones: Intl.supportedValuesOf('timeZone') };
  }

  @Get(`${BUSINESS_PATH}/details`)
  @RequirePermission('business.manage')
  @Returns(businessDetailsSchema)
  getBusinessDetails(@CurrentMember() member: Member): Promise<BusinessDetails> {
    return this.details.getDetails(member);
  }

  @Put(`${BUSINESS_PATH}/details`)
  @RequirePermission('business.manage')
  @Returns(businessDetailsSchema)
  updateBusinessDetails(
    @CurrentMember() member: Member,
    @Body({ schema: businessDetailsInputSchema }) body: BusinessDetailsInput,
  ): Promise<BusinessDetails> {
    return this.details.updateDetails(member, body);
  }

  @Post(`${BUSINESS_PATH}/verification`)
  @RequirePermission('business.manage')
  @Returns(businessDetailsSchema)
  async submitVerification(@CurrentMember() member: Member): Promise<BusinessDetails> {
    return toBusinessDetails(await this.verification.submitForReview(member));
  }

  @Get(`${BUSINESS_PATH}/profile-checklist`)
  @RequireMembership()
  @Returns(profileChecklistSchema)
  getProfileChecklist(@CurrentMember() member: Member): Promise<ProfileChecklist> {
    return this.checklist.getChecklist(member);
  }
}
