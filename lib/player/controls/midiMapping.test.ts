import { setUpBuiltInControls } from '@/dev/testing/builtInControls';

const openSynth = setUpBuiltInControls();

const RESONANCE_SLOT = 1;
const BINDING = { channel: 2, controller: 74 };

/** Resonance is at 50 of 100 and bound to BINDING. */
async function openWithBinding() {
  const driver = await openSynth();
  const { controls } = driver;
  const turnController = (...values: number[]) =>
    values.forEach((value) => controls.handleMidiMessage([0xb2, 74, value]));
  const listBoundSlots = () => controls.knobs.listKnobs().flatMap((knob) => (knob.midiBinding ? [knob.slot] : []));
  driver.setValue('resonance', 50);
  controls.midiMapping.startLearn(RESONANCE_SLOT);
  turnController(0);
  return { ...driver, mapping: controls.midiMapping, turnController, listBoundSlots };
}

describe('MIDI learn', () => {
  it('binds the first controller that it receives', async () => {
    const { controls } = await openWithBinding();
    controls.handleMidiMessage([0xb2, 75, 0]);
    expect(controls.knobs.store.getState().slots[RESONANCE_SLOT]?.midiBinding).toEqual(BINDING);
  });

  it('cancels after 10 s', async () => {
    const { controls, mapping, listBoundSlots } = await openWithBinding();
    mapping.startLearn(0);
    jest.advanceTimersByTime(10_000);
    controls.handleMidiMessage([0xb2, 75, 0]);
    expect(listBoundSlots()).toEqual([RESONANCE_SLOT]);
  });

  it('moves a bound controller only after the prompt is accepted', async () => {
    const { mapping, turnController, listBoundSlots } = await openWithBinding();
    mapping.startLearn(0);
    turnController(1);
    expect(mapping.store.getState().learn).toMatchObject({ phase: 'conflict', boundSlot: RESONANCE_SLOT });
    expect(listBoundSlots()).toEqual([RESONANCE_SLOT]);
    mapping.moveBinding();
    expect(listBoundSlots()).toEqual([0]);
  });
});

describe('a bound controller', () => {
  it('does not reach the plugin, unlike the same controller on another channel', async () => {
    const { controls, turnController } = await openWithBinding();
    const sendMidi = jest.spyOn(controls.session, 'sendMidi');
    turnController(64);
    controls.handleMidiMessage([0xb3, 74, 64]);
    expect(sendMidi.mock.calls).toEqual([[[0xb3, 74, 64]]]);
  });

  it('does not move the knob before it reaches the value', async () => {
    const { turnController, getValue } = await openWithBinding();
    turnController(10, 30, 50);
    expect(getValue('resonance')).toBe(50);
  });

  it('moves the knob after it has crossed the value', async () => {
    const { turnController, getValue } = await openWithBinding();
    turnController(55, 75, 127);
    expect(getValue('resonance')).toBe(100);
  });

  it('stops moving the knob when something else changes the value', async () => {
    const { turnController, getValue, setValue } = await openWithBinding();
    turnController(55, 75);
    setValue('resonance', 10);
    turnController(80);
    expect(getValue('resonance')).toBe(10);
  });
});
