import {createTransport} from 'nodemailer';
import type {Log} from './log.ts';

/** Plain text only, so nothing that a member typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  messageId?: string;
  /** Our own values only, never what a member typed. */
  headers?: Record<string, string>;
}

/** Call it from a job, never inside a transaction. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Lets go of connections that would keep a stopping process alive. */
  close?(): void;
}

const SMTP_TIMEOUT_MS = 15_000;
const SMTP_CONNECTIONS = 10;

/** A final "no" to the recipient, unless it is about our own right to send, which can be put right. */
function isUndeliverable({command, response = ''}: {command?: string; response?: string}): boolean {
  return command === 'RCPT TO' && /^5/.test(response) && !/^530|5\.7\.|relay/i.test(response);
}

export function smtpMailer(url: string, from: string, log: Log): Mailer {
  const openPool = () =>
    createTransport({
      url,
      pool: true,
      maxConnections: SMTP_CONNECTIONS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  let transport: ReturnType<typeof openPool> | undefined;
  return {
    close() {
      transport?.close();
      transport = undefined;
    },
    async send({headers = {}, ...mail}) {
      // Sent as they are: folding would put a line break before a long address, which some mailboxes miss.
      const unfolded = Object.fromEntries(
        Object.entries(headers).map(([name, value]) => [name, {prepared: true, value}]),
      );
      transport ??= openPool();
      await transport.sendMail({from, ...mail, headers: unfolded}).catch((err: object) => {
        if (!isUndeliverable(err)) throw err;
        log.warn({err}, 'mail is undeliverable');
      });
    },
  };
}
