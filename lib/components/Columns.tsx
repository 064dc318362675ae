import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePageLayout } from '@lib/hooks/usePageLayout';
import { COLUMN_GAP, SECTION_GAP } from '@lib/theme/theme';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two groups of sections: side by side where they fit, and otherwise one under the other. */
export function Columns({ first, second }: ColumnsProps): ReactElement {
  const isWide = usePageLayout().columnCount > 1;
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  stack: { gap: SECTION_GAP },
  column: { flex: 1 },
});
