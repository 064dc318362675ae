import type { RecordingFile, RecordingFiles } from '@lib/platform/recordingFiles';

import type * as Api from '../api/desktop';
import type { LocalServer } from '../server/localServer';
import { downloadFile } from './downloadFile';

const FILE_URL = '/desktop/v1/recordings/{fileName}';

/** Keeps recordings in the server's data directory. Sharing downloads a copy. */
export function createServerRecordingFiles(server: LocalServer): RecordingFiles {
  const { client, windowId } = server;
  const query = { windowId };
  const describeDirectory = (): Promise<Api.RecordingDirectory> =>
    client.sendRequest<Api.ListRecordingFilesData, Api.RecordingDirectory>('GET', { url: '/desktop/v1/recordings' });

  return {
    async createFile(fileName) {
      await client.sendRequest<Api.CreateRecordingFileData>('POST', { url: FILE_URL, path: { fileName }, query });
      return createFileHandle(server, fileName, 0);
    },
    async openFile(fileName) {
      const { byteCounts } = await describeDirectory();
      if (!(fileName in byteCounts)) {
        throw new Error(`file ${fileName} does not exist`);
      }
      return createFileHandle(server, fileName, byteCounts[fileName]);
    },
    deleteFile: (fileName) =>
      client.sendRequest<Api.DeleteRecordingFileData>('DELETE', { url: FILE_URL, path: { fileName }, query }),
    listFileNames: async () => Object.keys((await describeDirectory()).byteCounts),
    getFileUri: (fileName) => client.buildUrl({ url: FILE_URL, path: { fileName } }),
    getFreeByteCount: async () => (await describeDirectory()).freeByteCount,
    async shareFile(fileName, sharedFileName) {
      const request: Api.ReadRecordingFileData = { url: FILE_URL, path: { fileName } };
      downloadFile(
        await client.sendRequest<typeof request, Blob>('GET', request, { responseType: 'blob' }),
        sharedFileName,
      );
    },
  };
}

/** Only the active window writes, so the handle can keep the file's length itself. */
function createFileHandle(
  { client, windowId }: LocalServer,
  fileName: string,
  initialByteCount: number,
): RecordingFile {
  const request: Api.ReadRecordingFileData = { url: FILE_URL, path: { fileName } };
  let fileByteCount = initialByteCount;
  return {
    getByteCount: async () => fileByteCount,
    async readBytes(offset, byteCount) {
      const lastOffset = Math.min(offset + byteCount, fileByteCount) - 1;
      if (lastOffset < offset) {
        return new Uint8Array();
      }
      const options = { responseType: 'arraybuffer', headers: { Range: `bytes=${offset}-${lastOffset}` } } as const;
      return new Uint8Array(await client.sendRequest<typeof request, ArrayBuffer>('GET', request, options));
    },
    async writeBytes(offset, bytes) {
      const body = new Blob([bytes as Uint8Array<ArrayBuffer>]);
      await client.sendRequest<Api.WriteRecordingFileData>('PATCH', { ...request, query: { windowId, offset }, body });
      fileByteCount = Math.max(fileByteCount, offset + body.size);
    },
    close: async () => undefined,
  };
}
