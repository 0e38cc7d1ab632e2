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

/** No request nests this deeply. The hash is taken before validation, so the recursion needs a bound. */
const MAX_PAYLOAD_DEPTH = 10;

/** Orders the properties of `value` by name and drops each `pin`. */
function normalizePayload(value: unknown, depth: number): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (depth > MAX_PAYLOAD_DEPTH) {
    throw new Problem(400, 'malformed_request', 'We couldn’t read that request.');
  }
  return Object.entries(value)
    .filter(([name]) => name !== 'pin')
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([name, child]) => [name, normalizePayload(child, depth + 1)]);
}

/** Hashes `payload` independently of its property order, and without any `pin` property. */
export function hashPayload(payload: object): string {
  return hashSha256(JSON.stringify(normalizePayload(payload, 0)));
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
