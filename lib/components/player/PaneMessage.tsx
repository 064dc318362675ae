import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@lib/components/EmptyState';
import { useFormFactor } from '@lib/hooks/useFormFactor';

/** An `EmptyState` for a space that may be too low for it: it scrolls, and drops its icon on a phone held sideways. */
export function PaneMessage({ icon, ...props }: ComponentProps<typeof EmptyState>): ReactElement {
  const hasRoomForIcon = useFormFactor() !== 'phoneLandscape';
  return (
    <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState icon={hasRoomForIcon ? icon : undefined} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 12 },
});
