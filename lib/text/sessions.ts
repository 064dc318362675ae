import type { SessionState } from '@lib/player/playerSession';

export const SESSION_STATE_LABELS: Record<SessionState, string> = {
  requesting: 'Connecting…',
  loading: 'Loading…',
  open: 'Open',
  reconnecting: 'Reconnecting…',
  failed: 'Failed',
  closed: 'Closed',
};
