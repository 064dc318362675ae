import type { DeviceAddress, DeviceKind } from '@lib/api';
import { DEFAULT_PORT, PROTOCOL_VERSION } from '@lib/constants/protocol';
import type { Device } from '@lib/network/peer';

export const DEVICE_KIND_LABELS: Record<DeviceKind, string> = { desktop: 'Desktop', tablet: 'Tablet', phone: 'Phone' };

/** Returns the address as the user would type it. */
export function formatAddress({ address, port }: DeviceAddress): string {
  return port === DEFAULT_PORT ? address : `${address}:${port}`;
}

/** Returns which side needs an update, or undefined if the two versions work together. */
export function describeVersionMismatch({ name, protocolVersion }: Device): string | undefined {
  if (protocolVersion === PROTOCOL_VERSION) {
    return undefined;
  }
  return `Update Plughop on ${protocolVersion < PROTOCOL_VERSION ? name : 'this device'}`;
}
