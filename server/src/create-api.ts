import { StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { requireCaller } from './access/require-caller.js';
import { SessionsService } from './access/sessions.service.js';
import { AppModule } from './app.module.js';
import { PageProblemFilter } from './checkout/page-problem.filter.js';
import { Problem } from './common/problem.js';
import { ValidationPipe } from './common/validation.pipe.js';
import type { Dependencies } from './platform.module.js';

const MAX_BODY_BYTES = 256 * 1024;

/** Builds the HTTP application. The caller starts it with `listen`. */
export async function createApi(dependencies: Dependencies): Promise<NestFastifyApplication> {
  const { config, logger } = dependencies;
  const problemFilter = new PageProblemFilter(logger);
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.TRUSTED_PROXIES,
    // The router rejects a malformed or overlong path before Nest's filters can run.
    frameworkErrors: (_error: Error, _request: FastifyRequest, reply: FastifyReply) =>
      problemFilter.sendProblem(reply, Problem.notFound('page')),
  });
  adapter.getInstance().addHook('onRequest', (_request, reply, done) => {
    // A phone's HTTP cache would otherwise keep financial data after sign-out.
    void reply.header('cache-control', 'no-store');
    done();
  });
  adapter.getInstance().addHook('onResponse', (request, reply, done) => {
    // The route pattern replaces the URL, which can contain pay tokens and search terms.
    const route = `${request.method} ${request.routeOptions.url ?? '(unmatched)'}`;
    const durationMs = Math.round(reply.elapsedTime);
    logger.info({ route, status: reply.statusCode, durationMs }, 'Request completed');
    done();
  });

  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(dependencies),
    adapter,
    {
      rawBody: true,
      logger: ['error', 'warn'],
    },
  );
  adapter.getInstance().addHook('onRoute', (route) => {
    if (route.config?.maxBodyBytes) {
      route.bodyLimit = route.config.maxBodyBytes;
      // Guards run after the body is parsed, so the session is also checked before it is read.
      route.onRequest = async (request) => {
        await requireCaller(app.get(SessionsService), request);
      };
    }
  });
  app.useSecurityHeaders();
  app.enableCors({
    origin: config.CORS_ORIGINS,
    methods: 'GET,POST,PUT,PATCH,DELETE',
    maxAge: 600,
  });
  app.useGlobalPipes(new ValidationPipe());
  app.useGlobalInterceptors(new StandardSchemaSerializerInterceptor(app.get(Reflector)));
  app.useGlobalFilters(problemFilter);
  return app;
}
