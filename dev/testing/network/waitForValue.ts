import type { Unsubscribe } from 'nanoevents';

/** Resolves with the first result of `getValue` that is neither undefined nor false, checked on each change. */
export function waitForValue<Value>(
  source: { subscribe(listener: () => void): Unsubscribe },
  getValue: () => Value | undefined | false,
): Promise<Value> {
  return new Promise((resolve) => {
    const checkValue = (): void => {
      const value = getValue();
      if (value !== undefined && value !== false) {
        unsubscribe();
        resolve(value);
      }
    };
    const unsubscribe = source.subscribe(checkValue);
    checkValue();
  });
}
