import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';

import { measureSpectralCentroid } from '@/dev/testing/audioAnalysis';
import { SAMPLE_RATE } from '@/dev/testing/host/sessionDriver';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';
import { NOTE_ON_A4, SETTLING_SECONDS } from '../support/signals';

const UNKNOWN_INDEX = 9999;

export function defineParameterTests(fixture: Fixture): void {
  it('describes the cutoff as a continuous value in Hz', async () => {
    const session = await fixture.openSynth();
    expect(session.getParameter('cutoff')).toMatchObject({ unit: 'Hz', kind: 'continuous' });
  });

  it('brightens the sound when the cutoff rises', async () => {
    const session = await fixture.openSynth();
    session.sendMidi(NOTE_ON_A4);
    session.setParameter('cutoff', 200);
    const darkSamples = (await session.renderSeconds(SETTLING_SECONDS)).subarray(-4096);
    session.setParameter('cutoff', 8000);
    const brightSamples = (await session.renderSeconds(0.3)).subarray(-4096);
    expect(measureSpectralCentroid(brightSamples, SAMPLE_RATE)).toBeGreaterThan(
      1.5 * measureSpectralCentroid(darkSamples, SAMPLE_RATE),
    );
  });

  it('clamps a value to the range', async () => {
    const session = await fixture.openSession();
    const { max } = session.getParameter('level');
    session.setParameter('level', max + 100);
    expect((await session.exportSounds())[0].values.level).toBe(max);
  });

  it.each([
    ['an unknown parameter', { instanceId: MAIN_INSTANCE_ID, index: UNKNOWN_INDEX, value: 0 }, /9999/],
    ['an unknown instance', { instanceId: 77, index: 0, value: 0 }, /77/],
    ['a non-finite value', { instanceId: MAIN_INSTANCE_ID, index: 0, value: NaN }, /value/],
  ])('rejects %s by name, along with the rest of its message', async (_, invalidChange, messagePattern) => {
    const session = await fixture.openSession();
    const { index, max, value } = session.getParameter('level');
    session.sendNotification('param', {
      changes: [{ instanceId: MAIN_INSTANCE_ID, index, value: max }, invalidChange],
    });
    expect((await session.waitForMessage('error')).body).toMatchObject(matchError('invalid_message', messagePattern));
    expect((await session.exportSounds())[0].values.level).toBe(value);
  });

  it('converts no text for a parameter without display', async () => {
    const session = await fixture.openSession();
    const { index, min, max } = session.getParameter('level');
    const address = { instanceId: MAIN_INSTANCE_ID, index };
    const spans = [{ ...address, startValue: min, endValue: max }];
    expect(await session.sendRequest('param-parse', { ...address, text: '1' })).toEqual({});
    expect(await session.sendRequest('param-curve', { spans })).toEqual({ curves: [] });
  });

  it('rejects text for an unknown parameter by name', async () => {
    const request = { instanceId: MAIN_INSTANCE_ID, index: UNKNOWN_INDEX, text: '1' };
    const reply = (await fixture.openSession()).sendRequest('param-parse', request);
    await expect(reply).rejects.toMatchObject(matchError('invalid_message', /9999/));
  });
}
