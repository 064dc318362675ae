import { measureSpectralCentroid } from '@/dev/testing/audioAnalysis';
import { type ControlsDriver, SAMPLE_RATE } from '@/dev/testing/controlsDriver';
import { createMemoryRecordStore } from '@/dev/testing/memoryStorage';
import { CALF_BUNDLE, defineTestPlugin, describeWithRequirements, WORKER } from '@/dev/testing/requirements';
import { setUpServerControls } from '@/dev/testing/serverControls';
import { setParameterFromText } from '@lib/player/controls/typedEntry';

const BUNDLES = [CALF_BUNDLE, defineTestPlugin('lv2/probe.lv2'), defineTestPlugin('lv2/state.lv2')];

describeWithRequirements('session controls on the real server', [WORKER, ...BUNDLES], () => {
  const { openPlugin } = setUpServerControls(BUNDLES);

  async function measureBrightness({ captureSeconds }: ControlsDriver) {
    await captureSeconds(0.5);
    return measureSpectralCentroid(await captureSeconds(0.2), SAMPLE_RATE);
  }

  /** The test plugins output a constant. */
  async function measureLevel({ controls, captureSeconds }: ControlsDriver) {
    controls.keyboard.pressKey(60, 127);
    const samples = await captureSeconds(0.2);
    controls.keyboard.releaseKey(60);
    return samples.at(-1)!;
  }

  it("puts Calf Monosynth's cutoff and resonance on the first knobs", async () => {
    const { controls, getAddress } = await openPlugin('Calf Monosynth');
    expect(['cutoff', 'res'].map((id) => controls.knobs.findSlot(getAddress(id)))).toEqual([0, 1]);
  });

  it('brightens the sound as the morph moves from a dark snapshot to a bright one', async () => {
    const driver = await openPlugin('Calf Monosynth');
    const { session, snapshots, morph, keyboard } = driver.controls;
    driver.setValue('env2cutoff', 0);
    driver.setValue('adsr2_cutoff', 0);
    for (const [slot, text] of ['200', '1 kHz'].entries()) {
      await setParameterFromText(session, driver.getAddress('cutoff'), text);
      await snapshots.saveSlot(slot);
    }
    keyboard.pressKey(36, 100);

    const centroidsHz = [];
    for (const position of [0, 0.5, 1]) {
      morph.setPosition(position);
      centroidsHz.push(await measureBrightness(driver));
    }

    expect(centroidsHz[1]).toBeGreaterThan(1.3 * centroidsHz[0]);
    expect(centroidsHz[2]).toBeGreaterThan(1.3 * centroidsHz[1]);
  });

  it('recalls a sound that the plugin keeps only in its state', async () => {
    const driver = await openPlugin('Test State');
    driver.controls.handleMidiMessage([0xb0, 7, 32]);
    const savedLevel = await measureLevel(driver);
    await driver.controls.snapshots.saveSlot(0);
    driver.controls.handleMidiMessage([0xb0, 7, 127]);
    expect(await measureLevel(driver)).toBeGreaterThan(savedLevel);

    await driver.controls.snapshots.recallSlot(0);

    expect(await measureLevel(driver)).toBe(savedLevel);
  });

  it('reopens a plugin with the state in which it was left', async () => {
    const recordStore = createMemoryRecordStore();
    const driver = await openPlugin('Test State', { recordStore });
    driver.controls.handleMidiMessage([0xb0, 7, 32]);
    await driver.captureSeconds(0.2);
    await driver.controls.close();

    expect(await measureLevel(await openPlugin('Test State', { recordStore }))).toBeCloseTo((0.5 * 32) / 127);
  });

  it.each([
    ['a note', [0x95, 61, 99]],
    ['pitch bend', [0xe5, 1, 2]],
    ['channel pressure', [0xd5, 70]],
    ['key pressure', [0xa5, 61, 70]],
    ['sustain', [0xb5, 64, 127]],
  ])('passes %s on channel 6 from a controller to the plugin unchanged', async (_name, message) => {
    const { controls, setValue, captureSeconds } = await openPlugin('Test Probe');
    const midiEchoSignal = 3;
    setValue('signal', midiEchoSignal);
    let echo;
    controls.session.on('audio', ({ left, right }) => (echo = [left.at(-1)! * 256, right.at(-1)! * 16_384]));

    controls.handleMidiMessage(message);
    await captureSeconds(0.2);

    const [status, firstByte, secondByte = 0] = message;
    expect(echo).toEqual([status, firstByte * 128 + secondByte]);
  });
});
