import type {
  Money,
  NotFound,
  OperationRail,
  OperationResult,
  RailFailure,
} from '../../src/rail/payment-rail.js';
import type { RailRecords, RecordKind } from './records.js';
import type { FakeWebhooks } from './webhooks.js';

export type Scenario =
  | 'success'
  | 'failure'
  | 'pending'
  | 'timeout_then_success'
  | 'timeout_then_failure'
  | 'timeout_before_arrival';

/** The last four digits of an account or phone number select a scenario. */
export const SCENARIOS_BY_SUFFIX: Record<string, Scenario> = {
  '0102': 'failure',
  '0103': 'timeout_then_success',
  '0104': 'timeout_then_failure',
  '0105': 'pending',
};

const REVERSAL: RailFailure = {
  code: 'returned',
  reason: 'The receiving bank returned the money.',
};

interface OperationProfile<Request> {
  kind: RecordKind;
  failure: RailFailure;
  getDestination: (request: Request) => string;
}

export class FakeOperations<Request extends Money> implements OperationRail<Request> {
  /** Scenarios for the next submissions, in order. They outrank the destination's suffix. */
  readonly queuedScenarios: Scenario[] = [];

  constructor(
    private readonly records: RailRecords,
    private readonly webhooks: FakeWebhooks,
    private readonly profile: OperationProfile<Request>,
  ) {}

  async submit(reference: string, request: Request): Promise<OperationResult> {
    const suffix = this.profile.getDestination(request).slice(-4);
    const scenario = this.queuedScenarios.shift() ?? SCENARIOS_BY_SUFFIX[suffix] ?? 'success';
    if (scenario !== 'timeout_before_arrival') {
      const status =
        scenario === 'pending' ? scenario : scenario.endsWith('failure') ? 'failed' : 'succeeded';
      const result = this.createResult(reference, status);
      await this.records.insertRecord({ reference, kind: this.profile.kind, request, result });
    }
    const result = await this.getStatus(reference);
    if (scenario.startsWith('timeout') || result.status === 'not_found') {
      throw new Error(`The fake rail timed out in scenario ${scenario}`);
    }
    return result;
  }

  async getStatus(reference: string): Promise<OperationResult | NotFound> {
    return (
      (await this.records.findRecord<OperationResult>(reference))?.result ?? { status: 'not_found' }
    );
  }

  /** Concludes a pending operation, or reverses a successful one, and delivers its webhook. */
  async concludeOperation(
    reference: string,
    status: 'succeeded' | 'failed' | 'reversed',
  ): Promise<void> {
    const expectedStatus = status === 'reversed' ? 'succeeded' : 'pending';
    await this.records.updateResult(
      reference,
      expectedStatus,
      this.createResult(reference, status),
    );
    await this.deliverWebhook(reference);
  }

  /** Delivers the recorded result, which duplicates any earlier delivery. */
  async deliverWebhook(reference: string): Promise<void> {
    const result = await this.getStatus(reference);
    if (result.status === 'not_found') {
      throw new Error(`The fake rail has no ${this.profile.kind} with reference ${reference}`);
    }
    await this.webhooks.deliverEvent({ type: 'operation', reference, result });
  }

  private createResult(reference: string, status: OperationResult['status']): OperationResult {
    switch (status) {
      case 'pending':
        return { status };
      case 'succeeded':
        return { status, providerRef: `op_${reference}` };
      case 'failed':
        return { status, failure: this.profile.failure };
      case 'reversed':
        return { status, failure: REVERSAL };
    }
  }
}
