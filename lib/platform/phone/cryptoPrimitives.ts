import { hex } from '@scure/base';
import type * as NodeCrypto from 'node:crypto';

import { joinChunks, viewBytes } from '@lib/util/bytes';

import type { Crypto, KeyPair } from '../crypto';

/** The part of Node's `crypto` API that react-native-quick-crypto also has, so that this file is tested in Node. */
export type CryptoModule = Pick<
  typeof NodeCrypto,
  'createCipheriv' | 'createDecipheriv' | 'createPrivateKey' | 'createPublicKey' | 'diffieHellman'
>;
type RandomSource = Pick<Crypto, 'getRandomBytes' | 'createUuid'>;

const CIPHER_NAME = 'chacha20-poly1305';
const TAG_BYTES = 16;
const CIPHER_OPTIONS = { authTagLength: TAG_BYTES };
const X25519_KEY_BYTES = 32;
const X25519_BASE_POINT = hex.decode('09'.padEnd(2 * X25519_KEY_BYTES, '0'));
/** The DER structures of RFC 8410, up to the raw key. */
const PKCS8_PREFIX = hex.decode('302e020100300506032b656e04220420');
const SPKI_PREFIX = hex.decode('302a300506032b656e032100');

function encodeDerKey(prefix: Uint8Array, rawKey: Uint8Array): { key: Buffer; format: 'der' } {
  // Both modules take any Uint8Array, and Hermes has no Buffer.
  return { key: joinChunks([prefix, rawKey]) as Buffer, format: 'der' };
}

function createKeyPair(module: CryptoModule, rawPrivateKey: Uint8Array): KeyPair {
  const privateKey = module.createPrivateKey({ ...encodeDerKey(PKCS8_PREFIX, rawPrivateKey), type: 'pkcs8' });
  const computeSharedSecret = (rawPublicKey: Uint8Array): Uint8Array => {
    const publicKey = module.createPublicKey({ ...encodeDerKey(SPKI_PREFIX, rawPublicKey), type: 'spki' });
    return viewBytes(module.diffieHellman({ privateKey, publicKey }));
  };
  return { publicKey: computeSharedSecret(X25519_BASE_POINT), computeSharedSecret };
}

export function createCryptoPrimitives(module: CryptoModule, randomSource: RandomSource): Crypto {
  return {
    ...randomSource,
    generateKeyPair: () => createKeyPair(module, randomSource.getRandomBytes(X25519_KEY_BYTES)),
    encrypt(key, nonce, plaintext, associatedData) {
      const cipher = module.createCipheriv(CIPHER_NAME, key, nonce, CIPHER_OPTIONS);
      if (associatedData) {
        cipher.setAAD(associatedData, { plaintextLength: plaintext.length });
      }
      const ciphertext = cipher.update(plaintext);
      cipher.final();
      return joinChunks([ciphertext, cipher.getAuthTag()]);
    },
    decrypt(key, nonce, ciphertext, associatedData) {
      const plaintextLength = ciphertext.length - TAG_BYTES;
      if (plaintextLength < 0) {
        throw new RangeError(`ciphertext length ${ciphertext.length} is less than the tag's ${TAG_BYTES} bytes`);
      }
      const decipher = module.createDecipheriv(CIPHER_NAME, key, nonce, CIPHER_OPTIONS);
      if (associatedData) {
        decipher.setAAD(associatedData, { plaintextLength });
      }
      decipher.setAuthTag(ciphertext.subarray(plaintextLength));
      // A stream cipher returns everything from `update`. `final` only verifies the tag.
      const plaintext = decipher.update(ciphertext.subarray(0, plaintextLength));
      decipher.final();
      return viewBytes(plaintext);
    },
  };
}
