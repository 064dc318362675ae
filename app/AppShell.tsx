import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SheetProvider } from 'react-native-actions-sheet';

import { PairingCodeBanner } from '@lib/components/pairing/PairingCodeBanner';
import { ToastHost } from '@lib/components/ToastHost';
import { restoreToast } from '@lib/feedback/toast';
import { useKeepAwakeWhileActive } from '@lib/hooks/useKeepAwakeWhileActive';
import { ThemeProvider } from '@lib/providers/ThemeProvider';
import '@lib/sheets/registerSheets';
import { useSessionStore } from '@lib/stores/session';

import { TabNavigator } from './TabNavigator';

/** The screens and the overlays above them: sheets, the pairing code and toasts. */
export function AppShell(): ReactElement {
  const [isPlayerFocused, setIsPlayerFocused] = useState(false);
  const overlayPluginId = useSessionStore((state) => (isPlayerFocused ? (state.active?.plugin.id ?? '') : undefined));
  useKeepAwakeWhileActive();
  // Shows a problem that start-up reported before there was a toast host.
  useEffect(restoreToast, []);

  // Overlays take the Player's theme while it shows. The inner provider keeps that change from rendering every tab.
  return (
    <ThemeProvider pluginId={overlayPluginId}>
      <StatusBar style={isPlayerFocused ? 'light' : 'auto'} />
      <SheetProvider>
        <ThemeProvider>
          <TabNavigator onPlayerFocusChange={setIsPlayerFocused} />
        </ThemeProvider>
      </SheetProvider>
      <PairingCodeBanner />
      <ToastHost />
    </ThemeProvider>
  );
}
