import { randomUUID } from 'node:crypto';

import { isPeerError } from '@lib/network/peerError';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';

const ATTEMPT_COUNT = 5;
/** The encoding of ristretto255's neutral element, with which the shared secret would not depend on the code. */
const IDENTITY_SHARE = '00'.repeat(32);
/** Far more failures than an owner's typing errors cause. */
const MAX_FAILURE_COUNT = 20;

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

export function definePairingTests(fixture: Fixture): void {
  it('shows six digits that last 2 minutes', async () => {
    const { route, identity } = await fixture.createOtherPlayer();
    expect((await route.api.startPairing(identity)).expiresInSeconds).toBe(120);
    expect(await fixture.host.takePairingCode()).toMatch(/^\d{6}$/);
  });

  it('keeps a key when another device pairs under the same id', async () => {
    await (await fixture.createOtherPlayer(fixture.player.identity.id)).pairWithHost();
    const connection = await fixture.player.openConnection();
    await expect(connection.request({ type: 'ping', body: {} })).resolves.toEqual({});
  });

  it('closes the sessions of an unpaired player, and refuses its key', async () => {
    const player = await fixture.createOtherPlayer();
    await player.pairWithHost();
    const session = await fixture.openSession({}, await player.openConnection());
    await fixture.host.unpairPlayer(player.identity.id);
    expect((await session.waitForMessage('close')).body).toEqual({ reason: 'unpaired' });
    await expect(player.openConnection()).rejects.toMatchObject(matchError('not_paired'));
  });

  it('accepts the right code after a wrong one', async () => {
    const { pairing, code } = await (await fixture.createOtherPlayer()).startPairing();
    await expect(pairing.submitCode(getWrongCode(code))).rejects.toMatchObject(matchError('wrong_code'));
    await expect(pairing.submitCode(code)).resolves.toBeUndefined();
  });

  it('accepts a code only once', async () => {
    const { pairing, code } = await (await fixture.createOtherPlayer()).startPairing();
    await pairing.submitCode(code);
    await expect(pairing.submitCode(code)).rejects.toMatchObject(matchError('pairing_expired'));
  });

  it('answers an unknown pairing id with pairing_expired', async () => {
    const reply = fixture.player.route.api.exchangeShares(randomUUID(), IDENTITY_SHARE);
    await expect(reply).rejects.toMatchObject(matchError('pairing_expired'));
  });

  it('rejects the identity element as a share', async () => {
    const { route, identity } = await fixture.createOtherPlayer();
    const { pairingId } = await route.api.startPairing(identity);
    await fixture.host.takePairingCode();
    await expect(route.api.exchangeShares(pairingId, IDENTITY_SHARE)).rejects.toMatchObject(
      matchError('invalid_message'),
    );
  });

  it('counts down 5 attempts, and then refuses even the right code', async () => {
    const { pairing, code } = await (await fixture.createOtherPlayer()).startPairing();
    for (let remainingAttemptCount = ATTEMPT_COUNT - 1; remainingAttemptCount >= 0; remainingAttemptCount--) {
      await expect(pairing.submitCode(getWrongCode(code))).rejects.toMatchObject({ remainingAttemptCount });
    }
    await expect(pairing.submitCode(code)).rejects.toMatchObject(matchError('pairing_expired'));
  });

  it('backs off after repeated failures, although each comes from another device', async () => {
    let lastError: unknown;
    for (let count = 0; count < MAX_FAILURE_COUNT && !isPeerError(lastError, 'rate_limited'); count++) {
      try {
        const { pairing, code } = await (await fixture.createOtherPlayer()).startPairing();
        await pairing.submitCode(getWrongCode(code));
      } catch (error) {
        lastError = error;
      }
    }
    expect(lastError).toMatchObject({ code: 'rate_limited', retryAfterSeconds: expect.any(Number) });
  });
}
