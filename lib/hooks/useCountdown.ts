import { usePolledValue } from './usePolledValue';

/** Returns the whole seconds until `deadline`, a `Date.now()` value, or 0 once it has passed. */
export function useCountdown(deadline: number): number {
  return usePolledValue(() => Math.max(0, Math.ceil((deadline - Date.now()) / 1000)));
}
