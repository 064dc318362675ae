import { setUpBuiltInControls } from '@/dev/testing/builtInControls';

const openSynth = setUpBuiltInControls();

it('moves the parameters of both axes', async () => {
  const { controls, getAddress, getValue } = await openSynth();
  controls.xyPad.assignParameter('y', getAddress('detune'));
  controls.xyPad.setPosition(1, 0.5);
  expect([getValue('cutoff'), getValue('detune')]).toEqual([20_000, 25]);
});
