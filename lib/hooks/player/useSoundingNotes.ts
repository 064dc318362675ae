import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { MAX_DATA_VALUE } from '@lib/midi/messages';

import { useSessionControls } from './useActiveSession';

const ALL_NOTES = Array.from({ length: MAX_DATA_VALUE + 1 }, (_, note) => note);

/** Returns the notes that fingers, Hold or a MIDI controller keep sounding, for the UI thread. */
export function useSoundingNotes(): SharedValue<number[]> {
  const { keyboard } = useSessionControls();
  const soundingNotes = useSharedValue<number[]>([]);

  useEffect(() => {
    const notes = new Set(ALL_NOTES.filter((note) => keyboard.isNoteSounding(note)));
    soundingNotes.set([...notes]);
    return keyboard.events.on('note', (note, isSounding) => {
      if (isSounding) {
        notes.add(note);
      } else {
        notes.delete(note);
      }
      soundingNotes.set([...notes]);
    });
  }, [keyboard, soundingNotes]);

  return soundingNotes;
}
