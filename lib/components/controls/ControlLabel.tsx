import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@lib/components/Text';

interface ControlLabelProps {
  label: string;
  valueText: string;
}

/** The name and value above a slider. It is hidden from screen readers, because the slider carries both. */
export function ControlLabel({ label, valueText }: ControlLabelProps): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <Text variant="row">{label}</Text>
      <Text variant="label" weight="regular" color="secondaryText" numberOfLines={1} style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -6, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  value: { flexShrink: 1 },
});
