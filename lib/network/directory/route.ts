import type { DeviceAddress, DeviceInfo, InterfaceKind } from '@lib/api';
import type { SocketAddress } from '@lib/platform/tcp';
import { RollingMedian } from '@lib/util/rollingMedian';

import { HostApi } from '../http/hostApi';
import { classifyLink, type Link, rankLink } from '../link';
import { findInterfaceKind } from '../localLink';
import { createUnreachableError } from '../peerError';
import type { PeerContext } from './peerContext';

/** Ten seconds of pings: two outliers do not move the median. */
export const LATENCY_WINDOW_SIZE = 5;
/** How long an address stays in use after its last answer. It exceeds the time for which a session reconnects. */
const ROUTE_RETENTION_MS = 60_000;
/** Refused keys are tried again after this time, because a handshake that timed out looks like a refusal. */
const REFUSAL_RETRY_MS = 10_000;

/** The answer to `GET /v1/device`. */
export interface ProbeResult {
  info: DeviceInfo;
  roundTripMs: number;
}

export async function probeHost(api: HostApi, timeoutMs: number): Promise<ProbeResult> {
  const startTime = performance.now();
  const info = await api.getDeviceInfo(timeoutMs);
  return { info, roundTripMs: performance.now() - startTime };
}

/** One address of a device. */
export class Route {
  readonly target: SocketAddress;
  readonly api: HostApi;
  readonly probeLatency = new RollingMedian(LATENCY_WINDOW_SIZE);
  /** How the other device classifies its end. */
  remoteKind: InterfaceKind;
  /** The latest probe was answered. */
  isReachable = false;
  isTyped = false;
  /** When every key was refused. It is kept per address, because a refusal is not authenticated. */
  refusalTime: number | undefined;
  /** In `performance.now()` milliseconds. */
  lastAnswerTime = -Infinity;

  constructor(
    private readonly context: PeerContext,
    { address, port, interfaceKind }: DeviceAddress,
  ) {
    this.target = { address, port };
    this.remoteKind = interfaceKind;
    this.api = new HostApi(context.platform.httpTransport, this.target);
  }

  get link(): Link {
    return classifyLink(this.context.localDevice.getInterfaceKind(this.target.address), this.remoteKind);
  }

  /** A lower rank is better. */
  get rank(): number {
    return rankLink(this.link, this.context.preferredLink);
  }

  get hasRecentRefusal(): boolean {
    return this.refusalTime !== undefined && performance.now() - this.refusalTime < REFUSAL_RETRY_MS;
  }

  get hasRecentAnswer(): boolean {
    return performance.now() - this.lastAnswerTime < ROUTE_RETENTION_MS;
  }

  /** False for an address from another network, whose packets would leave through the router. */
  get isOnLocalLink(): boolean {
    return findInterfaceKind(this.context.localDevice.network, this.target.address) !== undefined;
  }

  /** Rejects, and marks the route unreachable, unless the device with `deviceId` answers. */
  async probeDevice(deviceId: string, timeoutMs: number): Promise<ProbeResult> {
    const startTime = performance.now();
    try {
      const result = await probeHost(this.api, timeoutMs);
      if (result.info.id !== deviceId) {
        throw createUnreachableError(`device ${result.info.id} answered instead of ${deviceId}`);
      }
      return result;
    } catch (error) {
      // Probes overlap, so a later one may have been answered already.
      if (this.lastAnswerTime <= startTime) {
        this.isReachable = false;
        this.refusalTime = undefined;
      }
      throw error;
    }
  }
}
