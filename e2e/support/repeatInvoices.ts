import { randomUUID } from 'node:crypto';
import {
  saveRepeatInvoice,
  type RepeatInvoice,
  type SaveRepeatInvoiceData,
} from '../../src/services/api/generated';
import { addDays, toLocalDateTime } from '../../src/utils/dates';
import { postDevRoute, type Account } from './api';
import { addCustomer } from './invoices';
import { getServerTime } from './transfers';

const MINUTES_PER_DAY = 1440;

/** Creates a weekly series of ₦150,000.00 that starts tomorrow at 09:00. */
export async function addRepeatInvoice(
  account: Account,
  overrides: Partial<SaveRepeatInvoiceData['body']> = {},
): Promise<RepeatInvoice> {
  const startDate = addDays(toLocalDateTime(await getServerTime(), 'Africa/Lagos').date, 1);
  const body: SaveRepeatInvoiceData['body'] = {
    customerId: overrides.customerId ?? (await addCustomer(account)).id,
    currency: 'NGN',
    items: [{ description: 'Linen service', quantity: 12, unitPriceMinor: 1_250_000 }],
    paymentTermDays: 14,
    recurrence: { frequency: 'weekly', startDate, localTime: '09:00' },
    ...overrides,
  };
  const path = { ...account.path, seriesId: randomUUID() };
  return (await saveRepeatInvoice({ headers: account.headers, path, body })).data;
}

export async function advanceDays(dayCount: number): Promise<void> {
  await postDevRoute('clock/advance', { minutes: dayCount * MINUTES_PER_DAY });
  await postDevRoute('jobs/run');
}
