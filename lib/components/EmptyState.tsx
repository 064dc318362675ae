import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { TONE_COLORS, type Tone } from '@lib/theme/theme';
import type { IconComponent } from '@lib/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Shown in place of an icon, such as a spinner. */
  illustration?: ReactNode;
}

/** Fills its parent with a centered message. `children` are the buttons for the next step. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'neutral',
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.disc, { backgroundColor: colors[background] }]}>
          <Icon icon={icon} size={32} color={foreground} />
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="section" role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 16, alignItems: 'center', justifyContent: 'center', gap: 16 },
  disc: { width: 76, height: 76, borderRadius: 38, alignItems: 'center', justifyContent: 'center' },
  labels: { width: '100%', maxWidth: 340, gap: 6 },
  actions: { minWidth: 200, maxWidth: '100%', gap: 8 },
});
