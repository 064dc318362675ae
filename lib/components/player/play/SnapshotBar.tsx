import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ControlText } from '@lib/components/controls/ControlText';
import { TapTarget } from '@lib/components/controls/TapTarget';
import { MAX_SNAPSHOT_COUNT } from '@lib/constants/protocol';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useTheme } from '@lib/hooks/useTheme';
import type { MorphState } from '@lib/player/controls/records';
import { applyOpacity } from '@lib/theme/color';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { recallSnapshot, saveSnapshot } from './snapshotActions';

const SLOT_GAP = 6;
/** The width at which each slot is a full touch target. */
export const SNAPSHOT_BAR_MIN_WIDTH = MAX_SNAPSHOT_COUNT * MIN_TOUCH_SIZE - SLOT_GAP;

export const SnapshotBar = memo(function SnapshotBar({ slotHeight = 42 }: { slotHeight?: number }): ReactElement {
  return (
    <View role="group" aria-label="Snapshots" style={styles.bar}>
      {Array.from({ length: MAX_SNAPSHOT_COUNT }, (_, slot) => (
        <SnapshotButton key={slot} slot={slot} height={slotHeight} />
      ))}
    </View>
  );
});

function findMorphEnd({ aSlot, bSlot }: MorphState, slot: number): 'A' | 'B' | undefined {
  if (slot === aSlot) {
    return 'A';
  }
  return slot === bSlot ? 'B' : undefined;
}

function SnapshotButton({ slot, height }: { slot: number; height: number }): ReactElement {
  const { colors } = useTheme();
  const { snapshots, morph } = useSessionControls();
  const isFilled = useStore(snapshots.store, (state) => state.slots[slot] !== undefined);
  const isActive = useStore(snapshots.store, (state) => state.activeSlot === slot);
  const morphEnd = useStore(morph.store, (state) => findMorphEnd(state, slot));
  const states = [!isFilled && 'empty', morphEnd && `morph ${morphEnd}`].filter(Boolean);

  return (
    <TapTarget
      label={[`Snapshot ${slot + 1}`, ...states].join(', ')}
      aria-selected={isActive}
      style={styles.target}
      longPress={{ label: 'Save this sound', onPress: () => saveSnapshot(snapshots, slot) }}
      onPress={() => recallSnapshot(snapshots, slot)}
    >
      <View
        style={[
          styles.slot,
          { height },
          isFilled
            ? { backgroundColor: applyOpacity(colors.white, 0.11), borderColor: 'transparent' }
            : { borderStyle: 'dashed', borderColor: applyOpacity(colors.white, 0.22) },
          isActive && { backgroundColor: applyOpacity(colors.accent, 0.16), borderColor: colors.accent },
        ]}
      >
        <ControlText variant="row" color={isFilled ? 'text' : 'secondaryText'}>
          {slot + 1}
        </ControlText>
      </View>
      {morphEnd && (
        <View style={[styles.morphEnd, { backgroundColor: colors.accent }]}>
          <ControlText variant="tab" weight="semibold" color="onAccent" allowFontScaling={false}>
            {morphEnd}
          </ControlText>
        </View>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SLOT_GAP / 2, flexDirection: 'row' },
  target: { flex: 1, minWidth: 0, paddingHorizontal: SLOT_GAP / 2, alignItems: 'stretch' },
  slot: { borderRadius: RADII.chip, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  morphEnd: {
    position: 'absolute',
    top: -4,
    right: 0,
    width: 16,
    height: 16,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
