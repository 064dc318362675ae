import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';

import type { Crypto } from '@lib/platform/crypto';

/** WebCrypto is asynchronous and has no ChaCha20, so the cipher and X25519 run in JavaScript. */
export const browserCrypto: Crypto = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => crypto.randomUUID(),
  generateKeyPair() {
    const { secretKey, publicKey } = x25519.keygen();
    return { publicKey, computeSharedSecret: (remotePublicKey) => x25519.getSharedSecret(secretKey, remotePublicKey) };
  },
  encrypt: (key, nonce, plaintext, associatedData) => chacha20poly1305(key, nonce, associatedData).encrypt(plaintext),
  decrypt: (key, nonce, ciphertext, associatedData) => chacha20poly1305(key, nonce, associatedData).decrypt(ciphertext),
};
