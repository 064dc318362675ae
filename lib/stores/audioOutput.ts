import { useSyncExternalStore } from 'react';

import type { AudioOutputStatus } from '@lib/platform/audioOutput';

import { getServices } from './services';

function subscribeToStatus(listener: () => void): () => void {
  return getServices().platform.audioOutput.subscribe(listener);
}

export function useAudioOutputStatus(): AudioOutputStatus {
  return useSyncExternalStore(subscribeToStatus, () => getServices().platform.audioOutput.getStatus());
}

export function resumeAudioOutput(): void {
  getServices().platform.audioOutput.resume();
}
