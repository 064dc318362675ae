import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { createPlayerTheme, DARK_THEME, LIGHT_THEME, type Theme } from '@lib/theme/theme';

export const ThemeContext = createContext<Theme>(DARK_THEME);

interface ThemeProviderProps extends PropsWithChildren {
  /** Selects the Player's theme: always dark, with this plugin's accent. Without it the theme follows the system. */
  pluginId?: string;
}

export function ThemeProvider({ pluginId, children }: ThemeProviderProps): ReactElement {
  const systemTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const playerTheme = useMemo(() => (pluginId === undefined ? undefined : createPlayerTheme(pluginId)), [pluginId]);
  return <ThemeContext value={playerTheme ?? systemTheme}>{children}</ThemeContext>;
}
