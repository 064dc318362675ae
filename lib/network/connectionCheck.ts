import { describeError } from '@lib/text/errors';
import { UserFacingError } from '@lib/util/errors';

import type { Link } from './link';
import type { DeviceStatus, Peer } from './peer';
import { CHECK_STEP_NAMES, type CheckStep, type CheckStepName, type PeerDirectory } from './peerDirectory';
import { isPeerError } from './peerError';

/** Several times what discovery and a ping take on a busy network. */
const STEP_TIMEOUT_MS = 3000;
const STATUS_ORDER: DeviceStatus[] = ['connected', 'found', 'lost'];
const LINK_PHRASES: Record<Link, string> = { cable: 'by cable', wifi: 'over Wi-Fi', loopback: 'on this device' };
const STEP_TITLES: Record<CheckStepName, string> = {
  permission: 'Local network access',
  network: 'Wi-Fi or cable',
  discovery: 'Finding a device',
  response: 'Reaching the device',
  pairing: 'Pairing',
  connection: 'Encrypted connection',
};

/** Each step returns what it found, or throws a UserFacingError that tells the user what to do. */
class ConnectionCheck {
  readonly steps: Record<CheckStepName, () => string | Promise<string>> = {
    permission: () => this.checkPermission(),
    network: () => this.checkNetwork(),
    discovery: () => `Found ${this.requirePeer().getDevice().name}.`,
    response: () => this.checkResponse(),
    pairing: () => this.checkPairing(),
    connection: () => this.checkEncryptedPing(),
  };
  private peer: Peer | undefined;

  constructor(
    private readonly directory: PeerDirectory,
    private readonly deviceId: string | undefined,
  ) {}

  private async checkPermission(): Promise<string> {
    await this.directory.refresh();
    if (this.directory.getState().localNetworkAccess === 'denied') {
      throw new UserFacingError('Allow Plughop to use the local network in the system settings.');
    }
    return 'Plughop may use the local network.';
  }

  private async checkNetwork(): Promise<string> {
    // A device that answers also counts as being online.
    await this.waitForPeer();
    this.peer = this.selectPeer();
    if (this.directory.getState().isOffline) {
      throw new UserFacingError('Join the same Wi-Fi as your other device, or connect a cable.');
    }
    return 'This device is on a network.';
  }

  private async checkResponse(): Promise<string> {
    const peer = this.requirePeer();
    const error: unknown = await peer.connect().catch((reason: unknown) => reason);
    const { name, address, port } = peer.getDevice();
    if (isPeerError(error, 'unreachable') || isPeerError(error, 'forbidden')) {
      throw new UserFacingError(
        `No answer from ${name}. Check that Plughop is open there, on the same network, and that its firewall allows port ${port}.`,
      );
    }
    if (isPeerError(error, 'incompatible_version')) {
      throw error;
    }
    return `${name} answers at ${address}.`;
  }

  private checkPairing(): string {
    const { name, isPaired } = this.requirePeer().getDevice();
    if (!isPaired) {
      throw new UserFacingError(`Open one of the plugins on ${name}, then type the code that it shows.`);
    }
    return `Paired with ${name}.`;
  }

  private async checkEncryptedPing(): Promise<string> {
    const connection = await this.requirePeer().connect();
    const startTime = performance.now();
    await connection.request({ type: 'ping', body: {} }, { timeoutMs: STEP_TIMEOUT_MS });
    return `Connected ${LINK_PHRASES[connection.link]}, ${Math.ceil(performance.now() - startTime)} ms.`;
  }

  private requirePeer(): Peer {
    if (!this.peer) {
      throw new UserFacingError(
        'Open Plughop on your other device. If it is open, your network hides it: add it by address.',
      );
    }
    return this.peer;
  }

  private selectPeer(): Peer | undefined {
    const { peers } = this.directory.getState();
    return this.deviceId === undefined
      ? STATUS_ORDER.flatMap((status) => peers.filter((peer) => peer.getDevice().status === status))[0]
      : this.directory.getPeer(this.deviceId);
  }

  /** Resolves once the selected peer has answered, or after the timeout. */
  private waitForPeer(): Promise<void> {
    return new Promise((resolve) => {
      const finishWait = (): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      };
      const checkPeer = (): void => {
        if ((this.selectPeer()?.getDevice().status ?? 'lost') !== 'lost') {
          finishWait();
        }
      };
      const timer = setTimeout(finishWait, STEP_TIMEOUT_MS);
      const unsubscribe = this.directory.subscribe(checkPeer);
      checkPeer();
    });
  }
}

/** Implements `PeerDirectory.checkConnection` on the directory's other methods. */
export async function runConnectionCheck(
  directory: PeerDirectory,
  onProgress: (steps: CheckStep[]) => void,
  deviceId?: string,
): Promise<CheckStep[]> {
  const check = new ConnectionCheck(directory, deviceId);
  let steps = CHECK_STEP_NAMES.map((name): CheckStep => ({ name, title: STEP_TITLES[name], status: 'pending' }));
  const updateStep = (name: CheckStepName, status: CheckStep['status'], detail?: string): void => {
    steps = steps.map((step) => (step.name === name ? { ...step, status, detail } : step));
    onProgress(steps);
  };

  for (const name of CHECK_STEP_NAMES) {
    if (steps.some((step) => step.status === 'failed')) {
      updateStep(name, 'skipped');
      continue;
    }
    updateStep(name, 'running');
    try {
      updateStep(name, 'passed', await check.steps[name]());
    } catch (error) {
      updateStep(name, 'failed', describeError(error));
    }
  }
  return steps;
}
