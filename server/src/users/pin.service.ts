import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { formatDelay } from '../common/format-delay.js';
import { Problem } from '../common/problem.js';
import { Secrets } from '../common/secrets.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import { MailService } from '../mail/mail.service.js';
import { createSecurityNotice } from './security-notices.js';
import type { PinChange, PinLock, SetPin } from './users.schemas.js';
import { UsersService } from './users.service.js';
import { users, type UserRow } from './users.tables.js';

const MAX_FAILURE_COUNT = 5;
const LOCK_MINUTES = 30;

function countSecondsUntil(deadline: Date, now: Date): number {
  return Math.max(0, Math.ceil((deadline.getTime() - now.getTime()) / 1000));
}

function createLockedProblem(lockedUntil: Date, now: Date): Problem {
  const remainingSeconds = countSecondsUntil(lockedUntil, now);
  const delay = formatDelay(remainingSeconds);
  return new Problem(423, 'pin_locked', `Too many wrong PINs. Try again in ${delay}.`, {
    meta: { lockedUntil: lockedUntil.toISOString(), remainingSeconds },
  });
}

function createIncorrectProblem(remainingAttempts: number): Problem {
  const attempts = remainingAttempts === 1 ? '1 try' : `${remainingAttempts} tries`;
  return new Problem(422, 'pin_incorrect', `That PIN was wrong. ${attempts} left.`, {
    meta: { remainingAttempts },
  });
}

@Injectable()
export class PinService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mail: MailService,
    private readonly secrets: Secrets,
    private readonly usersService: UsersService,
  ) {}

  /** Sets the first PIN. Replacing one takes the current PIN or an emailed code. */
  async setFirstPin(userId: string, { password, pin }: SetPin): Promise<void> {
    const user = await this.usersService.verifyPassword(userId, password);
    const pinHash = await this.secrets.hashCredential(pin);
    await this.database.runInTransaction(async (tx) => {
      const lockedUser = await this.usersService.lockAuthenticatedUser(tx, user);
      if (lockedUser.pinHash) {
        throw Problem.conflict('pin_already_set', 'You already have a PIN. Change it in Settings.');
      }
      await tx.update(users).set({ pinHash }).where(eq(users.id, userId));
      this.mail.enqueueMail(tx, createSecurityNotice(user.email, 'pin_set'));
    });
  }

  async changePin(userId: string, { currentPin, pin }: PinChange): Promise<void> {
    const user = await this.usersService.getUser(userId);
    await this.verifyPin(userId, currentPin);
    await this.replacePin(user, pin);
  }

  /** Stores `pin` for an authenticated `user`. It does not lift a lock. */
  async replacePin(user: UserRow, pin: string): Promise<void> {
    const pinHash = await this.secrets.hashCredential(pin);
    await this.database.runInTransaction(async (tx) => {
      await this.usersService.lockAuthenticatedUser(tx, user);
      await tx.update(users).set({ pinHash, pinFailureCount: 0 }).where(eq(users.id, user.id));
      this.mail.enqueueMail(tx, createSecurityNotice(user.email, 'pin_changed'));
    });
  }

  async getLock(userId: string): Promise<PinLock> {
    const { pinLockedUntil } = await this.usersService.getUser(userId);
    const remainingSeconds = pinLockedUntil
      ? countSecondsUntil(pinLockedUntil, this.clock.now())
      : 0;
    return { remainingSeconds };
  }

  /** Commits the attempt in its own transaction, so call it before the action's transaction. */
  async verifyPin(userId: string, pin: string): Promise<void> {
    const problem = await this.database.runInTransaction((tx) =>
      this.recordAttempt(tx, userId, pin),
    );
    if (problem) {
      throw problem;
    }
  }

  /** The row lock serializes concurrent guesses. A refusal is returned so that the count commits. */
  private async recordAttempt(
    tx: DbTransaction,
    userId: string,
    pin: string,
  ): Promise<Problem | null> {
    const isUser = eq(users.id, userId);
    const user = getOnlyRow(await tx.select().from(users).where(isUser).for('no key update'));
    const now = this.clock.now();
    if (!user.pinHash) {
      return Problem.conflict('pin_not_set', 'Set your PIN first.');
    }
    if (user.pinLockedUntil && user.pinLockedUntil > now) {
      return createLockedProblem(user.pinLockedUntil, now);
    }
    if (await this.secrets.verifyCredential(user.pinHash, pin)) {
      await tx.update(users).set({ pinFailureCount: 0, pinLockedUntil: null }).where(isUser);
      return null;
    }
    const pinFailureCount = user.pinFailureCount + 1;
    if (pinFailureCount < MAX_FAILURE_COUNT) {
      await tx.update(users).set({ pinFailureCount }).where(isUser);
      return createIncorrectProblem(MAX_FAILURE_COUNT - pinFailureCount);
    }
    const pinLockedUntil = addMinutes(now, LOCK_MINUTES);
    await tx.update(users).set({ pinFailureCount: 0, pinLockedUntil }).where(isUser);
    this.mail.enqueueMail(tx, createSecurityNotice(user.email, 'pin_locked'));
    return createLockedProblem(pinLockedUntil, now);
  }
}
