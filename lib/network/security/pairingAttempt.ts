import { equalBytes } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';

import type { DeviceIdentity } from '@lib/api';
import { PROTOCOL_VERSION } from '@lib/constants/protocol';
import { EMPTY_BYTES } from '@lib/util/bytes';
import { getErrorMessage } from '@lib/util/errors';
import { encodeUtf8 } from '@lib/util/utf8';

import { PeerError } from '../peerError';
import { startCpace } from './cpace';
import type { Role } from './noise';

interface PairingContext {
  code: string;
  pairingId: string;
  player: Pick<DeviceIdentity, 'id' | 'name'>;
  hostId: string;
}

/** Equal on both devices only if both used the same code. Tags are hexadecimal. */
export interface PairingSecrets {
  pairingKey: Uint8Array;
  playerTag: string;
  computeHostTag(keyId: string): string;
}

/** One device's half of one attempt. Shares are hexadecimal. */
interface PairingAttempt {
  share: string;
  /** Throws `invalid_message` for an invalid share. */
  deriveSecrets(remoteShare: string): PairingSecrets;
}

function expandSessionKey(sessionKey: Uint8Array): PairingSecrets {
  const deriveValue = (label: string): Uint8Array => hmac(sha256, sessionKey, encodeUtf8(label));
  return {
    pairingKey: deriveValue('plughop pairing key'),
    playerTag: hex.encode(deriveValue('plughop player tag')),
    computeHostTag: (keyId) => hex.encode(deriveValue(`plughop host tag ${keyId}`)),
  };
}

/** The player is the initiator. `scalar` must be new for each attempt. */
export function startPairingAttempt(role: Role, context: PairingContext, scalar: Uint8Array): PairingAttempt {
  const inputs = {
    password: encodeUtf8(context.code),
    channelId: encodeUtf8(`plughop/${PROTOCOL_VERSION}/${context.player.id}/${context.hostId}`),
    sessionId: encodeUtf8(context.pairingId),
    initiatorData: encodeUtf8(context.player.name),
    responderData: EMPTY_BYTES,
  };
  const exchange = startCpace(role, inputs, scalar);
  return {
    share: hex.encode(exchange.share),
    deriveSecrets(remoteShare) {
      try {
        return expandSessionKey(exchange.deriveSessionKey(hex.decode(remoteShare)));
      } catch (error) {
        throw new PeerError('invalid_message', `share is invalid: ${getErrorMessage(error)}`);
      }
    },
  };
}

/** Compares in constant time. */
export function isSameTag(firstTag: string, secondTag: string): boolean {
  return equalBytes(hex.decode(firstTag), hex.decode(secondTag));
}
