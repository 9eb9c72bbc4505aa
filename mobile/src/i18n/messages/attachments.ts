import { defineMessages } from '../languages';

export const attachmentsMessages = defineMessages({ en: {}, it: {} });
