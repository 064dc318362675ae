import type { AudioBuffer, AudioBufferQueueSourceNode, AudioContext, GainNode } from 'react-native-audio-api';

import type { OutputClock } from '@lib/audio/outputClock';
import { copySamples, createSilence, type StereoSamples } from '@lib/audio/stereoSamples';
import { UnderrunFader } from '@lib/audio/underrunFader';

import { type AudioOutputStream, CLOSE_FADE_MS, CLOSE_FADE_TIME_CONSTANT_SECONDS } from '../audioOutput';

const CHANNEL_COUNT = 2;
/** A stream uses a few lengths all the time, and an odd one after each underrun. */
const MAX_CACHED_BUFFER_COUNT = 16;

interface StagingBuffer {
  buffer: AudioBuffer;
  /** Views of the buffer's native memory. `copyToChannel` would ignore a subarray's offset and length. */
  channels: StereoSamples;
}

/** Plays scheduled samples through a queue node, which has no notion of time and is silent while it is empty. */
export class AudioQueueStream implements AudioOutputStream {
  readonly sampleRate: number;
  private readonly queueNode: AudioBufferQueueSourceNode;
  private readonly gainNode: GainNode;
  /** `enqueueBuffer` copies its argument, so one buffer of each length is enough. */
  private readonly buffersByLength = new Map<number, StagingBuffer>();
  private fader = new UnderrunFader();
  private tailBufferId = '';
  private queueEndFrame = 0;
  private isClosed = false;

  constructor(
    private readonly context: AudioContext,
    private readonly clock: OutputClock,
    private readonly onClose: () => void,
  ) {
    this.sampleRate = clock.sampleRate;
    this.queueNode = context.createBufferQueueSource();
    this.gainNode = context.createGain();
    this.queueNode.connect(this.gainNode);
    this.gainNode.connect(context.destination);
    // The library rejects its own default offset.
    this.queueNode.start(0, 0);
  }

  getCurrentFrame(): number {
    return this.clock.getCurrentFrame();
  }

  writeSamples(startFrame: number, samples: StereoSamples): void {
    if (this.clock.isInterrupted || this.isClosed) {
      return;
    }
    const currentFrame = this.clock.getCurrentFrame();
    const write = this.fader.prepareWrite(currentFrame, startFrame, samples);
    if (!write) {
      return;
    }
    const gapFrameCount = write.startFrame - Math.max(currentFrame, this.queueEndFrame);
    if (write.isContinuation) {
      this.queueNode.dequeueBuffer(this.tailBufferId);
    } else if (gapFrameCount > 0) {
      this.enqueueSamples(createSilence(gapFrameCount));
    }
    this.enqueueSamples(write.samples);
    this.tailBufferId = this.enqueueSamples(write.tail);
    this.queueEndFrame = write.startFrame + write.samples.left.length + write.tail.left.length;
  }

  discardSamples(): void {
    this.queueNode.clearBuffers();
    this.fader = new UnderrunFader();
    this.queueEndFrame = 0;
  }

  close(): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.gainNode.gain.setTargetAtTime(0, this.context.currentTime, CLOSE_FADE_TIME_CONSTANT_SECONDS);
    setTimeout(() => {
      this.queueNode.stop();
      this.gainNode.disconnect();
    }, CLOSE_FADE_MS);
    this.onClose();
  }

  private enqueueSamples(samples: StereoSamples): string {
    const { buffer, channels } = this.getStagingBuffer(samples.left.length);
    copySamples(samples, channels);
    return this.queueNode.enqueueBuffer(buffer);
  }

  private getStagingBuffer(frameCount: number): StagingBuffer {
    let stagingBuffer = this.buffersByLength.get(frameCount);
    if (!stagingBuffer) {
      if (this.buffersByLength.size === MAX_CACHED_BUFFER_COUNT) {
        this.buffersByLength.clear();
      }
      const buffer = this.context.createBuffer(CHANNEL_COUNT, frameCount, this.sampleRate);
      stagingBuffer = { buffer, channels: { left: buffer.getChannelData(0), right: buffer.getChannelData(1) } };
      this.buffersByLength.set(frameCount, stagingBuffer);
    }
    return stagingBuffer;
  }
}
