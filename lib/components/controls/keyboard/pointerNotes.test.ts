import fc from 'fast-check';

import { formatNoteName } from '@lib/midi/notes';

import { buildKeyLayout } from './keyLayout';
import { applyPointerUpdates, type NoteEvent, type PointerNotes, type PointerUpdate } from './pointerNotes';

const C3 = 48;
const WHITE_KEY_COUNT = 15;
const keys = buildKeyLayout(C3, WHITE_KEY_COUNT);

function touchWhiteKey(id: number, keyIndex: number, y = 1): PointerUpdate {
  return { id, position: { x: (keyIndex + 0.5) / WHITE_KEY_COUNT, y } };
}

function collectEvents(updates: PointerUpdate[]): NoteEvent[] {
  let pointerNotes: PointerNotes = {};
  return updates.flatMap((update) => {
    const result = applyPointerUpdates(keys, pointerNotes, [update]);
    pointerNotes = result.pointerNotes;
    return result.events;
  });
}

describe('applyPointerUpdates', () => {
  it('plays one note for each of ten fingers', () => {
    const events = collectEvents(Array.from({ length: 10 }, (_, index) => touchWhiteKey(index, index)));

    expect(events.map((event) => event.note)).toEqual([48, 50, 52, 53, 55, 57, 59, 60, 62, 64]);
  });

  it('plays the black key where it overlaps a white key', () => {
    const [event] = collectEvents([{ id: 0, position: { x: 0.95 / WHITE_KEY_COUNT, y: 0.3 } }]);

    expect(formatNoteName(event.note)).toBe('C♯3');
  });

  it('raises the velocity towards the front edge of the key', () => {
    const events = collectEvents([touchWhiteKey(0, 0, 0), touchWhiteKey(1, 1, 0.5), touchWhiteKey(2, 2, 1)]);

    expect(events.map((event) => event.velocity)).toEqual([32, 80, 127]);
  });

  it('presses the next key of a slide before it releases the previous one', () => {
    expect(collectEvents([touchWhiteKey(0, 0), touchWhiteKey(0, 1)]).slice(1)).toEqual([
      { note: 50, velocity: 127 },
      { note: 48, velocity: 0 },
    ]);
  });

  it('emits nothing while a finger moves within its key', () => {
    expect(collectEvents([touchWhiteKey(0, 0, 0.7), touchWhiteKey(0, 0, 0.9)])).toHaveLength(1);
  });

  it('keeps a key down while a second finger is on it', () => {
    expect(collectEvents([touchWhiteKey(0, 0), touchWhiteKey(1, 0), { id: 0 }])).toEqual([{ note: 48, velocity: 127 }]);
  });

  it('releases every note once all fingers are lifted', () => {
    const pointerIds = [0, 1, 2, 3];
    const coordinate = fc.double({ min: -0.2, max: 1.2, noNaN: true });
    const update = fc.record({
      id: fc.constantFrom(...pointerIds),
      position: fc.option(fc.record({ x: coordinate, y: coordinate }), { nil: undefined }),
    });

    fc.assert(
      fc.property(fc.array(update), (updates) => {
        const events = collectEvents([...updates, ...pointerIds.map((id) => ({ id }))]);
        const lastVelocities = new Map(events.map((event) => [event.note, event.velocity]));
        return [...lastVelocities.values()].every((velocity) => velocity === 0);
      }),
      { seed: 1 },
    );
  });
});
