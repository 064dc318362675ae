import { randomUUID } from 'node:crypto';

import { decodeHostMessage, sendControlMessage } from '@lib/network/control/controlMessages';
import { CloseStatus } from '@lib/network/messageSocket';
import { encodeUtf8 } from '@lib/util/utf8';

import { SocketRecorder } from '@/dev/testing/network/socketRecorder';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';

const PING_TEXT = '{"type":"ping","id":9,"body":{}}';
const MAX_AUDIO_MESSAGE_BYTES = 256 * 1024;

export function defineSocketTests(fixture: Fixture): void {
  /** Sends each text after a `hello`, and returns the replies to the texts. */
  async function exchangeTexts(texts: string[]): Promise<unknown[]> {
    const socket = await fixture.player.openControlSocket();
    const recorder = new SocketRecorder(socket);
    sendControlMessage(socket, { type: 'hello', id: 1, body: fixture.player.getDeviceInfo() });
    await recorder.waitForMessages(1);
    for (const text of texts) {
      socket.send(encodeUtf8(text));
      await recorder.waitForMessages(recorder.messages.length + 1);
    }
    return recorder.messages.slice(1).map(decodeHostMessage);
  }

  it('refuses an unknown key id', async () => {
    const socket = fixture.player.openWebSocket(`/v1/control?keyId=${randomUUID()}`);
    await expect(socket).rejects.toMatchObject(matchError('not_paired'));
  });

  it('closes a handshake with the wrong key with status 1008', async () => {
    await expect(fixture.player.openControlSocket(new Uint8Array(32))).rejects.toThrow('status 1008');
  });

  it('closes a control socket whose first message is not hello', async () => {
    const socket = await fixture.player.openControlSocket();
    socket.send(encodeUtf8(PING_TEXT));
    expect((await new SocketRecorder(socket).waitForClosure()).status).toBe(CloseStatus.policyViolation);
  });

  it('answers hello with its identity', async () => {
    const reply = await fixture.connection.request({ type: 'hello', body: fixture.player.getDeviceInfo() });
    expect(reply.id).toBe(fixture.host.deviceId);
  });

  it('answers list with the catalog that HTTP serves', async () => {
    const reply = await fixture.connection.request({ type: 'list', body: {} });
    expect(reply).toEqual(await fixture.player.route.api.listPlugins());
  });

  it.each([
    ['text that is not JSON', '{"type":', 0],
    ['JSON that is not an object', '[]', 0],
    ['an unknown type', '{"type":"teleport","id":5,"body":{}}', 5],
    ['a missing session id', '{"type":"close","id":6,"body":{}}', 6],
  ])('answers %s with invalid_message and keeps the socket open', async (_, text, id) => {
    expect(await exchangeTexts([text, PING_TEXT])).toMatchObject([
      { type: 'error', id, body: matchError('invalid_message') },
      { type: 'ping', id: 9 },
    ]);
  });

  it('rejects a number that overflows to infinity by the name of its field', async () => {
    const body = '{"changes":[{"instanceId":0,"index":0,"value":1e999}]}';
    const text = `{"type":"param","id":7,"sessionId":"${randomUUID()}","body":${body}}`;
    expect(await exchangeTexts([text])).toMatchObject([{ id: 7, body: matchError('invalid_message', /value/) }]);
  });

  it('reassembles a fragmented message', async () => {
    expect(await exchangeTexts([PING_TEXT.padStart(100_000)])).toMatchObject([{ type: 'ping', id: 9 }]);
  });

  it('refuses an audio socket for an unknown session', async () => {
    await expect(fixture.connection.openAudioSocket(randomUUID())).rejects.toMatchObject(
      matchError('session_not_found'),
    );
  });

  it('closes an audio socket with status 1007 after a malformed message', async () => {
    const session = await fixture.openSession();
    session.audioSocket.send(Uint8Array.of(1, 2, 3));
    expect((await session.audioClosure).status).toBe(CloseStatus.invalidPayload);
  });

  it('closes an audio socket with status 1009 after an oversized message', async () => {
    const session = await fixture.openSession();
    session.audioSocket.send(new Uint8Array(MAX_AUDIO_MESSAGE_BYTES + 1));
    expect((await session.audioClosure).status).toBe(CloseStatus.messageTooBig);
  });
}
