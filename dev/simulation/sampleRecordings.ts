import { encodeWavHeader, getWavFrameOffset } from '@lib/audio/wav';
import type { Platform } from '@lib/platform/platform';
import { getRecordingFileName, RECORDING_RECORD, type StoredRecording } from '@lib/player/recording/recording';

import { createMemoryRecordStore } from '../testing/memoryStorage';

const SAMPLE_RATE = 48_000;
const PEAK_COUNT = 128;

export type SampleRecording = Pick<StoredRecording, 'pluginName' | 'durationSec' | 'createdAt'> & { name?: string };

/** Stores a silent take with an invented waveform. Call it before the app starts. */
export async function storeSampleRecording(platform: Platform, sample: SampleRecording): Promise<void> {
  const { pluginName, name = pluginName, durationSec } = sample;
  const id = platform.createUuid();
  const frameCount = durationSec * SAMPLE_RATE;
  const header = encodeWavHeader(SAMPLE_RATE, frameCount);
  const file = await platform.recordingFiles.createFile(getRecordingFileName(id));
  await file.writeBytes(0, header);
  await file.writeBytes(header.length, new Uint8Array(getWavFrameOffset(frameCount) - header.length));
  await file.close();

  const peaks = Array.from(
    { length: PEAK_COUNT },
    (_, index) => (0.6 + 0.3 * Math.sin(index / 9 + durationSec)) * 0.86 ** (index % 13),
  );
  const record: StoredRecording = {
    ...sample,
    id,
    name,
    pluginId: `lv2:${pluginName}`,
    sampleRate: SAMPLE_RATE,
    bitDepth: 24,
    peaks,
    isComplete: true,
  };
  await createMemoryRecordStore(platform.storage).writeRecord(RECORDING_RECORD, record, id);
}
