import type { Recording } from '@lib/player/recording/recording';

import { joinDetails } from './details';
import { formatDuration, formatTimeOfDay } from './time';

/** Returns the time and duration, and the plugin if the recording's name no longer tells it. */
export function describeRecording({ name, pluginName, createdAt, durationSec }: Recording): string {
  return joinDetails(
    formatTimeOfDay(createdAt),
    formatDuration(Math.round(durationSec)),
    name !== pluginName && pluginName,
  );
}

export function describeRecordingFormat({ bitDepth, sampleRate }: Recording): string {
  return joinDetails(`${bitDepth}-bit WAV`, `${sampleRate / 1000} kHz`);
}
