import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ControlText } from '@lib/components/controls/ControlText';
import { Slider } from '@lib/components/controls/Slider';
import { Touchable } from '@lib/components/Touchable';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useThrottledStore } from '@lib/hooks/player/useThrottledStore';
import { useTheme } from '@lib/hooks/useTheme';
import { formatPercent } from '@lib/parameters/format';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { chooseMorphEnd } from './snapshotActions';

const MIDPOINT = 0.5;
/** A finger cannot hit the exact midpoint, so positions this close to it snap there. */
const MIDPOINT_SNAP_DISTANCE = 0.01;

export const MorphRow = memo(function MorphRow(): ReactElement {
  const { colors } = useTheme();
  const controls = useSessionControls();
  const isDisabled = useStore(controls.morph.store, ({ aSlot, bSlot }) => aSlot === undefined || bSlot === undefined);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label="Choose snapshot A"
        disabled={isDisabled}
        style={[styles.end, styles.endA]}
        onPress={() => chooseMorphEnd(controls, 'a')}
      >
        <ControlText color="secondaryText">Morph</ControlText>
        <ControlText weight="semibold">A</ControlText>
      </Touchable>
      <View style={styles.slider}>
        <MorphSlider isDisabled={isDisabled} />
        {isDisabled && (
          <View style={[styles.hint, { backgroundColor: colors.raised }]}>
            <ControlText variant="caption" weight="regular" color="secondaryText">
              Save two snapshots
            </ControlText>
          </View>
        )}
      </View>
      <Touchable
        aria-label="Choose snapshot B"
        disabled={isDisabled}
        style={[styles.end, styles.endB]}
        onPress={() => chooseMorphEnd(controls, 'b')}
      >
        <ControlText weight="semibold">B</ControlText>
      </Touchable>
    </View>
  );
});

function MorphSlider({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { morph } = useSessionControls();
  const position = useThrottledStore(morph.store, (state) => state.position);
  return (
    <Slider
      label="Morph"
      position={position}
      valueText={formatPercent(position)}
      disabled={isDisabled}
      onChange={(next) => morph.setPosition(Math.abs(next - MIDPOINT) < MIDPOINT_SNAP_DISTANCE ? MIDPOINT : next)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  end: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  endA: { paddingRight: 14, gap: 12 },
  endB: { marginRight: -14 },
  slider: { flex: 1, justifyContent: 'center' },
  hint: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.card,
  },
});
