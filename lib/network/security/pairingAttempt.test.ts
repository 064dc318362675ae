import { hex } from '@scure/base';

import vector from '@/server/api/vectors/pairing.json';

import { startPairingAttempt } from './pairingAttempt';

const context = { ...vector, player: { id: vector.playerId, name: vector.playerName } };

it.each([
  ['initiator', vector.playerScalar, vector.playerShare, vector.hostShare],
  ['responder', vector.hostScalar, vector.hostShare, vector.playerShare],
] as const)("reproduces the server's pairing vector as %s", (role, scalar, share, remoteShare) => {
  const attempt = startPairingAttempt(role, context, hex.decode(scalar));
  const secrets = attempt.deriveSecrets(remoteShare);

  expect(attempt.share).toBe(share);
  expect(secrets.playerTag).toBe(vector.playerTag);
  expect(secrets.computeHostTag(vector.keyId)).toBe(vector.hostTag);
  expect(hex.encode(secrets.pairingKey)).toBe(vector.pairingKey);
});
