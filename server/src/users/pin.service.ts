import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, isNull } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Secrets } from '../common/secrets.js';
import { Database, getOnlyRow, type DbTransaction } from '../database/database.js';
import type { SetPin } from './users.schemas.js';
import { UsersService } from './users.service.js';
import { users } from './users.tables.js';

const MAX_FAILURE_COUNT = 5;
const LOCK_MINUTES = 30;

function createLockedProblem(lockedUntil: Date, now: Date): Problem {
  const remainingSeconds = Math.ceil((lockedUntil.getTime() - now.getTime()) / 1000);
  const minuteCount = Math.ceil(remainingSeconds / 60);
  const delay = minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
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
    private readonly secrets: Secrets,
    private readonly usersService: UsersService,
  ) {}

  /** Sets the first PIN. Replacing one takes the current PIN or an emailed code. */
  async setFirstPin(userId: string, { password, pin }: SetPin): Promise<void> {
    await this.usersService.verifyPassword(userId, password);
    const updatedUsers = await this.database.db
      .update(users)
      .set({ pinHash: await this.secrets.hashCredential(pin) })
      .where(and(eq(users.id, userId), isNull(users.pinHash)))
      .returning({ id: users.id });
    if (updatedUsers.length === 0) {
      throw Problem.conflict('pin_already_set', 'You already have a PIN. Change it in Settings.');
    }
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
    return createLockedProblem(pinLockedUntil, now);
  }
}
