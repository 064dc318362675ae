import type { HapticKind } from '@lib/platform/haptics';
import { getServices } from '@lib/stores/services';

export function playHaptic(kind: HapticKind): void {
  getServices().platform.haptics.playHaptic(kind);
}
