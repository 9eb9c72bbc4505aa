import { getLocales } from 'expo-localization';
import { createApiClient, type ApiClient } from '../services/api/apiClient';
import { createAttachmentAdapters, type AttachmentAdapters } from './attachments';
import { createStoreBilling, type Billing } from './billing';
import { createId } from './createId';
import { createExportAdapters, type ExportAdapters } from './exports';
import { appStateMonitor, type ForegroundMonitor } from './foregroundMonitor';
import { openKeyValueStorage, type KeyValueStorage } from './keyValueStorage';
import { createNetworkMonitor, type NetworkMonitor } from './networkMonitor';
import { onDeviceRecognizer } from './speech/onDeviceRecognizer';
import type { SpeechRecognizer } from './speech/speechRecognizer';
import { secureTokenStorage, type TokenStorage } from './tokenStorage';

/** Everything that the app needs from the device and the network. The entry point injects it. */
export interface Adapters extends AttachmentAdapters, ExportAdapters {
  apiClient: ApiClient;
  createId: () => string;
  /** The phone's languages in order of preference, such as "it". */
  getLanguageCodes: () => string[];
  openStorage: (databaseName: string) => KeyValueStorage;
  tokenStorage: TokenStorage;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  billing: Billing;
  speechRecognizer: SpeechRecognizer;
}

export function createDeviceAdapters(serverUrl: string): Adapters {
  return {
    apiClient: createApiClient(serverUrl),
    createId,
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    openStorage: openKeyValueStorage,
    tokenStorage: secureTokenStorage,
    networkMonitor: createNetworkMonitor(),
    foregroundMonitor: appStateMonitor,
    billing: createStoreBilling(),
    speechRecognizer: onDeviceRecognizer,
    ...createAttachmentAdapters(serverUrl),
    ...createExportAdapters(),
  };
}
