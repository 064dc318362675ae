import IconPiano from '@tabler/icons-react-native/IconPiano';
import IconUsb from '@tabler/icons-react-native/IconUsb';
import IconWifi from '@tabler/icons-react-native/IconWifi';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetRef } from 'react-native-actions-sheet';

import { Artwork } from '@lib/components/Artwork';
import { Button } from '@lib/components/Button';
import { Icon } from '@lib/components/Icon';
import { SheetFrame } from '@lib/components/SheetFrame';
import { Text } from '@lib/components/Text';
import { Touchable } from '@lib/components/Touchable';
import { useIsTextLarge } from '@lib/hooks/useIsTextLarge';
import { useTheme } from '@lib/hooks/useTheme';
import { useSettingsStore } from '@lib/stores/settings';
import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';
import { RADII } from '@lib/theme/theme';

const OPTIONS = [
  { latencyMs: 18, icon: IconUsb, label: 'Like a cable', detail: 'Tight enough for fast parts' },
  { latencyMs: 100, icon: IconWifi, label: 'Like Wi-Fi', detail: 'Suits pads and sound tweaking' },
] as const;

/** Asks for the simulated latency, and returns it. */
export function TryOutSheet(): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const sheet = useSheetRef('tryOut');
  const [selectedLatencyMs, setSelectedLatencyMs] = useState(useSettingsStore.getState().tryOutLatencyMs);
  return (
    <SheetFrame title="Try it alone" leading={<Artwork pluginId={SYNTH_PLUGIN_ID} />}>
      <Text color="secondaryText">
        Play the built-in synth as if it were on another device. Choose the delay you want to feel.
      </Text>
      <View role="radiogroup" aria-label="Simulated delay" style={[styles.options, !isTextLarge && styles.row]}>
        {OPTIONS.map(({ latencyMs, icon, label, detail }) => {
          const isSelected = latencyMs === selectedLatencyMs;
          return (
            <Touchable
              key={latencyMs}
              role="radio"
              aria-checked={isSelected}
              style={[
                styles.option,
                !isTextLarge && styles.rowItem,
                { backgroundColor: colors.fill, borderColor: isSelected ? colors.accent : 'transparent' },
              ]}
              onPress={() => setSelectedLatencyMs(latencyMs)}
            >
              <View style={styles.heading}>
                <Text variant="section">{latencyMs} ms</Text>
                <Icon icon={icon} color={isSelected ? 'accent' : 'secondaryText'} />
              </View>
              <Text variant="row">{label}</Text>
              <Text variant="detail" color="secondaryText">
                {detail}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Button label="Start playing" icon={IconPiano} onPress={() => sheet.current.hide(selectedLatencyMs)} />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10 },
  row: { flexDirection: 'row' },
  rowItem: { flex: 1 },
  option: { padding: 14, borderRadius: RADII.card, borderWidth: 1.5 },
  heading: {
    marginBottom: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
