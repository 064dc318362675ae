import { AppState } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { createStore } from 'zustand/vanilla';

import { ignoreError } from '@lib/util/errors';
import { TaskQueue } from '@lib/util/taskQueue';

import type { AudioOutput, AudioOutputStatus, AudioOutputStream } from '../audioOutput';
import { type AudioEngine, createAudioEngine, resumeContext } from './audioEngine';
import { AudioQueueStream } from './audioQueueStream';
import { activateAudioSession, deactivateAudioSession, detectBluetoothRoute } from './audioSession';

/** The output stays active this long without a stream, so that changing plugins does not let another app resume. */
export const IDLE_TIMEOUT_MS = 3000;
/** The library reports no route changes on Android. */
const ROUTE_POLL_INTERVAL_MS = 3000;

export function createPhoneAudioOutput(): AudioOutput {
  return new PhoneAudioOutput();
}

class PhoneAudioOutput implements AudioOutput {
  private readonly status = createStore<AudioOutputStatus>(() => ({ isInterrupted: false, isBluetooth: false }));
  private readonly clockListenersByStream = new Map<AudioQueueStream, () => void>();
  /** The library runs `resume` and `suspend` on a thread pool, where they could overtake each other. */
  private readonly transitions = new TaskQueue();
  private engine: AudioEngine | undefined;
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

  private async startEngine(): Promise<AudioEngine> {
    await activateAudioSession();
    if (this.engine) {
      await resumeContext(this.engine.context);
    } else {
      this.engine = await createAudioEngine(() => this.clockListenersByStream.forEach((listener) => listener()));
    }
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
      // A suspended context would keep its sample rate, and Android's exclusive low-latency stream.
      await this.engine?.context.close();
      this.engine = undefined;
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
