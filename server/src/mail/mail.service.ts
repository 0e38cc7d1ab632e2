import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { Secrets } from '../common/secrets.js';
import { renderTemplate } from '../common/templates.js';
import { CONFIG, type Config } from '../config/config.js';
import type { DbTransaction } from '../database/database.js';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.js';

/** The content of one email. Every value is plain text; the shared layout escapes it. */
export interface Mail {
  to: string;

  subject: string;
  heading: string;
  paragraphs: string[];
  /** Shown large: a one-time code or an amount. */
  highlight?: string;
  rows?: { label: string; value: string }[];
  action?: { label: string; url: string };
  footnote?: string;
}

export interface MailAttachment {
  filename: string;
  content: Buffer;
}

/** The payload is encrypted because it holds addresses and one-time codes while it is queued. */
const SEND_MAIL_JOB: JobDefinition<{ encryptedMail: string }> = { name: 'send_mail' };

/** An unresponsive SMTP server holds a worker's job slots, which timed money work also needs. */
const SMTP_TIMEOUT_MS = 30_000;

function renderText(mail: Mail): string {
  const rowLines = mail.rows?.map((row) => `${row.label}: ${row.value}`).join('\n');
  const actionLine = mail.action && `${mail.action.label}: ${mail.action.url}`;
  return [mail.heading, ...mail.paragraphs, mail.highlight, rowLines, actionLine, mail.footnote]
    .filter(Boolean)
    .join('\n\n');
}

@Injectable()
export class MailService implements OnApplicationShutdown {
  private readonly transporter: Transporter;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly jobs: JobsService,
    private readonly secrets: Secrets,
  ) {
    this.transporter = createTransport({
      url: config.SMTP_URL,
      pool: true,
      connectionTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    jobs.registerJob(SEND_MAIL_JOB, ({ encryptedMail }) =>
      this.sendMail(JSON.parse(secrets.decryptText(encryptedMail)) as Mail),
    );
  }

  /** Sends `mail` in the background if `tx` commits. */
  enqueueMail(tx: DbTransaction, mail: Mail): void {
    const encryptedMail = this.secrets.encryptText(JSON.stringify(mail));
    this.jobs.enqueueJob(tx, SEND_MAIL_JOB, { encryptedMail });
  }

  /** Sends at once. Call it only from a job, which retries on failure. */
  async sendMail(mail: Mail, attachments: MailAttachment[] = []): Promise<void> {
    await this.transporter.sendMail({
      from: { name: 'Tillwell', address: this.config.MAIL_FROM },
      to: mail.to,

      subject: mail.subject,
      text: renderText(mail),
      html: renderTemplate('mail', mail),
      attachments,
    });
  }

  onApplicationShutdown(): void {
    this.transporter.close();
  }
}
