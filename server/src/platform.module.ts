import { Module, type DynamicModule } from '@nestjs/common';
import { AuditService } from './audit/audit.service.js';
import { Clock } from './common/clock.js';
import { LOGGER, type Logger } from './common/logger.js';
import { Secrets } from './common/secrets.js';
import { CONFIG, type Config } from './config/config.js';
import { Database } from './database/database.js';
import { IdempotencyService } from './idempotency/idempotency.service.js';
import { JobsService } from './jobs/jobs.service.js';
import { LedgerService } from './ledger/ledger.service.js';
import { MailService } from './mail/mail.service.js';
import { NotifierService } from './notifications/notifier.service.js';
import type { PaymentRail } from './rail/payment-rail.js';
import { PAYMENT_RAIL, RailService } from './rail/rail.service.js';
import { RateLimitsService } from './rate-limits/rate-limits.service.js';

/** What an entry point hands in. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  paymentRail: PaymentRail | null;
}

const SERVICES = [
  AuditService,
  Database,
  IdempotencyService,
  JobsService,
  LedgerService,
  MailService,
  NotifierService,
  RailService,
  RateLimitsService,
  Secrets,
];

/** Services that any feature module may inject without importing a module. */
@Module({})
export class PlatformModule {
  static forRoot({ config, logger, clock, paymentRail }: Dependencies): DynamicModule {
    return {
      module: PlatformModule,
      global: true,
      providers: [
        { provide: CONFIG, useValue: config },
        { provide: LOGGER, useValue: logger },
        { provide: Clock, useValue: clock },
        { provide: PAYMENT_RAIL, useValue: paymentRail },
        ...SERVICES,
      ],
      exports: [CONFIG, LOGGER, Clock, ...SERVICES],
    };
  }
}
