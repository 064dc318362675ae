import type { PluginEntry } from '@lib/api/types.gen';
import { sliceSamples } from '@lib/audio/stereoSamples';
import { Recorder, type RecordedSession, type RecordingResult } from '@lib/player/recording/recorder';
import type { Recording } from '@lib/player/recording/recording';
import { RecordingLibrary } from '@lib/player/recording/recordingLibrary';
import { SessionStore } from '@lib/player/session/sessionStore';
import { RecordStore } from '@lib/storage/recordStore';

import { measurePeak } from './audioAnalysis';
import { createMemoryRecordingFiles } from './memoryRecordingFiles';
import { createMemoryStorage } from './memoryStorage';

const BLOCK_FRAME_COUNT = 500;
const PLUGIN = { id: 'lv2:urn:example:keys', name: 'Keys' } as PluginEntry;

/** A recorder and a library in memory, with a session whose audio and state the test supplies. */
export class RecordingFixture {
  readonly files = createMemoryRecordingFiles();
  readonly storage = createMemoryStorage();
  readonly library = this.createLibrary();
  readonly sessionStore = new SessionStore([]);
  readonly results: RecordingResult[] = [];
  readonly recorder: Recorder;
  readonly session: RecordedSession = {
    plugin: PLUGIN,
    getStatus: () => this.sessionStore.status,
    on: (name, listener) => this.sessionStore.events.on(name, listener),
  };

  constructor(maxFrameCount?: number) {
    let takeCount = 0;
    this.recorder = new Recorder(this.library, () => `take-${++takeCount}`, maxFrameCount);
    this.recorder.on('finished', (result) => this.results.push(result));
    this.sessionStore.updateStatus({ state: 'open', sampleRate: 48_000 });
  }

  emitAudio(channel: Float32Array): void {
    for (let index = 0; index < channel.length; index += BLOCK_FRAME_COUNT) {
      const samples = sliceSamples({ left: channel, right: channel }, index, index + BLOCK_FRAME_COUNT);
      this.sessionStore.events.emit('audio', samples, measurePeak(samples.left));
    }
  }

  async recordAudio(channel: Float32Array): Promise<Recording> {
    await this.recorder.start(this.session);
    this.emitAudio(channel);
    await this.recorder.stop();
    return this.library.getRecordings()[0];
  }

  /** Returns a library on the same files and storage, as the app's next start would create. */
  createLibrary(): RecordingLibrary {
    return new RecordingLibrary(this.files, new RecordStore(this.storage, () => undefined));
  }

  async listAfterRestart(): Promise<readonly Recording[]> {
    const library = this.createLibrary();
    await library.load();
    return library.getRecordings();
  }
}
