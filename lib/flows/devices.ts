import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import IconUnlink from '@tabler/icons-react-native/IconUnlink';

import type { DeviceIdentity } from '@lib/api';
import { showErrorToast } from '@lib/feedback/toast';
import type { HostedSession } from '@lib/host/host';
import { navigationRef } from '@lib/navigation/routes';
import type { Device } from '@lib/network/peer';
import { confirmAction } from '@lib/sheets/ConfirmSheet';
import { promptForText } from '@lib/sheets/PromptSheet';
import { selectOption } from '@lib/sheets/SelectSheet';
import { addDeviceByAddress, forgetDevice } from '@lib/stores/devices';
import { stopHostedSession } from '@lib/stores/hosting';
import { describeVersionMismatch } from '@lib/text/devices';

/** Resolves to whether a device was added. */
export function promptForDeviceAddress(): Promise<boolean> {
  return promptForText({
    title: 'Add a device by address',
    message: 'For networks where devices can’t find each other by themselves.',
    label: 'Address',
    hint: 'Each device shows its address in Plughop’s Settings. A computer also prints it when Plughop starts.',
    submitLabel: 'Add device',
    inputProps: { placeholder: '192.168.1.20', autoCapitalize: 'none', keyboardType: 'numbers-and-punctuation' },
    onSubmit: addDeviceByAddress,
  });
}

export async function confirmAndForgetDevice({ id, name }: DeviceIdentity): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Forget ${name}?`,
    message: 'Anything playing between the two devices stops, and you’ll need a new code to pair them again.',
    confirmLabel: 'Forget device',
    isDestructive: true,
  });
  if (isConfirmed) {
    await forgetDevice(id).catch((error) => showErrorToast(`Couldn’t forget ${name}`, error));
  }
}

export function isDevicePlayable(device: Device): boolean {
  return device.status !== 'lost' && describeVersionMismatch(device) === undefined;
}

/** Shows the device's plugins, or what can be done about a device that cannot be played. */
export function chooseDevice(device: Device): void {
  if (isDevicePlayable(device)) {
    navigationRef.navigate('Plugins', { deviceId: device.id });
  } else {
    void showDeviceMenu(device);
  }
}

export async function showDeviceMenu(device: Device): Promise<void> {
  const runAction = await selectOption<() => unknown>({
    title: device.name,
    message:
      device.status === 'lost'
        ? 'It isn’t answering. Check that it’s awake and has Plughop open.'
        : (describeVersionMismatch(device) ?? device.address),
    options: [
      {
        label: 'Check the connection',
        icon: IconStethoscope,
        value: () => navigationRef.navigate('Help', { deviceId: device.id }),
      },
      {
        label: 'Forget this device',
        icon: IconUnlink,
        isDestructive: true,
        value: () => confirmAndForgetDevice(device),
      },
    ],
  });
  runAction?.();
}

export async function confirmAndStopHostedSession({ sessionId, player, pluginName }: HostedSession): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Stop ${player.name}?`,
    message: `${pluginName} closes for them. To keep them from opening it again, forget their device in Settings.`,
    confirmLabel: 'Stop playing',
    isDestructive: true,
  });
  if (isConfirmed) {
    stopHostedSession(sessionId);
  }
}
