import { Catch } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ProblemFilter } from '../common/problem.filter.js';
import type { Problem } from '../common/problem.js';
import { findUrlSource } from './checkout-paths.js';
import { sendPage, type PageNotice } from './page.js';

function describeProblem({ status, message }: Problem): PageNotice {
  if (status === 404) {
    return {
      icon: 'link-off',
      tone: 'neutral',
      title: 'We can’t find this link',
      message: 'Check that you opened the whole link, or ask the business to send it again.',
    };
  }
  return status === 410
    ? { icon: 'link-off', tone: 'neutral', title: 'Link unavailable', message }
    : { icon: 'error', tone: 'warning', title: 'That didn’t work', message };
}

/**
 * Answers errors below the pay URLs with a page, and all others as `ProblemFilter` does. It is
 * global because unmatched routes and unreadable bodies never reach a controller's filter.
 */
@Catch()
export class PageProblemFilter extends ProblemFilter {
  override sendProblem(reply: FastifyReply, problem: Problem): void {
    if (findUrlSource(reply.request.url)) {
      const notice = describeProblem(problem);
      sendPage(reply, { status: problem.status, title: notice.title, notice });
    } else {
      super.sendProblem(reply, problem);
    }
  }
}
