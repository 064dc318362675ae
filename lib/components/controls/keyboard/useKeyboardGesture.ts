import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture, type ManualGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@lib/util/geometry';

import type { KeyShape } from './keyLayout';
import { applyPointerUpdates, type NoteEvent, type PointerNotes, type PointerUpdate } from './pointerNotes';

export interface NoteHandlers {
  onNoteOn: (note: number, velocity: number) => void;
  onNoteOff: (note: number) => void;
}

/**
 * Maps pointers to notes on the UI thread, so JavaScript runs only when a note starts or ends.
 * The gesture never activates, because an active gesture cancels presses elsewhere on the screen.
 */
export function useKeyboardGesture(keys: KeyShape[], size: Size, { onNoteOn, onNoteOff }: NoteHandlers): ManualGesture {
  const pointerNotes = useSharedValue<PointerNotes>({});
  const [pressedNotes] = useState(() => new Set<number>());

  const emitEvents = useCallback(
    (events: NoteEvent[]) => {
      for (const { note, velocity } of events) {
        if (velocity > 0) {
          onNoteOn(note, velocity);
          pressedNotes.add(note);
        } else if (pressedNotes.delete(note)) {
          onNoteOff(note);
        }
      }
    },
    [onNoteOn, onNoteOff, pressedNotes],
  );

  // A keyboard that is hidden or unmounted under a finger, as on rotation, receives no cancel event.
  useEffect(
    () => () => {
      emitEvents([...pressedNotes].map((note) => ({ note, velocity: 0 })));
      pointerNotes.set({});
    },
    [emitEvents, pressedNotes, pointerNotes],
  );

  return useMemo(() => {
    const applyUpdates = (updates: PointerUpdate[]): void => {
      'worklet';
      const result = applyPointerUpdates(keys, pointerNotes.get(), updates);
      if (result.events.length > 0) {
        scheduleOnRN(emitEvents, result.events);
      }
      pointerNotes.set(result.pointerNotes);
    };
    const movePointers = (touches: TouchData[]): void => {
      'worklet';
      applyUpdates(touches.map(({ id, x, y }) => ({ id, position: { x: x / size.width, y: y / size.height } })));
    };
    const liftAllPointers = (): void => {
      'worklet';
      applyUpdates(Object.keys(pointerNotes.get()).map((id) => ({ id: Number(id) })));
    };

    return Gesture.Manual()
      .withTestId('keyboard')
      .onTouchesDown((event) => movePointers(event.changedTouches))
      .onTouchesMove((event) => movePointers(event.changedTouches))
      .onTouchesUp((event, stateManager) => {
        applyUpdates(event.changedTouches.map(({ id }) => ({ id })));
        if (event.numberOfTouches === 0) {
          stateManager.fail();
        }
      })
      .onTouchesCancelled(liftAllPointers)
      .onFinalize(liftAllPointers);
  }, [keys, size, emitEvents, pointerNotes]);
}
