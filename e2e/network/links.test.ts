import { listWorkerProcessIds } from '@/dev/harness/namespaceDevices';
import type { NamespaceNetwork } from '@/dev/harness/namespaces';
import { NamespaceSession } from '@/dev/harness/namespaceSession';
import { measurePeak } from '@/dev/testing/audioAnalysis';
import { waitForSessionState } from '@/dev/testing/sessionListener';
import type { PlayerSession } from '@lib/player/playerSession';

import { setUpNetworkTests } from './support';

const LEVEL_PARAMETER = { instanceId: 0, index: 0 };
const SUSTAIN_ON = [0xb0, 64, 127];

const { addCleanup, createNetwork } = setUpNetworkTests();
let network: NamespaceNetwork;
let probeSession: NamespaceSession;
let session: PlayerSession;
let workerProcessIds: number[];

beforeEach(async () => {
  network = await createNetwork();
  probeSession = await NamespaceSession.start(network, addCleanup);
  session = probeSession.session;
  workerProcessIds = await listWorkerProcessIds(probeSession.server);
});

it('moves to a cable and back with one plugin instance, and stays open', async () => {
  const states = new Set([session.getStatus().state]);
  session.on('status', ({ state }) => states.add(state));
  session.setParameter(LEVEL_PARAMETER, 0.25);

  await network.plugInCable();
  await probeSession.waitForLink('cable');
  await network.setWifiForwarding(false);
  expect(await probeSession.measureNoteLevel()).toBe(0.25);

  await network.setWifiForwarding(true);
  await network.unplugCable();
  await probeSession.waitForLink('wifi');
  expect(await probeSession.measureNoteLevel()).toBe(0.25);

  expect(await listWorkerProcessIds(probeSession.server)).toEqual(workerProcessIds);
  expect([...states]).toEqual(['open']);
});

it('keeps a held note sounding through a move to a cable and back', async () => {
  const expectedLevel = await probeSession.measureNoteLevel();

  await network.plugInCable();
  await probeSession.waitForLink('cable');
  await probeSession.audioOutput.captureSeconds(0.5);
  await network.unplugCable();
  await probeSession.waitForLink('wifi');
  await probeSession.audioOutput.captureSeconds(0.5);

  expect(measurePeak((await probeSession.audioOutput.captureSeconds(1)).left)).toBe(expectedLevel);
});

it('keeps an edit that the drop interrupted, with one plugin instance', async () => {
  await network.setWifiForwarding(false);
  session.setParameter(LEVEL_PARAMETER, 0.125);
  await waitForSessionState(session, 'reconnecting');

  await network.setWifiForwarding(true);

  expect(await probeSession.measureNoteLevel()).toBe(0.125);
  expect(await listWorkerProcessIds(probeSession.server)).toEqual(workerProcessIds);
});

it('leaves no voice sounding after a drop with a key and sustain held', async () => {
  session.sendMidi(SUSTAIN_ON);
  await probeSession.measureNoteLevel();

  await network.setHostWifi(false);
  await waitForSessionState(session, 'reconnecting');
  const firstPeak = new Promise((resolve) => session.on('audio', (_, peak) => resolve(peak)));
  await network.setHostWifi(true);

  expect(await firstPeak).toBe(0);
});
