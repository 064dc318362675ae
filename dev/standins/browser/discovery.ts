import type { Discovery } from '@lib/platform/discovery';

import type { RelayClient } from './relayClient';

export function createRelayDiscovery(relay: RelayClient): Discovery {
  return {
    browse(listener) {
      const channelId = relay.openChannel({ type: 'browse' }, (event) => {
        if (event.type === 'resolved') {
          listener.onResolved(event.service);
        } else if (event.type === 'removed') {
          listener.onRemoved(event.name);
        }
      });
      return () => relay.closeChannel(channelId);
    },
    async announce(announcement) {
      const channelId = relay.openChannel({ type: 'announce', ...announcement }, () => undefined);
      return async () => relay.closeChannel(channelId);
    },
    checkAccess: async () => 'granted',
  };
}
