import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { Cluster } from './cluster.js';
import type { MailServer } from './mail-server.js';
import type { Provider } from './provider.js';
import { enqueuePeriodicTasks, skipRealTimeDelays } from './queue.js';
import { Random } from './random.js';
import type { Settings } from './settings.js';

// Intervals count operations, so a slow machine gets the same faults as a fast one.
const CLOCK_INTERVAL = 50;
const CONNECTION_LOSS_INTERVAL = 70;
const SMTP_OUTAGE_INTERVAL = 400;
const SMTP_OUTAGE_LENGTH = 100;

const CLOCK_STEP_HOURS = 4;

/** A kill follows a clock step within this time, while the workers process what came due. */
const MAX_KILL_DELAY_MS = 400;

export interface Environment {
  settings: Settings;
  pool: pg.Pool;
  cluster: Cluster;
  provider: Provider;
  mailServer: MailServer;
}

/** Decides what happens to the system at each operation. */
export class FaultSchedule {
  private lastClockStep = Promise.resolve();

  constructor(private readonly environment: Environment) {}

  async injectFaults(index: number): Promise<void> {
    const { settings, cluster, mailServer } = this.environment;
    const killInterval = settings.operationCount / settings.killCount;
    const isDue = (interval: number, offset = interval / 2): boolean => index % interval === offset;

    if (isDue(CLOCK_INTERVAL, 0)) {
      this.lastClockStep = this.lastClockStep.then(() => this.advanceTime(true));
      await this.lastClockStep;
    }
    if (isDue(killInterval)) {
      await sleep(new Random(`${settings.seed}:kill:${index}`).pickInteger(0, MAX_KILL_DELAY_MS));
      await cluster.killNextProcess();
    }
    if (isDue(CONNECTION_LOSS_INTERVAL)) {
      await cluster.terminateConnections();
    }
    if (isDue(SMTP_OUTAGE_INTERVAL, SMTP_OUTAGE_LENGTH + 1)) {
      await mailServer.startOutage();
    }
    if (isDue(SMTP_OUTAGE_INTERVAL, 2 * SMTP_OUTAGE_LENGTH + 1)) {
      await mailServer.start();
    }
  }

  /** Moves every process's clock, lets the provider answer, and starts the work that came due. */
  async advanceTime(canReversePayouts: boolean): Promise<void> {
    const { pool, cluster, provider } = this.environment;
    cluster.advanceClock(CLOCK_STEP_HOURS);
    await provider.concludeOperations(canReversePayouts);
    await skipRealTimeDelays(pool);
    await enqueuePeriodicTasks(pool);
  }
}
