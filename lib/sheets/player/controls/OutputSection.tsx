import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OutputRoute } from '@lib/api/types.gen';
import { LabeledSlider } from '@lib/components/controls/LabeledSlider';
import { OutputSelector } from '@lib/components/player/play/OutputSelector';
import { SessionLevelMeter } from '@lib/components/player/SessionLevelMeter';
import { Text } from '@lib/components/Text';
import { useActiveSession, useSessionControls } from '@lib/hooks/player/useActiveSession';
import { formatQuantity } from '@lib/parameters/format';
import { GAIN_DB_RANGE } from '@lib/player/playerSession';

const VOLUME_TAPER = { ...GAIN_DB_RANGE, isLogarithmic: false };

const ROUTE_DESCRIPTIONS: Record<OutputRoute, string> = {
  here: 'The sound plays on this device.',
  there: 'The sound plays on the device that runs the plugin.',
  none: 'Both devices are silent. Recording still works.',
};

export function OutputSection(): ReactElement {
  const output = useActiveSession((active) => active.status.output);
  return (
    <>
      <View style={styles.route}>
        <OutputSelector />
        <Text variant="detail" color="secondaryText">
          {ROUTE_DESCRIPTIONS[output]}
        </Text>
      </View>
      <View style={styles.volume}>
        <VolumeSlider />
        <SessionLevelMeter />
      </View>
    </>
  );
}

/** Whole decibels make 0 dB, at which the audio is unchanged, easy to return to. */
function VolumeSlider(): ReactElement {
  const { session } = useSessionControls();
  const gainDb = useActiveSession((active) => active.status.gainDb);
  return (
    <LabeledSlider
      label="Volume"
      value={gainDb}
      valueText={gainDb <= GAIN_DB_RANGE.min ? 'Muted' : `${gainDb > 0 ? '+' : ''}${formatQuantity(gainDb, 'dB')}`}
      taper={VOLUME_TAPER}
      onChange={(value) => session.setVolume(Math.round(value))}
    />
  );
}

const styles = StyleSheet.create({
  route: { gap: 4 },
  volume: { marginBottom: 8 },
});
