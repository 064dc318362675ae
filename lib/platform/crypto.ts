export interface KeyPair {
  publicKey: Uint8Array;
  /** Returns the X25519 shared secret. Throws if `remotePublicKey` has low order. */
  computeSharedSecret(remotePublicKey: Uint8Array): Uint8Array;
}

/** The primitives that are missing from Hermes, or too slow in JavaScript. */
export interface Crypto {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns a random UUID in lower case. */
  createUuid(): string;
  /** Returns a new X25519 key pair. */
  generateKeyPair(): KeyPair;
  /** ChaCha20-Poly1305. Returns the ciphertext, followed by the tag. */
  encrypt(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array, associatedData?: Uint8Array): Uint8Array;
  /** Reverses `encrypt`. Throws if the tag is wrong. */
  decrypt(key: Uint8Array, nonce: Uint8Array, ciphertext: Uint8Array, associatedData?: Uint8Array): Uint8Array;
}
