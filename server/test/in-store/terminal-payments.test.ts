import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { DECLINES } from '../../dev/fake-rail/charges.js';
import type { TerminalSale } from '../../dev/fake-rail/fake-rail.js';
import { LedgerService } from '../../src/ledger/ledger.service.js';
import { ledgerEntries } from '../../src/ledger/ledger.tables.js';
import { calculateFee } from '../../src/pricing/fees.js';
import type { TestMember } from '../support/accounts.js';
import { createLocation, createShippedTerminal, updateBusiness } from '../support/in-store.js';
import { getBalances } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const AMOUNT_MINOR = 1_250_000;
const NET_MINOR = AMOUNT_MINOR - calculateFee('in_person_payment', AMOUNT_MINOR, 'NGN');

function takeSale(terminalSerial: string, overrides: Partial<TerminalSale> = {}) {
  const sale = { terminalSerial, amountMinor: AMOUNT_MINOR, currency: 'NGN' } as const;
  return server.rail.takeTerminalPayment({ ...sale, ...overrides });
}

async function createActiveTerminal() {
  const terminal = await createShippedTerminal(server);
  await terminal.owner.api.post('/terminals/activate', { serial: terminal.serial }).expect(200);
  return terminal;
}

async function listPayments(member: TestMember, query = {}) {
  return (await member.api.get('/transactions', query).expect(200)).body.items;
}

describe('a terminal sale', () => {
  it('is credited net of its fee and counts toward the terminal’s location', async () => {
    const { owner, serial, locationId, terminalId } = await createActiveTerminal();

    await takeSale(serial);

    expect((await getBalances(server, owner)).pending).toBe(NET_MINOR);
    expect(await listPayments(owner, { locationId })).toMatchObject([
      { status: 'success', source: 'pos', sourceId: terminalId, amountMinor: AMOUNT_MINOR },
    ]);
  });

  it('is credited once from ten concurrent deliveries', async () => {
    const { owner, serial } = await createActiveTerminal();
    const providerRef = randomUUID();

    await Promise.all(Array.from({ length: 10 }, () => takeSale(serial, { providerRef })));

    expect((await getBalances(server, owner)).pending).toBe(NET_MINOR);
    expect(await listPayments(owner)).toHaveLength(1);
  });

  it('is credited by the redelivery after a crash between storing and crediting', async () => {
    const { owner, serial } = await createActiveTerminal();
    const providerRef = randomUUID();
    vi.spyOn(server.app.get(LedgerService), 'post').mockRejectedValueOnce(new Error('Crash'));
    await expect(takeSale(serial, { providerRef })).rejects.toThrow('500');

    await takeSale(serial, { providerRef });

    expect((await getBalances(server, owner)).pending).toBe(NET_MINOR);
    expect(await listPayments(owner)).toMatchObject([{ status: 'success' }]);
  });

  it('shows as failed, with its code, if it was declined', async () => {
    const { owner, serial } = await createActiveTerminal();

    await takeSale(serial, { failure: DECLINES['51'] });

    expect(await listPayments(owner)).toMatchObject([{ status: 'failed', failureCode: '51' }]);
    expect((await getBalances(server, owner)).pending).toBe(0);
  });

  it.each([
    ['before', [DECLINES['05'], null]],
    ['after', [null, DECLINES['05']]],
  ])('is credited if a decline with its reference arrives %s it', async (_order, failures) => {
    const { owner, serial } = await createActiveTerminal();
    const providerRef = randomUUID();

    for (const failure of failures) {
      await takeSale(serial, { providerRef, failure });
    }

    expect(await listPayments(owner)).toMatchObject([{ status: 'success' }]);
  });

  it('is credited before the terminal is activated', async () => {
    const { owner, serial } = await createShippedTerminal(server);

    await takeSale(serial);

    expect((await getBalances(server, owner)).pending).toBe(NET_MINOR);
  });

  it('goes to suspense if the business is deleted', async () => {
    const { owner, serial } = await createActiveTerminal();
    await updateBusiness(server, owner, { deletedAt: server.clock.now() });

    await takeSale(serial);

    const entries = await server.db
      .select()
      .from(ledgerEntries)
      .where(
        and(eq(ledgerEntries.businessId, owner.business.id), eq(ledgerEntries.account, 'suspense')),
      );
    expect(entries).toMatchObject([{ amountMinor: AMOUNT_MINOR }]);
  });

  it('is refused for an unknown serial, so that the provider redelivers it', async () => {
    await expect(takeSale('TW-0000-0000')).rejects.toThrow('answered with 404');
  });

  it('keeps its location when the terminal moves', async () => {
    const { owner, serial, locationId, terminalId } = await createActiveTerminal();
    const newLocationId = await createLocation(owner, 'Ikeja kiosk');
    await takeSale(serial, { amountMinor: 1000 });

    await owner.api.put(`/terminals/${terminalId}/location`, { locationId: newLocationId });
    await takeSale(serial, { amountMinor: 2000 });

    expect(await listPayments(owner)).toMatchObject([
      { amountMinor: 2000, locationId: newLocationId },
      { amountMinor: 1000, locationId },
    ]);
  });
});
