import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import {
  newQuickChargeSchema,
  quickChargeSchema,
  type NewQuickCharge,
  type QuickCharge,
} from './quick-charges.schemas.js';
import { QuickChargesService } from './quick-charges.service.js';

@Controller(`${BUSINESS_PATH}/quick-charges`)
export class QuickChargesController {
  constructor(private readonly charges: QuickChargesService) {}

  @Post()
  @RequirePermission('payment_link.manage')
  @Returns(quickChargeSchema)
  createQuickCharge(
    @CurrentMember() member: Member,
    @Body({ schema: newQuickChargeSchema }) body: NewQuickCharge,
  ): Promise<QuickCharge> {
    return this.charges.createCharge(member, body);
  }

  @Get(':chargeId')
  @RequirePermission('payment_link.manage')
  @Returns(quickChargeSchema)
  getQuickCharge(
    @CurrentMember() member: Member,
    @IdParam('chargeId') chargeId: string,
  ): Promise<QuickCharge> {
    return this.charges.getCharge(member, chargeId);
  }

  @Post(':chargeId/cancel')
  @RequirePermission('payment_link.manage')
  @Returns(quickChargeSchema)
  cancelQuickCharge(
    @CurrentMember() member: Member,
    @IdParam('chargeId') chargeId: string,
  ): Promise<QuickCharge> {
    return this.charges.cancelCharge(member, chargeId);
  }
}
