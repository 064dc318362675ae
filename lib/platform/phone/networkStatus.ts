import NetInfo from '@react-native-community/netinfo';
import { createNanoEvents } from 'nanoevents';

import { TaskQueue } from '@lib/util/taskQueue';

import type { NetworkState, NetworkStatus } from '../networkStatus';
import { prepareInterfaces } from './networkInterfaces';

/** NetInfo reports neither a tether nor a move to another Wi-Fi. */
export const POLL_INTERVAL_MS = 1000;

export function createPhoneNetworkStatus(): NetworkStatus {
  const events = createNanoEvents<{ update(state: NetworkState): void }>();
  const updates = new TaskQueue();
  let state: NetworkState = { isConnected: false, interfaces: [] };

  function updateState(): Promise<NetworkState> {
    return updates.runTask(async () => {
      // Android throws if an interface disappears while it is listed.
      const interfaces = await prepareInterfaces().catch(() => state.interfaces);
      state = { isConnected: interfaces.length > 0, interfaces };
      events.emit('update', state);
      return state;
    });
  }

  // By default the library polls a Google server, and no traffic may leave the local link.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(() => void updateState());
  setInterval(() => void updateState(), POLL_INTERVAL_MS);
  return { getState: updateState, subscribe: (listener) => events.on('update', listener) };
}
