import type { Adapters } from '@mastrino/mobile/src/adapters';
import { createId } from '@mastrino/mobile/src/adapters/createId';
import { appStateMonitor } from '@mastrino/mobile/src/adapters/foregroundMonitor';
import { openKeyValueStorage } from '@mastrino/mobile/src/adapters/keyValueStorage';
import type { NetworkMonitor } from '@mastrino/mobile/src/adapters/networkMonitor';
import type { TokenStorage } from '@mastrino/mobile/src/adapters/tokenStorage';
import { createApiClient } from '@mastrino/mobile/src/services/api/apiClient';
import { switchStore } from '../preview/serverControl';
import { createPreviewAttachmentAdapters } from './attachments/previewAdapters';
import { previewBilling } from './billing/previewBilling';
import { createPreviewExportAdapters } from './exports/previewAdapters';
import { previewSpeechRecognizer } from './speech/previewSpeechRecognizer';

const TOKEN_KEY = 'sessionToken';

const fakeTokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};

/** Disconnected when the browser is, or when the panel's offline switch is on. */
const fakeNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine && !switchStore.getState().isOffline);
    const unsubscribe = switchStore.subscribe(reportState);
    addEventListener('online', reportState);
    addEventListener('offline', reportState);
    reportState();
    return () => {
      unsubscribe();
      removeEventListener('online', reportState);
      removeEventListener('offline', reportState);
    };
  },
};

/** The adapters of the browser preview. */
export function createPreviewAdapters(serverUrl: string): Adapters {
  return {
    apiClient: createApiClient(serverUrl),
    createId,
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    openStorage: openKeyValueStorage,
    tokenStorage: fakeTokenStorage,
    networkMonitor: fakeNetworkMonitor,
    foregroundMonitor: appStateMonitor,
    billing: previewBilling,
    speechRecognizer: previewSpeechRecognizer,
    ...createPreviewAttachmentAdapters(serverUrl),
    ...createPreviewExportAdapters(serverUrl),
  };
}
