import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@lib/components/ErrorBoundary';
import { FailureScreen } from '@lib/components/FailureScreen';
import { ThemeProvider } from '@lib/providers/ThemeProvider';

import { AppShell } from './AppShell';
import type { AppAdapters } from './startup/adapters';
import { useStartup } from './startup/useStartup';

void SplashScreen.preventAutoHideAsync();

export function App({ platform, network }: AppAdapters): ReactElement | null {
  // If the fonts fail to load, the app runs with the system's.
  const [areFontsLoaded, fontError] = useFonts({ Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold });
  const { startup, retryStartup } = useStartup(platform, network);
  const isReady = (areFontsLoaded || fontError !== null) && startup.state !== 'starting';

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
              <AppShell />
            </ErrorBoundary>
          )}
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
