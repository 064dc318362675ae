import { AppState, Platform } from 'react-native';

import { measureLargestStep, measurePeak } from '@/dev/testing/audioAnalysis';
import {
  AudioContext,
  AudioManager,
  DRIVER_START_MS,
  PlaybackNotificationManager,
  systemEvents,
} from '@/dev/testing/fakeAudioApi';
import { sliceSamples } from '@lib/audio/stereoSamples';

import { createPhoneAudioOutput, IDLE_TIMEOUT_MS } from './audioOutput';
import { disableBackgroundTimers, enableBackgroundTimers } from './backgroundTimers';

jest.mock('react-native-audio-api', () => jest.requireActual('@/dev/testing/fakeAudioApi'));
jest.mock('./backgroundTimers');

const CONSTANT = { left: new Float32Array(256).fill(0.5), right: new Float32Array(256) };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  systemEvents.events = {};
  AudioManager.getDevicesInfo.mockResolvedValue({ currentOutputs: [{ category: 'Speaker' }], availableOutputs: [] });
});
afterEach(() => jest.clearAllTimers());

async function openStream() {
  const output = createPhoneAudioOutput();
  const onClockAdvance = jest.fn();
  const pendingStream = output.openStream(onClockAdvance);
  await jest.advanceTimersByTimeAsync(DRIVER_START_MS);
  return { output, stream: await pendingStream, onClockAdvance, context: AudioContext.latest };
}

async function emitSystemEvent(name: string, event: object) {
  systemEvents.emit(name, event);
  await jest.advanceTimersByTimeAsync(DRIVER_START_MS);
}

it('starts samples at their frame', async () => {
  const { stream, context } = await openStream();
  context.renderQuanta(1);
  stream.writeSamples(300, CONSTANT);
  expect(context.renderQuanta(2).findIndex((sample) => sample > 0)).toBe(300 - 128);
});

it('plays consecutive views of one array without anything between them', async () => {
  const { stream, context } = await openStream();
  const left = Float32Array.from({ length: 512 }, (_, index) => index / 512);
  [0, 128, 256, 384].forEach((frame) =>
    stream.writeSamples(frame, sliceSamples({ left, right: left }, frame, frame + 128)),
  );
  expect(context.renderQuanta(4).slice(128)).toEqual([...left.slice(128)]);
});

it('fades out on an underrun although no JavaScript runs', async () => {
  const { stream, context } = await openStream();
  stream.writeSamples(0, CONSTANT);
  const samples = context.renderQuanta(4);
  expect([samples[255], samples[400]]).toEqual([0.5, 0]);
  expect(measureLargestStep(samples)).toBeLessThan(0.005);
});

it('keeps its timing across a gap', async () => {
  const { stream, context } = await openStream();
  stream.writeSamples(0, CONSTANT);
  stream.writeSamples(1000, CONSTANT);
  expect(context.renderQuanta(8).lastIndexOf(0)).toBe(999);
});

it('wakes a stream that has nothing queued', async () => {
  const { stream, onClockAdvance, context } = await openStream();
  context.renderQuanta(3);
  expect([onClockAdvance.mock.calls.length, stream.getCurrentFrame()]).toEqual([3, 384]);
});

it('mixes two streams', async () => {
  const { output, stream, context } = await openStream();
  stream.writeSamples(0, CONSTANT);
  (await output.openStream(jest.fn())).writeSamples(0, CONSTANT);
  expect(context.renderQuanta(2).at(-1)).toBe(1);
});

it('opens a second stream while the driver is starting', async () => {
  const output = createPhoneAudioOutput();
  const pendingStreams = Promise.all([output.openStream(jest.fn()), output.openStream(jest.fn())]);
  await jest.advanceTimersByTimeAsync(DRIVER_START_MS);
  expect(await pendingStreams).toHaveLength(2);
  expect(AudioContext.latest.state).toBe('running');
});

it('closes a context whose driver never starts', async () => {
  const resume = jest.spyOn(AudioContext.prototype, 'resume').mockResolvedValue();
  const rejection = expect(createPhoneAudioOutput().openStream(jest.fn())).rejects.toThrow('did not start');
  await jest.runAllTimersAsync();
  resume.mockRestore();
  await rejection;
  expect(AudioContext.latest.state).toBe('closed');
});

