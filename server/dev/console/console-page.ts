import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { z } from 'zod';
import { Problem } from '../../src/common/problem.js';
import type { DevServer } from '../dev-server.js';
import type { InboxMessage } from '../inbox.js';
import { loadConsoleState } from './console-state.js';

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

const messageParamsSchema = z.object({ messageId: z.coerce.number() });

/** The dev console's pages. Their forms post to the JSON routes under /dev/api. */
export function registerConsolePage(server: DevServer): void {
  const fastify = server.app.getHttpAdapter().getInstance();

  function requireMessage(params: unknown): InboxMessage {
    const { messageId } = messageParamsSchema.parse(params);
    const message = server.inbox.listMessages().find(({ id }) => id === messageId);
    if (!message) {
      throw Problem.notFound('message');
    }
    return message;
  }

  fastify.get('/dev', async (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'self' 'unsafe-inline'")
      .send(eta.render('console', await loadConsoleState(server))),
  );

  fastify.get('/dev/inbox/:messageId', ({ params }, reply) =>
    reply.type('text/html; charset=utf-8').send(requireMessage(params).html),
  );

  fastify.get('/dev/inbox/:messageId/attachment', ({ params }, reply) => {
    const [attachment] = requireMessage(params).attachments;
    if (!attachment) {
      throw Problem.notFound('attachment');
    }
    return reply.type(attachment.contentType).send(attachment.content);
  });
}
