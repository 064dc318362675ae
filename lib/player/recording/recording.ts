import { z } from 'zod';

import type { RecordType } from '@lib/storage/recordStore';
import { createNameSchema } from '@lib/text/nameSchema';

const MAX_RECORDING_NAME_LENGTH = 80;

export const recordingNameSchema = createNameSchema(MAX_RECORDING_NAME_LENGTH);

const storedRecordingSchema = z.object({
  id: z.string(),
  /** The plugin's name until the user renames the recording. */
  name: z.string(),
  pluginId: z.string(),
  pluginName: z.string(),
  durationSec: z.number().nonnegative(),
  sampleRate: z.number().int().positive(),
  bitDepth: z.literal(24),
  createdAt: z.iso.datetime(),
  /** The waveform: at most 256 evenly spaced peak magnitudes in 0..1. */
  peaks: z.array(z.number()),
  /** False from the start of the take until its WAV header is final. */
  isComplete: z.boolean(),
});

export type StoredRecording = z.infer<typeof storedRecordingSchema>;

export interface Recording extends StoredRecording {
  fileUri: string;
}

export const RECORDING_RECORD: RecordType<StoredRecording> = {
  name: 'recording',
  label: 'The details of a recording',
  version: 1,
  schema: storedRecordingSchema,
};

export const RECORDING_FILE_EXTENSION = '.wav';

export function getRecordingFileName(recordingId: string): string {
  return recordingId + RECORDING_FILE_EXTENSION;
}
