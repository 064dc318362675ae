import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTryOutSession } from '@lib/stores/session';

import { storeSampleRecording } from '../dev/simulation/sampleRecordings';
import { REMOTE_PLAYER, SimulatedNetwork } from '../dev/simulation/simulatedNetwork';
import { advanceTime, closeApp, createTestPlatform, pressControl, renderApp, typeText } from '../dev/testing/renderApp';
import { setWindowSize } from '../dev/testing/renderPlayer';
import { TestPeer } from '../dev/testPeer/testPeer';

// The Player has its own tests, and is most of the app's load time.
jest.mock('./PlayerScreen', () => ({ PlayerScreen: () => null }));
jest.useFakeTimers();
afterEach(closeApp);

const SHEET_CLOSE_ANIMATION_MS = 200;

describe('start-up', () => {
  it('reports damaged settings', async () => {
    const platform = createTestPlatform();
    await platform.storage.setItem('settings/default', '{');
    await renderApp({ platform });
    expect(screen.getByText('Your settings couldn’t be read')).toBeOnTheScreen();
  });

  it('can be retried after storage failed', async () => {
    const platform = createTestPlatform();
    jest.spyOn(platform.storage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp({ platform });
    await pressControl('button', 'Try again');
    expect(screen.getByRole('button', { name: 'Try it alone' })).toBeOnTheScreen();
  });

  it('waits for the previous mount to stop, as when Android recreates the activity', async () => {
    const { platform } = await renderApp();
    const startNetworking = jest.spyOn(SimulatedNetwork.prototype, 'startNetworking');
    await act(() => openTryOutSession(18));
    await advanceTime(100);
    // Stopping waits a limited time for this write of the session's sound.
    jest.spyOn(platform.storage, 'setItem').mockReturnValue(new Promise(() => {}));
    screen.unmount();

    await renderApp();
    expect(startNetworking).not.toHaveBeenCalled();

    await advanceTime(5000);
    expect(screen.getByRole('button', { name: 'Try it alone' })).toBeOnTheScreen();
  });
});

describe('Devices', () => {
  it("shows a device's name, type, status, link and latency", async () => {
    await renderApp({ peers: [new TestPeer({ link: 'wifi', latencyMs: 12 })] });
    expect(screen.getByRole('button', { name: /^Studio PC/ })).toHaveTextContent(/Desktop · Connected.*Wi-Fi · 12 ms/);
  });

  it('leads from the empty state to Help', async () => {
    await renderApp();
    await pressControl('button', /Get help$/);
    expect(screen.getByText('Not found on Wi-Fi')).toBeOnTheScreen();
  });

  it('shows the offline banner', async () => {
    const { network } = await renderApp();
    act(() => network.directory.setNetworkState({ isOffline: true }));
    expect(screen.getByText('No Wi-Fi or cable. You can still try it alone.')).toBeOnTheScreen();
  });

  it('offers the system settings when local network access is denied', async () => {
    const { network, platform } = await renderApp();
    act(() => network.directory.setNetworkState({ localNetworkAccess: 'denied' }));
    await pressControl('button', 'Open Settings');
    expect(platform.device.openSystemSettings).toHaveBeenCalled();
  });

  it('shows the pairing code for another device', async () => {
    const { network } = await renderApp();
    act(() => network.endpoint.showPairingCode(REMOTE_PLAYER));
    expect(screen.getByText('482 913')).toBeOnTheScreen();
  });

  it('stops someone who is playing this device', async () => {
    const { network, platform } = await renderApp();
    const [session] = await Promise.all([network.openRemoteSession(platform.audioOutput), advanceTime()]);
    await pressControl('button', `Stop ${REMOTE_PLAYER.name}`);
    await pressControl('button', 'Stop playing');
    expect(session.getStatus().state).toBe('closed');
  });

  it('runs the connection check for a lost device', async () => {
    await renderApp({ peers: [new TestPeer({ status: 'lost' })] });
    await pressControl('button', /^Studio PC/);
    await pressControl('button', 'Check the connection');
    await advanceTime(5000);
    expect(screen.getByLabelText(/^Reaching the device: failed/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function showSettings(options?: Parameters<typeof renderApp>[0]) {
    const app = await renderApp(options);
    await pressControl('tab', 'Settings');
    return app;
  }

  async function submitDeviceName(name: string) {
    await pressControl('button', /^Device name/);
    await typeText('Device name', name);
    await pressControl('button', 'Save');
  }

  it('announces a new device name', async () => {
    const { network } = await showSettings();
    await submitDeviceName(' Stage phone ');
    expect(network.deviceName).toBe('Stage phone');
  });

  it('refuses an invisible device name', async () => {
    await showSettings();
    await submitDeviceName('\u200b ');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('applies the preferred link at once and after a restart', async () => {
    const { network, platform } = await showSettings();
    await pressControl('radio', 'Wi-Fi');
    await closeApp();
    const restartedApp = await renderApp({ platform });
    expect([network, restartedApp.network].map(({ directory }) => directory.preferredLink)).toEqual(['wifi', 'wifi']);
  });

  it('reports a setting that could not be saved', async () => {
    const { platform } = await showSettings();
    jest.spyOn(platform.storage, 'setItem').mockRejectedValue(new Error('disk full'));
    await pressControl('radio', 'Cable');
    expect(screen.getByText('Your settings couldn’t be saved')).toBeOnTheScreen();
  });

  it('forgets a paired device', async () => {
    const peer = new TestPeer();
    await showSettings({ peers: [peer] });
    await pressControl('button', 'Forget Studio PC');
    await pressControl('button', 'Forget device');
    expect(peer.getDevice().isPaired).toBe(false);
  });

  it('connects a MIDI controller', async () => {
    const { platform } = await showSettings();
    platform.midiTransport.devicesInRange = [{ id: 'keys', name: 'Pocket Keys' }];
    await pressControl('button', /^Search for controllers/);
    await pressControl('button', 'Connect Pocket Keys');
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('says that Bluetooth is off', async () => {
    const { platform } = await showSettings();
    platform.midiTransport.access = 'off';
    await pressControl('button', /^Search for controllers/);
    expect(screen.getByText(/^Bluetooth is off/)).toBeOnTheScreen();
  });
});

describe('Recordings', () => {
  async function showRecordingMenu() {
    setWindowSize({ width: 390, height: 844 });
    const platform = createTestPlatform();
    await storeSampleRecording(platform, { pluginName: 'Poly', durationSec: 1, createdAt: new Date().toISOString() });
    await renderApp({ platform });
    await pressControl('tab', 'Recordings');
    await pressControl('button', 'Options for Poly');
    return platform;
  }

  it('renames a take', async () => {
    await showRecordingMenu();
    await pressControl('button', 'Rename');
    await typeText('Name', 'Verse idea');
    await pressControl('button', 'Save');
    expect(screen.getByText('Verse idea')).toBeOnTheScreen();
  });

  it('opens the share sheet only after the menu has left the screen', async () => {
    const { recordingFiles } = await showRecordingMenu();
    const shareFile = jest.spyOn(recordingFiles, 'shareFile');

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    await advanceTime(SHEET_CLOSE_ANIMATION_MS);
    expect(screen.queryByLabelText('Close sheet')).not.toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();

    await advanceTime();
    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('keeps a take whose deletion is cancelled', async () => {
    const { recordingFiles } = await showRecordingMenu();
    await pressControl('button', 'Delete');
    await pressControl('button', 'Cancel');
    expect(recordingFiles.contentsByName.size).toBe(1);
  });
});
