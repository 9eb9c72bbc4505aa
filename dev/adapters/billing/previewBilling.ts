import { openKeyValueStorage } from '@mastrino/mobile/src/adapters/keyValueStorage';
import { delay } from 'es-toolkit/promise';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { switchStore } from '../../preview/serverControl';
import { FakeBilling, INITIAL_BILLING_STATE } from './FakeBilling';

const storage = openKeyValueStorage('fake-billing');

const store = createStore(
  persist(() => INITIAL_BILLING_STATE, {
    name: 'state',
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: async (key) => (await storage.getMany([key]))[key] ?? null,
      setItem: (key, value) => storage.setMany({ [key]: value }),
      removeItem: (key) => storage.removeMany([key]),
    })),
  }),
);
const hydration = store.persist.rehydrate();

/** Keeps its state across restarts, and follows the panel's network switches. */
export const previewBilling = new FakeBilling(store);

previewBilling.onRequest = async () => {
  await hydration;
  const { delayMs, isOffline } = switchStore.getState();
  await delay(delayMs);
  // `navigator.onLine` is undefined on a phone.
  if (isOffline || navigator.onLine === false) throw new Error('The fake store has no network');
};
