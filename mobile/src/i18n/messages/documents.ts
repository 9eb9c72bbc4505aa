import { defineMessages } from '../languages';

export const documentsMessages = defineMessages({ en: {}, it: {} });
