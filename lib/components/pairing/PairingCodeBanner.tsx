import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@lib/hooks/useAnnouncement';
import { useTheme } from '@lib/hooks/useTheme';
import type { PairingCode } from '@lib/host/endpoint/endpoint';
import { dismissPairingCode, useHostingStore } from '@lib/stores/hosting';
import { FLOATING_SHADOW, MAX_CONTROL_FONT_SCALE, RADII } from '@lib/theme/theme';

import { DeviceTile } from '../devices/DeviceTile';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

function CodeCard({ pairingId, player, code }: PairingCode): ReactElement {
  const { colors } = useTheme();
  const spokenText = `${player.name} wants to pair. The code is ${[...code].join(' ')}`;
  useAnnouncement(spokenText);
  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.card, { backgroundColor: colors.raised, borderColor: colors.border }]}
    >
      <DeviceTile kind={player.kind} />
      <View accessible role="alert" aria-label={spokenText} style={styles.labels}>
        <Text variant="detail" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          To pair, type this on {player.name}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.code}>
          {code.slice(0, 3)} {code.slice(3)}
        </Text>
      </View>
      <IconButton icon={IconX} label={`Don’t pair with ${player.name}`} onPress={() => dismissPairingCode(pairingId)} />
    </Animated.View>
  );
}

/** Shows the newest pairing code above any screen. It takes no focus, and touches beside it pass through. */
export function PairingCodeBanner(): ReactElement {
  // Only one: more would reach the Player's knobs and keys.
  const pairingCode = useHostingStore((state) => state.pairingCodes.at(-1));
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top: insets.top + 8 }]}>
      {pairingCode && <CodeCard key={pairingCode.pairingId} {...pairingCode} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  card: {
    width: '92%',
    maxWidth: 440,
    padding: 10,
    paddingRight: 4,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
  },
  labels: { flex: 1, marginLeft: 12 },
  code: { letterSpacing: 3 },
});
