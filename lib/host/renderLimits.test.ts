import { encodeRenderRequest, type RenderRequest } from '@lib/audio/audioMessages';
import { createSilence } from '@lib/audio/stereoSamples';
import { MAX_EVENT_COUNT, MAX_FRAME_COUNT } from '@lib/constants/protocol';
import { CloseStatus } from '@lib/network/messageSocket';
import { DELAY_PLUGIN_ID, SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { measureRms } from '@/dev/testing/audioAnalysis';
import { LoopbackHost } from '@/dev/testing/host/loopbackHost';
import { SAMPLE_RATE, type SessionDriver } from '@/dev/testing/host/sessionDriver';
import { runUntilSettled } from '@/dev/testing/network/simulation';
import { addBlockListener } from '@/dev/testPeer/blockListener';

import { BUILTIN_PROVIDER } from './builtinProvider';
import { PluginChain } from './pluginChain';
import type { PluginProvider } from './pluginProvider';

/** Six times real time, like eight voices and two effects on Hermes. */
const RENDER_MS_PER_FRAME = 1000 / (6 * SAMPLE_RATE);
const DISPLAY_FRAME_MS = 1000 / 60;
const NOTE_ON = { type: 'midi' as const, frameOffset: 0, data: [0x90, 60, 100] };
const NOTE_OFF = { type: 'midi' as const, frameOffset: 8000, data: [0x80, 60, 0] };

let renderMs: number;
let loopback: LoopbackHost;

/** The built-in plugins, whose rendering advances `performance.now`. */
const TIMED_PROVIDER: PluginProvider = {
  ...BUILTIN_PROVIDER,
  async loadPlugin(entry) {
    const plugin = await BUILTIN_PROVIDER.loadPlugin(entry);
    return addBlockListener(plugin, (frameCount) => (renderMs += frameCount * RENDER_MS_PER_FRAME));
  },
};

beforeEach(() => {
  jest.useFakeTimers({ now: 0, doNotFake: ['queueMicrotask'] });
  renderMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => Date.now() + renderMs);
  // Like a phone's, timers fire at the start of a display frame.
  const setFakeTimeout = setTimeout;
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs = 0) => {
    const frameIndex = Math.ceil((performance.now() + delayMs) / DISPLAY_FRAME_MS);
    return setFakeTimeout(callback, Math.ceil(frameIndex * DISPLAY_FRAME_MS - performance.now()));
  });
  loopback = new LoopbackHost({ provider: TIMED_PROVIDER });
});
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function openSession(options = {}) {
  return runUntilSettled(loopback.openSession(options));
}

/** Sends the requests together, and delivers them without running a timer. */
async function sendRequests(session: SessionDriver, requestCount: number, request: Omit<RenderRequest, 'startFrame'>) {
  for (let index = 0; index < requestCount; index++) {
    session.audioSocket.send(encodeRenderRequest({ ...request, startFrame: session.nextFrame }));
    session.nextFrame += request.frameCount;
  }
  await jest.advanceTimersByTimeAsync(0);
}

describe.each([
  ['maximal requests', 100, { frameCount: MAX_FRAME_COUNT }],
  ['small requests', 2000, { frameCount: 128 }],
  ['offline requests', 1000, { frameCount: 512, isOffline: true }],
])('a flood of %s', (_, requestCount, request) => {
  it("waits while another session's request is answered", async () => {
    const [flooder, player] = [await openSession(), await openSession()];
    await sendRequests(flooder, requestCount, request);

    await sendRequests(player, 1, { frameCount: 512, events: [NOTE_ON] });

    expect(measureRms(player.blocks.items[0].left)).toBeGreaterThan(0.01);
    expect(flooder.blocks.items.length * request.frameCount).toBeLessThan(SAMPLE_RATE / 2);
  });

  it('is rendered in short tasks that take a third of the time', async () => {
    await sendRequests(await openSession(), requestCount, request);
    const [startTime, startRenderMs] = [performance.now(), renderMs];

    for (let taskIndex = 0; taskIndex < 30; taskIndex++) {
      const previousRenderMs = renderMs;
      await jest.advanceTimersToNextTimerAsync();
      expect(renderMs - previousRenderMs).toBeLessThan(7);
    }

    expect((renderMs - startRenderMs) / (performance.now() - startTime)).toBeCloseTo(1 / 3, 1);
  });
});

