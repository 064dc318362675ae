import { setTimeout } from 'node:timers/promises';
import { inspect } from 'node:util';

const POLL_INTERVAL_MS = 25;
/** Ends a wait only when the test has failed. It asserts nothing about speed. */
const TIMEOUT_MS = 45_000;

/** Returns the first result of `readValue` that `isExpected` accepts. */
export async function pollUntil<Value>(
  readValue: () => Value | Promise<Value>,
  isExpected: (value: Value) => boolean,
): Promise<Value> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  for (;;) {
    const value = await readValue();
    if (isExpected(value)) {
      return value;
    }
    if (performance.now() > deadlineMs) {
      throw new Error(
        `timed out with the value ${inspect(value, { maxArrayLength: 8 })}, expected ${String(isExpected)}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
