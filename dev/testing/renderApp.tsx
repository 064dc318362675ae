import { randomUUID } from 'node:crypto';

import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';

import type { Platform } from '@lib/platform/platform';

import { App } from '../../app/App';
import { SimulatedNetwork } from '../simulation/simulatedNetwork';
import { LockstepAudioOutput } from '../standins/node/lockstepAudioOutput';
import type { TestPeer } from '../testPeer/testPeer';
import { FakeMidiTransport } from './fakeMidiTransport';
import { createMemoryRecordingFiles, type MemoryRecordingFiles } from './memoryRecordingFiles';
import { createMemoryStorage } from './memoryStorage';

/** Longer than a sheet's closing animation and a test peer's round trips. */
const SETTLE_DURATION_MS = 400;

export interface TestPlatform extends Platform {
  midiTransport: FakeMidiTransport;
  recordingFiles: MemoryRecordingFiles;
}

export function createTestPlatform(): TestPlatform {
  return {
    device: {
      kind: 'phone',
      defaultName: 'Test phone',
      appVersion: '1.2.3',
      setKeepAwake: jest.fn(),
      openSystemSettings: jest.fn(),
    },
    storage: createMemoryStorage(),
    haptics: { playHaptic: jest.fn() },
    audioOutput: new LockstepAudioOutput(),
    recordingFiles: createMemoryRecordingFiles(),
    midiTransport: new FakeMidiTransport(),
    createUuid: randomUUID,
  };
}

interface RenderOptions {
  peers?: TestPeer[];
  /** Pass the platform of an earlier render to restart the app with its stored data. */
  platform?: TestPlatform;
}

/** Starts the whole app on test peers. It needs Jest's fake timers, and `closeApp` at the end of the test. */
export async function renderApp({ peers = [], platform = createTestPlatform() }: RenderOptions = {}): Promise<{
  platform: TestPlatform;
  network: SimulatedNetwork;
}> {
  const network = new SimulatedNetwork();
  peers.forEach((peer) => network.directory.addPeer(peer));
  render(<App platform={platform} network={network} />);
  await advanceTime();
  return { platform, network };
}

export async function closeApp(): Promise<void> {
  await cleanupAsync();
  await advanceTime();
}

export async function advanceTime(durationMs: number = SETTLE_DURATION_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control, and lets what it starts finish. */
export async function pressControl(role: 'button' | 'tab' | 'radio' | 'switch', name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
