import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { memo, use, useMemo, type ReactElement } from 'react';

import { TabBar } from '@lib/components/navigation/TabBar';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { useTheme } from '@lib/hooks/useTheme';
import { navigationRef, type RouteParams } from '@lib/navigation/routes';

import { DevicesScreen } from './DevicesScreen';
import { ExtensionsContext } from './extensions';
import { HelpScreen } from './HelpScreen';
import { PlayerScreen } from './PlayerScreen';
import { PluginsScreen } from './PluginsScreen';
import { RecordingsScreen } from './RecordingsScreen';
import { SettingsScreen } from './SettingsScreen';

const Tabs = createBottomTabNavigator<RouteParams>();

interface TabNavigatorProps {
  onPlayerFocusChange: (isFocused: boolean) => void;
}

export const TabNavigator = memo(function TabNavigator({ onPlayerFocusChange }: TabNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const extraScreens = use(ExtensionsContext)?.extraScreens ?? {};
  const tabBarPosition = useFormFactor() === 'phone' ? 'bottom' : 'left';
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => onPlayerFocusChange(state?.routes[state.index].name === 'Player')}
    >
      <Tabs.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        // Audio waits behind every render, so a hidden tab must not render on each ping.
        screenOptions={{ headerShown: false, freezeOnBlur: true, tabBarPosition }}
      >
        <Tabs.Screen name="Devices" component={DevicesScreen} />
        <Tabs.Screen name="Plugins" component={PluginsScreen} />
        <Tabs.Screen name="Recordings" component={RecordingsScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
        <Tabs.Screen name="Player" component={PlayerScreen} options={{ freezeOnBlur: false }} />
        <Tabs.Screen name="Help" component={HelpScreen} />
        {Object.entries(extraScreens).map(([name, component]) => (
          <Tabs.Screen key={name} name={name as keyof RouteParams} component={component} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
});
