import { Body, Controller, Get, Patch } from '@nestjs/common';
import type { Caller } from '../common/caller.js';
import { CurrentCaller, RequireSession, Returns } from '../common/route.decorators.js';
import { EmailPreferencesService } from './email-preferences.service.js';
import {
  emailPreferenceSchema,
  emailPreferencesSchema,
  type EmailPreference,
  type EmailPreferences,
} from './notifications.schemas.js';

@Controller('v1/me/email-preferences')
export class EmailPreferencesController {
  constructor(private readonly preferences: EmailPreferencesService) {}

  @Get()
  @RequireSession()
  @Returns(emailPreferencesSchema)
  getEmailPreferences(@CurrentCaller() caller: Caller): Promise<EmailPreferences> {
    return this.preferences.getPreferences(caller.userId);
  }

  @Patch()
  @RequireSession()
  @Returns(emailPreferencesSchema)
  updateEmailPreference(
    @CurrentCaller() caller: Caller,
    @Body({ schema: emailPreferenceSchema }) body: EmailPreference,
  ): Promise<EmailPreferences> {
    return this.preferences.updatePreference(caller.userId, body);
  }
}
