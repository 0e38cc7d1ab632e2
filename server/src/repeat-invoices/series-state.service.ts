import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { AuditService, type AuditActor } from '../audit/audit.service.js';
import { Clock } from '../common/clock.js';
import { formatAmount } from '../common/currencies.js';
import type { Occurrence } from '../common/recurrence.js';
import type { DbTransaction } from '../database/database.js';
import { calculateInvoiceTotals } from '../portable/money-math.js';
import { repeatInvoices, type SeriesRow } from './repeat-invoices.tables.js';

const AUDIT_VERBS = {
  created: 'Created',
  edited: 'Edited',
  paused: 'Paused',
  resumed: 'Resumed',
  ended: 'Ended',
};

type DescribedSeries = Pick<SeriesRow, 'id' | 'frequency' | 'items' | 'tax' | 'currency'>;

type StatusColumns = Pick<SeriesRow, 'status' | 'pauseReason' | 'nextRunDate' | 'nextRunAt'>;

/** A series with a `nextRun` is active, and one without has ended. */
export function buildStatusColumns(nextRun: Occurrence | null): StatusColumns {
  return {
    status: nextRun ? 'active' : 'ended',
    pauseReason: null,
    nextRunDate: nextRun?.date ?? null,
    nextRunAt: nextRun?.runAt ?? null,
  };
}

export function buildPausedColumns(pauseReason: SeriesRow['pauseReason']): StatusColumns {
  return { status: 'paused', pauseReason, nextRunDate: null, nextRunAt: null };
}

/** For example `the monthly invoice of ₦5,000.00`. */
export function describeSeries({ frequency, items, tax, currency }: DescribedSeries): string {
  const { totalMinor } = calculateInvoiceTotals(items, tax);
  return `the ${frequency} invoice of ${formatAmount(totalMinor, currency)}`;
}

/** Writes that members' requests and runs share. */
@Injectable()
export class SeriesStateService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  async lockSeries(
    tx: DbTransaction,
    businessId: string,
    seriesId: string,
  ): Promise<SeriesRow | undefined> {
    const [series] = await tx
      .select()
      .from(repeatInvoices)
      .where(and(eq(repeatInvoices.businessId, businessId), eq(repeatInvoices.id, seriesId)))
      .for('no key update');
    return series;
  }

  async updateSeries(
    tx: DbTransaction,
    seriesId: string,
    changes: Partial<SeriesRow>,
  ): Promise<void> {
    await tx
      .update(repeatInvoices)
      .set({ ...changes, updatedAt: this.clock.now() })
      .where(eq(repeatInvoices.id, seriesId));
  }

  /** @param cause Completes "because …" for an action that no member took. */
  async recordAction(
    tx: DbTransaction,
    actor: AuditActor,
    series: DescribedSeries,
    action: keyof typeof AUDIT_VERBS,
    cause?: string,
  ): Promise<void> {
    const summary = `${AUDIT_VERBS[action]} ${describeSeries(series)}`;
    await this.audit.recordEvent(tx, actor, {
      category: 'sales',
      action: `repeat_invoice.${action}`,
      summary: cause ? `${summary}, because ${cause}` : summary,
      subject: { type: 'repeat_invoice', id: series.id },
    });
  }
}
