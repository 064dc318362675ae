import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import IconTrash from '@tabler/icons-react-native/IconTrash';

import { showErrorToast } from '@lib/feedback/toast';
import type { Recording } from '@lib/player/recording/recording';
import { confirmAction } from '@lib/sheets/ConfirmSheet';
import { promptForText } from '@lib/sheets/PromptSheet';
import { selectOption } from '@lib/sheets/SelectSheet';
import { deleteRecording, renameRecording, shareRecording } from '@lib/stores/recordings';
import { getServices } from '@lib/stores/services';
import { describeRecordingFormat } from '@lib/text/recordings';
import type { IconComponent } from '@lib/types/icon';

export async function promptForRecordingName({ id, name }: Recording): Promise<void> {
  await promptForText({
    title: 'Rename recording',
    label: 'Name',
    initialText: name,
    submitLabel: 'Save',
    onSubmit: (text) => renameRecording(id, text),
  });
}

/** A computer has no share sheet. It saves a copy instead. */
export function describeShareAction(): { label: string; icon: IconComponent } {
  return getServices().platform.device.kind === 'desktop'
    ? { label: 'Export', icon: IconDownload }
    : { label: 'Share', icon: IconShare2 };
}

export async function showShareSheet({ id }: Recording): Promise<void> {
  await shareRecording(id).catch((error) => showErrorToast('Couldn’t share the recording', error));
}

export async function confirmAndDeleteRecording({ id, name }: Recording): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete “${name}”?`,
    message: 'Its file is removed from this device. This can’t be undone.',
    confirmLabel: 'Delete recording',
    isDestructive: true,
  });
  if (isConfirmed) {
    await deleteRecording(id).catch((error) => showErrorToast('Couldn’t delete the recording', error));
  }
}

export async function showRecordingMenu(recording: Recording): Promise<void> {
  const runAction = await selectOption({
    title: recording.name,
    message: describeRecordingFormat(recording),
    pluginId: recording.pluginId,
    options: [
      { label: 'Rename', icon: IconPencil, value: promptForRecordingName },
      { ...describeShareAction(), value: showShareSheet },
      { label: 'Delete', icon: IconTrash, isDestructive: true, value: confirmAndDeleteRecording },
    ],
  });
  await runAction?.(recording);
}
