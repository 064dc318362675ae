import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** After the title. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({ title, trailing, style, children }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text variant="section" role="heading" align="left" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
