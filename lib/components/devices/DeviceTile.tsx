import IconDeviceDesktop from '@tabler/icons-react-native/IconDeviceDesktop';
import IconDeviceIpad from '@tabler/icons-react-native/IconDeviceIpad';
import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceKind } from '@lib/api';
import { useTheme } from '@lib/hooks/useTheme';
import { DISABLED_OPACITY, RADII } from '@lib/theme/theme';

import { Icon } from '../Icon';

export const DEVICE_ICONS = { desktop: IconDeviceDesktop, tablet: IconDeviceIpad, phone: IconDeviceMobile };

interface DeviceTileProps {
  kind: DeviceKind;
  isDimmed?: boolean;
}

export function DeviceTile({ kind, isDimmed }: DeviceTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, isDimmed && styles.dimmed, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Icon icon={DEVICE_ICONS[kind]} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 50,
    height: 50,
    borderRadius: RADII.chip,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: DISABLED_OPACITY },
});
