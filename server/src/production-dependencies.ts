import { SystemClock } from './common/clock.js';
import { createLogger } from './common/logger.js';
import { loadConfig } from './config/config.js';
import type { Dependencies } from './platform.module.js';

export function createProductionDependencies(): Dependencies {
  const config = loadConfig(process.env);
  return {
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: new SystemClock(),
    // An acquirer's adapter goes here. Without one, rail features answer 503 `rail_unavailable`.
    paymentRail: null,
  };
}
