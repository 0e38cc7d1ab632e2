import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { createToken, hashSha256 } from '../common/random.js';
import { Database, definePreparedQuery, type Executor } from '../database/database.js';
import { sessions } from './access.tables.js';

/** A session expires after this many days without a request. */
export const SESSION_IDLE_DAYS = 30;

const selectSession = definePreparedQuery((db) =>
  db
    .select({ id: sessions.id, userId: sessions.userId, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns the bearer token, of which only the hash is stored. */
  async createSession(executor: Executor, userId: string, deviceName: string): Promise<string> {
    const token = createToken(32);
    const now = this.clock.now();
    await executor
      .insert(sessions)
      .values({
        userId,
        tokenHash: hashSha256(token),
        deviceName,
        createdAt: now,
        lastUsedAt: now,
      });
    return token;
  }

  async findCaller(token: string): Promise<Caller | undefined> {
    const { db } = this.database;
    const now = this.clock.now();
    const [session] = await selectSession(db).execute({ tokenHash: hashSha256(token) });
    if (!session || session.lastUsedAt <= subDays(now, SESSION_IDLE_DAYS)) {
      return undefined;
    }
    if (session.lastUsedAt <= subHours(now, 1)) {
      await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
    }
    return { userId: session.userId, sessionId: session.id };
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.db.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async deleteUserSessions(executor: Executor, userId: string): Promise<void> {
    await executor.delete(sessions).where(eq(sessions.userId, userId));
  }
}
