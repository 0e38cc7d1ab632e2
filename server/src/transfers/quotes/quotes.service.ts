import { Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt } from 'drizzle-orm';
import type { BusinessContext, Member } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { Problem } from '../../common/problem.js';
import { Database, getOnlyRow, type DbTransaction } from '../../database/database.js';
import { JobsService } from '../../jobs/jobs.service.js';
import { MAX_AMOUNT_MINOR } from '../../portable/money-text.js';
import { calculateFee } from '../../pricing/fees.js';
import { RailService } from '../../rail/rail.service.js';
import { RateLimitsService, type RateLimit } from '../../rate-limits/rate-limits.service.js';
import { requireSettlementAccount } from '../../settlements/account-queries.js';
import { ApprovalPolicyService } from '../approvals/approval-policy.service.js';
import { getReceivedCurrency, type Destination } from '../destination.js';
import { RecipientsService } from '../recipients/recipients.service.js';
import { refreshDestination } from '../refresh-destination.js';
import { pickTerms, presentPricedTerms, type PricedTerms, type Terms } from '../terms.js';
import { convertAmount } from './conversion.js';
import type { NewQuote, Quote } from './quotes.schemas.js';
import { quotes, type QuoteRow } from './quotes.tables.js';

const LIFETIME_SECONDS = 60;

const QUOTE_LIMIT: RateLimit = { name: 'quote', maxCount: 120, windowSeconds: 60 };

type QuoteRequest = Omit<Terms, 'feeMinor'> & Partial<Pick<QuoteRow, 'recipientId' | 'approvalId'>>;

function calculateTransferFee(
  business: BusinessContext,
  { destination, amountMinor, currency }: QuoteRequest,
): number {
  if (destination.type !== 'bank') {
    return 0;
  }
  const isLocal =
    destination.country === business.country &&
    getReceivedCurrency(destination, currency) === currency;
  return calculateFee(isLocal ? 'local_transfer' : 'international_transfer', amountMinor, currency);
}

@Injectable()
export class QuotesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rail: RailService,
    private readonly rateLimits: RateLimitsService,
    private readonly recipients: RecipientsService,
    private readonly policy: ApprovalPolicyService,
    jobs: JobsService,
  ) {
    // Expired quotes are kept for a day, so that a late request is told why it is refused.
    jobs.registerPeriodicTask('delete_expired_quotes', async () => {
      await database.db.delete(quotes).where(lt(quotes.expiresAt, subDays(clock.now(), 1)));
    });
  }

  async createQuote(member: Member, input: NewQuote): Promise<Quote> {
    const { recipientId, amountMinor, currency } = input;
    const destination = await this.findDestination(member, input);
    return this.storeQuote(member, { destination, amountMinor, currency, recipientId });
  }

  async storeQuote(member: Member, request: QuoteRequest): Promise<Quote> {
    const { db } = this.database;
    await this.rateLimits.consumeLimit(QUOTE_LIMIT, member.userId);
    const terms = await this.priceTerms({
      ...request,
      destination: await refreshDestination(db, request.destination),
      feeMinor: calculateTransferFee(member.business, request),
    });
    const rows = await db
      .insert(quotes)
      .values({
        ...request,
        ...terms,
        businessId: member.business.id,
        userId: member.userId,
        expiresAt: addSeconds(this.clock.now(), LIFETIME_SECONDS),
      })
      .returning();
    return {
      ...getOnlyRow(rows),
      ...presentPricedTerms(terms),
      lifetimeSeconds: LIFETIME_SECONDS,
      requiresApproval: await this.policy.getRequirements(db, member, terms),
    };
  }

  /** Applies the current rate. It calls the rail, so it runs outside any database transaction. */
  async priceTerms(terms: Terms): Promise<PricedTerms> {
    const { destination, amountMinor, currency } = terms;
    if (destination.type !== 'business') {
      this.rail.requireAdapter();
    }
    const receivedCurrency = getReceivedCurrency(destination, currency);
    if (receivedCurrency === currency) {
      return { ...pickTerms(terms), fxRate: null, receivedMinor: amountMinor, receivedCurrency };
    }
    const fxRate = await this.rail.callAdapter(({ fx }) => fx.getRate(currency, receivedCurrency));
    const receivedMinor = convertAmount(amountMinor, fxRate, currency, receivedCurrency);
    if (receivedMinor < 1 || receivedMinor > MAX_AMOUNT_MINOR) {
      const size = receivedMinor < 1 ? 'small' : 'large';
      throw Problem.invalidField(
        'amountMinor',
        `That amount is too ${size} to convert to ${receivedCurrency}.`,
      );
    }
    return { ...pickTerms(terms), fxRate, receivedMinor, receivedCurrency };
  }

  /** Marks the quote as used. A rollback of `tx` leaves it usable. */
  async consumeQuote(
    tx: DbTransaction,
    member: Member,
    quoteId: string,
    approvalId: string | null = null,
  ): Promise<QuoteRow> {
    const isQuote = and(
      eq(quotes.id, quoteId),
      eq(quotes.businessId, member.business.id),
      eq(quotes.userId, member.userId),
    );
    const [quote] = await tx.select().from(quotes).where(isQuote).for('no key update');
    const now = this.clock.now();
    if (!quote || quote.approvalId !== approvalId) {
      throw new Problem(
        404,
        'quote_not_found',
        'That quote wasn’t made for this request. Nothing was sent.',
      );
    }
    if (quote.usedAt) {
      throw Problem.conflict('quote_used', 'That quote has already been used.');
    }
    if (quote.expiresAt < now) {
      throw new Problem(
        422,
        'quote_expired',
        'That quote expired, so nothing was sent. Check the new one and try again.',
      );
    }
    await tx.update(quotes).set({ usedAt: now }).where(isQuote);
    if (quote.recipientId) {
      await this.recipients.recordUse(tx, quote.recipientId);
    }
    return quote;
  }

  private async findDestination(
    member: Member,
    { recipientId, settlementAccountId, currency }: NewQuote,
  ): Promise<Destination> {
    if (recipientId && !settlementAccountId) {
      return (await this.recipients.requireRow(member, recipientId)).destination;
    }
    if (recipientId || !settlementAccountId) {
      throw Problem.invalidField('recipientId', 'Choose one recipient or one settlement account.');
    }
    const account = await requireSettlementAccount(
      this.database.db,
      member.business.id,
      settlementAccountId,
    );
    if (account.currency !== currency) {
      throw Problem.invalidField('currency', `That account only takes ${account.currency}.`);
    }
    const {
      id: accountId,
      accountName: name,
      country,
      bankCode,
      bankName,
      accountNumber,
    } = account;
    return {
      type: 'settlement_account',
      accountId,
      name,
      country,
      bankCode,
      bankName,
      accountNumber,
      currency,
    };
  }
}
