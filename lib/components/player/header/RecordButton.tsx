import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@lib/components/controls/ControlText';
import { TapTarget } from '@lib/components/controls/TapTarget';
import { Spinner } from '@lib/components/Spinner';
import { playHaptic } from '@lib/feedback/haptics';
import { useActiveSession } from '@lib/hooks/player/useActiveSession';
import { usePolledValue } from '@lib/hooks/usePolledValue';
import { useTheme } from '@lib/hooks/useTheme';
import { toggleRecording, useRecorderStore } from '@lib/stores/recorder';
import { formatDuration } from '@lib/text/time';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

const LABELS = { idle: 'Record', recording: 'Stop recording', saving: 'Saving' };

export function RecordButton(): ReactElement {
  const { colors } = useTheme();
  const state = useRecorderStore((store) => store.state);
  const isOpen = useActiveSession((active) => active.status.state === 'open');
  const isRecording = state === 'recording';

  return (
    <TapTarget
      label={LABELS[state]}
      aria-busy={state === 'saving'}
      disabled={state === 'idle' && !isOpen}
      // At the start, a prefetch would delay the take's first note and omit the prefetched audio.
      prefetchesAudio={isRecording}
      style={[styles.button, { backgroundColor: isRecording ? colors.recording : colors.fill }]}
      onPress={() => {
        playHaptic('impact');
        void toggleRecording();
      }}
    >
      {state === 'idle' && <View style={[styles.recordDot, { backgroundColor: colors.recording }]} />}
      {state === 'saving' && <Spinner />}
      {isRecording && (
        <View style={styles.elapsedTime}>
          <View style={[styles.stopSquare, { backgroundColor: colors.white }]} />
          <ElapsedTime />
        </View>
      )}
    </TapTarget>
  );
}

function ElapsedTime(): ReactElement {
  const recorder = useRecorderStore((store) => store.recorder);
  const elapsedSeconds = usePolledValue(() => Math.floor(recorder?.getDurationSec() ?? 0));
  return (
    <ControlText variant="row" color="white" style={styles.time}>
      {formatDuration(elapsedSeconds)}
    </ControlText>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: MIN_TOUCH_SIZE / 2 },
  recordDot: { width: 16, height: 16, borderRadius: 8 },
  elapsedTime: { paddingLeft: 14, paddingRight: 11, flexDirection: 'row', alignItems: 'center', gap: 7 },
  stopSquare: { width: 12, height: 12, borderRadius: 3 },
  // Poppins has no tabular digits, so a fixed width keeps the button still.
  time: { minWidth: 32 },
});
