import { setTimeout as sleep } from 'node:timers/promises';
import type { RailEvent } from '../../src/rail/payment-rail.js';
import { FakeWebhooks } from '../fake-rail/webhooks.js';
import type { Cluster } from './cluster.js';
import type { Random } from './random.js';
import { waitUntil } from './wait-until.js';

const DELIVERY_WEIGHTS = { single: 60, duplicated: 25, lost: 15 };
const MAX_DELAY_MS = 1_500;
const MAX_ATTEMPT_COUNT = 50;

/** The server cannot poll for these, because it does not know that they happened. */
function requiresDelivery(event: RailEvent): boolean {
  return event.type === 'terminal_payment' || event.result.status === 'reversed';
}

/** Loses, duplicates, delays and reorders events. Like a provider, it retries a failed delivery. */
export class UnreliableWebhooks extends FakeWebhooks {
  readonly counts = { single: 0, duplicated: 0, lost: 0 };
  /** Events that the server did not accept in `MAX_ATTEMPT_COUNT` attempts. */
  readonly rejectedEvents: RailEvent[] = [];
  private openDeliveryCount = 0;

  constructor(
    private readonly cluster: Cluster,
    private readonly random: Random,
  ) {
    super();
  }

  /** Returns at once, and delivers in the background. */
  override deliverEvent(event: RailEvent): Promise<void> {
    const pickedDelivery = this.random.pickWeightedKey(DELIVERY_WEIGHTS);
    const delivery =
      pickedDelivery === 'lost' && requiresDelivery(event) ? 'single' : pickedDelivery;
    this.counts[delivery]++;
    const delayMs = this.pickDelay();
    // Of a duplicate's copies, two arrive together and one at another time.
    const delays = {
      lost: [],
      single: [delayMs],
      duplicated: [delayMs, delayMs, this.pickDelay()],
    };
    for (const copyDelayMs of delays[delivery]) {
      this.openDeliveryCount++;
      void this.deliverCopy(event, copyDelayMs).finally(() => this.openDeliveryCount--);
    }
    return Promise.resolve();
  }

  waitUntilDelivered(): Promise<void> {
    return waitUntil(() => this.openDeliveryCount === 0);
  }

  private pickDelay(): number {
    return this.random.pickBoolean(50) ? 0 : this.random.pickInteger(1, MAX_DELAY_MS);
  }

  private async deliverCopy(event: RailEvent, delayMs: number): Promise<void> {
    await sleep(delayMs);
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      this.apiUrl = await this.cluster.pickApiUrl();
      try {
        return await super.deliverEvent(event);
      } catch {
        await sleep(attempt * 20);
      }
    }
    this.rejectedEvents.push(event);
  }
}
