import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LOGGER, type Logger } from '../../src/common/logger.js';
import { JobsService, PERIODIC_JOB_OPTIONS } from '../../src/jobs/jobs.service.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const jobs = server.app.get(JobsService);

const WAIT_OPTIONS = { timeout: 30_000 };

async function enqueueMockJob(name: string, handle = async () => {}) {
  const handler = vi.fn(handle);
  jobs.registerJob({ name }, handler);
  await server.database.runInTransaction(async (tx) => jobs.enqueueJob(tx, { name }, {}));
  return handler;
}

/** Enqueues the task's job as cron does. */
async function enqueuePeriodicJob(name: string) {
  const { maxAttempts, priority } = PERIODIC_JOB_OPTIONS;
  await server.db.execute(sql`
    select graphile_worker.add_job(${name}, job_key => ${name},
      max_attempts => ${maxAttempts}, priority => ${priority})`);
}

/** Leaves the job as a worker does that took it `age` ago. */
async function lockJob(name: string, age: string) {
  await server.db.execute(sql`
    update graphile_worker._private_jobs
    set attempts = 1, locked_by = ${`worker-of-${name}`}, locked_at = now() - ${age}::interval
    where id in (select id from graphile_worker.jobs where task_identifier = ${name})`);
}

function countJobs(name: string) {
  return server.db.$count(sql`graphile_worker.jobs`, sql`task_identifier = ${name}`);
}

test('runs the job of a killed worker again after five minutes', async () => {
  const handler = await enqueueMockJob('abandoned_job');
  await lockJob('abandoned_job', '6 minutes');

  await server.runDueWork();

  expect(handler).toHaveBeenCalledOnce();
});

test('leaves a recently locked job to its worker', async () => {
  const handler = await enqueueMockJob('running_job');
  await lockJob('running_job', '4 minutes');

  await server.runDueWork();

  expect(handler).not.toHaveBeenCalled();
});

test('runs a periodic task while a killed worker holds its job key', async () => {
  const handler = vi.fn(async () => {});
  jobs.registerPeriodicTask('interrupted_task', handler);
  await enqueuePeriodicJob('interrupted_task');
  await lockJob('interrupted_task', '1 minute');

  await enqueuePeriodicJob('interrupted_task');
  await jobs.runQueuedJobs();

  expect(handler).toHaveBeenCalledOnce();
});

test('deletes the periodic job that a killed worker left', async () => {
  jobs.registerPeriodicTask('abandoned_task', async () => {});
  await enqueuePeriodicJob('abandoned_task');
  await lockJob('abandoned_task', '6 minutes');

  await server.runDueWork();

  expect(await countJobs('abandoned_task')).toBe(0);
});

test('runs a periodic task before the jobs that were queued earlier', async () => {
  const backlogHandler = await enqueueMockJob('backlog_job');
  const taskHandler = vi.fn(async () => {});
  jobs.registerPeriodicTask('urgent_task', taskHandler);
  await enqueuePeriodicJob('urgent_task');

  await jobs.runQueuedJobs();

  expect(taskHandler).toHaveBeenCalledBefore(backlogHandler);
});

test('keeps the worker running when a connection is lost as it completes a job', async () => {
  const logError = vi.spyOn(server.app.get<Logger>(LOGGER), 'error');
  const blocker = await server.database.pool.connect();
  onTestFinished(() => blocker.release(true));
  // The row lock holds up the worker's statement until the test terminates its connection.
  await enqueueMockJob('disconnected_job', async () => {
    await blocker.query(`
      begin;
      select from graphile_worker._private_jobs
      where id in (select id from graphile_worker.jobs where task_identifier = 'disconnected_job')
      for update`);
  });
  const nextHandler = vi.fn(async () => {});
  jobs.registerJob({ name: 'next_job' }, nextHandler);
  await jobs.startWorker();

  await vi.waitUntil(async () => {
    const { rowCount } = await server.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rowCount;
  }, WAIT_OPTIONS);
  await server.database.runInTransaction(async (tx) =>
    jobs.enqueueJob(tx, { name: 'next_job' }, {}),
  );

  await vi.waitFor(() => {
    expect(logError).toHaveBeenCalledWith(expect.anything(), 'Unhandled rejection in the worker');
    expect(nextHandler).toHaveBeenCalledOnce();
  }, WAIT_OPTIONS);
});
