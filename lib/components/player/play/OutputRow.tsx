import IconVolume from '@tabler/icons-react-native/IconVolume';
import IconVolumeOff from '@tabler/icons-react-native/IconVolumeOff';
import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@lib/components/Icon';
import { Touchable } from '@lib/components/Touchable';
import { useActiveSession } from '@lib/hooks/player/useActiveSession';
import { useTheme } from '@lib/hooks/useTheme';
import { GAIN_DB_RANGE } from '@lib/player/playerSession';
import { showControls } from '@lib/sheets/player/showSheets';
import { RADII } from '@lib/theme/theme';

import { SessionLevelMeter } from '../SessionLevelMeter';
import { OutputSelector } from './OutputSelector';

/** The output selector, and the level meter as a button that opens the volume. */
export const OutputRow = memo(function OutputRow({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const isSilent = useActiveSession(({ status }) => status.output === 'none' || status.gainDb <= GAIN_DB_RANGE.min);
  return (
    <View style={[styles.row, style]}>
      <OutputSelector style={styles.selector} />
      <Touchable aria-label="Volume" style={styles.volumeTarget} onPress={() => showControls('Output', ['output'])}>
        <View style={[styles.volume, { backgroundColor: colors.fill }]}>
          <Icon icon={isSilent ? IconVolumeOff : IconVolume} color={isSilent ? 'warning' : 'text'} size={18} />
          <SessionLevelMeter width={54} />
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  selector: { flex: 1 },
  volumeTarget: { paddingVertical: 2 },
  volume: {
    flex: 1,
    paddingHorizontal: 12,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
