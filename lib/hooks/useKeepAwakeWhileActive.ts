import { useEffect } from 'react';

import { useHostingStore } from '@lib/stores/hosting';
import { getServices } from '@lib/stores/services';

import { useHasActiveSession } from './useHasActiveSession';

/** Keeps the screen on while this device plays, is played, or shows a pairing code. */
export function useKeepAwakeWhileActive(): void {
  const isPlaying = useHasActiveSession();
  const isHosting = useHostingStore((state) => state.sessions.length > 0 || state.pairingCodes.length > 0);
  const isActive = isPlaying || isHosting;
  useEffect(() => {
    if (isActive) {
      const { device } = getServices().platform;
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }
  }, [isActive]);
}
