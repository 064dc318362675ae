import IconHandFinger from '@tabler/icons-react-native/IconHandFinger';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@lib/components/Button';
import { LabeledSlider } from '@lib/components/controls/LabeledSlider';
import { IconButton } from '@lib/components/IconButton';
import { playHaptic } from '@lib/feedback/haptics';
import { useActiveSession, useSessionControls } from '@lib/hooks/player/useActiveSession';
import { TEMPO_RANGE } from '@lib/player/playerSession';

const TEMPO_TAPER = { ...TEMPO_RANGE, isLogarithmic: false };

export function TempoSection(): ReactElement {
  const controls = useSessionControls();
  const { session } = controls;
  const beatsPerMinute = useActiveSession((active) => Math.round(active.status.beatsPerMinute));
  return (
    <View>
      <LabeledSlider
        label="Tempo"
        value={beatsPerMinute}
        valueText={`${beatsPerMinute} BPM`}
        taper={TEMPO_TAPER}
        onChange={(value) => session.setTempo(Math.round(value))}
      />
      <View style={styles.buttons}>
        <IconButton
          icon={IconMinus}
          label="Slower"
          variant="filled"
          onPress={() => session.setTempo(beatsPerMinute - 1)}
        />
        <Button
          label="Tap tempo"
          icon={IconHandFinger}
          variant="secondary"
          style={styles.tapButton}
          onPress={() => {
            controls.addTempoTap();
            playHaptic('selection');
          }}
        />
        <IconButton
          icon={IconPlus}
          label="Faster"
          variant="filled"
          onPress={() => session.setTempo(beatsPerMinute + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 4, marginBottom: 8, flexDirection: 'row', alignItems: 'center', gap: 10 },
  tapButton: { flex: 1 },
});
