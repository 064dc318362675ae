import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PluginList } from '@lib/api';
import { chooseDevice, showDeviceMenu } from '@lib/flows/devices';
import { useTheme } from '@lib/hooks/useTheme';
import type { Device } from '@lib/network/peer';
import { getPluginGroups, hasKind } from '@lib/picker/pluginGroups';
import { useDevicesStore } from '@lib/stores/devices';
import { formatCount } from '@lib/text/count';
import { joinDetails } from '@lib/text/details';
import { RADII } from '@lib/theme/theme';

import { Artwork } from '../Artwork';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DeviceRow } from './DeviceRow';

const ARTWORK_COUNT = 6;

function CatalogPreview({ pluginList }: { pluginList: PluginList }): ReactElement {
  const { instruments, effectCount } = useMemo(() => {
    const groups = getPluginGroups(pluginList);
    return {
      instruments: groups.filter((group) => hasKind(group, 'instrument')),
      effectCount: groups.filter((group) => hasKind(group, 'effect')).length,
    };
  }, [pluginList]);
  return (
    <>
      <View style={styles.artworks}>
        {instruments.slice(0, ARTWORK_COUNT).map(({ key, variants }) => (
          <Artwork key={key} pluginId={variants[0].id} size={38} />
        ))}
      </View>
      <Text variant="detail" color="secondaryText">
        {joinDetails(formatCount(instruments.length, 'instrument'), formatCount(effectCount, 'effect'))}
      </Text>
    </>
  );
}

/** A device on a tablet, where there is room to show what it offers. */
export function DeviceCard({ device }: { device: Device }): ReactElement {
  const { colors } = useTheme();
  const pluginList = useDevicesStore((state) => state.pluginLists.get(device.id));
  return (
    <Touchable
      style={[styles.card, { backgroundColor: colors.card }]}
      onPress={() => chooseDevice(device)}
      onLongPress={() => showDeviceMenu(device)}
    >
      <DeviceRow device={device} isStatic />
      {pluginList && <CatalogPreview pluginList={pluginList} />}
      {device.status === 'lost' && (
        <Text variant="detail" color="secondaryText">
          Open Plughop on it to see its plugins.
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 164,
    padding: 16,
    paddingTop: 9,
    borderRadius: RADII.card,
    justifyContent: 'space-between',
    gap: 10,
  },
  artworks: { flexDirection: 'row', gap: 6 },
});
