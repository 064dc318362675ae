import { randomUUID } from 'node:crypto';

import { MAX_CONTROL_SOCKET_COUNT } from '@lib/constants/protocol';
import { decodeHostMessage, sendControlMessage } from '@lib/network/control/controlMessages';
import { CloseStatus } from '@lib/network/messageSocket';
import { NoiseHandshake } from '@lib/network/security/noise';
import type { SecureSocket } from '@lib/network/security/secureSocket';
import type { TcpSocket } from '@lib/platform/tcp';
import type { SessionState } from '@lib/player/playerSession';
import { encodeUtf8 } from '@lib/util/utf8';

import { PairedPlayer } from '@/dev/harness/pairedPlayer';
import { nodeCrypto } from '@/dev/standins/node/crypto';
import { measureRms } from '@/dev/testing/audioAnalysis';
import { SocketRecorder } from '@/dev/testing/network/socketRecorder';
import { TestSession } from '@/dev/testing/testSession';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';
import { AUDIBLE_LEVEL, NOTE_OFF_A4, NOTE_ON_A4 } from '../support/signals';

const PING_TEXT = '{"type":"ping","id":9,"body":{}}';
const MAX_AUDIO_MESSAGE_BYTES = 256 * 1024;

export function defineSocketTests(fixture: Fixture): void {
  let otherPlayer: PairedPlayer;
  let otherSession: TestSession;
  const otherSessionStates = new Set<SessionState>(['open']);

  beforeAll(async () => {
    otherPlayer = await PairedPlayer.pair(fixture.host, { interfaces: 'lo' });
    const plugin = otherPlayer.findPlugin(fixture.host.plugins.exactInstrumentId);
    otherSession = new TestSession({ peer: otherPlayer.peer, plugin });
    await otherSession.session.waitUntilOpen();
    otherSession.session.on('status', ({ state }) => otherSessionStates.add(state));
  });

  // No input on one player's sockets may disturb another player's session.
  afterEach(async () => {
    otherSession.session.sendMidi(NOTE_ON_A4);
    expect(measureRms(await otherSession.captureAudio())).toBeGreaterThan(AUDIBLE_LEVEL);
    otherSession.session.sendMidi(NOTE_OFF_A4);
    expect([...otherSessionStates]).toEqual(['open']);
  });

  afterAll(() => {
    otherSession.session.close();
    otherPlayer.close();
  });

  /** Opens a control socket, and waits for the reply to its `hello`. */
  async function exchangeHello(): Promise<{ tcpSocket: TcpSocket; socket: SecureSocket; recorder: SocketRecorder }> {
    const { tcpSocket, socket } = await fixture.player.openControlSocket();
    const recorder = new SocketRecorder(socket);
    sendControlMessage(socket, { type: 'hello', id: 1, body: fixture.player.getDeviceInfo() });
    await recorder.waitForMessages(1);
    return { tcpSocket, socket, recorder };
  }

  /** Sends each text after a `hello`, and returns the replies to the texts. */
  async function exchangeTexts(texts: string[]): Promise<unknown[]> {
    const { socket, recorder } = await exchangeHello();
    for (const text of texts) {
      socket.send(encodeUtf8(text));
      await recorder.waitForMessages(recorder.messages.length + 1);
    }
    return recorder.messages.slice(1).map(decodeHostMessage);
  }

  it('refuses an unknown key id', async () => {
    const socket = fixture.player.openWebSocket(randomUUID());
    await expect(socket).rejects.toMatchObject(matchError('not_paired'));
  });

  it('refuses a control socket past the limit of one key, and keeps the others open', async () => {
    const player = await fixture.createOtherPlayer();
    await player.pairWithHost();
    const connections = [];
    while (connections.length < MAX_CONTROL_SOCKET_COUNT) {
      connections.push(await player.openConnection());
    }

    await expect(player.openWebSocket()).rejects.toMatchObject(matchError('limit_exceeded', /32 control sockets/));

    expect(await connections[0].request({ type: 'ping', body: {} })).toEqual({});
  });

  it('closes a control socket that exceeds the limit of its key only after its handshake', async () => {
    const player = await fixture.createOtherPlayer();
    await player.pairWithHost();
    const { socket } = await player.openControlSocket();
    const recorder = new SocketRecorder(socket);
    await Promise.all(Array.from({ length: MAX_CONTROL_SOCKET_COUNT }, () => player.openConnection()));

    sendControlMessage(socket, { type: 'hello', id: 1, body: player.getDeviceInfo() });

    expect(await recorder.waitForClosure()).toMatchObject({ reason: expect.stringContaining('32 control sockets') });
  });

  it('closes a handshake with the wrong key with status 1008', async () => {
    await expect(fixture.player.openControlSocket({ pairingKey: new Uint8Array(32) })).rejects.toThrow('status 1008');
  });

  it('closes a replayed handshake with status 1008', async () => {
    const { pairingKey, prologue } = await fixture.player.readSocketSettings();
    const handshake = new NoiseHandshake(nodeCrypto, 'initiator', pairingKey, prologue);
    const firstMessage = handshake.writeMessage();
    const { webSocket: original } = await fixture.player.openWebSocket();
    original.send(firstMessage);
    handshake.readMessage((await new SocketRecorder(original).waitForMessages(1))[0]);
    original.close();

    const { webSocket: replay } = await fixture.player.openWebSocket();
    replay.send(firstMessage);
    replay.send(handshake.split().sendCipher.encrypt(Uint8Array.of(0)));

    const closure = await new SocketRecorder(replay).waitForClosure();
    expect(closure).toEqual({ status: CloseStatus.policyViolation, reason: expect.stringContaining('decrypt') });
  });

  it('closes a control socket with status 1009 after an oversized frame', async () => {
    const { tcpSocket, recorder } = await exchangeHello();
    const maskedHeaderFor65536Bytes = Buffer.from('82ff000000000001000000000000', 'hex');
    tcpSocket.write(Buffer.concat([maskedHeaderFor65536Bytes, new Uint8Array(65_536)]));
    expect((await recorder.waitForClosure()).status).toBe(CloseStatus.messageTooBig);
  });

  it('closes a control socket whose first message is not hello', async () => {
    const { socket } = await fixture.player.openControlSocket();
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
    ['text that is not JSON', '{"type":', 0, /JSON/i],
    ['JSON that is not an object', '[]', 0, /./],
    ['an unknown type', '{"type":"teleport","id":5,"body":{}}', 5, /type/],
    ['a missing session id', '{"type":"close","id":6,"body":{}}', 6, /sessionId/],
    ['an invalid field', `{"type":"midi","id":7,"sessionId":"${randomUUID()}","body":{"data":[1,999]}}`, 7, /data/],
  ])('answers %s with invalid_message and keeps the socket open', async (_, text, id, messagePattern) => {
    expect(await exchangeTexts([text, PING_TEXT])).toMatchObject([
      { type: 'error', id, body: matchError('invalid_message', messagePattern) },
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
