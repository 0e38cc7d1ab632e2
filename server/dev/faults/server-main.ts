import { once } from 'node:events';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../../src/app.module.js';
import { createLogger } from '../../src/common/logger.js';
import { createApi } from '../../src/create-api.js';
import { JobsService } from '../../src/jobs/jobs.service.js';
import { AdjustableClock } from '../clocks.js';
import { loadDevConfig } from '../dev-config.js';
import { FakeRail } from '../fake-rail/fake-rail.js';
import { Random } from './random.js';
import type { SharedState } from './server-process.js';
import { UnreliableRail } from './unreliable-rail.js';

// The entry point of a child process. Its arguments are its role and its seed.

const [role, seed = ''] = process.argv.slice(2);
const config = loadDevConfig();
const clock = new AdjustableClock('running');
const paymentRail = new UnreliableRail(new FakeRail(config.DATABASE_URL), new Random(seed));
const dependencies = { config, logger: createLogger(config.LOG_LEVEL), clock, paymentRail };

process.on('disconnect', () => process.exit(1));
process.on('message', ({ clockOffsetMs, isRailFaulty }: SharedState) => {
  clock.setTime(new Date(Date.now() + clockOffsetMs));
  paymentRail.isFaulty = isRailFaulty;
});
await once(process, 'message');

if (role === 'api') {
  const app = await createApi(dependencies);
  await app.listen(config.PORT, config.HOST);
} else {
  const app = await NestFactory.createApplicationContext(AppModule.forRoot(dependencies), {
    logger: ['error', 'warn'],
  });
  await app.get(JobsService).startWorker();
}
process.send?.('ready');
