import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import { addLocalDays, getLocalDate, getLocalInstant } from '../../src/common/local-date.js';
import { Database } from '../../src/database/database.js';
import { JobsService } from '../../src/jobs/jobs.service.js';
import { rateLimits } from '../../src/rate-limits/rate-limits.tables.js';
import { users } from '../../src/users/users.tables.js';
import type { DevServer } from '../dev-server.js';
import { TIME_ZONE } from './accounts.js';
import {
  createInvoice,
  payAtCheckout,
  repeatInvoiceMonthly,
  sellAtTerminal,
  sellByTap,
  sellWorkshopTicket,
  sendInvoice,
} from './sales.js';
import { openShop, type Shop } from './shop.js';
import {
  addMoney,
  refundPayment,
  requireScheduleApproval,
  scheduleTransfer,
  sendStaffAirtime,
  sendTransfer,
  withdrawEuros,
} from './spending.js';

const DAY_COUNT = 60;
const DAYS_UNTIL_INVOICE_PAYMENT = 6;

/** An upper bound of one day's simulated activity. */
const TRADING_HOURS = 4;

/** `payUrls` holds the invoices that are due to be paid, by the index of the day they were sent. */
async function simulateSales(
  shop: Shop,
  dayIndex: number,
  payUrls: Map<number, string>,
): Promise<void> {
  const { clock } = shop.server;
  for (let saleIndex = 0; saleIndex <= (dayIndex * 5) % 3; saleIndex++) {
    await sellAtTerminal(shop, dayIndex * 3 + saleIndex);
    clock.advanceTime({ minutes: 37 });
  }
  if (dayIndex % 5 === 4) {
    await sellWorkshopTicket(shop, Math.floor(dayIndex / 5));
    clock.advanceTime({ minutes: 23 });
  }
  const tapPaymentId = await sellByTap(shop, dayIndex);
  clock.advanceTime({ minutes: 29 });
  if (dayIndex % 20 === 13) {
    await refundPayment(shop, tapPaymentId);
  }
  if (dayIndex % 2 === 0) {
    const payUrl = await sendInvoice(shop, dayIndex / 2);
    const staysUnpaid = dayIndex === 22 || dayIndex === 40;
    if (!staysUnpaid) {
      payUrls.set(dayIndex, payUrl);
    }
  }
  const payUrl = payUrls.get(dayIndex - DAYS_UNTIL_INVOICE_PAYMENT);
  if (payUrl) {
    await payAtCheckout(shop, payUrl, { method: dayIndex % 4 === 0 ? 'bank_transfer' : 'card' });
  }
}

async function simulateSpending(shop: Shop, dayIndex: number): Promise<void> {
  const { dyeWorks, cottonMill } = shop.recipientIds;
  if (dayIndex % 28 === 0) {
    await addMoney(shop, 120_000_000);
  }
  if (dayIndex % 10 === 0) {
    await sendTransfer(shop, { recipientId: dyeWorks, amountMinor: 9_500_000, note: 'Indigo dye' });
  }
  if (dayIndex % 25 === 7) {
    await sendTransfer(shop, {
      recipientId: cottonMill,
      amountMinor: 25_000_000,
      note: 'Cotton order',
    });
  }
  if (dayIndex === 45) {
    await withdrawEuros(shop);
  }
  if (dayIndex % 21 === 17) {
    await sendStaffAirtime(shop);
  }
}

async function createStandingOrders(shop: Shop): Promise<void> {
  const { partner, warehouse } = shop.recipientIds;
  await scheduleTransfer(shop, {
    recipientId: partner,
    amountMinor: 5_000_000,
    note: 'Pattern design',
    frequency: 'weekly',
    startsInDays: 4,
  });
  await scheduleTransfer(shop, {
    recipientId: warehouse,
    amountMinor: 35_000_000,
    note: 'Warehouse rent',
    frequency: 'monthly',
    startsInDays: 19,
  });
}

/** Leaves a draft, a repeat invoice, and a schedule that waits for the Finance member. */
async function createOpenWork(shop: Shop): Promise<void> {
  await createInvoice(shop, 2);
  await repeatInvoiceMonthly(shop);
  await requireScheduleApproval(shop);
  await scheduleTransfer(shop, {
    recipientId: shop.recipientIds.courier,
    amountMinor: 7_500_000,
    note: 'Deliveries',
    frequency: 'once',
    startsInDays: 6,
  });
}

export async function isDatabaseEmpty({ app }: DevServer): Promise<boolean> {
  return (await app.get(Database).db.$count(users)) === 0;
}

/** Replays 60 days of a textile shop through the HTTP API, ending at the clock's current time. */
export async function seedDatabase(server: DevServer): Promise<void> {
  const { app, clock } = server;
  const endTime = clock.now();
  const today = getLocalDate(endTime, TIME_ZONE);

  /** Runs the timed work at `hour` on a day, or early enough for today's activity to be past. */
  async function runDueWorkAt(dayIndex: number, hour: number): Promise<void> {
    const localTime = getLocalInstant(addLocalDays(today, dayIndex - DAY_COUNT), TIME_ZONE, hour);
    clock.setTime(min([localTime, subHours(endTime, TRADING_HOURS)]));
    await app.get(JobsService).runDueWork();
  }

  await runDueWorkAt(-1, 12);
  const shop = await openShop(server);
  await createStandingOrders(shop);
  const payUrls = new Map<number, string>();
  for (let dayIndex = 0; dayIndex <= DAY_COUNT; dayIndex++) {
    // Rate limits count by the system time, in which all simulated days are one minute.
    await app.get(Database).db.delete(rateLimits);
    await runDueWorkAt(dayIndex, 6);
    await runDueWorkAt(dayIndex, 9);
    // A session that stays unused for 30 days expires.
    await Promise.all([shop.owner.get('/home'), shop.admin.get('/home')]);
    await simulateSpending(shop, dayIndex);
    clock.advanceTime({ minutes: 41 });
    await simulateSales(shop, dayIndex, payUrls);
  }
  clock.setTime(endTime);
  await createOpenWork(shop);
  await app.get(JobsService).runDueWork();
}
