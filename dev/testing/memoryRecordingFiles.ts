import type { RecordingFile, RecordingFiles } from '@lib/platform/recordingFiles';

export interface MemoryRecordingFiles extends RecordingFiles {
  readonly contentsByName: Map<string, Uint8Array>;
  readonly sharedFileNames: string[];
  freeByteCount: number;
  openFileCount: number;
}

/** A write that needs more than `freeByteCount` fails. Writes do not lower it. */
export function createMemoryRecordingFiles(): MemoryRecordingFiles {
  const contentsByName = new Map<string, Uint8Array>();

  function getContents(fileName: string): Uint8Array {
    const contents = contentsByName.get(fileName);
    if (contents === undefined) {
      throw new Error(`file ${fileName} does not exist`);
    }
    return contents;
  }

  async function openFile(fileName: string): Promise<RecordingFile> {
    getContents(fileName);
    files.openFileCount++;
    return {
      getByteCount: async () => getContents(fileName).length,
      readBytes: async (offset, byteCount) => getContents(fileName).slice(offset, offset + byteCount),
      async writeBytes(offset, bytes) {
        const previousContents = getContents(fileName);
        const contents = new Uint8Array(Math.max(previousContents.length, offset + bytes.length));
        if (contents.length - previousContents.length > files.freeByteCount) {
          throw new Error(`no space for ${bytes.length} bytes`);
        }
        contents.set(previousContents);
        contents.set(bytes, offset);
        contentsByName.set(fileName, contents);
      },
      close: async () => void files.openFileCount--,
    };
  }

  const files: MemoryRecordingFiles = {
    contentsByName,
    sharedFileNames: [],
    freeByteCount: 64_000_000_000,
    openFileCount: 0,
    openFile,
    async createFile(fileName) {
      if (contentsByName.has(fileName)) {
        throw new Error(`file ${fileName} exists`);
      }
      contentsByName.set(fileName, new Uint8Array());
      return openFile(fileName);
    },
    deleteFile: async (fileName) => void contentsByName.delete(fileName),
    listFileNames: async () => [...contentsByName.keys()],
    getFileUri: (fileName) => `memory:${fileName}`,
    getFreeByteCount: async () => files.freeByteCount,
    shareFile: async (_, sharedFileName) => void files.sharedFileNames.push(sharedFileName),
  };
  return files;
}
