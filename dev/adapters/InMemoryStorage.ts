import type { KeyValueStorage } from '@mastrino/mobile/src/adapters/keyValueStorage';

/** SQLite's limit on bound variables on older Android versions. */
const MAX_KEY_COUNT = 999;

export class InMemoryStorage implements KeyValueStorage {
  /** Runs before each write. Throw from it to fail the write, as a full disk would. */
  onWrite: () => void = () => {};

  constructor(readonly entries = new Map<string, string>()) {}

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.entries.keys()]);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await checkKeyCount(keys);
    return Object.fromEntries(keys.map((key) => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    await checkKeyCount(Object.keys(entries));
    this.onWrite();
    for (const [key, value] of Object.entries(entries)) this.entries.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    await checkKeyCount(keys);
    this.onWrite();
    for (const key of keys) this.entries.delete(key);
  }

  clear(): Promise<void> {
    return Promise.resolve(this.entries.clear());
  }
}

function checkKeyCount(keys: string[]): Promise<void> {
  if (keys.length <= MAX_KEY_COUNT) return Promise.resolve();
  return Promise.reject(
    new Error(`A batch has ${keys.length} keys; the limit is ${MAX_KEY_COUNT}`),
  );
}
