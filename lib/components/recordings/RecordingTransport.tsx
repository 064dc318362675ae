import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlaybackPosition } from '@lib/hooks/usePlaybackPosition';
import type { Recording } from '@lib/player/recording/recording';
import { pausePlayback, playRecording } from '@lib/stores/recordings';
import { formatDuration } from '@lib/text/time';
import { MAX_CONTROL_FONT_SCALE } from '@lib/theme/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Waveform } from './Waveform';

/** The part of the recording that one screen-reader adjustment skips. */
const ADJUSTMENT_STEP = 0.1;

interface RecordingTransportProps {
  recording: Recording;
  waveformHeight: number;
}

export function RecordingTransport({ recording, waveformHeight }: RecordingTransportProps): ReactElement {
  const { isPlaying, progress, elapsedSeconds, seekTo } = usePlaybackPosition(recording);
  const elapsedText = formatDuration(elapsedSeconds);
  const durationText = formatDuration(Math.round(recording.durationSec));
  return (
    <View style={styles.transport}>
      <IconButton
        variant="primary"
        icon={isPlaying ? IconPlayerPauseFilled : IconPlayerPlayFilled}
        iconSize={18}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => (isPlaying ? pausePlayback() : playRecording(recording))}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.ceil(recording.durationSec)}
        aria-valuenow={elapsedSeconds}
        aria-valuetext={`${elapsedText} of ${durationText}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(progress.get() + (nativeEvent.actionName === 'increment' ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP))
        }
        style={styles.waveform}
      >
        <Waveform peaks={recording.peaks} height={waveformHeight} progress={progress} onSeek={seekTo} />
      </View>
      {/* Poppins has no tabular digits, so the width is fixed to keep the waveform still. */}
      <Text
        aria-hidden
        variant="detail"
        color="secondaryText"
        align="right"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={{ minWidth: durationText.length * 7.5 }}
      >
        {elapsedText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  waveform: { flex: 1 },
});
