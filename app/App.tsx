import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@lib/components/ErrorBoundary';
import { FailureScreen } from '@lib/components/FailureScreen';
import { useAppFonts } from '@lib/hooks/useAppFonts';
import { ThemeProvider } from '@lib/providers/ThemeProvider';

import { AppShell } from './AppShell';
import { ExtensionsContext } from './extensions';
import type { AppAdapters } from './startup/adapters';
import { useStartup } from './startup/useStartup';

void SplashScreen.preventAutoHideAsync();

export function App({ platform, network, extensions }: AppAdapters): ReactElement | null {
  const areFontsReady = useAppFonts();
  const { startup, retryStartup } = useStartup(platform, network);
  const isReady = areFontsReady && startup.state !== 'starting';

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          {startup.state === 'failed' ? (
            <FailureScreen title="Plughop couldn’t start" error={startup.error} onRetry={retryStartup} />
          ) : (
            <ErrorBoundary>
              <ExtensionsContext value={extensions}>
                <AppShell />
              </ExtensionsContext>
            </ErrorBoundary>
          )}
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
