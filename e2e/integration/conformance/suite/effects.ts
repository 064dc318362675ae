import type { EffectSlot } from '@lib/api';
import { MAIN_INSTANCE_ID, MAX_EFFECT_COUNT } from '@lib/constants/protocol';

import { concatenateChunks, measureLargestStep } from '@/dev/testing/audioAnalysis';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';
import { INPUT_LEVEL, processConstant } from '../support/signals';

const SILENT_ID = 1;
const NEUTRAL_ID = 2;
/** A fade of at least 50 frames. A switch without one steps by the whole INPUT_LEVEL. */
const MAX_STEP = INPUT_LEVEL / 50;
const UNKNOWN_SLOT: EffectSlot = { instanceId: 9, pluginId: 'lv2:unknown', bypass: false };

type SlotArguments = Parameters<Fixture['createEffectSlot']>;

export function defineEffectTests(fixture: Fixture): void {
  it.each<[string, SlotArguments[], SlotArguments[], number]>([
    ['adds', [], [[SILENT_ID]], 0],
    ['removes', [[SILENT_ID]], [], INPUT_LEVEL],
    ['bypasses', [[SILENT_ID]], [[SILENT_ID, true]], INPUT_LEVEL],
    ['enables', [[SILENT_ID, true]], [[SILENT_ID]], 0],
    ['moves', [[SILENT_ID], [NEUTRAL_ID]], [[NEUTRAL_ID], [SILENT_ID]], 0],
  ])('%s an effect without a click', async (_, firstSlots, secondSlots, expectedLevel) => {
    const sounds = [fixture.createEffectSound(SILENT_ID, 'silent'), fixture.createEffectSound(NEUTRAL_ID, 'neutral')];
    const effects = secondSlots.map((slot) => fixture.createEffectSlot(...slot));
    const session = await fixture.openPassThrough({
      effects: firstSlots.map((slot) => fixture.createEffectSlot(...slot)),
      sounds,
    });
    const earlierSamples = await processConstant(session);
    expect((await session.sendRequest('effects', { effects, sounds })).effects).toEqual(effects);
    const laterSamples = await processConstant(session);
    expect(laterSamples.at(-1)).toBeCloseTo(expectedLevel, 6);
    expect(measureLargestStep(concatenateChunks([earlierSamples, laterSamples]))).toBeLessThan(MAX_STEP);
  });

  it('describes only the effects that a request loaded', async () => {
    const session = await fixture.openSession({ effects: [fixture.createEffectSlot(1)] });
    const effects = [fixture.createEffectSlot(2), fixture.createEffectSlot(1)];
    expect((await session.sendRequest('effects', { effects })).instances).toMatchObject([{ instanceId: 2 }]);
  });

  it("sets an effect's parameters by its instance id", async () => {
    const sounds = [fixture.createEffectSound(5, 'silent')];
    const session = await fixture.openPassThrough({ effects: [fixture.createEffectSlot(5)], sounds });
    const { neutralEffectValues } = fixture.host.plugins;
    const changes = session.chain.instances[1].parameters
      .filter(({ id }) => id in neutralEffectValues)
      .map(({ id, index }) => ({ instanceId: 5, index, value: neutralEffectValues[id] }));
    session.sendNotification('param', { changes });
    expect((await processConstant(session)).at(-1)).toBe(INPUT_LEVEL);
  });

  function createEffectSlots(slotCount: number): EffectSlot[] {
    return Array.from({ length: slotCount }, (_, index) => fixture.createEffectSlot(index + 1));
  }

  it('accepts four effects', async () => {
    const { chain } = await fixture.openSession({ effects: createEffectSlots(MAX_EFFECT_COUNT) });
    expect(chain.effects).toHaveLength(4);
  });

  it('rejects a fifth effect by the name of the limit', async () => {
    const reply = (await fixture.openSession()).sendRequest('effects', {
      effects: createEffectSlots(MAX_EFFECT_COUNT + 1),
    });
    await expect(reply).rejects.toMatchObject(matchError('limit_exceeded', /4 effects/));
  });

  it('rejects an open with five effects by the name of the limit', async () => {
    const reply = fixture.openSession({ effects: createEffectSlots(MAX_EFFECT_COUNT + 1) });
    await expect(reply).rejects.toMatchObject(matchError('limit_exceeded', /4 effects/));
  });

  it.each([
    ['a repeated instance id', [1, 1]],
    ["the main plugin's instance id", [MAIN_INSTANCE_ID]],
  ])('rejects %s by name', async (_, instanceIds) => {
    const effects = instanceIds.map((instanceId) => fixture.createEffectSlot(instanceId));
    const reply = (await fixture.openSession()).sendRequest('effects', { effects });
    await expect(reply).rejects.toMatchObject(matchError('invalid_message', /instanceId/));
  });

  it('rejects an instrument as an effect', async () => {
    const effects = [{ ...UNKNOWN_SLOT, pluginId: fixture.host.plugins.exactInstrumentId }];
    const reply = (await fixture.openSession()).sendRequest('effects', { effects });
    await expect(reply).rejects.toMatchObject(matchError('invalid_message', /effect/));
  });

  it('leaves the chain unchanged when one effect fails to load', async () => {
    const session = await fixture.openPassThrough();
    const request = {
      effects: [fixture.createEffectSlot(1), UNKNOWN_SLOT],
      sounds: [fixture.createEffectSound(1, 'silent')],
    };
    await expect(session.sendRequest('effects', request)).rejects.toMatchObject(matchError('plugin_not_found'));
    expect((await processConstant(session)).at(-1)).toBe(INPUT_LEVEL);
  });

  it('opens without an effect that fails to load, and reports it', async () => {
    const { chain } = await fixture.openSession({ effects: [UNKNOWN_SLOT, fixture.createEffectSlot(1)] });
    expect(chain).toMatchObject({
      effects: [{ instanceId: 1 }],
      problems: [{ instanceId: UNKNOWN_SLOT.instanceId, kind: 'effect_failed' }],
    });
  });
}
