import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';
import type { IconComponent } from '@lib/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  /** Makes the chip a switch. Pass `role="radio"` as well for one choice among several. */
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected, style, ...props }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.touchTarget, style]}
      {...props}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.fill }]}>
        {icon && <Icon icon={icon} size={15} color={foreground} />}
        <Text
          variant="label"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    height: 38,
    paddingHorizontal: 12,
    borderRadius: RADII.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
