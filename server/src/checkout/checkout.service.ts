import { Injectable } from '@nestjs/common';
import { validate as isUuid } from 'uuid';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Database } from '../database/database.js';
import { hasReservation } from '../payments/reservations.js';
import { RailService } from '../rail/rail.service.js';
import { buildAttemptPage } from './attempt-pages.js';
import { findAttempt, isReservedByOthers, listPayerReservations } from './attempts.js';
import { AttemptsService } from './attempts.service.js';
import type { FormValues } from './checkout-form.js';
import { getAttemptPath, getPayPath } from './checkout-paths.js';
import { requirePayable } from './find-payable.js';
import type { CheckoutPage } from './page.js';
import {
  buildClosedPage,
  buildFormPage,
  buildNoRailPage,
  buildReservedPage,
  formatTypedAmount,
} from './payable-pages.js';
import type { Payable, PayAddress } from './payable.js';
import type { Payer } from './payer.js';

export type CheckoutResponse = CheckoutPage | { redirectUrl: string };

/** Decides which page or redirect answers each request of a payer. */
@Injectable()
export class CheckoutService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly attempts: AttemptsService,
    private readonly rail: RailService,
  ) {}

  /** @param retryId An earlier attempt of `payer`, whose details fill the form. */
  async showPayable(
    address: PayAddress,
    payer: Payer,
    retryId: unknown,
  ): Promise<CheckoutResponse> {
    const payable = await this.loadPayable(address);
    const { db } = this.database;
    const reservations = await listPayerReservations(db, payable, payer.keyHash, this.clock.now());
    const pendingId = reservations.at(-1);
    if (pendingId && !payable.closedReason) {
      return { redirectUrl: getAttemptPath(payable, pendingId) };
    }
    return this.buildPayablePage(
      payable,
      payer,
      await this.getRetryValues(payable, payer, retryId),
    );
  }

  /** A refusal shows the form again with what was typed, or the reason that there is no form. */
  async submitForm(
    address: PayAddress,
    payer: Payer,
    values: FormValues,
  ): Promise<CheckoutResponse> {
    this.rail.requireAdapter();
    const payable = await this.loadPayable(address);
    try {
      return { redirectUrl: await this.attempts.startAttempt(payable, payer, values) };
    } catch (error) {
      if (!(error instanceof Problem)) {
        throw error;
      }
      return this.buildPayablePage(await this.loadPayable(address), payer, values, error);
    }
  }

  async showAttempt(
    address: PayAddress,
    payer: Payer,
    paymentId: string,
  ): Promise<CheckoutResponse> {
    const attempt = await this.attempts.requireAttempt(await this.loadPayable(address), paymentId);
    // Loaded again after the attempt, so that the balance includes a payment that just arrived.
    const payable = await this.loadPayable(address);
    const isOwnAttempt = attempt.payerKeyHash === payer.keyHash;
    return buildAttemptPage(payable, attempt, isOwnAttempt, this.clock.now());
  }

  async getAttemptStatus(address: PayAddress, paymentId: string): Promise<'pending' | 'concluded'> {
    const attempt = await this.attempts.requireAttempt(await this.loadPayable(address), paymentId);
    return hasReservation(attempt, this.clock.now()) ? 'pending' : 'concluded';
  }

  /** Shows the attempt instead of the form if its money arrived first. */
  async abandonAttempt(
    address: PayAddress,
    payer: Payer,
    paymentId: string,
  ): Promise<CheckoutResponse> {
    const payable = await this.loadPayable(address);
    await this.attempts.abandonAttempt(payable, payer, paymentId);
    const { status } = await this.attempts.requireAttempt(payable, paymentId);
    const formUrl = `${getPayPath(payable)}?retry=${paymentId}`;
    return { redirectUrl: status === 'cancelled' ? formUrl : getAttemptPath(payable, paymentId) };
  }

  private loadPayable(address: PayAddress): Promise<Payable> {
    return requirePayable(this.database.db, address, this.clock.now());
  }

  private async buildPayablePage(
    payable: Payable,
    payer: Payer,
    typedValues: Partial<FormValues>,
    refusal?: Problem,
  ): Promise<CheckoutPage> {
    if (payable.closedReason) {
      return buildClosedPage(payable, payable.closedReason);
    }
    if (!this.rail.isAvailable) {
      return buildNoRailPage(payable);
    }
    if (await isReservedByOthers(this.database.db, payable, payer.keyHash, this.clock.now())) {
      return buildReservedPage(payable);
    }
    const methods = this.rail.requireAdapter().charges.listMethods(payable.currency);
    return buildFormPage(payable, methods, typedValues, refusal);
  }

  private async getRetryValues(
    payable: Payable,
    payer: Payer,
    retryId: unknown,
  ): Promise<Partial<FormValues>> {
    const attempt =
      typeof retryId === 'string' && isUuid(retryId)
        ? await findAttempt(this.database.db, payable, retryId)
        : undefined;
    if (attempt?.payerKeyHash !== payer.keyHash) {
      return {};
    }
    return {
      amount: formatTypedAmount(attempt),
      name: attempt.counterpartyName,
      email: attempt.payerEmail ?? '',
      method: attempt.method ?? '',
    };
  }
}
