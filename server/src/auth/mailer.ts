import { createTransport } from 'nodemailer';

/** Short enough for the failure to reach the app within its 15 s timeout. */
const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** Mail providers commonly accept only the account's own address as the sender. */
function getDefaultSender(smtpUrl: string): string {
  const { username, hostname } = new URL(smtpUrl);
  return username.includes('%40') ? decodeURIComponent(username) : `no-reply@${hostname}`;
}

export function createSmtpMailer(smtpUrl: string, sender = getDefaultSender(smtpUrl)): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: { name: 'Mastrino', address: sender } });
    },
  };
}
