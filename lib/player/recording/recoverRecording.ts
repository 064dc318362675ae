import {
  countWavFrames,
  decodeWavFrames,
  decodeWavSampleRate,
  encodeWavHeader,
  getWavFrameOffset,
  WAV_BIT_DEPTH,
  WAV_FRAME_BYTES,
  WAV_HEADER_BYTES,
} from '@lib/audio/wav';
import { MAX_PEAK_COUNT, roundPeak } from '@lib/audio/waveformPeaks';
import type { RecordingFile } from '@lib/platform/recordingFiles';

import type { StoredRecording } from './recording';

/** Each peak comes from an excerpt this long, so an hour's take is recovered as fast as a minute's. */
const EXCERPT_FRAME_COUNT = 1024;

/**
 * Completes the header of a take that was not finished, and returns its record. `record` is undefined if it was lost.
 * Returns undefined, and changes nothing, if the file holds no audio in the recorder's format.
 */
export async function recoverRecording(
  file: RecordingFile,
  id: string,
  record: StoredRecording | undefined,
): Promise<StoredRecording | undefined> {
  const sampleRate = decodeWavSampleRate(await file.readBytes(0, WAV_HEADER_BYTES));
  const frameCount = countWavFrames(await file.getByteCount());
  if (sampleRate === undefined || frameCount === 0) {
    return undefined;
  }
  await file.writeBytes(0, encodeWavHeader(sampleRate, frameCount));
  return {
    id,
    name: 'Recovered recording',
    pluginId: '',
    pluginName: 'Unknown plugin',
    createdAt: new Date().toISOString(),
    ...record,
    sampleRate,
    bitDepth: WAV_BIT_DEPTH,
    durationSec: frameCount / sampleRate,
    peaks: await samplePeaks(file, frameCount),
    isComplete: true,
  };
}

async function samplePeaks(file: RecordingFile, frameCount: number): Promise<number[]> {
  const framesPerPeak = Math.ceil(frameCount / MAX_PEAK_COUNT);
  const excerptByteCount = Math.min(framesPerPeak, EXCERPT_FRAME_COUNT) * WAV_FRAME_BYTES;
  const peaks: number[] = [];
  for (let frame = 0; frame < frameCount; frame += framesPerPeak) {
    const { left, right } = decodeWavFrames(await file.readBytes(getWavFrameOffset(frame), excerptByteCount));
    const peak = left.reduce(
      (maximum, sample, index) => Math.max(maximum, Math.abs(sample), Math.abs(right[index])),
      0,
    );
    peaks.push(roundPeak(peak));
  }
  return peaks;
}
