import { QUANTUM_FRAME_COUNT, type StereoSamples } from '@lib/audio/stereoSamples';

import { CapturingAudioOutput } from './capturingAudioOutput';

/** On this clock every block is only just in time, which would make an Auto buffer grow. */
export const LOCKSTEP_BUFFER_SIZE = 512;

/**
 * An output whose clock runs only during `captureSeconds`, and waits for every open stream's samples. It therefore
 * never underruns, however busy the machine is.
 */
export class LockstepAudioOutput extends CapturingAudioOutput {
  private currentFrame = 0;

  constructor(sampleRate: number = 48_000) {
    super(sampleRate, 0);
  }

  getCurrentFrame(): number {
    return this.currentFrame;
  }

  override async captureSeconds(seconds: number): Promise<StereoSamples> {
    const capture = super.captureSeconds(seconds);
    for (let count = this.countQuanta(seconds); count > 0; count--) {
      do {
        await this.waitForStreams();
      } while (!this.hasNextQuantum());
      this.advanceQuantum();
    }
    return capture;
  }

  /** Runs the clock without waiting for samples, as a real output does during a stall. */
  skipSeconds(seconds: number): void {
    for (let count = this.countQuanta(seconds); count > 0; count--) {
      this.advanceQuantum();
    }
  }

  private advanceQuantum(): void {
    this.currentFrame += QUANTUM_FRAME_COUNT;
    this.handleClockAdvance();
  }

  private hasNextQuantum(): boolean {
    return this.getWrittenEndFrame() >= this.currentFrame + QUANTUM_FRAME_COUNT;
  }

  /** Yields even if the samples are there, so that a stream that reacts through promises keeps ahead. */
  private async waitForStreams(): Promise<void> {
    if (!this.hasNextQuantum()) {
      await new Promise<void>((resolve) => {
        const unsubscribe = this.events.on('streamChange', () => {
          unsubscribe();
          resolve();
        });
      });
    }
  }
}
