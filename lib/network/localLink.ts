import type { InterfaceKind } from '@lib/api';
import type { NetworkState } from '@lib/platform/networkStatus';

import { isInSubnet, isLoopbackAddress } from './addresses';

/** Returns the kind of the interface whose subnet holds `remoteAddress`, or undefined if it is on no local link. */
export function findInterfaceKind(network: NetworkState, remoteAddress: string): InterfaceKind | undefined {
  return isLoopbackAddress(remoteAddress)
    ? 'loopback'
    : network.interfaces.find((subnet) => isInSubnet(remoteAddress, subnet))?.kind;
}
