import { createStore } from 'zustand/vanilla';

import { encodeRenderRequest } from '@lib/audio/audioMessages';
import type { AudioOutput, AudioOutputStream } from '@lib/platform/audioOutput';

import { measureLargestStep, measurePeak, measurePitch, measureRms } from '@/dev/testing/audioAnalysis';
import { LoopbackHost } from '@/dev/testing/host/loopbackHost';

const NOTE_ON_A4 = [0x90, 69, 100];

/** Keeps the left channel of its first four seconds. */
class FakeAudioOutput implements AudioOutput {
  readonly status = createStore(() => ({ isInterrupted: false, isBluetooth: false }));
  readonly getStatus = this.status.getState;
  readonly subscribe = this.status.subscribe;
  readonly resume = jest.fn();
  sampleRate = 48_000;
  isStreamOpen = false;
  private readonly samples = new Float32Array(4 * this.sampleRate);
  private currentFrame = 0;
  private onClockAdvance: (() => void) | undefined;

  async openStream(onClockAdvance: () => void): Promise<AudioOutputStream> {
    this.onClockAdvance = onClockAdvance;
    this.isStreamOpen = true;
    return {
      sampleRate: this.sampleRate,
      getCurrentFrame: () => this.currentFrame,
      writeSamples: (startFrame, { left }) => this.samples.set(startFrame < this.currentFrame ? [] : left, startFrame),
      close: () => (this.isStreamOpen = false),
    };
  }

  /** Returns the last 4,096 of the frames that it played. */
  playFrames(): Float32Array {
    for (let index = 0; index < 40; index++) {
      this.onClockAdvance?.();
      this.currentFrame += 256;
    }
    return this.samples.subarray(this.currentFrame - 4096, this.currentFrame);
  }
}

let audioOutput: FakeAudioOutput;
let loopback: LoopbackHost;

beforeEach(() => {
  audioOutput = new FakeAudioOutput();
  loopback = new LoopbackHost({ audioOutput });
});
afterEach(() => loopback.close());

async function playNoteThere(values: Record<string, number> = {}) {
  const session = await loopback.openSession();
  await session.sendRequest('output', { route: 'there' });
  Object.entries(values).forEach(([id, value]) => session.setParameter(id, value));
  session.sendMidi(NOTE_ON_A4, Number.MAX_SAFE_INTEGER);
  await session.flushMessages();
  return session;
}

it.each([48_000, 44_100])(
  'plays a 48 kHz session in tune and without gaps on an output at %d Hz',
  async (sampleRate) => {
    audioOutput.sampleRate = sampleRate;
    await playNoteThere({ cutoff: 100, filterEnvelope: 0 });
    const samples = audioOutput.playFrames();
    expect(Math.abs(measurePitch(samples, sampleRate) - 440)).toBeLessThan(1);
    expect(measureLargestStep(samples)).toBeLessThan(measurePeak(samples) / 10);
  },
);

it('pushes its sound to the player in contiguous blocks', async () => {
  const session = await playNoteThere();
  audioOutput.playFrames();
  await session.flushMessages();
  const blocks = session.blocks.items;
  expect(blocks.map(({ isPushed, startFrame }) => [isPushed, startFrame])).toEqual(
    blocks.map(({ left }, index) => [true, index * left.length]),
  );
  expect(measureRms(blocks[5].left)).toBeGreaterThan(0.01);
});

it('answers no render request', async () => {
  const session = await playNoteThere();
  session.audioSocket.send(encodeRenderRequest({ startFrame: 9000, frameCount: 100 }));
  await session.flushMessages();
  expect(session.blocks.items.filter(({ isPushed }) => !isPushed)).toEqual([]);
});

it('limits the samples for the output to full scale', async () => {
  const session = await playNoteThere({ level: 12 });
  session.sendNotification('volume', { gainDb: 12 });
  await session.flushMessages();
  expect(measurePeak(audioOutput.playFrames())).toBe(1);
});

it('closes the stream and answers requests again on the route here', async () => {
  const session = await playNoteThere();
  audioOutput.playFrames();
  await session.sendRequest('output', { route: 'here' });
  session.blocks.items.length = 0;
  expect(audioOutput.isStreamOpen).toBe(false);
  expect(measureRms(await session.renderSeconds(0.02))).toBeGreaterThan(0.01);
});

it('closes the stream with the session', async () => {
  await (await playNoteThere()).sendRequest('close', {});
  expect(audioOutput.isStreamOpen).toBe(false);
});

it('returns to the route here when a call takes the output', async () => {
  const session = await playNoteThere();
  audioOutput.status.setState({ isInterrupted: true });
  expect(await session.waitForMessage('output')).toMatchObject({ id: 0, body: { route: 'here' } });
  expect(audioOutput.isStreamOpen).toBe(false);
});

it('refuses the route there during a call', async () => {
  audioOutput.status.setState({ isInterrupted: true });
  await expect(playNoteThere()).rejects.toMatchObject({ code: 'output_unavailable' });
  expect(audioOutput.isStreamOpen).toBe(false);
});

it('releases a held note when the player stops acknowledging pushed blocks', async () => {
  const session = await playNoteThere({ release: 10 });
  const acknowledgeAndPlay = async (callCount: number) => {
    session.audioSocket.send(encodeRenderRequest({ startFrame: 0, frameCount: 1 }));
    await session.flushMessages();
    Array.from({ length: callCount }, () => audioOutput.playFrames());
    await session.flushMessages();
    return session.blocks.items.at(-1)?.peakLeft;
  };

  // Each call of playFrames plays 0.21 s.
  await acknowledgeAndPlay(4);
  expect(await acknowledgeAndPlay(4)).toBeGreaterThan(0.01);
  expect(await acknowledgeAndPlay(6)).toBeLessThan(0.001);
});
