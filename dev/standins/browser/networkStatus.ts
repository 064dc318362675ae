import { createNanoEvents } from 'nanoevents';

import type { NetworkInterface, NetworkState, NetworkStatus } from '@lib/platform/networkStatus';

import type { RelayClient } from './relayClient';

/** The relay's interfaces, and the browser's own online state, which its developer tools can switch off. */
export function createRelayNetworkStatus(relay: RelayClient): NetworkStatus {
  const events = createNanoEvents<{ change(state: NetworkState): void }>();
  let interfaces: NetworkInterface[] = [];
  const readState = (): NetworkState => ({ isConnected: navigator.onLine, interfaces });
  const reportState = (): void => events.emit('change', readState());

  relay.openChannel({ type: 'watchInterfaces' }, (event) => {
    if (event.type === 'interfaces') {
      interfaces = event.interfaces;
      reportState();
    }
  });
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);

  return {
    getState: async () => readState(),
    subscribe(listener) {
      // The relay may have answered since getState.
      queueMicrotask(reportState);
      return events.on('change', listener);
    },
  };
}
