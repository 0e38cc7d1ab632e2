import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { Problem, type FieldError } from './problem.js';

const MAX_FIELD_ERROR_COUNT = 50;

/** Supplies the user's message for an issue whose schema declares none. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'This is required.';
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string'
      ? `Use at most ${issue.maximum} characters.`
      : `The most allowed is ${issue.maximum}.`;
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'string'
      ? `Use at least ${issue.minimum} characters.`
      : `The least allowed is ${issue.minimum}.`;
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return 'Use a whole number.';
  }
  return issue.code === 'invalid_value' ? 'Choose one of the options.' : 'This isn’t valid.';
}

/** PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb. */
function findUnstorableText(value: unknown, path: string[]): FieldError[] {
  if (typeof value === 'string') {
    const isStorable = value.isWellFormed() && !value.includes('\0');
    const message = 'This contains a character that we can’t save.';
    return isStorable ? [] : [{ field: path.join('.'), message }];
  }
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => findUnstorableText(child, [...path, key]));
}

/** Parses untrusted `input`, or throws a 422 problem with an error for each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  const errors = result.success
    ? findUnstorableText(result.data, [])
    : result.error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
  if (result.success && errors.length === 0) {
    return result.data;
  }
  throw Problem.invalidFields(errors.slice(0, MAX_FIELD_ERROR_COUNT));
}

/** Applies the schema of `@Body({ schema })` and `@Query({ schema })` parameters. */
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { schema }: ArgumentMetadata): unknown {
    return schema instanceof z.ZodType ? parseInput(schema, value) : value;
  }
}
