import { addLocalDays, getLocalDate } from '../../src/common/local-date.js';
import { createId } from '../../src/common/random.js';
import { DECLINES } from '../fake-rail/charges.js';
import { TIME_ZONE } from './accounts.js';
import { CARD_LABELS, LINK_PAYERS, pickValue, PRODUCTS } from './catalogue.js';
import type { Shop } from './shop.js';

/** Pays a pay URL through the hosted checkout and the fake rail. */
export async function payAtCheckout(
  { server }: Shop,
  payUrl: string,
  fields: Record<string, string>,
): Promise<void> {
  const response = await fetch(server.url + new URL(payUrl).pathname, {
    method: 'POST',
    body: new URLSearchParams({ idempotencyKey: createId(), method: 'card', ...fields }),
    redirect: 'manual',
  });
  const paymentId = response.headers.get('location')?.split('/').at(-1);
  if (!paymentId) {
    throw new Error(`Checkout answered ${response.status} instead of a redirect`);
  }
  await server.rail.charges.completeCharge(paymentId);
}

export async function createInvoice(shop: Shop, index: number): Promise<string> {
  const { id: customerId, currency } = pickValue(shop.customers, index);
  const isLocal = currency === 'NGN';
  const items = [index, index + 1].map((productIndex) => {
    const product = pickValue(PRODUCTS, productIndex);
    const unitPriceMinor = isLocal ? product.localPriceMinor : product.exportPriceMinor;
    return {
      description: product.description,
      quantity: 2 + ((productIndex * 5) % 9),
      unitPriceMinor,
    };
  });
  const invoice = await shop.sales.post('/invoices', {
    customerId,
    currency,
    items,
    tax: isLocal ? { type: 'rate', basisPoints: 750 } : { type: 'none' },
    dueDate: addLocalDays(getLocalDate(shop.server.clock.now(), TIME_ZONE), 14),
    note: 'Thank you for your order',
  });
  return invoice.id;
}

/** Returns the pay URL. Most invoices are shared as a link, because each email renders a PDF. */
export async function sendInvoice(shop: Shop, index: number): Promise<string> {
  const invoiceId = await createInvoice(shop, index);
  const delivery = { channel: index % 10 === 0 ? 'email' : 'link' };
  return (await shop.sales.post<{ payUrl: string }>(`/invoices/${invoiceId}/send`, delivery))
    .payUrl;
}

export async function repeatInvoiceMonthly(shop: Shop): Promise<void> {
  const startDate = addLocalDays(getLocalDate(shop.server.clock.now(), TIME_ZONE), 10);
  await shop.sales.put(`/repeat-invoices/${createId()}`, {
    customerId: pickValue(shop.customers, 1).id,
    currency: 'NGN',
    items: [{ description: 'Linen care and repairs', quantity: 1, unitPriceMinor: 6_500_000 }],
    paymentTermDays: 14,
    recurrence: { frequency: 'monthly', startDate, localTime: '09:00' },
  });
}

export function sellWorkshopTicket(shop: Shop, index: number): Promise<void> {
  return payAtCheckout(shop, shop.workshopUrl, { name: pickValue(LINK_PAYERS, index) });
}

function getSaleAmount(index: number): number {
  return 250_000 * (2 + ((index * 7) % 19));
}

export async function sellAtTerminal(shop: Shop, index: number): Promise<void> {
  await shop.server.rail.takeTerminalPayment({
    terminalSerial: pickValue(shop.terminalSerials, index),
    amountMinor: getSaleAmount(index),
    currency: 'NGN',
    cardLabel: pickValue(CARD_LABELS, index),
    failure: index % 17 === 0 ? DECLINES['51'] : null,
  });
}

/** Returns the payment's id. */
export async function sellByTap(shop: Shop, index: number): Promise<string> {
  const sale = {
    amountMinor: getSaleAmount(index),
    currency: 'NGN',
    locationId: shop.lekkiLocationId,
  };
  const { id } = await shop.sales.post('/tap-payments', sale);
  await shop.server.rail.charges.completeCharge(id, { payerName: pickValue(CARD_LABELS, index) });
  return id;
}
