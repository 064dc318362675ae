import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as textModule from '@lib/components/Text';
import { NOTE_ON } from '@lib/midi/messages';
import { navigationRef } from '@lib/navigation/routes';
import { openPlugin } from '@lib/stores/session';

import { measurePeak } from '../dev/testing/audioAnalysis';
import { advanceTime, closeApp, pressControl } from '../dev/testing/renderApp';
import { type RenderedPlayer, renderPlayer, setWindowSize } from '../dev/testing/renderPlayer';
import { STUDIO_CATALOG } from '../dev/testPeer/catalogs';

const mockOnCommit = jest.fn();
jest.mock('./PlayerScreen', () => {
  const { Profiler } = jest.requireActual('react');
  const { PlayerScreen } = jest.requireActual('./PlayerScreen');
  return {
    PlayerScreen: () => (
      <Profiler id="player" onRender={mockOnCommit}>
        <PlayerScreen />
      </Profiler>
    ),
  };
});
jest.useFakeTimers();
afterEach(closeApp);

const C3 = 48;
/** The audio clock and the fake timers advance together in steps of this length. */
const AUDIO_STEP_MS = 50;
const renderText = jest.spyOn(textModule, 'Text');

async function renderPlayerWithKeys(): Promise<RenderedPlayer> {
  const player = await renderPlayer();
  fireEvent(screen.getByLabelText('Keyboard'), 'layout', { nativeEvent: { layout: { width: 360, height: 200 } } });
  await advanceTime();
  return player;
}

async function touchFirstKey(handlerName: 'onTouchesDown' | 'onTouchesUp' | 'onTouchesCancelled'): Promise<void> {
  const { handlers } = getByGestureTestId('keyboard') as ManualGesture;
  const event = { changedTouches: [{ id: 0, x: 20, y: 180 }], numberOfTouches: 1 } as GestureTouchEvent;
  handlers[handlerName]?.(event, undefined as never);
  await advanceTime(1);
}

/** Resolves to the peak of what was heard. */
async function playAudio({ audioOutput }: RenderedPlayer, durationMs: number): Promise<number> {
  let peak = 0;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += AUDIO_STEP_MS) {
    const [samples] = await Promise.all([audioOutput.captureSeconds(AUDIO_STEP_MS / 1000), advanceTime(AUDIO_STEP_MS)]);
    peak = Math.max(peak, measurePeak(samples.left));
  }
  return peak;
}

/** Returns the styles that the UI thread has given to the views of a control. */
function getAnimatedStyles(label: string): string {
  const views = screen.getByLabelText(label).findAll((node) => node.props.jestAnimatedStyle !== undefined);
  return JSON.stringify(views.map((view) => view.props.jestAnimatedStyle.value));
}

describe('React renders in the Player', () => {
  it('renders nothing while notes play, a knob modulates and the meter moves', async () => {
    const player = await renderPlayerWithKeys();
    act(() => player.controls.knobs.setModulation(0, { type: 'swell' }));
    await playAudio(player, 1200);
    const movingLabels = ['C3', 'E3', 'Cutoff', 'Level meter'];
    const restingStyles = movingLabels.map(getAnimatedStyles);
    mockOnCommit.mockClear();

    await touchFirstKey('onTouchesDown');
    player.controls.handleMidiMessage([NOTE_ON, C3 + 4, 100]);
    const peak = await playAudio(player, 1200);
    const movedLabels = movingLabels.filter((label, index) => getAnimatedStyles(label) !== restingStyles[index]);
    await touchFirstKey('onTouchesUp');

    expect(peak).toBeGreaterThan(0.01);
    expect(movedLabels).toEqual(movingLabels);
    expect(mockOnCommit).not.toHaveBeenCalled();
  });

  it('renders only the turned knob, and less often than it moves', async () => {
    const { controls } = await renderPlayerWithKeys();
    await pressControl('tab', 'XY pad');
    await pressControl('tab', 'Play');
    const moveCount = 60;
    renderText.mockClear();

    for (let move = 1; move <= moveCount; move++) {
      controls.knobs.setPosition(0, move / moveCount);
      await advanceTime(1000 / 120);
    }

    const texts = renderText.mock.calls.map(([{ children }]) => String(children));
    const names = texts.filter((text) => !text.endsWith('Hz'));
    expect(new Set(names)).toEqual(new Set(['Cutoff']));
    expect(names.length).toBeLessThan(moveCount / 4);
  });
});

describe('a held key', () => {
  it('is released when the system cancels the touch', async () => {
    const { keyboard } = (await renderPlayerWithKeys()).controls;
    await touchFirstKey('onTouchesDown');
    expect(keyboard.isNoteSounding(C3)).toBe(true);

    await touchFirstKey('onTouchesCancelled');

    expect(keyboard.isNoteSounding(C3)).toBe(false);
  });

  it('is released when a rotation replaces the keyboard', async () => {
    const { keyboard } = (await renderPlayerWithKeys()).controls;
    await touchFirstKey('onTouchesDown');

    setWindowSize({ width: 844, height: 390 });

    expect(keyboard.isNoteSounding(C3)).toBe(false);
  });

  it('plays again after its keyboard was hidden under the finger', async () => {
    const { keyboard } = (await renderPlayerWithKeys()).controls;
    await touchFirstKey('onTouchesDown');
    await pressControl('tab', 'XY pad');
    expect(keyboard.isNoteSounding(C3)).toBe(false);
    await pressControl('tab', 'Play');

    await touchFirstKey('onTouchesDown');

    expect(keyboard.isNoteSounding(C3)).toBe(true);
  });
});

it('plays a held note through a 100 ms task that follows a touch on a pane tab', async () => {
  const player = await renderPlayerWithKeys();
  await touchFirstKey('onTouchesDown');
  await playAudio(player, 650);
  fireEvent(screen.getByRole('tab', { name: 'Parameters' }), 'startShouldSetResponderCapture');
  await playAudio(player, 50);

  const quantumPeaks: number[] = [];
  player.audioOutput.subscribeToQuanta(({ samples }) => quantumPeaks.push(measurePeak(samples.left)));
  player.audioOutput.skipSeconds(0.1);

  expect(Math.min(...quantumPeaks)).toBeGreaterThan(0);
});

it('prefetches no audio at the start of a recording, where it would delay the first note', async () => {
  const { session } = (await renderPlayer()).controls;
  const prefetchAudio = jest.spyOn(session, 'prefetchAudio');
  const beginTap = (label: string) =>
    screen.UNSAFE_getByProps({ label }).findByType(GestureDetector).props.gesture.handlers.onBegin();

  beginTap('Record');
  await pressControl('button', 'Record');
  expect(prefetchAudio).not.toHaveBeenCalled();

  beginTap('Stop recording');
  await pressControl('button', 'Stop recording');
  expect(prefetchAudio).toHaveBeenCalled();
});

it('reads no shared value during render after a plugin opened behind another tab', async () => {
  const { peer, session } = await renderPlayer();
  await pressControl('button', 'Hide player');
  const warn = jest.spyOn(console, 'warn');

  act(() => void openPlugin(peer, { ...STUDIO_CATALOG[1], deviceId: session.plugin.deviceId }));
  await advanceTime();
  await pressControl('tab', 'Recordings');
  setWindowSize({ width: 1180, height: 820 });
  act(() => navigationRef.navigate('Player'));
  await advanceTime();

  expect(screen.getByLabelText('Keyboard')).toBeOnTheScreen();
  expect(warn).not.toHaveBeenCalledWith(expect.stringContaining('Reading from `value`'));
  warn.mockRestore();
});
