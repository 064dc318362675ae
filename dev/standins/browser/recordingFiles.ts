import type { RecordingFile, RecordingFiles } from '@lib/platform/recordingFiles';

import { downloadFile } from '../../../desktop/adapters/downloadFile';

const STORE_NAME = 'pages';
const PAGE_BYTES = 65_536;

/** A file is a sequence of pages, of which only the last is shorter than PAGE_BYTES. */
interface Page {
  fileName: string;
  index: number;
  bytes: Uint8Array<ArrayBuffer>;
}

/**
 * Keeps recordings in IndexedDB, where each write survives a closed tab. (The origin private file system commits a
 * page's writes only on close.) Sharing downloads the file.
 */
export function createBrowserRecordingFiles(): RecordingFiles {
  const openRequest = indexedDB.open('plughop-recordings');
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: ['fileName', 'index'] });
  const database = waitForRequest(openRequest);

  async function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
    return waitForRequest(createRequest((await database).transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME)));
  }

  async function readPages(fileName: string, firstIndex?: number, lastIndex?: number): Promise<Blob> {
    const pages = await runRequest<Page[]>((store) => store.getAll(createPageRange(fileName, firstIndex, lastIndex)));
    const parts = pages.map(({ bytes }) => bytes);
    return new Blob(parts, { type: 'audio/wav' });
  }

  async function writePage(fileName: string, index: number, pageOffset: number, part: Uint8Array): Promise<void> {
    const page = await runRequest<Page | undefined>((store) => store.get([fileName, index]));
    const bytes = new Uint8Array(Math.max(page?.bytes.length ?? 0, pageOffset + part.length));
    bytes.set(page?.bytes ?? []);
    bytes.set(part, pageOffset);
    await runRequest((store) => store.put({ fileName, index, bytes } satisfies Page));
  }

  async function getByteCount(fileName: string): Promise<number> {
    const cursor = await runRequest((store) => store.openCursor(createPageRange(fileName), 'prev'));
    if (cursor === null) {
      throw new Error(`file ${fileName} does not exist`);
    }
    const lastPage = cursor.value as Page;
    return lastPage.index * PAGE_BYTES + lastPage.bytes.length;
  }

  async function openFile(fileName: string): Promise<RecordingFile> {
    await getByteCount(fileName);
    return {
      getByteCount: () => getByteCount(fileName),
      async readBytes(offset, byteCount) {
        const pages = await readPages(fileName, getPageIndex(offset), getPageIndex(offset + byteCount));
        const pageOffset = offset % PAGE_BYTES;
        return new Uint8Array(await pages.slice(pageOffset, pageOffset + byteCount).arrayBuffer());
      },
      async writeBytes(offset, bytes) {
        for (let index = 0; index < bytes.length;) {
          const pageOffset = (offset + index) % PAGE_BYTES;
          const part = bytes.subarray(index, index + PAGE_BYTES - pageOffset);
          await writePage(fileName, getPageIndex(offset + index), pageOffset, part);
          index += part.length;
        }
      },
      close: async () => undefined,
    };
  }

  return {
    openFile,
    async createFile(fileName) {
      await runRequest((store) => store.add({ fileName, index: 0, bytes: new Uint8Array() } satisfies Page));
      return openFile(fileName);
    },
    deleteFile: (fileName) => runRequest((store) => store.delete(createPageRange(fileName))),
    async listFileNames() {
      const keys = (await runRequest((store) => store.getAllKeys())) as [string, number][];
      return keys.filter(([, index]) => index === 0).map(([fileName]) => fileName);
    },
    getFileUri: (fileName) => `indexeddb:${fileName}`,
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async shareFile(fileName, sharedFileName) {
      downloadFile(await readPages(fileName), sharedFileName);
    },
  };
}

function getPageIndex(offset: number): number {
  return Math.floor(offset / PAGE_BYTES);
}

function createPageRange(fileName: string, firstIndex: number = 0, lastIndex: number = Infinity): IDBKeyRange {
  return IDBKeyRange.bound([fileName, firstIndex], [fileName, lastIndex]);
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}
