import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import type { ColorName } from '@lib/theme/theme';
import type { IconComponent } from '@lib/types/icon';

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** A decorative icon in a theme color. The control around it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
