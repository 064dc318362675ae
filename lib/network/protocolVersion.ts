import { PROTOCOL_VERSION } from '@lib/constants/protocol';

import type { Device } from './peer';
import { PeerError } from './peerError';

/** Throws `incompatible_version`, with a message that tells the user which device to update. */
export function checkProtocolVersion({ name, protocolVersion }: Pick<Device, 'name' | 'protocolVersion'>): void {
  if (protocolVersion !== PROTOCOL_VERSION) {
    const outdatedDevice = protocolVersion < PROTOCOL_VERSION ? name : 'this device';
    throw new PeerError('incompatible_version', `Update Plughop on ${outdatedDevice} to connect.`);
  }
}
