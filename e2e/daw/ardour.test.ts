import { NOTE_OFF, NOTE_ON } from '@lib/midi/messages';

import { LINK_PROFILES } from '../../dev/bench/linkModel';
import { Ardour, ARDOUR } from '../../dev/daw/ardour';
import type { TestPluginName } from '../../dev/daw/studio';
import { measurePeak, measurePitch } from '../../dev/testing/audioAnalysis';
import { pollUntil } from '../../dev/testing/pollUntil';
import { describeWithRequirements, SOX } from '../../dev/testing/requirements';
import { ChannelListener } from './channelListener';
import { setUpStudio } from './fixtures';
import { findDifference } from './samples';

const SAMPLE_RATE = 48_000;
/** At Ardour's default tempo of 120 beats per minute. */
const FRAMES_PER_TICK = 12.5;
const FRAME_COUNT = SAMPLE_RATE;
const TRACK = 'Lead';
const PROBE_URI = 'urn:plughop:test:probe';
/** Test Probe's parameter `signal`. */
const SIGNAL = { index: 1, cosine: 1, max: 4 };
/** Status and Open Plughop precede the slots of Plughop Remote. */
const FIRST_SLOT_INDEX = 2;
/** Start tick, length in ticks and pitch. The notes overlap, and none starts or ends with a block. */
const NOTES = [
  [402, 700, 57],
  [810, 1004, 64],
  [2222, 6, 69],
];

function renderConstantNotes(level: number): Float32Array {
  const countNotes = (tick: number): number =>
    NOTES.filter(([start, length]) => tick >= start && tick < start + length).length;
  return Float32Array.from({ length: FRAME_COUNT }, (_, frame) => level * countNotes(frame / FRAMES_PER_TICK));
}

