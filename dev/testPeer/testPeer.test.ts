import { randomUUID } from 'node:crypto';

import { measureRms } from '../testing/audioAnalysis';
import { SessionDriver } from '../testing/host/sessionDriver';
import {
  createLargeCatalog,
  HELPER_ENTRY,
  MANY_PARAMETERS_ENTRY,
  MANY_PRESETS_ENTRY,
  STUDIO_CATALOG,
} from './catalogs';
import { TEST_PAIRING_CODE, TestPeer } from './testPeer';
import { TestPeerDirectory } from './testPeerDirectory';

let peer: TestPeer;

beforeEach(() => {
  peer = new TestPeer({ latencyMs: 0 });
});
afterEach(() => peer.close());

async function openSession(pluginId = STUDIO_CATALOG[0].id, sessionId?: string) {
  return SessionDriver.open(await peer.connect(), { pluginId, sessionId });
}

it('plays a canned instrument', async () => {
  const session = await openSession();
  session.sendMidi([0x90, 60, 100]);
  expect(measureRms(await session.renderSeconds(0.05))).toBeGreaterThan(0.01);
});

it('has a plugin with 5,000 parameters of every kind', async () => {
  const { parameters } = (await openSession(MANY_PARAMETERS_ENTRY.id)).chain.instances[0];
  expect(parameters).toHaveLength(5000);
  expect(new Set(parameters.map(({ kind }) => kind)).size).toBe(4);
});

it('has a plugin with 1,150 presets', async () => {
  expect((await openSession(MANY_PRESETS_ENTRY.id)).chain.instances[0].presetNames).toHaveLength(1150);
});

it('gives each plugin of the large catalog its own id', () => {
  peer.updateCatalog({ plugins: createLargeCatalog() });
  expect(new Set(peer.getPluginList().plugins.map(({ id }) => id)).size).toBe(2000);
});

it('opens a helper-flagged plugin only while the helper is present', async () => {
  await expect(openSession(HELPER_ENTRY.id)).rejects.toMatchObject({ code: 'helper_required' });
  peer.updateDevice({ helperPresent: true });
  await expect(openSession(HELPER_ENTRY.id)).resolves.toMatchObject({ isResumed: false });
});

it('lets a request time out when it never answers', async () => {
  peer.setFault('never_answers');
  const reply = (await peer.connect()).request({ type: 'close', sessionId: randomUUID(), body: {} }, { timeoutMs: 20 });
  await expect(reply).rejects.toMatchObject({ code: 'timeout' });
});

it('fails an open when it refuses', async () => {
  peer.setFault('refuses');
  await expect(openSession()).rejects.toMatchObject({ code: 'plugin_failed' });
});

it('crashes only the next render with crashes_once', async () => {
  peer.setFault('crashes_once');
  await expect((await openSession()).renderSeconds(0.01)).rejects.toThrow('the audio socket closed');
  await expect((await openSession()).renderSeconds(0.01)).resolves.toHaveLength(480);
});

it('is unreachable while its link is dropped', async () => {
  peer.dropLink();
  await expect(peer.connect()).rejects.toMatchObject({ code: 'unreachable' });
});

it('resumes a session after its link is restored', async () => {
  const { sessionId } = await openSession();
  peer.dropLink();
  await peer.restoreLink();
  expect((await openSession(undefined, sessionId)).isResumed).toBe(true);
});

it('is listed as paired again after its code is typed', async () => {
  const directory = new TestPeerDirectory([peer]);
  await directory.forgetDevice(peer.getDevice().id);
  expect(directory.getState().pairedDevices).toEqual([]);
  await (await peer.startPairing()).submitCode(TEST_PAIRING_CODE);
  expect(directory.getState().pairedDevices).toMatchObject([{ name: 'Studio PC' }]);
});
