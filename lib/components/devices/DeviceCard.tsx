import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PluginList } from '@lib/api';
import { chooseDevice, isDevicePlayable, showDeviceMenu } from '@lib/flows/devices';
import { useTheme } from '@lib/hooks/useTheme';
import type { Device } from '@lib/network/peer';
import { getPluginGroups, hasKind } from '@lib/picker/pluginGroups';
import { useDevicesStore } from '@lib/stores/devices';
import { formatCount } from '@lib/text/count';
import { joinDetails } from '@lib/text/details';
import { RADII } from '@lib/theme/theme';

import { Artwork } from '../Artwork';
import { LinkChip } from '../LinkChip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DeviceRow } from './DeviceRow';

const ARTWORK_COUNT = 6;
const ARTWORK_SIZE = 38;

function summarizeCatalog(pluginList: PluginList): { pluginIds: string[]; description: string } {
  const groups = getPluginGroups(pluginList);
  const instruments = groups.filter((group) => hasKind(group, 'instrument'));
  const effectCount = groups.filter((group) => hasKind(group, 'effect')).length;
  return {
    pluginIds: instruments.slice(0, ARTWORK_COUNT).map(({ variants }) => variants[0].id),
    description: joinDetails(
      formatCount(instruments.length, 'instrument'),
      effectCount > 0 && formatCount(effectCount, 'effect'),
    ),
  };
}

/** A device on a tablet, where there is room to show what it offers. */
export function DeviceCard({ device }: { device: Device }): ReactElement {
  const { colors } = useTheme();
  const pluginList = useDevicesStore((state) => state.pluginLists.get(device.id));
  const catalog = useMemo(() => pluginList && summarizeCatalog(pluginList), [pluginList]);
  return (
    <Touchable
      style={[styles.card, { backgroundColor: colors.card }]}
      onPress={() => chooseDevice(device)}
      onLongPress={() => showDeviceMenu(device)}
    >
      <DeviceRow device={device} isCardHeader />
      <View style={styles.artworks}>
        {catalog?.pluginIds.map((pluginId) => (
          <Artwork key={pluginId} pluginId={pluginId} size={ARTWORK_SIZE} />
        ))}
      </View>
      <View style={styles.footer}>
        <Text variant="detail" color="secondaryText" style={styles.description}>
          {device.status === 'lost' ? 'Open Plughop on it to see its plugins.' : catalog?.description}
        </Text>
        {isDevicePlayable(device) && <LinkChip link={device.link} latencyMs={device.latencyMs} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 16, paddingTop: 9, borderRadius: RADII.card, justifyContent: 'space-between', gap: 10 },
  artworks: { height: ARTWORK_SIZE, flexDirection: 'row', gap: 6 },
  footer: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 8 },
  description: { flex: 1 },
});
