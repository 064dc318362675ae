import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '@lib/hooks/useTheme';
import { applyOpacity } from '@lib/theme/color';
import { getPluginPalette } from '@lib/theme/pluginPalette';

/** The plugin's two hues, fading into the page. */
export const PlayerBackdrop = memo(function PlayerBackdrop({ pluginId }: { pluginId: string }): ReactElement {
  const { background } = useTheme().colors;
  return (
    <View aria-hidden style={styles.backdrop}>
      <LinearGradient
        colors={getPluginPalette(pluginId).backdrop}
        start={{ x: 0, y: 0.3 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
      {/* The stops follow an S-curve, because a linear fade ends in a visible edge. */}
      <LinearGradient
        colors={[
          applyOpacity(background, 0),
          applyOpacity(background, 0.2),
          applyOpacity(background, 0.52),
          applyOpacity(background, 0.8),
          applyOpacity(background, 0.95),
          background,
        ]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '72%', pointerEvents: 'none' },
});
