import { useEffect } from 'react';
import {
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const FOLLOW_DURATION_MS = 90;
/** The time that the last position of a drag needs to come back as a prop. */
const SETTLE_DELAY_MS = 150;

/**
 * Returns the position, in 0..1, at which a control is drawn. A gesture writes it directly while `isDragging` is set;
 * otherwise it glides to `position`.
 */
export function useControlPosition(position: number, isDragging: SharedValue<boolean>): SharedValue<number> {
  const targetPosition = useSharedValue(position);
  const displayedPosition = useSharedValue(position);

  useEffect(() => targetPosition.set(position), [position, targetPosition]);

  useAnimatedReaction(
    () => (isDragging.get() ? null : targetPosition.get()),
    (target, previousTarget) => {
      if (target === null) {
        return;
      }
      const glide = withTiming(target, { duration: FOLLOW_DURATION_MS, reduceMotion: ReduceMotion.System });
      if (previousTarget !== null && previousTarget !== target) {
        displayedPosition.set(glide);
      } else if (displayedPosition.get() !== target) {
        // By default, reduced motion would skip the delay as well as the glide.
        displayedPosition.set(withDelay(SETTLE_DELAY_MS, glide, ReduceMotion.Never));
      }
    },
  );

  return displayedPosition;
}
