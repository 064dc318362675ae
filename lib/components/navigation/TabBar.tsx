import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import IconDevices from '@tabler/icons-react-native/IconDevices';
import IconPiano from '@tabler/icons-react-native/IconPiano';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconVinyl from '@tabler/icons-react-native/IconVinyl';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { playHaptic } from '@lib/feedback/haptics';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import type { IconComponent } from '@lib/types/icon';

import { TabButton } from '../TabButton';
import { BottomBar } from './BottomBar';
import { SideRail } from './SideRail';

/** The routes that have a tab. */
const TAB_ICONS: Record<string, IconComponent> = {
  Devices: IconDevices,
  Plugins: IconPiano,
  Recordings: IconVinyl,
  Settings: IconSettings,
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const hasRail = useFormFactor() !== 'phone';
  if (state.routes[state.index].name === 'Player') {
    return null;
  }
  const tabRoutes = state.routes.filter(({ name }) => name in TAB_ICONS);
  // Help keeps the tab that opened it selected.
  const selectedKey = state.history.findLast((entry) => tabRoutes.some(({ key }) => key === entry.key))?.key;
  const Container = hasRail ? SideRail : BottomBar;
  return (
    <Container>
      {tabRoutes.map(({ key, name, params }) => (
        <TabButton
          key={key}
          icon={TAB_ICONS[name]}
          label={name}
          isSelected={key === selectedKey}
          style={hasRail && styles.railTab}
          onPress={() => {
            playHaptic('selection');
            navigation.navigate(name, params);
          }}
        />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  railTab: { maxHeight: 76 },
});
