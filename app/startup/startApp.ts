import { showErrorToast } from '@lib/feedback/toast';
import { startDevicesStore } from '@lib/stores/devices';
import { loadFavorites } from '@lib/stores/favorites';
import { startHostingStore } from '@lib/stores/hosting';
import { startMidiStore } from '@lib/stores/midi';
import { startRecorderStore } from '@lib/stores/recorder';
import { startRecordingsStore } from '@lib/stores/recordings';
import { getServices } from '@lib/stores/services';
import { startSessionStore } from '@lib/stores/session';

import type { AppAdapters } from './adapters';
import { startNotifications } from './notifications';
import { startServices } from './startServices';

type StopFunction = () => void | Promise<void>;

/** Starts everything below the screens, and resolves to the function that stops it. A failure leaves nothing running. */
export async function startApp(adapters: AppAdapters): Promise<() => Promise<void>> {
  const stopFunctions: StopFunction[] = [await startServices(adapters)];

  async function stopApp(): Promise<void> {
    for (const stop of stopFunctions.splice(0).reverse()) {
      await stop();
    }
  }

  try {
    await loadFavorites();
    stopFunctions.push(
      startDevicesStore(),
      startHostingStore(),
      startRecordingsStore(),
      startRecorderStore(),
      startMidiStore(),
    );
    stopFunctions.push(await startSessionStore(), startNotifications());
  } catch (error) {
    await stopApp();
    throw error;
  }
  // Not awaited: recovering a long take that was interrupted must not hold up the first screen.
  getServices()
    .recordingLibrary.load()
    .catch((error) => showErrorToast('A recording couldn’t be read', error));
  return stopApp;
}
