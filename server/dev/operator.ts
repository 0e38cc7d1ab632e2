import { AppModule } from '../src/app.module.js';
import { SystemClock } from '../src/common/clock.js';
import { createLogger } from '../src/common/logger.js';
import { runOperator } from '../src/operator/run-operator.js';
import { loadDevConfig } from './dev-config.js';

const config = loadDevConfig();
const logger = createLogger(config.LOG_LEVEL);
await runOperator(
  AppModule.forRoot({ config, logger, clock: new SystemClock(), paymentRail: null }),
);
