import { subHours } from 'date-fns/subHours';

import { PROTOCOL_VERSION } from '@lib/constants/protocol';
import type { Platform } from '@lib/platform/platform';

import { FakeMidiTransport } from '../testing/fakeMidiTransport';
import { createMemoryRecordingFiles, type MemoryRecordingFiles } from '../testing/memoryRecordingFiles';
import { createMemoryStorage } from '../testing/memoryStorage';
import { createLargeCatalog, STUDIO_CATALOG, WINDOW_ONLY_ENTRY } from '../testPeer/catalogs';
import { TestPeer, type TestPeerOptions } from '../testPeer/testPeer';
import type { TestPeerDirectory } from '../testPeer/testPeerDirectory';
import { storeSampleRecording } from './sampleRecordings';
import { SimulatedNetwork } from './simulatedNetwork';

interface Scenario {
  peers?: TestPeerOptions[];
  replaceAdapters?: (platform: Platform) => Partial<Pick<Platform, 'audioOutput' | 'storage'>>;
  networkState?: Parameters<TestPeerDirectory['setNetworkState']>[0];
  recordings?: { pluginName: string; name?: string; durationSec: number; ageHours: number }[];
}

const SCENARIOS: Record<string, Scenario> = {
  empty: {},
  offline: { networkState: { isOffline: true } },
  denied: { networkState: { localNetworkAccess: 'denied' } },
  studio: {
    peers: [
      { latencyMs: 8 },
      {
        name: 'Touring tablet',
        kind: 'tablet',
        link: 'wifi',
        latencyMs: 64,
        catalog: { plugins: STUDIO_CATALOG.slice(3, 4) },
      },
      {
        name: 'Writing laptop',
        link: 'wifi',
        latencyMs: 31,
        isPaired: false,
        catalog: { plugins: createLargeCatalog(3) },
      },
      { name: 'Old phone', kind: 'phone', link: 'wifi', status: 'lost' },
    ],
    recordings: [
      { pluginName: 'Aurora Poly', durationSec: 32, ageHours: 0 },
      { pluginName: 'Basement Bass', name: 'Verse idea', durationSec: 18, ageHours: 1 },
      {
        pluginName: 'Library Keys',
        name: '夜明けのピアノ, second take with the long ending',
        durationSec: 12,
        ageHours: 24,
      },
      { pluginName: 'Modular Matrix', durationSec: 5, ageHours: 96 },
    ],
  },
  problems: {
    peers: [
      { name: 'Attic PC', catalog: { plugins: [] } },
      {
        name: 'Bandmate’s MacBook Pro in the rehearsal room',
        link: 'wifi',
        catalog: { plugins: [], hostingError: 'Plughop hosts desktop plugins on Linux only, for now.' },
      },
      { name: 'Faulty PC', fault: 'refuses', catalog: { plugins: createLargeCatalog(1), isScanning: true } },
      { name: 'Frozen PC', fault: 'never_answers', catalog: { plugins: STUDIO_CATALOG.slice(3, 4) } },
      {
        name: 'スタジオのタブレット',
        kind: 'tablet',
        link: 'wifi',
        protocolVersion: PROTOCOL_VERSION + 1,
        catalog: { plugins: [] },
      },
    ],
  },
  large: { peers: [{ catalog: { plugins: createLargeCatalog() } }] },
  windowOnly: { peers: [{ catalog: { plugins: [WINDOW_ONLY_ENTRY] } }] },
  headphones: {
    replaceAdapters({ audioOutput }) {
      const status = { isInterrupted: false, isBluetooth: true };
      return { audioOutput: Object.assign(audioOutput, { getStatus: () => status }) };
    },
  },
  damagedStorage: {
    replaceAdapters: () => ({
      storage: { ...createMemoryStorage(), getItem: async (key) => (key.startsWith('settings/') ? '{' : null) },
    }),
  },
  unreadableStorage: {
    replaceAdapters: () => ({
      storage: { ...createMemoryStorage(), getItem: () => Promise.reject(new Error('disk I/O error')) },
    }),
  },
};

export interface ScenarioAdapters {
  platform: Platform & { midiTransport: FakeMidiTransport; recordingFiles: MemoryRecordingFiles };
  network: SimulatedNetwork;
  peers: TestPeer[];
}

/** Returns adapters that put the preview in the named state. They need no server or relay, and keep nothing. */
export async function createScenario(name: string, basePlatform: Platform): Promise<ScenarioAdapters> {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  const { peers: peerOptions = [], networkState = {}, recordings = [], replaceAdapters } = SCENARIOS[name];
  const platform = {
    ...basePlatform,
    storage: createMemoryStorage(),
    recordingFiles: createMemoryRecordingFiles(),
    midiTransport: new FakeMidiTransport([
      { id: 'keys', name: 'Pocket Keys 25' },
      { id: 'pads', name: 'Stage Pads' },
    ]),
    ...replaceAdapters?.(basePlatform),
  };
  const network = new SimulatedNetwork();
  const peers = peerOptions.map((options) => new TestPeer(options));
  peers.forEach((peer) => network.directory.addPeer(peer));
  network.directory.setNetworkState(networkState);
  for (const { ageHours, ...recording } of recordings) {
    await storeSampleRecording(platform, { ...recording, createdAt: subHours(new Date(), ageHours).toISOString() });
  }
  return { platform, network, peers };
}
