import '@lib/sheets/player/registerSheets';

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SessionAlert } from '@lib/components/player/header/SessionAlert';
import { LandscapeLayout } from '@lib/components/player/layouts/LandscapeLayout';
import { PortraitLayout } from '@lib/components/player/layouts/PortraitLayout';
import { RetainedPane } from '@lib/components/player/layouts/RetainedPane';
import { TabletLayout } from '@lib/components/player/layouts/TabletLayout';
import { PlayerBackdrop } from '@lib/components/player/PlayerBackdrop';
import { SessionProgress } from '@lib/components/player/SessionProgress';
import { useActiveSession } from '@lib/hooks/player/useActiveSession';
import { useEntranceStyle } from '@lib/hooks/player/useEntranceStyle';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { useTheme } from '@lib/hooks/useTheme';
import { isSessionActive, type PlayerSession, type SessionStatus } from '@lib/player/playerSession';
import { ThemeProvider } from '@lib/providers/ThemeProvider';
import { hideAllSheets } from '@lib/sheets/sheetStack';
import { useSessionStore } from '@lib/stores/session';

const LAYOUTS = { phone: PortraitLayout, phoneLandscape: LandscapeLayout, tablet: TabletLayout };

export function PlayerScreen(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useSessionStore((state) => state.active?.session);

  useEffect(() => {
    if (isFocused && !session) {
      navigation.goBack();
    }
  }, [isFocused, session, navigation]);

  // Behind another tab the Player has no effects, so it polls no meter and streams no window. Neither it nor
  // its layout mounts there, because an animated view that has never been visible reads its shared values in each render.
  return (
    session && (
      <ThemeProvider pluginId={session.plugin.id}>
        <RetainedPane key={session.id} isVisible={isFocused} style={styles.fill}>
          <Player session={session} isVisible={isFocused} />
        </RetainedPane>
      </ThemeProvider>
    )
  );
}

/** Not an effect of the state: a sheet that renders in the same commit is unsubscribed while effects run. */
function hideSheetsIfEnded({ state }: SessionStatus): void {
  if (!isSessionActive(state)) {
    void hideAllSheets();
  }
}

function Player({ session, isVisible }: { session: PlayerSession; isVisible: boolean }): ReactElement {
  const { colors } = useTheme();
  const entranceStyle = useEntranceStyle();
  const Layout = LAYOUTS[useFormFactor()];
  const isPlayable = useActiveSession(({ status }) => status.state === 'open' || status.state === 'reconnecting');

  useEffect(() => session.on('status', hideSheetsIfEnded), [session]);

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <PlayerBackdrop pluginId={session.plugin.id} />
      <Animated.View style={[styles.fill, entranceStyle]}>
        {isPlayable ? (
          <RetainedPane isVisible={isVisible} style={styles.fill}>
            <Layout />
          </RetainedPane>
        ) : (
          <SessionProgress />
        )}
        {isPlayable && <SessionAlert />}
      </Animated.View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
