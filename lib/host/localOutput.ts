import { Resampler } from '@lib/audio/resampler';
import { clampSamples, type StereoSamples } from '@lib/audio/stereoSamples';
import type { AudioOutput, AudioOutputStream } from '@lib/platform/audioOutput';

/** How far rendering runs ahead of the output. It covers the device's buffer and a dropped frame of the UI. */
const LEAD_SECONDS = 0.04;
/** Each block is also a packet to the player, so this keeps them below 100 a second at 48 kHz. */
const BLOCK_FRAME_COUNT = 512;

interface LocalOutputSource {
  sampleRate: number;
  /** Returns undefined if rendering has failed. */
  renderFrames(frameCount: number): StereoSamples | undefined;
  onInterrupted(): void;
}

/** Plays a source on this device's sound output, which is then the source's clock. */
export class LocalOutput {
  private readonly resampler: Resampler | undefined;
  private readonly unsubscribe: () => void;
  private nextFrame = 0;
  private isClosed = false;

  static async open(audioOutput: AudioOutput, source: LocalOutputSource): Promise<LocalOutput> {
    let output: LocalOutput | undefined = undefined;
    const stream = await audioOutput.openStream(() => output?.fillStream());
    if (audioOutput.getStatus().isInterrupted) {
      stream.close();
      throw new Error('a call or another app is using it');
    }
    output = new LocalOutput(audioOutput, stream, source);
    return output;
  }

  private constructor(
    audioOutput: AudioOutput,
    private readonly stream: AudioOutputStream,
    private readonly source: LocalOutputSource,
  ) {
    if (source.sampleRate !== stream.sampleRate) {
      this.resampler = new Resampler(source.sampleRate, stream.sampleRate);
    }
    this.unsubscribe = audioOutput.subscribe(() => {
      if (audioOutput.getStatus().isInterrupted) {
        source.onInterrupted();
      }
    });
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribe();
    this.stream.close();
  }

  private fillStream(): void {
    const currentFrame = this.stream.getCurrentFrame();
    const leadFrame = currentFrame + Math.round(LEAD_SECONDS * this.stream.sampleRate);
    if (this.nextFrame <= currentFrame) {
      // At the start and after an underrun, frames near currentFrame would be consumed before they are written.
      this.nextFrame = leadFrame;
    }
    while (!this.isClosed && this.nextFrame <= leadFrame) {
      const samples = this.source.renderFrames(BLOCK_FRAME_COUNT);
      if (!samples) {
        return;
      }
      const outputSamples = this.resampler?.process(samples) ?? clampSamples(samples);
      this.stream.writeSamples(this.nextFrame, outputSamples);
      this.nextFrame += outputSamples.left.length;
    }
  }
}
