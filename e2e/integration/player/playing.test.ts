import { LockstepAudioOutput } from '@/dev/standins/node/lockstepAudioOutput';
import { measureLargestStep, measurePeak, measurePitch, measureRms } from '@/dev/testing/audioAnalysis';
import {
  CALF_BUNDLE,
  defineTestPlugin,
  describeWithRequirements,
  MDA_BUNDLE,
  WORKER,
} from '@/dev/testing/requirements';
import { setUpServerSessions } from '@/dev/testing/serverSessions';

const BUNDLES = [
  CALF_BUNDLE,
  MDA_BUNDLE,
  ...['probe', 'gain', 'faults'].map((name) => defineTestPlugin(`lv2/${name}.lv2`)),
];
/** Computes `input × gain + offset`. The default gain is 0.5. */
const GAIN_ID = 'lv2:urn:plughop:test:gain';

describeWithRequirements('playing on the real server', [WORKER, ...BUNDLES], () => {
  const { openSession } = setUpServerSessions(BUNDLES);

  /** The probe then outputs the constant 0.5. */
  async function holdProbeNote() {
    const testSession = await openSession('Test Probe');
    testSession.session.sendMidi([0x90, 69, 127]);
    return { ...testSession, captureLevel: async () => (await testSession.captureAudio()).at(-1) };
  }

  it.each([
    ['Calf Monosynth', 44_100],
    ['Calf Monosynth', 48_000],
    ['MDA ePiano', 44_100],
  ])('plays %s in tune at %d Hz', async (pluginName, sampleRate) => {
    const { session, captureAudio } = await openSession(pluginName, { output: new LockstepAudioOutput(sampleRate) });
    session.sendMidi([0x90, 69, 100]);
    expect(Math.abs(measurePitch(await captureAudio(), sampleRate) - 440)).toBeLessThan(3);
  });

  it('delivers samples bit for bit', async () => {
    const { session, findAddress, captureAudio } = await holdProbeNote();
    session.setParameter(findAddress('level'), 0.123456789);
    expect(new Set(await captureAudio())).toEqual(new Set([Math.fround(0.123456789)]));
  });

  it('processes four effects on the host', async () => {
    const { session, captureLevel } = await holdProbeNote();
    await Promise.all([1, 2, 3, 4].map(() => session.addEffect(GAIN_ID)));
    expect(await captureLevel()).toBe(0.5 ** 5);
  });

  it('processes effects in the order of the chain', async () => {
    const { session, findAddress, captureLevel } = await holdProbeNote();
    const instanceId = await session.addEffect(GAIN_ID);
    await session.addEffect(GAIN_ID);
    session.setParameter(findAddress('offset', instanceId), 0.5);
    expect(await captureLevel()).toBe(0.375);
    await session.moveEffect(instanceId, 1);
    expect(await captureLevel()).toBe(0.625);
  });

  it('bypasses, removes and restores an effect without a click or a dropped note', async () => {
    const { session, output, findAddress, captureLevel } = await holdProbeNote();
    const instanceId = await session.addEffect(GAIN_ID);
    session.setParameter(findAddress('gain', instanceId), 0.25);
    const levels = [await captureLevel()];
    const samples: number[] = [];
    output.subscribeToQuanta((quantum) => samples.push(...quantum.samples.left));

    for (const bypass of [true, false]) {
      await session.setEffectBypass(instanceId, bypass);
      levels.push(await captureLevel());
    }
    const removedEffect = await session.removeEffect(instanceId);
    levels.push(await captureLevel());
    await session.restoreEffect(removedEffect);
    levels.push(await captureLevel());

    expect(levels).toEqual([0.125, 0.5, 0.125, 0.5, 0.125]);
    expect(measureLargestStep(samples)).toBeLessThan(0.01);
  });

  it("plays a real reverb's tail after the note", async () => {
    const { session, captureAudio } = await holdProbeNote();
    await session.addEffect('lv2:http://calf.sourceforge.net/plugins/Reverb');
    await captureAudio();
    session.sendMidi([0x80, 69, 0]);
    expect(measureRms(await captureAudio())).toBeGreaterThan(0.001);
  });

  it('is silent on the route none while the meter shows the signal', async () => {
    const { session, captureAudio } = await holdProbeNote();
    await session.setOutput('none');
    let meterPeak = 0;
    session.on('audio', () => (meterPeak = session.getMeter().peakLeft));
    expect([measurePeak(await captureAudio()), meterPeak]).toEqual([0, 0.5]);
  });

  it('clamps a volume that clips, and shows it', async () => {
    const { session, captureLevel } = await holdProbeNote();
    session.setVolume(12);
    expect([await captureLevel(), session.getMeter().isClipping]).toEqual([1, true]);
  });

  it.each([
    ['NaN', 2],
    ['infinity', 3],
    ['an excessive level', 4],
  ])('mutes a plugin that outputs %s', async (_, faultNote) => {
    const { session, captureAudio } = await openSession('Test Faults');
    session.sendMidi([0x90, faultNote, 127]);
    expect(measurePeak(await captureAudio())).toBe(0);
  });
});
