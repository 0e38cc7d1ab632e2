import { Inject, Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { createId, createToken } from '../common/random.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database, type DbTransaction } from '../database/database.js';
import { Keyset, type Page } from '../database/pagination.js';
import { matchSearch } from '../database/search.js';
import { defineStatement } from '../database/statement.js';
import { locations } from '../locations/locations.tables.js';
import { requireLocation } from '../locations/require-location.js';
import { ChargeResultsService } from '../payments/charge-results.service.js';
import { buildPayUrl } from '../payments/pay-url.js';
import { hasReservation, matchReservations } from '../payments/reservations.js';
import { createSearchText } from '../portable/search-text.js';
import { transactions, type TransactionRow } from '../transactions/transactions.tables.js';
import type {
  NewPaymentLink,
  PaymentLink,
  PaymentLinkInput,
  PaymentLinkQuery,
} from './payment-links.schemas.js';
import { paymentLinks, type PaymentLinkRow } from './payment-links.tables.js';

const NEWEST_FIRST = new Keyset(paymentLinks.createdAt, paymentLinks.id, 'descending');

/** Takes one use of link $1 for amount $2, if one remains after $3 reserved uses. */
const takeUse = defineStatement(
  'take_payment_link_use',
  `update payment_links set uses = uses + 1, collected_minor = collected_minor + $2
   where id = $1 and (max_uses is null or uses + $3 < max_uses)`,
);

function matchLink(member: Member, linkId: string): SQL | undefined {
  return and(eq(paymentLinks.businessId, member.business.id), eq(paymentLinks.id, linkId));
}

async function lockLink(
  tx: DbTransaction,
  member: Member,
  linkId: string,
): Promise<PaymentLinkRow> {
  const [link] = await tx
    .select()
    .from(paymentLinks)
    .where(matchLink(member, linkId))
    .for('no key update');
  if (!link) {
    throw Problem.notFound('payment link');
  }
  return link;
}

@Injectable()
export class PaymentLinksService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    chargeResults: ChargeResultsService,
  ) {
    chargeResults.registerAcceptor('link', (tx, payment) => this.acceptPayment(tx, payment));
  }

  async listLinks(member: Member, query: PaymentLinkQuery): Promise<Page<PaymentLink>> {
    const condition = and(
      eq(paymentLinks.businessId, member.business.id),
      query.status && eq(paymentLinks.isActive, query.status === 'active'),
      matchSearch(paymentLinks.searchText, query.search),
      NEWEST_FIRST.startAfter(query.cursor),
    );
    const links = await this.selectLinks(condition, query.limit + 1);
    return NEWEST_FIRST.createPage(links, query.limit, (link) => link.createdAt);
  }

  async getLink(member: Member, linkId: string): Promise<PaymentLink> {
    const [link] = await this.selectLinks(matchLink(member, linkId), 1);
    if (!link) {
      throw Problem.notFound('payment link');
    }
    return link;
  }

  async createLink(member: Member, input: NewPaymentLink): Promise<PaymentLink> {
    const id = createId();
    await this.database.runInTransaction(async (tx) => {
      if (input.locationId) {
        await requireLocation(tx, member.business.id, input.locationId);
      }
      await tx.insert(paymentLinks).values({
        ...input,
        id,
        businessId: member.business.id,
        token: createToken(),
        searchText: createSearchText(input.title),
        createdAt: this.clock.now(),
      });
      await this.recordEvent(tx, member, id, 'created', `Created the link “${input.title}”`);
    });
    return this.getLink(member, id);
  }

  async updateLink(member: Member, linkId: string, input: PaymentLinkInput): Promise<PaymentLink> {
    await this.database.runInTransaction(async (tx) => {
      const { uses } = await lockLink(tx, member, linkId);
      if (input.maxUses !== null && input.maxUses < uses) {
        throw Problem.invalidField('maxUses', `This link has already taken ${uses} payments.`);
      }
      if (input.locationId) {
        await requireLocation(tx, member.business.id, input.locationId);
      }
      await tx
        .update(paymentLinks)
        .set({ ...input, searchText: createSearchText(input.title) })
        .where(eq(paymentLinks.id, linkId));
      await this.recordEvent(tx, member, linkId, 'updated', `Edited the link “${input.title}”`);
    });
    return this.getLink(member, linkId);
  }

  async setLinkActive(member: Member, linkId: string, isActive: boolean): Promise<PaymentLink> {
    await this.database.runInTransaction(async (tx) => {
      const link = await lockLink(tx, member, linkId);
      if (isActive && link.uses === link.maxUses) {
        const detail = 'This link has reached its limit. Raise the limit to take more payments.';
        throw Problem.conflict('link_used_up', detail);
      }
      await tx.update(paymentLinks).set({ isEnabled: isActive }).where(eq(paymentLinks.id, linkId));
      const summary = `Turned ${isActive ? 'on' : 'off'} the link “${link.title}”`;
      await this.recordEvent(tx, member, linkId, isActive ? 'activated' : 'deactivated', summary);
    });
    return this.getLink(member, linkId);
  }

  /** Money for an attempt that lost its reservation cannot take a use that another attempt holds. */
  private async acceptPayment(tx: DbTransaction, payment: TransactionRow): Promise<boolean> {
    const { sourceId: linkId, amountMinor } = payment;
    const now = this.clock.now();
    const reservedUseCount =
      linkId && !hasReservation(payment, now)
        ? await tx.$count(transactions, matchReservations(linkId, now))
        : 0;
    return (await takeUse(tx, [linkId, amountMinor, reservedUseCount])) === 1;
  }

  /** A deleted location reads as none. */
  private async selectLinks(condition: SQL | undefined, limit: number): Promise<PaymentLink[]> {
    const rows = await this.database.db
      .select({
        ...getTableColumns(paymentLinks),
        locationId: locations.id,
        locationName: locations.name,
      })
      .from(paymentLinks)
      .leftJoin(
        locations,
        and(eq(locations.id, paymentLinks.locationId), isNull(locations.deletedAt)),
      )
      .where(condition)
      .orderBy(...NEWEST_FIRST.orderBy)
      .limit(limit);
    return rows.map((row) => ({ ...row, url: buildPayUrl(this.config, 'link', row.token) }));
  }

  private recordEvent(
    tx: DbTransaction,
    member: Member,
    linkId: string,
    action: string,
    summary: string,
  ): Promise<void> {
    return this.audit.recordEvent(tx, member, {
      category: 'sales',
      action: `payment_link.${action}`,
      summary,
      subject: { type: 'payment_link', id: linkId },
    });
  }
}
