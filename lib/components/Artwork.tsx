import IconActivity from '@tabler/icons-react-native/IconActivity';
import IconPiano from '@tabler/icons-react-native/IconPiano';
import IconWaveSawTool from '@tabler/icons-react-native/IconWaveSawTool';
import IconWaveSine from '@tabler/icons-react-native/IconWaveSine';
import IconWaveSquare from '@tabler/icons-react-native/IconWaveSquare';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PluginKind } from '@lib/api';
import { getPluginPalette, hashPluginId } from '@lib/theme/pluginPalette';
import type { IconComponent } from '@lib/types/icon';

import { Icon } from './Icon';

const WAVE_GLYPHS = [IconWaveSawTool, IconWaveSine, IconWaveSquare];

function selectGlyph(pluginId: string, kind: PluginKind): IconComponent {
  if (kind === 'effect') {
    return IconActivity;
  }
  if (/piano|organ|keys|grand/i.test(pluginId)) {
    return IconPiano;
  }
  // The high bits keep the glyph independent of the hue.
  return WAVE_GLYPHS[(hashPluginId(pluginId) >>> 16) % WAVE_GLYPHS.length];
}

interface ArtworkProps {
  pluginId: string;
  kind?: PluginKind;
  size?: number;
}

export const Artwork = memo(function Artwork({ pluginId, kind = 'instrument', size = 50 }: ArtworkProps): ReactElement {
  return (
    <LinearGradient
      colors={getPluginPalette(pluginId).artwork}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tile, { width: size, height: size, borderRadius: size / 5 }]}
    >
      <Icon icon={selectGlyph(pluginId, kind)} size={size / 2} color="white" />
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
