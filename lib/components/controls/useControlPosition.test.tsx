import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { makeMutable, ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import { useControlPosition } from './useControlPosition';

jest.useFakeTimers();
// ReducedMotionConfig warns that it overrides the system's setting.
jest.spyOn(console, 'warn').mockImplementation();

function ReducedMotionWrapper({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <ReducedMotionConfig mode={ReduceMotion.Always} />
      {children}
    </>
  );
}

it('does not jump back to a stale position after a drag when motion is reduced', async () => {
  const isDragging = makeMutable(true);
  const { result } = renderHook(() => useControlPosition(0.2, isDragging), { wrapper: ReducedMotionWrapper });
  result.current.set(0.8);
  await act(() => jest.advanceTimersByTimeAsync(50));

  isDragging.set(false);
  await act(() => jest.advanceTimersByTimeAsync(50));

  expect(result.current.get()).toBe(0.8);
});
