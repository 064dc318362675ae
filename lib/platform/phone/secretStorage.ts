import * as SecureStore from 'expo-secure-store';

import type { SecretStorage } from '../secretStorage';

/** A session reconnects while the screen is locked, and a key must not move to another phone with a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecretStorage: SecretStorage = {
  getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
