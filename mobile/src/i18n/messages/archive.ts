import { defineMessages } from '../languages';

export const archiveMessages = defineMessages({
  en: {
    title: 'Archive',
  },
  it: {
    title: 'Archivio',
  },
});
