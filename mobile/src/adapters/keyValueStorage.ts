import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';

/** `setMany` is atomic: it writes every entry or none. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany' | 'clear'
>;

export function openKeyValueStorage(databaseName: string): KeyValueStorage {
  return createAsyncStorage(databaseName);
}
