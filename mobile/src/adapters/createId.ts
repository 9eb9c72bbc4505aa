import { getRandomValues } from 'expo-crypto';
import { v7 as uuidv7 } from 'uuid';

/** A random id that sorts after those created earlier, which orders the jobs of one day. */
export function createId(): string {
  return uuidv7({ random: getRandomValues(new Uint8Array(16)) });
}
