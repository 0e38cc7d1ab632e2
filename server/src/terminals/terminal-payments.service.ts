import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { businessContextColumns, businesses } from '../businesses/businesses.tables.js';
import { Problem } from '../common/problem.js';
import { Database, definePreparedQuery, type DbTransaction } from '../database/database.js';
import { definePipelinedStatement } from '../database/statement.js';
import { locations } from '../locations/locations.tables.js';
import { ChargeResultsService } from '../payments/charge-results.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { payments } from '../payments/payments.tables.js';
import type { TerminalPaymentEvent } from '../rail/payment-rail.js';
import { getSerialKey } from './serial.js';
import { terminals } from './terminals.tables.js';

/** Makes a concurrent duplicate wait and find the first payment, not violate the unique index. */
const lockProviderRef = definePipelinedStatement(
  'lock_provider_ref',
  'select pg_advisory_xact_lock(hashtextextended($1, 0))',
);

const selectPayment = definePreparedQuery((db) =>
  db
    .select({ id: payments.id })
    .from(payments)
    .where(eq(payments.providerRef, sql.placeholder('providerRef')))
    .prepare('select_payment_by_provider_ref'),
);

const selectTerminal = definePreparedQuery((db) =>
  db
    .select({
      id: terminals.id,
      locationId: locations.id,
      locationName: locations.name,
      business: businessContextColumns,
    })
    .from(terminals)
    .innerJoin(locations, eq(locations.id, terminals.locationId))
    .innerJoin(businesses, eq(businesses.id, terminals.businessId))
    .where(eq(terminals.serialKey, sql.placeholder('serialKey')))
    .prepare('select_terminal_by_serial'),
);

/** Records the sales that terminals report through the rail's webhook. */
@Injectable()
export class TerminalPaymentsService {
  constructor(
    private readonly database: Database,
    private readonly chargeResults: ChargeResultsService,
    private readonly paymentsService: PaymentsService,
  ) {}

  /**
   * Stores and credits the sale in one database transaction, so a crash leaves nothing behind and
   * the provider's redelivery starts afresh. Safe to repeat, also concurrently.
   */
  recordSale(event: TerminalPaymentEvent): Promise<void> {
    const { providerRef, amountMinor, currency, failure } = event;
    return this.database.runInTransaction(async (tx) => {
      lockProviderRef(tx, [providerRef]);
      const [storedPayment] = await selectPayment(tx).execute({ providerRef });
      const { id } = storedPayment ?? (await this.createPayment(tx, event));
      await this.chargeResults.recordResult(
        tx,
        id,
        failure
          ? { status: 'failed', failure }
          : { status: 'succeeded', providerRef, amountMinor, currency },
      );
    });
  }

  /** Takes the sale whatever the terminal's status, because the card has already been charged. */
  private async createPayment(
    tx: DbTransaction,
    event: TerminalPaymentEvent,
  ): Promise<{ id: string }> {
    const serialKey = getSerialKey(event.terminalSerial);
    const [terminal] = await selectTerminal(tx).execute({ serialKey });
    if (!terminal) {
      // The refusal makes the provider redeliver the sale until an operator records the serial.
      throw Problem.notFound('terminal');
    }
    return this.paymentsService.createAttempt(tx, terminal.business, {
      providerRef: event.providerRef,
      transaction: {
        type: 'payment',
        source: 'pos',
        sourceId: terminal.id,
        method: 'card',
        locationId: terminal.locationId,
        amountMinor: event.amountMinor,
        currency: event.currency,
        counterpartyName: event.cardLabel,
        description: `Terminal · ${terminal.locationName}`,
      },
    });
  }
}
