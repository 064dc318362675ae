import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView as SheetScrollView } from 'react-native-actions-sheet';

import { CONTROL_CHANGE } from '@lib/midi/messages';

import { advanceTime, closeApp, pressControl, typeText } from '../dev/testing/renderApp';
import { performAccessibilityAction, renderPlayer, setWindowSize } from '../dev/testing/renderPlayer';
import { MANY_PARAMETERS_ENTRY, MANY_PRESETS_ENTRY, WINDOW_ONLY_ENTRY } from '../dev/testPeer/catalogs';
import { TestPeer } from '../dev/testPeer/testPeer';

jest.useFakeTimers();
afterEach(closeApp);

function getValueText(label: string): string {
  return screen.getByLabelText(label).props['aria-valuetext'];
}

describe('session states', () => {
  it('shows the reason for a failure, and opens on a retry', async () => {
    const { peer } = await renderPlayer({ peer: new TestPeer({ fault: 'never_answers' }) });
    expect(screen.getByText('Loading…')).toBeOnTheScreen();
    await advanceTime(15_000);
    expect(screen.getByText(/^Host did not respond/)).toBeOnTheScreen();

    peer.setFault(undefined);
    await pressControl('button', 'Try again');

    expect(screen.getByLabelText('Keyboard')).toBeOnTheScreen();
  });

  it('shows "Reconnecting…", then closes the session and its open sheet', async () => {
    const { peer } = await renderPlayer();
    await pressControl('button', /^Edit knob 1/);

    act(() => peer.dropLink());
    await advanceTime();
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    await advanceTime(30_000);
    await advanceTime();

    expect(screen.getByText('Session closed')).toBeOnTheScreen();
    expect(screen.queryByText('Clear knob')).not.toBeOnTheScreen();
  });

  it('closes nested sheets one at a time, as iOS requires', async () => {
    const { peer } = await renderPlayer();
    await pressControl('button', /^Edit knob 1/);
    await pressControl('button', /^Value, /);

    act(() => peer.dropLink());
    await advanceTime(30_000);
    await advanceTime(250);
    expect(screen.queryByText('Set value')).not.toBeOnTheScreen();
    expect(screen.getByText('Clear knob')).toBeOnTheScreen();

    await advanceTime();
    expect(screen.queryByText('Clear knob')).not.toBeOnTheScreen();
  });
});

