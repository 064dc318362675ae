import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconBluetooth from '@tabler/icons-react-native/IconBluetooth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@lib/components/Banner';
import { isLatencyHigh } from '@lib/components/LinkChip';
import { ListRow } from '@lib/components/ListRow';
import { type Segment, SegmentedControl } from '@lib/components/SegmentedControl';
import { SheetColumns } from '@lib/components/SheetColumns';
import { SheetFrame } from '@lib/components/SheetFrame';
import { Text } from '@lib/components/Text';
import { useActiveSession } from '@lib/hooks/player/useActiveSession';
import { useTheme } from '@lib/hooks/useTheme';
import { useAudioOutputStatus } from '@lib/stores/audioOutput';
import { type Settings, updateSettings, useSettingsStore } from '@lib/stores/settings';
import { joinDetails } from '@lib/text/details';
import { formatLatency, formatLink, LINK_LABELS } from '@lib/text/links';
import { applyOpacity } from '@lib/theme/color';

const SIMULATED_LINKS: Segment<Settings['tryOutLatencyMs']>[] = [
  { value: 18, label: formatLink('cable', 18) },
  { value: 100, label: formatLink('wifi', 100) },
];

const WIFI_ADVICE = 'This suits pads and sound tweaking. For fast parts, connect a USB-C cable.';
const BUFFER_ADVICE = 'This is slow for a wired link. Check the audio buffer size in Settings.';

/** Splits the round trip into ping and buffer margin. In the try-out it also chooses the simulated link. */
export function LatencySheet(): ReactElement {
  const { colors } = useTheme();
  const { session, hostName, link, isTryOut } = useActiveSession((active) => active);
  const tryOutLatencyMs = useSettingsStore((settings) => settings.tryOutLatencyMs);
  const { isBluetooth } = useAudioOutputStatus();
  const { roundTripMs, pingMs, bufferMarginMs } = session.getLatency();
  const parts = [
    { title: 'Ping', detail: 'There and back across the link', durationMs: pingMs, color: colors.accent },
    {
      title: 'Buffer margin',
      detail: 'Spare sound that covers a late packet',
      durationMs: bufferMarginMs,
      color: applyOpacity(colors.accent, 0.35),
    },
  ];

  const breakdown = (
    <View>
      <View style={styles.bar}>
        {parts.map(({ title, durationMs, color }) => (
          <View key={title} style={[styles.mark, { flexGrow: Math.round(durationMs), backgroundColor: color }]} />
        ))}
      </View>
      {parts.map(({ title, detail, durationMs, color }) => (
        <ListRow
          key={title}
          title={title}
          detail={detail}
          detailLineCount={0}
          leading={<View style={[styles.mark, { backgroundColor: color }]} />}
          trailing={<Text variant="row">{formatLatency(durationMs)}</Text>}
        />
      ))}
    </View>
  );
  const advice = (
    <>
      {isLatencyHigh(roundTripMs) && (
        <Banner tone="warning" icon={IconAlertTriangle} message={link === 'wifi' ? WIFI_ADVICE : BUFFER_ADVICE} />
      )}
      {isBluetooth && (
        <Banner icon={IconBluetooth} message="Bluetooth headphones add a delay of their own. Wired ones feel faster." />
      )}
      {isTryOut && (
        <View style={styles.simulation}>
          <Text variant="row">Simulate a link</Text>
          <SegmentedControl
            label="Simulated latency"
            options={SIMULATED_LINKS}
            value={tryOutLatencyMs}
            onChange={(value) => updateSettings({ tryOutLatencyMs: value })}
          />
        </View>
      )}
    </>
  );

  return (
    <SheetFrame
      hasColumns={isTryOut}
      title={`${formatLatency(roundTripMs)} round trip`}
      message={joinDetails(hostName, LINK_LABELS[link])}
    >
      {isTryOut ? (
        <SheetColumns first={breakdown} second={advice} />
      ) : (
        <>
          {breakdown}
          {advice}
        </>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: 10, flexDirection: 'row', gap: 3 },
  mark: { width: 10, height: 10, borderRadius: 5 },
  simulation: { gap: 6 },
});
