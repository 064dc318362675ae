import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigationRef } from '@lib/navigation/routes';
import { useDevicesStore } from '@lib/stores/devices';

import { Button } from '../Button';
import { Section } from '../Section';
import { Text } from '../Text';
import { DeviceList } from './DeviceList';
import { SearchAnimation } from './SearchAnimation';

export function NearbySection(): ReactElement | null {
  const hasDevices = useDevicesStore((state) => state.devices.length > 0);
  const isDenied = useDevicesStore((state) => state.localNetworkAccess === 'denied');
  if (isDenied && !hasDevices) {
    return null;
  }
  return (
    <Section title="Nearby">
      {hasDevices ? (
        <DeviceList />
      ) : (
        <View style={styles.empty}>
          <SearchAnimation size={120} />
          <Text variant="row" align="center">
            Open the app on your other device
          </Text>
          <Text variant="detail" color="secondaryText" align="center">
            Use the same Wi-Fi or a USB-C cable.
          </Text>
          <Button variant="link" label="Not showing up? Get help" onPress={() => navigationRef.navigate('Help')} />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 2 },
});
