import { Injectable } from '@nestjs/common';
import { memberships } from '../access/access.tables.js';
import { BUILT_IN_ROLES } from '../access/built-in-roles.js';
import { Clock } from '../common/clock.js';
import { createReadableCode } from '../common/random.js';
import type { DbTransaction } from '../database/database.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { createSearchText } from '../portable/search-text.js';
import type { NewBusiness } from './businesses.schemas.js';
import { businesses, type BusinessRow } from './businesses.tables.js';

/** Returns handles to try in order: the name as a slug, then the slug with random suffixes. */
function suggestHandles(businessName: string): string[] {
  const words =
    createSearchText(businessName)
      .slice(0, 24)
      .match(/[a-z0-9]+/g) ?? [];
  const slug = words.join('-').length >= 3 ? words.join('-') : 'business';
  const addSuffix = (): string => `${slug}-${createReadableCode(5).toLowerCase()}`;
  return [slug, addSuffix(), addSuffix(), addSuffix()];
}

@Injectable()
export class BusinessesService {
  constructor(
    private readonly clock: Clock,
    private readonly ledger: LedgerService,
  ) {}

  async createBusiness(
    tx: DbTransaction,
    ownerId: string,
    input: NewBusiness,
  ): Promise<BusinessRow> {
    const business = await this.insertWithUniqueHandle(tx, input);
    await tx.insert(memberships).values({
      businessId: business.id,
      userId: ownerId,
      roleId: BUILT_IN_ROLES.owner.id,
      status: 'active',
      createdAt: business.createdAt,
    });
    await this.ledger.openWallet(tx, business.id, business.baseCurrency);
    return business;
  }

  private async insertWithUniqueHandle(
    tx: DbTransaction,
    input: NewBusiness,
  ): Promise<BusinessRow> {
    const { businessName: name, country, currency: baseCurrency, timeZone } = input;
    for (const handle of suggestHandles(name)) {
      const [business] = await tx
        .insert(businesses)
        .values({ name, handle, country, baseCurrency, timeZone, createdAt: this.clock.now() })
        .onConflictDoNothing({ target: businesses.handle })
        .returning();
      if (business) {
        return business;
      }
    }
    throw new Error('Every suggested handle violated businesses_handle_unique');
  }
}
