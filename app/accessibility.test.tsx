import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { formatNoteName } from '@lib/midi/notes';

import { advanceTime, closeApp, pressControl, renderApp, typeText } from '../dev/testing/renderApp';
import { performAccessibilityAction, renderPlayer } from '../dev/testing/renderPlayer';
import { HELPER_ENTRY } from '../dev/testPeer/catalogs';
import { TestPeer, type TestPeerOptions } from '../dev/testPeer/testPeer';

const C3_NOTE = 48;

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

jest.useFakeTimers();
beforeEach(() => announce.mockClear());
afterEach(closeApp);

async function chooseHelperPlugin(options?: TestPeerOptions): Promise<void> {
  await renderApp({ peers: [new TestPeer({ catalog: { plugins: [HELPER_ENTRY] }, ...options })] });
  await pressControl('tab', 'Plugins');
  await pressControl('button', /^Concert Grand/);
}

describe('screen reader announcements', () => {
  it('announces that a plugin is open', async () => {
    await renderPlayer();

    expect(announce.mock.calls).toEqual([['Aurora Poly: Open']]);
  });

  it('announces a dropped link', async () => {
    const { peer } = await renderPlayer();

    act(() => peer.dropLink());
    await advanceTime();

    expect(announce).toHaveBeenLastCalledWith('Aurora Poly: Reconnecting…');
  });

  it('announces why a plugin did not open', async () => {
    await chooseHelperPlugin();

    expect(announce.mock.calls).toEqual([['Install the desktop helper to open this plugin']]);
  });

  it('announces a wrong pairing code', async () => {
    await chooseHelperPlugin({ isPaired: false });

    await typeText('Pairing code', '000000');
    await pressControl('button', 'Cancel');

    expect(announce.mock.calls).toEqual([['Wrong code. 4 tries left.']]);
  });

  it("announces a field's error", async () => {
    await renderApp();
    await pressControl('button', 'Add a device by address');

    await pressControl('button', 'Add device');
    await pressControl('button', 'Dismiss');

    expect(announce.mock.calls).toEqual([[expect.stringContaining('No Plughop device answered')]]);
  });

  it('announces the preset that the stepper loads', async () => {
    const { session } = await renderPlayer();

    await performAccessibilityAction('Next preset', 'activate');

    expect(announce).toHaveBeenLastCalledWith(session.getStatus().instances[0].presetNames[0]);
  });

  it('announces a saved snapshot', async () => {
    await renderPlayer();

    await performAccessibilityAction(/^Snapshot 1/, 'hold');

    expect(announce).toHaveBeenLastCalledWith('Saved snapshot 1');
  });
});

it('lists the piano keys by pitch', async () => {
  await renderPlayer();
  const keyboard = screen.getByLabelText('Keyboard');

  fireEvent(keyboard, 'layout', { nativeEvent: { layout: { width: 350, height: 160 } } });

  const labels = within(keyboard)
    .getAllByRole('button')
    .map((key) => key.props['aria-label']);
  expect(labels).toEqual(Array.from({ length: 13 }, (_, index) => formatNoteName(C3_NOTE + index)));
});

describe('a sheet that cannot be dragged', () => {
  it('closes with its own button', async () => {
    await renderApp();
    await pressControl('button', 'Add a device by address');

    await pressControl('button', 'Dismiss');

    expect(screen.queryByLabelText('Address')).not.toBeOnTheScreen();
  });

  it('asks before that button discards typed text', async () => {
    await renderApp();
    await pressControl('button', 'Add a device by address');
    await typeText('Address', '192.0');

    await pressControl('button', 'Dismiss');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
    await pressControl('button', 'Discard');
  });
});

describe('haptics', () => {
  it('confirms a knob that is assigned from its empty slot', async () => {
    const { platform } = await renderPlayer();
    await pressControl('button', 'Assign knob 7');

    await pressControl('button', 'Filter Env');

    expect(jest.mocked(platform.haptics.playHaptic).mock.calls).toEqual([['success']]);
  });

  it('confirms a knob that is assigned from the parameter list', async () => {
    const { platform } = await renderPlayer();
    await pressControl('tab', 'Parameters');
    await typeText('Search parameters', 'Glide');

    await pressControl('button', 'Assign to knob, Glide');

    expect(jest.mocked(platform.haptics.playHaptic).mock.calls).toEqual([['success']]);
  });
});
