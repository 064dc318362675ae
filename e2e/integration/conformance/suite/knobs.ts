import type { Knob, Modulation } from '@lib/api';
import { MAIN_INSTANCE_ID, MAX_KNOB_COUNT } from '@lib/constants/protocol';

import { measureRms, measureSpectralCentroid, measureWindows } from '@/dev/testing/audioAnalysis';
import { SAMPLE_RATE, type SessionDriver } from '@/dev/testing/host/sessionDriver';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';
import { measureSettledRms, NOTE_ON_A4, SETTLING_SECONDS } from '../support/signals';

const SLOT = 3;
/** A quarter of this LFO's period is 3,000 frames. */
const LFO: Modulation = {
  type: 'lfo',
  depth: 1,
  rateHz: 4,
  shape: 'sine',
  smoothing: 0,
  attackMs: 10,
  releaseMs: 100,
  timeMs: 500,
};
const QUARTER_PERIOD_FRAME_COUNT = SAMPLE_RATE / LFO.rateHz / 4;
const BASE_CUTOFF_HZ = 100;

function createKnob(session: SessionDriver, parameterId: string, modulation: Partial<Modulation> = {}): Knob {
  const { index, min, max } = session.getParameter(parameterId);
  return { slot: SLOT, instanceId: MAIN_INSTANCE_ID, index, min, max, modulation: { ...LFO, ...modulation } };
}

/** Returns the highest spectral centroid within a second of audio. */
async function measureMaxBrightness(session: SessionDriver): Promise<number> {
  const samples = await session.renderSeconds(1);
  return Math.max(...measureWindows(samples, 1024, (window) => measureSpectralCentroid(window, SAMPLE_RATE) || 0));
}

export function defineKnobTests(fixture: Fixture): void {
  it.each<Partial<Modulation>>([
    { type: 'lfo' },
    // At this rate, the chance that no target within the second raises the cutoff is below one in a million.
    { type: 'random', rateHz: 30 },
    { type: 'follower' },
    { type: 'swell' },
  ])('makes the modulator $type audible', async (modulation) => {
    const session = await fixture.openSynth();
    session.setParameter('cutoff', BASE_CUTOFF_HZ);
    await session.sendRequest('knobs', { knobs: [createKnob(session, 'cutoff', { ...modulation, depth: 0 })] });
    session.sendMidi(NOTE_ON_A4);
    await session.renderSeconds(SETTLING_SECONDS);
    const plainBrightness = await measureMaxBrightness(session);
    await session.sendRequest('knobs', { knobs: [createKnob(session, 'cutoff', modulation)] });
    expect(await measureMaxBrightness(session)).toBeGreaterThan(1.5 * plainBrightness);
  });

  it("reports base + depth × (max − min) × mod at the block's end, in the knob's slot only", async () => {
    const session = await fixture.openSession();
    const { value, min, max } = session.getParameter('level');
    await session.sendRequest('knobs', { knobs: [createKnob(session, 'level', { depth: 0.25 })] });
    const { modulatedValues } = await session.renderBlock({ frameCount: QUARTER_PERIOD_FRAME_COUNT });
    expect(Object.entries(modulatedValues)).toEqual([[String(SLOT), expect.closeTo(value + 0.25 * (max - min), 3)]]);
  });

  it("clamps the modulated value to the knob's range", async () => {
    const session = await fixture.openSession();
    const { value } = session.getParameter('level');
    await session.sendRequest('knobs', { knobs: [{ ...createKnob(session, 'level'), max: value + 0.125 }] });
    const { modulatedValues } = await session.renderBlock({ frameCount: QUARTER_PERIOD_FRAME_COUNT });
    expect(modulatedValues[SLOT]).toBe(value + 0.125);
  });

  it('keeps the phase when the depth changes', async () => {
    const session = await fixture.openSession();
    await session.sendRequest('knobs', { knobs: [createKnob(session, 'level', { depth: 0.1 })] });
    await session.renderBlock({ frameCount: QUARTER_PERIOD_FRAME_COUNT });
    await session.sendRequest('knobs', { knobs: [createKnob(session, 'level', { depth: 0.2 })] });
    const { modulatedValues } = await session.renderBlock({ frameCount: QUARTER_PERIOD_FRAME_COUNT });
    expect(modulatedValues[SLOT]).toBeCloseTo(session.getParameter('level').value, 3);
  });

  it('never changes the base value', async () => {
    const session = await fixture.openSession();
    await session.sendRequest('knobs', { knobs: [createKnob(session, 'level')] });
    await session.renderBlock({ frameCount: QUARTER_PERIOD_FRAME_COUNT });
    expect((await session.exportSounds())[0].values.level).toBe(session.getParameter('level').value);
  });

  it('returns to the base value when the knob is removed', async () => {
    const session = await fixture.openSession();
    session.setParameter('level', session.getParameter('level').min);
    await session.sendRequest('knobs', { knobs: [createKnob(session, 'level', { type: 'swell', timeMs: 1 })] });
    session.sendMidi(NOTE_ON_A4);
    const modulatedRms = measureRms(await session.renderSeconds(0.2));
    await session.sendRequest('knobs', { knobs: [] });
    expect(await measureSettledRms(session)).toBeLessThan(modulatedRms / 10);
  });

  async function requestKnobs(knobCount: number): Promise<unknown> {
    const session = await fixture.openSession();
    const knobs = Array.from({ length: knobCount }, (_, slot) => ({ ...createKnob(session, 'level'), slot }));
    return session.sendRequest('knobs', { knobs });
  }

  it('accepts eight knobs', async () => {
    await expect(requestKnobs(MAX_KNOB_COUNT)).resolves.toEqual({});
  });

  it('rejects a ninth knob by the name of the limit', async () => {
    await expect(requestKnobs(MAX_KNOB_COUNT + 1)).rejects.toMatchObject(matchError('limit_exceeded', /8 knobs/));
  });

  it.each<[string, Partial<Knob>, object]>([
    ['slot 8', { slot: 8 }, matchError('limit_exceeded', /slot 8/)],
    ['a repeated slot', { slot: SLOT }, matchError('invalid_message', /slot 3/)],
    ['an unknown parameter', { index: 9999 }, matchError('invalid_message', /9999/)],
    ['min above max', { min: 1, max: 0 }, matchError('invalid_message', /slot 0/)],
    ['an overflowing range', { min: -1e308, max: 1e308 }, matchError('invalid_message', /slot 0/)],
  ])('rejects a knob with %s by name, along with the other knobs', async (_, changes, expectedError) => {
    const session = await fixture.openSession();
    const knob = createKnob(session, 'level');
    await expect(
      session.sendRequest('knobs', { knobs: [knob, { ...knob, slot: 0, ...changes }] }),
    ).rejects.toMatchObject(expectedError);
    expect((await session.renderBlock({ frameCount: 128 })).modulatedValues).toEqual([]);
  });
}
