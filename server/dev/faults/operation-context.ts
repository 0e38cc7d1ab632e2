import type { Cluster } from './cluster.js';
import type { MerchantClient } from './merchant-client.js';
import type { Merchant } from './merchants.js';
import type { Provider } from './provider.js';
import type { Random } from './random.js';

/** Everything that one operation of the workload uses. */
export interface OperationContext {
  index: number;
  amountMinor: number;
  merchant: Merchant;
  /** The merchant's payments that the rail has taken, oldest first. */
  receivedPaymentIds: string[];
  client: MerchantClient;
  cluster: Cluster;
  provider: Provider;
  random: Random;
}
