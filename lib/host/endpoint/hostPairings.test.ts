import { randomUUID } from 'node:crypto';

import { MemoryNetwork } from '@/dev/testing/network/memoryNetwork';
import { pairApps, runUntilSettled, type SimulatedApp, startApp, waitForPeer } from '@/dev/testing/network/simulation';
import { HostApi } from '@lib/network/http/hostApi';
import type { Pairing, Peer } from '@lib/network/peer';

const ZERO_BYTES_HEX = '00'.repeat(32);

let tablet: SimulatedApp;
let phone: SimulatedApp;
let peer: Peer;
let pairing: Pairing;
let api: HostApi;
let code: string;
let pairingId: string;

function listCodes(): string[] {
  return tablet.endpoint.getState().pairingCodes.map((pairingCode) => pairingCode.code);
}

async function startOtherPlayerPairing(): Promise<string> {
  return (await runUntilSettled(api.startPairing({ id: randomUUID(), name: 'Other phone', kind: 'phone' }))).pairingId;
}

async function exhaustAttempts(exhaustedPairingId: string): Promise<void> {
  for (let count = 0; count < 5; count++) {
    await expect(runUntilSettled(api.exchangeShares(exhaustedPairingId, ZERO_BYTES_HEX))).rejects.toThrow('identity');
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  const network = new MemoryNetwork();
  tablet = await startApp(network.addDevice(), 'Tablet');
  phone = await startApp(network.addDevice(), 'Phone');
  peer = await waitForPeer(phone, tablet);
  api = new HostApi(phone.device.platform.httpTransport, peer.getDevice());
  pairing = await runUntilSettled(peer.startPairing());
  [{ code, pairingId }] = tablet.endpoint.getState().pairingCodes;
});
afterEach(() => jest.clearAllTimers());

it("shows six digits with the player's name", () => {
  expect(tablet.endpoint.getState().pairingCodes).toMatchObject([
    { code: expect.stringMatching(/^\d{6}$/), player: { name: 'Phone' } },
  ]);
});

it('shows the same code when a player asks again', async () => {
  await runUntilSettled(peer.startPairing());

  expect(listCodes()).toEqual([code]);
});

it('pairs with the right code after a wrong one', async () => {
  const wrongAttempt = runUntilSettled(pairing.submitCode(code === '000000' ? '000001' : '000000'));
  await expect(wrongAttempt).rejects.toMatchObject({ code: 'wrong_code', remainingAttemptCount: 4 });

  await runUntilSettled(pairing.submitCode(code));

  expect(tablet.endpoint.getState()).toMatchObject({ pairingCodes: [], pairedPlayers: [{ name: 'Phone' }] });
});

it.each<[string, () => unknown]>([
  ['two minutes', () => jest.advanceTimersByTimeAsync(120_000)],
  ['five attempts', () => exhaustAttempts(pairingId)],
  ['its owner dismissed it', () => tablet.endpoint.dismissPairing(pairingId)],
])('hides and refuses a code after %s', async (_, invalidateCode) => {
  await invalidateCode();

  await expect(runUntilSettled(pairing.submitCode(code))).rejects.toMatchObject({ code: 'pairing_expired' });
  expect(listCodes()).toEqual([]);
});

it('refuses a confirmation without an exchange', async () => {
  const confirmation = api.confirmPairing(pairingId, ZERO_BYTES_HEX);

  await expect(runUntilSettled(confirmation)).rejects.toMatchObject({ code: 'invalid_message' });
});

it("delays every caller after others' failures", async () => {
  await exhaustAttempts(await startOtherPlayerPairing());
  await exhaustAttempts(await startOtherPlayerPairing());

  const attempt = runUntilSettled(pairing.submitCode(code));
  await expect(attempt).rejects.toMatchObject({ code: 'rate_limited', retryAfterSeconds: 1 });

  await jest.advanceTimersByTimeAsync(1000);
  expect((await pairApps(phone, tablet)).getDevice().isPaired).toBe(true);
});

it('shows at most eight codes', async () => {
  while (listCodes().length < 8) {
    await startOtherPlayerPairing();
  }

  await expect(startOtherPlayerPairing()).rejects.toThrow('at most 8');
});
