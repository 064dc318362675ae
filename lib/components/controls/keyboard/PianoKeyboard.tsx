import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useLayoutSize } from '@lib/hooks/useLayoutSize';

import { buildKeyLayout, countWhiteKeys } from './keyLayout';
import { PianoKey } from './PianoKey';
import { type NoteHandlers, useKeyboardGesture } from './useKeyboardGesture';

/** A screen reader's activation has neither a touch position nor a release. */
const ACTIVATED_NOTE_VELOCITY = 96;
const ACTIVATED_NOTE_DURATION_MS = 500;

interface PianoKeyboardProps extends NoteHandlers {
  /** The MIDI note of the leftmost key, which must be a C. */
  firstNote: number;
  /** The notes whose keys are lit. */
  soundingNotes: SharedValue<number[]>;
}

/** Fills its parent with as many keys as fit. Playing it causes no React render. */
export const PianoKeyboard = memo(function PianoKeyboard({
  firstNote,
  soundingNotes,
  onNoteOn,
  onNoteOff,
}: PianoKeyboardProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const whiteKeyCount = countWhiteKeys(size.width);
  const keys = useMemo(() => buildKeyLayout(firstNote, whiteKeyCount), [firstNote, whiteKeyCount]);
  // A screen reader follows the order of the children.
  const keysByPitch = [...keys].sort((first, second) => first.note - second.note);
  const gesture = useKeyboardGesture(keys, size, { onNoteOn, onNoteOff });

  function playShortNote(note: number): void {
    onNoteOn(note, ACTIVATED_NOTE_VELOCITY);
    setTimeout(() => onNoteOff(note), ACTIVATED_NOTE_DURATION_MS);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View role="group" aria-label="Keyboard" style={styles.keyboard} onLayout={handleLayout}>
        {keysByPitch.map((shape) => (
          <PianoKey
            key={shape.note - firstNote}
            shape={shape}
            keyboardWidth={size.width}
            soundingNotes={soundingNotes}
            onActivate={playShortNote}
          />
        ))}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  keyboard: { flex: 1 },
});
