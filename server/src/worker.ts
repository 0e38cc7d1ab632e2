import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module.js';
import { JobsService } from './jobs/jobs.service.js';
import { createProductionDependencies } from './production-dependencies.js';

const dependencies = createProductionDependencies();
const app = await NestFactory.createApplicationContext(AppModule.forRoot(dependencies), {
  logger: ['error', 'warn'],
});
app.enableShutdownHooks();
await app.get(JobsService).startWorker();
dependencies.logger.info('Worker started');
