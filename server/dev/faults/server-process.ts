import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { SERVER_ENTRY_POINT } from './compile-server.js';
import { waitUntil } from './wait-until.js';

/** What every server process receives at its start and on each change. */
export interface SharedState {
  /** The simulated time minus the system time. */
  clockOffsetMs: number;
  isRailFaulty: boolean;
}

export interface ServerProcessOptions {
  role: 'api' | 'worker';
  seed: string;
  environment: Record<string, string>;
  logFileDescriptor: number;
  getState: () => SharedState;
}

/** Supervises one child process, and starts it again whenever it exits. */
export class ServerProcess {
  isReady = false;
  /** Exits of a ready process that `kill` did not cause. */
  crashCount = 0;
  private child: ChildProcess;
  private startCount = 0;
  private isStopped = false;

  constructor(readonly options: ServerProcessOptions) {
    this.child = this.startChild();
  }

  sendState(): void {
    this.sendStateTo(this.child);
  }

  waitUntilReady(): Promise<void> {
    return waitUntil(() => this.isReady);
  }

  async kill(): Promise<void> {
    const exit = once(this.child, 'exit');
    this.isReady = false;
    this.child.kill('SIGKILL');
    await exit;
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.kill();
  }

  private startChild(): ChildProcess {
    const { role, seed, environment, logFileDescriptor } = this.options;
    const child = fork(SERVER_ENTRY_POINT, [role, `${seed}:${this.startCount++}`], {
      execArgv: [],
      env: { ...process.env, ...environment },
      stdio: ['ignore', logFileDescriptor, logFileDescriptor, 'ipc'],
    });
    child.once('message', () => (this.isReady = true));
    child.once('exit', () => {
      // A process that loses its database connection while it starts is expected to exit.
      this.crashCount += Number(this.isReady);
      this.isReady = false;
      if (!this.isStopped) {
        this.child = this.startChild();
      }
    });
    this.sendStateTo(child);
    return child;
  }

  private sendStateTo(child: ChildProcess): void {
    // The send fails if `child` has just exited. Its replacement receives the state at its start.
    child.send(this.options.getState(), () => {});
  }
}
