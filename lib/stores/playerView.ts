import { create } from 'zustand';

import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { SEMITONES_PER_OCTAVE } from '@lib/midi/notes';
import { clampValue } from '@lib/parameters/range';

import { useSessionStore } from './session';

export type PlayerPane = 'play' | 'xyPad' | 'parameters' | 'effects' | 'window';

interface PlayerView {
  pane: PlayerPane;
  /** The instrument or effect that the Parameters and Window panes show. */
  instanceId: number;
  /** The search text of the Parameters pane, by instance id. */
  parameterQueries: Record<number, string | undefined>;
  /** The MIDI note of the keyboard's leftmost key. */
  firstNote: number;
  /** Undefined until the user chooses. The wheels then show wherever the screen is wide. */
  areWheelsShown: boolean | undefined;
  /** Whether the XY pad and Window panes of a phone show the keyboard. */
  isOptionalKeyboardShown: boolean;
  /** Whether the Window pane of a tablet also takes the space of the knobs. */
  isWindowEnlarged: boolean;
  /** Whether a drag on the plugin's window turns the mouse wheel. */
  isWindowScrollMode: boolean;
  isWindowTextInputShown: boolean;
}

const C3_NOTE = 48;
/** From C0 to C7, which reaches both ends of a piano. */
export const FIRST_NOTE_RANGE = { min: 12, max: 96 };

const INITIAL_VIEW: PlayerView = {
  pane: 'play',
  instanceId: MAIN_INSTANCE_ID,
  parameterQueries: {},
  firstNote: C3_NOTE,
  areWheelsShown: undefined,
  isOptionalKeyboardShown: false,
  isWindowEnlarged: false,
  isWindowScrollMode: false,
  isWindowTextInputShown: false,
};

/** What the Player shows. It outlives a rotation, which replaces the Player's components, but not the session. */
export const usePlayerViewStore = create<PlayerView>(() => INITIAL_VIEW);

export function updatePlayerView(changes: Partial<PlayerView>): void {
  usePlayerViewStore.setState(changes);
}

/** Moves the keyboard up by `octaveCount`, as far as FIRST_NOTE_RANGE allows. */
export function shiftOctave(octaveCount: number): void {
  const firstNote = usePlayerViewStore.getState().firstNote + octaveCount * SEMITONES_PER_OCTAVE;
  updatePlayerView({ firstNote: clampValue(firstNote, FIRST_NOTE_RANGE) });
}

useSessionStore.subscribe(({ active }, previous) => {
  if (active?.session !== previous.active?.session) {
    updatePlayerView(INITIAL_VIEW);
  }
});
