import { Injectable } from '@nestjs/common';
import { memberships } from '../access/access.tables.js';
import { BUILT_IN_ROLES } from '../access/built-in-roles.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { createId, createReadableCode } from '../common/random.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { createSearchText } from '../portable/search-text.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import { UsersService } from '../users/users.service.js';
import { claimHandle } from './business-queries.js';
import type { BusinessReference, NewBusiness } from './businesses.schemas.js';
import { businesses, type BusinessRow } from './businesses.tables.js';

const NEW_BUSINESS_LIMIT: RateLimit = { name: 'new_business', maxCount: 5, windowSeconds: 3600 };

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
    private readonly database: Database,
    private readonly ledger: LedgerService,
    private readonly rateLimits: RateLimitsService,
    private readonly users: UsersService,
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
    this.ledger.openWallet(tx, business.id, business.baseCurrency);
    return business;
  }

  /** Creates a further business for a user who is already signed in. */
  async addBusiness(ownerId: string, input: NewBusiness): Promise<BusinessReference> {
    await this.rateLimits.consumeLimit(NEW_BUSINESS_LIMIT, ownerId);
    // Stops a retry after a lost response from creating the business twice.
    const me = await this.users.getMe(ownerId);
    if (
      me.businesses.some(
        ({ name, country }) => name === input.businessName && country === input.country,
      )
    ) {
      throw Problem.invalidField(
        'businessName',
        'You already have a business with this name. Switch to it from Home.',
      );
    }
    const business = await this.database.runInTransaction((tx) =>
      this.createBusiness(tx, ownerId, input),
    );
    return { businessId: business.id };
  }

  private async insertWithUniqueHandle(
    tx: DbTransaction,
    input: NewBusiness,
  ): Promise<BusinessRow> {
    const { businessName: name, country, currency: baseCurrency, timeZone } = input;
    const values = {
      id: createId(),
      name,
      country,
      baseCurrency,
      timeZone,
      createdAt: this.clock.now(),
    };
    for (const handle of suggestHandles(name)) {
      if (await claimHandle(tx, values.id, handle)) {
        return getOnlyRow(
          await tx
            .insert(businesses)
            .values({ ...values, handle })
            .returning(),
        );
      }
    }
    throw new Error('Every suggested handle is already in handle_claims');
  }
}
