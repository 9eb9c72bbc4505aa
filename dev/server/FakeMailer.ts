import { RESET_CODE_LENGTH } from '@mastrino/core';
import type { Mailer, MailMessage } from '@mastrino/server';

export class FakeMailer implements Mailer {
  /** Newest first. */
  readonly messages: MailMessage[] = [];

  sendMail(message: MailMessage): Promise<void> {
    this.messages.unshift(message);
    return Promise.resolve();
  }

  /** The code in the newest message to `email`. */
  findResetCode(email: string): string | undefined {
    const message = this.messages.find(({ to }) => to === email);
    return message?.text.match(`\\d{${RESET_CODE_LENGTH}}`)?.[0];
  }
}
