import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactElement } from 'react';

import { useDevicesStore } from '@lib/stores/devices';
import { openSystemSettings } from '@lib/stores/settings';

import { Banner } from '../Banner';

/** Says why no other device can be reached, if the cause is on this one. */
export function NetworkBanner(): ReactElement | null {
  const isDenied = useDevicesStore((state) => state.localNetworkAccess === 'denied');
  const isOffline = useDevicesStore((state) => state.isOffline);
  if (isDenied) {
    return (
      <Banner
        tone="warning"
        icon={IconShieldLock}
        message="Plughop needs local network access to find your other devices."
        action={{ label: 'Open Settings', onPress: openSystemSettings }}
      />
    );
  }
  return isOffline ? (
    <Banner tone="warning" icon={IconWifiOff} message="No Wi-Fi or cable. You can still try it alone." />
  ) : null;
}
