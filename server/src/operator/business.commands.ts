import { Command, CommandRunner, Option } from 'nest-commander';
import { z } from 'zod';
import { BusinessDirectoryService } from '../businesses/business-directory.service.js';
import { rejectionReasonSchema } from '../businesses/businesses.schemas.js';
import type { BusinessRow } from '../businesses/businesses.tables.js';
import {
  getVerificationState,
  LEGAL_FIELDS,
  VERIFICATION_STATES,
} from '../businesses/verification-state.js';
import { VerificationService } from '../businesses/verification.service.js';

const BUSINESS_ARGUMENT = {
  arguments: '<business>',
  argsDescription: { business: 'handle or id' },
};

const listOptionsSchema = z.object({
  state: z.enum(VERIFICATION_STATES).optional(),
  before: z.uuid().optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(50),
});

function summarizeBusiness(business: BusinessRow): Record<string, string | boolean> {
  const { id, handle, name, country, isAgent } = business;
  return { id, handle, name, country, state: getVerificationState(business), isAgent };
}

function printBusiness(business: BusinessRow): void {
  console.table({
    ...summarizeBusiness(business),
    ...Object.fromEntries(LEGAL_FIELDS.map((field) => [field, business[field]])),
    submittedAt: business.kycSubmittedAt?.toISOString() ?? null,
    rejectionReason: business.kycRejectionReason,
  });
}

@Command({ name: 'list', description: 'List businesses, newest first' })
class ListCommand extends CommandRunner {
  constructor(private readonly directory: BusinessDirectoryService) {
    super();
  }

  async run(_parameters: string[], options: unknown): Promise<void> {
    const { state, before, limit } = listOptionsSchema.parse(options);
    const rows = await this.directory.listBusinesses({ state, beforeId: before, limit });
    if (rows.length === 0) {
      console.log('No business matches.');
      return;
    }
    console.table(rows.map(summarizeBusiness));
    if (rows.length === limit) {
      console.log(`Next page: --before ${rows.at(-1)?.id}`);
    }
  }

  @Option({ flags: '--state <state>', description: VERIFICATION_STATES.join(', ') })
  parseState(value: string): string {
    return value;
  }

  @Option({ flags: '--before <id>', description: 'continue after this business' })
  parseBefore(value: string): string {
    return value;
  }

  @Option({ flags: '--limit <count>', description: 'rows per page (default 50)' })
  parseLimit(value: string): string {
    return value;
  }
}

@Command({ name: 'show', description: 'Show a business’s legal details', ...BUSINESS_ARGUMENT })
class ShowCommand extends CommandRunner {
  constructor(private readonly directory: BusinessDirectoryService) {
    super();
  }

  async run([handleOrId]: [string]): Promise<void> {
    printBusiness(await this.directory.requireBusiness(handleOrId));
  }
}

@Command({ name: 'verify', description: 'Approve a business in review', ...BUSINESS_ARGUMENT })
class VerifyCommand extends CommandRunner {
  constructor(
    private readonly directory: BusinessDirectoryService,
    private readonly verification: VerificationService,
  ) {
    super();
  }

  async run([handleOrId]: [string]): Promise<void> {
    const { id } = await this.directory.requireBusiness(handleOrId);
    printBusiness(await this.verification.verifyBusiness(id));
  }
}

@Command({
  name: 'reject',
  description: 'Reject a business in review, or withdraw its approval',
  ...BUSINESS_ARGUMENT,
})
class RejectCommand extends CommandRunner {
  constructor(
    private readonly directory: BusinessDirectoryService,
    private readonly verification: VerificationService,
  ) {
    super();
  }

  async run([handleOrId]: [string], { reason }: { reason: string }): Promise<void> {
    const { id } = await this.directory.requireBusiness(handleOrId);
    printBusiness(await this.verification.rejectBusiness(id, reason));
  }

  @Option({ flags: '--reason <text>', description: 'shown to the owner', required: true })
  parseReason(value: string): string {
    return rejectionReasonSchema.parse(value);
  }
}

@Command({ name: 'mark-agent', description: 'Mark a business as an agent', ...BUSINESS_ARGUMENT })
class MarkAgentCommand extends CommandRunner {
  constructor(
    private readonly directory: BusinessDirectoryService,
    private readonly verification: VerificationService,
  ) {
    super();
  }

  async run([handleOrId]: [string], { undo }: { undo?: boolean }): Promise<void> {
    const { id } = await this.directory.requireBusiness(handleOrId);
    printBusiness(await this.verification.setAgentStatus(id, !undo));
  }

  @Option({ flags: '--undo', description: 'remove the mark' })
  parseUndo(): boolean {
    return true;
  }
}

export const BUSINESS_COMMANDS = [
  ListCommand,
  ShowCommand,
  VerifyCommand,
  RejectCommand,
  MarkAgentCommand,
];
