import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { MIN_TOUCH_SIZE, type ColorName } from '@lib/theme/theme';
import type { IconComponent } from '@lib/types/icon';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'plain' | 'filled' | 'primary';

const VARIANT_COLORS: Record<IconButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  plain: { foreground: 'text' },
  filled: { foreground: 'text', background: 'fill' },
  primary: { foreground: 'onPrimary', background: 'primary' },
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  variant?: IconButtonVariant;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  iconSize,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon icon={icon} size={iconSize} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
