import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { prefetchAudio } from '@lib/stores/prefetch';
import { FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The text input and its surface, shared by `TextField` and `SearchField`. */
export function InputBox({
  leading,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accent : 'transparent';
  return (
    <View
      style={[styles.box, { backgroundColor: colors.fill, borderColor: isInvalid ? colors.danger : focusColor }, style]}
    >
      {leading}
      <TextInput
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        disableFullscreenUI
        style={[styles.input, { color: colors.text }]}
        onKeyPress={prefetchAudio}
        onFocus={(event) => {
          prefetchAudio();
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 12,
    borderRadius: RADII.button,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 15,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
