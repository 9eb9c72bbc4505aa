import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

/** N = 2^15 with r = 8 and p = 3 takes 32 MiB per hash. */
export const PASSWORD_HASH_COST = 15;
/** The lowest cost that scrypt accepts. */
export const MIN_PASSWORD_HASH_COST = 1;

const SALT_BYTES = 16;
const KEY_BYTES = 32;
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;

const runScrypt = promisify<string, Buffer, number, ScryptOptions, Buffer>(scrypt);

function deriveKey(password: string, salt: Buffer, cost: number): Promise<Buffer> {
  // Keyboards differ in how they encode an accented letter.
  const normalizedPassword = password.normalize('NFKC');
  const options = { N: 2 ** cost, r: 8, p: 3, maxmem: MAX_MEMORY_BYTES };
  return runScrypt(normalizedPassword, salt, KEY_BYTES, options);
}

/** The hash records its cost, so raising the cost keeps stored hashes valid. */
export async function hashPassword(password: string, cost: number): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  const key = await deriveKey(password, salt, cost);
  return ['scrypt', cost, salt.toString('base64'), key.toString('base64')].join('$');
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  const [, cost, salt, expectedKey] = passwordHash.split('$');
  if (!cost || !salt || !expectedKey) throw new Error('passwordHash is not scrypt$cost$salt$key');
  const key = await deriveKey(password, Buffer.from(salt, 'base64'), Number(cost));
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64'));
}
