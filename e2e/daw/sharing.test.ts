import { join } from 'node:path';

import type { PluginEntry } from '@lib/api';
import { NOTE_ON } from '@lib/midi/messages';

import type { TestTrack } from '../../dev/daw/testHost';
import { getTestPluginId } from '../../dev/daw/studio';
import { DISTRIBUTION_DIRECTORY } from '../../dev/harness/paths';
import { generateSine, measureLargestStep, measurePeak, measurePitch } from '../../dev/testing/audioAnalysis';
import { pollUntil } from '../../dev/testing/pollUntil';
import { waitForSessionState } from '../../dev/testing/sessionListener';
import { ChannelListener } from './channelListener';
import { ENDLESS_FRAME_COUNT, setUpTestHost } from './fixtures';
import { findDifference } from './samples';

describe.each(['address', 'thread'] as const)('Plughop Share, with the %s sanitizer', (buildName) => {
  const fixture = setUpTestHost(buildName, { bundlePaths: [join(DISTRIBUTION_DIRECTORY, 'Plughop.vst3')] });
  let listener: ChannelListener;

  beforeEach(async () => {
    listener = await ChannelListener.pair(fixture.studio.laptop);
  });
  afterEach(() => listener.close());

  /** Returns the instances before and after the synth, in a DAW at 44.1 kHz. */
  async function shareChannel(): Promise<TestTrack[]> {
    const { studio, daw } = fixture;
    const options = { sampleRate: 44_100, blockFrameCount: 441 };
    const before = await studio.addInstance(daw, 'share', options);
    const after = await studio.addInstance(daw, 'share', options);
    const [{ share }] = await studio.waitForInstances(2, ({ state }) => state === 'open');
    await studio.client.configureShare(before.id, { channelId: share?.channelId ?? '', name: 'Lead', role: 'notes' });
    await before.track.waitForStatus('Before the synth, shared as “Lead”');
    await after.track.waitForStatus('After the synth, shared as “Lead”');
    return [before.track, after.track];
  }

  it('is the only way in which the DAW plugins appear in the catalog', async () => {
    await shareChannel();
    await listener.waitForChannel('Lead');

    expect(listener.listPluginNames().filter((name) => !name.startsWith('Test '))).toEqual(['Lead']);
  });

  it('asks for the second instance', async () => {
    const { track } = await fixture.studio.addInstance(fixture.daw, 'share');

    await track.waitForStatus('Add a second Plughop Share after the synth');

    expect(await track.readLatency()).toBe(0);
  });

  it('converts the channel to the player’s sample rate, and leaves it unchanged in the DAW', async () => {
    const [, after] = await shareChannel();
    await listener.openChannel('Lead');
    const input = generateSine(441, 44_100, 30 * 44_100);

    await after.startRender('realTime', input.length, input);
    await listener.receiveAudio(4800);
    const received = await listener.receiveAudio(9600);
    const { left } = await after.finishRender({ stopsEarly: true });

    expect(measurePitch(received, 48_000)).toBeCloseTo(441, 0);
    expect(measureLargestStep(received)).toBeLessThan(1.01 * 0.5 * 2 * Math.PI * (441 / 48_000));
    expect(findDifference(input, left)).toBe(-1);
  });

  it('runs the player’s effects after the channel', async () => {
    const [, after] = await shareChannel();
    const session = await listener.openChannel('Lead');
    const input = new Float32Array(30 * 44_100).fill(0.5);

    await session.addEffect(getTestPluginId('gain'));
    await after.startRender('realTime', input.length, input);
    await listener.receiveAudio(4800);

    expect(measurePeak(await listener.receiveAudio(480))).toBeCloseTo(0.25, 3);
  });

  /** `countEvents` renders one block and returns how many events have reached the synth so far. */
  async function playChannel() {
    const [before, after] = await shareChannel();
    await after.startRender('realTime', ENDLESS_FRAME_COUNT);
    const session = await listener.openChannel('Lead');
    let eventCount = 0;
    async function countEvents(): Promise<number> {
      await before.startRender('realTime', 441);
      return (eventCount += (await before.finishRender()).outputEventCount);
    }
    return { before, session, countEvents };
  }

  it('passes the track’s notes, adds a player’s, and releases those when the player leaves', async () => {
    const { before, session, countEvents } = await playChannel();

    await before.addNote(0, 10);
    expect(await countEvents()).toBe(2);
    session.sendMidi([NOTE_ON, 60, 100]);
    await pollUntil(countEvents, (count) => count === 3);
    session.close();
    await pollUntil(countEvents, (count) => count === 4);
  });

  it('restores the name and the link from the project, and the player plays on', async () => {
    const tracks = await shareChannel();
    const session = await listener.openChannel('Lead');
    const states = await Promise.all(tracks.map((track) => track.saveState()));
    await Promise.all(tracks.map((track) => track.remove()));
    await waitForSessionState(session, 'reconnecting');

    for (const state of states.reverse()) {
      await (await fixture.daw.addTrack('share')).loadState(state);
    }

    await waitForSessionState(session, 'open');
    expect(await listener.waitForChannel('Lead')).toMatchObject<Partial<PluginEntry>>({
      id: session.plugin.id,
      vendor: 'Test DAW',
    });
  });

  it('gives a copied instance no function until it is linked', async () => {
    const [before] = await shareChannel();
    const copy = await fixture.daw.addTrack('share');

    await copy.loadState(await before.saveState());

    await copy.waitForStatus('This is a copy of another Plughop Share. Open Plughop to link it.');
    expect((await fixture.studio.waitForInstances(3)).map(({ state }) => state)).toEqual([
      'open',
      'open',
      'incomplete',
    ]);
  });

  it('releases a player’s note when the server is killed', async () => {
    const { session, countEvents } = await playChannel();
    session.sendMidi([NOTE_ON, 60, 100]);
    await pollUntil(countEvents, (count) => count === 1);

    await fixture.studio.laptop.stop('SIGKILL');

    expect(await pollUntil(countEvents, (count) => count > 1)).toBe(2);
    await fixture.studio.restartLaptop();
  });
});
