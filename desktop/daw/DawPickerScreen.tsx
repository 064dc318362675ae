import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PluginEntry } from '@lib/api';
import { BackButton } from '@lib/components/BackButton';
import { NoMatches } from '@lib/components/player/NoMatches';
import { PluginChooserContext } from '@lib/components/plugins/pluginChooser';
import { PluginList } from '@lib/components/plugins/PluginList';
import { Screen } from '@lib/components/Screen';
import { SearchField } from '@lib/components/SearchField';
import { usePageLayout } from '@lib/hooks/usePageLayout';
import { listPickerItems } from '@lib/picker/pickerItems';
import { useDevicesStore } from '@lib/stores/devices';
import { useFavoritesStore } from '@lib/stores/favorites';

import { useServerState } from '../windowStore';
import { replacePlugin } from './dawFlows';
import { findSelectedInstance, useDawStore } from './dawStore';
import { getInstanceTitle } from './dawText';

/** A shared channel has its own clock, and this computer's built-in plugins run only inside the window. */
function canDawPlay({ format, deviceId }: PluginEntry, ownDeviceId: string): boolean {
  return format !== 'shared' && !(format === 'builtin' && deviceId === ownDeviceId);
}

export function DawPickerScreen(): ReactNode {
  // Each visit starts with an empty search.
  return useIsFocused() && <DawPicker />;
}

function DawPicker(): ReactElement {
  const navigation = useNavigation();
  const filter = useDawStore((state) => (findSelectedInstance(state)?.kind === 'effect' ? 'effect' : 'instrument'));
  const instanceTitle = useDawStore((state) => {
    const instance = findSelectedInstance(state);
    return instance ? getInstanceTitle(instance) : '';
  });
  const ownDeviceId = useServerState((state) => state.server.deviceId);
  const allPluginLists = useDevicesStore((state) => state.pluginLists);
  const favoritePluginIds = useFavoritesStore((state) => state.favoritePluginIds);
  const { columnCount } = usePageLayout();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);

  const pluginLists = useMemo(
    () =>
      new Map(
        Array.from(allPluginLists, ([deviceId, list]) => [
          deviceId,
          list && { ...list, plugins: list.plugins.filter((plugin) => canDawPlay(plugin, ownDeviceId)) },
        ]),
      ),
    [allPluginLists, ownDeviceId],
  );
  const items = useMemo(
    () => listPickerItems(pluginLists, { filter, query, favoritePluginIds, columnCount }),
    [pluginLists, filter, query, favoritePluginIds, columnCount],
  );
  const choosePlugin = useCallback(
    async (plugin: PluginEntry) => {
      const instance = findSelectedInstance(useDawStore.getState());
      if ((!instance || (await replacePlugin(instance, plugin))) && navigation.isFocused()) {
        navigation.goBack();
      }
    },
    [navigation],
  );

  const isWide = columnCount > 2;
  const searchField = (
    <SearchField
      placeholder="Search by name or maker"
      value={searchText}
      style={isWide && styles.wideSearchField}
      onChangeText={setSearchText}
    />
  );

  return (
    <Screen
      title={`Choose an ${filter}`}
      subtitle={instanceTitle}
      leading={<BackButton />}
      trailing={isWide && searchField}
      toolbar={!isWide && searchField}
    >
      <PluginChooserContext value={choosePlugin}>
        {items.length > 0 ? <PluginList key={query} ref={null} items={items} /> : <NoMatches query={query} />}
      </PluginChooserContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideSearchField: { width: 340 },
});
