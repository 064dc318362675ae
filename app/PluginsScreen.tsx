import type { LegendListRef } from '@legendapp/list/react-native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FilterChips } from '@lib/components/plugins/FilterChips';
import { NoMatchesView } from '@lib/components/plugins/NoMatchesView';
import { PluginList } from '@lib/components/plugins/PluginList';
import { Screen } from '@lib/components/Screen';
import { SearchField } from '@lib/components/SearchField';
import { usePageLayout } from '@lib/hooks/usePageLayout';
import type { RouteParams } from '@lib/navigation/routes';
import { listPickerItems, type PickerFilter } from '@lib/picker/pickerItems';
import { useDevicesStore } from '@lib/stores/devices';
import { useFavoritesStore } from '@lib/stores/favorites';

const SEARCH_LABEL = 'Search by name or maker';

export function PluginsScreen({ route }: BottomTabScreenProps<RouteParams, 'Plugins'>): ReactElement {
  const pluginLists = useDevicesStore((state) => state.pluginLists);
  const favoritePluginIds = useFavoritesStore((state) => state.favoritePluginIds);
  const { columnCount } = usePageLayout();
  const [filter, setFilter] = useState<PickerFilter>('instrument');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const firstDeviceId = route.params?.deviceId;
  const listRef = useRef<LegendListRef>(null);

  // An earlier search or filter must not hide the device that the user has just chosen.
  const [previousParams, setPreviousParams] = useState(route.params);
  if (route.params !== previousParams) {
    setPreviousParams(route.params);
    setFilter('instrument');
    setSearchText('');
  }

  const items = useMemo(
    () => listPickerItems(pluginLists, { filter, query, favoritePluginIds, columnCount, firstDeviceId }),
    [pluginLists, filter, query, favoritePluginIds, columnCount, firstDeviceId],
  );

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query, route.params]);

  const isWide = columnCount > 1;
  const controls = (
    <>
      <SearchField
        aria-label={SEARCH_LABEL}
        placeholder={columnCount === 2 ? 'Search' : SEARCH_LABEL}
        value={searchText}
        onChangeText={setSearchText}
        style={isWide && styles.wideSearchField}
      />
      <FilterChips filter={filter} onChange={setFilter} />
    </>
  );
  return (
    <Screen title="Plugins" trailing={isWide && controls} toolbar={!isWide && controls}>
      {items.length > 0 ? (
        <PluginList ref={listRef} items={items} />
      ) : (
        <NoMatchesView filter={filter} query={query} onFilterChange={setFilter} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideSearchField: { width: 340, flexShrink: 1000 },
});
