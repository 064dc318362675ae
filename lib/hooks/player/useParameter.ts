import { useCallback, useSyncExternalStore } from 'react';

import type { Parameter, ParameterAddress } from '@lib/api/types.gen';

import { useEditedSession } from './useEditedSession';
import { scheduleListener } from './useThrottledStore';

/** Returns the parameter with its base value, which modulation does not change. Renders are throttled. */
export function useParameter(address: ParameterAddress | undefined): Parameter | undefined {
  const session = useEditedSession();
  const { instanceId, index } = address ?? {};
  const subscribe = useCallback(
    (listener: () => void) =>
      instanceId === undefined || index === undefined
        ? () => {}
        : session.subscribeToParameter({ instanceId, index }, () => scheduleListener(listener)),
    [session, instanceId, index],
  );
  return useSyncExternalStore(subscribe, () => address && session.getParameter(address));
}
