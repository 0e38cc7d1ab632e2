import type { OperationResult } from '../../src/rail/payment-rail.js';
import { DECLINES } from '../fake-rail/charges.js';
import { FakeRail } from '../fake-rail/fake-rail.js';
import type { Cluster } from './cluster.js';
import { Random } from './random.js';
import type { Settings } from './settings.js';
import { UnreliableWebhooks } from './unreliable-webhooks.js';

const CHANNELS_BY_KIND = { payout: 'payouts', refund: 'refunds', airtime: 'airtime' } as const;
const PAYER_WEIGHTS = { pays: 85, is_declined: 10, leaves: 5 };

interface SubmittedOperation {
  reference: string;
  kind: keyof typeof CHANNELS_BY_KIND;
  result: OperationResult;
}

/** The far side of the rail: payers, banks and the provider's webhooks. */
export class Provider {
  readonly rail: FakeRail;
  readonly webhooks: UnreliableWebhooks;
  private readonly random: Random;
  private readonly handledReferences: string[] = [];

  constructor({ databaseUrl, seed }: Settings, cluster: Cluster) {
    this.random = new Random(`${seed}:provider`);
    this.webhooks = new UnreliableWebhooks(cluster, new Random(`${seed}:webhooks`));
    this.rail = new FakeRail(databaseUrl, this.webhooks);
  }

  /** Acts as the payer of a charge that reached the rail. Returns whether the rail took the money. */
  async answerCharge(reference: string, random: Random): Promise<boolean> {
    const { charges } = this.rail;
    const payer = random.pickWeightedKey(PAYER_WEIGHTS);
    if (payer === 'leaves' || (await charges.getStatus(reference)).status === 'not_found') {
      return false;
    }
    const failure = payer === 'is_declined' ? DECLINES['51'] : undefined;
    await charges.completeCharge(reference, { failure });
    return (await charges.getStatus(reference)).status === 'succeeded';
  }

  /** Reports each new payout, refund and airtime order, concludes it, and reverses some payouts. */
  async concludeOperations(canReverse: boolean): Promise<void> {
    const { rows } = await this.rail.records.pool.query<SubmittedOperation>(
      'select * from fake_rail.records where kind = any($1) and reference <> all($2)',
      [Object.keys(CHANNELS_BY_KIND), this.handledReferences],
    );
    for (const { reference, kind, result } of rows) {
      this.handledReferences.push(reference);
      const operations = this.rail[CHANNELS_BY_KIND[kind]];
      await operations.deliverWebhook(reference);
      if (result.status === 'pending') {
        const status = this.random.pickBoolean(75) ? 'succeeded' : 'failed';
        await operations.concludeOperation(reference, status);
      }
      if (canReverse && kind === 'payout' && this.random.pickBoolean(8)) {
        await operations.concludeOperation(reference, 'reversed');
      }
    }
  }
}
