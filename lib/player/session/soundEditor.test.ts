import { closeTestPeerSessions, openTestPeerSession } from '@/dev/testing/testPeerSessions';

import { COALESCE_INTERVAL_MS } from './parameterSender';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(closeTestPeerSessions);

it('sends the first value of a burst at once and then only the newest', async () => {
  const { session, peer, findAddress } = await openTestPeerSession();
  const send = jest.spyOn(peer.getConnection()!, 'send');
  [100, 200, 300, 400].forEach((value) => session.setParameter(findAddress('cutoff'), value));
  jest.advanceTimersByTime(COALESCE_INTERVAL_MS);
  const bodies = send.mock.calls.map(([{ body }]) => body);
  expect(bodies).toMatchObject([{ changes: [{ value: 100 }] }, { changes: [{ value: 400 }] }]);
});

it('sends a waiting value before a note', async () => {
  const { session, peer, findAddress } = await openTestPeerSession();
  const send = jest.spyOn(peer.getConnection()!, 'send');
  [100, 200].forEach((value) => session.setParameter(findAddress('cutoff'), value));
  session.sendMidi([0x90, 60, 100]);
  expect(send.mock.calls.map(([{ type }]) => type)).toEqual(['param', 'param', 'midi']);
});

it('clamps a value to the range', async () => {
  const { session, findAddress } = await openTestPeerSession();
  session.setParameter(findAddress('cutoff'), 1e9);
  const { value, max } = session.getParameter(findAddress('cutoff'))!;
  expect(value).toBe(max);
});

it('applies none of a batch that holds a non-finite value', async () => {
  const { session, findAddress } = await openTestPeerSession();
  const sounds = session.getSounds();
  const changes = [
    { ...findAddress('cutoff'), value: 100 },
    { ...findAddress('resonance'), value: NaN },
  ];
  expect(() => session.setParameters(changes)).toThrow('value NaN');
  expect(session.getSounds()).toEqual(sounds);
});

it("notifies only the changed parameter's subscribers", async () => {
  const { session, findAddress } = await openTestPeerSession();
  const calls: string[] = [];
  session.on('status', () => calls.push('status'));
  ['cutoff', 'resonance'].forEach((id) => session.subscribeToParameter(findAddress(id), () => calls.push(id)));
  session.setParameter(findAddress('cutoff'), 100);
  expect(calls).toEqual(['cutoff']);
});

it("takes a preset's values and index from the host", async () => {
  const { session } = await openTestPeerSession();
  await session.loadPreset(0, 3);
  expect(session.getStatus().instances[0].presetIndex).toBe(3);
  expect(session.getSounds()).toEqual(await session.saveSnapshot(0));
});

it('keeps an edit that was made while a preset was loading', async () => {
  const { session, findAddress, readHostValue } = await openTestPeerSession();
  const loading = session.loadPreset(0, 3);
  session.setParameter(findAddress('cutoff'), 432);
  await loading;
  expect([session.getParameter(findAddress('cutoff'))?.value, await readHostValue('cutoff')]).toEqual([432, 432]);
});

it('agrees with the host after a preset and an edit that waited for a reconnect', async () => {
  const { session, peer, findAddress } = await openTestPeerSession();
  peer.dropLink();
  await jest.advanceTimersByTimeAsync(COALESCE_INTERVAL_MS);
  const loading = new Promise((resolve) =>
    peer.subscribeToConnection((connection) => {
      if (connection) {
        resolve(session.loadPreset(0, 3));
        session.setParameter(findAddress('cutoff'), 432);
      }
    }),
  );
  await peer.restoreLink();
  await loading;
  expect(session.getSounds()).toEqual(await session.saveSnapshot(0));
});

it('recalls the values and the preset of a snapshot', async () => {
  const { session } = await openTestPeerSession();
  await session.loadPreset(0, 2);
  const sounds = await session.saveSnapshot(0);
  await session.loadPreset(0, 5);
  await session.recallSnapshot(sounds);
  expect(session.getSounds()).toEqual(sounds);
});

it('opens another session with the sounds of a closed one', async () => {
  const { session, findAddress } = await openTestPeerSession();
  session.setParameter(findAddress('cutoff'), 432);
  session.close();
  const { readHostValue } = await openTestPeerSession({ sounds: session.getSounds() });
  expect(await readHostValue('cutoff')).toBe(432);
});

it.each([
  ['param', 0.25],
  ['param-display', 432],
] as const)("applies the host's %s message", async (type, expectedValue) => {
  const { session, peer, findAddress } = await openTestPeerSession();
  session.setParameter(findAddress('cutoff'), 432);
  const body = { changes: [{ ...findAddress('cutoff'), value: 0.25, display: 'dark' }] };
  peer.host.getSessionConnection(session.id)!.send({ type, id: 0, sessionId: session.id, body });
  await jest.advanceTimersByTimeAsync(1);
  expect(session.getParameter(findAddress('cutoff'))).toMatchObject({ value: expectedValue, display: 'dark' });
});
