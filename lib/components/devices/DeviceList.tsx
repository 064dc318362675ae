import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormFactor } from '@lib/hooks/useFormFactor';
import { usePageLayout } from '@lib/hooks/usePageLayout';
import { useDevicesStore } from '@lib/stores/devices';

import { DeviceCard } from './DeviceCard';
import { DeviceRow } from './DeviceRow';

const CELL_PADDING = 7;

/** Rows on a phone, and a grid of cards on a tablet. */
export function DeviceList(): ReactElement {
  const devices = useDevicesStore((state) => state.devices);
  const { columnCount } = usePageLayout();
  if (useFormFactor() !== 'tablet') {
    return (
      <View>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.grid}>
      {devices.map((device) => (
        <View key={device.id} style={{ width: `${Math.floor(1000 / columnCount) / 10}%`, padding: CELL_PADDING }}>
          <DeviceCard device={device} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -CELL_PADDING, marginTop: -4, flexDirection: 'row', flexWrap: 'wrap' },
});
