import { randomUUID } from 'node:crypto';

import { createPlainSecretStorage } from '@/dev/standins/secretStorage';
import { createMemoryRecordStore, createMemoryStorage } from '@/dev/testing/memoryStorage';
import type { DeviceIdentity } from '@lib/api';

import { HOST_KEY_RECORD, KeyStore } from './keyStore';

const KEY_ID = randomUUID();
const HOST: DeviceIdentity = { id: randomUUID(), name: 'Studio PC', kind: 'desktop' };

function loadKeyStore(secretStorage = createPlainSecretStorage(createMemoryStorage())): Promise<KeyStore> {
  return KeyStore.load(HOST_KEY_RECORD, createMemoryRecordStore(), secretStorage);
}

it("does not let another host's pairing replace a key by repeating its id", async () => {
  const keyStore = await loadKeyStore();
  await keyStore.addKey(KEY_ID, HOST, Uint8Array.of(1));

  await expect(keyStore.addKey(KEY_ID, { ...HOST, id: randomUUID() }, Uint8Array.of(2))).rejects.toThrow('in use');

  expect(await keyStore.readSecret(KEY_ID)).toEqual(Uint8Array.of(1));
});

it('lists a device with two keys once', async () => {
  const keyStore = await loadKeyStore();
  await keyStore.addKey(KEY_ID, HOST, Uint8Array.of(1));
  await keyStore.addKey(randomUUID(), HOST, Uint8Array.of(2));

  expect(keyStore.listDevices()).toMatchObject([HOST]);
});

it('does not count a device as paired if its secret could not be stored', async () => {
  const setSecret = () => Promise.reject(new Error('the keychain is locked'));
  const keyStore = await loadKeyStore({ ...createPlainSecretStorage(createMemoryStorage()), setSecret });

  await expect(keyStore.addKey(KEY_ID, HOST, Uint8Array.of(1))).rejects.toMatchObject({ code: 'storage_unavailable' });

  expect(keyStore.hasKey(HOST.id)).toBe(false);
});
