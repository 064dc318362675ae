import type { PropsWithChildren, ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormFactor } from '@lib/hooks/useFormFactor';
import { usePageLayout } from '@lib/hooks/usePageLayout';
import { useTheme } from '@lib/hooks/useTheme';
import { RAIL_WIDTH } from '@lib/theme/theme';

import { MiniPlayer } from './MiniPlayer';

/** The tabs down the left edge, and the mini player floating in the opposite corner. */
export function SideRail({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { horizontalPadding, paddingTop } = usePageLayout();
  const isTablet = useFormFactor() === 'tablet';
  const surface = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <>
      <View
        style={[
          styles.rail,
          surface,
          { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left, paddingTop, paddingBottom: insets.bottom + 10 },
        ]}
      >
        {isTablet && <Image source={require('@/assets/splash.png')} alt="Plughop" style={styles.logo} />}
        <View role="tablist" style={[styles.tabs, !isTablet && styles.centered]}>
          {children}
        </View>
      </View>
      <View
        style={[
          styles.miniPlayer,
          { right: horizontalPadding.paddingRight, bottom: insets.bottom + (isTablet ? 16 : 8) },
        ]}
      >
        <MiniPlayer isFloating />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: 1 },
  logo: { width: 44, height: 44, marginBottom: 20, alignSelf: 'center' },
  tabs: { flex: 1 },
  centered: { justifyContent: 'center' },
  miniPlayer: { position: 'absolute', width: 330, zIndex: 1, pointerEvents: 'box-none' },
});
