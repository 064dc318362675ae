import { sliceSamples, type StereoSamples } from '@lib/audio/stereoSamples';
import { encodeWavFrames, encodeWavHeader, getWavFrameOffset, WAV_FRAME_BYTES } from '@lib/audio/wav';
import type { RecordingFile } from '@lib/platform/recordingFiles';
import { TaskQueue } from '@lib/util/taskQueue';

/** 0.17 s at 48 kHz: the most that a kill loses, and a short write for the phone's JavaScript thread. */
const CHUNK_FRAME_COUNT = 8192;
/** Bounds memory at 12 MB if the storage is slower than the audio. */
const MAX_QUEUED_CHUNK_COUNT = 256;

/** Streams audio to a WAV file. Until `finish`, the file's header says that it is empty. */
export class WavWriter {
  /** Includes frames that are not in the file yet. */
  frameCount = 0;
  private readonly queue = new TaskQueue();
  private readonly chunk = new Uint8Array(CHUNK_FRAME_COUNT * WAV_FRAME_BYTES);
  private chunkFrameCount = 0;
  private queuedChunkCount = 0;
  private storedFrameCount = 0;
  private hasFailed = false;

  /** After `onFailure`, the caller should stop appending. What was stored before the failure is kept. */
  constructor(
    private readonly file: RecordingFile,
    private readonly sampleRate: number,
    private readonly onFailure: () => void,
  ) {}

  appendSamples(samples: StereoSamples): void {
    const freeFrameCount = CHUNK_FRAME_COUNT - this.chunkFrameCount;
    if (samples.left.length > freeFrameCount) {
      this.appendSamples(sliceSamples(samples, 0, freeFrameCount));
      this.appendSamples(sliceSamples(samples, freeFrameCount));
      return;
    }
    encodeWavFrames(samples, this.chunk, this.chunkFrameCount * WAV_FRAME_BYTES);
    this.chunkFrameCount += samples.left.length;
    this.frameCount += samples.left.length;
    if (this.chunkFrameCount === CHUNK_FRAME_COUNT) {
      void this.flushChunk();
    }
  }

  /** Completes the header and closes the file. Returns the number of frames that the file holds. */
  async finish(): Promise<number> {
    try {
      await this.flushChunk();
      await this.file.writeBytes(0, encodeWavHeader(this.sampleRate, this.storedFrameCount));
      return this.storedFrameCount;
    } finally {
      await this.file.close();
    }
  }

  private flushChunk(): Promise<void> {
    const bytes = this.chunk.slice(0, this.chunkFrameCount * WAV_FRAME_BYTES);
    this.chunkFrameCount = 0;
    const write = this.queue.runTask(() => this.storeChunk(bytes));
    if (++this.queuedChunkCount === MAX_QUEUED_CHUNK_COUNT) {
      this.onFailure();
    }
    return write;
  }

  private async storeChunk(bytes: Uint8Array): Promise<void> {
    try {
      if (!this.hasFailed && bytes.length > 0) {
        await this.file.writeBytes(getWavFrameOffset(this.storedFrameCount), bytes);
        this.storedFrameCount += bytes.length / WAV_FRAME_BYTES;
      }
    } catch {
      this.hasFailed = true;
      this.onFailure();
    }
    this.queuedChunkCount--;
  }
}
