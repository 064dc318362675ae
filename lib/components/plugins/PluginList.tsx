import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { memo, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { usePageLayout } from '@lib/hooks/usePageLayout';
import type { PickerItem } from '@lib/picker/pickerItems';
import { prefetchAudio } from '@lib/stores/prefetch';
import { COLUMN_GAP } from '@lib/theme/theme';

import { NetworkBanner } from '../devices/NetworkBanner';
import { DeviceHeading } from './DeviceHeading';
import { PluginRow } from './PluginRow';

function renderItem({ item }: { item: PickerItem }): ReactElement {
  if (item.type === 'device') {
    return <DeviceHeading deviceId={item.deviceId} notice={item.notice} />;
  }
  return (
    <View style={styles.row}>
      {Array.from({ length: item.columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.fill}>
          {columnIndex < item.groups.length && <PluginRow group={item.groups[columnIndex]} />}
        </View>
      ))}
    </View>
  );
}

/** In the desktop window, LegendList's default scroll component would pass the keyboard props to the DOM. */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} />;
}

interface PluginListProps {
  ref: Ref<LegendListRef>;
  items: PickerItem[];
}

export const PluginList = memo(function PluginList({ ref, items }: PluginListProps): ReactElement {
  const { horizontalPadding, paddingBottom } = usePageLayout();
  return (
    <LegendList
      ref={ref}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      estimatedItemSize={64}
      recycleItems
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={NetworkBanner}
      style={styles.fill}
      contentContainerStyle={{ ...horizontalPadding, paddingBottom }}
      onScroll={prefetchAudio}
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  fill: { flex: 1 },
});
