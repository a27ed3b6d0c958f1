import { simpleParser, type ParsedMail } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  recipient: string;
}

const WAIT_TIMEOUT_MS = 30_000;

/** A local SMTP server that keeps what it receives in memory. */
export class MailInbox {
  readonly messages: ReceivedMail[] = [];
  private readonly events = new EventEmitter().setMaxListeners(0);
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      simpleParser(stream).then((mail) => {
        this.messages.push({ ...mail, recipient: session.envelope.rcptTo[0].address });
        this.events.emit('mail');
        callback();
      }, callback);
    },
  });

  /** Listens on the loopback interface and returns the SMTP URL. Port 0 picks a free port. */
  async start(port: number = 0): Promise<string> {
    // A sender that disconnects mid-message raises an error event, which would otherwise end the process.
    this.server.on('error', () => undefined);
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  /** Resolves with the first message to `recipient`, from `fromIndex` on, whose subject matches. */
  async waitForMail(recipient: string, subject: RegExp = /./, fromIndex: number = 0): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    for (;;) {
      const mail = this.messages
        .slice(fromIndex)
        .find((candidate) => candidate.recipient === recipient && subject.test(candidate.subject ?? ''));
      if (mail) return mail;
      await once(this.events, 'mail', { signal }).catch(() => {
        throw new Error(`No mail to ${recipient} with subject ${subject} within ${WAIT_TIMEOUT_MS} ms`);
      });
    }
  }
}

export function extractLink(mail: ReceivedMail): string {
  const link = /https?:\/\/\S+/.exec(mail.text ?? '')?.[0];
  if (!link) throw new Error(`Mail with subject "${mail.subject}" holds no link`);
  return link;
}
