import { defineMessages } from '../languages';

export const attachmentsMessages = defineMessages({
  en: {
    unavailable: {
      offline: 'Connect to download this file',
      notUploaded: 'Not uploaded yet',
      sessionExpired: 'Sign in again to download this file',
      failed: 'The download failed',
    },
  },
  it: {
    unavailable: {
      offline: 'Connettiti per scaricare questo file',
      notUploaded: 'Non ancora caricato',
      sessionExpired: 'Accedi di nuovo per scaricare questo file',
      failed: 'Download non riuscito',
    },
  },
});
