import IconDots from '@tabler/icons-react-native/IconDots';
import { memo, type ReactElement } from 'react';

import { showDeviceMenu } from '@lib/flows/devices';
import { navigationRef } from '@lib/navigation/routes';
import type { Device, DeviceStatus } from '@lib/network/peer';
import { joinDetails } from '@lib/text/details';
import { describeVersionMismatch, DEVICE_KIND_LABELS } from '@lib/text/devices';

import { Icon } from '../Icon';
import { LinkChip } from '../LinkChip';
import { ListRow } from '../ListRow';
import { DeviceTile } from './DeviceTile';

const STATUS_LABELS: Record<DeviceStatus, string> = { found: 'Found', connected: 'Connected', lost: 'Lost' };

export const DeviceRow = memo(function DeviceRow({ device }: { device: Device }): ReactElement {
  const isLost = device.status === 'lost';
  const versionProblem = isLost ? undefined : describeVersionMismatch(device);
  const isPlayable = !isLost && versionProblem === undefined;
  return (
    <ListRow
      title={device.name}
      titleColor={isLost ? 'secondaryText' : 'text'}
      detail={versionProblem ?? joinDetails(DEVICE_KIND_LABELS[device.kind], STATUS_LABELS[device.status])}
      detailColor={versionProblem === undefined ? 'secondaryText' : 'warning'}
      detailLineCount={2}
      leading={<DeviceTile kind={device.kind} isDimmed={isLost} />}
      trailing={
        isPlayable ? (
          <LinkChip link={device.link} latencyMs={device.latencyMs} />
        ) : (
          <Icon icon={IconDots} color="secondaryText" />
        )
      }
      onPress={() => (isPlayable ? navigationRef.navigate('Plugins', { deviceId: device.id }) : showDeviceMenu(device))}
      onLongPress={() => showDeviceMenu(device)}
    />
  );
});
