import { Body, Controller, Get, Put } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import {
  reminderSettingsInputSchema,
  reminderSettingsSchema,
  type ReminderSettings,
} from './reminders.schemas.js';
import { RemindersService } from './reminders.service.js';

@Controller(`${BUSINESS_PATH}/reminder-settings`)
export class RemindersController {
  constructor(private readonly reminders: RemindersService) {}

  @Get()
  @RequirePermission('business.manage')
  @Returns(reminderSettingsSchema)
  getReminderSettings(@CurrentMember() member: Member): Promise<ReminderSettings> {
    return this.reminders.getSettings(member);
  }

  @Put()
  @RequirePermission('business.manage')
  @Returns(reminderSettingsSchema)
  updateReminderSettings(
    @CurrentMember() member: Member,
    @Body({ schema: reminderSettingsInputSchema }) body: ReminderSettings,
  ): Promise<ReminderSettings> {
    return this.reminders.updateSettings(member, body);
  }
}
