import { useEffect, useState } from 'react';

import type { Platform } from '@lib/platform/platform';
import { TaskQueue } from '@lib/util/taskQueue';

import type { NetworkAdapter } from './adapters';
import { startApp } from './startApp';

type Startup = { state: 'starting' | 'running' } | { state: 'failed'; error: unknown };

/** Android remounts the app in the same runtime when it recreates the activity, as after a change of the text size. */
const transitions = new TaskQueue();

/** Runs the services and stores for as long as the calling component is mounted. */
export function useStartup(
  platform: Platform,
  network: NetworkAdapter,
): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ state: 'starting' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const pendingStop = transitions
      .runTask(() => startApp({ platform, network }))
      .then(
        (stopApp) => {
          setStartup({ state: 'running' });
          return stopApp;
        },
        (error) => setStartup({ state: 'failed', error }),
      );
    return () => void transitions.runTask(() => pendingStop.then((stopApp) => stopApp?.()));
  }, [platform, network, attemptCount]);

  function retryStartup(): void {
    setStartup({ state: 'starting' });
    setAttemptCount(attemptCount + 1);
  }

  return { startup, retryStartup };
}
