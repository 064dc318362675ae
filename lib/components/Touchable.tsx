import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { prefetchAudio } from '@lib/stores/prefetch';
import { DISABLED_OPACITY } from '@lib/theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A press prefetches audio for the render that follows. Pass false if that would delay a change of the sound. */
  prefetchesAudio?: boolean;
}

const PREFETCH_HANDLERS: PressableProps = {
  // Not `onPressIn`, which the desktop window calls 50 ms late.
  onStartShouldSetResponderCapture: () => {
    prefetchAudio();
    return false;
  },
  onPressOut: prefetchAudio,
};

/** The base of every control: a button that dims while it is pressed or disabled. */
export function Touchable({ style, disabled, prefetchesAudio = true, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(prefetchesAudio && PREFETCH_HANDLERS)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
