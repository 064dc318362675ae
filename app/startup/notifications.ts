import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@lib/feedback/haptics';
import { showToast } from '@lib/feedback/toast';
import { navigationRef } from '@lib/navigation/routes';
import { PeerError } from '@lib/network/peerError';
import type { StorageProblem } from '@lib/storage/recordStore';
import { useRecordingsStore } from '@lib/stores/recordings';
import { sessionEvents, useSessionStore, type ActiveSession } from '@lib/stores/session';
import { describeError } from '@lib/text/errors';
import { SESSION_STATE_LABELS } from '@lib/text/sessions';

export function showStorageProblem({ kind, label, cause }: StorageProblem): void {
  const advice = cause instanceof PeerError ? cause.message : 'Check that this device has free space.';
  showToast(
    kind === 'damaged'
      ? {
          message: `${label} couldn’t be read`,
          detail: 'The damaged copy was set aside. Nothing else is affected.',
          tone: 'warning',
        }
      : { message: `${label} couldn’t be saved`, detail: advice, tone: 'danger' },
  );
}

function showSessionEnd({ plugin, status }: ActiveSession): void {
  playHaptic('error');
  const routeName = navigationRef.getCurrentRoute()?.name;
  const isShownOnScreen = routeName === 'Player' || (routeName === 'Plugins' && status.state === 'failed');
  if (isShownOnScreen) {
    AccessibilityInfo.announceForAccessibility(describeError(status.error));
  } else {
    showToast({ message: `${plugin.name} stopped`, detail: describeError(status.error), tone: 'warning' });
  }
}

function announceSessionState({ plugin, status: { state } }: ActiveSession): void {
  if (state === 'open' || state === 'reconnecting') {
    AccessibilityInfo.announceForAccessibility(`${plugin.name}: ${SESSION_STATE_LABELS[state]}`);
  }
}

/** Tells the user about events that no screen asked for. Returns the function that stops it. */
export function startNotifications(): () => void {
  const unsubscribers = [
    sessionEvents.on('notice', ({ message }) => showToast({ message, tone: 'warning' })),
    useSessionStore.subscribe(({ active }, previous) => {
      if (active?.status.error && active.status.error !== previous.active?.status.error) {
        showSessionEnd(active);
      } else if (active && active.status.state !== previous.active?.status.state) {
        announceSessionState(active);
      }
    }),
    useRecordingsStore.subscribe(({ playbackError }, previous) => {
      if (playbackError !== undefined && playbackError !== previous.playbackError) {
        showToast({
          message: 'Couldn’t play this recording',
          detail: 'Its file may be damaged, or another app has the sound.',
          tone: 'danger',
        });
      }
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
