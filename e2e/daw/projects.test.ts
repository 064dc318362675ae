import { execFileSync } from 'node:child_process';

import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { getBuildPath } from '../../dev/daw/builds';
import { getTestPluginId } from '../../dev/daw/studio';
import { PARAMETER_IDS, type TestTrack } from '../../dev/daw/testHost';
import { pairDesktop } from '../../dev/harness/desktopWindow';
import { startPhoneHost } from '../../dev/harness/phoneHost';
import { measurePitch } from '../../dev/testing/audioAnalysis';
import { pollUntil } from '../../dev/testing/pollUntil';
import { ENDLESS_FRAME_COUNT, setUpTestHost } from './fixtures';
import { editDocument, readDocument } from './savedState';

/** The output of `createSound`: a level of 0.25, scaled by a controller that only the plugin's state holds. */
const SOUND_LEVEL = 0.25 * (64 / 127);

function saveWithOtherBlob(track: TestTrack, previousBlob: string | null): Promise<Buffer> {
  return pollUntil(
    () => track.saveState(),
    (state) => readDocument(state).pluginState.stateBlob !== previousBlob,
  );
}

describe('a project', () => {
  const fixture = setUpTestHost('address');

  async function createSound(): Promise<{ track: TestTrack; id: string; state: Buffer }> {
    const { track, id } = await fixture.studio.openTestPlugin(fixture.daw, 'state');
    const defaultBlob = readDocument(await saveWithOtherBlob(track, null)).pluginState.stateBlob;
    await track.automateParameter(PARAMETER_IDS.firstController + 7, 64 / 127);
    await track.bounce(128);
    await saveWithOtherBlob(track, defaultBlob);
    await track.automateParameter(0, 0.25);
    await track.bounce(128);
    return { track, id, state: await track.saveState() };
  }

  async function reopenTrack(state: Uint8Array): Promise<TestTrack> {
    const track = await fixture.daw.addTrack('remote');
    await track.loadState(state);
    return track;
  }

  it('stores the PluginState with the device id', async () => {
    const { state } = await createSound();

    expect(readDocument(state).pluginState).toMatchObject({
      hostDeviceId: fixture.studio.host.deviceId,
      hostDeviceName: 'Studio PC',
      pluginId: getTestPluginId('state'),
      stateBlob: expect.any(String),
      paramMap: [0, 1, ...new Array<number>(126).fill(-1)],
    });
  });

  it('has its whole sound in a bounce that starts while it is still opening', async () => {
    const track = await reopenTrack((await createSound()).state);

    expect(await track.measureNoteLevel()).toBeCloseTo(SOUND_LEVEL, 6);
  });

  it('is not changed by reopening and playing it', async () => {
    const { state } = await createSound();
    const track = await reopenTrack(state);

    await track.waitForStatus('Test State on Studio PC');
    await track.measureNoteLevel();

    expect((await track.saveState()).equals(state)).toBe(true);
  });

  it('restores a state of several megabytes', async () => {
    const { track, id } = await createSound();
    const stateKibibytes = 4096;
    (await fixture.studio.client.openEditor(id)).setParameter({ instanceId: 0, index: 1 }, stateKibibytes);
    await track.startRender('realTime', ENDLESS_FRAME_COUNT);
    const state = await pollUntil(
      () => track.saveState(),
      ({ length }) => length > stateKibibytes * 1024,
    );

    expect(await (await reopenTrack(state)).measureNoteLevel()).toBeCloseTo(SOUND_LEVEL, 6);
  });

  it('finds a renamed device', async () => {
    const state = editDocument(
      (await createSound()).state,
      ({ pluginState }) => (pluginState.hostDeviceName = 'Old name'),
    );

    const track = await reopenTrack(state);

    await track.waitForStatus('Test State on Studio PC');
    expect(await track.measureNoteLevel()).toBeCloseTo(SOUND_LEVEL, 6);
  });

  it('finds a slot’s parameter after a plugin update has changed its index', async () => {
    const track = await reopenTrack(
      editDocument((await createSound()).state, ({ pluginState }) => pluginState.paramMap.reverse()),
    );

    await track.automateParameter(0, 0.5);

    expect(await track.measureNoteLevel()).toBeCloseTo(2 * SOUND_LEVEL, 6);
  });

  it('moves an instance to another device with its sound', async () => {
    const { track, id } = await createSound();

    await fixture.studio.client.choosePlugin(id, {
      deviceId: fixture.studio.laptop.deviceId,
      pluginId: getTestPluginId('state'),
    });

    await track.waitForStatus('Test State on Laptop');
    expect(await track.measureNoteLevel()).toBeCloseTo(SOUND_LEVEL, 6);
  });

  it.each([
    ['lv2:urn:plughop:test:missing', 'is not installed'],
    [getTestPluginId('gain'), 'Use Plughop Effect'],
  ])('keeps its sound when %s is refused', async (pluginId, expectedText) => {
    const { track, id, state } = await createSound();

    const choosing = fixture.studio.client.choosePlugin(id, { deviceId: fixture.studio.host.deviceId, pluginId });

    await expect(choosing).rejects.toThrow(expectedText);
    expect(await track.measureNoteLevel()).toBeCloseTo(SOUND_LEVEL, 6);
    expect((await track.saveState()).equals(state)).toBe(true);
  });

  it.each<[string, (state: Buffer) => Buffer]>([
    ['a later header version', (state) => Buffer.from(state).fill(2, 4, 5)],
    ['a later document version', (state) => editDocument(state, (document) => (document.version = 2))],
    ['a missing end', (state) => state.subarray(0, -10)],
  ])('keeps a state with %s byte for byte', async (_, changeState) => {
    const state = changeState((await createSound()).state);

    const track = await reopenTrack(state);

    await track.waitForStatus('damaged or needs a newer Plughop');
    expect((await track.saveState()).equals(state)).toBe(true);
  });

  it('keeps a blob that the plugin refuses, and restores the parameters', async () => {
    const stateBlob = Buffer.from('not a state').toString('base64');
    const track = await reopenTrack(
      editDocument((await createSound()).state, ({ pluginState }) => (pluginState.stateBlob = stateBlob)),
    );

    await track.waitForStatus('Only the parameters were restored');
    await track.automateParameter(PARAMETER_IDS.firstController + 7, 1);

    expect(await track.measureNoteLevel()).toBe(0.25);
    // Another instance's two exports take longer than the one that the controller requested here.
    await createSound();
    expect(readDocument(await track.saveState()).pluginState.stateBlob).toBe(stateBlob);
  });

  it('keeps a state that crashes its plugin, and stops retrying', async () => {
    const { track: originalTrack } = await fixture.studio.openTestPlugin(fixture.daw, 'crash_on_restore');
    const state = await saveWithOtherBlob(originalTrack, null);

    const track = await reopenTrack(state);

    await track.waitForStatus('keeps crashing');
    expect((await track.saveState()).equals(state)).toBe(true);
  });

  it('reopens the synth of a phone', async () => {
    const { studio, daw } = fixture;
    const phone = await startPhoneHost();
    try {
      await pairDesktop(studio.windowClient, phone);
      const { track: originalTrack, id } = await studio.addInstance(daw, 'remote');
      await studio.client.choosePlugin(id, { deviceId: phone.deviceId, pluginId: SYNTH_PLUGIN_ID });
      await originalTrack.waitForStatus('Plughop Synth on Host phone');
      const track = await reopenTrack(await originalTrack.saveState());
      await track.addNote(0, undefined, 57);

      const { left } = await track.bounce(24_000);

      expect(measurePitch(left.subarray(12_000), 48_000)).toBeCloseTo(220, -1);
    } finally {
      await phone.dispose();
    }
  });
});

it('loads and saves every mutated state unchanged', () => {
  const output = execFileSync('setarch', ['--addr-no-randomize', getBuildPath('address', 'fuzz-state')], {
    encoding: 'utf8',
  });

  const { caseCount, readableCount } = JSON.parse(output) as Record<string, number>;
  expect(readableCount).toBeGreaterThan(0);
  expect(readableCount).toBeLessThan(caseCount);
});
