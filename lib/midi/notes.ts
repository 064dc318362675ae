export const SEMITONES_PER_OCTAVE = 12;

const NOTE_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];

/** Returns the scientific pitch name: MIDI note 60 is C4. */
export function formatNoteName(note: number): string {
  return `${NOTE_NAMES[note % SEMITONES_PER_OCTAVE]}${Math.floor(note / SEMITONES_PER_OCTAVE) - 1}`;
}
