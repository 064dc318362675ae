import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { PianoKeyboard } from '@lib/components/controls/keyboard/PianoKeyboard';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useAreWheelsShown } from '@lib/hooks/player/useAreWheelsShown';
import { useSoundingNotes } from '@lib/hooks/player/useSoundingNotes';
import { usePlayerViewStore } from '@lib/stores/playerView';

import { ModWheel, PitchWheel } from './PerformanceWheels';

interface SessionKeyboardProps {
  /** A short keyboard has no room for the wheels. */
  isShort?: boolean;
}

/** Fills its parent. */
export function SessionKeyboard({ isShort }: SessionKeyboardProps): ReactElement {
  const { keyboard } = useSessionControls();
  const firstNote = usePlayerViewStore((view) => view.firstNote);
  const hasWheels = useAreWheelsShown() && !isShort;
  const soundingNotes = useSoundingNotes();
  const pressKey = useCallback((note: number, velocity: number) => keyboard.pressKey(note, velocity), [keyboard]);
  const releaseKey = useCallback((note: number) => keyboard.releaseKey(note), [keyboard]);

  return (
    <View style={styles.row}>
      {hasWheels && <PitchWheel />}
      {hasWheels && <ModWheel />}
      <PianoKeyboard firstNote={firstNote} soundingNotes={soundingNotes} onNoteOn={pressKey} onNoteOff={releaseKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: 5 },
});
