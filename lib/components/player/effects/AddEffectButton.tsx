import IconPlus from '@tabler/icons-react-native/IconPlus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PluginEntry } from '@lib/api/types.gen';
import { Icon } from '@lib/components/Icon';
import { Spinner } from '@lib/components/Spinner';
import { Text } from '@lib/components/Text';
import { Touchable } from '@lib/components/Touchable';
import { MAX_EFFECT_COUNT } from '@lib/constants/protocol';
import { showErrorToast } from '@lib/feedback/toast';
import { useActiveSession } from '@lib/hooks/player/useActiveSession';
import { useTheme } from '@lib/hooks/useTheme';
import type { Peer } from '@lib/network/peer';
import { getPluginGroups, selectVariant } from '@lib/picker/pluginGroups';
import { EFFECT_LIMIT_MESSAGE } from '@lib/player/playerSession';
import { searchOption } from '@lib/sheets/player/SearchSheet';
import { useFavoritesStore } from '@lib/stores/favorites';
import { addEffect } from '@lib/stores/session';
import { joinDetails } from '@lib/text/details';
import { FORMAT_LABELS } from '@lib/text/plugins';
import { RADII } from '@lib/theme/theme';

import { EFFECT_CARD_HEIGHT } from './EffectCard';

function chooseEffect(peer: Peer): Promise<PluginEntry | undefined> {
  const pluginList = peer.getPluginList();
  const effects = (pluginList ? getPluginGroups(pluginList) : [])
    .map((group) => selectVariant(group, useFavoritesStore.getState().preferredPluginIds))
    .filter((plugin) => plugin.kind !== 'instrument');
  return searchOption({
    title: 'Add an effect',
    noun: 'effect',
    emptyMessage: `Install an effect on ${peer.getDevice().name} and it will show up here.`,
    options: effects.map((effect) => ({
      value: effect,
      label: effect.name,
      detail: joinDetails(effect.vendor, FORMAT_LABELS[effect.format]),
      note: effect.needsHelper ? 'Needs helper' : undefined,
      effectId: effect.id,
    })),
  });
}

export function AddEffectButton(): ReactElement {
  const { colors } = useTheme();
  const peer = useActiveSession((active) => active.peer);
  const isChainFull = useActiveSession((active) => active.status.effects.length >= MAX_EFFECT_COUNT);
  const [loadingName, setLoadingName] = useState<string>();
  const isLoading = loadingName !== undefined;

  async function addChosenEffect(): Promise<void> {
    const effect = await chooseEffect(peer);
    if (effect) {
      setLoadingName(effect.name);
      await addEffect(effect).catch((error) => showErrorToast(`Couldn’t add ${effect.name}`, error));
      setLoadingName(undefined);
    }
  }

  return (
    <View style={styles.container}>
      <Touchable
        aria-busy={isLoading}
        disabled={isChainFull}
        style={[styles.button, { borderColor: colors.fillStrong }]}
        onPress={isLoading ? undefined : addChosenEffect}
      >
        {isLoading ? <Spinner /> : <Icon icon={IconPlus} size={18} />}
        <Text variant="row" numberOfLines={1} style={styles.label}>
          {isLoading ? `Loading ${loadingName}…` : 'Add effect'}
        </Text>
      </Touchable>
      {isChainFull && (
        <Text variant="detail" color="secondaryText" align="center">
          {`${EFFECT_LIMIT_MESSAGE}. Remove one to add another.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  button: {
    minHeight: EFFECT_CARD_HEIGHT,
    paddingHorizontal: 20,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
