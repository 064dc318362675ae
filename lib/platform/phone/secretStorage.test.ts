import { phoneSecretStorage } from './secretStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    // As on a locked iPhone, an item with the default accessibility cannot be read.
    setItemAsync: async (key: string, value: string, options?: { keychainAccessible: number }) =>
      options?.keychainAccessible === 1 && items.set(key, value),
    getItemAsync: async (key: string) => items.get(key) ?? null,
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

it('reads a secret while the phone is locked', async () => {
  await phoneSecretStorage.setSecret('host-key.a', 'secret');

  expect(await phoneSecretStorage.getSecret('host-key.a')).toBe('secret');
});

it('deletes a secret', async () => {
  await phoneSecretStorage.setSecret('host-key.b', 'secret');
  await phoneSecretStorage.deleteSecret('host-key.b');

  expect(await phoneSecretStorage.getSecret('host-key.b')).toBeNull();
});
