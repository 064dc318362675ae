import type { StereoSamples } from '@lib/audio/stereoSamples';

/** A closing stream's gain decays with this time constant, which is short but prevents a click. */
export const CLOSE_FADE_TIME_CONSTANT_SECONDS = 0.005;
/** After this time the decay is inaudible, and the stream's nodes can be removed. */
export const CLOSE_FADE_MS = 100;

/** One voice of the device's sound output. Its clock counts frames, and runs whether or not samples are written. */
export interface AudioOutputStream {
  readonly sampleRate: number;
  /**
   * Returns the first frame that the device has not consumed. It advances in steps of the device's buffer size. It
   * stands still during an interruption and then jumps by the interruption's length, so no stale audio plays.
   */
  getCurrentFrame(): number;
  /**
   * Schedules a copy of `samples`, which must be within -1..1, to play from `startFrame`. Frames that were already
   * consumed or written are dropped. The stream fades out where its samples run out, and fades in where they resume.
   */
  writeSamples(startFrame: number, samples: StereoSamples): void;
  /** Fades out at once and discards the remaining samples. */
  close(): void;
}

export interface AudioOutputStatus {
  /** A call or another app has the output. */
  isInterrupted: boolean;
  /** The sound goes to Bluetooth headphones or a Bluetooth speaker, which add delay. */
  isBluetooth: boolean;
}

/** The device's sound output. It mixes any number of streams. */
export interface AudioOutput {
  /** `onClockAdvance` is a wake-up: calls may be late or missing, so read `getCurrentFrame` instead of counting them. */
  openStream(onClockAdvance: () => void): Promise<AudioOutputStream>;
  /** Returns the same object until the status changes. */
  getStatus(): AudioOutputStatus;
  subscribe(listener: () => void): () => void;
  /** Tries to take the output back during an interruption. The status tells whether it succeeded. */
  resume(): void;
}
