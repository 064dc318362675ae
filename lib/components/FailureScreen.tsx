import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { PeerError } from '@lib/network/peerError';
import { PAGE_MARGIN } from '@lib/theme/theme';
import { getErrorMessage } from '@lib/util/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

interface FailureScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app when it cannot start or render. */
export function FailureScreen({ title, error, onRetry }: FailureScreenProps): ReactElement {
  const { colors } = useTheme();
  // At start-up, a PeerError says what is not running. Any other message is for a bug report.
  const [areDetailsShown, setAreDetailsShown] = useState(error instanceof PeerError);
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState
        icon={IconAlertTriangle}
        tone="danger"
        title={title}
        message="Your recordings and saved sounds are safe."
      >
        <Button label="Try again" onPress={onRetry} />
        {areDetailsShown ? (
          <Text variant="detail" color="secondaryText" align="center" selectable>
            {getErrorMessage(error)}
          </Text>
        ) : (
          <Button label="Show details" variant="link" onPress={() => setAreDetailsShown(true)} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: PAGE_MARGIN },
});
