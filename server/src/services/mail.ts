import {createTransport} from 'nodemailer';

/** Plain text only, so nothing that a member typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Call it from a job, never inside a transaction. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 15_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({from, ...mail});
    },
  };
}
