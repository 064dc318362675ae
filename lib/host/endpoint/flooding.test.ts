import { DEFAULT_PORT } from '@lib/constants/protocol';
import { HostApi } from '@lib/network/http/hostApi';
import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';
import { encodeUtf8 } from '@lib/util/utf8';

import { findOnsetIndex } from '@/dev/testing/audioAnalysis';
import { SessionDriver } from '@/dev/testing/host/sessionDriver';
import { MemoryNetwork } from '@/dev/testing/network/memoryNetwork';
import { pairApps, runUntilSettled, type SimulatedApp, startApp } from '@/dev/testing/network/simulation';

let network: MemoryNetwork;
let tablet: SimulatedApp;

beforeEach(async () => {
  jest.useFakeTimers();
  network = new MemoryNetwork();
  tablet = await startApp(network.addDevice(), 'Tablet');
});
afterEach(() => jest.clearAllTimers());

describe('control messages', () => {
  async function startPlayer() {
    const peer = await pairApps(await startApp(network.addDevice(), 'Phone'), tablet);
    return runUntilSettled(SessionDriver.open(await peer.connect(), { pluginId: SYNTH_PLUGIN_ID }));
  }

  function sendTempoMessages(session: SessionDriver, messageCount: number) {
    for (let index = 0; index < messageCount; index++) {
      session.sendNotification('tempo', { beatsPerMinute: 100 });
    }
  }

  async function expectNoteWithinRoundTrip(session: SessionDriver) {
    const startTime = Date.now();
    session.sendMidi([0x90, 60, 100]);
    const { left } = await runUntilSettled(session.requestBlock({ frameCount: 512 }));
    expect([0, 1]).toContain(findOnsetIndex(left));
    expect(Date.now() - startTime).toBe(network.wifi.roundTripMs);
  }

  it("of a flooder wait while another player's note sounds", async () => {
    const [flooder, player] = [await startPlayer(), await startPlayer()];
    const startTime = Date.now();
    sendTempoMessages(flooder, 700);

    await expectNoteWithinRoundTrip(player);

    await runUntilSettled(flooder.flushMessages());
    expect(Date.now() - startTime).toBeGreaterThanOrEqual(200);
  });

  it('that an outage held back do not delay the note behind them', async () => {
    const player = await startPlayer();
    sendTempoMessages(player, 400);

    await expectNoteWithinRoundTrip(player);
  });

  it('that can load plugins have a lower rate', async () => {
    const flooder = await startPlayer();
    const startTime = Date.now();

    await runUntilSettled(
      Promise.all(Array.from({ length: 30 }, () => flooder.sendRequest('effects', { effects: [] }))),
    );

    expect(Date.now() - startTime).toBeGreaterThanOrEqual(250);
  });

  it.each([
    ['131072 bytes', 1, 140_000],
    ['4194304 bytes', 50, 120_000],
  ])('close the socket by the name of the limit of %s', async (limit, messageCount, textLength) => {
    const flooder = await startPlayer();
    const body = { instanceId: 0, index: 0, text: '1'.repeat(textLength) };

    const replies = Array.from({ length: messageCount }, () => flooder.sendRequest('param-parse', body));
    await runUntilSettled(Promise.allSettled(replies));

    await expect(replies.at(-1)).rejects.toThrow(limit);
  });
});

it.each([
  ['device', 'GET /v1/device HTTP/1.1\r\nHost: tablet\r\n\r\n'],
  ['pairing', 'POST /v1/pairings HTTP/1.1\r\nHost: tablet\r\nContent-Length: 2\r\n\r\n{}'],
])('delays a flood of %s requests, but not a request from another address', async (_, request) => {
  const target = { address: tablet.device.getAddress(), port: DEFAULT_PORT };
  const { tcp } = network.addDevice().platform;
  const onData = jest.fn();
  for (const socket of await runUntilSettled(
    Promise.all(Array.from({ length: 50 }, () => tcp.connect(target, 1000))),
  )) {
    socket.setListener({ onData, onClose: jest.fn() });
    socket.write(encodeUtf8(request));
  }

  await runUntilSettled(new HostApi(network.addDevice().platform.httpTransport, target).listPlugins());

  expect(onData.mock.calls.length).toBeLessThan(25);
  await jest.advanceTimersByTimeAsync(300);
  expect(onData).toHaveBeenCalledTimes(50);
});
