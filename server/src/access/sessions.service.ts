import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, desc, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Caller } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { createToken, hashSha256 } from '../common/random.js';
import { Database, definePreparedQuery, type Executor } from '../database/database.js';
import { JobsService } from '../jobs/jobs.service.js';
import { sessions } from './access.tables.js';

/** A session expires after this many days without a request. */
const SESSION_IDLE_DAYS = 30;
const MAX_LISTED_SESSION_COUNT = 100;

interface DeviceSession {
  id: string;
  deviceName: string;
  isCurrent: boolean;
  createdAt: Date;
  lastUsedAt: Date;
}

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
    jobs: JobsService,
  ) {
    jobs.registerPeriodicTask('delete_expired_sessions', async () => {
      await database.db.delete(sessions).where(lte(sessions.lastUsedAt, this.getExpiryCutoff()));
    });
  }

  /** Returns the bearer token, of which only the hash is stored. */
  async createSession(executor: Executor, userId: string, deviceName: string): Promise<string> {
    const token = createToken(32);
    const now = this.clock.now();
    await executor.insert(sessions).values({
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
    if (!session || session.lastUsedAt <= this.getExpiryCutoff()) {
      return undefined;
    }
    if (session.lastUsedAt <= subHours(now, 1)) {
      await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
    }
    return { userId: session.userId, sessionId: session.id };
  }

  /** Returns the caller's session first, then the others from the most recently used. */
  listSessions({ userId, sessionId }: Caller): Promise<DeviceSession[]> {
    const { id, deviceName, createdAt, lastUsedAt } = sessions;
    const isCurrent = sql<boolean>`${id} = ${sessionId}`;
    return this.database.db
      .select({ id, deviceName, isCurrent, createdAt, lastUsedAt })
      .from(sessions)
      .where(and(eq(sessions.userId, userId), gt(lastUsedAt, this.getExpiryCutoff())))
      .orderBy(desc(isCurrent), desc(lastUsedAt), desc(id))
      .limit(MAX_LISTED_SESSION_COUNT);
  }

  /** Does nothing if `sessionId` has already ended or belongs to another user. */
  async deleteSession(userId: string, sessionId: string): Promise<void> {
    await this.database.db
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)));
  }

  async deleteOtherSessions(executor: Executor, { userId, sessionId }: Caller): Promise<void> {
    await executor
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
  }

  async deleteUserSessions(executor: Executor, userId: string): Promise<void> {
    await executor.delete(sessions).where(eq(sessions.userId, userId));
  }

  /** A session that was last used at or before this time has expired. */
  private getExpiryCutoff(): Date {
    return subDays(this.clock.now(), SESSION_IDLE_DAYS);
  }
}
