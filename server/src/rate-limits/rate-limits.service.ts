import { Inject, Injectable } from '@nestjs/common';
import { lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { formatDelay } from '../common/format-delay.js';
import { Problem } from '../common/problem.js';
import { Secrets } from '../common/secrets.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { JobsService } from '../jobs/jobs.service.js';
import { rateLimits } from './rate-limits.tables.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** The key is an IP address, so IP_RATE_LIMIT_FACTOR scales `maxCount`. */
  isPerIp?: boolean;
}

/** Counts on the pool and by the system time. Call it outside `runInTransaction`. */
@Injectable()
export class RateLimitsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly secrets: Secrets,
    jobs: JobsService,
  ) {
    jobs.registerPeriodicTask('delete_expired_rate_limits', async () => {
      await database.db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    });
  }

  /** Counts one use of `limit` by `key`, or throws a 429 problem. */
  async consumeLimit(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.createLimiter(limit).consume(this.secrets.createDigest(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) {
        throw error;
      }
      const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
      const delay = formatDelay(retryAfterSeconds);
      throw new Problem(429, 'rate_limited', `Too many tries. Please try again in ${delay}.`, {
        meta: { retryAfterSeconds },
      });
    }
  }

  async resetLimit(limit: RateLimit, key: string): Promise<void> {
    await this.createLimiter(limit).delete(this.secrets.createDigest(key));
  }

  private createLimiter(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.database.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount * (limit.isPerIp ? this.config.IP_RATE_LIMIT_FACTOR : 1),
      duration: limit.windowSeconds,
    });
  }
}
