import { getLocalDate } from '../../src/common/local-date.js';
import { createId } from '../../src/common/random.js';
import { DECLINES } from '../fake-rail/charges.js';
import { TIME_ZONE } from '../seed/accounts.js';
import { submitCheckoutForm } from './checkout-client.js';
import type { OperationContext } from './operation-context.js';
import { createRefusal, type Outcome } from './outcome.js';

const currency = 'NGN';

async function completePayment(context: OperationContext, outcome: Outcome): Promise<Outcome> {
  const { provider, random, receivedPaymentIds } = context;
  const [id] = outcome.recordIds;
  if (id && (await provider.answerCharge(id, random))) {
    receivedPaymentIds.push(id);
  }
  return outcome;
}

/** Each payer has a unique address, by which the run finds the receipt. */
function startCheckout(context: OperationContext, payUrl: string): Promise<Outcome> {
  const { cluster, index, amountMinor } = context;
  return submitCheckoutForm(cluster, payUrl, {
    name: `Payer ${index}`,
    email: `payer-${index}@example.com`,
    amount: String(amountMinor).replace(/\d\d$/, '.$&'),
  });
}

/** Some invoices are cancelled during the payment, so that the money arrives unexpectedly. */
export async function payInvoice(context: OperationContext): Promise<Outcome> {
  const { client, cluster, merchant, random, amountMinor } = context;
  const id = createId();
  await client.postUntilAnswered('/invoices', {
    id,
    customerId: merchant.customerId,
    currency,
    items: [{ description: 'Goods', quantity: 1, unitPriceMinor: amountMinor }],
    tax: { type: 'none' },
    dueDate: getLocalDate(cluster.getTime(), TIME_ZONE),
  });
  const channel = random.pickBoolean(10) ? 'email' : 'link';
  const { payUrl, code = '' } = await client.postUntilAnswered(`/invoices/${id}/send`, { channel });
  if (!payUrl) {
    return createRefusal(code);
  }
  const outcome = await startCheckout(context, payUrl);
  if (random.pickBoolean(8)) {
    await client.postUntilAnswered(`/invoices/${id}/cancel`);
  }
  return completePayment(context, outcome);
}

export async function payLink(context: OperationContext): Promise<Outcome> {
  return completePayment(context, await startCheckout(context, context.merchant.linkUrl));
}

export async function payByTap(context: OperationContext): Promise<Outcome> {
  const { client, amountMinor } = context;
  const outcome = await client.moveMoney('/tap-payments', { amountMinor, currency });
  return completePayment(context, outcome);
}

/** The rail accepts the sale, so its record id is the provider's reference. */
export async function payAtTerminal(context: OperationContext): Promise<Outcome> {
  const { provider, merchant, random, amountMinor } = context;
  const { providerRef } = await provider.rail.takeTerminalPayment({
    terminalSerial: random.pickValue(merchant.terminalSerials),
    amountMinor,
    currency,
    failure: random.pickBoolean(10) ? DECLINES['05'] : null,
  });
  return { status: 'accepted', recordIds: [providerRef], wasUnknown: false };
}

export async function addMoney(context: OperationContext): Promise<Outcome> {
  const { client, provider, random, amountMinor } = context;
  const deposit = { amountMinor, currency, method: 'bank_transfer' };
  const outcome = await client.moveMoney('/deposits', deposit);
  const [id] = outcome.recordIds;
  if (id) {
    await provider.answerCharge(id, random);
  }
  return outcome;
}
