import IconPower from '@tabler/icons-react-native/IconPower';
import { useState, type ReactElement } from 'react';

import { Button } from '@lib/components/Button';
import { showErrorToast } from '@lib/feedback/toast';
import { confirmAction } from '@lib/sheets/ConfirmSheet';

import { quitServer } from '../windowStore';

export function QuitButton(): ReactElement {
  const [isQuitting, setIsQuitting] = useState(false);

  async function confirmAndQuit(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Quit Plughop?',
      message:
        'Everything that plays through this computer stops, on other devices and in your DAW too. To keep it playing, just close this window.',
      confirmLabel: 'Quit Plughop',
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsQuitting(true);
      await quitServer().catch((error) => showErrorToast('Couldn’t quit', error));
      setIsQuitting(false);
    }
  }

  return (
    <Button label="Quit" icon={IconPower} variant="secondary" isCompact isBusy={isQuitting} onPress={confirmAndQuit} />
  );
}
