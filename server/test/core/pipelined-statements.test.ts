import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { getDatabaseError, type DbTransaction } from '../../src/database/database.js';
import { definePipelinedStatement } from '../../src/database/statement.js';
import { startTestServer } from '../support/test-server.js';

const UNIQUE_VIOLATION = '23505';

const server = await startTestServer();
await server.db.execute(sql`create table numbers (value integer primary key)`);
beforeEach(() => server.db.execute(sql`delete from numbers`));

const insertNumber = definePipelinedStatement('insert_number', 'insert into numbers values ($1)');

async function countNumbers(executor = server.db) {
  return (await executor.execute(sql`select from numbers`)).rowCount;
}

async function insertDuplicate(tx: DbTransaction) {
  insertNumber(tx, [1]);
  insertNumber(tx, [1]);
}

test('a later statement of the transaction sees a pipelined write', async () => {
  const rowCount = await server.database.runInTransaction((tx) => {
    insertNumber(tx, [1]);
    return countNumbers(tx);
  });

  expect(rowCount).toBe(1);
});

test('a pipelined statement that fails just before the commit rolls back and throws', async () => {
  await expect(server.database.runInTransaction(insertDuplicate)).rejects.toMatchObject({
    code: UNIQUE_VIOLATION,
  });
  expect(await countNumbers()).toBe(0);
});

test('the error of a pipelined statement replaces that of the statements after it', async () => {
  const error = await server.database
    .runInTransaction((tx) => insertDuplicate(tx).then(() => countNumbers(tx)))
    .catch(getDatabaseError);

  expect(error).toMatchObject({ code: UNIQUE_VIOLATION });
});

test('a failed pipelined statement does not affect the next transaction', async () => {
  await server.database.runInTransaction(insertDuplicate).catch(() => {});

  await server.database.runInTransaction(async (tx) => insertNumber(tx, [2]));

  expect(await countNumbers()).toBe(1);
});
