import type { FastifyRequest } from 'fastify';
import type { Caller } from '../common/caller.js';
import { Problem } from '../common/problem.js';
import type { SessionsService } from './sessions.service.js';

export async function requireCaller(
  sessions: SessionsService,
  request: FastifyRequest,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && (await sessions.findCaller(token));
  if (!caller) {
    throw new Problem(401, 'session_expired', 'Your session has ended. Please sign in again.');
  }
  return caller;
}
