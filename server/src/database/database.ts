import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { LOGGER, type Logger } from '../common/logger.js';
import { CONFIG, type Config } from '../config/config.js';

/** Runs queries, on the pool or inside a database transaction. */
export type Executor = NodePgDatabase;

type Callback = () => Promise<unknown>;

export interface DbTransaction extends Executor {
  $client: pg.PoolClient;
  /** The error of the first pipelined statement that failed. */
  pipelineError?: Error | null;
  /** Sends pipelined statements last, so that contended rows are locked in one order and briefly. */
  beforeCommit: (() => void)[];
  /** Best-effort work to run concurrently after the commit. An error is logged, not thrown. */
  afterCommit: Callback[];
}

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** Returns the row of a statement that always produces one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

/** Builds a prepared statement once for each executor, for queries on hot paths. */
export function definePreparedQuery<Query>(
  build: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? build(executor);
    queries.set(executor, query);
    return query;
  };
}

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  /** Runs single statements. Never use it inside `runInTransaction`: that can exhaust the pool. */
  readonly db: Executor;
  private readonly transactionsByClient = new WeakMap<pg.PoolClient, DbTransaction>();

  constructor(
    @Inject(CONFIG) config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: 10_000,
      pipeline: true,
    });
    const logConnectionError = (error: Error): void =>
      logger.warn({ err: error }, 'Database connection lost');
    this.pool.on('error', logConnectionError);
    this.pool.on('connect', (client) => client.on('error', logConnectionError));
    this.db = drizzle(this.pool, { casing: 'snake_case' });
  }

  /** Runs `work` atomically. A deadlock repeats it, so it must have no effect outside `tx`. */
  async runInTransaction<Result>(work: (tx: DbTransaction) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        const { result, afterCommit } = await this.commitWork(work);
        await Promise.all(afterCommit.map((callback) => this.runAfterCommit(callback)));
        return result;
      } catch (error) {
        const isDeadlock = getDatabaseError(error)?.code === DEADLOCK_DETECTED;
        if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) {
          throw error;
        }
        this.logger.warn({ err: error, attempt }, 'Repeating a deadlocked transaction');
      }
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private async commitWork<Result>(
    work: (tx: DbTransaction) => Promise<Result>,
  ): Promise<{ result: Result; afterCommit: Callback[] }> {
    const client = await this.pool.connect();
    const tx = this.getTransaction(client);
    let isConnectionBroken = false;
    try {
      await client.query('begin');
      const result = await work(tx);
      tx.beforeCommit.forEach((sendStatement) => sendStatement());
      await client.query('commit');
      // PostgreSQL answers the commit of a failed transaction with a rollback, not an error.
      if (tx.pipelineError) {
        throw tx.pipelineError;
      }
      return { result, afterCommit: tx.afterCommit };
    } catch (error) {
      await client.query('rollback').catch(() => (isConnectionBroken = true));
      // A statement that follows a failed one reports only that the transaction was aborted.
      throw tx.pipelineError ?? error;
    } finally {
      tx.pipelineError = null;
      tx.beforeCommit = [];
      tx.afterCommit = [];
      client.release(isConnectionBroken);
    }
  }

  /** One executor per connection lets `definePreparedQuery` reuse statements across transactions. */
  private getTransaction(client: pg.PoolClient): DbTransaction {
    const tx =
      this.transactionsByClient.get(client) ??
      Object.assign(drizzle(client, { casing: 'snake_case' }), {
        beforeCommit: [],
        afterCommit: [],
      });
    this.transactionsByClient.set(client, tx);
    return tx;
  }

  private async runAfterCommit(callback: Callback): Promise<void> {
    try {
      await callback();
    } catch (error) {
      this.logger.warn({ err: error }, 'After-commit callback failed');
    }
  }
}
