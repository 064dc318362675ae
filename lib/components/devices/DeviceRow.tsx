import IconDots from '@tabler/icons-react-native/IconDots';
import { memo, type ReactElement } from 'react';

import { chooseDevice, isDevicePlayable, showDeviceMenu } from '@lib/flows/devices';
import type { Device, DeviceStatus } from '@lib/network/peer';
import { joinDetails } from '@lib/text/details';
import { describeVersionMismatch, DEVICE_KIND_LABELS } from '@lib/text/devices';

import { Icon } from '../Icon';
import { LinkChip } from '../LinkChip';
import { ListRow } from '../ListRow';
import { DeviceTile } from './DeviceTile';

const STATUS_LABELS: Record<DeviceStatus, string> = { found: 'Found', connected: 'Connected', lost: 'Lost' };

interface DeviceRowProps {
  device: Device;
  /** The row heads a card, which takes the presses and shows the link. */
  isCardHeader?: boolean;
}

export const DeviceRow = memo(function DeviceRow({ device, isCardHeader }: DeviceRowProps): ReactElement {
  const isLost = device.status === 'lost';
  const versionProblem = isLost ? undefined : describeVersionMismatch(device);
  return (
    <ListRow
      title={device.name}
      titleColor={isLost ? 'secondaryText' : 'text'}
      detail={versionProblem ?? joinDetails(DEVICE_KIND_LABELS[device.kind], STATUS_LABELS[device.status])}
      detailColor={versionProblem === undefined ? 'secondaryText' : 'warning'}
      detailLineCount={2}
      leading={<DeviceTile kind={device.kind} isDimmed={isLost} />}
      badge={isDevicePlayable(device) && !isCardHeader && <LinkChip link={device.link} latencyMs={device.latencyMs} />}
      trailing={!isDevicePlayable(device) && <Icon icon={IconDots} color="secondaryText" />}
      onPress={isCardHeader ? undefined : () => chooseDevice(device)}
      onLongPress={() => showDeviceMenu(device)}
    />
  );
});
