import { createNanoEvents } from 'nanoevents';

import {
  applyGainRamp,
  copySamples,
  createSilence,
  QUANTUM_FRAME_COUNT,
  type StereoSamples,
} from '@lib/audio/stereoSamples';
import { UnderrunFader } from '@lib/audio/underrunFader';
import type { AudioOutput, AudioOutputStatus, AudioOutputStream } from '@lib/platform/audioOutput';

/** QUANTUM_FRAME_COUNT frames that the output has played. */
export interface PlayedQuantum {
  startFrame: number;
  /** The next quantum overwrites them, because garbage collection would pause the player that is being measured. */
  samples: StereoSamples;
  /** An open stream had not written all of these frames in time. */
  isDropout: boolean;
}

interface PendingQuantum {
  samples: StereoSamples;
  writtenFrameCount: number;
}

interface StreamState {
  quantaByStartFrame: Map<number, PendingQuantum>;
  endFrame: number;
  isClosed: boolean;
  onClockAdvance(): void;
}

/** Played quanta, which are silent again. */
const freeQuanta: PendingQuantum[] = [];

const STATUS: AudioOutputStatus = { isInterrupted: false, isBluetooth: false };

/** An output that plays into memory. A subclass supplies the clock. */
export abstract class CapturingAudioOutput implements AudioOutput {
  protected readonly events = createNanoEvents<{ quantum(quantum: PlayedQuantum): void; streamChange(): void }>();
  private readonly streams = new Set<StreamState>();
  private readonly mixedSamples = createSilence(QUANTUM_FRAME_COUNT);

  protected constructor(
    readonly sampleRate: number,
    private playedFrame: number,
  ) {}

  abstract getCurrentFrame(): number;

  async openStream(onClockAdvance: () => void): Promise<AudioOutputStream> {
    const stream: StreamState = { quantaByStartFrame: new Map(), endFrame: 0, isClosed: false, onClockAdvance };
    const fader = new UnderrunFader();
    this.streams.add(stream);
    return {
      sampleRate: this.sampleRate,
      getCurrentFrame: () => this.getCurrentFrame(),
      writeSamples: (startFrame, samples) => {
        const write = fader.prepareWrite(this.getCurrentFrame(), startFrame, samples);
        if (write) {
          stream.endFrame = write.startFrame + write.samples.left.length;
          storeSamples(stream, write.startFrame, write.samples, false);
          storeSamples(stream, stream.endFrame, write.tail, true);
          this.events.emit('streamChange');
        }
      },
      close: () => {
        stream.isClosed = true;
        this.events.emit('streamChange');
      },
    };
  }

  readonly getStatus = (): AudioOutputStatus => STATUS;

  readonly subscribe: AudioOutput['subscribe'] = () => () => undefined;

  resume(): void {
    // This output is never interrupted.
  }

  subscribeToQuanta(listener: (quantum: PlayedQuantum) => void): () => void {
    return this.events.on('quantum', listener);
  }

  /** Resolves to the next `seconds` that the output plays, rounded up to whole quanta. */
  captureSeconds(seconds: number): Promise<StereoSamples> {
    const capture = createSilence(this.countQuanta(seconds) * QUANTUM_FRAME_COUNT);
    let frameCount = 0;
    return new Promise((resolve) => {
      const unsubscribe = this.subscribeToQuanta(({ samples }) => {
        copySamples(samples, capture, frameCount);
        frameCount += QUANTUM_FRAME_COUNT;
        if (frameCount === capture.left.length) {
          unsubscribe();
          resolve(capture);
        }
      });
    });
  }

  protected countQuanta(seconds: number): number {
    return Math.max(1, Math.ceil((seconds * this.sampleRate) / QUANTUM_FRAME_COUNT));
  }

  /** Returns the frame up to which every open stream has written. */
  protected getWrittenEndFrame(): number {
    return Math.min(...[...this.streams].map(({ endFrame, isClosed }) => (isClosed ? Infinity : endFrame)));
  }

  protected handleClockAdvance(): void {
    for (const stream of this.streams) {
      if (!stream.isClosed) {
        stream.onClockAdvance();
      }
    }
    const currentFrame = this.getCurrentFrame();
    for (; this.playedFrame < currentFrame; this.playedFrame += QUANTUM_FRAME_COUNT) {
      this.events.emit('quantum', this.mixQuantum(this.playedFrame));
    }
  }

  private mixQuantum(startFrame: number): PlayedQuantum {
    const samples = this.mixedSamples;
    clearSamples(samples);
    let isDropout = false;
    for (const stream of this.streams) {
      const quantum = getPendingQuantum(stream, startFrame);
      if (stream.isClosed) {
        this.streams.delete(stream);
        addSamples(applyGainRamp(quantum.samples, 1, -1 / QUANTUM_FRAME_COUNT), samples);
      } else {
        isDropout ||= quantum.writtenFrameCount < QUANTUM_FRAME_COUNT;
        addSamples(quantum.samples, samples);
      }
      stream.quantaByStartFrame.delete(startFrame);
      clearSamples(quantum.samples);
      quantum.writtenFrameCount = 0;
      freeQuanta.push(quantum);
    }
    return { startFrame, samples, isDropout };
  }
}

function clearSamples({ left, right }: StereoSamples): void {
  left.fill(0);
  right.fill(0);
}

function addSamples(source: StereoSamples, target: StereoSamples): void {
  for (let index = 0; index < source.left.length; index++) {
    target.left[index] += source.left[index];
    target.right[index] += source.right[index];
  }
}

function getPendingQuantum({ quantaByStartFrame }: StreamState, startFrame: number): PendingQuantum {
  const quantum = quantaByStartFrame.get(startFrame) ??
    freeQuanta.pop() ?? { samples: createSilence(QUANTUM_FRAME_COUNT), writtenFrameCount: 0 };
  quantaByStartFrame.set(startFrame, quantum);
  return quantum;
}

function storeSamples(stream: StreamState, startFrame: number, samples: StereoSamples, isTail: boolean): void {
  for (let index = 0; index < samples.left.length;) {
    const quantumOffset = (startFrame + index) % QUANTUM_FRAME_COUNT;
    const quantum = getPendingQuantum(stream, startFrame + index - quantumOffset);
    const frameCount = Math.min(QUANTUM_FRAME_COUNT - quantumOffset, samples.left.length - index);
    for (let offset = 0; offset < frameCount; offset++) {
      quantum.samples.left[quantumOffset + offset] = samples.left[index + offset];
      quantum.samples.right[quantumOffset + offset] = samples.right[index + offset];
    }
    quantum.writtenFrameCount += isTail ? 0 : frameCount;
    index += frameCount;
  }
}
