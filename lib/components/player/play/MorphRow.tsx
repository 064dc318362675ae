import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ControlText } from '@lib/components/controls/ControlText';
import { Slider } from '@lib/components/controls/Slider';
import { Touchable } from '@lib/components/Touchable';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useThrottledStore } from '@lib/hooks/player/useThrottledStore';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

import { formatPercent } from '../formatPercent';
import { chooseMorphEnd } from './snapshotActions';

const MIDPOINT = 0.5;
/** A finger cannot hit the exact midpoint, so positions this close to it snap there. */
const MIDPOINT_SNAP_DISTANCE = 0.01;

export const MorphRow = memo(function MorphRow(): ReactElement {
  const controls = useSessionControls();
  const isDisabled = useStore(controls.morph.store, ({ aSlot, bSlot }) => aSlot === undefined || bSlot === undefined);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label="Choose snapshot A"
        disabled={isDisabled}
        style={[styles.end, styles.start]}
        onPress={() => chooseMorphEnd(controls, 'a')}
      >
        <ControlText color="secondaryText">Morph</ControlText>
        <ControlText weight="semibold">A</ControlText>
      </Touchable>
      <View style={styles.slider}>
        <MorphSlider isDisabled={isDisabled} />
        {isDisabled && (
          <ControlText variant="tab" color="secondaryText" align="center" style={styles.hint}>
            Save two snapshots to morph
          </ControlText>
        )}
      </View>
      <Touchable
        aria-label="Choose snapshot B"
        disabled={isDisabled}
        style={styles.end}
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
  start: { paddingRight: 14, gap: 12 },
  slider: { flex: 1 },
  hint: { position: 'absolute', left: 0, right: 0, top: 27 },
});
