import { constants, getPriority, setPriority } from 'node:os';
import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module.js';
import { JobsService } from './jobs/jobs.service.js';
import type { Dependencies } from './platform.module.js';

/** Makes this process a worker. On a saturated host it yields the CPU to the API processes. */
export async function startWorkerProcess(dependencies: Dependencies): Promise<void> {
  // A higher value is a lower priority. Only a privileged process may decrease it.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const app = await NestFactory.createApplicationContext(AppModule.forRoot(dependencies), {
    logger: ['error', 'warn'],
  });
  app.enableShutdownHooks();
  await app.get(JobsService).startWorker();
  dependencies.logger.info('Worker started');
}
