import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconRestore from '@tabler/icons-react-native/IconRestore';
import { Keyboard } from 'react-native';

import type { PluginEntry } from '@lib/api';
import { playHaptic } from '@lib/feedback/haptics';
import { showErrorToast, showToast } from '@lib/feedback/toast';
import { navigationRef } from '@lib/navigation/routes';
import type { Peer } from '@lib/network/peer';
import type { LastPlayed } from '@lib/player/controls/records';
import { isSessionActive } from '@lib/player/playerSession';
import { confirmAction } from '@lib/sheets/ConfirmSheet';
import { ensurePaired } from '@lib/sheets/PairingSheet';
import { selectOption } from '@lib/sheets/SelectSheet';
import { showSheet } from '@lib/sheets/sheetStack';
import { findPluginPeer } from '@lib/stores/devices';
import { useRecorderStore } from '@lib/stores/recorder';
import {
  addEffect,
  closeSession,
  findLastPlayedPeer,
  openPlugin,
  openTryOutSession,
  useSessionStore,
  type ActiveSession,
} from '@lib/stores/session';
import { describeError } from '@lib/text/errors';

/** A stored sound can be the cause of these failures. */
export const PLUGIN_FAULT_CODES = ['plugin_crashed', 'plugin_failed'];

function findSession(peer: Peer, plugin: PluginEntry): ActiveSession | undefined {
  const { active } = useSessionStore.getState();
  return active?.peer === peer && active.plugin.id === plugin.id ? active : undefined;
}

/** Resolves to whether the active session may end. It asks only if that would stop a recording. */
async function confirmSessionEnd(): Promise<boolean> {
  return (
    useRecorderStore.getState().state !== 'recording' ||
    confirmAction({
      title: 'Stop recording?',
      message: 'This closes the instrument you’re recording. The take so far is saved.',
      confirmLabel: 'Stop and save',
      cancelLabel: 'Keep recording',
    })
  );
}

/** Pairs if necessary and requests `plugin`. Resolves to undefined if the user cancels or no session could be created. */
export async function requestSession(
  peer: Peer,
  plugin: PluginEntry,
  ignoresStoredSound = false,
): Promise<ActiveSession | undefined> {
  if (!(await confirmSessionEnd()) || !(await ensurePaired(peer))) {
    return undefined;
  }
  return openPlugin(peer, plugin, { ignoresStoredSound }).catch(
    (error) => void showErrorToast(`Couldn’t open ${plugin.name}`, error),
  );
}

function showDeviceMissingToast(deviceName: string): void {
  showToast({
    message: `${deviceName} isn’t nearby`,
    detail: 'Open Plughop on it, then try again.',
    tone: 'warning',
    action: { label: 'Help', onPress: () => navigationRef.navigate('Help') },
  });
}

/** Opens `plugin` from the Picker, whose row shows the progress and any failure. The Player shows once it is open. */
export async function openInstrument(plugin: PluginEntry): Promise<void> {
  Keyboard.dismiss();
  const peer = findPluginPeer(plugin);
  if (!peer) {
    return showDeviceMissingToast('That device');
  }
  const previousStatus = findSession(peer, plugin)?.status;
  if (isSessionActive(previousStatus?.state)) {
    return navigationRef.navigate('Player');
  }
  const previousError = previousStatus?.error;
  const ignoresStoredSound =
    previousError && PLUGIN_FAULT_CODES.includes(previousError.code)
      ? await promptForRetryMode(plugin, describeError(previousError))
      : false;
  const active = ignoresStoredSound === undefined ? undefined : await requestSession(peer, plugin, ignoresStoredSound);
  // A failure is in the session's status, which the row shows.
  await active?.session.waitUntilOpen().then(showPlayerFromPicker, () => undefined);
}

function showPlayerFromPicker(): void {
  if (navigationRef.getCurrentRoute()?.name === 'Plugins') {
    navigationRef.navigate('Player');
  }
}

/** Resolves to whether the stored sound is to be ignored, or to undefined if the user cancels. */
function promptForRetryMode(plugin: PluginEntry, failureMessage: string): Promise<boolean | undefined> {
  return selectOption({
    title: plugin.name,
    message: failureMessage,
    pluginId: plugin.id,
    options: [
      { value: false, icon: IconRefresh, label: 'Try again' },
      {
        value: true,
        icon: IconRestore,
        label: 'Open with its default sound',
        detail: 'In case your last sound is the cause',
      },
    ],
  });
}

export async function addEffectToSession(effect: PluginEntry): Promise<void> {
  try {
    await addEffect(effect);
    playHaptic('success');
    showToast({
      message: `${effect.name} added`,
      tone: 'good',
      action: { label: 'Play', onPress: () => navigationRef.navigate('Player') },
    });
  } catch (error) {
    showToast({ message: `Couldn’t add ${effect.name}`, detail: describeError(error), tone: 'warning' });
  }
}

export async function playLast(lastPlayed: LastPlayed): Promise<void> {
  const peer = findLastPlayedPeer(lastPlayed);
  if (peer && isSessionActive(findSession(peer, lastPlayed.plugin)?.status.state)) {
    navigationRef.navigate('Player');
  } else if (!peer || peer.getDevice().status === 'lost') {
    showDeviceMissingToast(lastPlayed.hostName);
  } else if (await requestSession(peer, lastPlayed.plugin)) {
    navigationRef.navigate('Player');
  }
}

export async function startTryOut(): Promise<void> {
  const latencyMs = await showSheet('tryOut');
  if (latencyMs !== undefined && (await confirmSessionEnd())) {
    await openTryOutSession(latencyMs).then(
      () => navigationRef.navigate('Player'),
      (error) => showErrorToast('Couldn’t open the synth', error),
    );
  }
}

export async function confirmAndCloseSession(): Promise<void> {
  if (await confirmSessionEnd()) {
    await closeSession();
  }
}
