import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { BanksService } from '../../banks/banks.service.js';
import { businesses } from '../../businesses/businesses.tables.js';
import type { Member } from '../../common/caller.js';
import { Clock } from '../../common/clock.js';
import { Problem } from '../../common/problem.js';
import { Database, getOnlyRow, type DbTransaction } from '../../database/database.js';
import { Keyset, type Page } from '../../database/pagination.js';
import { matchSearch } from '../../database/search.js';
import { createSearchText } from '../../portable/search-text.js';
import type { BankAccount } from '../../rail/payment-rail.js';
import { RateLimitsService, type RateLimit } from '../../rate-limits/rate-limits.service.js';
import { presentDestination, type Destination } from '../destination.js';
import type {
  Recipient,
  RecipientChanges,
  RecipientLookup,
  RecipientQuery,
} from './recipients.schemas.js';
import { recipients, type RecipientRow } from './recipients.tables.js';

/** A look-up reveals a business's name, so the limit prevents enumerating handles. */
const HANDLE_LOOKUP_LIMIT: RateLimit = { name: 'handle_lookup', maxCount: 30, windowSeconds: 600 };

const MOST_RECENT_FIRST = new Keyset(recipients.listedAt, recipients.id, 'descending');

function matchRecipient(member: Member, recipientId: string): SQL | undefined {
  return and(eq(recipients.businessId, member.business.id), eq(recipients.id, recipientId));
}

function getDestinationKey(destination: Destination): string {
  return destination.type === 'business'
    ? destination.businessId
    : `${destination.country}/${destination.bankCode}/${destination.accountNumber}`;
}

function presentRecipient(row: RecipientRow): Recipient {
  return { ...row, destination: presentDestination(row.destination) };
}

@Injectable()
export class RecipientsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly banks: BanksService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async lookUpRecipient(member: Member, lookup: RecipientLookup): Promise<Recipient> {
    const destination =
      lookup.type === 'business'
        ? await this.findBusiness(member, lookup.handle)
        : await this.findBankAccount(member, lookup);
    const { name, description, accountNumber } = presentDestination(destination);
    const details = { destination, searchText: createSearchText(name, description, accountNumber) };
    const rows = await this.database.db
      .insert(recipients)
      .values({
        businessId: member.business.id,
        type: lookup.type,
        destinationKey: getDestinationKey(destination),
        ...details,
      })
      .onConflictDoUpdate({
        target: [recipients.businessId, recipients.destinationKey],
        set: details,
      })
      .returning();
    return presentRecipient(getOnlyRow(rows));
  }

  async listRecipients(member: Member, query: RecipientQuery): Promise<Page<Recipient>> {
    const rows = await this.database.db
      .select()
      .from(recipients)
      .where(
        and(
          eq(recipients.businessId, member.business.id),
          isNotNull(recipients.listedAt),
          query.type && eq(recipients.type, query.type),
          query.view === 'saved' ? eq(recipients.isSaved, true) : undefined,
          matchSearch(recipients.searchText, query.search),
          MOST_RECENT_FIRST.startAfter(query.cursor),
        ),
      )
      .orderBy(...MOST_RECENT_FIRST.orderBy)
      .limit(query.limit + 1);
    const page = MOST_RECENT_FIRST.createPage(rows, query.limit, (row) => row.listedAt ?? '');
    return { ...page, items: page.items.map(presentRecipient) };
  }

  async getRecipient(member: Member, recipientId: string): Promise<Recipient> {
    return presentRecipient(await this.requireRow(member, recipientId));
  }

  async requireRow(member: Member, recipientId: string): Promise<RecipientRow> {
    const [row] = await this.database.db
      .select()
      .from(recipients)
      .where(matchRecipient(member, recipientId));
    if (!row) {
      throw Problem.notFound('recipient');
    }
    return row;
  }

  async updateRecipient(
    member: Member,
    recipientId: string,
    { isSaved }: RecipientChanges,
  ): Promise<Recipient> {
    await this.database.db
      .update(recipients)
      .set({ isSaved, listedAt: sql`coalesce(${recipients.listedAt}, ${this.clock.now()})` })
      .where(matchRecipient(member, recipientId));
    return this.getRecipient(member, recipientId);
  }

  /** Hides the row instead of deleting it, because transfers and schedules refer to it. */
  async removeRecipient(member: Member, recipientId: string): Promise<void> {
    await this.requireRow(member, recipientId);
    await this.database.db
      .update(recipients)
      .set({ isSaved: false, listedAt: null })
      .where(matchRecipient(member, recipientId));
  }

  async recordUse(tx: DbTransaction, recipientId: string): Promise<void> {
    await tx
      .update(recipients)
      .set({ listedAt: this.clock.now() })
      .where(eq(recipients.id, recipientId));
  }

  private async findBusiness(member: Member, handle: string): Promise<Destination> {
    await this.rateLimits.consumeLimit(HANDLE_LOOKUP_LIMIT, member.userId);
    const [business] = await this.database.db
      .select({ businessId: businesses.id, name: businesses.name })
      .from(businesses)
      .where(and(eq(businesses.handle, handle), isNull(businesses.deletedAt)));
    if (!business) {
      throw Problem.invalidField(
        'handle',
        `No business has the handle @${handle}.`,
        'handle_unknown',
      );
    }
    if (business.businessId === member.business.id) {
      throw Problem.invalidField(
        'handle',
        'That’s your own handle. Enter another business’s.',
        'handle_own',
      );
    }
    return { type: 'business', handle, ...business };
  }

  private async findBankAccount(member: Member, account: BankAccount): Promise<Destination> {
    const { country, bankCode, bankName, accountNumber, accountName } =
      await this.banks.verifyAccount(member, account);
    return { type: 'bank', name: accountName, country, bankCode, bankName, accountNumber };
  }
}
