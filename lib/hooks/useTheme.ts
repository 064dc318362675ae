import { use } from 'react';

import { ThemeContext } from '@lib/providers/ThemeProvider';
import type { Theme } from '@lib/theme/theme';

export function useTheme(): Theme {
  return use(ThemeContext);
}
