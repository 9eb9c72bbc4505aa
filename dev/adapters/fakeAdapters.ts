import type { Adapters } from '@mastrino/mobile/src/adapters';
import type { TokenStorage } from '@mastrino/mobile/src/adapters/tokenStorage';
import { memoize } from 'es-toolkit/function';
import { createFakeAttachmentAdapters } from './attachments/fakeAdapters';
import { FakeBilling } from './billing/FakeBilling';
import { FakePdfPrinter } from './exports/FakePdfPrinter';
import { InMemoryShareSheet } from './exports/InMemoryShareSheet';
import { FakeApiClient } from './FakeApiClient';
import { FakeMonitor } from './FakeMonitor';
import { InMemoryStorage } from './InMemoryStorage';
import { FakeSpeechRecognizer } from './speech/FakeSpeechRecognizer';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

function createInMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  function storeToken(token: string | null) {
    storedToken = token;
    return Promise.resolve();
  }
  return {
    readToken: () => Promise.resolve(storedToken),
    writeToken: storeToken,
    deleteToken: () => storeToken(null),
  };
}

let createdIdCount = 0;

/** One phone's adapters for tests: in memory, and controllable through their own fields. */
export function createFakeAdapters() {
  return {
    apiClient: new FakeApiClient(),
    createId: () => `id-${++createdIdCount}`,
    getLanguageCodes: () => ['en'],
    openStorage: memoize((_databaseName: string) => new InMemoryStorage()),
    tokenStorage: createInMemoryTokenStorage(),
    networkMonitor: new FakeMonitor(),
    foregroundMonitor: new FakeMonitor(),
    ...createFakeAttachmentAdapters(),
    billing: new FakeBilling(),
    pdfPrinter: new FakePdfPrinter(),
    shareSheet: new InMemoryShareSheet(),
    speechRecognizer: new FakeSpeechRecognizer(),
  } satisfies Adapters;
}
