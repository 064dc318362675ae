import { shareAsync } from 'expo-sharing';

import { entriesByUri, Paths } from '@/dev/testing/fakeFileSystem';

import { createPhoneRecordingFiles } from './recordingFiles';

jest.mock('expo-file-system', () => jest.requireActual('@/dev/testing/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createPhoneRecordingFiles();

beforeEach(() => {
  entriesByUri.clear();
  Paths.availableDiskSpace = 1000;
});

async function createTake() {
  const file = await files.createFile('take.wav');
  await file.writeBytes(0, Uint8Array.of(1, 2, 3, 4));
  await file.close();
}

it('lists nothing before the first recording', async () => {
  expect(await files.listFileNames()).toEqual([]);
});

it('reads and writes at any offset', async () => {
  await createTake();
  const file = await files.openFile('take.wav');
  await file.writeBytes(3, Uint8Array.of(8, 9));
  expect([await file.readBytes(2, 10), await file.getByteCount()]).toEqual([Uint8Array.of(3, 8, 9), 5]);
});

it('does not overwrite a file', async () => {
  await createTake();
  await expect(files.createFile('take.wav')).rejects.toThrow('already exists');
});

it('does not create a file by opening it', async () => {
  await expect(files.openFile('missing.wav')).rejects.toThrow('does not exist');
});

it('deletes a file', async () => {
  await createTake();
  await files.deleteFile('take.wav');
  expect(await files.listFileNames()).toEqual([]);
});

it('accepts the deletion of a missing file', async () => {
  await expect(files.deleteFile('missing.wav')).resolves.toBeUndefined();
});

it('shares a copy under the given name, and keeps only the latest copy', async () => {
  await createTake();
  await files.shareFile('take.wav', 'Verse.wav');
  await files.shareFile('take.wav', 'Chorus.wav');
  const sharedUri = 'file:///cache/shared-recording/Chorus.wav';
  expect(shareAsync).toHaveBeenLastCalledWith(sharedUri, expect.objectContaining({ mimeType: 'audio/wav' }));
  expect([...entriesByUri].filter(([uri]) => /cache.*wav$/.test(uri))).toEqual([[sharedUri, [1, 2, 3, 4]]]);
});

it('shares the file itself when there is no room for a copy', async () => {
  await createTake();
  Paths.availableDiskSpace = 3;
  await files.shareFile('take.wav', 'Verse.wav');
  expect(shareAsync).toHaveBeenLastCalledWith(files.getFileUri('take.wav'), expect.anything());
});
