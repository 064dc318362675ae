import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import type { Instance } from '@lib/api/types.gen';
import type { EditedSession } from '@lib/player/editedSession';
import { useSessionStore } from '@lib/stores/session';

/** Makes the parameter, preset and window components edit another session than the active one. */
export const EditedSessionContext = createContext<EditedSession | undefined>(undefined);

export function useEditedSession(): EditedSession {
  const providedSession = use(EditedSessionContext);
  return useSessionStore(({ active }) => {
    const session = providedSession ?? active?.session;
    if (session === undefined) {
      throw new Error('useEditedSession() was called without a provided or an active session');
    }
    return session;
  });
}

export function useEditedInstance(instanceId: number): Instance | undefined {
  const session = useEditedSession();
  const subscribe = useCallback((listener: () => void) => session.on('status', listener), [session]);
  return useSyncExternalStore(subscribe, () =>
    session.getStatus().instances.find((instance) => instance.instanceId === instanceId),
  );
}
