import { playHaptic } from '@lib/feedback/haptics';
import { showToast } from '@lib/feedback/toast';
import { navigationRef } from '@lib/navigation/routes';
import type { StorageProblem } from '@lib/storage/recordStore';
import { useRecordingsStore } from '@lib/stores/recordings';
import { sessionEvents, useSessionStore, type ActiveSession } from '@lib/stores/session';

export function showStorageProblem({ kind, label }: StorageProblem): void {
  showToast(
    kind === 'damaged'
      ? {
          message: `${label} couldn’t be read`,
          detail: 'The damaged copy was set aside. Nothing else is affected.',
          tone: 'warning',
        }
      : { message: `${label} couldn’t be saved`, detail: 'Check that this device has free space.', tone: 'danger' },
  );
}

function showSessionEnd({ plugin, status }: ActiveSession): void {
  playHaptic('error');
  const routeName = navigationRef.getCurrentRoute()?.name;
  const isShownOnScreen = routeName === 'Player' || (routeName === 'Plugins' && status.state === 'failed');
  if (!isShownOnScreen) {
    showToast({ message: `${plugin.name} stopped`, detail: status.error?.message, tone: 'warning' });
  }
}

/** Tells the user about events that no screen asked for. Returns the function that stops it. */
export function startNotifications(): () => void {
  const unsubscribers = [
    sessionEvents.on('notice', ({ message }) => showToast({ message, tone: 'warning' })),
    useSessionStore.subscribe(({ active }, previous) => {
      if (active?.status.error && active.status.error !== previous.active?.status.error) {
        showSessionEnd(active);
      }
    }),
    useRecordingsStore.subscribe(({ playbackError }, previous) => {
      if (playbackError !== undefined && playbackError !== previous.playbackError) {
        showToast({ message: playbackError, tone: 'danger' });
      }
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
