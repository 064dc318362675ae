import IconAdjustmentsHorizontal from '@tabler/icons-react-native/IconAdjustmentsHorizontal';
import IconHeadphones from '@tabler/icons-react-native/IconHeadphones';
import IconPlugConnected from '@tabler/icons-react-native/IconPlugConnected';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PreferredLink } from '@lib/network/link';
import type { BufferSize } from '@lib/player/playerSession';
import { selectOption } from '@lib/sheets/SelectSheet';
import { useAudioOutputStatus } from '@lib/stores/audioOutput';
import { updateSettings, useSettingsStore } from '@lib/stores/settings';

import { Card } from '../Card';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { SettingRow } from './SettingRow';

const LINK_OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'cable', label: 'Cable' },
  { value: 'wifi', label: 'Wi-Fi' },
] as const;

const LINK_DETAILS: Record<PreferredLink, string> = {
  auto: 'Moves to a cable when you plug one in',
  cable: 'Uses Wi-Fi only while there is no cable',
  wifi: 'Uses a cable only while there is no Wi-Fi',
};

const BUFFER_SIZES: BufferSize[] = ['auto', 256, 512, 1024, 2048, 4096, 8192];
/** At 48 kHz, the usual output rate. */
const FRAMES_PER_MS = 48;

function formatBufferSize(size: BufferSize): string {
  return size === 'auto' ? 'Auto' : `${size} samples`;
}

function describeBufferSize(size: BufferSize): string {
  return size === 'auto' ? 'As short as the link allows' : `About ${Math.round(size / FRAMES_PER_MS)} ms`;
}

async function chooseBufferSize(): Promise<void> {
  const bufferSize = await selectOption({
    title: 'Audio buffer size',
    message: 'Smaller responds faster. Larger rides out a shaky link without crackles.',
    options: BUFFER_SIZES.map((value) => ({
      value,
      label: formatBufferSize(value),
      detail: describeBufferSize(value),
    })),
    selectedValue: useSettingsStore.getState().bufferSize,
  });
  if (bufferSize !== undefined) {
    updateSettings({ bufferSize });
  }
}

export function SoundSection(): ReactElement {
  const { preferredLink, bufferSize } = useSettingsStore();
  const { isBluetooth } = useAudioOutputStatus();
  return (
    <Section title="Link and sound">
      <Card>
        <View style={styles.linkSetting}>
          <SettingRow icon={IconPlugConnected} title="Preferred link" detail={LINK_DETAILS[preferredLink]} />
          <SegmentedControl
            label="Preferred link"
            options={LINK_OPTIONS}
            value={preferredLink}
            onChange={(value) => updateSettings({ preferredLink: value })}
          />
        </View>
        <SettingRow
          icon={IconAdjustmentsHorizontal}
          title="Audio buffer size"
          detail={`${formatBufferSize(bufferSize)} · ${describeBufferSize(bufferSize)}`}
          onPress={chooseBufferSize}
        />
        {isBluetooth && (
          <SettingRow
            icon={IconHeadphones}
            title="You’re listening over Bluetooth"
            detail="It adds a delay of its own, so notes sound late. For tight playing, use wired headphones or the speaker."
            detailColor="warning"
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  linkSetting: { paddingBottom: 8 },
});
