/** Noise_NNpsk0_25519_ChaChaPoly_SHA256 with empty handshake payloads. Names follow the Noise specification. */

import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';

import type { Crypto, KeyPair } from '@lib/platform/crypto';
import { EMPTY_BYTES, joinChunks } from '@lib/util/bytes';
import { encodeUtf8 } from '@lib/util/utf8';

const PROTOCOL_NAME = 'Noise_NNpsk0_25519_ChaChaPoly_SHA256';
const KEY_BYTES = 32;
const HANDSHAKE_MESSAGE_BYTES = 48;
const NONCE_BYTES = 12;
const UINT32_RANGE = 2 ** 32;

export type Role = 'initiator' | 'responder';

/** The key and message counter of one direction. */
export class CipherState {
  private readonly nonce = new Uint8Array(NONCE_BYTES);
  private readonly nonceView = new DataView(this.nonce.buffer);
  private messageCount = 0;

  constructor(
    private readonly crypto: Pick<Crypto, 'encrypt' | 'decrypt'>,
    private readonly key: Uint8Array,
  ) {}

  encrypt(plaintext: Uint8Array, associatedData?: Uint8Array): Uint8Array {
    return this.crypto.encrypt(this.key, this.advanceNonce(), plaintext, associatedData);
  }

  /** After a failure the state is unusable. */
  decrypt(ciphertext: Uint8Array, associatedData?: Uint8Array): Uint8Array {
    return this.crypto.decrypt(this.key, this.advanceNonce(), ciphertext, associatedData);
  }

  private advanceNonce(): Uint8Array {
    this.nonceView.setUint32(4, this.messageCount % UINT32_RANGE, true);
    this.nonceView.setUint32(8, Math.floor(this.messageCount / UINT32_RANGE), true);
    this.messageCount++;
    return this.nonce;
  }
}

export interface TransportState {
  sendCipher: CipherState;
  receiveCipher: CipherState;
  handshakeHash: Uint8Array;
}

/** The initiator writes and then reads. The responder reads and then writes. Both then call `split`. */
export class NoiseHandshake {
  private readonly ephemeralKeyPair: KeyPair;
  private remotePublicKey: Uint8Array = EMPTY_BYTES;
  private hash: Uint8Array = sha256(encodeUtf8(PROTOCOL_NAME));
  private chainingKey = this.hash;

  constructor(
    private readonly crypto: Crypto,
    private readonly role: Role,
    presharedKey: Uint8Array,
    prologue: string,
  ) {
    this.ephemeralKeyPair = crypto.generateKeyPair();
    this.mixHash(encodeUtf8(prologue));
    // MixKeyAndHash. Its cipher key is not derived, because the `e` token that follows replaces it.
    this.mixHash(this.mixKey(presharedKey));
  }

  writeMessage(): Uint8Array {
    const { publicKey } = this.ephemeralKeyPair;
    const cipher = this.processTokens(publicKey, this.role === 'responder');
    const tag = cipher.encrypt(EMPTY_BYTES, this.hash);
    this.mixHash(tag);
    return joinChunks([publicKey, tag]);
  }

  /** Throws if the sender had another key or prologue. */
  readMessage(message: Uint8Array): void {
    if (message.length !== HANDSHAKE_MESSAGE_BYTES) {
      throw new Error(`a handshake message has ${message.length} bytes, expected ${HANDSHAKE_MESSAGE_BYTES}`);
    }
    this.remotePublicKey = message.slice(0, KEY_BYTES);
    const tag = message.subarray(KEY_BYTES);
    const cipher = this.processTokens(this.remotePublicKey, this.role === 'initiator');
    cipher.decrypt(tag, this.hash);
    this.mixHash(tag);
  }

  split(): TransportState {
    const [initiatorKey, responderKey] = this.deriveKeys(EMPTY_BYTES);
    const isInitiator = this.role === 'initiator';
    return {
      sendCipher: new CipherState(this.crypto, isInitiator ? initiatorKey : responderKey),
      receiveCipher: new CipherState(this.crypto, isInitiator ? responderKey : initiatorKey),
      handshakeHash: this.hash,
    };
  }

  /** Processes `e`, and in the second message `ee`. Returns the cipher of the message's payload. */
  private processTokens(senderPublicKey: Uint8Array, isSecondMessage: boolean): CipherState {
    this.mixHash(senderPublicKey);
    let cipherKey = this.mixKey(senderPublicKey);
    if (isSecondMessage) {
      cipherKey = this.mixKey(this.ephemeralKeyPair.computeSharedSecret(this.remotePublicKey));
    }
    return new CipherState(this.crypto, cipherKey);
  }

  private mixHash(data: Uint8Array): void {
    this.hash = sha256(joinChunks([this.hash, data]));
  }

  /** Advances the chaining key, and returns HKDF's second output. */
  private mixKey(keyMaterial: Uint8Array): Uint8Array {
    const [chainingKey, output] = this.deriveKeys(keyMaterial);
    this.chainingKey = chainingKey;
    return output;
  }

  private deriveKeys(keyMaterial: Uint8Array): [Uint8Array, Uint8Array] {
    const output = hkdf(sha256, keyMaterial, this.chainingKey, undefined, 2 * KEY_BYTES);
    return [output.slice(0, KEY_BYTES), output.slice(KEY_BYTES)];
  }
}
