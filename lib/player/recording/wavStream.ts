import { Resampler } from '@lib/audio/resampler';
import { decodeWavFrames, getWavFrameOffset, WAV_FRAME_BYTES } from '@lib/audio/wav';
import type { AudioOutput, AudioOutputStream } from '@lib/platform/audioOutput';
import type { RecordingFile } from '@lib/platform/recordingFiles';

/** Small enough that decoding one chunk does not hold up a session's audio. */
const CHUNK_FRAME_COUNT = 2048;
/** Covers a long render of the screen. */
const READ_AHEAD_SECONDS = 0.5;
/** Lets the reads get ahead of the output at the start and after an underrun. */
const START_DELAY_SECONDS = 0.05;

/** Plays a WAV file from one position, and holds only READ_AHEAD_SECONDS of it in memory. */
export class WavStream {
  private output: AudioOutputStream | undefined;
  private nextFileFrame: number;
  private nextOutputFrame = 0;
  private isStopped = false;
  private resolveWait: (() => void) | undefined;

  constructor(
    private readonly fileSampleRate: number,
    private readonly startPositionSec: number,
  ) {
    this.nextFileFrame = Math.round(startPositionSec * fileSampleRate);
  }

  /** Resolves at the end of the file or after `stop`. Closes `file`. */
  async playFile(file: RecordingFile, audioOutput: AudioOutput): Promise<void> {
    try {
      this.output = await audioOutput.openStream(() => this.resolveWait?.());
      await this.streamFile(file, this.output);
    } finally {
      this.stop();
      await file.close();
    }
  }

  stop(): void {
    this.isStopped = true;
    this.output?.close();
    this.output = undefined;
    this.resolveWait?.();
  }

  getPositionSec(): number {
    return Math.max(this.startPositionSec, this.nextFileFrame / this.fileSampleRate - this.getBufferedSeconds());
  }

  private async streamFile(file: RecordingFile, output: AudioOutputStream): Promise<void> {
    const { sampleRate } = output;
    const resampler = sampleRate === this.fileSampleRate ? undefined : new Resampler(this.fileSampleRate, sampleRate);
    while (!this.isStopped) {
      const bytes = await file.readBytes(getWavFrameOffset(this.nextFileFrame), CHUNK_FRAME_COUNT * WAV_FRAME_BYTES);
      const fileSamples = decodeWavFrames(bytes);
      if (this.isStopped || fileSamples.left.length === 0) {
        break;
      }
      const samples = resampler?.process(fileSamples) ?? fileSamples;
      if (this.getBufferedSeconds() === 0) {
        this.nextOutputFrame = output.getCurrentFrame() + Math.round(START_DELAY_SECONDS * sampleRate);
      }
      output.writeSamples(this.nextOutputFrame, samples);
      this.nextOutputFrame += samples.left.length;
      this.nextFileFrame += fileSamples.left.length;
      await this.waitUntilBufferFalls(READ_AHEAD_SECONDS);
    }
    await this.waitUntilBufferFalls(0);
  }

  private async waitUntilBufferFalls(maxBufferedSeconds: number): Promise<void> {
    while (this.getBufferedSeconds() > maxBufferedSeconds) {
      await new Promise<void>((resolve) => (this.resolveWait = resolve));
    }
  }

  private getBufferedSeconds(): number {
    const { output } = this;
    return output ? Math.max(0, this.nextOutputFrame - output.getCurrentFrame()) / output.sampleRate : 0;
  }
}
