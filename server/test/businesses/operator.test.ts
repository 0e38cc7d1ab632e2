import { expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { createOwnerInReview, getVerification } from '../support/businesses.js';
import { runOperatorCommand } from '../support/operator.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

it('lists only the businesses in the given state', async () => {
  const [submitter, otherOwner] = await Promise.all([
    createOwnerInReview(server),
    createOwner(server),
  ]);

  const { stdout } = await runOperatorCommand(server, 'list', '--state', 'in_review');

  expect(stdout).toContain(submitter.business.id);
  expect(stdout).not.toContain(otherOwner.business.id);
});

it('verifies a business by its handle', async () => {
  const owner = await createOwnerInReview(server);

  const { exitCode } = await runOperatorCommand(server, 'verify', owner.business.handle);

  expect(exitCode).toBe(0);
  expect((await getVerification(owner)).state).toBe('verified');
});

it('rejects a business with a reason that the owner sees', async () => {
  const owner = await createOwnerInReview(server);

  await runOperatorCommand(server, 'reject', owner.business.id, '--reason', 'The number is wrong.');

  expect(await getVerification(owner)).toMatchObject({
    state: 'rejected',
    rejectionReason: 'The number is wrong.',
  });
});

it('refuses a blank reason', async () => {
  const owner = await createOwnerInReview(server);

  const { exitCode, stderr } = await runOperatorCommand(
    server,
    'reject',
    owner.business.id,
    '--reason',
    ' ',
  );

  expect(exitCode).toBe(1);
  expect(stderr).toContain('Give the reason');
});

it('marks an agent', async () => {
  const owner = await createOwner(server);

  await runOperatorCommand(server, 'mark-agent', owner.business.handle);

  expect((await owner.rootApi.get('/v1/me')).body.businesses[0].isAgent).toBe(true);
});

it('exits with 1 and one line for an unknown business', async () => {
  expect(await runOperatorCommand(server, 'verify', 'no-such-handle')).toMatchObject({
    exitCode: 1,
    stderr: 'We couldn’t find that business.\n',
  });
});
