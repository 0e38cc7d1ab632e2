import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createEmail, createOwner, PASSWORD, PIN, type TestMember } from '../support/accounts.js';
import { createLink } from '../support/checkout.js';
import { createLocation } from '../support/in-store.js';
import { createCustomer, createInvoice } from '../support/invoices.js';
import { receivePayment } from '../support/money.js';
import { buildSample, iterateMutations, OPERATIONS } from '../support/openapi.js';
import { getRoleId } from '../support/team.js';
import { startTestServer } from '../support/test-server.js';
import {
  addRecipient,
  createQuote,
  createSchedule,
  NIGERIAN_ACCOUNT,
} from '../support/transfers.js';

const server = await startTestServer({ environment: { IP_RATE_LIMIT_FACTOR: '1000' } });

/** `JSON.stringify` cannot produce this nesting, so `sendRequest` substitutes it for the marker. */
const DEEP_NESTING_MARKER = 'deeply nested array';
const DEEP_NESTING = '['.repeat(50_000) + ']'.repeat(50_000);

const BAD_DATES = ['0000-01-01', '2027-02-30', '2000-01-01', '2099-12-31', '9999-12-31'];
const BAD_IDS = ['a\0b', 'a'.repeat(2000), randomUUID().toUpperCase()];

/** Returns values of the wrong type, values beyond the limits and the limits themselves. */
function listBadValues({ type, format, maximum, maxLength = 100 }, field: string) {
  if (['', '.path', '.query'].includes(field)) {
    return [];
  }
  if (field.startsWith('.path.') || format === 'uuid') {
    return BAD_IDS;
  }
  if (format === 'date') {
    return BAD_DATES;
  }
  if (type === 'integer' || type === 'number') {
    return [-1, 0, 1.5, maximum ?? 2 ** 31, Number.MAX_SAFE_INTEGER, 1e300, 'a\0b'];
  }
  if (type === 'string') {
    // U+FDFA expands to 18 characters under Unicode normalization.
    const longestText = '\ufdfa'.repeat(Math.min(maxLength, 200));
    return [
      '',
      'a\0b',
      '\ud800',
      "%_\\'",
      'constructor',
      longestText,
      'a'.repeat(5000),
      ['a', 'b'],
    ];
  }
  return [null, 'a\0b', [], {}, DEEP_NESTING_MARKER];
}

/** Valid values and real records take a request past its other checks, to the one bad field. */
function createValueFinder(owner: TestMember) {
  const factories = {
    businessId: () => owner.business.id,
    country: () => 'NG',
    bankCode: () => NIGERIAN_ACCOUNT.bankCode,
    accountNumber: () => NIGERIAN_ACCOUNT.accountNumber,
    timeZone: () => 'Africa/Lagos',
    localTime: () => '09:00',
    phone: () => '0803 555 0141',
    networkCode: () => 'mtn',
    amountMinor: () => 10_000,
    email: createEmail,
    code: () => '123456',
    password: () => PASSWORD,
    currentPassword: () => PASSWORD,
    pin: () => PIN,
    currentPin: () => PIN,
    roleId: () => getRoleId('sales'),
    customerId: async () => (await createCustomer(owner)).id,
    invoiceId: async () => (await createInvoice(owner)).id,
    linkId: async () => (await createLink(owner)).id,
    locationId: () => createLocation(owner),
    paymentId: async () => (await receivePayment(server, owner, 100_000)).id,
    recipientId: () => addRecipient(owner),
    quoteId: async () => (await createQuote(owner, await addRecipient(owner), 10_000)).id,
    scheduleId: async () => (await createSchedule(owner, 10_000)).id,
  };
  return (name: string) => factories[name]?.();
}

function encodeText(value: unknown) {
  return encodeURIComponent(String(value).toWellFormed());
}

function sendRequest(owner: TestMember, operation, { path, query, body }) {
  const pathname = operation.path.replace(/{(\w+)}/g, (_match, name) => encodeText(path[name]));
  const queryText = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeText(item)}`))
    .join('&');
  const request = owner.rootApi
    .send(operation.method, `${pathname}?${queryText}`)
    .set('Idempotency-Key', randomUUID());
  return body === undefined
    ? request
    : request
        .type('json')
        .send(JSON.stringify(body).replace(`"${DEEP_NESTING_MARKER}"`, DEEP_NESTING));
}

it.each(OPERATIONS)('$operationId answers no bad input with a server error', async (operation) => {
  const owner = await createOwner(server);
  const validRequest = await buildSample(operation.schema, createValueFinder(owner));
  const serverErrors: string[] = [];

  for (const { field, value, sample } of iterateMutations(
    operation.schema,
    validRequest,
    listBadValues,
  )) {
    const { status } = await sendRequest(owner, operation, sample);
    if (status >= 500) {
      serverErrors.push(`${status} for ${field} = ${JSON.stringify(value).slice(0, 40)}`);
    }
  }

  expect(serverErrors).toEqual([]);
});
