import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@lib/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch, so that its whole width is the touch target. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      accessibilityHint={props.detail}
      detailLineCount={0}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.switchOn : colors.fillStrong }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.white }, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 30 + THUMB_TRAVEL, height: 30, padding: 2, borderRadius: 15 },
  thumb: { width: 26, height: 26, borderRadius: 13 },
});
