import type { TcpSocket } from '@lib/platform/tcp';

/** How long the last writes may take. On a dead link they never finish. */
const LINGER_MS = 2000;

/** Closes the socket after its pending writes, and discards whatever still arrives. */
export function shutDownSocket(socket: TcpSocket): void {
  const timer = setTimeout(() => socket.destroy(), LINGER_MS);
  socket.setListener({ onData: () => undefined, onClose: () => clearTimeout(timer) });
  socket.end();
}
