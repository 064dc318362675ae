import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { MAX_CONTROL_FONT_SCALE, RADII, TONE_COLORS, type Tone } from '@lib/theme/theme';
import type { IconComponent } from '@lib/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces `label` for a screen reader, where the icon or the tone carries meaning. */
  accessibilityLabel?: string;
}

export function Badge({ label, icon, tone = 'neutral', accessibilityLabel }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        color={foreground}
        aria-label={accessibilityLabel}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
