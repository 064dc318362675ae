/** HTTP, pairing and the encrypted sockets of both hosts. Another player's note must sound throughout. */

import axios from 'axios';
import { randomUUID } from 'node:crypto';

import { TestServer } from '@/dev/harness/testServer';
import { nodeCrypto } from '@/dev/standins/node/crypto';
import { startNodeEndpoint } from '@/dev/standins/node/endpoint';
import { LockstepAudioOutput } from '@/dev/standins/node/lockstepAudioOutput';
import { createNodePeerDirectory, pairByAddress } from '@/dev/standins/node/peerDirectory';
import { measureRms } from '@/dev/testing/audioAnalysis';
import { type RawControlSocket, RawPlayer } from '@/dev/testing/network/rawPlayer';
import { SocketRecorder } from '@/dev/testing/network/socketRecorder';
import { waitForValue } from '@/dev/testing/network/waitForValue';
import { defineTestPlugin, describeWithRequirements, WORKER } from '@/dev/testing/requirements';
import { Host } from '@lib/host/host';
import type { PeerDirectory } from '@lib/network/peerDirectory';
import { NoiseHandshake } from '@lib/network/security/noise';
import { secureWebSocket } from '@lib/network/security/secureHandshake';
import { openPlayerSession } from '@lib/player/openPlayerSession';
import type { PlayerSession } from '@lib/player/playerSession';

const PROBE_BUNDLE = defineTestPlugin('lv2/probe.lv2');
const ATTACK_SECONDS = 0.5;

interface RunningHost {
  port: number;
  getCode(): Promise<string>;
  close(): Promise<void>;
}

async function startDesktopHost(): Promise<RunningHost> {
  const server = await TestServer.start({ bundlePaths: [PROBE_BUNDLE.path] });
  return { port: server.port, getCode: () => server.takePairingCode(), close: () => server.dispose() };
}

async function startPhoneHost(): Promise<RunningHost> {
  const identity = { id: randomUUID(), name: 'Tablet', kind: 'tablet' } as const;
  const host = new Host({ deviceId: identity.id });
  const { port, waitForPairingCode, close } = await startNodeEndpoint({ host, identity, interfaces: 'lo' });
  return { port, getCode: waitForPairingCode, close: () => close().then(() => host.close()) };
}

function defineTransportTests(startHost: () => Promise<RunningHost>): void {
  const audioOutput = new LockstepAudioOutput();
  let host: RunningHost;
  let directory: PeerDirectory;
  let session: PlayerSession;
  let player: RawPlayer;
  let control: RawControlSocket;

  beforeAll(async () => {
    host = await startHost();
    directory = await createNodePeerDirectory({ interfaces: 'lo' });
    const peer = await pairByAddress(directory, `127.0.0.1:${host.port}`, host.getCode);
    const plugin = await waitForValue(peer, () =>
      peer.getPluginList()?.plugins.find(({ kind }) => kind === 'instrument'),
    );
    session = openPlayerSession({ id: randomUUID(), peer, plugin, audioOutput, bufferSize: 512 });
    await session.waitUntilOpen();
    session.sendMidi([0x90, 69, 100]);
    await audioOutput.captureSeconds(ATTACK_SECONDS);
    player = await RawPlayer.pair(host.port, host.getCode);
  });

  beforeEach(async () => {
    control = await player.openControlSocket();
  });

  afterEach(async () => {
    control.socket.close();
    const { left } = await audioOutput.captureSeconds(0.1);
    expect(measureRms(left.subarray(-1024))).toBeGreaterThan(0.01);
  });

  afterAll(async () => {
    session?.close();
    directory?.close();
    await host?.close();
  });

  it.each([
    ['an Origin header', { headers: { Origin: 'http://localhost' } }, 403, 'forbidden'],
    ['a Sec-Fetch-Site header', { headers: { 'Sec-Fetch-Site': 'cross-site' } }, 403, 'forbidden'],
    ['a public name in its Host header', { headers: { Host: 'rebound.example' } }, 403, 'forbidden'],
    ['an unknown path', { url: '/v1/unknown' }, 404, 'not_found'],
    ['no key id', { url: '/v1/control' }, 400, 'invalid_message'],
    ['an incomplete body', { url: '/v1/pairings', method: 'POST', data: { name: 'a' } }, 400, 'invalid_message'],
    ['a large body', { url: '/v1/pairings', method: 'POST', data: { name: 'a'.repeat(5000) } }, 413, 'limit_exceeded'],
  ])('refuses a request with %s', async (_, request, status, code) => {
    const baseURL = `http://127.0.0.1:${host.port}`;

    const response = await axios({ baseURL, url: '/v1/device', proxy: false, validateStatus: null, ...request });

    expect([response.status, response.data.code]).toEqual([status, code]);
  });

  it('refuses a wrong code, and counts the attempt', async () => {
    const getWrongCode = async () => ((await host.getCode()) === '000000' ? '000001' : '000000');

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

describe('the in-app endpoint', () => defineTransportTests(startPhoneHost));
describeWithRequirements('the Go server', [WORKER, PROBE_BUNDLE], () => defineTransportTests(startDesktopHost));
