import type { SessionState } from '@lib/player/playerSession';
import { useSessionStore } from '@lib/stores/session';

export function isSessionActive(state: SessionState | undefined): boolean {
  return state !== undefined && state !== 'failed' && state !== 'closed';
}

export function useHasActiveSession(): boolean {
  return useSessionStore(({ active }) => isSessionActive(active?.status.state));
}
