import { RollingMedian } from '@lib/util/rollingMedian';

import type { PeerConnection } from '../peerConnection';
import { LATENCY_WINDOW_SIZE } from './route';

export interface ConnectionMonitorListener {
  onAnswer(): void;
  onStall(): void;
}

/** Pings one connection, to measure its latency and to tell whether it has stalled. */
export class ConnectionMonitor {
  readonly latency = new RollingMedian(LATENCY_WINDOW_SIZE);
  /** A ping is overdue. */
  isStalled = false;

  constructor(
    private readonly connection: PeerConnection,
    private readonly listener: ConnectionMonitorListener,
  ) {}

  async sendPing(stallTimeoutMs: number): Promise<void> {
    const startTime = performance.now();
    const stallTimer = setTimeout(() => {
      this.isStalled = true;
      this.listener.onStall();
    }, stallTimeoutMs);
    try {
      await this.connection.request({ type: 'ping', body: {} });
    } catch {
      // The peer counts missed pings, and sees a closed connection by itself.
      return;
    } finally {
      clearTimeout(stallTimer);
    }
    this.isStalled = false;
    this.latency.addSample(performance.now() - startTime);
    this.listener.onAnswer();
  }
}
