import { createId } from '../../src/common/random.js';
import type { Cluster } from './cluster.js';
import type { Merchant } from './merchants.js';
import type { Outcome } from './outcome.js';
import type { Random } from './random.js';
import { waitForResult } from './wait-until.js';

const APP_TIMEOUT_MS = 15_000;

/** `abandoned` times out while the server is still working, and `duplicated` is sent twice at once. */
const REQUEST_WEIGHTS = { single: 82, duplicated: 10, abandoned: 8 };

/** The fields of a response that the run reads. A refusal has only `code`. */
export interface Answer {
  id?: string;
  code?: string;
  payUrl?: string;
  subject?: { id: string };
}

interface RequestOptions {
  key?: string;
  timeoutMs?: number;
}

/** Calls the API as a merchant's app does. */
export class MerchantClient {
  constructor(
    private readonly cluster: Cluster,
    private readonly merchant: Merchant,
    private readonly random: Random,
  ) {}

  /** Repeats a request that moves no money until it is answered. */
  postUntilAnswered(path: string, body: object = {}, key?: string): Promise<Answer> {
    return waitForResult(() => this.postOnce(path, body, { key }));
  }

  /** Sends a money request under a new idempotency key, and resolves the key if an answer is lost. */
  async moveMoney(path: string, body: object): Promise<Outcome> {
    const key = createId();
    const mode = this.random.pickWeightedKey(REQUEST_WEIGHTS);
    const timeoutMs = mode === 'abandoned' ? this.random.pickInteger(1, 150) : APP_TIMEOUT_MS;
    const answers = await Promise.all(
      Array.from({ length: mode === 'duplicated' ? 2 : 1 }, () =>
        this.postOnce(path, body, { key, timeoutMs }),
      ),
    );
    const wasUnknown = answers.includes(undefined);
    let isVoided = false;
    if (wasUnknown) {
      const { subject } = await this.postUntilAnswered(`/idempotency-keys/${key}/resolve`);
      isVoided = !subject;
      // The repeat stands for a request that the network delayed. It must change nothing.
      answers.push(subject, await this.postUntilAnswered(path, body, key));
    }
    const recordIds = [...new Set(answers.flatMap((answer) => answer?.id ?? []))];
    const status = isVoided ? 'voided' : recordIds.length > 0 ? 'accepted' : 'refused';
    return { status, recordIds, wasUnknown, code: answers[0]?.code };
  }

  /** Returns undefined if the outcome is unknown: a network error, a timeout or a 5xx status. */
  private async postOnce(
    path: string,
    body: object,
    { key = createId(), timeoutMs = APP_TIMEOUT_MS }: RequestOptions,
  ): Promise<Answer | undefined> {
    const { businessId, token } = this.merchant;
    const url = `${await this.cluster.pickApiUrl()}/v1/businesses/${businessId}${path}`;
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/json',
          'idempotency-key': key,
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const answer = (await response.json()) as Answer;
      return response.status < 500 ? answer : undefined;
    } catch {
      return undefined;
    }
  }
}
