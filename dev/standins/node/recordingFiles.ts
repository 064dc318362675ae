import { copyFile, mkdir, open, readdir, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { RecordingFile, RecordingFiles } from '@lib/platform/recordingFiles';

/** Keeps recordings in `directory`, which must exist. Sharing copies the file into its subdirectory `shared`. */
export function createNodeRecordingFiles(directory: string): RecordingFiles {
  return {
    createFile: (fileName) => openRecordingFile(join(directory, fileName), 'wx+'),
    openFile: (fileName) => openRecordingFile(join(directory, fileName), 'r+'),
    deleteFile: (fileName) => rm(join(directory, fileName), { force: true }),
    listFileNames: () => readdir(directory),
    getFileUri: (fileName) => pathToFileURL(join(directory, fileName)).href,
    async getFreeByteCount() {
      const { bavail, bsize } = await statfs(directory);
      return bavail * bsize;
    },
    async shareFile(fileName, sharedFileName) {
      await mkdir(join(directory, 'shared'), { recursive: true });
      await copyFile(join(directory, fileName), join(directory, 'shared', sharedFileName));
    },
  };
}

async function openRecordingFile(path: string, flags: string): Promise<RecordingFile> {
  const handle = await open(path, flags);
  return {
    getByteCount: async () => (await handle.stat()).size,
    async readBytes(offset, byteCount) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(byteCount), 0, byteCount, offset);
      return buffer.subarray(0, bytesRead);
    },
    async writeBytes(offset, bytes) {
      const { bytesWritten } = await handle.write(bytes, 0, bytes.length, offset);
      if (bytesWritten !== bytes.length) {
        throw new Error(`wrote ${bytesWritten} of ${bytes.length} bytes to ${path}`);
      }
    },
    close: () => handle.close(),
  };
}
