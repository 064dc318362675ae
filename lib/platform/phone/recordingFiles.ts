import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { RecordingFile, RecordingFiles } from '../recordingFiles';

const SHARING_OPTIONS = { mimeType: 'audio/wav', UTI: 'com.microsoft.waveform-audio' };

export function createPhoneRecordingFiles(): RecordingFiles {
  const directory = new Directory(Paths.document, 'recordings');
  return {
    async createFile(fileName) {
      const file = new File(directory, fileName);
      file.create({ intermediates: true });
      return openRecordingFile(file);
    },
    async openFile(fileName) {
      const file = new File(directory, fileName);
      // On Android, opening a file for writing would create it.
      if (!file.exists) {
        throw new Error(`file ${fileName} does not exist`);
      }
      return openRecordingFile(file);
    },
    deleteFile: async (fileName) => deleteIfPresent(new File(directory, fileName)),
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    getFileUri: (fileName) => new File(directory, fileName).uri,
    getFreeByteCount: async () => Paths.availableDiskSpace,
    async shareFile(fileName, sharedFileName) {
      const sharedFile = await prepareSharedFile(new File(directory, fileName), sharedFileName);
      await shareAsync(sharedFile.uri, SHARING_OPTIONS);
    },
  };
}

/**
 * The receiver sees the file's own name, so a copy is shared. The copy stays until the next share, because on Android
 * the receiver reads it after the sheet has closed.
 */
async function prepareSharedFile(file: File, sharedFileName: string): Promise<File> {
  const sharedDirectory = new Directory(Paths.cache, 'shared-recording');
  deleteIfPresent(sharedDirectory);
  // Sharing is how a user frees a full device, so it must work without room for a copy.
  if (file.size >= Paths.availableDiskSpace) {
    return file;
  }
  sharedDirectory.create();
  const copy = new File(sharedDirectory, sharedFileName);
  await file.copy(copy);
  return copy;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function openRecordingFile(file: File): RecordingFile {
  const handle = file.open(FileMode.ReadWrite);
  return {
    async getByteCount() {
      const { size } = handle;
      if (size === null) {
        throw new Error(`cannot read the size of ${file.name}`);
      }
      return size;
    },
    async readBytes(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    async writeBytes(offset, bytes) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    },
    close: async () => handle.close(),
  };
}
