import { Controller, Get } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  RequireMembership,
  Returns,
} from '../common/route.decorators.js';
import { homeSchema, type Home } from './home.schemas.js';
import { HomeService } from './home.service.js';

@Controller(`${BUSINESS_PATH}/home`)
export class HomeController {
  constructor(private readonly home: HomeService) {}

  @Get()
  @RequireMembership()
  @Returns(homeSchema)
  getHome(@CurrentMember() member: Member): Promise<Home> {
    return this.home.getHome(member);
  }
}
