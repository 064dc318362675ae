import { LockstepAudioOutput } from '@/dev/standins/node/lockstepAudioOutput';
import { measureLargestStep, measurePeak } from '@/dev/testing/audioAnalysis';
import { decodeRenderRequest, encodeAudioBlock, type RenderRequest } from '@lib/audio/audioMessages';
import { concatenateSamples, type StereoSamples } from '@lib/audio/stereoSamples';
import { CloseStatus, type MessageSocketListener } from '@lib/network/messageSocket';

import { AudioStream } from './audioStream';

const SAMPLE_RATE = 48_000;

/** A stream whose host answers within each quantum unless `host.isStalled`, with the samples of `host.getSample`. */
async function createStream(isShared = false) {
  const output = new LockstepAudioOutput(SAMPLE_RATE);
  jest.spyOn(performance, 'now').mockImplementation(() => (1000 * output.getCurrentFrame()) / SAMPLE_RATE);
  const listener = {
    onBlock: jest.fn(),
    onStall: jest.fn(),
    onOverload: jest.fn(),
    onSocketClose: jest.fn(),
    onMalformedBlock: jest.fn(),
  };
  let isThreadBusy = false;
  const outputStream = await output.openStream(() => isThreadBusy || stream.handleClockAdvance());
  const stream: AudioStream = new AudioStream(outputStream, isShared, listener);
  const host = { isStalled: false, requests: [] as RenderRequest[], getSample: (_frame: number) => 0.5 };
  const socket = {
    send: (bytes: Uint8Array) => host.requests.push(decodeRenderRequest(bytes)),
    setListener: jest.fn(),
    close: jest.fn(),
  };
  stream.attachSocket(socket);
  const socketListener: MessageSocketListener = socket.setListener.mock.calls[0][0];

  function sendBlock({ startFrame, frameCount }: RenderRequest, isPushed = false) {
    const left = new Float32Array(frameCount).map((_, index) => host.getSample(startFrame + index));
    const peak = measurePeak(left);
    const block = { isPushed, startFrame, left, right: left, peakLeft: peak, peakRight: peak, modulatedValues: [] };
    socketListener.onMessage(encodeAudioBlock(block));
  }

  function playSeconds(seconds: number) {
    const quanta: StereoSamples[] = [];
    const unsubscribe = output.subscribeToQuanta(({ samples }) => quanta.push(concatenateSamples([samples])));
    while (quanta.length * 128 < seconds * SAMPLE_RATE) {
      while (!host.isStalled && host.requests.length > 0) {
        sendBlock(host.requests.shift()!);
      }
      output.skipSeconds(0);
    }
    unsubscribe();
    return concatenateSamples(quanta).left;
  }

  function playThroughStall(seconds: number) {
    host.isStalled = true;
    const samples = playSeconds(seconds);
    host.isStalled = false;
    return samples;
  }

  /** The output plays on while the stream neither wakes nor receives. */
  function playThroughLongTask(seconds: number) {
    isThreadBusy = true;
    const samples = playThroughStall(seconds);
    isThreadBusy = false;
    return samples;
  }

  const measureNoteDelay = () => stream.scheduleEvent('noteOn')! - output.getCurrentFrame();
  const getReceivedSamples = () => concatenateSamples(listener.onBlock.mock.calls.map(([, samples]) => samples)).left;
  return {
    stream,
    host,
    socket,
    socketListener,
    listener,
    sendBlock,
    playSeconds,
    playThroughStall,
    playThroughLongTask,
    measureNoteDelay,
    getReceivedSamples,
  };
}

afterEach(() => jest.restoreAllMocks());

it('plays what the host rendered bit for bit', async () => {
  const { host, playSeconds } = await createStream();
  host.getSample = (frame) => Math.sin(frame);
  const startFrame = playSeconds(0.1).length;
  const samples = playSeconds(0.1);
  expect(samples).toEqual(samples.map((_, index) => Math.sin(startFrame + index)));
});

it('fades out and in around an underrun', async () => {
  const { playSeconds, playThroughStall } = await createStream();
  playSeconds(0.1);
  const samples = [...playThroughStall(0.1), ...playSeconds(0.1)];
  expect([samples[0], samples[4000], samples.at(-1)]).toEqual([0.5, 0, 0.5]);
  expect(measureLargestStep(samples)).toBeLessThan(0.005);
});

