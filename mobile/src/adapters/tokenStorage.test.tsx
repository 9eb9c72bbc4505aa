import * as SecureStore from 'expo-secure-store';
import { secureTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('reads a token that cannot be decrypted as missing', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Could not decrypt the value'));
  expect(await secureTokenStorage.readToken()).toBeNull();
});

it('keeps the token out of a backup that is restored on another phone', async () => {
  await secureTokenStorage.writeToken('token-1');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