it("answers a real-time player's catch-up after an outage without a timer", async () => {
  const [flooder, player] = [await openSession(), await openSession()];
  await jest.advanceTimersByTimeAsync(1500);
  await sendRequests(flooder, 100, { frameCount: MAX_FRAME_COUNT });

  await sendRequests(player, SAMPLE_RATE / 128, { frameCount: 128 });
  await sendRequests(player, 12, { frameCount: 2048 });

  expect(player.blocks.items).toHaveLength(SAMPLE_RATE / 128 + 12);
});

it("does not make a bounce wait for a flooder's backlog", async () => {
  const [flooder, daw] = [await openSession(), await openSession()];
  await sendRequests(flooder, 100, { frameCount: MAX_FRAME_COUNT });

  await runUntilSettled(daw.requestBlock({ frameCount: 1024, isOffline: true }));

  expect(flooder.blocks.items).toEqual([]);
});

it('bounces at nearly twice real time, one request after another', async () => {
  const daw = await openSession();
  const startTime = performance.now();

  while (daw.nextFrame < SAMPLE_RATE) {
    await runUntilSettled(daw.requestBlock({ frameCount: 256, isOffline: true }));
  }

  expect(performance.now() - startTime).toBeLessThan(550);
});

it('renders the same samples in several tasks as in one', async () => {
  const effects = [{ instanceId: 1, pluginId: DELAY_PLUGIN_ID, bypass: false }];
  const options = { pluginId: SYNTH_PLUGIN_ID, sampleRate: SAMPLE_RATE, effects };
  const request = { startFrame: 0, frameCount: MAX_FRAME_COUNT, events: [{ ...NOTE_ON, frameOffset: 301 }, NOTE_OFF] };
  const session = await openSession(options);
  const startTime = Date.now();

  const { left, right } = await runUntilSettled(session.requestBlock(request));

  const { chain } = await PluginChain.load(BUILTIN_PROVIDER, options);
  expect(chain.renderRequest(request)).toMatchObject({ left, right });
  expect(measureRms(left)).toBeGreaterThan(0.01);
  expect(Date.now() - startTime).toBeGreaterThan(DISPLAY_FRAME_MS);
});

it('does not let a real-time request overtake a delayed one', async () => {
  const session = await openSession();
  const replies = [session.requestBlock({ frameCount: MAX_FRAME_COUNT }), session.requestBlock({ frameCount: 128 })];

  const blocks = await runUntilSettled(Promise.all(replies));

  expect(blocks.map(({ startFrame }) => startFrame)).toEqual([0, MAX_FRAME_COUNT]);
});

it('keeps a note held while its request is delayed for more than 1 s', async () => {
  const daw = await openSession();
  const flooders = await runUntilSettled(Promise.all(Array.from({ length: 20 }, () => loopback.openSession())));
  for (const flooder of flooders) {
    await sendRequests(flooder, 2, {
      frameCount: 1,
      events: Array(MAX_EVENT_COUNT).fill({ ...NOTE_OFF, frameOffset: 0 }),
    });
  }
  const reply = daw.requestBlock({ frameCount: 256, isOffline: true, events: [NOTE_ON] });
  await runUntilSettled(reply);

  const samples = await runUntilSettled(daw.renderSeconds(2));

  expect(measureRms(samples.subarray(-1024))).toBeGreaterThan(0.01);
});

it('applies the note-off of a request that a move to another link interrupted', async () => {
  const session = await openSession();
  await sendRequests(session, 1, { frameCount: MAX_FRAME_COUNT, events: [NOTE_ON, NOTE_OFF] });
  const resumedSession = await openSession({ sessionId: session.sessionId, keepsNotes: true });

  const samples = await runUntilSettled(resumedSession.renderSeconds(2));

  expect(measureRms(samples.subarray(-1024))).toBeLessThan(0.0001);
});

it.each([
  ['2048 messages', 2049, undefined],
  ['4194304 bytes', 65, createSilence(MAX_FRAME_COUNT)],
])('closes an audio socket whose backlog exceeds %s, and stops rendering it', async (limit, requestCount, input) => {
  const flooder = await openSession();

  await sendRequests(flooder, requestCount, { frameCount: MAX_FRAME_COUNT, input });
  await jest.advanceTimersByTimeAsync(1000);

  const expectedClosure = { status: CloseStatus.policyViolation, reason: expect.stringContaining(limit) };
  expect(await runUntilSettled(flooder.audioClosure)).toEqual(expectedClosure);
  expect(renderMs).toBeLessThan(7);
});
