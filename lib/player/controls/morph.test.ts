import { setUpBuiltInControls } from '@/dev/testing/builtInControls';
import { openControlsDriver } from '@/dev/testing/controlsDriver';
import { MANY_PARAMETERS_ENTRY } from '@/dev/testPeer/catalogs';
import { TestPeer } from '@/dev/testPeer/testPeer';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { DELAY_PLUGIN_ID } from '@lib/synth/pluginIds';
import { sleep } from '@lib/util/sleep';

import { MAX_CHANGES_PER_TASK } from './morph';

const openSynth = setUpBuiltInControls();

async function openWithSnapshots(parameterId: string, ...values: number[]) {
  const driver = await openSynth();
  for (const [slot, value] of values.entries()) {
    driver.setValue(parameterId, value);
    await driver.controls.snapshots.saveSlot(slot);
  }
  return driver;
}

it('sets A + position × (B − A)', async () => {
  const { controls, getValue } = await openWithSnapshots('cutoff', 200, 1000);
  controls.morph.setPosition(0.25);
  expect(getValue('cutoff')).toBe(400);
});

it('gives a stepped parameter the nearest step', async () => {
  const { controls, getValue } = await openWithSnapshots('osc2Pitch', 0, 12);
  controls.morph.setPosition(0.4);
  expect(getValue('osc2Pitch')).toBe(5);
});

it('restores a parameter on which both snapshots agree', async () => {
  const { controls, getValue, setValue } = await openWithSnapshots('cutoff', 500, 500);
  setValue('cutoff', 9000);
  controls.morph.setPosition(0.5);
  expect(getValue('cutoff')).toBe(500);
});

it('leaves a parameter unchanged when only snapshot B has it', async () => {
  const { controls, getValue, setValue } = await openWithSnapshots('cutoff', 200);
  const delayId = await controls.session.addEffect(DELAY_PLUGIN_ID);
  await controls.snapshots.saveSlot(1);
  setValue('mix', 77, delayId);
  controls.morph.setPosition(1);
  expect(getValue('mix', delayId)).toBe(77);
});

it('has no B until a second slot is filled', async () => {
  const { controls } = await openWithSnapshots('cutoff', 200);
  expect(controls.morph.store.getState()).toMatchObject({ aSlot: 0, bSlot: undefined });
});

it('uses the new values of an overwritten snapshot', async () => {
  const { controls, getValue, setValue } = await openWithSnapshots('cutoff', 200, 1000);
  controls.morph.setPosition(0.1);
  setValue('cutoff', 2200);
  await controls.snapshots.saveSlot(1);
  controls.morph.setPosition(0.5);
  expect(getValue('cutoff')).toBe(1200);
});

it("swaps the ends when B's slot is chosen as A", async () => {
  const { controls } = await openWithSnapshots('cutoff', 200, 1000);
  controls.morph.setEndSlot('a', 1);
  expect(controls.morph.store.getState()).toMatchObject({ aSlot: 1, bSlot: 0 });
});

it('replaces a deleted end by another filled slot', async () => {
  const { controls } = await openWithSnapshots('cutoff', 200, 1000, 3000);
  await controls.snapshots.deleteSlot(0);
  expect(controls.morph.store.getState()).toMatchObject({ aSlot: 2, bSlot: 1 });
});

it("does not overwrite a snapshot that is recalled before the host's curves arrive", async () => {
  const { controls, getAddress, getValue } = await openWithSnapshots('cutoff', 200, 1000);
  controls.session.getParameter(getAddress('cutoff'))!.display = '1 kHz';
  jest.spyOn(controls.session, 'getParameterCurves').mockImplementation(() => sleep(1000).then(() => []));
  controls.morph.setPosition(0.5);
  await controls.snapshots.recallSlot(0);
  await jest.advanceTimersByTimeAsync(1000);
  expect(getValue('cutoff')).toBe(200);
});

describe('with 5,000 parameters that go from their minimum in A to their maximum in B', () => {
  async function openAtSnapshotB() {
    const peer = new TestPeer({ latencyMs: 0 });
    const { controls } = await openControlsDriver(peer, { ...MANY_PARAMETERS_ENTRY, deviceId: peer.getDevice().id });
    const { session, snapshots, morph } = controls;
    const { parameters } = session.getStatus().instances[0];
    for (const [slot, end] of (['min', 'max'] as const).entries()) {
      session.setParameters(
        parameters.map(({ index, [end]: value }) => ({ instanceId: MAIN_INSTANCE_ID, index, value })),
      );
      await snapshots.saveSlot(slot);
    }
    const countValuesOfA = () => parameters.filter(({ value, min }) => value === min).length;
    return { controls, snapshots, morph, parameters, countValuesOfA };
  }

  it('changes them all, in several tasks', async () => {
    const { morph, countValuesOfA } = await openAtSnapshotB();
    morph.setPosition(0);
    expect(countValuesOfA()).toBe(MAX_CHANGES_PER_TASK);
    await jest.advanceTimersByTimeAsync(400);
    expect(countValuesOfA()).toBe(5000);
  });

  it('does not overwrite a snapshot that is recalled before it has finished', async () => {
    const { snapshots, morph, countValuesOfA } = await openAtSnapshotB();
    morph.setPosition(0);
    await snapshots.recallSlot(1);
    await jest.advanceTimersByTimeAsync(400);
    expect(countValuesOfA()).toBe(0);
  });

  it('does not overwrite an edit that is made before it has finished', async () => {
    const { controls, morph, parameters } = await openAtSnapshotB();
    const { index, min, max } = parameters.findLast(({ kind }) => kind === 'continuous')!;
    morph.setPosition(0);
    controls.session.setParameter({ instanceId: MAIN_INSTANCE_ID, index }, (min + max) / 2);
    await jest.advanceTimersByTimeAsync(400);
    expect(parameters[index].value).toBe((min + max) / 2);
  });

  it('finishes before a snapshot is saved', async () => {
    const { controls, morph, parameters } = await openAtSnapshotB();
    morph.setPosition(0);
    const [{ values }] = await controls.session.saveSnapshot(2);
    expect(parameters.filter(({ id, min }) => values[id] === min).length).toBe(5000);
  });

  it('finishes before the session closes', async () => {
    const { controls, morph, countValuesOfA } = await openAtSnapshotB();
    morph.setPosition(0);
    await controls.close();
    expect(countValuesOfA()).toBe(5000);
  });
});
