import { SocketRecorder } from '@/dev/testing/network/socketRecorder';
import { encodeUtf8 } from '@lib/util/utf8';

import { createSocketPair, type SocketPair } from '../loopback/socketPair';
import { ControlClient } from './controlClient';

const sessionId = '71c3d8a5-6b2e-4f90-8d47-e5a1b09c3f68';
const PING = { type: 'ping', body: {} } as const;

let control: SocketPair;
let audio: SocketPair;
let client: ControlClient;

function sendFromHost(message: object): void {
  control.hostSocket.send(encodeUtf8(JSON.stringify(message)));
}

beforeEach(() => {
  jest.useFakeTimers();
  const deliverNow = (deliver: () => void) => deliver();
  control = createSocketPair(deliverNow, deliverNow);
  audio = createSocketPair(deliverNow, deliverNow);
  const connectAudioSocket = async () => audio.playerSocket;
  client = new ControlClient({ socket: control.playerSocket, link: 'wifi', connectAudioSocket });
});

it('reports the loading reply of open, and resolves with the second reply', async () => {
  const onLoading = jest.fn();
  const reply = client.request({ type: 'open', sessionId, body: { pluginId: 'a', sampleRate: 48_000 } }, { onLoading });

  sendFromHost({ type: 'open', id: 1, sessionId, body: { state: 'loading' } });
  sendFromHost({ type: 'open', id: 1, sessionId, body: { state: 'open' } });

  expect(await reply).toEqual({ state: 'open' });
  expect(onLoading).toHaveBeenCalledTimes(1);
});

it.each([
  ['limit_exceeded', () => sendFromHost({ type: 'error', id: 1, body: { code: 'limit_exceeded', message: '' } })],
  ['invalid_message', () => sendFromHost({ type: 'ping', id: 1, body: 5 })],
  ['timeout', () => jest.advanceTimersByTime(15_000)],
  ['connection_closed', () => control.hostSocket.close()],
])('rejects a request with %s', async (code, causeFailure) => {
  const reply = client.request(PING);

  causeFailure();

  await expect(reply).rejects.toMatchObject({ code });
});

it('does not let a message overtake the reply before it', async () => {
  const handledTypes: string[] = [];
  client.subscribe(({ type }) => handledTypes.push(type));
  void client.request(PING).then(() => handledTypes.push('ping'));

  sendFromHost({ ...PING, id: 1 });
  sendFromHost({ type: 'param', id: 0, sessionId, body: { changes: [] } });
  await jest.advanceTimersByTimeAsync(1);

  expect(handledTypes).toEqual(['ping', 'param']);
});

it('reports the error that answers a notification', () => {
  const onMessage = jest.fn();
  client.subscribe(onMessage);

  client.send({ type: 'midi', sessionId, body: { data: [144, 60, 100] } });
  sendFromHost({ type: 'error', id: 1, sessionId, body: { code: 'session_not_found', message: '' } });

  expect(onMessage).toHaveBeenCalledWith(expect.objectContaining({ type: 'error', sessionId }));
});

it('closes its audio sockets with the control socket', async () => {
  const recorder = new SocketRecorder(await client.openAudioSocket(sessionId));

  control.hostSocket.close();

  expect(recorder.closure).toMatchObject({ status: 1001 });
});
