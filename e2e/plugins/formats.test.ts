import { measurePitch, measureRms } from '@/dev/testing/audioAnalysis';
import { type ControlsDriver, SAMPLE_RATE } from '@/dev/testing/controlsDriver';
import { createMemoryRecordStore } from '@/dev/testing/memoryStorage';
import { pollUntil } from '@/dev/testing/pollUntil';
import { defineTestPlugin, describeWithRequirements, WORKER } from '@/dev/testing/requirements';
import { setUpServerControls } from '@/dev/testing/serverControls';
import type { ParameterAddress } from '@lib/api';
import { formatParameter } from '@lib/parameters/format';
import { requireParameter } from '@lib/player/controls/parameterReference';
import type { SessionControls } from '@lib/player/controls/sessionControls';
import { setParameterFromText } from '@lib/player/controls/typedEntry';

const BUNDLES = [
  ...['vst3-juce/juce_synth.vst3', 'vst3/dpf_synth.vst3', 'clap/dpf_synth.clap', 'lv2/gain.lv2'].map(defineTestPlugin),
  { path: '/usr/lib/vst3/ZamEQ2.vst3', debianPackage: 'zam-plugins' },
  { path: '/usr/lib/clap/ZamEQ2.clap', debianPackage: 'zam-plugins' },
];

describeWithRequirements('VST3 and CLAP through the app', [WORKER, ...BUNDLES], () => {
  const { findPlugin, openPlugin } = setUpServerControls(BUNDLES);

  function findAddress({ session }: SessionControls, name: string, instanceId = 0) {
    const { parameters } = session.getStatus().instances.find((instance) => instance.instanceId === instanceId)!;
    return { instanceId, index: parameters.findIndex((parameter) => parameter.name === name) };
  }

  /** The host sends the plugin's text a moment after each change. */
  function waitForText({ session }: SessionControls, address: ParameterAddress, expectedText: string) {
    return pollUntil(
      () => formatParameter(requireParameter(session, address)),
      (text) => text === expectedText,
    );
  }

  async function playNote({ controls, captureSeconds }: ControlsDriver) {
    controls.keyboard.pressKey(69, 100);
    await captureSeconds(0.3);
    const samples = await captureSeconds(0.5);
    controls.keyboard.releaseKey(69);
    return samples;
  }

  it('Acceptance check 7: Morph midpoint, on a synth that exposes only normalized values', async () => {
    const { controls } = await openPlugin('Test JUCE Synth');
    const cutoff = findAddress(controls, 'Cutoff');
    for (const [slot, text] of ['200', '1,0 kHz'].entries()) {
      await setParameterFromText(controls.session, cutoff, text);
      await controls.snapshots.saveSlot(slot);
    }

    controls.morph.setPosition(0.5);

    await expect(waitForText(controls, cutoff, '600.0 Hz')).resolves.toBe('600.0 Hz');
  });

  it.each(['loud', '99 kHz'])('refuses "%s", which the plugin itself would misread', async (text) => {
    const { controls } = await openPlugin('Test JUCE Synth');
    const cutoff = findAddress(controls, 'Cutoff');
    await expect(setParameterFromText(controls.session, cutoff, text)).rejects.toThrow('The plugin has no such value');
  });

  it.each([
    ['Test JUCE Synth', 'vst3'],
    ['Test DPF Synth', 'vst3'],
    ['Test DPF Synth', 'clap'],
  ] as const)('reopens %s as %s with the same sound', async (name, format) => {
    const recordStore = createMemoryRecordStore();
    const driver = await openPlugin(name, { format, recordStore });
    driver.controls.session.setParameter(findAddress(driver.controls, 'Level'), 0.1);
    const expectedRms = measureRms(await playNote(driver));
    await driver.controls.close();

    const samples = await playNote(await openPlugin(name, { format, recordStore }));

    expect(measurePitch(samples, SAMPLE_RATE)).toBeCloseTo(440, 0);
    expect(measureRms(samples) / expectedRms).toBeCloseTo(1, 1);
  });

  it('runs effects of all three formats after a CLAP instrument', async () => {
    const driver = await openPlugin('Test DPF Synth', { format: 'clap' });
    const { session } = driver.controls;
    const dryRms = measureRms(await playNote(driver));
    await session.addEffect(findPlugin('Test Gain').id);
    for (const format of ['vst3', 'clap'] as const) {
      const instanceId = await session.addEffect(findPlugin('ZamEQ2', format).id);
      await setParameterFromText(session, findAddress(driver.controls, 'Master Gain', instanceId), '-6');
    }

    const expectedGain = 0.5 * 10 ** (-12 / 20);
    expect(measureRms(await playNote(driver)) / dryRms).toBeCloseTo(expectedGain, 2);
  });
});
