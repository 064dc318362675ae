import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import {
  BUTTON_HEIGHT,
  MAX_CONTROL_FONT_SCALE,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  type ColorName,
} from '@lib/theme/theme';
import type { IconComponent } from '@lib/types/icon';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'fill' },
  danger: { foreground: 'danger', background: 'fill' },
  link: { foreground: 'accent' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** A lower button with smaller text, for use inside a row. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isSmall = isCompact || variant === 'link';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isSmall && styles.small, background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isBusy ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon icon={icon} size={isSmall ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={isSmall ? 'row' : 'button'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1 },
});
