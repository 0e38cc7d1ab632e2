import { Module } from '@nestjs/common';
import { EmailPreferencesController } from './email-preferences.controller.js';
import { EmailPreferencesService } from './email-preferences.service.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsService } from './notifications.service.js';

@Module({
  controllers: [NotificationsController, EmailPreferencesController],
  providers: [NotificationsService, EmailPreferencesService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
