/** Bad input to the pairing and the encrypted sockets of both hosts. Another player's session must play on. */

import { randomUUID } from 'node:crypto';

import { type PairableHost, PairedPlayer } from '@/dev/harness/pairedPlayer';
import { startPhoneHost } from '@/dev/harness/phoneHost';
import { TestServer } from '@/dev/harness/testServer';
import { nodeCrypto } from '@/dev/standins/node/crypto';
import { LockstepAudioOutput } from '@/dev/standins/node/lockstepAudioOutput';
import { measureRms } from '@/dev/testing/audioAnalysis';
import { type RawControlSocket, RawPlayer } from '@/dev/testing/network/rawPlayer';
import { SocketRecorder } from '@/dev/testing/network/socketRecorder';
import { describeWithRequirements, PROBE_BUNDLE, WORKER } from '@/dev/testing/requirements';
import { captureSettledAudio } from '@/dev/testing/sessionListener';
import { NoiseHandshake } from '@lib/network/security/noise';
import { secureWebSocket } from '@lib/network/security/secureHandshake';
import type { PlayerSession } from '@lib/player/playerSession';

type RunningHost = PairableHost & { dispose(): Promise<void> };

function startDesktopHost(): Promise<RunningHost> {
  return TestServer.start({ bundlePaths: [PROBE_BUNDLE.path] });
}

function defineTransportTests(startHost: () => Promise<RunningHost>, pluginName: string): void {
  const audioOutput = new LockstepAudioOutput();
  let host: RunningHost;
  let otherPlayer: PairedPlayer;
  let otherSession: PlayerSession;
  const otherSessionStates = new Set(['open']);
  let player: RawPlayer;
  let control: RawControlSocket;

  beforeAll(async () => {
    host = await startHost();
    otherPlayer = await PairedPlayer.pair(host, { interfaces: 'lo' });
    otherSession = await otherPlayer.openSession(pluginName, { audioOutput, bufferSize: 512 });
    otherSession.on('status', ({ state }) => otherSessionStates.add(state));
    player = await RawPlayer.pair(host.port, () => host.takePairingCode());
  });

  beforeEach(async () => {
    control = await player.openControlSocket();
  });

  afterEach(async () => {
    control.socket.close();
    otherSession.sendMidi([0x90, 69, 100]);
    const { left } = await captureSettledAudio(otherSession, audioOutput);
    otherSession.sendMidi([0x80, 69, 0]);
    expect(measureRms(left)).toBeGreaterThan(0.01);
    expect([...otherSessionStates]).toEqual(['open']);
  });

  afterAll(async () => {
    otherPlayer?.close();
    await host?.dispose();
  });

  it('refuses a wrong code, and counts the attempt', async () => {
    const getWrongCode = async () => ((await host.takePairingCode()) === '000000' ? '000001' : '000000');

    await expect(RawPlayer.pair(host.port, getWrongCode)).rejects.toMatchObject({
      code: 'wrong_code',
      remainingAttemptCount: 4,
    });
  });

  it('refuses an unpaired player', async () => {
    await expect(player.openWebSocket(randomUUID())).rejects.toMatchObject({ code: 'not_paired' });
  });

  it('refuses a known key id with another key', async () => {
    const { webSocket } = await player.openWebSocket();
    const settings = { ...player.settings, pairingKey: new Uint8Array(32) };

    await expect(secureWebSocket(webSocket, nodeCrypto, 'initiator', settings)).rejects.toThrow('status 1008');
  });

  it('closes a replayed handshake with 1008', async () => {
    const handshake = new NoiseHandshake(nodeCrypto, 'initiator', player.settings.pairingKey, player.settings.prologue);
    const firstMessage = handshake.writeMessage();
    const { webSocket: original } = await player.openWebSocket();
    original.send(firstMessage);
    handshake.readMessage((await new SocketRecorder(original).waitForMessages(1))[0]);
    original.close();

    const { webSocket: replay } = await player.openWebSocket();
    replay.send(firstMessage);
    replay.send(handshake.split().sendCipher.encrypt(Uint8Array.of(0)));

    const closure = await new SocketRecorder(replay).waitForClosure();
    expect(closure).toEqual({ status: 1008, reason: expect.stringContaining('decrypt') });
  });

  it.each([
    ['malformed JSON', '{"type":', 0, /JSON/i],
    ['an unknown type', '{"type":"dance","id":7,"body":{}}', 7, /type/],
    ['an invalid field', `{"type":"midi","id":7,"sessionId":"${randomUUID()}","body":{"data":[1,999]}}`, 7, /data/],
  ])('answers %s with an error, and keeps the socket open', async (_, text, id, message) => {
    expect(await control.exchangeText(text)).toMatchObject({
      type: 'error',
      id,
      body: { code: 'invalid_message', message: expect.stringMatching(message) },
    });
    expect(await control.exchangeText('{"type":"ping","id":8,"body":{}}')).toMatchObject({ type: 'ping', id: 8 });
  });

  it('reassembles a fragmented message', async () => {
    const text = `{"type":"ping",${' '.repeat(100_000)}"id":7,"body":{}}`;

    expect(await control.exchangeText(text)).toMatchObject({ type: 'ping', id: 7 });
  });

  it('closes an oversized frame with 1009', async () => {
    const maskedHeaderFor65536Bytes = Buffer.from('82ff000000000001000000000000', 'hex');

    control.tcpSocket.write(Buffer.concat([maskedHeaderFor65536Bytes, new Uint8Array(65_536)]));

    expect(await control.recorder.waitForClosure()).toMatchObject({ status: 1009 });
  });
}

describe('the in-app endpoint', () => defineTransportTests(startPhoneHost, 'Plughop Synth'));
describeWithRequirements('the Go server', [WORKER, PROBE_BUNDLE], () =>
  defineTransportTests(startDesktopHost, 'Test Probe'),
);
