import { Body, Controller, Post } from '@nestjs/common';
import type { Member } from '../../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  RequirePermission,
  Returns,
} from '../../common/route.decorators.js';
import { newQuoteSchema, quoteSchema, type NewQuote, type Quote } from './quotes.schemas.js';
import { QuotesService } from './quotes.service.js';

@Controller(`${BUSINESS_PATH}/quotes`)
export class QuotesController {
  constructor(private readonly quotes: QuotesService) {}

  @Post()
  @RequirePermission('transfer.create')
  @Returns(quoteSchema)
  createQuote(
    @CurrentMember() member: Member,
    @Body({ schema: newQuoteSchema }) body: NewQuote,
  ): Promise<Quote> {
    return this.quotes.createQuote(member, body);
  }
}
