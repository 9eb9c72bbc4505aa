import { RESET_CODE_LIFETIME_MINUTES, type ResetCodeRequest } from '@mastrino/core';
import type { MailMessage } from './mailer';

const TRANSLATIONS = {
  en: {
    subject: 'Reset your Mastrino password',
    instruction: 'Enter this code in Mastrino to choose a new password:',
    expiry: `It expires in ${RESET_CODE_LIFETIME_MINUTES} minutes.`,
    footer: 'If you did not ask for it, ignore this message: your password stays the same.',
  },
  it: {
    subject: 'Reimposta la password di Mastrino',
    instruction: 'Inserisci questo codice in Mastrino per scegliere una nuova password:',
    expiry: `Scade tra ${RESET_CODE_LIFETIME_MINUTES} minuti.`,
    footer: 'Se non lo hai richiesto tu, ignora questo messaggio: la password resta la stessa.',
  },
};

export function buildResetCodeMail(request: ResetCodeRequest, code: string): MailMessage {
  const { subject, instruction, expiry, footer } = TRANSLATIONS[request.language];
  return { to: request.email, subject, text: [instruction, code, expiry, footer].join('\n\n') };
}
