import { PREFETCH_RISE_MS } from '@lib/audio/prefetch';
import { sleep } from '@lib/util/sleep';

import { useSessionStore } from './session';

/** Keeps a sounding note from dropping out in the render that a touch, a scroll or a keystroke is about to cause. */
export function prefetchAudio(): void {
  useSessionStore.getState().active?.session.prefetchAudio();
}

/** Like `prefetchAudio`, for work that would otherwise start at once. */
export async function waitForPrefetchedAudio(): Promise<void> {
  if (useSessionStore.getState().active?.session.prefetchAudio()) {
    await sleep(PREFETCH_RISE_MS);
  }
}
