import { defineMessages } from '../languages';

export const proMessages = defineMessages({ en: {}, it: {} });
