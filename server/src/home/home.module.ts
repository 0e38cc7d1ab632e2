import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SettlementsModule } from '../settlements/settlements.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { HomeController } from './home.controller.js';
import { HomeService } from './home.service.js';

@Module({
  imports: [BusinessesModule, NotificationsModule, SettlementsModule, TransactionsModule],
  controllers: [HomeController],
  providers: [HomeService],
})
export class HomeModule {}
