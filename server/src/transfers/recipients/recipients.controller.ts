import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { Member } from '../../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
  ReturnsNoContent,
} from '../../common/route.decorators.js';
import type { Page } from '../../database/pagination.js';
import {
  recipientChangesSchema,
  recipientLookupSchema,
  recipientPageSchema,
  recipientQuerySchema,
  recipientSchema,
  type Recipient,
  type RecipientChanges,
  type RecipientLookup,
  type RecipientQuery,
} from './recipients.schemas.js';
import { RecipientsService } from './recipients.service.js';

@Controller(`${BUSINESS_PATH}/recipients`)
export class RecipientsController {
  constructor(private readonly recipients: RecipientsService) {}

  @Get()
  @RequirePermission('transfer.create')
  @Returns(recipientPageSchema)
  listRecipients(
    @CurrentMember() member: Member,
    @Query({ schema: recipientQuerySchema }) query: RecipientQuery,
  ): Promise<Page<Recipient>> {
    return this.recipients.listRecipients(member, query);
  }

  @Post('lookup')
  @RequirePermission('transfer.create')
  @Returns(recipientSchema)
  lookUpRecipient(
    @CurrentMember() member: Member,
    @Body({ schema: recipientLookupSchema }) body: RecipientLookup,
  ): Promise<Recipient> {
    return this.recipients.lookUpRecipient(member, body);
  }

  @Get(':recipientId')
  @RequirePermission('transfer.create')
  @Returns(recipientSchema)
  getRecipient(
    @CurrentMember() member: Member,
    @IdParam('recipientId') recipientId: string,
  ): Promise<Recipient> {
    return this.recipients.getRecipient(member, recipientId);
  }

  @Patch(':recipientId')
  @RequirePermission('transfer.create')
  @Returns(recipientSchema)
  updateRecipient(
    @CurrentMember() member: Member,
    @IdParam('recipientId') recipientId: string,
    @Body({ schema: recipientChangesSchema }) body: RecipientChanges,
  ): Promise<Recipient> {
    return this.recipients.updateRecipient(member, recipientId, body);
  }

  @Delete(':recipientId')
  @RequirePermission('transfer.create')
  @ReturnsNoContent()
  removeRecipient(
    @CurrentMember() member: Member,
    @IdParam('recipientId') recipientId: string,
  ): Promise<void> {
    return this.recipients.removeRecipient(member, recipientId);
  }
}
