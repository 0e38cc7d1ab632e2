import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Secrets } from '../common/secrets.js';
import { Database } from '../database/database.js';
import { JobsService } from '../jobs/jobs.service.js';
import { MailService, type Mail } from '../mail/mail.service.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import { oneTimeCodes, type CodePurpose } from './auth.tables.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const EMAIL_LIMIT: RateLimit = { name: 'code_email', maxCount: 5, windowSeconds: 900 };
/** Bounds the guesses that an attacker gets against one address in a day. */
const DAILY_EMAIL_LIMIT: RateLimit = {
  name: 'code_email_day',
  maxCount: 20,
  windowSeconds: 86_400,
};
const IP_LIMIT: RateLimit = { name: 'code_ip', maxCount: 30, windowSeconds: 900, isPerIp: true };

const CODE_HEADINGS: Record<CodePurpose, string> = {
  sign_up: 'Confirm your email',
  sign_in: 'Sign in to Tillwell',
  password_reset: 'Reset your password',
  pin_reset: 'Reset your PIN',
  deletion: 'Confirm that you want to delete your account',
};

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  ipAddress: string;
  /**
   * Sent instead of the code when the address does not qualify for `purpose`. The request does the
   * same work either way, so its response does not reveal whether the address is registered.
   */
  substituteMail?: Omit<Mail, 'to'>;
}

function createCodeMail(purpose: CodePurpose, code: string): Omit<Mail, 'to'> {
  return {
    subject: `${code} is your Tillwell code`,
    heading: CODE_HEADINGS[purpose],
    paragraphs: [
      `Enter this code in the app. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    ],
    highlight: code,
    footnote: 'Never share this code. If you didn’t ask for it, you can ignore this email.',
  };
}

export function createExpiredCodeProblem(): Problem {
  return Problem.invalidField(
    'code',
    'That code no longer works. Ask for a new one.',
    'code_expired',
  );
}

@Injectable()
export class OneTimeCodesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitsService,
    private readonly secrets: Secrets,
    jobs: JobsService,
  ) {
    jobs.registerPeriodicTask('delete_expired_codes', async () => {
      await database.db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, clock.now()));
    });
  }

  /** Emails a new code, which replaces any earlier code for the same address and purpose. */
  async sendCode({ email, purpose, ipAddress, substituteMail }: CodeRequest): Promise<void> {
    await this.rateLimits.consumeLimit(IP_LIMIT, ipAddress);
    await this.rateLimits.consumeLimit(EMAIL_LIMIT, email);
    await this.rateLimits.consumeLimit(DAILY_EMAIL_LIMIT, email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const values = {
      codeDigest: substituteMail ? '' : this.secrets.createDigest(`${email} ${code}`),
      attemptCount: 0,
      expiresAt: addMinutes(this.clock.now(), CODE_LIFETIME_MINUTES),
    };
    await this.database.runInTransaction(async (tx) => {
      await tx
        .insert(oneTimeCodes)
        .values({ emailDigest: this.secrets.createDigest(email), purpose, ...values })
        .onConflictDoUpdate({
          target: [oneTimeCodes.emailDigest, oneTimeCodes.purpose],
          set: values,
        });
      this.mail.enqueueMail(tx, {
        to: email,
        ...(substituteMail ?? createCodeMail(purpose, code)),
      });
    });
  }

  /** Counts the attempt and deletes a matching code, or throws. Call it outside a transaction. */
  async consumeCode(email: string, purpose: CodePurpose, code: string): Promise<void> {
    const { db } = this.database;
    const isRequestedCode = and(
      eq(oneTimeCodes.emailDigest, this.secrets.createDigest(email)),
      eq(oneTimeCodes.purpose, purpose),
    );
    const attempt = await db
      .update(oneTimeCodes)
      .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
      .where(
        and(
          isRequestedCode,
          lt(oneTimeCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(oneTimeCodes.expiresAt, this.clock.now()),
        ),
      );
    if (attempt.rowCount === 0) {
      throw createExpiredCodeProblem();
    }
    const codeDigest = this.secrets.createDigest(`${email} ${code}`);
    const deletion = await db
      .delete(oneTimeCodes)
      .where(and(isRequestedCode, eq(oneTimeCodes.codeDigest, codeDigest)));
    if (deletion.rowCount === 0) {
      throw Problem.invalidField(
        'code',
        'That code is wrong. Check the latest email.',
        'code_incorrect',
      );
    }
  }
}
