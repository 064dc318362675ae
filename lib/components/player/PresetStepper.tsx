import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ControlText } from '@lib/components/controls/ControlText';
import { TapTarget } from '@lib/components/controls/TapTarget';
import { Icon } from '@lib/components/Icon';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { showErrorToast } from '@lib/feedback/toast';
import { useEditedInstance, useEditedSession } from '@lib/hooks/player/useEditedSession';
import { useTheme } from '@lib/hooks/useTheme';
import { searchOption } from '@lib/sheets/player/SearchSheet';
import { RADII } from '@lib/theme/theme';

interface PresetStepperProps {
  /** By default, the instrument. */
  instanceId?: number;
  style?: StyleProp<ViewStyle>;
}

export function PresetStepper({ instanceId = MAIN_INSTANCE_ID, style }: PresetStepperProps): ReactElement {
  const { colors } = useTheme();
  const session = useEditedSession();
  const instance = useEditedInstance(instanceId);
  // Quick presses step from the preset that is still loading, not from the one that the host last confirmed.
  const [loadingIndex, setLoadingIndex] = useState<number>();
  const presetNames = instance?.presetNames ?? [];
  const presetCount = presetNames.length;
  const presetIndex = loadingIndex ?? instance?.presetIndex ?? -1;
  const isDisabled = presetCount === 0;
  const title = presetNames[presetIndex] ?? (isDisabled ? 'No presets' : 'Choose a preset');

  async function loadPreset(index: number): Promise<void> {
    setLoadingIndex(index);
    AccessibilityInfo.announceForAccessibility(presetNames[index]);
    await session.loadPreset(instanceId, index).catch((error) => showErrorToast('Couldn’t load the preset', error));
    setLoadingIndex((latestIndex) => (latestIndex === index ? undefined : latestIndex));
  }

  async function choosePreset(): Promise<void> {
    const options = presetNames.map((label, index) => ({ value: index, label, note: String(index + 1) }));
    const index = await searchOption({ title: 'Presets', noun: 'preset', options, selectedIndex: presetIndex });
    if (index !== undefined) {
      await loadPreset(index);
    }
  }

  return (
    <View style={[styles.stepper, { backgroundColor: colors.fill }, style]}>
      <TapTarget
        label="Previous preset"
        disabled={isDisabled}
        onPress={() => loadPreset((presetIndex > 0 ? presetIndex : presetCount) - 1)}
      >
        <Icon icon={IconChevronLeft} />
      </TapTarget>
      <TapTarget
        label={`Presets, ${title}`}
        disabled={isDisabled}
        prefetchesAudio
        style={styles.preset}
        onPress={choosePreset}
      >
        <ControlText variant="row" style={styles.name}>
          {title}
        </ControlText>
        {presetIndex >= 0 && (
          <ControlText color="secondaryText" style={styles.count}>{`${presetIndex + 1} / ${presetCount}`}</ControlText>
        )}
      </TapTarget>
      <TapTarget label="Next preset" disabled={isDisabled} onPress={() => loadPreset((presetIndex + 1) % presetCount)}>
        <Icon icon={IconChevronRight} />
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: RADII.button, flexDirection: 'row' },
  preset: { flex: 1, flexDirection: 'row', gap: 6 },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
