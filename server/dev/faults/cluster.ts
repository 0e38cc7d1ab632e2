import type pg from 'pg';
import { Random } from './random.js';
import { ServerProcess, type SharedState } from './server-process.js';
import type { Settings } from './settings.js';
import { waitUntil } from './wait-until.js';

/** Marks the connections of the server processes, which are the only ones that get terminated. */
const APPLICATION_NAME = 'tillwell_faults_server';

/** With the fake rail's 4 connections, the four processes open at most 56. */
const POOL_SIZE = 10;

interface ClusterOptions {
  settings: Settings;
  pool: pg.Pool;
  smtpUrl: string;
  logFileDescriptor: number;
}

/** Two API processes and two workers that share a database and a simulated clock. */
export class Cluster {
  killCount = 0;
  terminatedConnectionCount = 0;
  private readonly state: SharedState = { clockOffsetMs: 0, isRailFaulty: true };
  private readonly processes: ServerProcess[];
  private readonly random: Random;

  constructor(private readonly options: ClusterOptions) {
    this.random = new Random(`${options.settings.seed}:cluster`);
    this.processes = [0, 1].flatMap((index) => [
      this.startProcess('api', index),
      this.startProcess('worker', index),
    ]);
  }

  getTime(): Date {
    return new Date(Date.now() + this.state.clockOffsetMs);
  }

  getCrashCount(): number {
    return this.processes.reduce((sum, { crashCount }) => sum + crashCount, 0);
  }

  advanceClock(hours: number): void {
    this.updateState({ clockOffsetMs: this.state.clockOffsetMs + hours * 3_600_000 });
  }

  repairRail(): void {
    this.updateState({ isRailFaulty: false });
  }

  /** Acts as the load balancer: returns the URL of a ready API process. */
  async pickApiUrl(): Promise<string> {
    const listReadyApis = (): ServerProcess[] =>
      this.processes.filter(({ isReady, options }) => isReady && options.role === 'api');
    await waitUntil(() => listReadyApis().length > 0);
    return `http://127.0.0.1:${this.random.pickValue(listReadyApis()).options.environment.PORT}`;
  }

  /** Kills the processes in turn, so that each has time to start again. */
  async killNextProcess(): Promise<void> {
    const target = this.processes[this.killCount++ % this.processes.length];
    await target?.waitUntilReady();
    await target?.kill();
  }

  async terminateConnections(): Promise<void> {
    const { rows } = await this.options.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [APPLICATION_NAME],
    );
    this.terminatedConnectionCount += rows.length;
  }

  async waitUntilReady(): Promise<void> {
    await Promise.all(this.processes.map((server) => server.waitUntilReady()));
  }

  async stop(): Promise<void> {
    await Promise.all(this.processes.map((server) => server.stop()));
  }

  private updateState(changes: Partial<SharedState>): void {
    Object.assign(this.state, changes);
    for (const server of this.processes) {
      server.sendState();
    }
  }

  private startProcess(role: 'api' | 'worker', index: number): ServerProcess {
    const { settings, smtpUrl, logFileDescriptor } = this.options;
    const databaseUrl = new URL(settings.databaseUrl);
    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
    return new ServerProcess({
      role,
      seed: `${settings.seed}:${role}:${index}`,
      environment: {
        DATABASE_URL: databaseUrl.href,
        DATABASE_POOL_SIZE: String(POOL_SIZE),
        HOST: '127.0.0.1',
        PORT: String(settings.firstPort + index),
        PUBLIC_URL: `http://127.0.0.1:${settings.firstPort}`,
        SMTP_URL: smtpUrl,
      },
      logFileDescriptor,
      getState: () => this.state,
    });
  }
}
