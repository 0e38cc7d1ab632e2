import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TerminalFulfilmentService } from '../../src/terminals/terminal-fulfilment.service.js';
import { createOwner, PASSWORD, type TestMember } from '../support/accounts.js';
import {
  createShippedTerminal,
  createShop,
  createTerminalRequest,
  requestTerminals,
  updateBusiness,
} from '../support/in-store.js';
import { runOperatorCommand } from '../support/operator.js';
import { START_TIME, startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const fulfilment = server.app.get(TerminalFulfilmentService);

async function listTerminals(member: TestMember) {
  return (await member.api.get('/terminals').expect(200)).body.items;
}

describe('requesting terminals', () => {
  it.each([
    ['verification_not_submitted', { kycStatus: 'pending' }],
    ['verification_in_review', { kycStatus: 'pending', kycSubmittedAt: new Date(START_TIME) }],
    ['verification_rejected', { kycStatus: 'rejected' }],
    ['country_not_approved', { country: 'FR' }],
  ] as const)('publishes and enforces the reason %s', async (expectedCode, changes) => {
    const { owner, locationId } = await createShop(server);
    await updateBusiness(server, owner, changes);

    const { body: eligibility } = await owner.api.get('/terminal-eligibility');
    const { body: problem } = await requestTerminals(owner, locationId).expect(409);

    expect([eligibility.ineligibility.code, problem.code]).toEqual([expectedCode, expectedCode]);
  });

  it('creates one terminal for each unit', async () => {
    const { owner } = await createTerminalRequest(server, 2);

    const terminal = { status: 'requested', locationName: 'Lekki shop', requestedAt: START_TIME };
    expect(await listTerminals(owner)).toMatchObject([terminal, terminal]);
  });

  it('erases the delivery address when the business is deleted', async () => {
    const { owner, requestId } = await createTerminalRequest(server);

    await owner.api.post('/deletion', { password: PASSWORD });

    expect((await fulfilment.getRequest(requestId)).deliveryAddress).toBe('');
  });

  it('ignores a repeat with the same id', async () => {
    const { owner, locationId } = await createShop(server);
    const id = randomUUID();

    await Promise.all([1, 2].map(() => requestTerminals(owner, locationId, { id }).expect(200)));

    expect(await listTerminals(owner)).toHaveLength(1);
  });

  it.each([
    ['quantity', 0],
    ['quantity', 11],
    ['deliveryAddress', ' '],
    ['locationId', randomUUID()],
  ])('rejects the %s %j at its field', async (field, value) => {
    const { owner, locationId } = await createShop(server);

    const { body } = await requestTerminals(owner, locationId, { [field]: value }).expect(422);

    expect(body.errors).toMatchObject([{ field }]);
  });
});

describe('the operator’s decisions', () => {
  it('lists, approves and ships a request from the command line', async () => {
    const { owner, requestId } = await createTerminalRequest(server, 2);

    const { stdout } = await runOperatorCommand(server, 'terminals:list');
    await runOperatorCommand(server, 'terminals:approve', requestId);
    await runOperatorCommand(server, 'terminals:ship', requestId, 'TW-AA-1001', 'TW-AA-1002');

    expect(stdout).toContain(requestId);
    expect(await listTerminals(owner)).toMatchObject([
      { status: 'shipped', serialSuffix: '1001' },
      { status: 'shipped', serialSuffix: '1002' },
    ]);
  });

  it('shows the merchant the reason for a rejection', async () => {
    const { owner, requestId } = await createTerminalRequest(server);
    const rejectionReason = 'We don’t deliver to that address.';

    await runOperatorCommand(server, 'terminals:reject', requestId, '--reason', rejectionReason);

    expect(await listTerminals(owner)).toMatchObject([{ status: 'rejected', rejectionReason }]);
  });

  it('emails the merchant a decision', async () => {
    const { owner, requestId } = await createTerminalRequest(server);

    await fulfilment.approveRequest(requestId);

    expect(await server.readMail(owner.email)).toMatchObject([
      { subject: 'Your terminal request was approved' },
    ]);
  });

  it('refuses to ship before approval', async () => {
    const { requestId } = await createTerminalRequest(server);

    await expect(fulfilment.shipRequest(requestId, ['TW-BB-1001'])).rejects.toThrow(
      'A request with status requested cannot be shipped.',
    );
  });

  it('refuses to approve once verification is withdrawn', async () => {
    const { owner, requestId } = await createTerminalRequest(server);
    await updateBusiness(server, owner, { kycStatus: 'rejected' });

    await expect(fulfilment.approveRequest(requestId)).rejects.toMatchObject({
      code: 'verification_rejected',
    });
  });

  it.each([
    ['too few serials', ['TW-CC-1001'], 'needs 2 serials'],
    ['a repeated serial', ['TW-CC-1001', 'twcc1001'], 'Another terminal has the serial'],
  ])('ships nothing with %s', async (_description, serials, expectedMessage) => {
    const { requestId } = await createTerminalRequest(server, 2);
    await fulfilment.approveRequest(requestId);

    await expect(fulfilment.shipRequest(requestId, serials)).rejects.toThrow(expectedMessage);

    expect((await fulfilment.getRequest(requestId)).status).toBe('approved');
  });
});

describe('activating a terminal', () => {
  it('withholds the serial until then', async () => {
    const { owner } = await createShippedTerminal(server);

    expect(await listTerminals(owner)).toMatchObject([{ serial: null }]);
  });

  it('accepts the serial in lower case with spaces for dashes', async () => {
    const { owner, serial } = await createShippedTerminal(server);

    const { body } = await owner.api.post('/terminals/activate', {
      serial: ` ${serial.toLowerCase().replaceAll('-', ' ')} `,
    });

    expect(body).toMatchObject({ status: 'active', serial });
  });

  it('keeps the first activation time on a repeat', async () => {
    const { owner, serial } = await createShippedTerminal(server);
    await owner.api.post('/terminals/activate', { serial });
    server.clock.advanceTime({ minutes: 5 });

    const { body } = await owner.api.post('/terminals/activate', { serial }).expect(200);

    expect(body.activatedAt).toBe(START_TIME);
  });

  it('treats another business’s serial as unknown', async () => {
    const { serial } = await createShippedTerminal(server);
    const otherOwner = await createOwner(server);

    const { body } = await otherOwner.api.post('/terminals/activate', { serial }).expect(422);

    expect(body.code).toBe('serial_unknown');
  });
});
