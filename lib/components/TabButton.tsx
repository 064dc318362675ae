import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconComponent } from '@lib/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const TAB_BUTTON_HEIGHT = 56;
/** Any larger, and "Parameters" does not fit a fifth of a small phone. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface TabButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  label: string;
  isSelected: boolean;
}

/** One tab of a row with `role="tablist"`. The tabs share the row's width equally. */
export function TabButton({ icon, label, isSelected, style, ...props }: TabButtonProps): ReactElement {
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <Touchable role="tab" aria-label={label} aria-selected={isSelected} style={[styles.tab, style]} {...props}>
      <Icon icon={icon} size={24} color={color} />
      <Text
        variant="tab"
        weight={isSelected ? 'medium' : 'regular'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, height: TAB_BUTTON_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
