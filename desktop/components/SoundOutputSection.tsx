import IconVolume from '@tabler/icons-react-native/IconVolume';
import type { ReactElement } from 'react';

import { Card } from '@lib/components/Card';
import { Section } from '@lib/components/Section';
import { SettingRow } from '@lib/components/settings/SettingRow';
import { showErrorToast } from '@lib/feedback/toast';
import { selectOption } from '@lib/sheets/SelectSheet';

import type { ListSoundOutputsData, ListSoundOutputsResponse } from '../api/local';
import { updateServerSettings } from '../server/localServer';
import { getLocalServer, useServerState } from '../windowStore';

const DEFAULT_OUTPUT_NAME = '';

function formatOutputName(name: string): string {
  return name === DEFAULT_OUTPUT_NAME ? 'System default' : name;
}

async function chooseSoundOutput(selectedName: string): Promise<void> {
  const server = getLocalServer();
  const connectedNames = await server.client.sendRequest<ListSoundOutputsData, ListSoundOutputsResponse>('GET', {
    url: '/local/v1/sound-outputs',
  });
  const availableNames = [DEFAULT_OUTPUT_NAME, ...connectedNames];
  const soundOutputName = await selectOption({
    title: 'Sound output for “There”',
    message:
      connectedNames.length === 0
        ? 'This computer has no sound output. Plug one in, then look again.'
        : 'It applies the next time a player switches to There.',
    options: [...new Set([...availableNames, selectedName])].map((name) => ({
      value: name,
      label: formatOutputName(name),
      detail: availableNames.includes(name) ? undefined : 'Not connected',
    })),
    selectedValue: selectedName,
  });
  if (soundOutputName !== undefined) {
    await updateServerSettings(server, { soundOutputName });
  }
}

export function SoundOutputSection(): ReactElement {
  const outputName = useServerState((state) => state.settings.soundOutputName ?? DEFAULT_OUTPUT_NAME);
  return (
    <Section title="When others play this computer">
      <Card>
        <SettingRow
          icon={IconVolume}
          title="Sound output for “There”"
          detail={formatOutputName(outputName)}
          onPress={() =>
            chooseSoundOutput(outputName).catch((error) => showErrorToast('Couldn’t change the sound output', error))
          }
        />
      </Card>
    </Section>
  );
}
