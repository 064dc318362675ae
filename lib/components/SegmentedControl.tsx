import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={[styles.track, { backgroundColor: colors.fill }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            style={styles.touchTarget}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, { backgroundColor: isSelected ? colors.selectedSegment : 'transparent' }]}>
              <Text
                variant="detail"
                weight="medium"
                color={isSelected ? 'text' : 'secondaryText'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', paddingHorizontal: 3 },
  track: { position: 'absolute', top: 2, bottom: 2, left: 0, right: 0, borderRadius: RADII.button },
  touchTarget: { minWidth: MIN_TOUCH_SIZE, flexGrow: 1, flexShrink: 1, paddingVertical: 5 },
  segment: { flex: 1, borderRadius: RADII.button - 3, alignItems: 'center', justifyContent: 'center' },
});
