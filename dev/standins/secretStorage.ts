import type { KeyValueStorage } from '@lib/platform/keyValueStorage';
import type { SecretStorage } from '@lib/platform/secretStorage';

/** Stores secrets without encryption. */
export function createPlainSecretStorage(storage: KeyValueStorage): SecretStorage {
  return {
    getSecret: (key) => storage.getItem(`secret/${key}`),
    setSecret: (key, value) => storage.setItem(`secret/${key}`, value),
    deleteSecret: (key) => storage.removeItem(`secret/${key}`),
  };
}
