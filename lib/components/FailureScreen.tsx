import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { PAGE_MARGIN } from '@lib/theme/theme';
import { getErrorMessage } from '@lib/util/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FailureScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app when it cannot start or render. */
export function FailureScreen({ title, error, onRetry }: FailureScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState
        icon={IconAlertTriangle}
        tone="danger"
        title={title}
        message={`Your recordings and saved sounds are untouched.\n\n${getErrorMessage(error)}`}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: PAGE_MARGIN },
});
