import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { FONTS, MAX_FONT_SCALE, MAX_HEADING_FONT_SCALE, TYPOGRAPHY, type ColorName } from '@lib/theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONTS;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', weight, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' || variant === 'section' ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, includeFontPadding: false },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...props}
    />
  );
}
