import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import type { CatalogEntry } from '@lib/host/pluginProvider';
import { navigationRef } from '@lib/navigation/routes';
import { type ActiveSession, openPlugin } from '@lib/stores/session';
import { updateSettings } from '@lib/stores/settings';
import type { Size } from '@lib/util/geometry';

import { LOCKSTEP_BUFFER_SIZE, LockstepAudioOutput } from '../standins/node/lockstepAudioOutput';
import { STUDIO_CATALOG } from '../testPeer/catalogs';
import { TestPeer } from '../testPeer/testPeer';
import { advanceTime, createTestPlatform, renderApp, type TestPlatform } from './renderApp';

export interface RenderedPlayer extends ActiveSession {
  peer: TestPeer;
  platform: TestPlatform;
  audioOutput: LockstepAudioOutput;
}

interface RenderOptions {
  peer?: TestPeer;
  plugin?: CatalogEntry;
  windowSize?: Size;
}

export function setWindowSize(size: Size): void {
  act(() => Dimensions.set({ window: { ...size, scale: 1, fontScale: 1 } }));
}

/** Starts the app as `renderApp` does, and shows the Player on a plugin of a test peer. */
export async function renderPlayer({
  peer = new TestPeer({ latencyMs: 0 }),
  plugin = STUDIO_CATALOG[0],
  windowSize = { width: 390, height: 844 },
}: RenderOptions = {}): Promise<RenderedPlayer> {
  const audioOutput = new LockstepAudioOutput();
  const platform = { ...createTestPlatform(), audioOutput };
  // React Native's ScrollView mock has no native tag, and Reanimated warns about a scroll view without one.
  jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);
  setWindowSize(windowSize);
  await renderApp({ peers: [peer], platform });
  const active = await act(() => {
    updateSettings({ bufferSize: LOCKSTEP_BUFFER_SIZE });
    return openPlugin(peer, { ...plugin, deviceId: peer.getDevice().id });
  });
  act(() => navigationRef.navigate('Player'));
  await advanceTime();
  return { ...active, peer, platform, audioOutput };
}

/** Performs a screen reader's action, such as `increment`, and lets what it starts finish. */
export async function performAccessibilityAction(label: string | RegExp, actionName: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
