import { getLocales } from 'expo-localization';
import { createApiClient, type ApiClient } from '../services/api/apiClient';
import { createAttachmentAdapters, type AttachmentAdapters } from './attachments';
import { createBillingAdapters, type BillingAdapters } from './billing';
import { createId } from './createId';
import { createExportAdapters, type ExportAdapters } from './exports';
import { appStateMonitor, type ForegroundMonitor } from './foregroundMonitor';
import { openKeyValueStorage, type KeyValueStorage } from './keyValueStorage';
import { createNetworkMonitor, type NetworkMonitor } from './networkMonitor';
import { createSpeechAdapters, type SpeechAdapters } from './speech';
import { secureTokenStorage, type TokenStorage } from './tokenStorage';

/** Everything that the app needs from the device and the network. The entry point injects it. */
export interface Adapters
  extends AttachmentAdapters, BillingAdapters, ExportAdapters, SpeechAdapters {
  apiClient: ApiClient;
  createId: () => string;
  /** The phone's languages in order of preference, such as "it". */
  getLanguageCodes: () => string[];
  openStorage: (databaseName: string) => KeyValueStorage;
  tokenStorage: TokenStorage;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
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
    ...createAttachmentAdapters(serverUrl),
    ...createBillingAdapters(),
    ...createExportAdapters(),
    ...createSpeechAdapters(),
  };
}