it('fades a stream that is closed', async () => {
  const { stream, context } = await openStream();
  stream.close();
  expect(context.gainNodes[0].gain.setTargetAtTime).toHaveBeenCalledWith(0, 0, expect.any(Number));
  expect(context.gainNodes[0].disconnect).not.toHaveBeenCalled();
});

it.each([
  [44_100, 44_100],
  [16_000, 48_000],
])('runs a device that prefers %d Hz at %d Hz', async (preferredSampleRate, expectedSampleRate) => {
  AudioManager.getDevicePreferredSampleRate.mockReturnValueOnce(preferredSampleRate);
  expect((await openStream()).stream.sampleRate).toBe(expectedSampleRate);
});

it('falls silent during a call', async () => {
  const { output, context } = await openStream();
  await emitSystemEvent('interruption', { type: 'began' });
  expect([output.getStatus().isInterrupted, context.state]).toEqual([true, 'suspended']);
});

it('resumes after a call without stale audio', async () => {
  const { output, stream, context } = await openStream();
  stream.writeSamples(0, CONSTANT);
  await emitSystemEvent('interruption', { type: 'began' });
  stream.writeSamples(256, CONSTANT);
  jest.advanceTimersByTime(2000 - 2 * DRIVER_START_MS);
  await emitSystemEvent('interruption', { type: 'ended' });
  expect([output.getStatus().isInterrupted, context.state, stream.getCurrentFrame()]).toEqual([
    false,
    'running',
    96_000,
  ]);
  expect(measurePeak(context.renderQuanta(4))).toBe(0);
});

it('stays interrupted while the system refuses the output', async () => {
  const { output } = await openStream();
  await emitSystemEvent('interruption', { type: 'began' });
  AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error('a call is active'));
  output.resume();
  await jest.advanceTimersByTimeAsync(DRIVER_START_MS);
  expect(output.getStatus().isInterrupted).toBe(true);
});

it('resumes in the foreground when an interruption never ends', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { context } = await openStream();
  await emitSystemEvent('interruption', { type: 'began' });
  addEventListener.mock.calls[0][1]('active');
  await jest.advanceTimersByTimeAsync(DRIVER_START_MS);
  expect(context.state).toBe('running');
});

it('treats unplugged headphones as a momentary interruption', async () => {
  const { output, stream, context } = await openStream();
  const interruptedStates: boolean[] = [];
  output.subscribe(() => interruptedStates.push(output.getStatus().isInterrupted));
  stream.writeSamples(0, CONSTANT);
  await emitSystemEvent('routeChange', { reason: 'OldDeviceUnavailable' });
  expect(interruptedStates).toEqual([true, false]);
  expect(measurePeak(context.renderQuanta(2))).toBe(0);
});

it('reports a Bluetooth route on iOS when the route changes', async () => {
  const { output } = await openStream();
  AudioManager.getDevicesInfo.mockResolvedValue({ currentOutputs: [{ category: 'BluetoothA2DPOutput' }] });
  await emitSystemEvent('routeChange', { reason: 'NewDeviceAvailable' });
  expect(output.getStatus().isBluetooth).toBe(true);
});

it('finds a Bluetooth route on Android by polling', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { output } = await openStream();
  AudioManager.getDevicesInfo.mockResolvedValue({ availableOutputs: [{ category: 'Bluetooth A2DP' }] });
  await jest.advanceTimersByTimeAsync(3000);
  expect(output.getStatus().isBluetooth).toBe(true);
});

it("releases the output and Android's foreground service after the last stream closed", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { stream, context } = await openStream();
  stream.close();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
  expect(context.state).toBe('closed');
  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
  expect(PlaybackNotificationManager.hide).toHaveBeenCalled();
});

it("keeps Android's timers running for as long as it holds the output", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { stream } = await openStream();
  expect(enableBackgroundTimers).toHaveBeenCalled();
  expect(disableBackgroundTimers).not.toHaveBeenCalled();

  stream.close();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
  expect(disableBackgroundTimers).toHaveBeenCalled();
});

it('keeps the output while one stream replaces another', async () => {
  const { output, stream } = await openStream();
  stream.close();
  await output.openStream(jest.fn());
  await jest.advanceTimersByTimeAsync(2 * IDLE_TIMEOUT_MS);
  expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalledWith(false);
});
