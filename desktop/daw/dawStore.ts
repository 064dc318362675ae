import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import { navigationRef } from '@lib/navigation/routes';
import { isSameJson } from '@lib/util/equality';

import type { DawInstance } from '../api/daw';
import { getLocalServer } from '../windowStore';
import { DawClient } from './dawClient';

const POLL_INTERVAL_MS = 400;

interface DawState {
  /** Undefined until the first answer. */
  instances: DawInstance[] | undefined;
  /** The instance that the DAW screens show. */
  selectedId: string | undefined;
}

export const useDawStore = create<DawState>(() => ({ instances: undefined, selectedId: undefined }));

let observerCount = 0;
let pollTimer: ReturnType<typeof setInterval> | undefined;

export function getDawClient(): DawClient {
  return new DawClient(getLocalServer().client);
}

/** Keeps the previous list after a failure, because the window itself reports a lost server. */
export async function refreshDawInstances(): Promise<void> {
  const instances = await getDawClient()
    .listInstances()
    .catch(() => undefined);
  if (instances && !isSameJson(instances, useDawStore.getState().instances)) {
    useDawStore.setState({ instances });
  }
}

/** Keeps the list current while the calling component is mounted. */
export function useDawInstances(): DawInstance[] | undefined {
  useEffect(() => {
    if (observerCount++ === 0) {
      void refreshDawInstances();
      pollTimer = setInterval(() => void refreshDawInstances(), POLL_INTERVAL_MS);
    }
    return () => {
      if (--observerCount === 0) {
        clearInterval(pollTimer);
      }
    };
  }, []);
  return useDawStore((state) => state.instances);
}

export function findSelectedInstance({ instances, selectedId }: DawState): DawInstance | undefined {
  return instances?.find(({ id }) => id === selectedId);
}

export function showDawScreen(name: 'DawInstance' | 'DawPicker', selectedId: string): void {
  useDawStore.setState({ selectedId });
  navigationRef.dispatch(CommonActions.navigate(name));
}
