import IconAppWindow from '@tabler/icons-react-native/IconAppWindow';
import IconDatabaseOff from '@tabler/icons-react-native/IconDatabaseOff';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconPlugConnectedX from '@tabler/icons-react-native/IconPlugConnectedX';
import IconPower from '@tabler/icons-react-native/IconPower';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@lib/components/Button';
import { EmptyState } from '@lib/components/EmptyState';
import { Spinner } from '@lib/components/Spinner';
import { useTheme } from '@lib/hooks/useTheme';
import { PAGE_MARGIN, type Tone } from '@lib/theme/theme';
import type { IconComponent } from '@lib/types/icon';

import { activateWindow, type InactiveReason } from '../windowStore';

interface Explanation {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  retryLabel?: string;
}

const EXPLANATIONS: Record<InactiveReason, Explanation> = {
  connecting: { title: 'Opening Plughop…' },
  replaced: {
    icon: IconAppWindow,
    title: 'Plughop is open in another window',
    message: 'It plays in one window at a time. Your sounds and recordings are there.',
    retryLabel: 'Use this window',
  },
  quit: {
    icon: IconPower,
    title: 'Plughop has quit',
    message: 'Other devices can’t play this computer until you open it again. You can close this window.',
  },
  disconnected: {
    icon: IconPlugConnectedX,
    tone: 'warning',
    title: 'Plughop isn’t running',
    message: 'Open it again from your applications, or run “plughop open-ui”. Your sounds and recordings are kept.',
    retryLabel: 'Try again',
  },
  forbidden: {
    icon: IconLock,
    title: 'This link has expired',
    message: 'To keep others out, each link works once. Open Plughop from your applications, or run “plughop open-ui”.',
  },
  storage_unavailable: {
    icon: IconDatabaseOff,
    tone: 'warning',
    title: 'Your saved sounds can’t be read',
    message: 'This computer’s database doesn’t answer. Start PostgreSQL, then try again.',
    retryLabel: 'Try again',
  },
};

export function InactiveScreen({ reason }: { reason: InactiveReason }): ReactElement {
  const { colors } = useTheme();
  const { retryLabel, ...explanation } = EXPLANATIONS[reason];
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState {...explanation} illustration={reason === 'connecting' && <Spinner size="large" />}>
        {retryLabel && <Button label={retryLabel} onPress={activateWindow} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: PAGE_MARGIN },
});