it('stays on Here, and says why, when the host has no sound output', async () => {
  await renderPlayer();

  await pressControl('radio', 'There');

  expect(screen.getByText('The host has no sound output')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Here' })).toBeChecked();
});

describe('presets', () => {
  it("lists them in the scroll view that shares drags with the sheet's pan", async () => {
    await renderPlayer();
    await pressControl('button', /^Presets/);

    expect(screen.UNSAFE_getAllByType(SheetScrollView)).toHaveLength(1);

    // An open sheet's promise would receive the next test's result.
    await pressControl('button', 'Close sheet');
  });

  it('advances by one preset for each of two quick presses', async () => {
    const { session } = await renderPlayer({ peer: new TestPeer({ latencyMs: 50 }) });

    fireEvent.press(screen.getByLabelText('Next preset'));
    await pressControl('button', 'Next preset');

    expect(session.getStatus().instances[0].presetIndex).toBe(1);
  });

  it('finds and loads one of 1,150 presets', async () => {
    await renderPlayer({ plugin: MANY_PRESETS_ENTRY });
    await pressControl('button', /^Presets/);

    await typeText('Search 1,150 presets', 'bank 96: glass');
    await pressControl('button', /^Bank 96: Glass/);

    expect(screen.getByText('1150 / 1150')).toBeOnTheScreen();
  });
});

describe('snapshots', () => {
  it('enables the morph once two slots are saved, each with a haptic', async () => {
    const { platform } = await renderPlayer();

    await performAccessibilityAction(/^Snapshot 1/, 'hold');
    expect(screen.getByLabelText('Morph')).toBeDisabled();
    await performAccessibilityAction(/^Snapshot 2/, 'hold');

    expect(screen.getByLabelText('Morph')).toBeEnabled();
    expect(jest.mocked(platform.haptics.playHaptic).mock.calls).toEqual([['success'], ['success']]);
  });

  it.each([
    ['Cancel', false],
    ['Replace with this sound', true],
  ])('asks before saving over a filled slot: "%s"', async (answer, isReplaced) => {
    await renderPlayer();
    const savedText = getValueText('Cutoff');
    await performAccessibilityAction(/^Snapshot 1/, 'hold');
    await performAccessibilityAction('Cutoff', 'increment');

    await performAccessibilityAction(/^Snapshot 1/, 'hold');
    await pressControl('button', answer);
    await pressControl('button', /^Snapshot 1/);

    expect(getValueText('Cutoff') !== savedText).toBe(isReplaced);
  });
});

describe('knob editor', () => {
  it('gives the knob the chosen modulator', async () => {
    const { controls } = await renderPlayer();
    await pressControl('button', /^Edit knob 1/);

    await pressControl('radio', 'LFO');
    await pressControl('radio', 'Square');

    expect(controls.knobs.listKnobs()[0].modulation).toMatchObject({ type: 'lfo', shape: 'square' });
  });

  it('counts MIDI learn down and cancels it after 10 s', async () => {
    await renderPlayer();
    await pressControl('button', /^Edit knob 1/);
    await pressControl('switch', 'MIDI learn');

    await advanceTime(3000);
    expect(screen.getByText('Turn a knob on your controller · 7 s')).toBeOnTheScreen();
    await advanceTime(7000);

    expect(screen.getByLabelText('MIDI learn')).not.toBeChecked();
  });

  it('asks before it moves a binding from another knob', async () => {
    const { controls } = await renderPlayer();
    act(() => controls.knobs.setMidiBinding(0, { channel: 0, controller: 74 }));
    await pressControl('button', /^Edit knob 2/);
    await pressControl('switch', 'MIDI learn');

    act(() => controls.handleMidiMessage([CONTROL_CHANGE, 74, 64]));
    await advanceTime();
    await pressControl('button', 'Move it');

    expect(screen.getByText('CC 74 on channel 1')).toBeOnTheScreen();
    expect(controls.knobs.listKnobs()[0].midiBinding).toBeUndefined();
  });

  it('clears a knob, with undo', async () => {
    await renderPlayer();
    await pressControl('button', /^Edit knob 1/);

    await pressControl('button', 'Clear knob');
    expect(screen.getByLabelText('Assign knob 1')).toBeOnTheScreen();
    await pressControl('button', 'Undo');

    expect(screen.getByLabelText('Edit knob 1, Cutoff')).toBeOnTheScreen();
  });
});

describe('panes', () => {
  it('moves the parameter that was chosen for an axis of the XY pad', async () => {
    await renderPlayer();
    await pressControl('tab', 'XY pad');
    await pressControl('button', /^Y axis/);
    await typeText(/^Search \d+ parameters/, 'glide');
    await pressControl('button', 'Glide');
    const initialText = getValueText('Y, Glide');

    await performAccessibilityAction('Y, Glide', 'increment');

    expect(getValueText('Y, Glide')).not.toBe(initialText);
  });

  it('filters 5,000 parameters', async () => {
    await renderPlayer({ plugin: MANY_PARAMETERS_ENTRY });
    await pressControl('tab', 'Parameters');

    await typeText('Search parameters', 'enabled 444');

    expect(screen.getAllByLabelText(/^Assign to knob/)).toHaveLength(1);
    expect(screen.getByRole('switch', { name: 'Module 444 Enabled' })).toBeOnTheScreen();
  });

  it('says why it refuses a typed value, and accepts a correction', async () => {
    await renderPlayer();
    await pressControl('tab', 'Parameters');
    await pressControl('button', /^Cutoff, /);

    await typeText('Value', '-6 dB');
    await pressControl('button', 'Set value');
    expect(screen.getByText('This setting is in Hz.')).toBeOnTheScreen();
    await typeText('Value', '1,2 kHz');
    await pressControl('button', 'Set value');

    expect(screen.getByLabelText('Cutoff, 1.2 kHz')).toBeOnTheScreen();
  });

  it('removes an effect, with undo', async () => {
    await renderPlayer();
    await pressControl('tab', 'Effects');
    await pressControl('button', 'Add effect');
    await pressControl('button', /^Silver Plate/);
    await advanceTime();

    await pressControl('button', 'Options for Silver Plate');
    await pressControl('button', 'Remove');
    await advanceTime();
    expect(screen.getByText('No effects yet')).toBeOnTheScreen();
    await pressControl('button', 'Undo');

    expect(screen.getByRole('switch', { name: 'Silver Plate' })).toBeChecked();
  });

  it('shows "Window unavailable" for a plugin without a window', async () => {
    await renderPlayer();

    await pressControl('tab', 'Window');

    expect(screen.getByText('Window unavailable')).toBeOnTheScreen();
  });

  it("keeps the window's text input open across a rotation", async () => {
    const peer = new TestPeer({ catalog: { plugins: [WINDOW_ONLY_ENTRY] } });
    await renderPlayer({ peer, plugin: WINDOW_ONLY_ENTRY });
    await pressControl('tab', 'Window');
    await pressControl('switch', 'Type text');

    setWindowSize({ width: 844, height: 390 });
    await advanceTime();

    expect(screen.getByLabelText('Text for the plugin')).toBeOnTheScreen();
  });

  it('moves the rows that do not fit on a short phone to a sheet', async () => {
    await renderPlayer({ windowSize: { width: 360, height: 600 } });
    expect(screen.queryByLabelText('Output')).not.toBeOnTheScreen();

    await pressControl('button', 'More controls');

    expect(['Morph', 'Output', 'Volume', 'Tempo'].filter((label) => !screen.queryByLabelText(label))).toEqual([]);
  });
});
