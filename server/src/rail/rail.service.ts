import { Inject, Injectable } from '@nestjs/common';
import { LOGGER, type Logger } from '../common/logger.js';
import { Problem } from '../common/problem.js';
import type { PaymentRail } from './payment-rail.js';

/** Injection token of the adapter that the entry point passed, or null. */
export const PAYMENT_RAIL = Symbol('PAYMENT_RAIL');

/** Shorter than the app's 15 s request timeout, so the app receives an answer. */
const RAIL_TIMEOUT_MS = 8_000;

@Injectable()
export class RailService {
  constructor(
    @Inject(PAYMENT_RAIL) private readonly adapter: PaymentRail | null,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  get isAvailable(): boolean {
    return this.adapter !== null;
  }

  /** Returns the adapter, or throws a 503 problem if the deployment has none. */
  requireAdapter(): PaymentRail {
    if (!this.adapter) {
      const detail = 'This isn’t available yet, because no payment provider is connected.';
      throw new Problem(503, 'rail_unavailable', detail);
    }
    return this.adapter;
  }

  /**
   * Calls the provider, never inside a database transaction. A timeout or adapter error throws a
   * 502 problem, after which the outcome of the call is unknown.
   */
  async callAdapter<Result>(request: (adapter: PaymentRail) => Promise<Result>): Promise<Result> {
    const adapter = this.requireAdapter();
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      const error = new Error(`PaymentRail call exceeded ${RAIL_TIMEOUT_MS} ms`);
      timer = setTimeout(reject, RAIL_TIMEOUT_MS, error);
    });
    try {
      return await Promise.race([request(adapter), timeout]);
    } catch (error) {
      this.logger.warn({ err: error }, 'PaymentRail call failed');
      throw new Problem(502, 'rail_error', 'The payment provider didn’t answer. Please try again.');
    } finally {
      clearTimeout(timer);
    }
  }
}
