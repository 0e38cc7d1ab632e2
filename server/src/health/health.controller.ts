import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Problem } from '../common/problem.js';
import { Public, Returns } from '../common/route.decorators.js';
import { Database } from '../database/database.js';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @Returns(healthSchema)
  async getHealth(): Promise<z.input<typeof healthSchema>> {
    try {
      await this.database.pool.query('select 1');
    } catch {
      throw new Problem(503, 'database_unavailable', 'Tillwell is unavailable right now.');
    }
    return { status: 'ok' };
  }
}
