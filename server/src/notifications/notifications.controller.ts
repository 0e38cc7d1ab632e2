import { Controller, Get, Post, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequireMembership,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { pageQuerySchema, type Page, type PageQuery } from '../database/pagination.js';
import { notificationPageSchema, type InboxNotification } from './notifications.schemas.js';
import { NotificationsService } from './notifications.service.js';

@Controller(`${BUSINESS_PATH}/notifications`)
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get()
  @RequireMembership()
  @Returns(notificationPageSchema)
  listNotifications(
    @CurrentMember() member: Member,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<InboxNotification>> {
    return this.notifications.listNotifications(member, query);
  }

  @Post('read')
  @RequireMembership()
  @ReturnsNoContent()
  markAllNotificationsRead(@CurrentMember() member: Member): Promise<void> {
    return this.notifications.markAllRead(member);
  }

  @Post(':notificationId/read')
  @RequireMembership()
  @ReturnsNoContent()
  markNotificationRead(
    @CurrentMember() member: Member,
    @IdParam('notificationId') notificationId: string,
  ): Promise<void> {
    return this.notifications.markRead(member, notificationId);
  }
}
