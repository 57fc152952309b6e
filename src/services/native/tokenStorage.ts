import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStorage } from '../../types/adapters';

const TOKEN_KEY = 'access-token';

export const tokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
