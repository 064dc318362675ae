/** Runs the library's own JavaScript on a fake of its native module. */

import { DeviceEventEmitter, NativeModules } from 'react-native';

import type { TcpSocket } from '../tcp';
import { phoneTcp } from './tcp';

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
}));
jest.mock('react-native-tcp-socket', () => {
  const methodNames = 'connect write end destroy listen close setNoDelay addListener removeListeners'.split(' ');
  const methods = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
  jest.requireActual('react-native').NativeModules.TcpSockets = methods;
  return jest.requireActual('react-native-tcp-socket');
});

const native: Record<string, jest.Mock> = NativeModules.TcpSockets;
const TARGET = { address: '127.0.0.1', port: 24816 };
const connection = { localAddress: '127.0.0.1', localPort: 5000, remoteAddress: '127.0.0.1' };

async function connectSocket() {
  const pendingSocket = phoneTcp.connect(TARGET, 500);
  const [id] = native.connect.mock.lastCall;
  DeviceEventEmitter.emit('connect', { id, connection });
  const socket = await pendingSocket;
  const listener = { onData: jest.fn(), onClose: jest.fn() };
  socket.setListener(listener);
  return { id, socket, listener };
}

async function startServer(onConnection: (socket: TcpSocket) => void) {
  const pendingServer = phoneTcp.listen(0, onConnection);
  const [id] = native.listen.mock.lastCall;
  DeviceEventEmitter.emit('listening', { id, connection });
  return { id, server: await pendingServer };
}

beforeEach(() => jest.clearAllMocks());

it('connects with TCP_NODELAY and a timeout of whole seconds', async () => {
  const { id } = await connectSocket();

  expect(native.connect.mock.lastCall[3]).toMatchObject({ connectTimeout: 1000 });
  expect(native.setNoDelay).toHaveBeenCalledWith(id, true);
});

it('rejects a refused connection', async () => {
  const pendingSocket = phoneTcp.connect(TARGET, 500);

  DeviceEventEmitter.emit('error', { id: native.connect.mock.lastCall[0], error: 'Connection refused' });

  await expect(pendingSocket).rejects.toThrow('Connection refused');
});

it('passes bytes in both directions', async () => {
  const { id, socket, listener } = await connectSocket();

  socket.write(Uint8Array.of(1, 2, 3));
  DeviceEventEmitter.emit('data', { id, data: 'BAU=' });

  expect(native.write).toHaveBeenCalledWith(id, 'AQID', 0);
  expect([...listener.onData.mock.lastCall[0]]).toEqual([4, 5]);
});

it('ends only after the pending write', async () => {
  const { id, socket } = await connectSocket();
  socket.write(Uint8Array.of(1));

  socket.end();
  expect(native.end).not.toHaveBeenCalled();

  DeviceEventEmitter.emit('written', { id, msgId: 0 });
  expect(native.end).toHaveBeenCalledWith(id);
});

it.each(['end', 'error'])('reports one closure and stops writing after a native %s', async (eventName) => {
  const { id, socket, listener } = await connectSocket();

  DeviceEventEmitter.emit(eventName, { id, error: 'Broken pipe' });
  socket.write(Uint8Array.of(1));
  DeviceEventEmitter.emit('close', { id });
  await new Promise<void>(queueMicrotask);

  expect(native.write).not.toHaveBeenCalled();
  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

it('accepts sockets with TCP_NODELAY on the port that the system chose', async () => {
  const onConnection = jest.fn();
  const { id, server } = await startServer(onConnection);

  DeviceEventEmitter.emit('connection', { id, info: { id: -1, connection } });

  expect(server.port).toBe(5000);
  expect(onConnection).toHaveBeenCalledWith(expect.objectContaining({ remoteAddress: '127.0.0.1' }));
  expect(native.setNoDelay).toHaveBeenCalledWith(-1, true);
});

it('does not close a failed server a second time', async () => {
  const { id, server } = await startServer(jest.fn());
  DeviceEventEmitter.emit('error', { id, error: 'Socket closed' });

  server.close();

  expect(native.close).toHaveBeenCalledTimes(1);
});
