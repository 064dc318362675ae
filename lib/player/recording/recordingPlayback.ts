import { createStore } from 'zustand/vanilla';

import { clampValue } from '@lib/parameters/range';
import type { AudioOutput } from '@lib/platform/audioOutput';
import { getErrorMessage } from '@lib/util/errors';

import type { Recording } from './recording';
import type { RecordingLibrary } from './recordingLibrary';
import { WavStream } from './wavStream';

interface PlaybackStatus {
  /** The recording that is playing or paused. */
  recordingId?: string;
  isPlaying: boolean;
  /** Shown to the user. */
  error?: string;
}

/** Plays one recording at a time. It pauses when the output is interrupted, and stops when the recording is deleted. */
export class RecordingPlayback {
  private readonly store = createStore<PlaybackStatus>(() => ({ isPlaying: false }));
  private recording: Recording | undefined;
  private stream: WavStream | undefined;
  private pausedPositionSec = 0;

  constructor(
    private readonly library: RecordingLibrary,
    private readonly audioOutput: AudioOutput,
  ) {
    library.subscribe(() => {
      if (this.recording && library.getRecordings().every(({ id }) => id !== this.recording?.id)) {
        this.stop();
      }
    });
    audioOutput.subscribe(() => {
      if (audioOutput.getStatus().isInterrupted) {
        this.pause();
      }
    });
  }

  /** Returns the same object until the status changes. */
  readonly getStatus = (): PlaybackStatus => this.store.getState();

  readonly subscribe = (listener: () => void): (() => void) => this.store.subscribe(listener);

  getPositionSec(): number {
    return this.stream?.getPositionSec() ?? this.pausedPositionSec;
  }

  /** Without `positionSec`, a paused recording continues and any other starts from its beginning. */
  play(recording: Recording, positionSec?: number): void {
    const defaultPositionSec = recording.id === this.recording?.id ? this.getPositionSec() : 0;
    const stream = new WavStream(recording.sampleRate, clampPosition(positionSec ?? defaultPositionSec, recording));
    this.setPlayback(recording, stream);
    void this.playStream(recording, stream);
  }

  pause(): void {
    if (this.stream) {
      this.pausedPositionSec = this.stream.getPositionSec();
      this.setPlayback(this.recording, undefined);
    }
  }

  seek(positionSec: number): void {
    if (this.recording && this.stream) {
      this.play(this.recording, positionSec);
    } else if (this.recording) {
      this.pausedPositionSec = clampPosition(positionSec, this.recording);
      this.setPlayback(this.recording, undefined);
    }
  }

  stop(): void {
    this.pausedPositionSec = 0;
    this.setPlayback(undefined, undefined);
  }

  private async playStream(recording: Recording, stream: WavStream): Promise<void> {
    let error: string | undefined;
    try {
      await stream.playFile(await this.library.openRecordingFile(recording.id), this.audioOutput);
    } catch (cause) {
      error = `This recording cannot be played (${getErrorMessage(cause)})`;
    }
    if (this.stream === stream) {
      this.pausedPositionSec = 0;
      this.setPlayback(recording, undefined, error);
    }
  }

  private setPlayback(recording: Recording | undefined, stream: WavStream | undefined, error?: string): void {
    this.stream?.stop();
    this.stream = stream;
    this.recording = recording;
    this.store.setState({ recordingId: recording?.id, isPlaying: stream !== undefined, error });
  }
}

function clampPosition(positionSec: number, recording: Recording): number {
  return clampValue(positionSec || 0, { min: 0, max: recording.durationSec });
}
