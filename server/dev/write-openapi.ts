import { writeFileSync } from 'node:fs';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { SystemClock } from '../src/common/clock.js';
import { createLogger } from '../src/common/logger.js';
import { loadDevConfig } from './dev-config.js';

const rootModule = AppModule.forRoot({
  config: loadDevConfig(),
  logger: createLogger('silent'),
  clock: new SystemClock(),
  paymentRail: null,
});
// Preview mode builds the module graph without instantiating providers, so it needs no database.
const app = await NestFactory.create(rootModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});
const description = new DocumentBuilder()
  .setTitle('Tillwell API')
  .setVersion('1')
  .addBearerAuth()
  .build();
const document = SwaggerModule.createDocument(app, description, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
