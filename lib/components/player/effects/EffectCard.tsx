import IconDotsVertical from '@tabler/icons-react-native/IconDotsVertical';
import IconGripVertical from '@tabler/icons-react-native/IconGripVertical';
import IconPower from '@tabler/icons-react-native/IconPower';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { EffectSlot } from '@lib/api/types.gen';
import { Artwork } from '@lib/components/Artwork';
import { TapTarget } from '@lib/components/controls/TapTarget';
import { Icon } from '@lib/components/Icon';
import { IconButton } from '@lib/components/IconButton';
import { ListRow } from '@lib/components/ListRow';
import { playHaptic } from '@lib/feedback/haptics';
import { showErrorToast } from '@lib/feedback/toast';
import { useInstance, useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useTheme } from '@lib/hooks/useTheme';
import { updatePlayerView } from '@lib/stores/playerView';
import { formatCount } from '@lib/text/count';
import { applyOpacity } from '@lib/theme/color';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { showEffectMenu } from './effectActions';

export const EFFECT_CARD_HEIGHT = 68;

export function EffectCard({ effect: { instanceId, pluginId, bypass } }: { effect: EffectSlot }): ReactNode {
  const { colors } = useTheme();
  const { session } = useSessionControls();
  const instance = useInstance(instanceId);
  if (!instance) {
    return null;
  }
  const { name, presetNames, presetIndex, parameters } = instance;

  function toggleBypass(): void {
    playHaptic('selection');
    session.setEffectBypass(instanceId, !bypass).catch((error) => showErrorToast(`Couldn’t switch ${name}`, error));
  }

  return (
    <View style={[styles.card, { backgroundColor: bypass ? applyOpacity(colors.white, 0.04) : colors.fill }]}>
      <Sortable.Handle>
        <View testID="effect-handle" style={styles.handle}>
          <Icon icon={IconGripVertical} size={18} color="secondaryText" />
          <View style={bypass && styles.bypassed}>
            <Artwork pluginId={pluginId} kind="effect" size={MIN_TOUCH_SIZE} />
          </View>
        </View>
      </Sortable.Handle>
      <ListRow
        aria-label={`Edit ${name}`}
        title={name}
        titleColor={bypass ? 'secondaryText' : 'text'}
        detail={bypass ? 'Bypassed' : (presetNames[presetIndex] ?? formatCount(parameters.length, 'parameter'))}
        style={styles.labels}
        onPress={() => updatePlayerView({ pane: 'parameters', instanceId })}
      />
      <TapTarget
        role="switch"
        label={name}
        aria-checked={!bypass}
        style={[styles.power, { backgroundColor: bypass ? colors.fill : applyOpacity(colors.accent, 0.16) }]}
        onPress={toggleBypass}
      >
        <Icon icon={IconPower} color={bypass ? 'secondaryText' : 'accent'} />
      </TapTarget>
      <IconButton
        icon={IconDotsVertical}
        label={`Options for ${name}`}
        onPress={() => showEffectMenu(session, instance)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, flexDirection: 'row', alignItems: 'center' },
  handle: {
    height: EFFECT_CARD_HEIGHT,
    paddingLeft: 8,
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  bypassed: { opacity: DISABLED_OPACITY },
  labels: { flex: 1, marginRight: 6 },
  power: { borderRadius: MIN_TOUCH_SIZE / 2 },
});
