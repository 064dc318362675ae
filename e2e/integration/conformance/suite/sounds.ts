import type { SnapshotAction, Sound } from '@lib/api';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';

import { measureRms, measureSpectralCentroid } from '@/dev/testing/audioAnalysis';
import { SAMPLE_RATE, type SessionDriver } from '@/dev/testing/host/sessionDriver';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';
import { measureSettledRms, NOTE_ON_A4 } from '../support/signals';

const PRESET_REQUEST = { instanceId: MAIN_INSTANCE_ID, presetIndex: 1 };
/** Within the range of every exact instrument's `level`, and exact in float32. */
const STORED_LEVEL = 0.25;

function playNote(session: SessionDriver): Promise<Float32Array> {
  session.sendMidi(NOTE_ON_A4);
  return session.renderSeconds(0.2);
}

export function defineSoundTests(fixture: Fixture): void {
  function createSound(changes: Partial<Sound> = {}): Sound {
    const pluginId = fixture.host.plugins.exactInstrumentId;
    return { instanceId: MAIN_INSTANCE_ID, pluginId, values: { level: STORED_LEVEL }, presetIndex: -1, ...changes };
  }

  it('changes the timbre with a preset', async () => {
    const [defaultSession, presetSession] = await Promise.all([fixture.openSynth(), fixture.openSynth()]);
    await presetSession.sendRequest('preset', PRESET_REQUEST);
    const defaultCentroid = measureSpectralCentroid(await playNote(defaultSession), SAMPLE_RATE);
    const presetCentroid = measureSpectralCentroid(await playNote(presetSession), SAMPLE_RATE);
    expect(Math.abs(presetCentroid / defaultCentroid - 1)).toBeGreaterThan(0.2);
  });

  it('reports every value that a preset changed', async () => {
    const session = await fixture.openSynth();
    const { parameters } = session.chain.instances[0];
    const { changes } = await session.sendRequest('preset', PRESET_REQUEST);
    const expectedEntries = [...parameters, ...changes].map(({ index, value }) => [parameters[index].id, value]);
    expect(changes).not.toEqual([]);
    expect(await session.exportSounds()).toMatchObject([
      { presetIndex: 1, values: Object.fromEntries(expectedEntries) },
    ]);
  });

  it('rejects an unknown preset by name', async () => {
    const reply = (await fixture.openSession()).sendRequest('preset', { ...PRESET_REQUEST, presetIndex: 4321 });
    await expect(reply).rejects.toMatchObject(matchError('invalid_message', /4321/));
  });

  it('recalls a saved snapshot', async () => {
    const session = await fixture.openSession();
    const { index, min, value } = session.getParameter('level');
    const { sounds } = await session.sendRequest('snapshot', { action: 'save', slot: '7' });
    session.setParameter('level', min);
    session.sendMidi(NOTE_ON_A4);
    const editedRms = await measureSettledRms(session);
    expect(await session.sendRequest('snapshot', { action: 'recall', sounds })).toMatchObject({
      changes: [{ instanceId: MAIN_INSTANCE_ID, index, value }],
      problems: [],
    });
    expect(await measureSettledRms(session)).toBeGreaterThan(4 * editedRms);
  });

  it('does not let a queued value override a later recall', async () => {
    const session = await fixture.openSession();
    const sounds = await session.exportSounds();
    const initialRms = measureRms(await playNote(session));
    session.setParameter('level', session.getParameter('level').min, session.nextFrame + 1000);
    await session.sendRequest('snapshot', { action: 'recall', sounds });
    expect(await measureSettledRms(session)).toBeGreaterThan(initialRms / 3);
  });

  it('opens with the values of a sound, and ignores an unknown parameter id', async () => {
    const sound = createSound({ values: { level: STORED_LEVEL, removedParameter: 1 }, presetIndex: 1 });
    const session = await fixture.openSession({ sounds: [sound] });
    expect(session.getParameter('level').value).toBe(STORED_LEVEL);
    expect(session.chain).toMatchObject({ instances: [{ presetIndex: 1 }], problems: [] });
  });

  it('restores the values of a sound whose state is missing, and reports the state', async () => {
    const session = await fixture.openSession({ sounds: [createSound({ stateHash: 'ab'.repeat(32) })] });
    expect(session.getParameter('level').value).toBe(STORED_LEVEL);
    expect(session.chain.problems).toMatchObject([{ instanceId: MAIN_INSTANCE_ID, kind: 'state_missing' }]);
  });

  it("skips another plugin's sound", async () => {
    const sounds = [createSound({ pluginId: fixture.host.plugins.effectId })];
    const reply = await (await fixture.openSession()).sendRequest('snapshot', { action: 'recall', sounds });
    expect(reply.changes).toEqual([]);
  });

  it('includes the effects in a snapshot', async () => {
    const effectSound = fixture.createEffectSound(3, 'silent');
    const session = await fixture.openSession({ effects: [fixture.createEffectSlot(3)], sounds: [effectSound] });
    const { sounds } = await session.sendRequest('snapshot', { action: 'save', slot: 'last' });
    expect(sounds).toMatchObject([{ instanceId: MAIN_INSTANCE_ID }, effectSound]);
  });

  it('omits the values from the reply to a save on request', async () => {
    const session = await fixture.openSession();
    const { sounds } = await session.sendRequest('snapshot', { action: 'save', slot: 'last' });
    const reply = await session.sendRequest('snapshot', { action: 'save', slot: 'last', omitsValues: true });
    expect(reply.sounds).toEqual([{ ...sounds[0], values: {} }]);
  });

  it('deletes a slot, even an empty one', async () => {
    const reply = await (await fixture.openSession()).sendRequest('snapshot', { action: 'delete', slot: '2' });
    expect(reply).toEqual({ sounds: [], changes: [], problems: [] });
  });

  it('rejects a ninth snapshot by the name of the limit', async () => {
    const reply = (await fixture.openSession()).sendRequest('snapshot', { action: 'save', slot: '8' });
    await expect(reply).rejects.toMatchObject(matchError('limit_exceeded', /8 snapshots/));
  });

  it.each<[string, SnapshotAction, string | undefined, RegExp]>([
    ['an unknown slot', 'save', 'first', /slot/],
    ['a save without a slot', 'save', undefined, /slot/],
    ['a recall without sounds', 'recall', undefined, /sounds/],
  ])('rejects %s by name', async (_, action, slot, messagePattern) => {
    const reply = (await fixture.openSession()).sendRequest('snapshot', { action, slot });
    await expect(reply).rejects.toMatchObject(matchError('invalid_message', messagePattern));
  });
}
