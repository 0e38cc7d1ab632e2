import { createId } from '../../src/common/random.js';
import type { Cluster } from './cluster.js';
import { createRefusal, type Outcome } from './outcome.js';
import { waitForResult } from './wait-until.js';

/** Returns undefined after a network error or a 5xx status. */
async function postForm(url: string, form: URLSearchParams): Promise<Response | undefined> {
  try {
    const response = await fetch(url, { method: 'POST', body: form, redirect: 'manual' });
    await response.text();
    return response.status < 500 ? response : undefined;
  } catch {
    return undefined;
  }
}

/** Submits a checkout form as a browser does: after an error, again with the same hidden key. */
export async function submitCheckoutForm(
  cluster: Cluster,
  payUrl: string,
  fields: Record<string, string>,
): Promise<Outcome> {
  const form = new URLSearchParams({ idempotencyKey: createId(), method: 'card', ...fields });
  let submissionCount = 0;
  const response = await waitForResult(async () => {
    submissionCount++;
    return postForm((await cluster.pickApiUrl()) + new URL(payUrl).pathname, form);
  });
  const paymentId = response.headers.get('location')?.split('/').at(-1);
  return paymentId
    ? { status: 'accepted', recordIds: [paymentId], wasUnknown: submissionCount > 1 }
    : createRefusal(`checkout_${response.status}`);
}
