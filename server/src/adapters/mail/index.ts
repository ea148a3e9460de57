import { createTransport } from 'nodemailer';
import type { Config } from '../../config';

export interface Mail {
  to: string;
  senderName: string;
  /** The sender's address where MAIL_FROM gives none. */
  senderAddress: string;
  subject: string;
  text: string;
}

/** `refused`: this mail will never be taken. `deferred`: it may be later. `down`: no mail can be sent for now. */
export interface MailFailure {
  kind: 'refused' | 'deferred' | 'down';
  reason: string;
}

export interface Mailer {
  enabled: boolean;
  /** Resolves to nothing once the SMTP server has taken the mail. */
  send(mail: Mail): Promise<MailFailure | undefined>;
}

function failureOf(error: Error & { command?: string; responseCode?: number }): MailFailure {
  const aboutThisMail = error.command === 'RCPT TO' || error.command === 'DATA' || error.command === 'API';
  const kind = !aboutThisMail ? 'down' : (error.responseCode ?? 500) >= 500 ? 'refused' : 'deferred';
  return { kind, reason: error.message.slice(0, 300) };
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  if (!SMTP_URL)
    return { enabled: false, send: async () => ({ kind: 'down', reason: 'SMTP_URL is not set.' }) };
  const url = new URL(SMTP_URL);
  // Given a URL, nodemailer reads its options from there alone. Its own timeouts run to ten minutes.
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    if (!url.searchParams.has(name)) url.searchParams.set(name, '20000');
  const transport = createTransport(url.href);
  return {
    enabled: true,
    send: ({ to, senderName, senderAddress, subject, text }) =>
      transport
        .sendMail({
          from: MAIL_FROM ?? { name: senderName, address: senderAddress },
          to: { name: '', address: to },
          subject,
          text,
        })
        .then(() => undefined, failureOf),
  };
}
