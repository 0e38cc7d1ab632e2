import { Inject, Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { describeError, LOGGER, type Logger } from '../common/logger.js';
import { Database, type DbTransaction } from '../database/database.js';
import { definePipelinedStatement } from '../database/statement.js';

/** A queued job's name, typed by its JSON payload. */
export interface JobDefinition<Payload> {
  name: string;
  payload?: Payload;
}

const WORKER_CONCURRENCY = 5;

const addJob = definePipelinedStatement('add_job', 'select from graphile_worker.add_job($1, $2)');

/**
 * The next minute's job is the retry. A lower `priority` runs first: cron replaces a waiting job
 * every minute, which would otherwise keep it behind a mail backlog for as long as that lasts.
 */
export const PERIODIC_JOB_OPTIONS = { maxAttempts: 1, priority: -1 };

/** graphile-worker's own lock timeout is four hours and cannot be configured. */
const JOB_LOCK_TIMEOUT = '5 minutes';

/**
 * Two kinds of background work, both delivered at least once:
 * - A job is enqueued in the caller's transaction and retried with backoff.
 * - A periodic task runs every minute and finds its due rows by `Clock`. Timed money work is a
 *   periodic task, so it does not wait for a killed worker's job to be unlocked.
 */
@Injectable()
export class JobsService implements BeforeApplicationShutdown {
  private readonly taskList: TaskList = {};
  private readonly periodicTasks = new Map<string, () => Promise<void>>();
  private runner: Runner | undefined;

  constructor(
    private readonly database: Database,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    this.registerPeriodicTask('recover_jobs', () => this.recoverJobs());
  }

  registerJob<Payload>(
    job: JobDefinition<Payload>,
    handle: (payload: Payload) => Promise<void>,
  ): void {
    this.taskList[job.name] = async (payload) => {
      try {
        await handle(payload as Payload);
      } catch (error) {
        this.logger.error({ err: error, job: job.name }, 'Job failed');
        // The queue stores the thrown message, which must not contain personal data.
        throw new Error(describeError(error).message);
      }
    };
  }

  /** `handle` may run on several workers at once, so it must lock or claim the rows it changes. */
  registerPeriodicTask(name: string, handle: () => Promise<void>): void {
    this.periodicTasks.set(name, handle);
    this.registerJob({ name }, handle);
  }

  enqueueJob<Payload>(tx: DbTransaction, job: JobDefinition<Payload>, payload: Payload): void {
    addJob(tx, [job.name, JSON.stringify(payload)]);
  }

  /** Processes `rows` in order for a periodic task. A failed row is logged and blocks no other. */
  async processEach<Row extends { id: string }>(
    rows: Iterable<Row> | AsyncIterable<Row>,
    processRow: (row: Row) => Promise<unknown>,
  ): Promise<void> {
    for await (const row of rows) {
      try {
        await processRow(row);
      } catch (error) {
        this.logger.error({ err: error, rowId: row.id }, 'Periodic task failed for one row');
      }
    }
  }

  /** Processes the batches that `claimRows` returns, until one has fewer than `batchSize` rows. */
  async processClaimedRows<Row extends { id: string }>(
    claimRows: () => Promise<Row[]>,
    batchSize: number,
    processRow: (row: Row) => Promise<unknown>,
  ): Promise<void> {
    let rows: Row[];
    do {
      rows = await claimRows();
      await this.processEach(rows, processRow);
    } while (rows.length >= batchSize);
  }

  async startWorker(): Promise<void> {
    const cronItems = [...this.periodicTasks.keys()].map((task) => ({
      task,
      match: '* * * * *',
      options: { ...PERIODIC_JOB_OPTIONS, backfillPeriod: 0, jobKey: task },
    }));
    process.on('unhandledRejection', this.logUnhandledRejection);
    this.runner = await run({
      ...this.getRunnerOptions(),
      concurrency: WORKER_CONCURRENCY,
      parsedCronItems: parseCronItems(cronItems),
    });
  }

  /** Runs the queued jobs until none is due. */
  async runQueuedJobs(): Promise<void> {
    await runOnce(this.getRunnerOptions());
  }

  /** Runs each periodic task once, then the queued jobs. */
  async runDueWork(): Promise<void> {
    for (const handle of this.periodicTasks.values()) {
      await handle();
    }
    await this.runQueuedJobs();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
    process.off('unhandledRejection', this.logUnhandledRejection);
  }

  /**
   * graphile-worker does not await the statement that records a job's result, so a connection lost
   * at that moment would end the process. The job stays locked until `recoverJobs` releases it.
   */
  private readonly logUnhandledRejection = (error: unknown): void => {
    this.logger.error({ err: error }, 'Unhandled rejection in the worker');
  };

  /** Releases the jobs of dead workers, and deletes periodic jobs that have used their attempt. */
  private async recoverJobs(): Promise<void> {
    const { db } = this.database;
    // The queue's timestamps come from PostgreSQL, not from `Clock`.
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < now() - ${JOB_LOCK_TIMEOUT}::interval))`);
    await db.execute(sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where task_identifier in ${[...this.periodicTasks.keys()]}
          and attempts >= max_attempts and locked_at is null))`);
  }

  private getRunnerOptions(): RunnerOptions {
    const logger = new WorkerLogger(() => (level, message) => {
      this.logger[level === 'error' ? 'error' : 'debug'](message);
    });
    return { pgPool: this.database.pool, taskList: this.taskList, noHandleSignals: true, logger };
  }
}
