import { LockstepAudioOutput } from '@/dev/standins/node/lockstepAudioOutput';
import { measurePitch, measureRms } from '@/dev/testing/audioAnalysis';
import { waitForSessionState } from '@/dev/testing/sessionListener';
import { closeTestPeerSessions, openTestPeerSession, startTestPeerSession } from '@/dev/testing/testPeerSessions';
import { HELPER_ENTRY } from '@/dev/testPeer/catalogs';

import type { PlayerSession } from '../playerSession';
import { MAX_RESTART_COUNT } from './sessionLink';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(closeTestPeerSessions);

function collectStates(session: PlayerSession) {
  const states = [session.getStatus().state];
  session.on('status', ({ state }) => state !== states.at(-1) && states.push(state));
  return states;
}

describe('opening', () => {
  it('passes through requesting and loading', async () => {
    const { session } = startTestPeerSession();
    const states = collectStates(session);
    await session.waitUntilOpen();
    expect(states).toEqual(['requesting', 'loading', 'open']);
  });

  it('plays in tune at the sample rate of the output', async () => {
    const { session, captureAudio } = await openTestPeerSession({ output: new LockstepAudioOutput(44_100) });
    session.sendMidi([0x90, 69, 100]);
    expect(Math.abs(measurePitch(await captureAudio(), 44_100) - 440)).toBeLessThan(2);
  });

  it('fails after 15 s without an answer', async () => {
    const { session } = startTestPeerSession({ peerOptions: { fault: 'never_answers' } });
    await jest.advanceTimersByTimeAsync(14_999);
    expect(session.getStatus().state).toBe('requesting');
    await jest.advanceTimersByTimeAsync(1);
    expect(session.getStatus()).toMatchObject({ state: 'failed', error: { message: 'Host did not respond' } });
  });

  it("fails with the host's reason", async () => {
    const { session } = startTestPeerSession({ pluginId: HELPER_ENTRY.id });
    await expect(session.waitUntilOpen()).rejects.toThrow('Install the desktop helper to open this plugin');
  });

  it('fails when the host is unreachable', async () => {
    const { session } = startTestPeerSession({ peerOptions: { status: 'lost' } });
    await waitForSessionState(session, 'failed');
    expect(session.getStatus().error?.code).toBe('unreachable');
  });

  it('fails when this device has no sound output', async () => {
    const output = new LockstepAudioOutput();
    jest.spyOn(output, 'openStream').mockRejectedValue(new Error('a call is active'));
    await expect(startTestPeerSession({ output }).session.waitUntilOpen()).rejects.toThrow('a call is active');
  });

  it('leaves nothing on the host when closed while loading', async () => {
    const { session, peer } = startTestPeerSession();
    session.on('status', ({ state }) => state === 'loading' && session.close());
    await jest.advanceTimersByTimeAsync(100);
    expect(session.getStatus().state).toBe('closed');
    expect(peer.host.listSessions()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a lost link', () => {
  it('closes the session after 30 s of reconnecting', async () => {
    const { session, peer } = await openTestPeerSession();
    peer.dropLink();
    await jest.advanceTimersByTimeAsync(29_999);
    expect(session.getStatus().state).toBe('reconnecting');
    await jest.advanceTimersByTimeAsync(1);
    expect(session.getStatus()).toMatchObject({ state: 'closed', error: { code: 'connection_lost' } });
  });

  it('gets a new 30 s after each reconnect', async () => {
    const { session, peer } = await openTestPeerSession();
    for (let count = 0; count < 2; count++) {
      peer.dropLink();
      await jest.advanceTimersByTimeAsync(20_000);
      await peer.restoreLink();
      await expect(session.waitUntilOpen()).resolves.toBeUndefined();
    }
  });

  it('keeps an edit that the host never received, in one plugin instance', async () => {
    const { session, peer, notices, findAddress, readHostValue } = await openTestPeerSession();
    jest.spyOn(peer.getConnection()!, 'send').mockImplementation(() => undefined);
    session.setParameter(findAddress('cutoff'), 432);
    peer.dropLink();
    await peer.restoreLink();
    await session.waitUntilOpen();
    expect(await readHostValue('cutoff')).toBe(432);
    expect(peer.host.listSessions()).toHaveLength(1);
    expect(notices).toEqual([]);
  });

  it('applies a volume that was set while reconnecting', async () => {
    const { session, peer, captureAudio } = await openTestPeerSession();
    peer.dropLink();
    session.setVolume(-60);
    await peer.restoreLink();
    await session.waitUntilOpen();
    session.sendMidi([0x90, 69, 100]);
    expect(measureRms(await captureAudio())).toBeLessThan(1e-4);
  });

  it('leaves no voice sounding that keys or the pedal held', async () => {
    const { session, peer, captureAudio } = await openTestPeerSession();
    session.sendMidi([0xb0, 64, 127]);
    session.sendMidi([0x90, 69, 100]);
    await captureAudio();
    peer.dropLink();
    await peer.restoreLink();
    await session.waitUntilOpen();
    await captureAudio(1);
    expect(measureRms(await captureAudio())).toBeLessThan(1e-4);
  });

  it('rejects requests while reconnecting', async () => {
    const { session, peer } = await openTestPeerSession();
    peer.dropLink();
    await expect(session.loadPreset(0, 1)).rejects.toThrow('Not connected');
  });

  it('reopens the sound on a host that has lost the session, and says so', async () => {
    const { session, peer, notices, findAddress, readHostValue } = await openTestPeerSession();
    session.setParameter(findAddress('cutoff'), 432);
    peer.dropLink();
    peer.host.stopSession(session.id);
    await peer.restoreLink();
    await session.waitUntilOpen();
    expect(await readHostValue('cutoff')).toBe(432);
    expect(notices).toMatchObject([{ kind: 'host_restarted' }]);
  });
});

describe('a move to another link', () => {
  it('is asked for when render requests go unanswered', async () => {
    const { peer, output } = await openTestPeerSession();
    const reportStall = jest.spyOn(peer, 'reportStall');
    output.skipSeconds(0.2);
    expect(reportStall).toHaveBeenCalled();
  });

  it('keeps the session open and fails no request', async () => {
    const { session, peer, captureAudio } = await openTestPeerSession();
    const states = collectStates(session);

    peer.moveToOtherLink();
    await session.loadPreset(0, 0);
    session.sendMidi([0x90, 69, 100]);

    expect(measureRms(await captureAudio())).toBeGreaterThan(0.01);
    expect(states).toEqual(['open']);
  });
});

describe('a crashed plugin', () => {
  it('restarts with its last sound and effects, and the user is told', async () => {
    const { session, peer, output, notices, findAddress, readHostValue } = await openTestPeerSession();
    await session.addEffect('vst3:Reel Echo');
    session.setParameter(findAddress('cutoff'), 432);
    peer.setFault('crashes_once');
    output.skipSeconds(0.01);
    await jest.advanceTimersByTimeAsync(10);
    expect(session.getStatus()).toMatchObject({ state: 'open', effects: [{ pluginId: 'vst3:Reel Echo' }] });
    expect(await readHostValue('cutoff')).toBe(432);
    expect(notices).toMatchObject([{ kind: 'plugin_restarted' }]);
  });

  it('fails the session after a bounded number of restarts', async () => {
    const { session, peer, output, notices } = await openTestPeerSession();
    peer.setFault('crashes');
    await Promise.all([output.captureSeconds(0.1), jest.advanceTimersByTimeAsync(2000)]);
    expect(session.getStatus()).toMatchObject({ state: 'failed', error: { code: 'plugin_crashed' } });
    expect(notices).toHaveLength(MAX_RESTART_COUNT);
  });

  it('is restarted every time if it crashes rarely', async () => {
    const { session, peer, output, notices } = await openTestPeerSession();
    for (let count = 0; count <= MAX_RESTART_COUNT; count++) {
      peer.setFault('crashes_once');
      output.skipSeconds(0.05);
      await jest.advanceTimersByTimeAsync(30_000);
    }
    expect(session.getStatus().state).toBe('open');
    expect(notices).toHaveLength(MAX_RESTART_COUNT + 1);
  });
});

it("closes without a reconnect when the host's owner stops it", async () => {
  const { session, peer } = await openTestPeerSession();
  peer.host.stopSession(session.id);
  await jest.advanceTimersByTimeAsync(1000);
  expect(session.getStatus()).toMatchObject({ state: 'closed', error: { message: 'Stopped on Studio PC' } });
  expect(peer.host.listSessions()).toEqual([]);
});
