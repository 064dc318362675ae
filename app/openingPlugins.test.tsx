import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text as MockText } from 'react-native';

import { navigationRef } from '@lib/navigation/routes';
import { PeerError } from '@lib/network/peerError';
import { openTryOutSession } from '@lib/stores/session';

import { advanceTime, closeApp, pressControl, renderApp, typeText } from '../dev/testing/renderApp';
import { STUDIO_CATALOG } from '../dev/testPeer/catalogs';
import { TEST_PAIRING_CODE, TestPeer, type TestPeerOptions } from '../dev/testPeer/testPeer';

// The Player has its own tests, and is most of the app's render time.
jest.mock('./PlayerScreen', () => ({ PlayerScreen: () => <MockText>The Player</MockText> }));
jest.useFakeTimers();
afterEach(closeApp);

const plugins = STUDIO_CATALOG.filter(({ name }) => /Aurora Poly|Basement Bass|Concert Grand|Silver Plate/.test(name));

async function showPlugins(options: TestPeerOptions = {}) {
  const peer = new TestPeer({ catalog: { plugins }, ...options });
  const app = await renderApp({ peers: [peer] });
  await pressControl('tab', 'Plugins');
  return { ...app, peer };
}

async function openAndHideInstrument() {
  const app = await showPlugins();
  await pressControl('button', /^Basement Bass/);
  act(() => navigationRef.goBack());
  return app;
}

describe('choosing an instrument', () => {
  it('shows the Player once it is open', async () => {
    await showPlugins();
    await pressControl('button', /^Basement Bass/);
    expect(screen.getByText('The Player')).toBeOnTheScreen();
  });

  it('shows a timeout on the row', async () => {
    await showPlugins({ fault: 'never_answers' });
    await pressControl('button', /^Basement Bass/);
    await advanceTime(15_000);
    expect(screen.getByText('Host did not respond')).toBeOnTheScreen();
  });

  it('shows a missing helper on the row', async () => {
    await showPlugins();
    await pressControl('button', /^Concert Grand/);
    expect(screen.getByText('Install the desktop helper to open this plugin')).toBeOnTheScreen();
  });

  it('opens the chosen format', async () => {
    const { peer } = await showPlugins();
    await pressControl('button', 'Format of Aurora Poly: LV2');
    await pressControl('radio', 'CLAP');
    await pressControl('button', /^Aurora Poly/);
    expect(peer.host.listSessions()).toMatchObject([{ pluginId: 'clap:Aurora Poly' }]);
  });
});

describe('choosing an effect', () => {
  it('adds it to the open session', async () => {
    await openAndHideInstrument();
    await pressControl('radio', 'Effects');
    await pressControl('button', /^Silver Plate/);
    expect(screen.getByText(/^In use/)).toBeOnTheScreen();
  });

  it("names this device as the source of the try-out's effects", async () => {
    await showPlugins();
    await act(() => openTryOutSession(18));
    await pressControl('radio', 'Effects');
    await pressControl('button', /^Silver Plate/);
    expect(screen.getByText(/Choose one from Test phone/)).toBeOnTheScreen();
  });

  it('says that it needs an instrument', async () => {
    await showPlugins();
    await pressControl('radio', 'Effects');
    await pressControl('button', /^Silver Plate/);
    expect(screen.getByText(/Open an instrument first/)).toBeOnTheScreen();
  });
});

describe('pairing', () => {
  async function showPairingSheet(startError?: PeerError) {
    const { peer } = await showPlugins({ isPaired: false });
    if (startError) {
      jest.spyOn(peer, 'startPairing').mockRejectedValueOnce(startError);
    }
    await pressControl('button', /^Basement Bass/);
  }

  it('opens the instrument after the right code, pasted with a space', async () => {
    await showPairingSheet();
    await typeText('Pairing code', `${TEST_PAIRING_CODE.slice(0, 3)} ${TEST_PAIRING_CODE.slice(3)}`);
    await advanceTime();
    expect(screen.getByText('The Player')).toBeOnTheScreen();
  });

  it('shows one sheet after a double tap', async () => {
    await showPlugins({ isPaired: false });
    const row = screen.getByRole('button', { name: /^Basement Bass/ });
    fireEvent.press(row);
    await advanceTime(50);
    fireEvent.press(row);
    await advanceTime();
    expect(screen.getAllByLabelText('Pairing code', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('shows the remaining attempts after a wrong code', async () => {
    await showPairingSheet();
    await typeText('Pairing code', '000000');
    expect(screen.getByText('Wrong code. 4 tries left.')).toBeOnTheScreen();
  });

  it('ends the pairing after five wrong codes', async () => {
    await showPairingSheet();
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await typeText('Pairing code', '000000');
    }
    expect(screen.getByText(/^Too many wrong tries/)).toBeOnTheScreen();
  });

  it('offers a new code once the first has expired', async () => {
    await showPairingSheet();
    await advanceTime(120_000);
    await pressControl('button', 'Get a new code');
    expect(screen.getByLabelText('Pairing code')).toBeOnTheScreen();
  });

  it('disables the retry during the host’s back-off', async () => {
    await showPairingSheet(new PeerError('rate_limited', 'too many attempts', { retryAfterSeconds: 30 }));
    expect(screen.getByRole('button', { name: /^Try again in 0:/ })).toBeDisabled();
  });
});

describe('a session outside the Player', () => {
  it('keeps the screen awake until the mini player closes it', async () => {
    const { platform } = await openAndHideInstrument();
    await pressControl('button', 'Close Basement Bass');
    expect(jest.mocked(platform.device.setKeepAwake).mock.calls).toEqual([[true], [false]]);
  });

  it('tells the user when a lost link ends it', async () => {
    const { peer } = await openAndHideInstrument();
    act(() => peer.dropLink());
    await advanceTime(31_000);
    expect(screen.getByText('Basement Bass stopped')).toBeOnTheScreen();
  });

  it('is not reopened by Play last while its device is away', async () => {
    const { peer } = await openAndHideInstrument();
    await pressControl('button', 'Close Basement Bass');
    act(() => peer.dropLink());
    await pressControl('tab', 'Devices');
    await pressControl('button', 'Play last: Basement Bass');
    expect(screen.getByText('Studio PC isn’t nearby')).toBeOnTheScreen();
  });
});

it('clears an earlier search when a device is chosen', async () => {
  await showPlugins();
  await typeText('Search by name or maker', 'zither');
  await pressControl('tab', 'Devices');
  await pressControl('button', /^Studio PC/);
  expect(screen.getByText('Basement Bass')).toBeOnTheScreen();
});

it('keeps a favorite across a restart', async () => {
  const { platform } = await showPlugins();
  await pressControl('switch', 'Favorite Plughop Synth');
  await closeApp();
  await renderApp({ platform });
  await pressControl('tab', 'Plugins');
  expect(screen.getByRole('switch', { name: 'Favorite Plughop Synth' })).toBeChecked();
});
