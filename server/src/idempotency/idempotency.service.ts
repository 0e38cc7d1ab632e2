import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import type { Subject } from '../common/subject.js';
import { Database, getOnlyRow, type DbTransaction, type Executor } from '../database/database.js';
import { idempotencyKeys } from './idempotency.tables.js';
import type { IdempotentRequest } from './idempotent-request.js';

interface IdempotentAction<Prepared> {
  /** Work that must precede the transaction, such as the PIN check and rail look-ups. */
  prepare: () => Promise<Prepared>;
  /** Runs in the transaction that stores the key, so a refusal leaves the key unused. */
  commit: (tx: DbTransaction, prepared: Prepared) => Promise<Subject>;
}

type KeyRow = typeof idempotencyKeys.$inferSelect;

function matchKey(businessId: string, key: string): SQL | undefined {
  return and(eq(idempotencyKeys.businessId, businessId), eq(idempotencyKeys.key, key));
}

function selectKey(executor: Executor, businessId: string, key: string): Promise<KeyRow[]> {
  return executor.select().from(idempotencyKeys).where(matchKey(businessId, key));
}

function getReplaySubject(row: KeyRow, request: IdempotentRequest): Subject {
  if (!row.subject) {
    throw Problem.conflict(
      'idempotency_key_voided',
      'That request was cancelled. Nothing was sent.',
    );
  }
  if (row.requestHash !== request.requestHash) {
    const detail = 'That Idempotency-Key was already used for a different request.';
    throw new Problem(422, 'idempotency_key_reused', detail);
  }
  return row.subject;
}

@Injectable()
export class IdempotencyService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Runs `action` at most once for the key. A replay returns the first run's subject. */
  async runOnce<Prepared>(
    businessId: string,
    request: IdempotentRequest,
    action: IdempotentAction<Prepared>,
  ): Promise<Subject> {
    const [storedKey] = await selectKey(this.database.db, businessId, request.key);
    if (storedKey) {
      return getReplaySubject(storedKey, request);
    }
    const prepared = await action.prepare();
    return this.database.runInTransaction(async (tx) => {
      // The insert waits for any uncommitted transaction that holds the same key.
      const insertion = await tx
        .insert(idempotencyKeys)
        .values({ businessId, ...request, createdAt: this.clock.now() })
        .onConflictDoNothing();
      if (insertion.rowCount === 0) {
        return getReplaySubject(getOnlyRow(await selectKey(tx, businessId, request.key)), request);
      }
      const subject = await action.commit(tx, prepared);
      await tx.update(idempotencyKeys).set({ subject }).where(matchKey(businessId, request.key));
      return subject;
    });
  }

  /** Returns the key's subject. An unused key is voided, so that a delayed request cannot run. */
  async resolveKey(businessId: string, key: string): Promise<Subject | null> {
    const { db } = this.database;
    await db
      .insert(idempotencyKeys)
      .values({ businessId, key, createdAt: this.clock.now() })
      .onConflictDoNothing();
    return getOnlyRow(await selectKey(db, businessId, key)).subject;
  }
}
