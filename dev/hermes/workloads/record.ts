import { QUANTUM_FRAME_COUNT } from '@lib/audio/stereoSamples';
import { WaveformPeaks } from '@lib/audio/waveformPeaks';
import type { RecordingFile } from '@lib/platform/recordingFiles';
import { WavWriter } from '@lib/player/recording/wavWriter';

import { generateSine } from '../../testing/audioAnalysis';
import { SAMPLE_RATE, type WorkloadFactory } from '../workload';

const PEAK = 0.5;

/** Writing is native code, so it is left out. */
const NULL_FILE: RecordingFile = {
  getByteCount: async () => 0,
  readBytes: async () => new Uint8Array(),
  writeBytes: async () => undefined,
  close: async () => undefined,
};

/** Does what the recorder does with each block. */
export const createRecordWorkload: WorkloadFactory = async () => {
  const sine = generateSine(440, SAMPLE_RATE, QUANTUM_FRAME_COUNT, PEAK);
  const waveform = new WaveformPeaks();
  const writer = new WavWriter(NULL_FILE, SAMPLE_RATE, () => {
    throw new Error('the WAV writer failed');
  });
  return () => {
    waveform.addBlock(QUANTUM_FRAME_COUNT, PEAK);
    writer.appendSamples({ left: sine, right: sine });
  };
};
