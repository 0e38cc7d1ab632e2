import { Inbox, type InboxMessage } from '../inbox.js';

/** An SMTP server that can be stopped and started, and that keeps every message. */
export class MailServer {
  readonly url: string;
  outageCount = 0;
  private readonly inboxes: Inbox[] = [];
  private runningInbox: Inbox | undefined;

  constructor(private readonly port: number) {
    this.url = `smtp://127.0.0.1:${port}`;
  }

  async start(): Promise<void> {
    if (!this.runningInbox) {
      this.runningInbox = new Inbox(Infinity);
      this.inboxes.push(this.runningInbox);
      await this.runningInbox.start(this.port);
    }
  }

  async startOutage(): Promise<void> {
    this.outageCount++;
    await this.runningInbox?.stop();
    this.runningInbox = undefined;
  }

  listMessages(): InboxMessage[] {
    return this.inboxes.flatMap((inbox) => inbox.listMessages());
  }
}
