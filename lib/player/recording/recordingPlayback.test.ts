import { setImmediate as flushPromises } from 'node:timers/promises';

import { LockstepAudioOutput } from '@/dev/standins/node/lockstepAudioOutput';
import { generateSine, measureLargestStep, measurePeak, measurePitch } from '@/dev/testing/audioAnalysis';
import { RecordingFixture } from '@/dev/testing/recordingFixture';

import { RecordingPlayback } from './recordingPlayback';

/** One second in which each sample equals its position in seconds. */
const RAMP = Float32Array.from({ length: 48_000 }, (_, index) => index / 48_000);

async function startPlayback(channel: Float32Array = RAMP, outputSampleRate = 48_000) {
  const fixture = new RecordingFixture();
  const recording = await fixture.recordAudio(channel);
  const output = new LockstepAudioOutput(outputSampleRate);
  const subscribeToOutput = jest.spyOn(output, 'subscribe');
  const playback = new RecordingPlayback(fixture.library, output);
  playback.play(recording);

  async function captureAudio(seconds: number) {
    await flushPromises();
    return (await output.captureSeconds(seconds)).left;
  }
  return { fixture, recording, output, subscribeToOutput, playback, captureAudio };
}

it('reports the position that is heard', async () => {
  const { playback, captureAudio } = await startPlayback();
  const heardPositionSec = (await captureAudio(0.8)).at(-1)!;
  expect(heardPositionSec).toBeGreaterThan(0.7);
  expect(playback.getPositionSec()).toBeCloseTo(heardPositionSec, 3);
});

it('seeks without a click', async () => {
  const { playback, captureAudio } = await startPlayback();
  const samplesBefore = await captureAudio(0.3);
  playback.seek(0.7);
  const samples = [...samplesBefore, ...(await captureAudio(0.1))];
  expect(samples.at(-1)).toBeCloseTo(0.75, 2);
  expect(measureLargestStep(samples)).toBeLessThan(0.01);
});

it('continues from where it was paused', async () => {
  const { playback, recording, captureAudio } = await startPlayback();
  await captureAudio(0.3);
  playback.pause();
  expect((await captureAudio(0.1)).at(-1)).toBe(0);
  playback.play(recording);
  expect((await captureAudio(0.1)).at(-1)).toBeCloseTo(0.3, 2);
});

it('plays to the end', async () => {
  const { captureAudio } = await startPlayback();
  expect(measurePeak(await captureAudio(1.04))).toBeGreaterThan(0.98);
});

it('stops, rewinds and closes the file at the end', async () => {
  const { fixture, output, playback, captureAudio } = await startPlayback();
  await captureAudio(1.04);
  output.skipSeconds(0.1);
  await flushPromises();
  expect(playback.getStatus().isPlaying).toBe(false);
  expect(playback.getPositionSec()).toBe(0);
  expect(fixture.files.openFileCount).toBe(0);
});

it('keeps the pitch on an output with another sample rate', async () => {
  const { captureAudio } = await startPlayback(generateSine(440, 48_000, 24_000), 44_100);
  expect(measurePitch(await captureAudio(0.4), 44_100)).toBeCloseTo(440, 0);
});

it('reads less than a second ahead in an hour-long file', async () => {
  const { fixture, recording, playback } = await startPlayback();
  const file = await fixture.files.createFile('long');
  const readBytes = jest.spyOn(file, 'readBytes').mockImplementation(async (_, byteCount) => new Uint8Array(byteCount));
  jest.spyOn(fixture.files, 'openFile').mockResolvedValue(file);
  playback.play({ ...recording, durationSec: 3600 }, 1800);
  await flushPromises();
  const readSeconds = readBytes.mock.calls.map(([offset]) => Math.floor(offset / 6 / 48_000));
  expect(new Set(readSeconds)).toEqual(new Set([1800]));
});

it('leaves one file open after rapid seeking', async () => {
  const { fixture, playback } = await startPlayback();
  [0.1, 0.2, 0.3].forEach((positionSec) => playback.seek(positionSec));
  await flushPromises();
  expect(fixture.files.openFileCount).toBe(1);
});

it('stops when the recording is deleted', async () => {
  const { fixture, recording, playback } = await startPlayback();
  await fixture.library.deleteRecording(recording.id);
  expect(playback.getStatus()).toEqual({ isPlaying: false });
});

it('pauses when the output is interrupted', async () => {
  const { output, subscribeToOutput, playback, recording } = await startPlayback();
  jest.spyOn(output, 'getStatus').mockReturnValue({ isInterrupted: true, isBluetooth: false });
  subscribeToOutput.mock.calls[0][0]();
  expect(playback.getStatus()).toEqual({ recordingId: recording.id, isPlaying: false });
});

it('says why a missing file cannot be played', async () => {
  const { playback, recording } = await startPlayback();
  playback.play({ ...recording, id: 'missing' });
  await flushPromises();
  expect(playback.getStatus()).toMatchObject({ isPlaying: false, error: expect.stringContaining('does not exist') });
});
