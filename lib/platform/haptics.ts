/** `selection` marks a step or a choice, `impact` a pick-up or a long press, and the other two an outcome. */
export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
