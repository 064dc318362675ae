import { useSyncExternalStore } from 'react';

/** Often enough that a count of seconds advances evenly. */
const POLL_INTERVAL_MS = 200;

function subscribeToTimer(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the result of `read`, such as a number of seconds, and renders only when it changes. */
export function usePolledValue<Value extends number | string>(read: () => Value): Value {
  return useSyncExternalStore(subscribeToTimer, read);
}
