import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsTextLarge } from '@lib/hooks/useIsTextLarge';
import { useTheme } from '@lib/hooks/useTheme';
import { MIN_TOUCH_SIZE, RADII, TONE_COLORS, type Tone } from '@lib/theme/theme';
import type { IconComponent } from '@lib/types/icon';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon?: IconComponent;
  /** Shows a spinner in place of `icon`. */
  isBusy?: boolean;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline notice that stays for as long as its condition holds. */
export function Banner({ message, icon, isBusy, tone = 'neutral', action, style }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isTextLarge = useIsTextLarge();
  const actionButton = action && (
    <Touchable style={[styles.action, isTextLarge && styles.stackedAction]} onPress={action.onPress}>
      <Text variant="label" weight="semibold">
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {isBusy ? <Spinner color={foreground} /> : icon && <Icon icon={icon} color={foreground} />}
      <View style={styles.content}>
        <Text
          variant="label"
          weight={tone === 'neutral' ? 'regular' : 'medium'}
          color={foreground}
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </Text>
        {isTextLarge && actionButton}
      </View>
      {!isTextLarge && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: RADII.button, flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1, alignItems: 'flex-start' },
  message: { paddingVertical: 12 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  stackedAction: { marginTop: -8, marginBottom: 8 },
});
