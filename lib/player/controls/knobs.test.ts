import { setUpBuiltInControls } from '@/dev/testing/builtInControls';
import { DELAY_PLUGIN_ID, REVERB_PLUGIN_ID } from '@lib/synth/pluginIds';

const openSynth = setUpBuiltInControls();

it('gives a new plugin six useful knobs and two free slots', async () => {
  const { controls } = await openSynth();
  const names = controls.knobs.store
    .getState()
    .slots.map((knob) => knob && controls.session.getParameter(knob.address)?.name);
  expect(names).toEqual(['Cutoff', 'Resonance', 'Attack', 'Release', 'Detune', 'Osc Mix', undefined, undefined]);
});

it('refuses a ninth knob', async () => {
  const { controls, getAddress } = await openSynth();
  controls.knobs.assignParameter(getAddress('decay'));
  controls.knobs.assignParameter(getAddress('sustain'));
  expect(() => controls.knobs.assignParameter(getAddress('glide'))).toThrow('8 knobs in use');
});

it('moves a parameter that is assigned to a second slot', async () => {
  const { controls, getAddress } = await openSynth();
  controls.knobs.assignParameter(getAddress('cutoff'), 7);
  expect(controls.knobs.listKnobs().map(({ slot }) => slot)).toEqual([1, 2, 3, 4, 5, 7]);
});

it('restores a cleared knob on undo', async () => {
  const { knobs } = (await openSynth()).controls;
  knobs.setRange(0, { min: 200, max: 800 });
  knobs.setMidiBinding(0, { channel: 0, controller: 74 });
  const expectedKnobs = knobs.listKnobs();
  const undoClear = knobs.clearSlot(0);
  undoClear();
  expect(knobs.listKnobs()).toEqual(expectedKnobs);
});

it("turns a parameter within the knob's range", async () => {
  const { controls, getValue } = await openSynth();
  controls.knobs.setRange(0, { min: 200, max: 800 });
  controls.knobs.setPosition(0, 0.5);
  expect(getValue('cutoff')).toBeCloseTo(400);
});

it('reports the live value of a modulated knob and keeps its base value', async () => {
  const { controls, getValue, captureSeconds } = await openSynth();
  controls.knobs.setRange(0, { min: 1000, max: 3000 });
  controls.knobs.setModulation(0, { type: 'lfo', shape: 'square', depth: 0.25 });
  await captureSeconds(0.2);
  expect([getValue('cutoff'), controls.session.getMeter().modulatedValues[0]]).toEqual([1800, 2300]);
});

describe("a knob on an effect's parameter", () => {
  async function removeEffectWithKnob() {
    const { controls } = await openSynth();
    const instanceId = await controls.session.addEffect(DELAY_PLUGIN_ID);
    controls.knobs.assignParameter({ instanceId, index: 0 }, 7);
    const removedEffect = await controls.session.removeEffect(instanceId);
    return { session: controls.session, removedEffect, getKnob: () => controls.knobs.store.getState().slots[7] };
  }

  it('does not move to another effect after its own is removed', async () => {
    const { session, getKnob } = await removeEffectWithKnob();
    await session.addEffect(REVERB_PLUGIN_ID);
    expect(getKnob()).toBeUndefined();
  });

  it('returns when the removal is undone', async () => {
    const { session, removedEffect, getKnob } = await removeEffectWithKnob();
    await session.restoreEffect(removedEffect);
    expect(getKnob()?.address).toEqual({ instanceId: removedEffect.slot.instanceId, index: 0 });
  });
});
