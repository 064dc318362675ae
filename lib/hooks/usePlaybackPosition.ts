import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { clamp, Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Recording } from '@lib/player/recording/recording';
import { getPlaybackPositionSec, seekRecording, useRecordingsStore } from '@lib/stores/recordings';

const POLL_INTERVAL_MS = 100;

interface PlaybackPosition {
  isPlaying: boolean;
  /** In 0..1. It moves on the UI thread. */
  progress: SharedValue<number>;
  /** Whole seconds, so that playback renders once a second. */
  elapsedSeconds: number;
  /** `progress` is clamped to 0..1. */
  seekTo: (progress: number) => void;
}

export function usePlaybackPosition(recording: Recording): PlaybackPosition {
  const isPlaying = useRecordingsStore((state) => state.isPlaying && state.activeRecordingId === recording.id);
  const progress = useSharedValue(0);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  const readPosition = useCallback(() => {
    const positionSec = getPlaybackPositionSec(recording.id);
    const newProgress = recording.durationSec > 0 ? positionSec / recording.durationSec : 0;
    progress.set(withTiming(newProgress, { duration: POLL_INTERVAL_MS, easing: Easing.linear }));
    setElapsedSeconds(Math.floor(positionSec));
  }, [progress, recording]);

  useFocusEffect(
    useCallback(() => {
      readPosition();
      const timer = isPlaying ? setInterval(readPosition, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    }, [isPlaying, readPosition]),
  );

  const seekTo = useCallback(
    (newProgress: number) => {
      seekRecording(recording, clamp(newProgress, 0, 1) * recording.durationSec);
      readPosition();
    },
    [readPosition, recording],
  );

  return { isPlaying, progress, elapsedSeconds, seekTo };
}
