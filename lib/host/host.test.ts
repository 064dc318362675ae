import { randomUUID } from 'node:crypto';

import { MAX_SESSION_COUNT } from '@lib/constants/protocol';
import { SYNTH_PLUGIN } from '@lib/synth/instrument/synth';
import type { Plugin } from '@lib/synth/plugin';
import { DELAY_PLUGIN_ID } from '@lib/synth/pluginIds';

import { findOnsetIndex, measureRms } from '@/dev/testing/audioAnalysis';
import { LOOPBACK_IDENTITY, LoopbackHost } from '@/dev/testing/host/loopbackHost';

import { BUILTIN_PROVIDER } from './builtinProvider';

const DELAY_SLOT = { instanceId: 1, pluginId: DELAY_PLUGIN_ID, bypass: false };
const loadPlugin = jest.fn(BUILTIN_PROVIDER.loadPlugin);
const onSessionCountChange = jest.fn();
let loopback: LoopbackHost;

beforeEach(() => {
  // The loopback connection delivers through timers, so the fake clock also advances by itself.
  jest.useFakeTimers({ advanceTimers: 1 });
  loopback = new LoopbackHost({ provider: { ...BUILTIN_PROVIDER, loadPlugin }, onSessionCountChange });
});
afterEach(() => {
  loopback.close();
  jest.useRealTimers();
});

/** Resolves, with the function that finishes the load, once the next load has started. */
function suspendNextLoad(): Promise<() => void> {
  return new Promise((onStarted) => {
    loadPlugin.mockImplementationOnce(
      (entry) => new Promise((resolve) => onStarted(() => resolve(BUILTIN_PROVIDER.loadPlugin(entry)))),
    );
  });
}

describe('the session list', () => {
  it('lists the player and the plugin of a session', async () => {
    const { sessionId } = await loopback.openSession();
    expect(loopback.host.listSessions()).toMatchObject([
      { sessionId, player: LOOPBACK_IDENTITY, pluginName: 'Plughop Synth', isConnected: true },
    ]);
  });

  it('notifies a subscriber when the owner stops one of two sessions', async () => {
    const [first, second] = [await loopback.openSession(), await loopback.openSession()];
    const listener = jest.fn();
    loopback.host.subscribe(listener);
    loopback.host.stopSession(first.sessionId);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(loopback.host.listSessions()).toMatchObject([{ sessionId: second.sessionId }]);
  });
});

describe('a detached session', () => {
  it('is kept for 40 s', async () => {
    await loopback.openSession();
    loopback.peer.close();
    await jest.advanceTimersByTimeAsync(39_000);
    expect(loopback.host.listSessions()).toMatchObject([{ isConnected: false }]);
    await jest.advanceTimersByTimeAsync(2000);
    expect(loopback.host.listSessions()).toEqual([]);
  });

  it('no longer expires once it is resumed', async () => {
    const { sessionId } = await loopback.openSession();
    loopback.peer.close();
    await loopback.openSession({ sessionId });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(loopback.host.listSessions()).toMatchObject([{ isConnected: true }]);
  });
});

