import { defineMessages } from '../languages';

export const voiceMessages = defineMessages({ en: {}, it: {} });
