import type { TcpSocket, TcpSocketListener } from '@lib/platform/tcp';

/** A socket whose input a test supplies, and whose output it reads. */
export class FakeTcpSocket implements TcpSocket {
  readonly remoteAddress = '127.0.0.1';
  readonly writes: Uint8Array[] = [];
  isClosed = false;
  private listener: TcpSocketListener | undefined;

  receiveData(data: Uint8Array): void {
    this.listener?.onData(data);
  }

  setListener(listener: TcpSocketListener): void {
    this.listener = listener;
  }

  write(data: Uint8Array, onWritten?: () => void): void {
    this.writes.push(data);
    void Promise.resolve().then(onWritten);
  }

  end(): void {
    this.destroy();
  }

  destroy(): void {
    this.isClosed = true;
    void Promise.resolve().then(() => this.listener?.onClose());
  }
}
