import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { describeError } from '../../src/common/logger.js';

it('omits query parameters from a database error', () => {
  const error = new DrizzleQueryError(
    'insert into customers',
    ['Efua Mensah'],
    new Error('connection lost'),
  );

  expect(JSON.stringify(describeError(error))).not.toContain('Efua');
});

it('masks email addresses in an error message', () => {
  const error = new Error('550 <efua@example.com> rejected');

  expect(describeError(error).message).toBe('550 [email] rejected');
});
