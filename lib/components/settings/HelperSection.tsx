import IconDeviceDesktop from '@tabler/icons-react-native/IconDeviceDesktop';
import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactElement } from 'react';

import { useDevicesStore } from '@lib/stores/devices';

import { Badge } from '../Badge';
import { Card } from '../Card';
import { Section } from '../Section';
import { SettingRow } from './SettingRow';

export function HelperSection(): ReactElement {
  const devices = useDevicesStore((state) => state.devices);
  const ownServer = useDevicesStore((state) => state.ownServer);
  const ownDevices = ownServer ? [{ ...ownServer, name: 'This computer' }] : [];
  const desktops = [...ownDevices, ...devices].filter(({ kind, status }) => kind === 'desktop' && status !== 'lost');
  return (
    <Section title="Desktop helper">
      <Card>
        <SettingRow
          icon={IconLock}
          title="For “Needs helper” plugins"
          detail="Some plugins keep their license or sounds where Plughop can’t read them. Run the free plughop-helper on that computer and they open like any other."
        />
        {desktops.map(({ id, name, helperPresent }) => (
          <SettingRow
            key={id}
            icon={IconDeviceDesktop}
            title={name}
            badge={
              <Badge label={helperPresent ? 'Running' : 'Not running'} tone={helperPresent ? 'good' : 'neutral'} />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
