import { useFormFactor } from '@lib/hooks/useFormFactor';
import { usePlayerViewStore } from '@lib/stores/playerView';

/** An upright phone starts without the wheels, because they would cost it two of its eight keys. */
export function useAreWheelsShown(): boolean {
  const isWide = useFormFactor() !== 'phone';
  return usePlayerViewStore((view) => view.areWheelsShown ?? isWide);
}
