import { bytesToNumberLE } from '@noble/curves/utils.js';

import type { DeviceIdentity, PairingOffer, PairingResult, PairingShare } from '@lib/api';
import { PAIRING_CODE_LENGTH } from '@lib/constants/protocol';
import { PeerError } from '@lib/network/peerError';
import { sampleScalar } from '@lib/network/security/cpace';
import type { KeyStore } from '@lib/network/security/keyStore';
import { isSameTag, type PairingSecrets, startPairingAttempt } from '@lib/network/security/pairingAttempt';
import type { Crypto } from '@lib/platform/crypto';
import { isSameJson } from '@lib/util/equality';

import type { PairingCode } from './endpoint';
import { PairingBackoff } from './pairingBackoff';

const CODE_LIFETIME_MS = 2 * 60_000;
const MAX_ATTEMPT_COUNT = 5;
/** Bounds the banners that strangers on the same Wi-Fi can raise. */
const MAX_PENDING_PAIRING_COUNT = 8;
/** With this many random bytes, the bias of the remainder is below 10^-13. */
const CODE_ENTROPY_BYTES = 8;

interface PendingPairing {
  pairingCode: PairingCode;
  remainingAttemptCount: number;
  /** From the latest exchange. Each exchange allows one confirmation. */
  secrets: PairingSecrets | undefined;
  expiryTimer: ReturnType<typeof setTimeout>;
}

interface HostPairingsOptions {
  crypto: Crypto;
  keyStore: KeyStore;
  hostId: string;
  /** The codes or the paired players changed. */
  onChange(): void;
}

function createCode(crypto: Crypto): string {
  const randomNumber = bytesToNumberLE(crypto.getRandomBytes(CODE_ENTROPY_BYTES));
  return randomNumber.toString().padStart(PAIRING_CODE_LENGTH, '0').slice(-PAIRING_CODE_LENGTH);
}

/** The host's side of the three pairing routes. Refusals are thrown as PeerErrors. */
export class HostPairings {
  private readonly pairings = new Map<string, PendingPairing>();
  private readonly backoff = new PairingBackoff();

  constructor(private readonly options: HostPairingsOptions) {}

  listCodes(): PairingCode[] {
    return [...this.pairings.values()]
      .filter(({ remainingAttemptCount }) => remainingAttemptCount > 0)
      .map(({ pairingCode }) => pairingCode);
  }

  /** A player that asks again gets the code that is already showing. */
  startPairing(player: DeviceIdentity): PairingOffer {
    this.backoff.checkDelay();
    const { pairingId, expiresAt } =
      this.listCodes().find((pairingCode) => isSameJson(pairingCode.player, player)) ?? this.addPairing(player);
    return { pairingId, expiresInSeconds: Math.round((expiresAt - Date.now()) / 1000) };
  }

  exchangeShares(pairingId: string, playerShare: string): PairingShare {
    const { crypto, hostId, onChange } = this.options;
    const pairing = this.pairings.get(pairingId);
    if (!pairing || pairing.remainingAttemptCount === 0) {
      throw createExpiredError();
    }
    this.backoff.checkDelay();
    this.backoff.addFailure();
    pairing.remainingAttemptCount--;
    pairing.secrets = undefined;
    onChange();
    const attempt = startPairingAttempt('responder', { ...pairing.pairingCode, hostId }, sampleScalar(crypto));
    pairing.secrets = attempt.deriveSecrets(playerShare);
    return { share: attempt.share };
  }

  async confirmPairing(pairingId: string, playerTag: string): Promise<PairingResult> {
    const { crypto, keyStore } = this.options;
    const pairing = this.pairings.get(pairingId);
    if (!pairing) {
      throw createExpiredError();
    }
    const { secrets, remainingAttemptCount } = pairing;
    pairing.secrets = undefined;
    if (!secrets) {
      throw new PeerError('invalid_message', 'each confirmation needs its own exchange');
    }
    if (!isSameTag(playerTag, secrets.playerTag)) {
      if (remainingAttemptCount === 0) {
        this.removePairing(pairingId);
      }
      throw new PeerError('wrong_code', 'That code is not right', { remainingAttemptCount });
    }
    const keyId = crypto.createUuid();
    await keyStore.addKey(keyId, pairing.pairingCode.player, secrets.pairingKey);
    this.backoff.removeFailure();
    this.removePairing(pairingId);
    return { keyId, tag: secrets.computeHostTag(keyId) };
  }

  removePairing(pairingId: string): void {
    clearTimeout(this.pairings.get(pairingId)?.expiryTimer);
    this.pairings.delete(pairingId);
    this.options.onChange();
  }

  close(): void {
    [...this.pairings.keys()].forEach((pairingId) => this.removePairing(pairingId));
  }

  private addPairing(player: DeviceIdentity): PairingCode {
    const { crypto, onChange } = this.options;
    if (this.pairings.size >= MAX_PENDING_PAIRING_COUNT) {
      throw new PeerError('limit_exceeded', `A host shows at most ${MAX_PENDING_PAIRING_COUNT} pairing codes at once`);
    }
    const pairingId = crypto.createUuid();
    const pairingCode = { pairingId, player, code: createCode(crypto), expiresAt: Date.now() + CODE_LIFETIME_MS };
    this.pairings.set(pairingId, {
      pairingCode,
      remainingAttemptCount: MAX_ATTEMPT_COUNT,
      secrets: undefined,
      expiryTimer: setTimeout(() => this.removePairing(pairingId), CODE_LIFETIME_MS),
    });
    onChange();
    return pairingCode;
  }
}

function createExpiredError(): PeerError {
  return new PeerError('pairing_expired', 'The code has expired');
}
