import { AppState } from 'react-native';
import { type AudioBufferSourceNode, AudioContext, AudioManager } from 'react-native-audio-api';
import { createStore } from 'zustand/vanilla';

import { OutputClock } from '@lib/audio/outputClock';
import { QUANTUM_FRAME_COUNT } from '@lib/audio/stereoSamples';
import { ignoreError } from '@lib/util/errors';
import { TaskQueue } from '@lib/util/taskQueue';

import type { AudioOutput, AudioOutputStatus, AudioOutputStream } from '../audioOutput';
import { AudioQueueStream } from './audioQueueStream';
import { activateAudioSession, chooseSampleRate, deactivateAudioSession, detectBluetoothRoute } from './audioSession';

/** The output stays active this long without a stream, so that changing plugins does not let another app resume. */
export const IDLE_TIMEOUT_MS = 3000;
/** The library reports no route changes on Android. */
const ROUTE_POLL_INTERVAL_MS = 3000;

interface Engine {
  context: AudioContext;
  clock: OutputClock;
  /** Held so that its events continue, which they do only until it is garbage collected. */
  tickerNode: AudioBufferSourceNode;
}

export function createPhoneAudioOutput(): AudioOutput {
  return new PhoneAudioOutput();
}

class PhoneAudioOutput implements AudioOutput {
  private readonly status = createStore<AudioOutputStatus>(() => ({ isInterrupted: false, isBluetooth: false }));
  private readonly clockListenersByStream = new Map<AudioQueueStream, () => void>();
  /** The library runs `resume` and `suspend` on a thread pool, where they could overtake each other. */
  private readonly transitions = new TaskQueue();
  private engine: Engine | undefined;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private routeTimer: ReturnType<typeof setInterval> | undefined;

  readonly getStatus = this.status.getState;
  readonly subscribe = this.status.subscribe;

  constructor() {
    AudioManager.addSystemEventListener('interruption', ({ type }) =>
      type === 'began' ? this.handleInterruption() : this.resume(),
    );
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable' && !this.getStatus().isInterrupted) {
        // Unplugged headphones: the library restarts its engine, and a recording must not go on through the speaker.
        this.setInterrupted(true);
        this.setInterrupted(false);
      }
      this.refreshRoute();
    });
    // Neither system reports the end of every interruption.
    AppState.addEventListener('change', (state) => state === 'active' && this.resume());
  }

  openStream(onClockAdvance: () => void): Promise<AudioOutputStream> {
    return this.transitions.runTask(async () => {
      this.scheduleIdleCheck();
      const { context, clock } = await this.startEngine();
      const stream: AudioQueueStream = new AudioQueueStream(context, clock, () => {
        this.clockListenersByStream.delete(stream);
        this.scheduleIdleCheck();
      });
      this.clockListenersByStream.set(stream, onClockAdvance);
      return stream;
    });
  }

  resume(): void {
    this.attemptTransition(async () => {
      if (this.clockListenersByStream.size > 0 && this.getStatus().isInterrupted) {
        await this.startEngine();
      }
    });
  }

  private async startEngine(): Promise<Engine> {
    await activateAudioSession();
    this.engine ??= createEngine(() => this.clockListenersByStream.forEach((listener) => listener()));
    await this.engine.context.resume();
    this.setInterrupted(false);
    this.routeTimer ??= setInterval(() => this.refreshRoute(), ROUTE_POLL_INTERVAL_MS);
    this.refreshRoute();
    return this.engine;
  }

  private scheduleIdleCheck(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.attemptTransition(() => this.stopEngineIfIdle()), IDLE_TIMEOUT_MS);
  }

  private async stopEngineIfIdle(): Promise<void> {
    if (this.clockListenersByStream.size === 0) {
      clearInterval(this.routeTimer);
      this.routeTimer = undefined;
      this.setInterrupted(false);
      await this.engine?.context.suspend();
      await deactivateAudioSession();
    }
  }

  private handleInterruption(): void {
    this.setInterrupted(true);
    // Android leaves it to the app to fall silent.
    this.attemptTransition(async () => this.engine?.context.suspend());
  }

  /** A refusal, as during a call, leaves the status as it is, and the next event or note tries again. */
  private attemptTransition(transition: () => Promise<void>): void {
    this.transitions.runTask(transition).catch(ignoreError);
  }

  private setInterrupted(isInterrupted: boolean): void {
    if (isInterrupted === this.getStatus().isInterrupted) {
      return;
    }
    if (isInterrupted) {
      this.engine?.clock.beginInterruption();
      this.clockListenersByStream.forEach((_, stream) => stream.discardSamples());
    } else {
      this.engine?.clock.endInterruption();
    }
    this.status.setState({ isInterrupted });
  }

  private refreshRoute(): void {
    detectBluetoothRoute().then(
      (isBluetooth) => isBluetooth !== this.getStatus().isBluetooth && this.status.setState({ isBluetooth }),
      // The route only decides whether a warning is shown, and the next poll asks again.
      ignoreError,
    );
  }
}

/** A silent loop one quantum long gives the wake-ups. An empty queue node gives none, and timers are too coarse. */
function createEngine(onClockAdvance: () => void): Engine {
  const context = new AudioContext({ sampleRate: chooseSampleRate() });
  const tickerNode = context.createBufferSource();
  tickerNode.buffer = context.createBuffer(1, QUANTUM_FRAME_COUNT, context.sampleRate);
  tickerNode.loop = true;
  // 0 loops the whole buffer. The default is the buffer's duration, which can round down by a frame.
  tickerNode.loopEnd = 0;
  tickerNode.onLoopEnded = onClockAdvance;
  tickerNode.connect(context.destination);
  tickerNode.start();
  return { context, clock: new OutputClock(context), tickerNode };
}
