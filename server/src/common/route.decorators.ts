import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  Param,
  SerializeOptions,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiBearerAuth, ApiParam, ApiResponse } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { validate as isUuid } from 'uuid';
import type { z } from 'zod';
import type { Permission } from './permissions.js';
import { Problem, problemSchema } from './problem.js';

export const BUSINESS_PATH = 'v1/businesses/:businessId';

export const ACCESS_RULE = 'accessRule';

export type AccessRule =
  | { level: 'public' }
  | { level: 'session' }
  | { level: 'member' }
  | { level: 'permission'; anyOf: Permission[] };

function declareBusinessAccess(rule: AccessRule): MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_RULE, rule),
    ApiBearerAuth(),
    ApiParam({ name: 'businessId', type: String, format: 'uuid' }),
  );
}

// Every route declares exactly one of the next four decorators. The guard refuses any other route.

export function Public(): MethodDecorator {
  return SetMetadata(ACCESS_RULE, { level: 'public' } satisfies AccessRule);
}

export function RequireSession(): MethodDecorator {
  const rule: AccessRule = { level: 'session' };
  return applyDecorators(SetMetadata(ACCESS_RULE, rule), ApiBearerAuth());
}

export function RequireMembership(): MethodDecorator {
  return declareBusinessAccess({ level: 'member' });
}

/** Admits a member who holds at least one of `anyOf`. */
export function RequirePermission(...anyOf: [Permission, ...Permission[]]): MethodDecorator {
  return declareBusinessAccess({ level: 'permission', anyOf });
}

declare module 'fastify' {
  interface FastifyContextConfig {
    maxBodyBytes?: number;
  }
}

/** Raises one route's body limit. The body is read only if the request has a valid session. */
export function AcceptLargeBody(maxBodyBytes: number): MethodDecorator {
  return RouteConfig({ maxBodyBytes });
}

const ApiProblemResponse = (): MethodDecorator =>
  ApiResponse({ status: 'default', standardSchema: problemSchema });

/** Answers 200, and serializes and documents the body with `schema`. */
export function Returns(schema: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(200),
    SerializeOptions({ schema }),
    ApiResponse({ status: 200, standardSchema: schema }),
    ApiProblemResponse(),
  );
}

/** Documents a handler that returns a `StreamableFile`. */
export function ReturnsFile(mediaType: string): MethodDecorator {
  const content = { [mediaType]: { schema: { type: 'string', format: 'binary' } } };
  return applyDecorators(ApiResponse({ status: 200, content }), ApiProblemResponse());
}

export function ReturnsNoContent(): MethodDecorator {
  return applyDecorators(HttpCode(204), ApiResponse({ status: 204 }), ApiProblemResponse());
}

export function getRequest(context: ExecutionContext): FastifyRequest {
  return context.switchToHttp().getRequest<FastifyRequest>();
}

export const CurrentCaller = createParamDecorator(
  (_data: unknown, context: ExecutionContext) => getRequest(context).caller,
);

export const CurrentMember = createParamDecorator(
  (_data: unknown, context: ExecutionContext) => getRequest(context).member,
);

/** A UUID path parameter. Any other value answers 404. */
export function IdParam(name: string): ParameterDecorator {
  return Param(name, {
    transform(value: string): string {
      if (!isUuid(value)) {
        throw Problem.notFound('record');
      }
      return value.toLowerCase();
    },
  });
}
