import { clampValue } from '@lib/parameters/range';
import { shiftOctave, usePlayerViewStore } from '@lib/stores/playerView';
import { useSessionStore } from '@lib/stores/session';

/** Semitones upwards from C. These are key positions, so the piano's shape is the same on every layout. */
const NOTE_CODES = [...[...'AWSEDFTGYHUJKOLP'].map((letter) => `Key${letter}`), 'Semicolon'];
const OCTAVE_SHIFTS: Record<string, number> = { KeyZ: -1, KeyX: 1 };
const VELOCITY_CHANGES: Record<string, number> = { KeyC: -20, KeyV: 20 };
const VELOCITY_RANGE = { min: 20, max: 127 };
const INITIAL_VELOCITY = 100;

function isTextField(target: EventTarget | null): boolean {
  const { tagName, type } = (target ?? {}) as Partial<HTMLInputElement>;
  return tagName === 'TEXTAREA' || (tagName === 'INPUT' && type !== 'checkbox');
}

/** Plays the active session from the computer's keyboard, except while a text field has the focus. */
export function startComputerKeyboard(page: Pick<Window, 'addEventListener'>): void {
  // Each key releases the note that it pressed, even after a change of octave or session.
  const releaseFunctions = new Map<string, () => void>();
  let velocity = INITIAL_VELOCITY;

  function handleKeyDown(event: KeyboardEvent): void {
    const { code } = event;
    const { active } = useSessionStore.getState();
    if (event.metaKey) {
      // macOS reports no keyup while Command is down.
      releaseAllKeys();
    }
    if (
      active?.status.state !== 'open' ||
      event.ctrlKey ||
      event.metaKey ||
      event.altKey ||
      isTextField(event.target)
    ) {
      return;
    }
    if (NOTE_CODES.includes(code)) {
      // Firefox can search the page as one types.
      event.preventDefault();
    }
    if (event.repeat || releaseFunctions.has(code)) {
      return;
    }
    if (code in OCTAVE_SHIFTS) {
      shiftOctave(OCTAVE_SHIFTS[code]);
    } else if (code in VELOCITY_CHANGES) {
      velocity = clampValue(velocity + VELOCITY_CHANGES[code], VELOCITY_RANGE);
    } else if (NOTE_CODES.includes(code)) {
      const { keyboard } = active.controls;
      const note = usePlayerViewStore.getState().firstNote + NOTE_CODES.indexOf(code);
      keyboard.pressKey(note, velocity);
      releaseFunctions.set(code, () => keyboard.releaseKey(note));
    }
  }

  function releaseKey(code: string): void {
    releaseFunctions.get(code)?.();
    releaseFunctions.delete(code);
  }

  function releaseAllKeys(): void {
    [...releaseFunctions.keys()].forEach(releaseKey);
  }

  // Capturing, because react-native-web's text fields stop key events from bubbling.
  page.addEventListener('keydown', handleKeyDown, { capture: true });
  page.addEventListener('keyup', ({ code }) => releaseKey(code), { capture: true });
  // A page without the focus receives no keyup.
  page.addEventListener('blur', releaseAllKeys);
  page.addEventListener('contextmenu', releaseAllKeys);
}
