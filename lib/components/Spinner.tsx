import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@lib/hooks/useTheme';
import type { ColorName } from '@lib/theme/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'text' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="In progress" size={size} color={colors[color]} />;
}
