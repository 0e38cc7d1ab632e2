import type { Cluster } from './cluster.js';
import type { FaultSchedule } from './fault-schedule.js';
import { addMoney, payAtTerminal, payByTap, payInvoice, payLink } from './incoming-operations.js';
import { MerchantClient } from './merchant-client.js';
import type { Merchant } from './merchants.js';
import type { OperationContext } from './operation-context.js';
import type { Outcome } from './outcome.js';
import {
  buyAirtime,
  refundPayment,
  scheduleTransfer,
  transferToBank,
  transferToBusiness,
} from './outgoing-operations.js';
import type { Provider } from './provider.js';
import { Random } from './random.js';
import type { Settings } from './settings.js';

const CONCURRENCY = 10;

interface OperationType {
  name: string;
  /** The percentage of all operations. */
  share: number;
  /** The amount is between a tenth of this and all of it. */
  maxNaira: number;
  run: (context: OperationContext) => Promise<Outcome>;
}

const DEPOSIT: OperationType = { name: 'deposit', share: 6, maxNaira: 90_000, run: addMoney };

/** The merchants that settle to a bank spend about what they deposit, so they sometimes run short. */
export const OPERATION_TYPES: OperationType[] = [
  { name: 'invoice payment', share: 11, maxNaira: 20_000, run: payInvoice },
  { name: 'link payment', share: 13, maxNaira: 20_000, run: payLink },
  { name: 'terminal payment', share: 13, maxNaira: 20_000, run: payAtTerminal },
  { name: 'tap payment', share: 11, maxNaira: 20_000, run: payByTap },
  DEPOSIT,
  { name: 'refund', share: 11, maxNaira: 5_000, run: refundPayment },
  { name: 'bank transfer', share: 11, maxNaira: 20_000, run: transferToBank },
  { name: 'business transfer', share: 11, maxNaira: 20_000, run: transferToBusiness },
  { name: 'schedule', share: 5, maxNaira: 20_000, run: scheduleTransfer },
  { name: 'airtime', share: 8, maxNaira: 3_000, run: buyAirtime },
];

const WEIGHTED_TYPES = OPERATION_TYPES.flatMap((type) =>
  Array<OperationType>(type.share).fill(type),
);

/** One operation as the client saw it. The final checks compare these with the database. */
export interface JournalEntry extends Outcome {
  index: number;
  typeName: string;
  businessId: string;
  amountMinor: number;
}

interface WorkloadOptions {
  settings: Settings;
  merchants: Merchant[];
  cluster: Cluster;
  provider: Provider;
  faults: FaultSchedule;
}

/** Runs the operations, `CONCURRENCY` at a time. The seed and an operation's index define it. */
export async function runWorkload(options: WorkloadOptions): Promise<JournalEntry[]> {
  const { settings, merchants, cluster, provider, faults } = options;
  const accounts = merchants.map((merchant) => ({ merchant, receivedPaymentIds: [] as string[] }));
  const journal: JournalEntry[] = [];
  let nextIndex = 0;

  async function runOperation(index: number): Promise<JournalEntry> {
    const random = new Random(`${settings.seed}:operation:${index}`);
    // The first operations fund the wallets.
    const type = index < 3 * merchants.length ? DEPOSIT : random.pickValue(WEIGHTED_TYPES);
    const account = random.pickValue(accounts);
    const amountMinor = 100 * random.pickInteger(type.maxNaira / 10, type.maxNaira);
    const client = new MerchantClient(cluster, account.merchant, random);
    const context = { ...account, index, amountMinor, client, cluster, provider, random };
    const { businessId } = account.merchant;
    return { ...(await type.run(context)), index, typeName: type.name, businessId, amountMinor };
  }

  async function runClient(): Promise<void> {
    while (nextIndex < settings.operationCount) {
      const index = nextIndex++;
      const [entry] = await Promise.all([runOperation(index), faults.injectFaults(index)]);
      journal.push(entry);
      if (journal.length % (settings.operationCount / 10) === 0) {
        const seconds = Math.round(process.uptime());
        console.log(`${seconds} s: ${journal.length} operations, ${cluster.killCount} kills`);
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, runClient));
  return journal;
}
