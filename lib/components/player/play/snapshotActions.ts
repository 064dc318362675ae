import IconDeviceFloppy from '@tabler/icons-react-native/IconDeviceFloppy';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconX from '@tabler/icons-react-native/IconX';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@lib/feedback/haptics';
import { showErrorToast, showToast } from '@lib/feedback/toast';
import type { Snapshot } from '@lib/player/controls/records';
import type { SessionControls } from '@lib/player/controls/sessionControls';
import type { Snapshots } from '@lib/player/controls/snapshots';
import { selectOption } from '@lib/sheets/SelectSheet';
import { waitForPrefetchedAudio } from '@lib/stores/prefetch';

function describeSnapshotAge({ savedAt }: Snapshot): string {
  return `Saved ${formatDistanceToNow(savedAt, { addSuffix: true })}`;
}

async function writeSnapshot(snapshots: Snapshots, slot: number): Promise<void> {
  try {
    await snapshots.saveSlot(slot);
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(`Saved snapshot ${slot + 1}`);
  } catch (error) {
    playHaptic('error');
    showErrorToast(`Couldn’t save snapshot ${slot + 1}`, error);
  }
}

/** Saves to an empty slot at once, and asks before it replaces or deletes the sound in a filled one. */
export async function saveSnapshot(snapshots: Snapshots, slot: number): Promise<void> {
  await waitForPrefetchedAudio();
  const snapshot = snapshots.store.getState().slots[slot];
  if (snapshot === undefined) {
    return writeSnapshot(snapshots, slot);
  }
  playHaptic('impact');
  const choice = await selectOption({
    title: `Replace snapshot ${slot + 1}?`,
    message: `${describeSnapshotAge(snapshot)}. Replacing or deleting it can’t be undone.`,
    options: [
      { value: 'replace', label: 'Replace with this sound', icon: IconDeviceFloppy },
      { value: 'delete', label: 'Delete snapshot', icon: IconTrash, isDestructive: true },
      { value: 'cancel', label: 'Cancel', icon: IconX },
    ],
  });
  if (choice === 'replace') {
    await writeSnapshot(snapshots, slot);
  } else if (choice === 'delete') {
    await snapshots.deleteSlot(slot).catch((error) => showErrorToast(`Couldn’t delete snapshot ${slot + 1}`, error));
  }
}

/** An empty slot explains how to fill it instead. */
export async function recallSnapshot(snapshots: Snapshots, slot: number): Promise<void> {
  if (snapshots.store.getState().slots[slot] === undefined) {
    showToast({
      message: `Snapshot ${slot + 1} is empty`,
      detail: 'Hold it to save this sound.',
      action: { label: 'Save', onPress: () => void saveSnapshot(snapshots, slot) },
    });
    return;
  }
  playHaptic('selection');
  await snapshots.recallSlot(slot).catch((error) => showErrorToast(`Couldn’t recall snapshot ${slot + 1}`, error));
}

export async function chooseMorphEnd({ snapshots, morph }: SessionControls, end: 'a' | 'b'): Promise<void> {
  const { slots } = snapshots.store.getState();
  const chosenSlot = await selectOption({
    title: end === 'a' ? 'Morph from' : 'Morph to',
    selectedValue: morph.store.getState()[`${end}Slot`],
    options: slots.flatMap((snapshot, slot) =>
      snapshot ? [{ value: slot, label: `Snapshot ${slot + 1}`, detail: describeSnapshotAge(snapshot) }] : [],
    ),
  });
  if (chosenSlot !== undefined) {
    morph.setEndSlot(end, chosenSlot);
  }
}
