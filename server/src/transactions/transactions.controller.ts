import { Controller, Get, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import type { Page } from '../database/pagination.js';
import { FeedService } from './feed.service.js';
import {
  transactionFilterOptionsSchema,
  transactionPageSchema,
  transactionQuerySchema,
  type Transaction,
  type TransactionFilterOptions,
  type TransactionQuery,
} from './transactions.schemas.js';

@Controller(`${BUSINESS_PATH}/transactions`)
export class TransactionsController {
  constructor(private readonly feed: FeedService) {}

  @Get()
  @RequirePermission('payment.view', 'transaction.view')
  @Returns(transactionPageSchema)
  listTransactions(
    @CurrentMember() member: Member,
    @Query({ schema: transactionQuerySchema }) query: TransactionQuery,
  ): Promise<Page<Transaction>> {
    return this.feed.listTransactions(member, query);
  }

  @Get('filter-options')
  @RequirePermission('payment.view', 'transaction.view')
  @Returns(transactionFilterOptionsSchema)
  getTransactionFilterOptions(@CurrentMember() member: Member): Promise<TransactionFilterOptions> {
    return this.feed.getFilterOptions(member);
  }
}
