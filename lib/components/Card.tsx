import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { RADII } from '@lib/theme/theme';

/** A group of rows, with a line between each two children. */
export function Card({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={[styles.row, index > 0 && styles.separator, { borderColor: colors.border }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, borderRadius: RADII.card },
  row: { paddingVertical: 4 },
  separator: { borderTopWidth: 1 },
});
