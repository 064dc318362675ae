/** An open file. The caller awaits each operation before it starts the next. */
export interface RecordingFile {
  getByteCount(): Promise<number>;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** `offset` is at most the file's length. Written bytes survive a kill of the app. */
  writeBytes(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The directory that holds this device's recordings. */
export interface RecordingFiles {
  /** Creates an empty file. Rejects if `fileName` exists. */
  createFile(fileName: string): Promise<RecordingFile>;
  /** Opens a file for reading and writing. Rejects if `fileName` does not exist. */
  openFile(fileName: string): Promise<RecordingFile>;
  /** Does nothing if `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** The result can change between launches, because iOS moves an app's directory on update. */
  getFileUri(fileName: string): string;
  getFreeByteCount(): Promise<number>;
  /** Offers the WAV file to other apps, which see it as `sharedFileName`. */
  shareFile(fileName: string, sharedFileName: string): Promise<void>;
}
