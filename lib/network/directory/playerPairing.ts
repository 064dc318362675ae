import type { DeviceIdentity } from '@lib/api';

import type { HostApi } from '../http/hostApi';
import type { Pairing } from '../peer';
import { PeerError } from '../peerError';
import { sampleScalar } from '../security/cpace';
import { isSameTag, startPairingAttempt } from '../security/pairingAttempt';
import type { PeerContext } from './peerContext';

/** Makes the host show a code. `onPaired` is called after a key was stored. */
export async function requestPairing(
  { platform, localDevice, keyStore }: PeerContext,
  api: HostApi,
  host: DeviceIdentity,
  onPaired: () => void,
): Promise<Pairing> {
  const player = localDevice.identity;
  const { pairingId, expiresInSeconds } = await api.startPairing(player);
  return {
    expiresAt: Date.now() + expiresInSeconds * 1000,
    async submitCode(code) {
      const context = { code, pairingId, player, hostId: host.id };
      const attempt = startPairingAttempt('initiator', context, sampleScalar(platform.crypto));
      const { share } = await api.exchangeShares(pairingId, attempt.share);
      const secrets = attempt.deriveSecrets(share);
      const { keyId, tag } = await api.confirmPairing(pairingId, secrets.playerTag);
      if (!isSameTag(tag, secrets.computeHostTag(keyId))) {
        throw new PeerError('wrong_code', 'The device that answered does not know this code');
      }
      await keyStore.addKey(keyId, host, secrets.pairingKey);
      onPaired();
    },
  };
}
