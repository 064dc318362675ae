import { LockstepAudioOutput } from '@/dev/standins/node/lockstepAudioOutput';
import { closeTestPeerSessions, openTestPeerSession } from '@/dev/testing/testPeerSessions';
import type { Modulation } from '@lib/api/types.gen';

const LFO: Modulation = {
  type: 'lfo',
  depth: 0.5,
  rateHz: 2,
  shape: 'sine',
  smoothing: 0,
  attackMs: 10,
  releaseMs: 100,
  timeMs: 100,
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(closeTestPeerSessions);

it('modulates again after the plugin was restarted', async () => {
  const { session, peer, output, findAddress, captureAudio } = await openTestPeerSession();
  session.setKnobs([{ ...findAddress('cutoff'), slot: 2, min: 200, max: 1000, modulation: LFO }]);
  peer.setFault('crashes_once');
  output.skipSeconds(0.01);
  await jest.advanceTimersByTimeAsync(10);
  await captureAudio();
  expect(session.getMeter().modulatedValues[2]).toBeGreaterThanOrEqual(200);
});

it("suspends a removed effect's knob until the removal is undone", async () => {
  const { session, notices, findAddress, captureAudio } = await openTestPeerSession();
  const instanceId = await session.addEffect('vst3:Reel Echo');
  session.setKnobs([{ ...findAddress('feedback', instanceId), slot: 0, min: 10, max: 50, modulation: LFO }]);
  await session.restoreEffect(await session.removeEffect(instanceId));
  await captureAudio();
  expect(session.getMeter().modulatedValues[0]).toBeGreaterThanOrEqual(10);
  expect(notices).toEqual([]);
});

it('reports knobs that the host refuses', async () => {
  const { session, notices, findAddress } = await openTestPeerSession();
  session.setKnobs([{ ...findAddress('cutoff'), slot: 8, min: 200, max: 1000, modulation: LFO }]);
  await jest.advanceTimersByTimeAsync(1);
  expect(notices).toMatchObject([{ kind: 'host_error' }]);
});

it('clamps the tempo', async () => {
  const { session } = await openTestPeerSession();
  session.setTempo(1000);
  expect(session.getStatus().beatsPerMinute).toBe(300);
});

it('clamps the volume', async () => {
  const { session } = await openTestPeerSession();
  session.setVolume(-Infinity);
  expect(session.getStatus().gainDb).toBe(-60);
});

it('stays on the route here when the host has no sound output', async () => {
  const { session } = await openTestPeerSession();
  await expect(session.setOutput('there')).rejects.toMatchObject({ code: 'output_unavailable' });
  expect(session.getStatus().output).toBe('here');
});

it('returns to the route here, and says so, when a reopened host has lost its sound output', async () => {
  const audioOutput = new LockstepAudioOutput();
  const { session, peer, notices } = await openTestPeerSession({ peerOptions: { audioOutput } });
  await session.setOutput('there');
  peer.dropLink();
  peer.host.stopSession(session.id);
  jest.spyOn(audioOutput, 'openStream').mockRejectedValue(new Error('no device'));
  await peer.restoreLink();
  await jest.advanceTimersByTimeAsync(1);
  expect(session.getStatus()).toMatchObject({ state: 'open', output: 'here' });
  expect(notices.at(-1)?.kind).toBe('output_failed');
});

it('asks for the window again after a reconnect', async () => {
  const { session, peer } = await openTestPeerSession();
  jest.spyOn(peer.getConnection()!, 'request').mockResolvedValueOnce({});
  await session.startWindow(0);
  peer.dropLink();
  const restoring = peer.restoreLink();
  const request = jest.spyOn(peer.getConnection()!, 'request');
  await restoring;
  await session.waitUntilOpen();
  expect(request).toHaveBeenCalledWith({ type: 'window', sessionId: session.id, body: { instanceId: 0 } });
});

describe('during an interruption of the output', () => {
  async function openInterruptedSession() {
    const testSession = await openTestPeerSession();
    jest.spyOn(testSession.output, 'getStatus').mockReturnValue({ isInterrupted: true, isBluetooth: false });
    return testSession;
  }

  it('sends a note-off but no note-on', async () => {
    const { session, peer } = await openInterruptedSession();
    const send = jest.spyOn(peer.getConnection()!, 'send');
    session.sendMidi([0x90, 60, 100]);
    session.sendMidi([0x80, 60, 0]);
    expect(send.mock.calls).toMatchObject([[{ body: { data: [0x80, 60, 0] } }]]);
  });

  it('tries to resume the output on a note-on', async () => {
    const { session, output } = await openInterruptedSession();
    const resume = jest.spyOn(output, 'resume');
    session.sendMidi([0x90, 60, 100]);
    expect(resume).toHaveBeenCalled();
  });
});

it('splits the round trip into the ping and the buffer margin', async () => {
  const { session, peer } = await openTestPeerSession();
  peer.updateDevice({ latencyMs: 100 });
  const { roundTripMs, pingMs, bufferMarginMs } = session.getLatency();
  expect([pingMs, pingMs + bufferMarginMs]).toEqual([100, roundTripMs]);
  expect(bufferMarginMs).toBeGreaterThan(0);
});
