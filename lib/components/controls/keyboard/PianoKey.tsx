import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@lib/hooks/useTheme';
import { formatNoteName, SEMITONES_PER_OCTAVE } from '@lib/midi/notes';

import { ControlText } from '../ControlText';
import { BLACK_KEY_LENGTH, type KeyShape } from './keyLayout';

const KEY_GAP = 2;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface PianoKeyProps {
  shape: KeyShape;
  keyboardWidth: number;
  soundingNotes: SharedValue<number[]>;
  /** Called when a screen reader activates the key. Touches go to the keyboard's gesture instead. */
  onActivate: (note: number) => void;
}

export function PianoKey({ shape, keyboardWidth, soundingNotes, onActivate }: PianoKeyProps): ReactElement {
  const { colors } = useTheme();
  const { note, isBlack } = shape;
  const lightStyle = useAnimatedStyle(() => ({ opacity: soundingNotes.get().includes(note) ? 1 : 0 }));
  const left = Math.round(shape.left * keyboardWidth);
  const width = Math.round((shape.left + shape.width) * keyboardWidth) - left;

  return (
    <View
      accessible
      role="button"
      aria-label={formatNoteName(note)}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={() => onActivate(note)}
      onAccessibilityTap={() => onActivate(note)}
      style={[
        styles.key,
        isBlack
          ? [styles.blackKey, { left, width, backgroundColor: colors.card, borderColor: colors.background }]
          : [styles.whiteKey, { left: left + KEY_GAP / 2, width: width - KEY_GAP, backgroundColor: colors.text }],
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent }, lightStyle]} />
      <View style={[styles.frontEdge, { backgroundColor: isBlack ? colors.white : colors.background }]} />
      {note % SEMITONES_PER_OCTAVE === 0 && (
        <ControlText variant="tab" weight="medium" color="onAccent" style={styles.name}>
          {formatNoteName(note)}
        </ControlText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { position: 'absolute', top: 0, overflow: 'hidden', alignItems: 'center', justifyContent: 'flex-end' },
  whiteKey: { height: '100%', borderRadius: 3, borderBottomLeftRadius: 9, borderBottomRightRadius: 9 },
  blackKey: {
    zIndex: 1,
    height: `${BLACK_KEY_LENGTH * 100}%`,
    borderWidth: KEY_GAP,
    borderTopWidth: 0,
    borderBottomLeftRadius: 7,
    borderBottomRightRadius: 7,
  },
  frontEdge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 5, opacity: 0.1 },
  name: { marginBottom: 9, opacity: 0.7 },
});
