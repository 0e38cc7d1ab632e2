import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { confirmImport, listCustomerDetails, previewImport } from '../support/customer-imports.js';
import { createCustomer } from '../support/invoices.js';
import { listAuditEvents } from '../support/team.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });

const HEADER = 'Name,Email,Phone';
const FILE = `${HEADER}\nAda Obi,ada@example.com,0803 555 0141\nAda,ADA@example.com,\nBola,bola,\nChidi,,`;
const ADA = { name: 'Ada Obi', email: 'ada@example.com', phone: '08035550141' };

describe('duplicates', () => {
  it.each([
    ['A. Obi,Ada@Example.com,', 'email'],
    ['ada obi,other@example.com,+2348035550141', 'name and phone number'],
    ['A. Obi,,803 555 0141', 'phone number'],
    ['ADA OBI,,', 'name'],
  ])('skips %s by its %s', async (row, matchKind) => {
    const owner = await createOwner(server);
    await createCustomer(owner, ADA);

    const { body } = await previewImport(owner, `${HEADER}\n${row}`);

    expect(body.duplicateRows).toMatchObject([
      { rowNumber: 2, reason: `Same ${matchKind} as your customer Ada Obi.` },
    ]);
  });

  it('adds a namesake with another email', async () => {
    const owner = await createOwner(server);
    await createCustomer(owner, ADA);

    expect(
      (await previewImport(owner, `${HEADER}\nAda Obi,obi@example.com,`)).body.addedCount,
    ).toBe(1);
  });

  it('names the earlier row', async () => {
    const { body } = await previewImport(await createOwner(server), FILE);

    expect(body.duplicateRows).toEqual([
      { rowNumber: 3, name: 'Ada', reason: 'Same email as row 2.' },
    ]);
  });

  it('ignores another business’s customers', async () => {
    await createCustomer(await createOwner(server), ADA);

    expect((await previewImport(await createOwner(server), FILE)).body.addedCount).toBe(2);
  });
});

it('adds no customer in a preview', async () => {
  const owner = await createOwner(server);

  await previewImport(owner, FILE).expect(200);

  expect(await listCustomerDetails(owner)).toEqual([]);
});

describe('a confirmation', () => {
  it('adds the new customers only', async () => {
    const owner = await createOwner(server);

    const { body } = await confirmImport(owner, FILE);

    expect(body).toEqual({ addedCount: 2, duplicateCount: 1, rejectedCount: 1 });
    expect(await listCustomerDetails(owner)).toEqual([
      { ...ADA, phone: '+2348035550141', country: 'NG' },
      { name: 'Chidi', email: null, phone: null, country: 'NG' },
    ]);
  });

  it('is recorded in the audit log', async () => {
    const owner = await createOwner(server);

    await confirmImport(owner, FILE);

    expect((await listAuditEvents(owner))[0].summary).toBe('Imported 2 customers');
  });

  it('returns its first result when repeated', async () => {
    const [owner, id] = [await createOwner(server), randomUUID()];
    const first = await confirmImport(owner, FILE, id);

    expect((await confirmImport(owner, FILE, id)).body).toEqual(first.body);
  });

  it('refuses another file under the same id', async () => {
    const [owner, id] = [await createOwner(server), randomUUID()];
    await confirmImport(owner, FILE, id);

    await confirmImport(owner, 'Name\nDayo', id).expect(422);
  });

  it('adds each customer once when three run concurrently', async () => {
    const owner = await createOwner(server);

    await Promise.all([1, 2, 3].map(() => confirmImport(owner, FILE).expect(200)));

    expect(await listCustomerDetails(owner)).toHaveLength(2);
  });

  it('adds nobody if its last write fails', async () => {
    const owner = await createOwner(server);
    await server.db.execute(
      sql`alter table audit_events add constraint refuse_all check (false) not valid`,
    );
    onTestFinished(async () => {
      await server.db.execute(sql`alter table audit_events drop constraint refuse_all`);
    });

    await confirmImport(owner, FILE).expect(500);

    expect(await listCustomerDetails(owner)).toEqual([]);
  });

  it('accepts 10,000 rows', async () => {
    const rows = Array.from(
      { length: 10_000 },
      (_, index) => `Customer ${index},c${index}@example.com,`,
    );

    const { body } = await confirmImport(await createOwner(server), [HEADER, ...rows].join('\n'));

    expect(body.addedCount).toBe(10_000);
  });
});

it('imports an export as the same customers', async () => {
  const [source, target] = [await createOwner(server), await createOwner(server)];
  for (const customer of [
    { ...ADA, name: 'Ọláyínká Ṣóbọ̀wálé' },
    { ...ADA, name: 'Obi; Sons, "Ltd"' },
    { name: '=2+3', email: null, country: 'NA' },
    { name: 'Total Energies', email: null, phone: '+233241234567', country: 'GB' },
  ]) {
    await createCustomer(source, customer);
  }
  const { text } = await source.api.get('/exports/customers').expect(200);

  await confirmImport(target, text).expect(200);

  expect(await listCustomerDetails(target)).toEqual(await listCustomerDetails(source));
});

describe('the body limit', () => {
  it('applies only after the session is checked', async () => {
    const { business } = await createOwner(server);

    await server.api
      .send('post', `/v1/businesses/${business.id}/customer-imports`)
      .type('json')
      .send('{')
      .expect(401);
  });

  it('stays low on other routes', async () => {
    const owner = await createOwner(server);

    await owner.api.post('/customers', { name: 'a'.repeat(300_000) }).expect(413);
  });
});
