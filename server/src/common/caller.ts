import type { CurrencyCode } from './currencies.js';
import type { Permission } from './permissions.js';

/** The business fields that most operations need. */
export interface BusinessContext {
  id: string;
  name: string;
  country: string;
  baseCurrency: CurrencyCode;
  timeZone: string;
}

export interface Caller {
  userId: string;
  sessionId: string;
}

/** A user who acts in one business, with the permissions of their role at this request. */
export interface Member {
  userId: string;
  business: BusinessContext;
  permissions: readonly Permission[];
}

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
    member?: Member;
  }
}
