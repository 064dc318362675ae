import { format } from 'date-fns/format';
import { createStore } from 'zustand/vanilla';

import { countWavFrames, encodeWavHeader } from '@lib/audio/wav';
import type { RecordingFile, RecordingFiles } from '@lib/platform/recordingFiles';
import type { RecordStore } from '@lib/storage/recordStore';
import { UserFacingError } from '@lib/util/errors';
import { TaskQueue } from '@lib/util/taskQueue';

import {
  getRecordingFileName,
  type Recording,
  RECORDING_FILE_EXTENSION,
  recordingNameSchema,
  RECORDING_RECORD,
  type StoredRecording,
} from './recording';
import { recoverRecording } from './recoverRecording';

/** At four bytes a character, a shared file's name then stays within the 255 bytes that file systems allow. */
const MAX_SHARED_NAME_LENGTH = 56;

/** This device's recordings: their index in the record store, and their WAV files. */
export class RecordingLibrary {
  private readonly store = createStore<{ recordings: readonly Recording[] }>(() => ({ recordings: [] }));
  /** Keeps `load` from taking a new recording for an interrupted one. */
  private readonly queue = new TaskQueue();
  private readonly activeRecordingIds = new Set<string>();

  constructor(
    private readonly files: RecordingFiles,
    private readonly records: RecordStore,
  ) {}

  /** Returns the finished recordings, newest first, as the same array until they change. */
  readonly getRecordings = (): readonly Recording[] => this.store.getState().recordings;

  readonly subscribe = (listener: () => void): (() => void) => this.store.subscribe(listener);

  /** Reads the index and recovers interrupted takes. If one cannot be read, it lists the others and then rejects. */
  load(): Promise<void> {
    return this.queue.runTask(async () => {
      const records = await this.records.listRecords(RECORDING_RECORD);
      const recordsById = new Map(records.map((record) => [record.id, record]));
      const ids = (await this.files.listFileNames())
        .filter((fileName) => fileName.endsWith(RECORDING_FILE_EXTENSION))
        .map((fileName) => fileName.slice(0, -RECORDING_FILE_EXTENSION.length));
      this.setRecordings(ids.flatMap((id) => recordsById.get(id) ?? []).filter((record) => record.isComplete));

      const interruptedIds = ids.filter((id) => !recordsById.get(id)?.isComplete && !this.activeRecordingIds.has(id));
      const results = await Promise.allSettled(interruptedIds.map((id) => this.recoverFile(id, recordsById.get(id))));
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
    });
  }

  async renameRecording(id: string, name: string): Promise<void> {
    const result = recordingNameSchema.safeParse(name);
    if (!result.success) {
      throw new UserFacingError(result.error.issues[0].message);
    }
    await this.queue.runTask(() => this.storeRecording({ ...this.findRecord(id), name: result.data }));
  }

  deleteRecording(id: string): Promise<void> {
    return this.queue.runTask(() => this.deleteFileAndRecord(id));
  }

  async shareRecording(id: string): Promise<void> {
    await this.files.shareFile(getRecordingFileName(id), createSharedFileName(this.findRecord(id)));
  }

  openRecordingFile(id: string): Promise<RecordingFile> {
    return this.files.openFile(getRecordingFileName(id));
  }

  getFreeByteCount(): Promise<number> {
    return this.files.getFreeByteCount();
  }

  /** For the recorder. Stores an incomplete record, and returns its open file, which holds a header. */
  beginRecording(record: StoredRecording): Promise<RecordingFile> {
    return this.queue.runTask(async () => {
      const file = await this.files.createFile(getRecordingFileName(record.id));
      try {
        await file.writeBytes(0, encodeWavHeader(record.sampleRate, 0));
      } catch (error) {
        await file.close();
        throw error;
      }
      await this.records.writeRecord(RECORDING_RECORD, record, record.id);
      this.activeRecordingIds.add(record.id);
      return file;
    });
  }

  /** For the recorder. Lists the recording, or deletes it and returns undefined if it is empty. */
  finishRecording(record: StoredRecording): Promise<Recording | undefined> {
    return this.queue.runTask(async () => {
      this.activeRecordingIds.delete(record.id);
      await (record.durationSec > 0 ? this.storeRecording(record) : this.deleteFileAndRecord(record.id));
      return this.getRecordings().find(({ id }) => id === record.id);
    });
  }

  private async recoverFile(id: string, record: StoredRecording | undefined): Promise<void> {
    const file = await this.openRecordingFile(id);
    let isEmpty: boolean;
    try {
      isEmpty = countWavFrames(await file.getByteCount()) === 0;
      const recovered = await recoverRecording(file, id, record);
      if (recovered) {
        await this.storeRecording(recovered);
      }
    } finally {
      await file.close();
    }
    if (isEmpty) {
      await this.deleteFileAndRecord(id);
    }
  }

  private findRecord(id: string): StoredRecording {
    const recording = this.getRecordings().find((candidate) => candidate.id === id);
    if (!recording) {
      throw new UserFacingError('That recording no longer exists');
    }
    const { fileUri, ...record } = recording;
    return record;
  }

  /** The record store reports a failed write, and the next `load` then recovers the record from the file. */
  private async storeRecording(record: StoredRecording): Promise<void> {
    await this.records.writeRecord(RECORDING_RECORD, record, record.id);
    this.setRecordings([record, ...this.getRecordings().filter(({ id }) => id !== record.id)]);
  }

  private async deleteFileAndRecord(id: string): Promise<void> {
    await this.files.deleteFile(getRecordingFileName(id));
    this.setRecordings(this.getRecordings().filter((recording) => recording.id !== id));
    await this.records.deleteRecord(RECORDING_RECORD, id);
  }

  private setRecordings(records: readonly (StoredRecording | Recording)[]): void {
    const recordings = records
      .map((record) =>
        'fileUri' in record ? record : { ...record, fileUri: this.files.getFileUri(getRecordingFileName(record.id)) },
      )
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
    this.store.setState({ recordings });
  }
}

function createSharedFileName({ name, createdAt }: StoredRecording): string {
  const safeName = name.replace(/[\s/\\:*?"<>|%#]+/g, ' ').replace(/^[. ]+/, '');
  const shortName = Array.from(safeName).slice(0, MAX_SHARED_NAME_LENGTH).join('').trim();
  return `${shortName} ${format(createdAt, 'yyyy-MM-dd HH.mm.ss')}${RECORDING_FILE_EXTENSION}`.trim();
}
