import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playLast } from '@lib/flows/playing';
import { useTheme } from '@lib/hooks/useTheme';
import { ThemeProvider } from '@lib/providers/ThemeProvider';
import { useDevice } from '@lib/stores/devices';
import { useSessionStore } from '@lib/stores/session';
import { joinDetails } from '@lib/text/details';
import { getPluginPalette } from '@lib/theme/pluginPalette';
import { RADII } from '@lib/theme/theme';

import { Artwork } from '../Artwork';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function PlayLastCard(): ReactElement | null {
  const { colors } = useTheme();
  const lastPlayed = useSessionStore((state) => state.lastPlayed);
  const device = useDevice(lastPlayed?.plugin.deviceId);
  if (!lastPlayed) {
    return null;
  }
  const { plugin, presetName } = lastPlayed;
  const hostName = device?.name ?? lastPlayed.hostName;
  const detail = device?.status === 'lost' ? `Waiting for ${hostName}` : joinDetails(presetName, hostName);
  return (
    <ThemeProvider pluginId={plugin.id}>
      <Touchable
        aria-label={`Play last: ${plugin.name}`}
        accessibilityValue={{ text: detail }}
        onPress={() => playLast(lastPlayed)}
      >
        <LinearGradient
          colors={getPluginPalette(plugin.id).backdrop}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.card}
        >
          <Artwork pluginId={plugin.id} size={60} />
          <View style={styles.labels}>
            <Text variant="detail">Play last</Text>
            <Text variant="section" align="left" numberOfLines={2}>
              {plugin.name}
            </Text>
            <Text variant="detail" align="left" numberOfLines={1}>
              {detail}
            </Text>
          </View>
          <View style={[styles.playIcon, { backgroundColor: colors.white }]}>
            <Icon icon={IconPlayerPlayFilled} color="onPrimary" />
          </View>
        </LinearGradient>
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADII.card, flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
  playIcon: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
});
