import type { EventKind } from '@lib/audio/prefetch';
import type { MessageSocket } from '@lib/network/messageSocket';
import type { Peer } from '@lib/network/peer';
import type { AudioOutput } from '@lib/platform/audioOutput';

import type { BufferSize, MeterReading, SessionLatency } from '../playerSession';
import { AudioStream, type AudioStreamListener } from './audioStream';
import { LevelMeter } from './levelMeter';
import type { SessionStore } from './sessionStore';

interface SessionAudioOptions extends Pick<AudioStreamListener, 'onSocketClose' | 'onMalformedBlock'> {
  peer: Peer;
  audioOutput: AudioOutput;
  store: SessionStore;
  isShared: boolean;
  onClockAdvance(): void;
}

/** Opens a session's AudioStream, and keeps it in line with the session's status and the peer's ping. */
export class SessionAudio {
  private readonly meter = new LevelMeter();
  private stream: AudioStream | undefined;
  private bufferSize: BufferSize = 'auto';

  constructor(private readonly options: SessionAudioOptions) {}

  /** Sets the status's `sampleRate`. The stream closes when the session ends. */
  async openStream(): Promise<void> {
    const { peer, audioOutput, store, isShared, onClockAdvance, onSocketClose, onMalformedBlock } = this.options;
    const output = await audioOutput.openStream(() => {
      onClockAdvance();
      this.stream?.handleClockAdvance();
    });
    if (store.hasEnded) {
      output.close();
      return;
    }

    const stream = new AudioStream(output, isShared, {
      onBlock: (block, samples) => {
        this.meter.addBlock(block, performance.now());
        store.events.emit('audio', samples, Math.min(1, Math.max(block.peakLeft, block.peakRight) || 0));
      },
      onStall: () => peer.reportStall(),
      onOverload: () =>
        store.emitNotice(
          'overloaded',
          'The sound arrives too slowly to play. Try fewer effects or a better connection.',
        ),
      onSocketClose,
      onMalformedBlock,
    });
    this.stream = stream;
    stream.setBufferSize(this.bufferSize);
    stream.setPing(this.getPingMs());
    const unsubscribeFromPeer = peer.subscribe(() => stream.setPing(this.getPingMs()));
    store.events.on('status', () => {
      if (store.hasEnded) {
        unsubscribeFromPeer();
        this.stream?.close();
        this.stream = undefined;
      } else if (store.status.state === 'reconnecting') {
        this.stream?.detachSocket();
      }
      this.stream?.setRoute(store.status.output);
    });
    store.updateStatus({ sampleRate: output.sampleRate });
  }

  attachSocket(socket: MessageSocket): void {
    this.stream?.attachSocket(socket);
  }

  setBufferSize(bufferSize: BufferSize): void {
    if (bufferSize !== 'auto' && !(Number.isInteger(bufferSize) && bufferSize > 0)) {
      throw new RangeError(`bufferSize ${bufferSize} is neither "auto" nor a positive frame count`);
    }
    this.bufferSize = bufferSize;
    this.stream?.setBufferSize(bufferSize);
  }

  scheduleEvent(kind: EventKind): number | undefined {
    return this.stream?.scheduleEvent(kind);
  }

  prefetchAudio(): boolean {
    return this.stream?.prefetchAudio() ?? false;
  }

  getMeter(): MeterReading {
    return this.meter.getReading(performance.now());
  }

  getLatency(): SessionLatency {
    const pingMs = this.getPingMs();
    const roundTripMs = Math.max(pingMs, this.stream?.getRoundTripMs() ?? 0);
    return { roundTripMs, pingMs, bufferMarginMs: roundTripMs - pingMs };
  }

  private getPingMs(): number {
    return this.options.peer.getDevice().latencyMs ?? 0;
  }
}