it('passes on the late audio of a short stall without a gap', async () => {
  const { host, playSeconds, playThroughStall, getReceivedSamples } = await createStream();
  host.getSample = (frame) => frame / 2 ** 20;
  playSeconds(0.1);
  playThroughStall(0.8);
  playSeconds(0.1);
  expect(measureLargestStep(getReceivedSamples())).toBe(2 ** -20);
  expect(getReceivedSamples().length / SAMPLE_RATE).toBeCloseTo(1, 1);
});

it('stops sending requests during a long stall', async () => {
  const { host, playThroughStall } = await createStream();
  playThroughStall(5);
  expect(host.requests.at(-1)!.startFrame).toBeLessThan(1.1 * SAMPLE_RATE);
});

it('has its earlier latency and sound a second after a 5 s stall', async () => {
  const { stream, playSeconds, playThroughStall } = await createStream();
  playSeconds(9);
  const roundTripMs = stream.getRoundTripMs();
  playThroughStall(5);
  expect(playSeconds(1).at(-1)).toBe(0.5);
  expect(stream.getRoundTripMs()).toBe(roundTripMs);
});

it('reports a stall only after a gap that Wi-Fi does not explain', async () => {
  const { listener, playThroughStall } = await createStream();
  playThroughStall(0.1);
  expect(listener.onStall).not.toHaveBeenCalled();
  playThroughStall(0.1);
  expect(listener.onStall).toHaveBeenCalledTimes(1);
});

it('reports once that a host renders more slowly than real time', async () => {
  const { host, listener, sendBlock, playThroughStall } = await createStream();
  for (let step = 0, renderedFrameCount = 0; step < 80; step++) {
    playThroughStall(0.1);
    while (renderedFrameCount < step * 0.08 * SAMPLE_RATE) {
      renderedFrameCount += host.requests[0].frameCount;
      sendBlock(host.requests.shift()!);
    }
  }
  expect(listener.onOverload).toHaveBeenCalledTimes(1);
});

it('does not report a long stall as an overload', async () => {
  const { listener, playSeconds, playThroughStall } = await createStream();
  playThroughStall(5);
  playSeconds(0.1);
  expect(listener.onOverload).not.toHaveBeenCalled();
});

it('stamps an event with a frame that has not been requested', async () => {
  const { stream, host, playThroughStall } = await createStream();
  playThroughStall(0.01);
  const { startFrame, frameCount } = host.requests.at(-1)!;
  expect(stream.scheduleEvent('noteOn')).toBeGreaterThanOrEqual(startFrame + frameCount);
});

it.each([
  [256, 128],
  [1280, 256],
  [4096, 512],
])('with a buffer of %i frames, requests %i at a time', async (bufferSize, expectedFrameCount) => {
  const { stream, host, playThroughStall } = await createStream();
  stream.setBufferSize(bufferSize);
  playThroughStall(0.1);
  expect(host.requests.at(-1)?.frameCount).toBe(expectedFrameCount);
});

it.each([
  [4, 1],
  [-Infinity, -1],
  [NaN, 0],
])('plays a sample of %d as %d', async (sample, expectedSample) => {
  const { host, playSeconds } = await createStream();
  host.getSample = () => sample;
  expect(playSeconds(0.1).at(-1)).toBe(expectedSample);
});

it.each(['none', 'there'] as const)('switches to the route %s and back without a click', async (route) => {
  const { stream, playSeconds } = await createStream();
  playSeconds(0.1);
  stream.setRoute(route);
  const mutedSamples = playSeconds(0.1);
  stream.setRoute('here');
  const samples = [...mutedSamples, ...playSeconds(0.1)];
  expect([samples[0], mutedSamples.at(-1), samples.at(-1)]).toEqual([0.5, 0, 0.5]);
  expect(measureLargestStep(samples)).toBeLessThan(0.005);
});

it('passes on pushed blocks without playing them in the route there', async () => {
  const { stream, sendBlock, playThroughStall, getReceivedSamples } = await createStream();
  stream.setRoute('there');
  sendBlock({ startFrame: 0, frameCount: 4096 }, true);
  expect(measurePeak(playThroughStall(0.1))).toBe(0);
  expect(getReceivedSamples()).toEqual(new Float32Array(4096).fill(0.5));
});

it('acknowledges pushed blocks four times a second in the route there', async () => {
  const { stream, host, sendBlock } = await createStream();
  stream.setRoute('there');
  host.requests.length = 0;
  for (let startFrame = 0; startFrame < SAMPLE_RATE; startFrame += 480) {
    sendBlock({ startFrame, frameCount: 480 }, true);
  }
  expect(host.requests).toHaveLength(4);
});

