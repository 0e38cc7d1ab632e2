import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

export type { Logger };

/** Injection token of the pino {@link Logger}. */
export const LOGGER = Symbol('LOGGER');

interface ErrorDescription {
  type: string;
  message: string;
  stack: string;
}

/**
 * Describes `error` without personal data. Drizzle's message lists the query parameters, and SMTP
 * errors quote recipient addresses.
 */
export function describeError(error: unknown): ErrorDescription {
  if (error instanceof DrizzleQueryError) {
    return describeError(error.cause);
  }
  if (!(error instanceof Error)) {
    return { type: typeof error, message: 'A non-Error value was thrown', stack: '' };
  }
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return {
    type: error.name,
    message: error.message.replace(/\S+@\S+/g, '[email]'),
    stack: frames.join('\n'),
  };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: describeError } });
}
