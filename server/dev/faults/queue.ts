import type pg from 'pg';
import { PERIODIC_JOB_OPTIONS } from '../../src/jobs/jobs.service.js';

// The job queue and the rate limits count in real time, which the simulated clock does not move.

/** A job that has been locked for this long is no longer running. */
const MAX_JOB_DURATION = `interval '10 seconds'`;

/** Enqueues each periodic task as cron does, and a duplicate so that two workers race for its rows. */
export async function enqueuePeriodicTasks(pool: pg.Pool): Promise<void> {
  await pool.query(
    `select graphile_worker.add_job(
       identifier, job_key => identifier || suffix, max_attempts => $1, priority => $2)
     from graphile_worker._private_known_crontabs, unnest(array['', ':duplicate']) as suffix
     order by identifier, suffix`,
    [PERIODIC_JOB_OPTIONS.maxAttempts, PERIODIC_JOB_OPTIONS.priority],
  );
}

/**
 * Ends retry delays and rate limit windows, and makes abandoned locks one hour old. That is less
 * than the four hours after which graphile-worker would release them itself.
 */
export async function skipRealTimeDelays(pool: pg.Pool): Promise<void> {
  await pool.query(`
    update graphile_worker._private_jobs
    set run_at = least(run_at, now()),
      locked_at = case when locked_at is not null then now() - interval '1 hour' end
    where id in (
      select id from graphile_worker._private_jobs
      where (locked_at is null and run_at > now()) or locked_at < now() - ${MAX_JOB_DURATION}
      for update skip locked
    )`);
  await pool.query('delete from rate_limits');
}

/** True if no job is running or ready to run. */
export async function isQueueIdle(pool: pg.Pool): Promise<boolean> {
  const { rowCount } = await pool.query(`
    select from graphile_worker.jobs
    where locked_at > now() - ${MAX_JOB_DURATION}
      or (locked_at is null and attempts < max_attempts and run_at <= now())
    limit 1`);
  return rowCount === 0;
}
