import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_KNOB_COUNT } from '@lib/constants/protocol';
import { useModulatedValues } from '@lib/hooks/player/useMeterValue';
import { MAX_CONTROL_FONT_SCALE } from '@lib/theme/theme';

import { KNOB_LABEL_HEIGHT, KnobCell } from './KnobCell';

/** The least space between two knobs of a row. */
export const KNOB_GAP = 12;

/** Returns the height that each row of the grid needs besides `knobSize`. */
export function useKnobLabelHeight(): number {
  return Math.ceil(KNOB_LABEL_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE));
}

interface KnobGridProps {
  rowCount: 1 | 2;
  knobSize: number;
}

export const KnobGrid = memo(function KnobGrid({ rowCount, knobSize }: KnobGridProps): ReactElement {
  const modulatedValues = useModulatedValues();
  const columnCount = MAX_KNOB_COUNT / rowCount;
  // A row of empty slots has no values to show, but the rows below must not move when it gets one.
  const minHeight = knobSize + useKnobLabelHeight();
  return (
    <View role="group" aria-label="Knobs">
      {Array.from({ length: rowCount }, (_, row) => (
        <View key={row} style={[styles.row, { minHeight }]}>
          {Array.from({ length: columnCount }, (_, column) => (
            <KnobCell
              key={column}
              slot={row * columnCount + column}
              size={knobSize}
              modulatedValues={modulatedValues}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
