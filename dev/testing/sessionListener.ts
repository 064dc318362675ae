import type { StereoSamples } from '@lib/audio/stereoSamples';
import type { PlayerSession, SessionNotice, SessionState } from '@lib/player/playerSession';

import type { LockstepAudioOutput } from '../standins/node/lockstepAudioOutput';
import { waitForValue } from './network/waitForValue';

/** Covers an event's distance from the newest request on a lockstep clock, and the hosts' crossfades. */
const SETTLE_SECONDS = 0.12;

/** Returns what is heard once every earlier note and change has taken effect. */
export async function captureSettledAudio(
  session: PlayerSession,
  output: LockstepAudioOutput,
  seconds: number = 0.05,
): Promise<StereoSamples> {
  // The reply shows that the host has the earlier control messages, which render requests could otherwise overtake.
  await session.getParameterCurves([]);
  await output.captureSeconds(session.getLatency().roundTripMs / 1000 + SETTLE_SECONDS);
  return output.captureSeconds(seconds);
}

export async function waitForSessionState(session: PlayerSession, state: SessionState): Promise<void> {
  await waitForValue(
    { subscribe: (listener) => session.on('status', listener) },
    () => session.getStatus().state === state,
  );
}

/** Returns an array that grows with each notice. */
export function collectNotices(session: PlayerSession): SessionNotice[] {
  const notices: SessionNotice[] = [];
  session.on('notice', (notice) => notices.push(notice));
  return notices;
}
