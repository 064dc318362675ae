import { createNanoEvents } from 'nanoevents';

import type { StereoSamples } from '@lib/audio/stereoSamples';
import { MAX_WAV_FRAME_COUNT, WAV_BIT_DEPTH } from '@lib/audio/wav';
import { WaveformPeaks } from '@lib/audio/waveformPeaks';
import { UserFacingError } from '@lib/util/errors';
import { TaskQueue } from '@lib/util/taskQueue';

import type { PlayerSession } from '../playerSession';
import type { Recording, StoredRecording } from './recording';
import type { RecordingLibrary } from './recordingLibrary';
import { WavWriter } from './wavWriter';

export const MIN_FREE_BYTE_COUNT = 100_000_000;
const FREE_SPACE_CHECK_SECONDS = 1;

export type RecorderState = 'idle' | 'recording' | 'saving';
export type StopReason =
  'requested' | 'session_closed' | 'connection_lost' | 'low_space' | 'size_limit' | 'write_failed';

export interface RecordingResult {
  reason: StopReason;
  /** Undefined if no audio was saved. */
  recording?: Recording;
  /** Tells the user why the recording stopped by itself. */
  message?: string;
}

interface RecorderEvents {
  state(state: RecorderState): void;
  finished(result: RecordingResult): void;
}

export type RecordedSession = Pick<PlayerSession, 'plugin' | 'getStatus' | 'on'>;

const STOP_MESSAGES: Partial<Record<StopReason, string>> = {
  connection_lost: 'Recording stopped because the connection to the plugin dropped',
  low_space: 'Recording stopped because less than 100 MB is free',
  size_limit: 'Recording stopped at 4 GB, the most that a WAV file holds',
  write_failed: 'Recording stopped because this device could not store it',
};

interface Take {
  record: StoredRecording;
  writer: WavWriter;
  waveform: WaveformPeaks;
  nextSpaceCheckFrame: number;
  unsubscribeFunctions: (() => void)[];
}

/** Records a session's audio, one take at a time. */
export class Recorder {
  private readonly events = createNanoEvents<RecorderEvents>();
  /** Orders starts and saves, so that quick taps cannot overlap two takes. */
  private readonly queue = new TaskQueue();
  private state: RecorderState = 'idle';
  private take: Take | undefined;

  constructor(
    private readonly library: RecordingLibrary,
    private readonly createUuid: () => string,
    private readonly maxFrameCount: number = MAX_WAV_FRAME_COUNT,
  ) {}

  readonly getState = (): RecorderState => this.state;

  on<Name extends keyof RecorderEvents>(name: Name, listener: RecorderEvents[Name]): () => void {
    return this.events.on(name, listener);
  }

  getDurationSec(): number {
    return this.take ? this.take.writer.frameCount / this.take.record.sampleRate : 0;
  }

  /** Does nothing during a take. Rejects with a message for the user. */
  start(session: RecordedSession): Promise<void> {
    return this.queue.runTask(async () => {
      if (this.take) {
        return;
      }
      if (session.getStatus().state !== 'open') {
        throw new UserFacingError('The plugin is not connected, so there is nothing to record');
      }
      if ((await this.library.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) {
        throw new UserFacingError('Less than 100 MB is free. Make some room to record.');
      }
      await this.beginTake(session);
    });
  }

  /** Resolves after the `finished` event. */
  async stop(): Promise<void> {
    await this.queue.runTask(async () => this.endTake(this.take, 'requested'));
    await this.queue.waitUntilIdle();
  }

  private async beginTake(session: RecordedSession): Promise<void> {
    const record = createRecord(this.createUuid(), session);
    const file = await this.library.beginRecording(record);
    const checkSession = (): void => {
      const { state, error } = session.getStatus();
      if (state !== 'open') {
        this.endTake(take, state === 'closed' && !error ? 'session_closed' : 'connection_lost');
      }
    };
    const take: Take = {
      record,
      writer: new WavWriter(file, record.sampleRate, () => this.endTake(take, 'write_failed')),
      waveform: new WaveformPeaks(),
      nextSpaceCheckFrame: 0,
      unsubscribeFunctions: [
        session.on('audio', (samples, peak) => this.appendBlock(take, samples, peak)),
        session.on('status', checkSession),
      ],
    };
    this.take = take;
    this.setState('recording');
    checkSession();
  }

  private appendBlock(take: Take, samples: StereoSamples, peak: number): void {
    const { writer, waveform, record } = take;
    if (writer.frameCount + samples.left.length > this.maxFrameCount) {
      this.endTake(take, 'size_limit');
      return;
    }
    waveform.addBlock(samples.left.length, peak);
    writer.appendSamples(samples);
    if (writer.frameCount >= take.nextSpaceCheckFrame) {
      take.nextSpaceCheckFrame = writer.frameCount + FREE_SPACE_CHECK_SECONDS * record.sampleRate;
      void this.checkFreeSpace(take);
    }
  }

  private async checkFreeSpace(take: Take): Promise<void> {
    // A failed query is no reason to end a take. If the storage really fails, so does the next write.
    const freeByteCount = await this.library.getFreeByteCount().catch(() => Infinity);
    if (freeByteCount < MIN_FREE_BYTE_COUNT) {
      this.endTake(take, 'low_space');
    }
  }

  private endTake(take: Take | undefined, reason: StopReason): void {
    if (take === undefined || take !== this.take) {
      return;
    }
    this.take = undefined;
    take.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.setState('saving');
    void this.queue.runTask(async () => {
      const result = await this.saveTake(take, reason);
      this.setState(this.take ? 'recording' : 'idle');
      this.events.emit('finished', result);
    });
  }

  private async saveTake({ record, writer, waveform }: Take, stopReason: StopReason): Promise<RecordingResult> {
    try {
      const frameCount = await writer.finish();
      const durationSec = frameCount / record.sampleRate;
      const peaks = waveform.getPeaks();
      const recording = await this.library.finishRecording({ ...record, durationSec, peaks, isComplete: true });
      const reason = frameCount < writer.frameCount ? 'write_failed' : stopReason;
      return { reason, recording, message: STOP_MESSAGES[reason] };
    } catch {
      return { reason: 'write_failed', message: 'The recording could not be saved. Restart the app to recover it.' };
    }
  }

  private setState(state: RecorderState): void {
    this.state = state;
    this.events.emit('state', state);
  }
}

function createRecord(id: string, session: RecordedSession): StoredRecording {
  return {
    id,
    name: session.plugin.name,
    pluginId: session.plugin.id,
    pluginName: session.plugin.name,
    durationSec: 0,
    sampleRate: session.getStatus().sampleRate,
    bitDepth: WAV_BIT_DEPTH,
    createdAt: new Date().toISOString(),
    peaks: [],
    isComplete: false,
  };
}
