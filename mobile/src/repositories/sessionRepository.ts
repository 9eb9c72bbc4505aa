import type { SessionResponse } from '@mastrino/core';
import type { Adapters } from '../adapters';

export interface Session extends SessionResponse {
  email: string;
}

const DEVICE_DATABASE_NAME = 'device';
const IDENTITY_KEY = 'identity';

/**
 * The identity decides who is signed in, not the token. The keychain outlives a reinstall on iOS,
 * and is empty after a backup restore on Android, when the data must still open.
 */
export function createSessionRepository({
  openStorage,
  tokenStorage,
}: Pick<Adapters, 'openStorage' | 'tokenStorage'>) {
  const storage = openStorage(DEVICE_DATABASE_NAME);
  return {
    /** A missing token reads as '', which the server treats like an expired one. */
    async readSession(): Promise<Session | undefined> {
      const identityJson = (await storage.getMany([IDENTITY_KEY]))[IDENTITY_KEY];
      if (!identityJson) return undefined;
      const identity = JSON.parse(identityJson) as Omit<Session, 'token'>;
      return { ...identity, token: (await tokenStorage.readToken()) ?? '' };
    },

    async writeSession({ token, ...identity }: Session): Promise<void> {
      // In this order no interruption pairs one account's data with another account's token.
      await tokenStorage.deleteToken();
      await storage.setMany({ [IDENTITY_KEY]: JSON.stringify(identity) });
      await tokenStorage.writeToken(token);
    },

    async deleteSession(): Promise<void> {
      await tokenStorage.deleteToken();
      await storage.removeMany([IDENTITY_KEY]);
    },
  };
}
