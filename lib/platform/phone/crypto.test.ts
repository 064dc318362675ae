import { phoneCrypto } from './crypto';

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID: () => randomUUID().toUpperCase() };
});

const KEY = phoneCrypto.getRandomBytes(32);
const NONCE = new Uint8Array(12);

it('creates lower-case UUIDs', () => {
  expect(phoneCrypto.createUuid()).toMatch(/^[0-9a-f-]{36}$/);
});

it('derives one shared secret from two key pairs', () => {
  const [first, second] = [phoneCrypto.generateKeyPair(), phoneCrypto.generateKeyPair()];

  expect([...first.computeSharedSecret(second.publicKey)]).toEqual([...second.computeSharedSecret(first.publicKey)]);
});

it('refuses a public key of low order', () => {
  expect(() => phoneCrypto.generateKeyPair().computeSharedSecret(new Uint8Array(32))).toThrow();
});

it('decrypts a ciphertext that is a view into a larger buffer', () => {
  const frame = Uint8Array.of(9, ...phoneCrypto.encrypt(KEY, NONCE, Uint8Array.of(1, 2, 3)), 9);

  expect([...phoneCrypto.decrypt(KEY, NONCE, frame.subarray(1, -1))]).toEqual([1, 2, 3]);
});

it('refuses a truncated tag', () => {
  const ciphertext = phoneCrypto.encrypt(KEY, NONCE, new Uint8Array(0));

  expect(() => phoneCrypto.decrypt(KEY, NONCE, ciphertext.subarray(0, 8))).toThrow('ciphertext length 8');
});
