import { QUANTUM_FRAME_COUNT } from './stereoSamples';

interface AudioContextClock {
  readonly currentTime: number;
  readonly sampleRate: number;
}

/** The clock of `AudioOutputStream`: an audio context's own clock, plus the time that interruptions have taken. */
export class OutputClock {
  readonly sampleRate: number;
  private skippedFrameCount = 0;
  private interruptionStartMs: number | undefined;

  constructor(private readonly context: AudioContextClock) {
    this.sampleRate = context.sampleRate;
  }

  get isInterrupted(): boolean {
    return this.interruptionStartMs !== undefined;
  }

  getCurrentFrame(): number {
    return Math.round(this.context.currentTime * this.sampleRate) + this.skippedFrameCount;
  }

  convertToContextFrame(frame: number): number {
    return frame - this.skippedFrameCount;
  }

  beginInterruption(): void {
    // Not performance.now(), which stands still while a phone sleeps.
    this.interruptionStartMs ??= Date.now();
  }

  endInterruption(): void {
    if (this.interruptionStartMs !== undefined) {
      const frameCount = (Math.max(0, Date.now() - this.interruptionStartMs) * this.sampleRate) / 1000;
      this.skippedFrameCount += Math.ceil(frameCount / QUANTUM_FRAME_COUNT) * QUANTUM_FRAME_COUNT;
      this.interruptionStartMs = undefined;
    }
  }
}
