import IconAdjustmentsHorizontal from '@tabler/icons-react-native/IconAdjustmentsHorizontal';
import IconAppWindow from '@tabler/icons-react-native/IconAppWindow';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconTrash from '@tabler/icons-react-native/IconTrash';

import type { Instance } from '@lib/api/types.gen';
import { showErrorToast, showToast } from '@lib/feedback/toast';
import type { PlayerSession, RemovedEffect } from '@lib/player/playerSession';
import { selectOption } from '@lib/sheets/SelectSheet';
import { updatePlayerView } from '@lib/stores/playerView';

/** Resolves to whether the host moved the effect. */
export async function moveEffect(session: PlayerSession, instanceId: number, position: number): Promise<boolean> {
  try {
    await session.moveEffect(instanceId, position);
    return true;
  } catch (error) {
    showErrorToast('Couldn’t move the effect', error);
    return false;
  }
}

function restoreEffect(session: PlayerSession, effect: RemovedEffect): void {
  session.restoreEffect(effect).catch((error) => showErrorToast(`Couldn’t bring ${effect.name} back`, error));
}

async function removeEffect(session: PlayerSession, instanceId: number): Promise<void> {
  try {
    const effect = await session.removeEffect(instanceId);
    showToast({
      message: `Removed ${effect.name}`,
      action: { label: 'Undo', onPress: () => restoreEffect(session, effect) },
    });
  } catch (error) {
    showErrorToast('Couldn’t remove the effect', error);
  }
}

/** The menu also reorders the chain, for people who cannot drag. */
export async function showEffectMenu(session: PlayerSession, instance: Instance): Promise<void> {
  const { instanceId, pluginId, name, hasWindow } = instance;
  const { effects } = session.getStatus();
  const position = effects.findIndex((effect) => effect.instanceId === instanceId);
  const runAction = await selectOption<() => void>({
    title: name,
    pluginId,
    pluginKind: 'effect',
    options: [
      {
        label: 'Parameters and presets',
        icon: IconAdjustmentsHorizontal,
        value: () => updatePlayerView({ pane: 'parameters', instanceId }),
      },
      {
        label: 'Plugin window',
        icon: IconAppWindow,
        disabled: !hasWindow,
        value: () => updatePlayerView({ pane: 'window', instanceId }),
      },
      {
        label: 'Move up',
        icon: IconArrowUp,
        disabled: position === 0,
        value: () => moveEffect(session, instanceId, position - 1),
      },
      {
        label: 'Move down',
        icon: IconArrowDown,
        disabled: position === effects.length - 1,
        value: () => moveEffect(session, instanceId, position + 1),
      },
      { label: 'Remove', icon: IconTrash, isDestructive: true, value: () => removeEffect(session, instanceId) },
    ],
  });
  runAction?.();
}
