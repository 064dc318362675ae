import { setImmediate as flushPromises } from 'node:timers/promises';

import { RecordingFixture } from '@/dev/testing/recordingFixture';
import { encodeWavHeader, WAV_HEADER_BYTES } from '@lib/audio/wav';

const AUDIO = new Float32Array(24_000).fill(0.5);

let fixture: RecordingFixture;

beforeEach(() => {
  fixture = new RecordingFixture();
});

async function abandonTake(channel: Float32Array) {
  await fixture.recorder.start(fixture.session);
  fixture.emitAudio(channel);
  await flushPromises();
}

it('lists recordings again after a restart', async () => {
  const recording = await fixture.recordAudio(AUDIO);
  expect(await fixture.listAfterRestart()).toEqual([recording]);
});

it('lists the newest recording first, also after an older one was renamed', async () => {
  jest.useFakeTimers();
  const { id: olderId } = await fixture.recordAudio(AUDIO);
  jest.advanceTimersByTime(1000);
  const { id: newerId } = await fixture.recordAudio(AUDIO);
  jest.useRealTimers();

  await fixture.library.renameRecording(olderId, 'Verse idea');

  expect(fixture.library.getRecordings().map(({ id }) => id)).toEqual([newerId, olderId]);
});

it('recovers a take of a killed app with its header and waveform', async () => {
  await abandonTake(AUDIO);
  expect(await fixture.listAfterRestart()).toMatchObject([
    { pluginName: 'Keys', durationSec: 16_384 / 48_000, peaks: new Array(256).fill(0.5) },
  ]);
  const header = fixture.files.contentsByName.get('take-1.wav')?.subarray(0, WAV_HEADER_BYTES);
  expect(header).toEqual(encodeWavHeader(48_000, 16_384));
});

it('removes a killed take that holds no audio', async () => {
  await abandonTake(new Float32Array());
  expect(await fixture.listAfterRestart()).toEqual([]);
  expect([await fixture.files.listFileNames(), await fixture.storage.getAllKeys()]).toEqual([[], []]);
});

it('recovers a recording whose record is damaged', async () => {
  await fixture.recordAudio(AUDIO);
  await fixture.storage.setItem('recording/take-1', '{');
  expect(await fixture.listAfterRestart()).toMatchObject([{ name: 'Recovered recording', durationSec: 0.5 }]);
});

it('leaves a file in another format untouched', async () => {
  fixture.files.contentsByName.set('other.wav', new Uint8Array(100).fill(7));
  expect(await fixture.listAfterRestart()).toEqual([]);
  expect(fixture.files.contentsByName.get('other.wav')).toEqual(new Uint8Array(100).fill(7));
});

it('lists the other recordings when a take cannot be read', async () => {
  await fixture.recordAudio(AUDIO);
  await abandonTake(AUDIO);
  jest.spyOn(fixture.files, 'openFile').mockRejectedValue(new Error('input/output error'));
  const library = fixture.createLibrary();
  await expect(library.load()).rejects.toThrow('input/output error');
  expect(library.getRecordings()).toHaveLength(1);
});

it('stores a new name', async () => {
  const { id } = await fixture.recordAudio(AUDIO);
  await fixture.library.renameRecording(id, '  Verse idea ');
  expect(await fixture.listAfterRestart()).toMatchObject([{ name: 'Verse idea', pluginName: 'Keys' }]);
});

it('refuses an invisible name', async () => {
  const { id } = await fixture.recordAudio(AUDIO);
  await expect(fixture.library.renameRecording(id, '\u200b ')).rejects.toThrow('Enter a name');
});

it('deletes both the file and the entry', async () => {
  await fixture.library.deleteRecording((await fixture.recordAudio(AUDIO)).id);
  expect(fixture.library.getRecordings()).toEqual([]);
  expect([await fixture.files.listFileNames(), await fixture.storage.getAllKeys()]).toEqual([[], []]);
});

it('shares under a name that every file system accepts', async () => {
  const { id } = await fixture.recordAudio(AUDIO);
  await fixture.library.renameRecording(id, '../AC/DC: 100% さくら?');
  await fixture.library.shareRecording(id);
  expect(fixture.files.sharedFileNames).toEqual([expect.stringMatching(/^AC DC 100 さくら [\d-]{10} [\d.]{8}\.wav$/)]);
});
