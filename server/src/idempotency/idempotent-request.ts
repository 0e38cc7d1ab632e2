import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { Problem } from '../common/problem.js';
import { hashSha256 } from '../common/random.js';
import { getRequest } from '../common/route.decorators.js';

export interface IdempotentRequest {
  key: string;
  requestHash: string;
}

export function parseIdempotencyKey(value: unknown): string {
  if (typeof value !== 'string' || !/^[\w-]{8,100}$/.test(value)) {
    const detail = 'Idempotency-Key is required: 8 to 100 letters, digits, hyphens or underscores.';
    throw new Problem(400, 'idempotency_key_required', detail);
  }
  return value;
}

/** Hashes `payload` independently of its property order, and without any `pin` property. */
export function hashPayload(payload: object): string {
  const json = JSON.stringify(payload, (name, value: unknown) => {
    if (name === 'pin') {
      return undefined;
    }
    const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
    return isRecord
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value;
  });
  return hashSha256(json);
}

const documentHeader: ParameterDecorator = (target, methodName = '') => {
  const descriptor = Object.getOwnPropertyDescriptor(target, methodName) ?? {};
  ApiHeader({ name: 'Idempotency-Key', required: true })(target, methodName, descriptor);
};

/** Reads the `Idempotency-Key` header of a request that moves money, as an `IdempotentRequest`. */
export const Idempotent = createParamDecorator(
  (_data: unknown, context: ExecutionContext): IdempotentRequest => {
    const { headers, method, url, body } = getRequest(context);
    return {
      key: parseIdempotencyKey(headers['idempotency-key']),
      requestHash: hashPayload({ method, url, body }),
    };
  },
  [documentHeader],
);
