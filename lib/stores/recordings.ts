import { create } from 'zustand';

import type { Recording } from '@lib/player/recording/recording';

import { getServices } from './services';

interface RecordingsState {
  /** Newest first. */
  recordings: readonly Recording[];
  /** The recording that is playing or paused. */
  activeRecordingId?: string;
  isPlaying: boolean;
  playbackError?: string;
}

export const useRecordingsStore = create<RecordingsState>(() => ({ recordings: [], isPlaying: false }));

export function startRecordingsStore(): () => void {
  const { recordingLibrary, recordingPlayback } = getServices();
  copyRecordingsState();
  const subscriptions = [
    recordingLibrary.subscribe(copyRecordingsState),
    recordingPlayback.subscribe(copyRecordingsState),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function copyRecordingsState(): void {
  const { recordingLibrary, recordingPlayback } = getServices();
  const { recordingId, isPlaying, error } = recordingPlayback.getStatus();
  useRecordingsStore.setState({
    recordings: recordingLibrary.getRecordings(),
    activeRecordingId: recordingId,
    isPlaying,
    playbackError: error,
  });
}

function isActive(recordingId: string): boolean {
  return useRecordingsStore.getState().activeRecordingId === recordingId;
}

/** Resumes `recording` if it is paused, and otherwise plays it from the start. */
export function playRecording(recording: Recording): void {
  getServices().recordingPlayback.play(recording);
}

export function pausePlayback(): void {
  getServices().recordingPlayback.pause();
}

/** Starts `recording` at `positionSec` unless it is the active one, which keeps playing or stays paused. */
export function seekRecording(recording: Recording, positionSec: number): void {
  const { recordingPlayback } = getServices();
  if (isActive(recording.id)) {
    recordingPlayback.seek(positionSec);
  } else {
    recordingPlayback.play(recording, positionSec);
  }
}

export function getPlaybackPositionSec(recordingId: string): number {
  return isActive(recordingId) ? getServices().recordingPlayback.getPositionSec() : 0;
}

export function renameRecording(recordingId: string, name: string): Promise<void> {
  return getServices().recordingLibrary.renameRecording(recordingId, name);
}

export function shareRecording(recordingId: string): Promise<void> {
  return getServices().recordingLibrary.shareRecording(recordingId);
}

export function deleteRecording(recordingId: string): Promise<void> {
  return getServices().recordingLibrary.deleteRecording(recordingId);
}
