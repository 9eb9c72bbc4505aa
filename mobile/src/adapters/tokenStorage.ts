import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  /** Resolves with `null` if the token is missing or unreadable. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const TOKEN_KEY = 'sessionToken';

export const secureTokenStorage: TokenStorage = {
  // A keystore fault can be permanent. The user then signs in again, and the local data still opens.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      // By default an iOS backup copies the token to a new phone, and both share one session.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
