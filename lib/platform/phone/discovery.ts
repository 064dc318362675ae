import { Platform } from 'react-native';
import Zeroconf, { ImplType } from 'react-native-zeroconf';

import { sleep } from '@lib/util/sleep';

import { type Discovery, SERVICE_TYPE } from '../discovery';

const SERVICE = { type: SERVICE_TYPE, protocol: 'tcp' };
const RESCAN_DELAY_MS = 2000;
const CONFIRMATION_TIMEOUT_MS = 2000;
const ANDROID_14_API_LEVEL = 34;

/** Before Android 14 the system resolves a service to one address, which may be an IPv6 one. */
function isSystemResolverLimited(): boolean {
  return Platform.OS === 'android' && Platform.Version < ANDROID_14_API_LEVEL;
}

/** Without a network or its permission, the system may confirm an announcement only once it has both. */
async function waitForConfirmation(operation: Promise<unknown>): Promise<void> {
  await Promise.race([operation, sleep(CONFIRMATION_TIMEOUT_MS)]);
}

/** The library keeps one scan per instance, so this Discovery supports one browse at a time. */
export function createPhoneDiscovery(): Discovery {
  const zeroconf = new Zeroconf();
  let implType: ImplType = ImplType.NSD;
  let hasRequestedAccess = false;
  return {
    browse(listener) {
      let rescanTimer: ReturnType<typeof setTimeout> | undefined;
      const startScan = (): void => {
        rescanTimer = undefined;
        zeroconf.scan({ ...SERVICE, implType });
      };
      const subscriptions = [
        zeroconf.subscribe('resolved', ({ name, port, ipv4 }) => {
          listener.onResolved({ name, port, addresses: ipv4 });
          if (ipv4.length === 0 && implType === ImplType.NSD && isSystemResolverLimited()) {
            // The library's embedded resolver reports both address families.
            implType = ImplType.DNSSD;
            clearTimeout(rescanTimer);
            startScan();
          }
        }),
        zeroconf.subscribe('remove', (name) => listener.onRemoved(name)),
        // The library repeats neither a failed scan nor a resolve that timed out. A new scan replaces the previous one.
        zeroconf.subscribe('error', () => (rescanTimer ??= setTimeout(startScan, RESCAN_DELAY_MS))),
      ];
      startScan();
      return () => {
        clearTimeout(rescanTimer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
        zeroconf.stop();
      };
    },
    async announce(announcement) {
      const publication = zeroconf.publishService({ ...SERVICE, ...announcement });
      await waitForConfirmation(publication);
      // The system changes the name if it is taken, as by this device's own stale record.
      return () => waitForConfirmation(publication.then(({ name }) => zeroconf.unpublishService(name)));
    },
    checkAccess() {
      // Android's prompt sends the app to the background, and each return from there checks again.
      const request = !hasRequestedAccess;
      hasRequestedAccess = true;
      return zeroconf.checkLocalNetworkAccess({ ...SERVICE, request });
    },
  };
}
