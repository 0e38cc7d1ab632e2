import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { memberships, roles } from '../access/access.tables.js';
import { businesses } from '../businesses/businesses.tables.js';
import { parsePhoneNumber } from '../common/phone-number.js';
import { Problem } from '../common/problem.js';
import { Secrets } from '../common/secrets.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import type { Me, Profile } from './users.schemas.js';
import { users, type UserRow } from './users.tables.js';

const PASSWORD_FAILURE_LIMIT: RateLimit = { name: 'password', maxCount: 10, windowSeconds: 900 };

function readPhoneNumber(text: string, countryCode = ''): string {
  const phoneNumber = parsePhoneNumber(text, countryCode);
  if (!phoneNumber) {
    throw Problem.invalidField(
      'phone',
      'That isn’t a valid phone number. Try it with the country code, like +234 803 000 0123.',
    );
  }
  return phoneNumber;
}

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly rateLimits: RateLimitsService,
    private readonly secrets: Secrets,
  ) {}

  async getUser(userId: string): Promise<UserRow> {
    return getOnlyRow(await this.database.db.select().from(users).where(eq(users.id, userId)));
  }

  async findUserByEmail(email: string): Promise<UserRow | undefined> {
    const [user] = await this.database.db
      .select()
      .from(users)
      .where(and(eq(users.email, email), isNull(users.deletedAt)));
    return user;
  }

  async getMe(userId: string): Promise<Me> {
    const user = await this.getUser(userId);
    const memberBusinesses = await this.database.db
      .select({
        ...getTableColumns(businesses),
        roleName: roles.name,
        permissions: roles.permissions,
      })
      .from(memberships)
      .innerJoin(businesses, eq(businesses.id, memberships.businessId))
      .innerJoin(roles, eq(roles.id, memberships.roleId))
      .where(
        and(
          eq(memberships.userId, userId),
          eq(memberships.status, 'active'),
          isNull(businesses.deletedAt),
        ),
      )
      .orderBy(memberships.createdAt, memberships.id);
    return { user: { ...user, hasPin: user.pinHash !== null }, businesses: memberBusinesses };
  }

  async updateProfile(userId: string, { displayName, phone, phoneCountry }: Profile): Promise<Me> {
    await this.database.db
      .update(users)
      .set({ displayName, phone: phone && readPhoneNumber(phone, phoneCountry) })
      .where(and(eq(users.id, userId), isNull(users.deletedAt)));
    return this.getMe(userId);
  }

  /** Returns the user whose password matches. An unknown email costs the same hashing time. */
  async findUserByPassword(email: string, password: string): Promise<UserRow | undefined> {
    await this.rateLimits.consumeLimit(PASSWORD_FAILURE_LIMIT, email);
    const user = await this.findUserByEmail(email);
    if (!user) {
      await this.secrets.hashCredential(password);
      return undefined;
    }
    if (!(await this.secrets.verifyCredential(user.passwordHash, password))) {
      return undefined;
    }
    await this.resetPasswordFailures(email);
    return user;
  }

  /** Confirms a signed-in user's password, or throws a validation problem at `field`. */
  async verifyPassword(userId: string, password: string, field = 'password'): Promise<UserRow> {
    const { email } = await this.getUser(userId);
    const user = await this.findUserByPassword(email, password);
    if (!user) {
      throw Problem.invalidField(field, 'That password is wrong.', 'password_incorrect');
    }
    return user;
  }

  resetPasswordFailures(email: string): Promise<void> {
    return this.rateLimits.resetLimit(PASSWORD_FAILURE_LIMIT, email);
  }

  /**
   * Locks the row of `user`, and throws if they were deleted or their password changed since it was
   * read. A request that authenticated just before such a change therefore cannot outlive it.
   */
  async lockAuthenticatedUser(tx: DbTransaction, user: UserRow): Promise<UserRow> {
    const [lockedUser] = await tx
      .select()
      .from(users)
      .where(
        and(
          eq(users.id, user.id),
          eq(users.passwordHash, user.passwordHash),
          isNull(users.deletedAt),
        ),
      )
      .for('no key update');
    if (!lockedUser) {
      throw Problem.conflict('account_changed', 'Your account has just changed. Please try again.');
    }
    return lockedUser;
  }
}
