import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CatalogNotice } from '@lib/picker/pickerItems';
import { useDevice } from '@lib/stores/devices';
import { useSettingsStore } from '@lib/stores/settings';
import { describeVersionMismatch } from '@lib/text/devices';

import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { LinkChip } from '../LinkChip';
import { Section } from '../Section';

interface DeviceHeadingProps {
  deviceId: string;
  notice?: CatalogNotice;
}

/** Reads the device itself, so that a ping renders this heading and not the list. */
export function DeviceHeading({ deviceId, notice: catalogNotice }: DeviceHeadingProps): ReactElement {
  const device = useDevice(deviceId);
  const localDeviceName = useSettingsStore((state) => state.deviceName);
  const versionProblem = device && describeVersionMismatch(device);
  const notice: CatalogNotice | undefined = versionProblem ? { kind: 'error', message: versionProblem } : catalogNotice;
  return (
    <Section
      title={device?.name ?? localDeviceName}
      trailing={device ? <LinkChip link={device.link} latencyMs={device.latencyMs} /> : <Badge label="This device" />}
      style={styles.heading}
    >
      {notice && (
        <Banner
          message={notice.message}
          isBusy={notice.kind === 'busy'}
          icon={notice.kind === 'error' ? IconAlertTriangle : IconInfoCircle}
          tone={notice.kind === 'error' ? 'warning' : 'neutral'}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 14, paddingBottom: 6 },
});
