import { SEMITONES_PER_OCTAVE } from '@lib/midi/notes';

/** One piano key. `left` and `width` are fractions of the keyboard's width. */
export interface KeyShape {
  note: number;
  isBlack: boolean;
  left: number;
  width: number;
}

/** The length of a black key, as a fraction of the keyboard's height. */
export const BLACK_KEY_LENGTH = 0.58;

const BLACK_KEY_WIDTH_RATIO = 0.62;
const MIN_WHITE_KEY_WIDTH = 43;
const WHITE_KEY_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

/** The top of a key is soft, but still audible on plugins with a steep velocity curve. */
const MIN_VELOCITY = 32;
const MAX_VELOCITY = 127;
const MAX_NOTE = 127;

/** Returns how many white keys fit in `width` points. A single D after the last C is left out. */
export function countWhiteKeys(width: number): number {
  const fittingCount = Math.floor(width / MIN_WHITE_KEY_WIDTH);
  return fittingCount % WHITE_KEY_SEMITONES.length === 2 ? fittingCount - 1 : fittingCount;
}

/** Returns the keys from `firstNote`, which must be a C, in drawing order: white keys, then black keys. */
export function buildKeyLayout(firstNote: number, whiteKeyCount: number): KeyShape[] {
  const whiteWidth = 1 / whiteKeyCount;
  const blackWidth = whiteWidth * BLACK_KEY_WIDTH_RATIO;
  const whiteKeys = Array.from({ length: whiteKeyCount }, (_, index) => {
    const octave = Math.floor(index / WHITE_KEY_SEMITONES.length);
    const note = firstNote + octave * SEMITONES_PER_OCTAVE + WHITE_KEY_SEMITONES[index % WHITE_KEY_SEMITONES.length];
    return { note, isBlack: false, left: index * whiteWidth, width: whiteWidth };
  });
  const blackKeys = whiteKeys
    .filter((key, index) => index > 0 && key.note - whiteKeys[index - 1].note === 2)
    .map((key) => ({ note: key.note - 1, isBlack: true, left: key.left - blackWidth / 2, width: blackWidth }));
  return [...whiteKeys, ...blackKeys].filter((key) => key.note <= MAX_NOTE);
}

/** Returns the key at (`x`, `y`), both fractions of the keyboard. A finger that drifts above or below keeps a key. */
export function findKey(keys: readonly KeyShape[], x: number, y: number): KeyShape | undefined {
  'worklet';
  for (let index = keys.length - 1; index >= 0; index--) {
    const key = keys[index];
    if (x >= key.left && x < key.left + key.width && (!key.isBlack || y < BLACK_KEY_LENGTH)) {
      return key;
    }
  }
  return undefined;
}

/** Returns the MIDI velocity for a touch at the height fraction `y`: soft at the key's top, loud at its front edge. */
export function computeVelocity(key: KeyShape, y: number): number {
  'worklet';
  const depth = Math.min(1, Math.max(0, key.isBlack ? y / BLACK_KEY_LENGTH : y));
  return Math.round(MIN_VELOCITY + depth * (MAX_VELOCITY - MIN_VELOCITY));
}
