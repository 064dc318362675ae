import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlText } from '@lib/components/controls/ControlText';
import { Touchable } from '@lib/components/Touchable';
import { useActiveSession } from '@lib/hooks/player/useActiveSession';
import { useTheme } from '@lib/hooks/useTheme';
import { showControls } from '@lib/sheets/player/showSheets';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

export function TempoButton(): ReactElement {
  const { colors } = useTheme();
  const beatsPerMinute = useActiveSession((active) => Math.round(active.status.beatsPerMinute));
  return (
    <Touchable
      aria-label={`Tempo, ${beatsPerMinute} BPM`}
      style={[styles.button, { backgroundColor: colors.fill }]}
      onPress={() => showControls('Tempo', ['tempo'])}
    >
      <ControlText variant="label">{beatsPerMinute}</ControlText>
      <ControlText variant="tab" color="secondaryText" style={styles.unit}>
        BPM
      </ControlText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 52,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unit: { marginTop: -4 },
});
