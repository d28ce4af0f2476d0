import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './tokenStore';

// SecureStore keys allow only letters, digits, '.', '-' and '_'.
const TOKEN_KEY = 'jorum.sessionToken';

// A session belongs to one device, so the token must not migrate through a device backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