describeWithRequirements('Ardour, across a jittery link', [ARDOUR, SOX], () => {
  const fixture = setUpStudio({ linkProfile: LINK_PROFILES.wifi_busy });
  let ardour: Ardour;

  /** Resolves once a new project holds one track with NOTES. */
  async function startArdour(): Promise<Ardour> {
    const started = new Ardour(fixture.studio.laptop);
    await started.callFunction('create_project', started.projectDirectory, SAMPLE_RATE);
    await started.callFunction('add_track', TRACK);
    await started.callFunction('add_region', TRACK, FRAME_COUNT, NOTES);
    return started;
  }

  /** Resolves once `count` instances are open, and Ardour compensates for their latency. */
  async function waitUntilReady(count: number): Promise<void> {
    const instances = await fixture.studio.waitForInstances(count, ({ state }) => state === 'open');
    const latencyFrames = instances.reduce((sum, instance) => sum + instance.latencyFrames, 0);
    await pollUntil(
      () => ardour.callFunction('get_latency', TRACK),
      (frames) => frames === latencyFrames,
    );
  }

  async function appendPlugin(index: number, name: TestPluginName): Promise<string> {
    await ardour.callFunction('append_plugin', TRACK, 'VST3', name === 'gain' ? 'Plughop Effect' : 'Plughop Remote');
    const { id } = (await fixture.studio.waitForInstances(index + 1))[index];
    await fixture.studio.chooseTestPlugin(id, name);
    // The first slot's value arrives together with the state to save. Plughop Effect also has Bypass before it.
    await pollUntil(
      () => ardour.callFunction('get_parameter', TRACK, index, FIRST_SLOT_INDEX + Number(name === 'gain')),
      (value) => value !== 0,
    );
    await waitUntilReady(index + 1);
    return id;
  }

  /** Sets a parameter of Plughop Remote's plugin in the window, and resolves once Ardour shows `slotValue`. */
  async function editInWindow(id: string, index: number, value: number, slotValue: number = value): Promise<void> {
    const editor = await fixture.studio.client.openEditor(id);
    editor.setParameter({ instanceId: 0, index }, value);
    await pollUntil(
      () => ardour.callFunction('get_parameter', TRACK, 0, FIRST_SLOT_INDEX + index),
      (result) => Math.abs(Number(result) - slotValue) < 1e-6,
    );
    editor.close();
  }

  async function reopenProject(): Promise<void> {
    await ardour.callFunction('save_and_close_project');
    await fixture.studio.waitForInstances(0);
    await ardour.callFunction('open_project', ardour.projectDirectory);
  }

  /** Renders Test Probe's cosine in a second Ardour process, which loads no Plughop plugin. */
  async function renderLocally(): Promise<Float32Array> {
    const localArdour = await startArdour();
    try {
      await localArdour.callFunction('append_plugin', TRACK, 'LV2', PROBE_URI);
      await localArdour.callFunction('set_parameter', TRACK, 0, SIGNAL.index, SIGNAL.cosine);
      return await localArdour.exportMaster(FRAME_COUNT);
    } finally {
      await localArdour.close();
    }
  }

  beforeEach(async () => {
    ardour = await startArdour();
  });
  afterEach(() => ardour.close());

  it('renders notes on their samples, and through an effect', async () => {
    await editInWindow(await appendPlugin(0, 'probe'), 0, 0.25);
    expect(findDifference(await ardour.exportMaster(FRAME_COUNT), renderConstantNotes(0.25))).toBe(-1);

    await appendPlugin(1, 'gain');

    expect(findDifference(await ardour.exportMaster(FRAME_COUNT), renderConstantNotes(0.125))).toBe(-1);
  });

  it('bounces the same samples as the plugin does inside Ardour', async () => {
    // Ardour 7.3 can corrupt its heap during an export. Only here can that exit not be Plughop's fault.
    const localRender = await renderLocally().catch((error: Error) => {
      console.warn(`Repeating the local render, because ${error.message}`);
      return renderLocally();
    });
    await editInWindow(await appendPlugin(0, 'probe'), SIGNAL.index, SIGNAL.cosine, SIGNAL.cosine / SIGNAL.max);

    const remoteRender = await ardour.exportMaster(FRAME_COUNT);

    expect(measurePeak(localRender)).toBeGreaterThan(0.5);
    expect(findDifference(remoteRender, localRender)).toBe(-1);
  });

  it('plays a slot’s automation', async () => {
    await appendPlugin(0, 'probe');
    const points = [
      [0, 0.125],
      [16_000, 0.125],
      [16_100, 0.375],
      [FRAME_COUNT, 0.375],
    ];
    await ardour.callFunction('automate_parameter', TRACK, 0, FIRST_SLOT_INDEX, points);

    const samples = await ardour.exportMaster(FRAME_COUNT);

    expect([samples[8000], samples[20_000]]).toEqual([0.125, 0.375]);
  });

  it('reopens with the same sound, also after a save while the host was away', async () => {
    const { studio } = fixture;
    await editInWindow(await appendPlugin(0, 'state'), 0, 0.25);
    await appendPlugin(1, 'gain');

    await reopenProject();
    await waitUntilReady(2);
    const reopenedRender = await ardour.exportMaster(FRAME_COUNT);
    await studio.host.stop();
    await reopenProject();
    await studio.waitForInstances(2, ({ status }) => status === 'Host device not found');
    await reopenProject();
    await studio.host.restart();
    await waitUntilReady(2);

    expect(findDifference(reopenedRender, renderConstantNotes(0.125))).toBe(-1);
    expect(findDifference(await ardour.exportMaster(FRAME_COUNT), reopenedRender)).toBe(-1);
  }, 120_000);

  it('lets a player hear and play a shared channel, under the track’s name', async () => {
    await ardour.callFunction('append_plugin', TRACK, 'VST3', 'Plughop Share');
    await fixture.studio.waitForInstances(1);
    await ardour.callFunction('append_plugin', TRACK, 'LV2', PROBE_URI);
    await ardour.callFunction('set_parameter', TRACK, 1, SIGNAL.index, SIGNAL.cosine);
    await ardour.callFunction('append_plugin', TRACK, 'VST3', 'Plughop Share');
    const listener = await ChannelListener.pair(fixture.studio.laptop);
    try {
      const session = await listener.openChannel(TRACK);
      expect(measurePeak(await listener.receiveAudio(2400))).toBe(0);

      session.sendMidi([NOTE_ON, 69, 127]);
      await pollUntil(
        () => listener.output.captureSeconds(0.1),
        ({ left }) => measurePeak(left) > 0.4 && Math.abs(measurePitch(left, SAMPLE_RATE) - 440) < 1,
      );

      session.sendMidi([NOTE_OFF, 69, 0]);
      await pollUntil(
        () => listener.receiveAudio(2400),
        (samples) => measurePeak(samples) === 0,
      );
    } finally {
      await listener.close();
    }
  });
});
