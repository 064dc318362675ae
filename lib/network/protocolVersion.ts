import { describeVersionMismatch } from '@lib/text/devices';

import type { Device } from './peer';
import { PeerError } from './peerError';

/** Throws `incompatible_version`, with a message that tells the user which device to update. */
export function checkProtocolVersion(device: Device): void {
  const mismatch = describeVersionMismatch(device);
  if (mismatch !== undefined) {
    throw new PeerError('incompatible_version', `${mismatch} to connect.`);
  }
}
