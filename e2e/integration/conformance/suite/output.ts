import { concatenateChunks, measureLargestStep, measurePeak } from '@/dev/testing/audioAnalysis';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';
import { INPUT_LEVEL, processConstant } from '../support/signals';

/** One second of input. */
const RECOVERY_BLOCK_COUNT = 6;

export function defineOutputTests(fixture: Fixture): void {
  it.each([
    [-60, 0],
    [-20, 0.1],
    [12, 3.981],
  ])('fades to a volume of %d dB', async (gainDb, expectedGain) => {
    const session = await fixture.openPassThrough();
    const earlierSamples = await processConstant(session);
    session.sendNotification('volume', { gainDb });
    const laterSamples = await processConstant(session);
    const levelChange = Math.abs(expectedGain - 1) * INPUT_LEVEL;
    expect(laterSamples.at(-1)).toBeCloseTo(expectedGain * INPUT_LEVEL, 4);
    expect(measureLargestStep(concatenateChunks([earlierSamples, laterSamples]))).toBeLessThan(levelChange / 50);
  });

  it('rejects a volume that is out of range by name', async () => {
    const session = await fixture.openSession();
    session.sendNotification('volume', { gainDb: 13 });
    expect((await session.waitForMessage('error')).body).toMatchObject(matchError('invalid_message', /gainDb/));
  });

  it.each([NaN, Infinity, -1e6])('mutes a signal of %d, and plays again after it', async (level) => {
    const session = await fixture.openPassThrough();
    expect(measurePeak(await processConstant(session, level))).toBe(0);
    for (let index = 0; index < RECOVERY_BLOCK_COUNT; index++) {
      await processConstant(session);
    }
    expect((await processConstant(session)).at(-1)).toBe(INPUT_LEVEL);
  });

  it('still renders for the recorder with the route none', async () => {
    const session = await fixture.openPassThrough();
    expect(await session.sendRequest('output', { route: 'none' })).toEqual({ route: 'none' });
    expect((await processConstant(session)).at(-1)).toBe(INPUT_LEVEL);
  });

  it('stays on the route here when it has no sound output', async () => {
    const session = await fixture.openPassThrough();
    await expect(session.sendRequest('output', { route: 'there' })).rejects.toMatchObject(
      matchError('output_unavailable'),
    );
    expect((await processConstant(session)).at(-1)).toBe(INPUT_LEVEL);
  });
}
