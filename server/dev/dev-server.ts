import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { createLogger } from '../src/common/logger.js';
import type { Config } from '../src/config/config.js';
import { createApi } from '../src/create-api.js';
import type { AdjustableClock } from './clocks.js';
import { registerConsolePage } from './console/console-page.js';
import { registerDevRoutes } from './console/dev-routes.js';
import { loadDevConfig } from './dev-config.js';
import { FakeRail } from './fake-rail/fake-rail.js';
import { Inbox } from './inbox.js';
import { registerStandInCheckout } from './stand-in-checkout/routes.js';

/** The real API with its stand-ins. The dev entry point and the tests share it. */
export interface DevServer {
  app: NestFastifyApplication;
  config: Config;
  clock: AdjustableClock;
  inbox: Inbox;
  rail: FakeRail;
  /** The loopback address that the API listens on. */
  url: string;
  stop(): Promise<void>;
}

export interface DevServerOptions {
  clock: AdjustableClock;
  environment?: Record<string, string>;
  /** False runs the API as production does, without a `PaymentRail`. */
  hasRail?: boolean;
}

/** Starts on a migrated database. The caller decides whether to start the worker. */
export async function startDevServer({
  clock,
  environment,
  hasRail = true,
}: DevServerOptions): Promise<DevServer> {
  const inbox = new Inbox();
  const config = loadDevConfig({ SMTP_URL: await inbox.start(), ...environment });
  const rail = new FakeRail(config.DATABASE_URL);
  await rail.records.createTable();
  const logger = createLogger(config.LOG_LEVEL);
  const app = await createApi({ config, logger, clock, paymentRail: hasRail ? rail : null });
  const server: DevServer = {
    app,
    config,
    clock,
    inbox,
    rail,
    url: '',
    async stop() {
      await app.close();
      await Promise.all([inbox.stop(), rail.records.pool.end()]);
    },
  };
  registerDevRoutes(server);
  registerConsolePage(server);
  registerStandInCheckout(server);
  await app.listen(config.PORT, config.HOST);
  server.url = await app.getUrl();
  rail.webhooks.apiUrl = server.url;
  return server;
}
