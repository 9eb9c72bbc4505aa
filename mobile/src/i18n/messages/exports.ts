import { defineMessages } from '../languages';

export const exportsMessages = defineMessages({ en: {}, it: {} });
