/** The part of the benchmark that runs inside Hermes. */

export const SAMPLE_RATE = 48_000;

/** Prepares a workload, and returns the function that does its work for one 128-frame block. */
export type WorkloadFactory = () => Promise<() => void>;

/** Hermes's shell exits with status 0 after an unhandled rejection, so success is reported with this line. */
export const SUCCESS_LINE = 'finished';

/** Promise callbacks, such as a recording's file writes, run once per this many blocks. */
const BLOCKS_PER_TASK = 64;

declare function print(text: string): void;

export async function runWorkload(createWorkload: WorkloadFactory, blockCount: number): Promise<void> {
  // React Native provides `performance`, and the shell does not.
  Object.assign(globalThis, { performance: { now: Date.now } });
  try {
    const processBlock = await createWorkload();
    for (let index = 1; index <= blockCount; index++) {
      processBlock();
      if (index % BLOCKS_PER_TASK === 0) {
        await new Promise((resolve) => setTimeout(resolve, 0));
      }
    }
    print(SUCCESS_LINE);
  } catch (error) {
    print(String(error instanceof Error ? error.stack : error));
  }
}
