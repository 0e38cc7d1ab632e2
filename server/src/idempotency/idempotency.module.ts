import { Module } from '@nestjs/common';
import { IdempotencyController } from './idempotency.controller.js';

@Module({ controllers: [IdempotencyController] })
export class IdempotencyModule {}
