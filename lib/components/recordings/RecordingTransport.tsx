import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlaybackPosition } from '@lib/hooks/usePlaybackPosition';
import type { Recording } from '@lib/player/recording/recording';
import { pausePlayback, playRecording } from '@lib/stores/recordings';
import { formatDuration } from '@lib/text/time';
import { MAX_CONTROL_FONT_SCALE } from '@lib/theme/theme';

import { getAdjustableProps } from '../controls/adjustableProps';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Waveform } from './Waveform';

/** The part of the recording that one screen-reader adjustment or arrow key skips. */
const ADJUSTMENT_STEP = 0.1;

interface RecordingTransportProps {
  recording: Recording;
  waveformHeight: number;
}

export function RecordingTransport({ recording, waveformHeight }: RecordingTransportProps): ReactElement {
  const { isPlaying, progress, elapsedSeconds, seekTo } = usePlaybackPosition(recording);
  const elapsedText = formatDuration(elapsedSeconds);
  const durationText = formatDuration(Math.round(recording.durationSec));
  const position = elapsedSeconds / Math.max(recording.durationSec, 1);
  const adjustableProps = getAdjustableProps({
    label: 'Position',
    position,
    positionStep: ADJUSTMENT_STEP,
    valueText: `${elapsedText} of ${durationText}`,
    // `position` has whole seconds, which is coarser than one step of a short take.
    onChange: (newPosition) => seekTo(newPosition === 0 ? 0 : progress.get() + newPosition - position),
  });
  return (
    <View style={styles.transport}>
      <IconButton
        variant="primary"
        icon={isPlaying ? IconPlayerPauseFilled : IconPlayerPlayFilled}
        iconSize={18}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => (isPlaying ? pausePlayback() : playRecording(recording))}
      />
      <View {...adjustableProps} style={styles.waveform}>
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
