import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { memberships } from '../../src/access/access.tables.js';
import { BUILT_IN_ROLES } from '../../src/access/built-in-roles.js';
import { deletionRequests } from '../../src/deletion/deletion.tables.js';
import { ledgerEntries } from '../../src/ledger/ledger.tables.js';
import {
  addMember,
  createEmail,
  createOwner,
  createUser,
  PASSWORD,
  type TestMember,
  type TestUser,
} from '../support/accounts.js';
import { createSignUp, createWrongCode, readCode, readSubjects, signIn } from '../support/auth.js';
import { createSentInvoice, getInvoice } from '../support/invoices.js';
import { fundWallet, receivePayment } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function requestCode(user: TestUser) {
  await user.rootApi.post('/v1/me/deletion-code', { password: PASSWORD }).expect(204);
  return readCode(server, user.email);
}

function submitCode(user: TestUser, code: string) {
  return user.rootApi.post('/v1/me/deletion-request', { code });
}

async function requestDeletion(user: TestUser) {
  await submitCode(user, await requestCode(user)).expect(204);
}

function inviteViewer(member: TestMember, email: string) {
  return member.api.post('/invitations', { email, roleId: BUILT_IN_ROLES.viewer.id }).expect(200);
}

/** Returns each table of any schema, the job queue included, that has a row containing `text`. */
async function listTablesContaining(text: string) {
  const { rows: tables } = await server.db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await server.db.execute(
      sql`select 1 from ${sql.raw(name)} as row where row::text ilike ${`%${text}%`} limit 1`,
    );
    if (rowCount) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

describe('requesting deletion', () => {
  it('sends no code for a wrong password', async () => {
    const user = await createUser(server);

    await user.rootApi.post('/v1/me/deletion-code', { password: 'wrong' }).expect(422);

    expect(await readSubjects(server, user.email)).toEqual([]);
  });

  it('keeps the account after a wrong code', async () => {
    const user = await createUser(server);

    await submitCode(user, createWrongCode(await requestCode(user))).expect(422);

    await user.rootApi.get('/v1/me').expect(200);
  });

  it('ends the sessions and refuses a new one before the job has run', async () => {
    const user = await createUser(server);

    await requestDeletion(user);

    await user.rootApi.get('/v1/me').expect(401);
    await server.api
      .post('/v1/auth/sign-in', { email: user.email, password: PASSWORD })
      .expect(422);
  });

  it('removes the user from their teams', async () => {
    const owner = await createOwner(server);

    await requestDeletion(await addMember(server, owner, 'finance'));

    expect((await owner.api.get('/team').expect(200)).body.members).toHaveLength(1);
  });

  it('names the business of a last owner as the blocker', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.rootApi.get('/v1/me/deletion-blockers').expect(200);

    expect(body.businesses).toEqual([{ id: owner.business.id, name: 'Okafor Textiles' }]);
  });

  it('is refused for a last owner', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.rootApi
      .post('/v1/me/deletion-code', { password: PASSWORD })
      .expect(409);

    expect(body.code).toBe('last_owner');
  });

  it('leaves one owner when both owners request it concurrently', async () => {
    const firstOwner = await createOwner(server);
    const secondOwner = await addMember(server, firstOwner, 'owner');
    const [firstCode, secondCode] = [await requestCode(firstOwner), await requestCode(secondOwner)];

    await Promise.all([submitCode(firstOwner, firstCode), submitCode(secondOwner, secondCode)]);

    const rows = await server.db
      .select()
      .from(memberships)
      .where(eq(memberships.businessId, firstOwner.business.id));
    expect(rows.map(({ status }) => status).sort()).toEqual(['active', 'removed']);
  });
});

describe('carrying out a deletion', () => {
  it('marks the stored request as done', async () => {
    const user = await createUser(server);
    await requestDeletion(user);

    await server.runDueWork();

    expect(
      await server.db
        .select()
        .from(deletionRequests)
        .where(eq(deletionRequests.userId, user.userId)),
    ).toMatchObject([{ status: 'done' }]);
  });

  it('emails a receipt and one confirmation, even with two workers', async () => {
    const user = await createUser(server);
    await requestDeletion(user);

    await Promise.all([server.runDueWork(), server.runDueWork()]);

    expect((await readSubjects(server, user.email)).sort().slice(1)).toEqual([
      'We’ve received your deletion request',
      'Your Tillwell account has been deleted',
    ]);
  });

  it('leaves the email, name and phone in no table', async () => {
    const admin = await addMember(server, await createOwner(server), 'admin');
    const profile = { displayName: 'Chidinma Eze', phone: '+2348030000123' };
    await admin.rootApi.put('/v1/me/profile', profile).expect(200);
    await signIn(server, admin.email, { deviceName: 'Chidinma’s iPhone' });
    await createSentInvoice(admin);
    await receivePayment(server, admin, 500_000);
    await inviteViewer(admin, createEmail());
    await inviteViewer(await createOwner(server), admin.email);
    expect(await listTablesContaining(admin.email)).toEqual(['public.invitations', 'public.users']);
    await requestDeletion(admin);
    // The trigger keeps new jobs in the queue, so that the search covers their payloads.
    await server.db.execute(sql`
      create function hold_job() returns trigger language plpgsql as
        $$ begin new.run_at = 'infinity'; return new; end $$;
      create trigger hold_job before insert on graphile_worker._private_jobs
        for each row execute function hold_job()`);
    onTestFinished(async () => {
      await server.db.execute(sql`drop function hold_job cascade`);
    });

    await server.runDueWork();

    expect(await listTablesContaining('encryptedMail')).toContain('graphile_worker._private_jobs');
    for (const text of [admin.email, 'Chidinma', '8030000123']) {
      expect(await listTablesContaining(text), text).toEqual([]);
    }
  });

  it('leaves the ledger unchanged', async () => {
    const admin = await addMember(server, await createOwner(server), 'admin');
    await fundWallet(server, admin, 100_000);
    await receivePayment(server, admin, 500_000);
    const selectEntries = () =>
      server.db
        .select()
        .from(ledgerEntries)
        .where(eq(ledgerEntries.businessId, admin.business.id))
        .orderBy(ledgerEntries.id);
    const expectedEntries = await selectEntries();

    await requestDeletion(admin);
    await server.runDueWork();

    expect(await selectEntries()).toEqual(expectedEntries);
  });

  it('keeps the invoices that the user created', async () => {
    const owner = await createOwner(server);
    const sales = await addMember(server, owner, 'sales');
    const invoice = await createSentInvoice(sales);

    await requestDeletion(sales);
    await server.runDueWork();

    expect(await getInvoice(owner, invoice.id)).toMatchObject({
      status: 'sent',
      totalMinor: 10_000,
    });
  });

  it('frees the email for a new account', async () => {
    const user = await createUser(server);
    await requestDeletion(user);
    await server.runDueWork();
    const body = createSignUp({ email: user.email });

    await server.api.post('/v1/auth/sign-up', body).expect(204);

    await server.api
      .post('/v1/auth/sign-up/verify', { ...body, code: await readCode(server, user.email) })
      .expect(200);
  });
});