it('plays the pushed blocks of a shared channel and requests nothing', async () => {
  const { host, sendBlock, playThroughStall } = await createStream(true);
  sendBlock({ startFrame: 123_456, frameCount: 8192 }, true);
  expect(playThroughStall(0.1).at(-1)).toBeCloseTo(0.5, 3);
  expect(host.requests).toEqual([]);
});

it('closes the socket with the reason for a malformed block', async () => {
  const { socket, socketListener, listener } = await createStream();
  socketListener.onMessage(new Uint8Array(3));
  expect(socket.close).toHaveBeenCalledWith(CloseStatus.invalidPayload, expect.stringContaining('3 bytes'));
  expect(listener.onMalformedBlock).toHaveBeenCalledTimes(1);
});

describe('a prefetch', () => {
  const TAP_SECONDS = 0.08;
  /** The smallest lead, and one request. */
  const NOTE_DELAY_FRAME_COUNT = 256;

  /** The Auto buffer has shrunk to one quantum. */
  async function createSettledStream() {
    const fixture = await createStream();
    fixture.playSeconds(8);
    return fixture;
  }

  it('leaves no gap in a held note across a 130 ms task', async () => {
    const { stream, playSeconds, playThroughLongTask } = await createSettledStream();
    stream.prefetchAudio();
    const samples = [...playSeconds(TAP_SECONDS), ...playThroughLongTask(0.13), ...playSeconds(1)];
    expect(new Set(samples)).toEqual(new Set([0.5]));
  });

  it('restores the note delay within 0.8 s, also after tasks that outlasted it', async () => {
    const { stream, playSeconds, playThroughLongTask, measureNoteDelay } = await createSettledStream();
    for (let count = 0; count < 3; count++) {
      stream.prefetchAudio();
      playSeconds(TAP_SECONDS);
      playThroughLongTask(0.2);
      playSeconds(0.52);
    }
    expect(measureNoteDelay()).toBeLessThanOrEqual(NOTE_DELAY_FRAME_COUNT);
  });

  it('leaves no gap after the task if the host renders at only twice real time', async () => {
    const { stream, host, sendBlock, playSeconds, playThroughStall, playThroughLongTask } = await createSettledStream();
    stream.prefetchAudio();
    playSeconds(TAP_SECONDS);
    playThroughLongTask(0.14);

    const samples: number[] = [];
    for (let renderedFrameCount = 0; samples.length < 0.1 * SAMPLE_RATE;) {
      while (host.requests.length > 0 && renderedFrameCount + host.requests[0].frameCount <= 2 * samples.length) {
        renderedFrameCount += host.requests[0].frameCount;
        sendBlock(host.requests.shift()!);
      }
      samples.push(...playThroughStall(0.001));
    }
    expect(new Set(samples)).toEqual(new Set([0.5]));
  });

  it('ends early after an event', async () => {
    const { stream, playSeconds, measureNoteDelay } = await createSettledStream();
    stream.prefetchAudio();
    playSeconds(TAP_SECONDS);
    stream.scheduleEvent('other');
    playSeconds(0.3);
    expect(measureNoteDelay()).toBeLessThanOrEqual(NOTE_DELAY_FRAME_COUNT);
  });

  it('keeps half of the length of a note that is played during it', async () => {
    const { stream, playSeconds } = await createSettledStream();
    stream.prefetchAudio();
    playSeconds(TAP_SECONDS);
    const startFrame = stream.scheduleEvent('noteOn')!;
    const heldFrameCount = playSeconds(0.05).length;
    expect(stream.scheduleEvent('other')! - startFrame).toBeCloseTo(heldFrameCount / 2, -1);
  });

  it('delays no note of a phrase', async () => {
    const { stream, playSeconds, measureNoteDelay } = await createSettledStream();
    stream.scheduleEvent('noteOn');
    playSeconds(0.4);
    stream.prefetchAudio();
    playSeconds(TAP_SECONDS);
    expect(measureNoteDelay()).toBeLessThanOrEqual(NOTE_DELAY_FRAME_COUNT);
  });

  it('delays no note that follows silence', async () => {
    const { stream, host, playSeconds, measureNoteDelay } = await createSettledStream();
    host.getSample = () => 0;
    playSeconds(0.01);
    stream.prefetchAudio();
    playSeconds(TAP_SECONDS);
    expect(measureNoteDelay()).toBeLessThanOrEqual(NOTE_DELAY_FRAME_COUNT);
  });
});
