import { setTimeout as sleep } from 'node:timers/promises';
import type { Money, OperationRail, PaymentRail } from '../../src/rail/payment-rail.js';
import type { FakeRail } from '../fake-rail/fake-rail.js';
import type { FakeOperations } from '../fake-rail/operations.js';
import type { Random } from './random.js';

/** Per 1,000 calls. */
const NETWORK_WEIGHTS = { healthy: 898, request_lost: 50, response_lost: 50, request_late: 2 };

const SCENARIO_WEIGHTS = { success: 70, failure: 10, pending: 20 };

/** Longer than the server's rail timeout, so the request arrives after the server gave up on it. */
const LATE_ARRIVAL_MS = 8_500;

/** The longest time that a call takes in each direction. A kill can then interrupt it. */
const MAX_LATENCY_MS = 20;

/** The adapter of the server processes: the fake rail behind a network that fails. */
export class UnreliableRail implements PaymentRail {
  isFaulty = true;
  readonly charges: PaymentRail['charges'];
  readonly inPerson: PaymentRail['inPerson'];
  readonly payouts: PaymentRail['payouts'];
  readonly refunds: PaymentRail['refunds'];
  readonly airtime: PaymentRail['airtime'];
  readonly accounts: PaymentRail['accounts'];
  readonly fx: PaymentRail['fx'];
  readonly webhooks: PaymentRail['webhooks'];

  constructor(
    rail: FakeRail,
    private readonly random: Random,
  ) {
    const { charges, inPerson } = rail;
    this.charges = {
      redirectOrigins: charges.redirectOrigins,
      listMethods: (currency) => charges.listMethods(currency),
      createCharge: (request) => this.sendRequest(() => charges.createCharge(request)),
      getStatus: (reference) => this.sendRequest(() => charges.getStatus(reference)),
    };
    this.inPerson = {
      startCardRead: (request) => this.sendRequest(() => inPerson.startCardRead(request)),
      cancelCardRead: (reference) => this.sendRequest(() => inPerson.cancelCardRead(reference)),
    };
    this.payouts = this.wrapOperations(rail.payouts);
    this.refunds = this.wrapOperations(rail.refunds);
    this.airtime = this.wrapOperations(rail.airtime);
    this.accounts = rail.accounts;
    this.fx = rail.fx;
    this.webhooks = rail.webhooks;
  }

  private wrapOperations<Request extends Money>(
    operations: FakeOperations<Request>,
  ): OperationRail<Request> {
    return {
      submit: (reference, request) =>
        this.sendRequest(() => {
          const scenario = this.isFaulty
            ? this.random.pickWeightedKey(SCENARIO_WEIGHTS)
            : 'success';
          operations.queuedScenarios.push(scenario);
          return operations.submit(reference, request);
        }),
      getStatus: (reference) => this.sendRequest(() => operations.getStatus(reference)),
    };
  }

  private async sendRequest<Result>(callRail: () => Promise<Result>): Promise<Result> {
    const network = this.isFaulty ? this.random.pickWeightedKey(NETWORK_WEIGHTS) : 'healthy';
    const latencyMs = this.random.pickInteger(0, MAX_LATENCY_MS);
    await sleep(network === 'request_late' ? LATE_ARRIVAL_MS : latencyMs);
    if (network === 'request_lost') {
      throw new Error('Injected rail timeout before the request arrived');
    }
    const result = await callRail();
    await sleep(latencyMs);
    if (network === 'response_lost') {
      throw new Error('Injected rail timeout after the request arrived');
    }
    return result;
  }
}
