import { defineMessages } from '../languages';

export const exportsMessages = defineMessages({
  en: { fromMonth: 'First month', toMonth: 'Last month' },
  it: { fromMonth: 'Dal mese', toMonth: 'Al mese' },
});
