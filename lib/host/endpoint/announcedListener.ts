import { PROTOCOL_VERSION } from '@lib/constants/protocol';
import { getServiceName, type LocalDevice } from '@lib/network/localDevice';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';
import type { TcpServer, TcpSocket } from '@lib/platform/tcp';
import { getErrorMessage, ignoreError } from '@lib/util/errors';
import { sleep } from '@lib/util/sleep';
import { TaskQueue } from '@lib/util/taskQueue';

/** A phone closes a listening socket asynchronously, and does not report when the port is free. */
const PORT_RELEASE_DELAY_MS = 200;

interface AnnouncedListenerOptions {
  platform: Pick<NetworkPlatform, 'tcp' | 'discovery'>;
  localDevice: LocalDevice;
  preferredPort: number;
  onConnection(socket: TcpSocket): void;
  /** `error` or the device's port changed. */
  onChange(): void;
}

/** A listening socket and its DNS-SD announcement. Its operations run one after another, and never reject. */
export class AnnouncedListener {
  error: string | undefined;
  private preferredPort: number;
  private server: TcpServer | undefined;
  private withdrawAnnouncement: (() => Promise<void>) | undefined;
  private readonly operations = new TaskQueue();

  constructor(private readonly options: AnnouncedListenerOptions) {
    this.preferredPort = options.preferredPort;
  }

  restart(): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.releaseResources();
      await this.startListening();
    });
  }

  stop(): Promise<void> {
    return this.enqueueOperation(() => this.releaseResources());
  }

  private enqueueOperation(runOperation: () => Promise<void>): Promise<void> {
    return this.operations.runTask(async () => {
      this.error = await runOperation().then(() => undefined, getErrorMessage);
      this.reportChange();
    });
  }

  private async startListening(): Promise<void> {
    const { platform, localDevice } = this.options;
    this.server = await this.openServer();
    // Paired players remember the port, so it stays the same across restarts.
    this.preferredPort = this.server.port;
    this.reportChange();

    const { id } = localDevice.identity;
    this.withdrawAnnouncement = await platform.discovery.announce({
      name: getServiceName(id),
      port: this.server.port,
      txt: { id, version: String(PROTOCOL_VERSION) },
    });
  }

  private async openServer(): Promise<TcpServer> {
    const { platform, onConnection } = this.options;
    try {
      return await platform.tcp.listen(this.preferredPort, onConnection);
    } catch {
      await sleep(PORT_RELEASE_DELAY_MS);
    }
    // Another app may hold the port. The announcement carries whichever port is in use.
    return platform.tcp.listen(this.preferredPort, onConnection).catch(() => platform.tcp.listen(0, onConnection));
  }

  private async releaseResources(): Promise<void> {
    // The system may have withdrawn the announcement already, while the app was suspended.
    await this.withdrawAnnouncement?.().catch(ignoreError);
    this.withdrawAnnouncement = undefined;
    this.server?.close();
    this.server = undefined;
  }

  private reportChange(): void {
    this.options.localDevice.port = this.server?.port;
    this.options.onChange();
  }
}
