import 'intl-pluralrules'; // Hermes has no Intl.PluralRules, which i18next needs.
import { mapValues } from 'es-toolkit/object';
import { createInstance } from 'i18next';
import type { SupportedLanguage } from './languages';
import { accountMessages } from './messages/account';
import { archiveMessages } from './messages/archive';
import { attachmentsMessages } from './messages/attachments';
import { clientsMessages } from './messages/clients';
import { cloudMessages } from './messages/cloud';
import { commonMessages } from './messages/common';
import { documentsMessages } from './messages/documents';
import { errorsMessages } from './messages/errors';
import { exportsMessages } from './messages/exports';
import { homeMessages } from './messages/home';
import { jobEditorMessages } from './messages/jobEditor';
import { priceListMessages } from './messages/priceList';
import { proMessages } from './messages/pro';
import { settingsMessages } from './messages/settings';
import { summariesMessages } from './messages/summaries';
import { validationMessages } from './messages/validation';
import { voiceMessages } from './messages/voice';

const messagesByFeature = {
  account: accountMessages,
  archive: archiveMessages,
  attachments: attachmentsMessages,
  clients: clientsMessages,
  cloud: cloudMessages,
  common: commonMessages,
  documents: documentsMessages,
  errors: errorsMessages,
  exports: exportsMessages,
  home: homeMessages,
  jobEditor: jobEditorMessages,
  priceList: priceListMessages,
  pro: proMessages,
  settings: settingsMessages,
  summaries: summariesMessages,
  validation: validationMessages,
  voice: voiceMessages,
};

type Messages = {
  [Feature in keyof typeof messagesByFeature]: (typeof messagesByFeature)[Feature]['en'];
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

function collectMessages(language: SupportedLanguage) {
  return { translation: mapValues(messagesByFeature, (messages) => messages[language]) };
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: collectMessages('en'), it: collectMessages('it') },
  lng: 'en',
  initAsync: false,
  // React renders strings as text, and the documents escape their own HTML.
  interpolation: { escapeValue: false },
});
