import { type ReactElement, type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';

import type { Instance } from '@lib/api/types.gen';
import { Spinner } from '@lib/components/Spinner';
import { useEditedSession } from '@lib/hooks/player/useEditedSession';
import { WindowStream } from '@lib/player/window/windowStream';

import { PaneMessage } from '../PaneMessage';
import { WindowCanvas } from './WindowCanvas';
import { WindowUnavailable } from './WindowUnavailable';

interface StreamedWindowProps {
  instance: Instance;
  isScrollMode: boolean;
  /** Shown under the picture. */
  footer?: ReactNode;
  onShowParameters: () => void;
}

/** The host streams only while this is mounted and visible. */
export function StreamedWindow({
  instance,
  isScrollMode,
  footer,
  onShowParameters,
}: StreamedWindowProps): ReactElement {
  const session = useEditedSession();
  const stream = useMemo(() => new WindowStream(session, instance.instanceId), [session, instance.instanceId]);
  const pendingState = useSyncExternalStore(stream.subscribe, () => {
    const state = stream.getState();
    return state.phase === 'streaming' ? undefined : state;
  });

  useEffect(() => {
    stream.start();
    return () => stream.stop();
  }, [stream]);

  if (pendingState === undefined) {
    return (
      <>
        <WindowCanvas stream={stream} pluginName={instance.name} isScrollMode={isScrollMode} />
        {footer}
      </>
    );
  }
  if (pendingState.phase === 'failed') {
    return (
      <WindowUnavailable
        reason={pendingState.reason}
        onRetry={() => stream.start()}
        onShowParameters={onShowParameters}
      />
    );
  }
  return <PaneMessage illustration={<Spinner size="large" />} title="Opening the window…" />;
}
