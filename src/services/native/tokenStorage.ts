import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { TokenStorage } from '../../types/adapters';

const TOKEN_KEY = 'access-token';

export const tokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY),
  // By default, an iOS backup restores the token onto another phone.
  writeToken: (token) =>
    setItemAsync(TOKEN_KEY, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
