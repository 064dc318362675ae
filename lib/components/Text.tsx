import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import { FONTS, MAX_FONT_SCALE, MAX_HEADING_FONT_SCALE, TYPOGRAPHY, type ColorName } from '@lib/theme/theme';

/** Hebrew or Arabic script before the first Latin letter. */
const LEADING_RIGHT_TO_LEFT_PATTERN = /^[^a-z\u0590-\u08FF]*[\u0590-\u08FF][^a-z]*[a-z]/i;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** A paragraph takes the direction of its first letter, so a name at its start could reverse an English sentence. */
function fixDirection(content: ReactNode): ReactNode {
  return typeof content === 'string' && LEADING_RIGHT_TO_LEFT_PATTERN.test(content)
    ? LEFT_TO_RIGHT_MARK + content
    : content;
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONTS;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  children,
  ...props
}: TextProps): ReactElement {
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
    >
      {fixDirection(children)}
    </NativeText>
  );
}
