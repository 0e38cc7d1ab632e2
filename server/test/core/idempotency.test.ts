import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import type { Subject } from '../../src/common/subject.js';
import { IdempotencyService } from '../../src/idempotency/idempotency.service.js';
import { hashPayload } from '../../src/idempotency/idempotent-request.js';
import { createOwner, type TestMember } from '../support/accounts.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const KEY = 'key-00000001';

async function createSubject(): Promise<Subject> {
  return { type: 'transfer', id: randomUUID() };
}

function runOnce({ business }: TestMember, commit = createSubject, requestHash = 'hash') {
  return server.app
    .get(IdempotencyService)
    .runOnce(business.id, { key: KEY, requestHash }, { prepare: async () => {}, commit });
}

it('runs ten concurrent requests with one key once', async () => {
  const owner = await createOwner(server);
  const commit = vi.fn(createSubject);

  await Promise.all(Array.from({ length: 10 }, () => runOnce(owner, commit)));

  expect(commit).toHaveBeenCalledTimes(1);
});

it('returns the first subject to a replay', async () => {
  const owner = await createOwner(server);

  expect(await runOnce(owner)).toEqual(await runOnce(owner));
});

it('refuses the key with a changed payload', async () => {
  const owner = await createOwner(server);
  await runOnce(owner);

  await expect(runOnce(owner, createSubject, 'other hash')).rejects.toMatchObject({ status: 422 });
});

it('leaves the key unused after a refusal', async () => {
  const owner = await createOwner(server);
  await expect(runOnce(owner, () => Promise.reject(new Error('refused')))).rejects.toThrow(
    'refused',
  );

  await expect(runOnce(owner)).resolves.toMatchObject({ type: 'transfer' });
});

it('scopes a key to its business', async () => {
  expect(await runOnce(await createOwner(server))).not.toEqual(
    await runOnce(await createOwner(server)),
  );
});

it('resolves a used key to its subject', async () => {
  const owner = await createOwner(server);
  const subject = await runOnce(owner);

  const { body } = await owner.api.post(`/idempotency-keys/${KEY}/resolve`);

  expect(body).toEqual({ status: 'completed', subject });
});

it('refuses a request that arrives after its key was resolved', async () => {
  const owner = await createOwner(server);
  await owner.api.post(`/idempotency-keys/${KEY}/resolve`).expect(200, { status: 'voided' });

  await expect(runOnce(owner)).rejects.toMatchObject({ code: 'idempotency_key_voided' });
});

it('hashes a payload without its PIN or property order', () => {
  expect(hashPayload({ a: 1, b: 2, pin: '1111' })).toBe(hashPayload({ pin: '2222', b: 2, a: 1 }));
});
