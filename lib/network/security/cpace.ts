/** CPace with ristretto255 and SHA-512, in the initiator-responder setting of draft-irtf-cfrg-cpace. */

import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';

import type { Crypto } from '@lib/platform/crypto';
import { joinChunks } from '@lib/util/bytes';
import { encodeUtf8 } from '@lib/util/utf8';

import type { Role } from './noise';

const DOMAIN_SEPARATOR = 'CPaceRistretto255';
const SCALAR_BYTES = 32;

interface CpaceInputs {
  password: Uint8Array;
  channelId: Uint8Array;
  sessionId: Uint8Array;
  initiatorData: Uint8Array;
  responderData: Uint8Array;
}

interface CpaceExchange {
  share: Uint8Array;
  /** Returns the intermediate session key. Throws if `remoteShare` is not a point, or is the identity. */
  deriveSessionKey(remoteShare: Uint8Array): Uint8Array;
}

function encodeLeb128(value: number): number[] {
  return value < 0x80 ? [value] : [(value & 0x7f) | 0x80, ...encodeLeb128(value >> 7)];
}

/** The draft's `lv_cat`. */
function joinWithLengths(...fields: Uint8Array[]): Uint8Array {
  return joinChunks(fields.flatMap((field) => [Uint8Array.from(encodeLeb128(field.length)), field]));
}

function deriveGenerator({ password, channelId, sessionId }: CpaceInputs): typeof ristretto255.Point.BASE {
  const prefix = joinWithLengths(encodeUtf8(DOMAIN_SEPARATOR), password);
  // The padding, with its length byte, fills the hash's first block.
  const padding = new Uint8Array(Math.max(0, sha512.blockLen - prefix.length - 1));
  const generatorString = joinChunks([prefix, joinWithLengths(padding, channelId, sessionId)]);
  return ristretto255_hasher.deriveToCurve!(sha512(generatorString));
}

/** Returns a little-endian scalar of 252 random bits, which is below the group's order. */
export function sampleScalar(crypto: Crypto): Uint8Array {
  const scalar = crypto.getRandomBytes(SCALAR_BYTES);
  scalar[SCALAR_BYTES - 1] &= 0x0f;
  return scalar;
}

export function startCpace(role: Role, inputs: CpaceInputs, scalarBytes: Uint8Array): CpaceExchange {
  const scalar = bytesToNumberLE(scalarBytes);
  const share = deriveGenerator(inputs).multiply(scalar).toBytes();
  return {
    share,
    deriveSessionKey(remoteShare) {
      const remotePoint = ristretto255.Point.fromBytes(remoteShare);
      if (remotePoint.is0()) {
        throw new Error('the share is the identity element');
      }
      const sharedSecret = remotePoint.multiply(scalar).toBytes();
      const [initiatorShare, responderShare] = role === 'initiator' ? [share, remoteShare] : [remoteShare, share];
      return sha512(
        joinWithLengths(
          encodeUtf8(`${DOMAIN_SEPARATOR}_ISK`),
          inputs.sessionId,
          sharedSecret,
          initiatorShare,
          inputs.initiatorData,
          responderShare,
          inputs.responderData,
        ),
      );
    },
  };
}
