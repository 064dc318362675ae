import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { confirmAndCloseSession } from '@lib/flows/playing';
import { useTheme } from '@lib/hooks/useTheme';
import { navigationRef } from '@lib/navigation/routes';
import { isSessionActive } from '@lib/player/playerSession';
import { useRecorderStore } from '@lib/stores/recorder';
import { useSessionStore } from '@lib/stores/session';
import { joinDetails } from '@lib/text/details';
import { formatLink } from '@lib/text/links';
import { SESSION_STATE_LABELS } from '@lib/text/sessions';
import { FLOATING_SHADOW, MAX_CONTROL_FONT_SCALE, MINI_PLAYER_HEIGHT, RADII } from '@lib/theme/theme';

import { Artwork } from '../Artwork';
import { IconButton } from '../IconButton';
import { SessionLevelMeter } from '../player/SessionLevelMeter';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Shows the active session, if there is one, and reopens the Player. */
export function MiniPlayer({ isFloating }: { isFloating?: boolean }): ReactElement | null {
  const { colors } = useTheme();
  const active = useSessionStore((state) => state.active);
  const isRecording = useRecorderStore(({ state }) => state === 'recording');
  if (!active || !isSessionActive(active.status.state)) {
    return null;
  }
  const { plugin, hostName, link, latencyMs, status } = active;
  const isOpen = status.state === 'open';
  const detail = isOpen
    ? joinDetails(isRecording && 'Recording', hostName, formatLink(link, latencyMs))
    : SESSION_STATE_LABELS[status.state];
  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      style={[
        styles.card,
        isFloating && styles.floating,
        { backgroundColor: isFloating ? colors.raised : colors.card, borderColor: colors.border },
      ]}
    >
      <Touchable
        aria-label={`Show the player: ${plugin.name}`}
        accessibilityValue={{ text: detail }}
        style={styles.summary}
        onPress={() => navigationRef.navigate('Player')}
      >
        <Artwork pluginId={plugin.id} size={42} />
        <View style={styles.labels}>
          <Text
            variant="row"
            weight="semibold"
            align="left"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {plugin.name}
          </Text>
          <Text
            variant="detail"
            color={status.state === 'reconnecting' ? 'warning' : 'secondaryText'}
            align="left"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {detail}
          </Text>
        </View>
        {isRecording && <View style={[styles.recordingDot, { backgroundColor: colors.recording }]} />}
        {isOpen ? <SessionLevelMeter width={36} /> : <Spinner />}
      </Touchable>
      <IconButton icon={IconX} label={`Close ${plugin.name}`} onPress={confirmAndCloseSession} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    height: MINI_PLAYER_HEIGHT,
    paddingRight: 2,
    borderRadius: RADII.card,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  floating: { boxShadow: FLOATING_SHADOW },
  summary: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
  recordingDot: { width: 10, height: 10, borderRadius: 5 },
});
