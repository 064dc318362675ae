import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** Text cannot be read faster than this, and audio waits behind every render. */
const RENDER_INTERVAL_MS = 50;

const pendingListeners = new Set<() => void>();
let flushTimer: ReturnType<typeof setTimeout> | undefined;

/** Keeps running for one more interval after a flush, so that a further change waits for it. */
function flushListeners(): void {
  const listeners = [...pendingListeners];
  pendingListeners.clear();
  flushTimer = listeners.length > 0 ? setTimeout(flushListeners, RENDER_INTERVAL_MS) : undefined;
  listeners.forEach((listener) => listener());
}

/** Calls `listener` at most once per `RENDER_INTERVAL_MS`, in one batch with every other scheduled listener. */
export function scheduleListener(listener: () => void): void {
  pendingListeners.add(listener);
  flushTimer ??= setTimeout(flushListeners, 0);
}

/** Like zustand's `useStore`, for a store that changes with every event of a drag. */
export function useThrottledStore<State, Selection>(
  store: StoreApi<State>,
  select: (state: State) => Selection,
): Selection {
  const subscribe = useCallback((listener: () => void) => store.subscribe(() => scheduleListener(listener)), [store]);
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
