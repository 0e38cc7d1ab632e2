import { Clock } from '../src/common/clock.js';

/** A clock that can be set. A running one continues from the time that was set. */
export class AdjustableClock extends Clock {
  private baseTime = Date.now();
  private baseSystemTime = Date.now();

  constructor(private readonly mode: 'running' | 'frozen') {
    super();
  }

  now(): Date {
    const elapsedMs = this.mode === 'running' ? Date.now() - this.baseSystemTime : 0;
    return new Date(this.baseTime + elapsedMs);
  }

  setTime(time: Date | string): void {
    this.baseTime = new Date(time).getTime();
    this.baseSystemTime = Date.now();
  }

  advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0 }): void {
    const totalSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
    this.setTime(new Date(this.now().getTime() + totalSeconds * 1000));
  }
}
