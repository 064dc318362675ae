import { RollingMedian } from '@lib/util/rollingMedian';

import type { PeerConnection } from '../peerConnection';
import { LATENCY_WINDOW_SIZE } from './route';

/** A regular ping may be slow because a phone dozes. After a stall was reported, the link is known to be busy. */
const REGULAR_STALL_TIMEOUT_MS = 1000;
const REPORTED_STALL_TIMEOUT_MS = 150;
/** The period after an outage in which a stall report means that only the control socket has recovered. */
const AUDIO_RECOVERY_PERIOD_MS = { start: 200, end: 1200 };

export interface ConnectionMonitorListener {
  onAnswer(): void;
  onStall(): void;
}

/** Pings one connection, to measure its latency and to tell whether it has stalled. */
export class ConnectionMonitor {
  readonly latency = new RollingMedian(LATENCY_WINDOW_SIZE);
  private isPingOverdue = false;
  private isAudioStalled = false;
  private outageEndTime = -Infinity;

  constructor(
    private readonly connection: PeerConnection,
    private readonly listener: ConnectionMonitorListener,
  ) {}

  get isStalled(): boolean {
    return this.isPingOverdue || this.isAudioStalled;
  }

  async sendPing(stallTimeoutMs: number = REGULAR_STALL_TIMEOUT_MS): Promise<void> {
    const startTime = performance.now();
    const stallTimer = setTimeout(() => {
      this.isPingOverdue = true;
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
    const roundTripMs = performance.now() - startTime;
    if (roundTripMs >= REGULAR_STALL_TIMEOUT_MS) {
      this.outageEndTime = performance.now();
    }
    this.isPingOverdue = false;
    this.latency.addSample(roundTripMs);
    this.listener.onAnswer();
  }

  /** Decides whether unanswered render requests are the connection's fault. */
  handleStallReport(): void {
    const timeSinceOutageMs = performance.now() - this.outageEndTime;
    if (timeSinceOutageMs >= AUDIO_RECOVERY_PERIOD_MS.start && timeSinceOutageMs <= AUDIO_RECOVERY_PERIOD_MS.end) {
      // Each socket has its own retransmission timer, and the audio socket's may not expire for seconds.
      this.isAudioStalled = true;
      this.listener.onStall();
    } else if (!this.isStalled) {
      void this.sendPing(REPORTED_STALL_TIMEOUT_MS);
    }
  }
}
