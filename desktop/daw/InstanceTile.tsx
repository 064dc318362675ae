import IconPlug from '@tabler/icons-react-native/IconPlug';
import IconShare from '@tabler/icons-react-native/IconShare';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@lib/components/Artwork';
import { Icon } from '@lib/components/Icon';
import { useTheme } from '@lib/hooks/useTheme';

import type { DawInstance } from '../api/daw';

const TILE_SIZE = 44;

export function InstanceTile({ instance: { kind, player } }: { instance: DawInstance }): ReactElement {
  const { colors } = useTheme();
  if (player?.plugin) {
    return (
      <Artwork pluginId={player.plugin.pluginId} kind={kind === 'effect' ? kind : 'instrument'} size={TILE_SIZE} />
    );
  }
  return (
    <View style={[styles.tile, { backgroundColor: colors.fill }]}>
      <Icon icon={kind === 'share' ? IconShare : IconPlug} size={TILE_SIZE / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: TILE_SIZE / 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
