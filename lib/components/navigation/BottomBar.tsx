import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@lib/hooks/useTheme';
import { applyOpacity } from '@lib/theme/color';

import { MiniPlayer } from './MiniPlayer';

const FADE_HEIGHT = 20;

/** The mini player above the tabs. The page scrolls under them and fades out. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const { background } = useTheme().colors;
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.bar}>
      <View style={styles.miniPlayer}>
        <LinearGradient
          colors={[applyOpacity(background, 0), applyOpacity(background, 0.8), background]}
          style={[StyleSheet.absoluteFill, styles.fade]}
        />
        <MiniPlayer />
      </View>
      <View role="tablist" style={[styles.tabs, { backgroundColor: background, paddingBottom: insets.bottom }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  miniPlayer: { paddingTop: FADE_HEIGHT, paddingHorizontal: 14, pointerEvents: 'box-none' },
  fade: { pointerEvents: 'none' },
  tabs: { flexDirection: 'row' },
});
