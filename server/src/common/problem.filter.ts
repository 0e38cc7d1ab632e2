import { STATUS_CODES } from 'node:http';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { Logger } from './logger.js';
import { Problem, type ProblemDetails } from './problem.js';

function getHttpStatus(error: unknown): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

function convertToProblem(error: unknown): Problem {
  if (error instanceof Problem) {
    return error;
  }
  const status = getHttpStatus(error);
  if (status === 404) {
    return Problem.notFound('page');
  }
  if (status === 413) {
    return new Problem(status, 'body_too_large', 'That is too much to send at once.');
  }
  if (status >= 400 && status < 500) {
    return new Problem(status, 'malformed_request', 'We couldn’t read that request.');
  }
  return new Problem(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const problem = convertToProblem(error);
    if (problem.status === 500) {
      this.logger.error({ err: error }, 'Request failed');
    }
    this.sendProblem(host.switchToHttp().getResponse<FastifyReply>(), problem);
  }

  sendProblem(reply: FastifyReply, { status, code, message, extensions }: Problem): void {
    const title = STATUS_CODES[status] ?? 'Error';
    const body: ProblemDetails = { status, code, title, detail: message, ...extensions };
    void reply.status(status).type('application/problem+json').send(body);
  }
}
