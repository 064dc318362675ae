import type { InterfaceKind } from '@lib/api';
import type { NetworkState } from '@lib/platform/networkStatus';

import { isInSubnet, isLoopbackAddress, isPrivateAddress } from './addresses';

/** Returns the kind of the listed interface whose subnet holds `remoteAddress`. */
export function findListedInterfaceKind(network: NetworkState, remoteAddress: string): InterfaceKind | undefined {
  return isLoopbackAddress(remoteAddress)
    ? 'loopback'
    : network.interfaces.find((subnet) => isInSubnet(remoteAddress, subnet))?.kind;
}

/**
 * Returns the kind of the interface that leads to `remoteAddress`, or undefined if it cannot be on a local link.
 * A phone does not list its tether, so there any other private address may be behind it.
 */
export function findInterfaceKind(network: NetworkState, remoteAddress: string): InterfaceKind | undefined {
  return (
    findListedInterfaceKind(network, remoteAddress) ??
    (isPrivateAddress(remoteAddress) ? network.unlistedInterfaceKind : undefined)
  );
}
