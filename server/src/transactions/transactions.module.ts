import { Module } from '@nestjs/common';
import { FeedService } from './feed.service.js';
import { TransactionsController } from './transactions.controller.js';
import { TransactionsService } from './transactions.service.js';

@Module({
  controllers: [TransactionsController],
  providers: [FeedService, TransactionsService],
  exports: [FeedService, TransactionsService],
})
export class TransactionsModule {}
