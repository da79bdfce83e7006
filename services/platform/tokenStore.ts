import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../session/types';

/** Readable while the phone is locked in a pocket, and never copied to another phone by a backup. */
const options: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(server: string): TokenStore {
  // Keys allow only letters, digits, `.`, `-` and `_`. The escape keeps two servers from ever sharing one.
  const key = `refresh.${server.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`)}`;
  return {
    async present() {
      const refreshToken = await SecureStore.getItemAsync(key, options);
      return refreshToken ? { refreshToken } : null;
    },
    async keep(refreshToken) {
      if (refreshToken) await SecureStore.setItemAsync(key, refreshToken, options);
    },
    forget: () => SecureStore.deleteItemAsync(key, options),
  };
}
