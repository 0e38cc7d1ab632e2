import { Controller, Param, Post } from '@nestjs/common';
import { z } from 'zod';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  RequireMembership,
  Returns,
} from '../common/route.decorators.js';
import { subjectSchema } from '../common/subject.js';
import { IdempotencyService } from './idempotency.service.js';
import { parseIdempotencyKey } from './idempotent-request.js';

const keyResolutionSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('completed'), subject: subjectSchema }),
    z.object({ status: z.literal('voided') }),
  ])
  .meta({ id: 'KeyResolution' });

@Controller(`${BUSINESS_PATH}/idempotency-keys`)
export class IdempotencyController {
  constructor(private readonly idempotency: IdempotencyService) {}

  @Post(':key/resolve')
  @RequireMembership()
  @Returns(keyResolutionSchema)
  async resolveIdempotencyKey(
    @CurrentMember() member: Member,
    @Param('key') key: string,
  ): Promise<z.input<typeof keyResolutionSchema>> {
    const subject = await this.idempotency.resolveKey(member.business.id, parseIdempotencyKey(key));
    return subject ? { status: 'completed', subject } : { status: 'voided' };
  }
}
