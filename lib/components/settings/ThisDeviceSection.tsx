import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconNetwork from '@tabler/icons-react-native/IconNetwork';
import IconTag from '@tabler/icons-react-native/IconTag';
import type { ReactElement } from 'react';

import { promptForText } from '@lib/sheets/PromptSheet';
import { useHostingStore } from '@lib/stores/hosting';
import { renameDevice, useSettingsStore } from '@lib/stores/settings';
import { formatAddress } from '@lib/text/devices';

import { Card } from '../Card';
import { Section } from '../Section';
import { SettingRow } from './SettingRow';

function promptForDeviceName(): void {
  void promptForText({
    title: 'Name this device',
    label: 'Device name',
    hint: 'Everyone who uses Plughop on this network can see it.',
    initialText: useSettingsStore.getState().deviceName,
    submitLabel: 'Save',
    onSubmit: renameDevice,
  });
}

export function ThisDeviceSection(): ReactElement {
  const deviceName = useSettingsStore((state) => state.deviceName);
  const addressText = useHostingStore((state) => state.addresses.map(formatAddress).join('\n'));
  const hostingError = useHostingStore((state) => state.error);
  return (
    <Section title="This device">
      <Card>
        <SettingRow icon={IconTag} title="Device name" detail={deviceName} onPress={promptForDeviceName} />
        {addressText !== '' && <SettingRow icon={IconNetwork} title="Address" detail={addressText} />}
        {hostingError !== undefined && (
          <SettingRow
            icon={IconAlertTriangle}
            title="Others can’t find this device"
            detail={`Close Plughop and open it again.\n${hostingError}`}
            detailColor="warning"
          />
        )}
      </Card>
    </Section>
  );
}