describe('a slow load', () => {
  it('is shared by an open that is repeated on a new connection', async () => {
    const sessionId = randomUUID();
    const load = suspendNextLoad();
    const firstOpen = loopback.openSession({ sessionId });
    const finishLoad = await load;
    loadPlugin.mockClear();
    loopback.peer.close();
    await expect(firstOpen).rejects.toMatchObject({ code: 'connection_closed' });
    const secondOpen = loopback.openSession({ sessionId });
    await jest.advanceTimersByTimeAsync(100);
    finishLoad();
    expect((await secondOpen).isResumed).toBe(true);
    expect(loadPlugin).not.toHaveBeenCalled();
  });

  it('leaves no session behind if the player closes it meanwhile', async () => {
    const sessionId = randomUUID();
    const load = suspendNextLoad();
    const open = loopback.openSession({ sessionId });
    const finishLoad = await load;
    await (await loopback.peer.connect()).request({ type: 'close', sessionId, body: {} });
    finishLoad();
    await expect(open).rejects.toMatchObject({ code: 'session_not_found' });
    expect(loopback.host.listSessions()).toEqual([]);
  });

  it('of an effect refuses more than 1024 waiting messages by the name of the limit', async () => {
    const session = await loopback.openSession();
    const load = suspendNextLoad();
    const effectsReply = session.sendRequest('effects', { effects: [DELAY_SLOT] });
    const finishLoad = await load;
    for (let index = 0; index < 1024; index++) {
      session.sendNotification('tempo', { beatsPerMinute: 100 });
    }
    await expect(session.exportSounds()).rejects.toMatchObject({
      code: 'limit_exceeded',
      message: expect.stringContaining('1024 messages'),
    });
    finishLoad();
    await effectsReply;
  });

  it('of an effect delays later requests, but not notes', async () => {
    const session = await loopback.openSession();
    const load = suspendNextLoad();
    const effectsReply = session.sendRequest('effects', { effects: [DELAY_SLOT] });
    const sounds = session.exportSounds();
    const finishLoad = await load;
    session.sendMidi([0x90, 60, 100]);
    expect(measureRms((await session.requestBlock({ frameCount: 1024 })).left)).toBeGreaterThan(0.01);
    finishLoad();
    await effectsReply;
    expect(await sounds).toHaveLength(2);
  });
});

describe('a faulty plugin', () => {
  const THROWING_PLUGIN: Plugin = {
    ...SYNTH_PLUGIN,
    createProcessor: () => ({
      processBlock() {
        throw new Error('index out of range');
      },
    }),
  };

  it('fails its open with the cause', async () => {
    loadPlugin.mockRejectedValueOnce(new Error('out of memory'));
    await expect(loopback.openSession()).rejects.toMatchObject({
      code: 'plugin_failed',
      message: 'Plughop Synth failed to load',
      detail: 'out of memory',
    });
  });

  it('ends only its own session when it throws while rendering', async () => {
    const { sessionId } = await loopback.openSession();
    loadPlugin.mockResolvedValueOnce(THROWING_PLUGIN);
    const faultySession = await loopback.openSession();
    await expect(faultySession.renderSeconds(0.01)).rejects.toThrow('the audio socket closed');
    expect(await faultySession.waitForMessage('error')).toMatchObject({ id: 0, body: { code: 'plugin_crashed' } });
    expect(loopback.host.listSessions()).toMatchObject([{ sessionId }]);
  });
});

describe('at the session limit', () => {
  const openAllSessions = () => Promise.all(Array.from({ length: MAX_SESSION_COUNT }, () => loopback.openSession()));

  it('refuses another session by the name of the limit', async () => {
    await openAllSessions();
    await expect(loopback.openSession()).rejects.toMatchObject({
      code: 'limit_exceeded',
      message: expect.stringContaining('64 sessions'),
    });
  });

  it('still resumes an existing session', async () => {
    const [{ sessionId }] = await openAllSessions();
    expect((await loopback.openSession({ sessionId })).isResumed).toBe(true);
  });
});

it("passes the player's tempo to a synced delay", async () => {
  const session = await loopback.openSession({ pluginId: DELAY_PLUGIN_ID });
  const sixteenthNote = session.getParameter('sync').choices?.find(({ label }) => label === '1/16');
  session.setParameter('sync', sixteenthNote?.value ?? NaN);
  session.setParameter('mix', 100);
  session.sendNotification('tempo', { beatsPerMinute: 300 });
  const input = new Float32Array(4096).fill(1);
  const block = await session.renderBlock({ frameCount: input.length, input: { left: input, right: input } });
  expect(findOnsetIndex(block.left)).toBe(session.sampleRate / 20);
});

it('counts a session from before its plugin loads until it closes', async () => {
  const loadStart = suspendNextLoad();
  const opening = loopback.openSession();
  const finishLoad = await loadStart;
  expect(onSessionCountChange).toHaveBeenLastCalledWith(1);
  finishLoad();

  await (await opening).sendRequest('close', {});

  expect(onSessionCountChange).toHaveBeenLastCalledWith(0);
});
