import { computeVelocity, findKey, type KeyShape } from './keyLayout';

/** The note under each pointer, by pointer id. */
export type PointerNotes = Readonly<Record<number, number>>;

/** A pointer's position as fractions of the keyboard, or no position once it is lifted. */
export interface PointerUpdate {
  id: number;
  position?: { x: number; y: number };
}

/** A `velocity` of 0 releases the note, as in MIDI. */
export interface NoteEvent {
  note: number;
  velocity: number;
}

/**
 * Returns the note events that `updates` cause. A slide presses the new key before it releases the old one, so a
 * monophonic synth plays it legato. A key under two pointers sounds once, until both are lifted.
 */
export function applyPointerUpdates(
  keys: readonly KeyShape[],
  previousNotes: PointerNotes,
  updates: readonly PointerUpdate[],
): { pointerNotes: PointerNotes; events: NoteEvent[] } {
  'worklet';
  const pointerNotes = { ...previousNotes };
  const events: NoteEvent[] = [];
  for (const { id, position } of updates) {
    const previousNote: number | undefined = pointerNotes[id];
    const key = position && findKey(keys, position.x, position.y);
    if (position && key) {
      if (!Object.values(pointerNotes).includes(key.note)) {
        events.push({ note: key.note, velocity: computeVelocity(key, position.y) });
      }
      pointerNotes[id] = key.note;
    } else {
      delete pointerNotes[id];
    }
    if (previousNote !== undefined && !Object.values(pointerNotes).includes(previousNote)) {
      events.push({ note: previousNote, velocity: 0 });
    }
  }
  return { pointerNotes, events };
}
