import { Command, CommandRunner, Option } from 'nest-commander';
import { z } from 'zod';
import { rejectionReasonSchema } from '../businesses/businesses.schemas.js';
import { serialSchema } from '../terminals/serial.js';
import { TerminalFulfilmentService } from '../terminals/terminal-fulfilment.service.js';
import { REQUEST_STATUSES, type TerminalRequestRow } from '../terminals/terminals.tables.js';

const MAX_ROW_COUNT = 1000;

const requestIdSchema = z.uuid('The request must be an id from terminals:list.');
const listOptionsSchema = z.object({ status: z.enum(REQUEST_STATUSES).optional() });

function summarizeRequest(request: TerminalRequestRow): Record<string, string | number> {
  const { id, status, quantity, deliveryAddress, requestedAt } = request;
  return { id, status, quantity, deliveryAddress, requestedAt: requestedAt.toISOString() };
}

@Command({ name: 'terminals:list', description: 'List open terminal requests, oldest first' })
class ListRequestsCommand extends CommandRunner {
  constructor(private readonly fulfilment: TerminalFulfilmentService) {
    super();
  }

  async run(_parameters: string[], options: unknown): Promise<void> {
    const { status } = listOptionsSchema.parse(options);
    const requests = await this.fulfilment.listRequests(
      status ? [status] : ['requested', 'approved'],
      MAX_ROW_COUNT,
    );
    if (requests.length === 0) {
      console.log('No terminal request matches.');
      return;
    }
    console.table(
      requests.map((request) => ({
        ...summarizeRequest(request),
        business: request.businessHandle,
      })),
    );
  }

  @Option({ flags: '--status <status>', description: REQUEST_STATUSES.join(', ') })
  parseStatus(value: string): string {
    return value;
  }
}

@Command({
  name: 'terminals:approve',
  description: 'Approve a terminal request',
  arguments: '<request>',
})
class ApproveRequestCommand extends CommandRunner {
  constructor(private readonly fulfilment: TerminalFulfilmentService) {
    super();
  }

  async run([requestId]: [string]): Promise<void> {
    const request = await this.fulfilment.approveRequest(requestIdSchema.parse(requestId));
    console.table(summarizeRequest(request));
  }
}

@Command({
  name: 'terminals:reject',
  description: 'Reject a terminal request that has not shipped',
  arguments: '<request>',
})
class RejectRequestCommand extends CommandRunner {
  constructor(private readonly fulfilment: TerminalFulfilmentService) {
    super();
  }

  async run([requestId]: [string], { reason }: { reason: string }): Promise<void> {
    const request = await this.fulfilment.rejectRequest(requestIdSchema.parse(requestId), reason);
    console.table(summarizeRequest(request));
  }

  @Option({ flags: '--reason <text>', description: 'shown to the merchant', required: true })
  parseReason(value: string): string {
    return rejectionReasonSchema.parse(value);
  }
}

@Command({
  name: 'terminals:ship',
  description: 'Ship an approved request, with one serial for each terminal',
  arguments: '<request> <serials...>',
})
class ShipRequestCommand extends CommandRunner {
  constructor(private readonly fulfilment: TerminalFulfilmentService) {
    super();
  }

  async run([requestId, ...serials]: string[]): Promise<void> {
    const request = await this.fulfilment.shipRequest(
      requestIdSchema.parse(requestId),
      z.array(serialSchema).parse(serials),
    );
    console.table(summarizeRequest(request));
  }
}

export const TERMINAL_COMMANDS = [
  ListRequestsCommand,
  ApproveRequestCommand,
  RejectRequestCommand,
  ShipRequestCommand,
];
