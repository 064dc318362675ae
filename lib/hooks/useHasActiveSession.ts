import { isSessionActive } from '@lib/player/playerSession';
import { useSessionStore } from '@lib/stores/session';

export function useHasActiveSession(): boolean {
  return useSessionStore(({ active }) => isSessionActive(active?.status.state));
}
