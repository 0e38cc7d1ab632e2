import { Injectable } from '@nestjs/common';
import { and, between, eq, gt, isNull, lt, lte } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service.js';
import { BusinessDetailsService } from '../businesses/business-details.service.js';
import { businesses } from '../businesses/businesses.tables.js';
import type { Member } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { addLocalDays, getLocalDate, getLocalInstant } from '../common/local-date.js';
import { Database, type DbTransaction } from '../database/database.js';
import { JobsService } from '../jobs/jobs.service.js';
import { InvoiceDeliveriesService } from './invoice-deliveries.service.js';
import { findRecipient } from './invoice-queries.js';
import { invoices, type InvoiceRow } from './invoices.tables.js';
import type { ReminderSettings } from './reminders.schemas.js';
import { reminderSettings, sentReminders, type ReminderStage } from './reminders.tables.js';

const RUN_HOUR = 9;

/** A reminder missed through downtime is still sent this many days late. */
const MAX_DELAY_DAYS = 2;

const ALL_OFF: ReminderSettings = { daysBefore: null, remindsOnDueDate: false, daysAfter: null };

/** The due dates that a stage covers today, as inclusive offsets in days from today. */
interface StageRange {
  stage: ReminderStage;
  firstOffset: number;
  lastOffset: number;
}

function listStageRanges(settings: ReminderSettings): StageRange[] {
  const { daysBefore, remindsOnDueDate, daysAfter } = settings;
  const ranges: StageRange[] = [];
  if (daysBefore !== null) {
    const firstOffset = Math.max(1, daysBefore - MAX_DELAY_DAYS);
    ranges.push({ stage: 'before', firstOffset, lastOffset: daysBefore });
  }
  if (remindsOnDueDate) {
    ranges.push({ stage: 'due', firstOffset: 0, lastOffset: 0 });
  }
  if (daysAfter !== null) {
    ranges.push({
      stage: 'after',
      firstOffset: -daysAfter - MAX_DELAY_DAYS,
      lastOffset: -daysAfter,
    });
  }
  return ranges;
}

function getNextRunTime(now: Date, timeZone: string): Date {
  const today = getLocalDate(now, timeZone);
  const todayRunTime = getLocalInstant(today, timeZone, RUN_HOUR);
  return todayRunTime > now
    ? todayRunTime
    : getLocalInstant(addLocalDays(today, 1), timeZone, RUN_HOUR);
}

/** Emails automatic reminders once a day, at 09:00 business time. */
@Injectable()
export class RemindersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly deliveries: InvoiceDeliveriesService,
    private readonly jobs: JobsService,
    businessDetails: BusinessDetailsService,
  ) {
    businessDetails.registerTimeZoneListener((tx, businessId, timeZone) =>
      this.moveNextRun(tx, businessId, timeZone),
    );
    jobs.registerPeriodicTask('send_invoice_reminders', () => this.sendDueReminders());
  }

  async getSettings({ business }: Member): Promise<ReminderSettings> {
    const [settings = ALL_OFF] = await this.database.db
      .select()
      .from(reminderSettings)
      .where(eq(reminderSettings.businessId, business.id));
    return settings;
  }

  async updateSettings(member: Member, settings: ReminderSettings): Promise<ReminderSettings> {
    const { id: businessId, timeZone } = member.business;
    const isOn = listStageRanges(settings).length > 0;
    const values = {
      ...settings,
      nextRunAt: isOn ? getNextRunTime(this.clock.now(), timeZone) : null,
    };
    await this.database.runInTransaction(async (tx) => {
      await tx
        .insert(reminderSettings)
        .values({ businessId, ...values })
        .onConflictDoUpdate({ target: reminderSettings.businessId, set: values });
      await this.audit.recordEvent(tx, member, {
        category: 'settings',
        action: 'reminders.updated',
        summary: `${isOn ? 'Set' : 'Turned off'} automatic invoice reminders`,
      });
    });
    return settings;
  }

  /** A run that is already due keeps its time. */
  private async moveNextRun(
    tx: DbTransaction,
    businessId: string,
    timeZone: string,
  ): Promise<void> {
    const now = this.clock.now();
    await tx
      .update(reminderSettings)
      .set({ nextRunAt: getNextRunTime(now, timeZone) })
      .where(and(eq(reminderSettings.businessId, businessId), gt(reminderSettings.nextRunAt, now)));
  }

  private async sendDueReminders(): Promise<void> {
    const dueBusinesses = await this.database.db
      .select({ id: businesses.id, timeZone: businesses.timeZone })
      .from(reminderSettings)
      .innerJoin(businesses, eq(businesses.id, reminderSettings.businessId))
      .where(and(lte(reminderSettings.nextRunAt, this.clock.now()), isNull(businesses.deletedAt)));
    await this.jobs.processEach(dueBusinesses, ({ id, timeZone }) =>
      this.database.runInTransaction((tx) => this.runBusiness(tx, id, timeZone)),
    );
  }

  private async runBusiness(
    tx: DbTransaction,
    businessId: string,
    timeZone: string,
  ): Promise<void> {
    const now = this.clock.now();
    // The update claims the run: another worker then finds `nextRunAt` in the future.
    const [settings = ALL_OFF] = await tx
      .update(reminderSettings)
      .set({ nextRunAt: getNextRunTime(now, timeZone) })
      .where(and(eq(reminderSettings.businessId, businessId), lte(reminderSettings.nextRunAt, now)))
      .returning();
    const today = getLocalDate(now, timeZone);
    for (const { stage, firstOffset, lastOffset } of listStageRanges(settings)) {
      const dueInvoices = await tx
        .select()
        .from(invoices)
        .where(
          and(
            eq(invoices.businessId, businessId),
            eq(invoices.status, 'sent'),
            between(
              invoices.dueDate,
              addLocalDays(today, firstOffset),
              addLocalDays(today, lastOffset),
            ),
            lt(invoices.issuedAt, getLocalInstant(today, timeZone)),
          ),
        );
      for (const invoice of dueInvoices) {
        await this.sendReminder(tx, invoice, stage);
      }
    }
  }

  private async sendReminder(
    tx: DbTransaction,
    invoice: InvoiceRow,
    stage: ReminderStage,
  ): Promise<void> {
    const { email: recipient } = await findRecipient(tx, invoice);
    if (!recipient) {
      return;
    }
    const insertion = await tx
      .insert(sentReminders)
      .values({ businessId: invoice.businessId, invoiceId: invoice.id, stage })
      .onConflictDoNothing();
    if (insertion.rowCount === 1) {
      await this.deliveries.recordDelivery(tx, invoice, {
        kind: 'reminder',
        channel: 'email',
        recipient,
        createdBy: null,
      });
    }
  }
}
