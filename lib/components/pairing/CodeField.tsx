import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { PAIRING_CODE_LENGTH } from '@lib/constants/protocol';
import { useSheetAutoFocus } from '@lib/hooks/useSheetAutoFocus';
import { useTheme } from '@lib/hooks/useTheme';
import { MAX_CONTROL_FONT_SCALE, RADII } from '@lib/theme/theme';

import { Text } from '../Text';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input lies over the boxes, so that typing, deleting and pasting work as in any field. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const focusProps = useSheetAutoFocus();
  const restingColor = isInvalid ? colors.danger : 'transparent';
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === PAIRING_CODE_LENGTH / 2 && styles.secondHalf,
              { backgroundColor: colors.fill, borderColor: index === code.length ? colors.accent : restingColor },
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Pairing code"
        value={code}
        {...focusProps}
        caretHidden
        autoComplete="off"
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        disableFullscreenUI
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, PAIRING_CODE_LENGTH))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    height: 60,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  secondHalf: { marginLeft: 10 },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
});
