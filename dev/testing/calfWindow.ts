/** Positions in the window of Calf Monosynth 0.90, in its own pixels. */
export const CALF_MONOSYNTH_WINDOW = { width: 1060, cutoffKnob: { x: 308, y: 410 } };
