import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Problem } from '../common/problem.js';
import { getRequest } from '../common/route.decorators.js';
import { buildPayPath, PAY_PATH_PREFIXES, type OnlineSource } from '../payments/pay-url.js';
import type { PayAddress } from './payable.js';

export const ONLINE_SOURCES = Object.keys(PAY_PATH_PREFIXES) as OnlineSource[];

/** Returns the source whose pay URLs `url` lies below, if any. */
export function findUrlSource(url: string): OnlineSource | undefined {
  const [, prefix] = url.split(/[/?]/);
  return ONLINE_SOURCES.find((source) => PAY_PATH_PREFIXES[source] === prefix);
}

export function getPayPath({ source, token }: PayAddress): string {
  return buildPayPath(source, token);
}

export function getAttemptPath(address: PayAddress, paymentId: string): string {
  return `${getPayPath(address)}/payments/${paymentId}`;
}

/** Reads the `PayAddress` of a route with a `:token` parameter. */
export const CurrentPayAddress = createParamDecorator(
  (_data: unknown, context: ExecutionContext): PayAddress => {
    const { url, params } = getRequest(context);
    const source = findUrlSource(url);
    // Messaging apps include the punctuation that follows a URL in the link.
    const token = /^([\w-]+)[.,;:!)]*$/.exec((params as { token: string }).token)?.[1];
    if (!source || !token) {
      throw Problem.notFound('link');
    }
    return { source, token };
  },
);
