import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { validate as isUuid } from 'uuid';
import type { Caller, Member } from '../common/caller.js';
import { Problem } from '../common/problem.js';
import { ACCESS_RULE, getRequest, type AccessRule } from '../common/route.decorators.js';
import { Database } from '../database/database.js';
import { findMember } from './find-member.js';
import { requireCaller } from './require-caller.js';
import { SessionsService } from './sessions.service.js';

/** Runs before every route, and refuses one that declares no access rule. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly database: Database,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.get<AccessRule | undefined>(ACCESS_RULE, context.getHandler());
    if (!rule) {
      throw Problem.forbidden();
    }
    if (rule.level === 'public') {
      return true;
    }
    const request = getRequest(context);
    request.caller = await requireCaller(this.sessions, request);
    if (rule.level === 'session') {
      return true;
    }
    const member = await this.requireMember(request, request.caller);
    if (
      rule.level === 'permission' &&
      !rule.anyOf.some((name) => member.permissions.includes(name))
    ) {
      throw Problem.forbidden();
    }
    request.member = member;
    return true;
  }

  private async requireMember(request: FastifyRequest, caller: Caller): Promise<Member> {
    const { businessId } = request.params as { businessId: string };
    const member =
      isUuid(businessId) && (await findMember(this.database.db, businessId, caller.userId));
    if (!member) {
      throw new Problem(404, 'business_not_found', 'You don’t have access to this business.');
    }
    return member;
  }
}
