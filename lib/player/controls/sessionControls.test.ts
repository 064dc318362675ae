import { setUpBuiltInControls } from '@/dev/testing/builtInControls';
import { createMemoryRecordStore, createMemoryStorage } from '@/dev/testing/memoryStorage';
import { RecordStore } from '@lib/storage/recordStore';
import { DELAY_PLUGIN_ID } from '@lib/synth/pluginIds';

import { DEBOUNCE_DELAY_MS } from './debouncedTask';
import type { SessionControls } from './sessionControls';

const openSynth = setUpBuiltInControls();

function readStates({ knobs, xyPad, morph, snapshots }: SessionControls) {
  return [knobs.store.getState(), xyPad.store.getState(), morph.store.getState(), snapshots.store.getState().slots];
}

it('reopens a plugin with its knobs, bindings, XY assignment, snapshots and morph', async () => {
  const recordStore = createMemoryRecordStore();
  const { controls, getAddress } = await openSynth({ recordStore });
  controls.knobs.clearSlot(2);
  controls.knobs.setRange(0, { min: 200, max: 4000 });
  controls.knobs.setModulation(0, { type: 'lfo' });
  controls.knobs.setMidiBinding(1, { channel: 0, controller: 74 });
  controls.xyPad.assignParameter('x', getAddress('glide'));
  await controls.snapshots.saveSlot(4);
  await controls.snapshots.saveSlot(6);
  controls.morph.setPosition(0.3);
  await controls.close();

  const reopened = await openSynth({ recordStore });

  expect(readStates(reopened.controls)).toEqual(readStates(controls));
});

it('restores the sound and the effects of a session that was never closed', async () => {
  const recordStore = createMemoryRecordStore();
  const { controls, setValue } = await openSynth({ recordStore });
  const delayId = await controls.session.addEffect(DELAY_PLUGIN_ID);
  setValue('cutoff', 333);
  setValue('mix', 77, delayId);
  controls.session.setTempo(97);
  await jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS);

  const reopened = await openSynth({ recordStore });

  expect([reopened.getValue('cutoff'), reopened.getValue('mix', delayId)]).toEqual([333, 77]);
  expect(reopened.controls.session.getStatus().beatsPerMinute).toBe(97);
});

it('keeps the stored sound when the plugin is opened without it and left unchanged', async () => {
  const recordStore = createMemoryRecordStore();
  const { controls, setValue } = await openSynth({ recordStore });
  setValue('cutoff', 333);
  await controls.close();
  await (await openSynth({ recordStore, ignoresStoredSound: true })).controls.close();

  expect((await openSynth({ recordStore })).getValue('cutoff')).toBe(333);
});

it('keeps the other snapshots when one is damaged', async () => {
  const storage = createMemoryStorage();
  const recordStore = new RecordStore(storage, jest.fn());
  const { controls } = await openSynth({ recordStore });
  await controls.snapshots.saveSlot(0);
  await controls.snapshots.saveSlot(1);
  await controls.close();
  const [firstSnapshotKey] = (await storage.getAllKeys()).filter((key) => /^snapshot\/.*\/0$/.test(key));
  await storage.setItem(firstSnapshotKey, '{"ver');

  const { slots } = (await openSynth({ recordStore })).controls.snapshots.store.getState();

  expect(slots.slice(0, 2)).toEqual([undefined, controls.snapshots.store.getState().slots[1]]);
});
