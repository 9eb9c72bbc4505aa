import { defineMessages } from '../languages';

export const summariesMessages = defineMessages({
  en: {
    title: 'Summaries',
  },
  it: {
    title: 'Riepiloghi',
  },
});
