import type { DeviceInfo } from '@lib/api';
import { Host } from '@lib/host/host';
import { encodeUtf8 } from '@lib/util/utf8';

import { LOOPBACK_IDENTITY } from '@/dev/testing/host/loopbackHost';

import type { MessageSocket } from '../messageSocket';
import { ControlServer } from './controlServer';

const DEVICE_INFO: DeviceInfo = {
  ...LOOPBACK_IDENTITY,
  protocolVersion: 1,
  helperPresent: false,
  interfaceKind: 'wifi',
  addresses: [],
  catalogRevision: '',
};

it('does not report a hello whose reply closed the socket', () => {
  let listener!: Parameters<MessageSocket['setListener']>[0];
  const send = jest.fn(() => listener.onClose({ status: 1008, reason: 'the peer does not read' }));
  const socket = { setListener: (next: typeof listener) => (listener = next), send, close: jest.fn() };
  const host = new Host({ deviceId: DEVICE_INFO.id });
  const onHello = jest.fn();
  const options = { socket, host, keyId: 'key', player: LOOPBACK_IDENTITY, getHostInfo: () => DEVICE_INFO, onHello };
  new ControlServer(options).start();

  listener.onMessage(encodeUtf8(JSON.stringify({ type: 'hello', id: 1, body: DEVICE_INFO })));

  expect(send).toHaveBeenCalledTimes(1);
  expect(onHello).not.toHaveBeenCalled();
});
