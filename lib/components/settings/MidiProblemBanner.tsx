import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@lib/hooks/useAnnouncement';
import type { MidiAccess } from '@lib/platform/midiTransport';
import { useMidiStore } from '@lib/stores/midi';
import { openSystemSettings } from '@lib/stores/settings';

import { Banner } from '../Banner';

function describeAccessProblem(access: MidiAccess | undefined, transportName: string): string | undefined {
  switch (access) {
    case 'denied':
      return `Plughop needs ${transportName} access to find your controller.`;
    case 'off':
      return `${transportName} is off. Switch it on, then search again.`;
    case 'unsupported':
      return `${transportName} isn’t available on this device.`;
    default:
      return undefined;
  }
}

export function MidiProblemBanner({ isBluetooth }: { isBluetooth: boolean }): ReactElement | null {
  const access = useMidiStore((state) => state.access);
  const scanError = useMidiStore((state) => state.scanError);
  const message =
    describeAccessProblem(access, isBluetooth ? 'Bluetooth' : 'MIDI') ??
    (scanError && 'The search was interrupted. Search again.');
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  const action =
    access === 'denied' && isBluetooth ? { label: 'Open Settings', onPress: openSystemSettings } : undefined;
  return <Banner tone="warning" icon={IconAlertTriangle} message={message} action={action} />;
}
