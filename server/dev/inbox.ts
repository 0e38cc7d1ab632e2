import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
  headerNames: string[];
  attachments: ParsedMail['attachments'];
}

/** A local SMTP server that keeps the newest messages in memory. */
export class Inbox {
  private messages: InboxMessage[] = [];
  private nextId = 1;
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        this.storeMessage(recipients.join(', '), mail);
        callback();
      }, callback);
    },
  });

  constructor(private readonly maxMessageCount = 1000) {}

  /** Listens on loopback and returns the SMTP URL. Port 0 selects a free port. */
  async start(port = 0): Promise<string> {
    // A client that disconnects mid-message makes the server emit an error.
    this.server.on('error', () => {});
    const listener = this.server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  /** Returns the messages, newest first. */
  listMessages(to?: string): InboxMessage[] {
    return this.messages.filter((message) => to === undefined || message.to === to);
  }

  private storeMessage(to: string, mail: ParsedMail): void {
    const message = {
      id: this.nextId++,
      to,
      subject: mail.subject ?? '',
      text: mail.text ?? '',
      html: mail.html || '',
      headerNames: [...mail.headers.keys()],
      attachments: mail.attachments,
    };
    this.messages = [message, ...this.messages].slice(0, this.maxMessageCount);
  }
}
