import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement } from 'react';

import { Button } from '@lib/components/Button';
import { Chevron } from '@lib/components/Chevron';
import { DeviceTile } from '@lib/components/devices/DeviceTile';
import { ListRow } from '@lib/components/ListRow';
import { Section } from '@lib/components/Section';
import { Spinner } from '@lib/components/Spinner';
import { navigationRef } from '@lib/navigation/routes';
import { formatCount } from '@lib/text/count';

import { useServerState } from '../windowStore';
import { describeScan } from './scanText';

export function ThisComputerSection(): ReactElement {
  const { deviceId, name } = useServerState((state) => state.server);
  const scan = useServerState((state) => state.scan);
  return (
    <Section
      title="This computer"
      trailing={
        scan.failures.length > 0 && (
          <Button
            label={formatCount(scan.failures.length, 'scan problem')}
            icon={IconAlertTriangle}
            variant="secondary"
            isCompact
            onPress={() => navigationRef.navigate('Settings')}
          />
        )
      }
    >
      <ListRow
        title={name}
        detail={scan.hostingError ?? describeScan(scan)}
        leading={<DeviceTile kind="desktop" />}
        trailing={scan.isScanning ? <Spinner /> : <Chevron />}
        onPress={() => navigationRef.navigate('Plugins', { deviceId })}
      />
    </Section>
  );
}
