import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormFactor } from '@lib/hooks/useFormFactor';
import { COLUMN_GAP } from '@lib/theme/theme';

interface SheetColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** Ends the first column. */
  footer?: ReactNode;
}

/** The content of a `SheetFrame` with `hasColumns`. On a phone held sideways, `second` moves beside the rest. */
export function SheetColumns({ first, second, footer }: SheetColumnsProps): ReactElement {
  const isLandscape = useFormFactor() === 'phoneLandscape';
  return (
    <View style={styles.row}>
      <View style={styles.column}>
        {first}
        {!isLandscape && second}
        {footer}
      </View>
      {isLandscape && <View style={styles.column}>{second}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1, gap: 12 },
});
