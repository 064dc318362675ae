import { setImmediate as flushPromises } from 'node:timers/promises';

import { generateSine, measurePeak } from '@/dev/testing/audioAnalysis';
import { RecordingFixture } from '@/dev/testing/recordingFixture';
import { decodeWavFrames, encodeWavHeader, WAV_HEADER_BYTES } from '@lib/audio/wav';

import { MIN_FREE_BYTE_COUNT } from './recorder';

const HALF_SECOND = generateSine(440, 48_000, 24_000);

async function startTake(maxFrameCount?: number) {
  const fixture = new RecordingFixture(maxFrameCount);
  await fixture.recorder.start(fixture.session);
  fixture.emitAudio(HALF_SECOND);
  await flushPromises();
  return fixture;
}

it('saves every sample in a complete WAV file', async () => {
  const { recorder, files } = await startTake();
  await recorder.stop();
  const contents = files.contentsByName.get('take-1.wav')!;
  const { right } = decodeWavFrames(contents.subarray(WAV_HEADER_BYTES));
  expect(contents.subarray(0, WAV_HEADER_BYTES)).toEqual(encodeWavHeader(48_000, 24_000));
  expect(measurePeak(HALF_SECOND.map((sample, index) => sample - right[index]))).toBeLessThan(2 ** -22);
});

it('closes the file of a finished take', async () => {
  const { recorder, files } = await startTake();
  await recorder.stop();
  expect(files.openFileCount).toBe(0);
});

it('lists a take only when it is finished', async () => {
  const { recorder, library } = await startTake();
  await library.load();
  expect(library.getRecordings()).toEqual([]);
  await recorder.stop();
  expect(library.getRecordings()).toMatchObject([{ pluginName: 'Keys', durationSec: 0.5, bitDepth: 24 }]);
});

it('keeps no empty take', async () => {
  const { recorder, session, files, results } = new RecordingFixture();
  await Promise.all([recorder.start(session), recorder.stop()]);
  expect(files.contentsByName.size).toBe(0);
  expect(results).toEqual([{ reason: 'requested' }]);
});

it('starts one take on a double tap', async () => {
  const { recorder, session, files } = new RecordingFixture();
  await Promise.all([recorder.start(session), recorder.start(session)]);
  expect(files.contentsByName.size).toBe(1);
});

it('starts a new take while the previous one is being saved', async () => {
  const { recorder, session, library } = await startTake();
  await Promise.all([recorder.stop(), recorder.start(session)]);
  expect([recorder.getState(), library.getRecordings().length]).toEqual(['recording', 1]);
});

it.each([
  ['reconnecting', 'connection_lost'],
  ['closed', 'session_closed'],
] as const)('saves the audio so far when the session is %s', async (state, reason) => {
  const { sessionStore, results } = await startTake();
  sessionStore.updateStatus({ state });
  await flushPromises();
  expect(results).toMatchObject([{ reason, recording: { durationSec: 0.5 } }]);
});

it('refuses to start while the session reconnects', async () => {
  const { recorder, session, sessionStore } = new RecordingFixture();
  sessionStore.updateStatus({ state: 'reconnecting' });
  await expect(recorder.start(session)).rejects.toThrow('not connected');
});

it('refuses to start below 100 MB of free space', async () => {
  const { recorder, session, files } = new RecordingFixture();
  files.freeByteCount = MIN_FREE_BYTE_COUNT - 1;
  await expect(recorder.start(session)).rejects.toThrow('100 MB');
});

it('stops and saves when free space falls below 100 MB', async () => {
  const fixture = await startTake();
  fixture.files.freeByteCount = MIN_FREE_BYTE_COUNT - 1;
  fixture.emitAudio(new Float32Array(48_000));
  await flushPromises();
  expect(fixture.results).toMatchObject([{ reason: 'low_space', recording: { durationSec: 1.5 } }]);
});

it('stops and saves before the size limit', async () => {
  const { results } = await startTake(12_100);
  expect(results).toMatchObject([{ reason: 'size_limit', recording: { durationSec: 0.25 } }]);
});

it('keeps what was stored before a write failed', async () => {
  const fixture = await startTake();
  fixture.files.freeByteCount = 0;
  fixture.emitAudio(new Float32Array(10_000));
  await flushPromises();
  expect(fixture.results).toMatchObject([{ reason: 'write_failed', recording: { durationSec: 16_384 / 48_000 } }]);
});

it('stops instead of filling memory when writes never finish', async () => {
  const fixture = new RecordingFixture();
  const file = await fixture.files.createFile('blocked.wav');
  jest.spyOn(fixture.files, 'createFile').mockResolvedValue(file);
  await fixture.recorder.start(fixture.session);
  jest.spyOn(file, 'writeBytes').mockReturnValue(new Promise(() => undefined));
  const second = { left: new Float32Array(48_000), right: new Float32Array(48_000) };
  for (let count = 0; count < 60; count++) {
    fixture.sessionStore.events.emit('audio', second, 0);
  }
  expect(fixture.recorder.getState()).toBe('saving');
});
