import { openSynthSession, runUntilSettled, SESSION_ID } from '@/dev/testing/network/simulation';
import { Host } from '@lib/host/host';

import { LoopbackPeer } from './loopbackPeer';

const identity = { id: '0b9f6c1e-3d52-4a7b-8c14-6e2f9a0d5b37', name: 'This phone', kind: 'phone' } as const;

let peer: LoopbackPeer;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  peer = new LoopbackPeer({ host: new Host({ deviceId: identity.id }), identity, roundTripDelayMs: 0 });
});
afterEach(() => jest.clearAllTimers());

it.each([0, 18, 100])('answers after a delay of %i ms', async (delayMs) => {
  const connection = await peer.connect();
  peer.setRoundTripDelayMs(delayMs);
  const startTime = Date.now();

  await runUntilSettled(connection.request({ type: 'ping', body: {} }));

  expect(Date.now() - startTime).toBe(delayMs);
});

it('keeps replies in order when the delay shrinks', async () => {
  const connection = await peer.connect();
  const answeredDelays: number[] = [];

  for (const delayMs of [100, 18]) {
    peer.setRoundTripDelayMs(delayMs);
    void connection.request({ type: 'ping', body: {} }).then(() => answeredDelays.push(delayMs));
    await jest.advanceTimersByTimeAsync(1);
  }
  await jest.advanceTimersByTimeAsync(100);

  expect(answeredDelays).toEqual([100, 18]);
});

it('resumes a session on a new connection', async () => {
  await openSynthSession(await peer.connect());
  peer.close();

  expect(await openSynthSession(await peer.connect())).toBe(true);
});

it('refuses an audio socket for a session that is not open', async () => {
  const connection = await peer.connect();

  await expect(connection.openAudioSocket(SESSION_ID)).rejects.toMatchObject({ code: 'session_not_found' });
});
