import type { PluginEntry } from '@lib/api';
import { showErrorToast } from '@lib/feedback/toast';
import { confirmAction } from '@lib/sheets/ConfirmSheet';
import { ensurePaired } from '@lib/sheets/PairingSheet';
import { promptForText } from '@lib/sheets/PromptSheet';
import { selectOption } from '@lib/sheets/SelectSheet';
import { getServices } from '@lib/stores/services';

import type { ChosenPlugin, DawInstance, ShareSettings } from '../api/daw';
import type { DawClient } from './dawClient';
import { getDawClient, refreshDawInstances, useDawStore } from './dawStore';
import { getShareName, ROLE_TEXTS } from './dawText';

const MAX_SHARE_NAME_LENGTH = 100;

const LINK_LATENCY_OPTIONS = [
  { value: 5, detail: 'Cable, or this computer' },
  { value: 10, detail: 'Cable, with a busy device' },
  { value: 20, detail: 'A phone on a cable' },
  { value: 40, detail: 'Wi-Fi' },
  { value: 120, detail: 'Busy Wi-Fi' },
  { value: 300, detail: 'Weak Wi-Fi' },
].map((option) => ({ ...option, label: `${option.value} ms` }));

/** Resolves to whether the change succeeded. A failure is shown under `failureMessage`. */
export async function changeInstance(
  failureMessage: string,
  sendChange: (client: DawClient) => Promise<DawInstance>,
): Promise<boolean> {
  try {
    await sendChange(getDawClient());
    await refreshDawInstances();
    return true;
  } catch (error) {
    showErrorToast(failureMessage, error);
    return false;
  }
}

/** Pairs first if necessary. Resolves to whether the plugin is open. */
export async function openPluginOnDevice(
  id: string,
  { deviceId, pluginId, name }: Pick<ChosenPlugin, 'deviceId' | 'pluginId' | 'name'>,
): Promise<boolean> {
  const peer = getServices().peerDirectory.getPeer(deviceId);
  if (peer && !(await ensurePaired(peer))) {
    return false;
  }
  return changeInstance(`Couldn’t open ${name}`, (client) => client.choosePlugin(id, { deviceId, pluginId }));
}

/** Asks before it discards a sound. Resolves to whether `plugin` is open. */
export async function replacePlugin({ id, state, player }: DawInstance, plugin: PluginEntry): Promise<boolean> {
  // A failed instance without a plugin holds a saved state that could not be read.
  const discardsSound = player?.plugin ? player.plugin.pluginId !== plugin.id : state === 'failed';
  const isConfirmed =
    !discardsSound ||
    (await confirmAction({
      title: `Replace ${player?.plugin?.name ?? 'the saved plugin'}?`,
      message: `Its sound is removed from this track. Any automation will move the settings of ${plugin.name} instead.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    }));
  return isConfirmed && openPluginOnDevice(id, { ...plugin, pluginId: plugin.id });
}

export async function chooseLinkLatency({ id, player }: DawInstance): Promise<void> {
  const linkLatencyMs = await selectOption({
    title: 'Time for the link',
    message: 'Your DAW’s block size is added, and the DAW makes up for the total. Choose more if the sound drops out.',
    options: LINK_LATENCY_OPTIONS,
    selectedValue: player?.linkLatencyMs,
  });
  if (linkLatencyMs !== undefined) {
    await changeInstance('Couldn’t change the latency', (client) => client.setLinkLatency(id, linkLatencyMs));
  }
}

export async function renameShare(instance: DawInstance, share: ShareSettings): Promise<void> {
  await promptForText({
    title: 'Name this channel',
    message: 'Other devices see it among this computer’s plugins.',
    label: 'Name',
    initialText: getShareName(instance),
    submitLabel: 'Save name',
    inputProps: { maxLength: MAX_SHARE_NAME_LENGTH },
    async onSubmit(name) {
      await getDawClient().configureShare(instance.id, { ...share, name });
      await refreshDawInstances();
    },
  });
}

export async function chooseShareRole(id: string, share: ShareSettings): Promise<void> {
  const role = await selectOption({
    title: 'Where is this Plughop Share?',
    message: 'The linked one takes the other position.',
    options: (['notes', 'audio'] as const).map((value) => ({ value, ...ROLE_TEXTS[value] })),
    selectedValue: share.role,
  });
  if (role !== undefined) {
    await changeInstance('Couldn’t change the position', (client) => client.configureShare(id, { ...share, role }));
  }
}

/** Offers each instance that has no partner, and a channel of this instance's own. */
export async function chooseShareLink(id: string, share: ShareSettings): Promise<void> {
  const others = useDawStore.getState().instances?.filter((instance) => instance.id !== id) ?? [];
  const partnerOptions = others.flatMap((other) => {
    const isSingle = others.filter((candidate) => candidate.share?.channelId === other.share?.channelId).length === 1;
    if (!other.share || !isSingle) {
      return [];
    }
    const value: ShareSettings = { ...other.share, role: other.share.role === 'notes' ? 'audio' : 'notes' };
    return [{ value, label: getShareName(other), detail: ROLE_TEXTS[other.share.role].label }];
  });
  const newChannel: ShareSettings = { ...share, channelId: crypto.randomUUID(), name: '' };
  const settings = await selectOption({
    title: 'Link to',
    options: [
      ...partnerOptions,
      { value: newChannel, label: 'A new channel', detail: 'Then link the other one to it' },
    ],
    selectedValue: partnerOptions.find(({ value }) => value.channelId === share.channelId)?.value,
  });
  if (settings !== undefined) {
    await changeInstance('Couldn’t link it', (client) => client.configureShare(id, settings));
  }
}
