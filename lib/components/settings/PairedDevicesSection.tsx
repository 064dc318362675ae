import IconDevices from '@tabler/icons-react-native/IconDevices';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';

import { confirmAndForgetDevice } from '@lib/flows/devices';
import { useDevicesStore } from '@lib/stores/devices';
import { useHostingStore } from '@lib/stores/hosting';

import { Button } from '../Button';
import { Card } from '../Card';
import { DEVICE_ICONS } from '../devices/DeviceTile';
import { Section } from '../Section';
import { SettingRow } from './SettingRow';

export function PairedDevicesSection(): ReactElement {
  const hosts = useDevicesStore(useShallow((state) => state.pairedDevices));
  const players = useHostingStore((state) => state.pairedPlayers);
  const devices = [...new Map([...players, ...hosts].map((device) => [device.id, device])).values()];

  function describeDirection(deviceId: string): string {
    if (!players.some(({ id }) => id === deviceId)) {
      return 'You can play it';
    }
    return hosts.some(({ id }) => id === deviceId) ? 'You can play each other' : 'It can play this device';
  }

  return (
    <Section title="Paired devices">
      <Card>
        {devices.length === 0 && (
          <SettingRow
            icon={IconDevices}
            title="None yet"
            detail="You pair with a device the first time you open one of its plugins."
          />
        )}
        {devices.map((device) => (
          <SettingRow
            key={device.id}
            icon={DEVICE_ICONS[device.kind]}
            title={device.name}
            detail={describeDirection(device.id)}
            actions={
              <Button
                label="Forget"
                aria-label={`Forget ${device.name}`}
                variant="danger"
                isCompact
                onPress={() => confirmAndForgetDevice(device)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
