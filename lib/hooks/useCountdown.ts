import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

/** Returns the whole seconds until `deadline`, a `Date.now()` value, or 0 once it has passed. */
export function useCountdown(deadline: number): number {
  const subscribe = useCallback((listener: () => void) => {
    const timer = setInterval(listener, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((deadline - Date.now()) / 1000)));
}
