import { useMemo, type ReactElement } from 'react';

import { useAppFonts } from '@lib/hooks/useAppFonts';
import { ThemeProvider } from '@lib/providers/ThemeProvider';

import { App } from '../../app/App';
import { createAdapters } from '../createAdapters';
import { useWindowStore } from '../windowStore';
import { InactiveScreen } from './InactiveScreen';

/** The app while this is the server's active window, and otherwise the reason why it is not. */
export function DesktopWindow(): ReactElement | null {
  const { inactiveReason, connection } = useWindowStore();
  const adapters = useMemo(() => connection && createAdapters(connection.server, connection.storage), [connection]);
  if (!useAppFonts()) {
    return null;
  }
  if (inactiveReason === undefined && adapters) {
    return <App {...adapters} />;
  }
  return (
    <ThemeProvider>
      <InactiveScreen reason={inactiveReason ?? 'connecting'} />
    </ThemeProvider>
  );
}
