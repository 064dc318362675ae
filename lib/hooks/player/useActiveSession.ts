import type { Instance } from '@lib/api/types.gen';
import type { SessionControls } from '@lib/player/controls/sessionControls';
import { usePlayerViewStore } from '@lib/stores/playerView';
import { type ActiveSession, useSessionStore } from '@lib/stores/session';

/** Selects from the active session, in a component that is mounted only while there is one. */
export function useActiveSession<Selection>(select: (active: ActiveSession) => Selection): Selection {
  return useSessionStore(({ active }) => {
    if (active === undefined) {
      throw new Error('useActiveSession() was called without an active session');
    }
    return select(active);
  });
}

export function useSessionControls(): SessionControls {
  return useActiveSession((active) => active.controls);
}

export function useInstance(instanceId: number): Instance | undefined {
  return useActiveSession(({ status }) => status.instances.find((instance) => instance.instanceId === instanceId));
}

/** Returns the instance that the Parameters and Window panes show: the instrument, once a chosen effect is removed. */
export function useSelectedInstance(): Instance {
  const instrument = useActiveSession(({ status }) => status.instances[0]);
  return useInstance(usePlayerViewStore((view) => view.instanceId)) ?? instrument;
}
