import { PARAMETER_IDS } from '../../dev/daw/testHost';
import { measureLargestStep, measurePeak, measurePitch } from '../../dev/testing/audioAnalysis';
import { pollUntil } from '../../dev/testing/pollUntil';
import { ENDLESS_FRAME_COUNT, setUpTestHost } from './fixtures';
import { createRamp, findDifference } from './samples';

/** The slot positions of Test Probe's parameter `signal`. */
const SIGNAL = { slotIndex: 1, cosine: 0.25, transport: 0.5, midi: 0.75, meter: 1 };
const DELAY_SLOT_INDEX = 2;

describe.each(['address', 'thread'] as const)('rendering, with the %s sanitizer', (buildName) => {
  const fixture = setUpTestHost(buildName);

  it('reports 8 ms of latency with 128-frame blocks at 48 kHz', async () => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');

    expect(await track.readLatency()).toBe(384);
  });

  it.each([1, 100, 20_000])('places notes and automation on their frames in blocks of %i', async (blockFrameCount) => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'probe', { blockFrameCount });
    await track.addNote(37, 4500);
    await track.automateParameter(0, 0.25, 2049);

    const { left } = await track.bounce(5000);

    expect(findDifference(left, new Float32Array(5000).fill(0.5, 37, 2049).fill(0.25, 2049, 4500))).toBe(-1);
  });

  it.each([22_050, 192_000])('plays at the right pitch at %i Hz', async (sampleRate) => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'probe', { sampleRate, blockFrameCount: 512 });
    await track.automateParameter(SIGNAL.slotIndex, SIGNAL.cosine);
    await track.addNote(0);

    const { left } = await track.bounce(sampleRate / 10);

    expect(measurePitch(left, sampleRate)).toBeCloseTo(440, -0.5);
  });

  it('passes the tempo and the song position', async () => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'probe', { blockFrameCount: 5000 });
    await track.automateParameter(SIGNAL.slotIndex, SIGNAL.transport);

    const { left, right } = await track.bounce(48_001);

    expect(left[48_000] * 1000).toBeCloseTo(90);
    expect(right[48_000] * 1000).toBeCloseTo(1.5);
  });

  it('passes the time signature', async () => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');
    await track.automateParameter(SIGNAL.slotIndex, SIGNAL.meter);
    await track.setTransport({ timeSignature: [7, 8] });

    const { left } = await track.bounce(128);

    expect(left[127] * 16_384).toBe(7 * 128 + 8);
  });

  it.each([true, false])('passes the play state %s', async (isPlaying) => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');
    await track.automateParameter(SIGNAL.slotIndex, SIGNAL.meter);
    await track.setTransport({ isPlaying });

    const { right } = await track.bounce(128);

    expect(right[127]).toBe(Number(isPlaying));
  });

  it.each([
    ['a controller', 74, 100 / 127, [0xb2, 74, 100]],
    ['channel pressure', 128, 1, [0xd2, 127, 0]],
    ['pitch bend', 129, 0.5, [0xe2, 0, 64]],
  ])('passes %s', async (_, controller, value, [status, firstData, secondData]) => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');
    await track.automateParameter(SIGNAL.slotIndex, SIGNAL.midi);
    await track.automateParameter(PARAMETER_IDS.firstController + 2 * 130 + controller, value, 10);

    const { left, right } = await track.bounce(128);

    expect([left[127] * 256, right[127] * 16_384]).toEqual([status, firstData * 128 + secondData]);
  });

  it('releases held notes when the DAW resets the plugin', async () => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');
    await track.addNote(0);
    await track.bounce(256);

    expect(measurePeak((await track.bounce(256)).left)).toBe(0);
  });

  it('sends both channels through an effect', async () => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'gain');
    const input = createRamp(3000);

    const { left, right } = await track.bounce(input.length, input);

    expect(
      findDifference(
        left,
        input.map((sample) => sample / 2),
      ),
    ).toBe(-1);
    expect(
      findDifference(
        right,
        input.map((sample) => -sample / 2),
      ),
    ).toBe(-1);
  });

  it.each([
    ['active', 0, 0.5],
    ['bypassed', 1, 1],
  ])('delays by the reported latency after reopening, with the effect %s', async (_, bypass, gain) => {
    const { track, id } = await fixture.studio.openTestPlugin(fixture.daw, 'gain');
    await fixture.studio.client.setLinkLatency(id, 40);
    await track.automateParameter(DELAY_SLOT_INDEX, 0.25);
    await track.automateParameter(PARAMETER_IDS.bypass, bypass);
    await track.bounce(1024);
    await pollUntil(
      () => track.readLatency(),
      (frames) => frames === 128 + 1920 + 1200,
    );
    const reopenedTrack = await fixture.daw.addTrack('effect');
    const input = createRamp(6000);

    await reopenedTrack.loadState(await track.saveState());
    const { left } = await reopenedTrack.bounce(input.length, input);

    expect(await reopenedTrack.readLatency()).toBe(128 + 1920 + 1200);
    expect(
      findDifference(
        left,
        input.map((sample) => sample * gain),
      ),
    ).toBe(-1);
  });

  it('switches the bypass without a click', async () => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'gain');
    await track.automateParameter(PARAMETER_IDS.bypass, 1, 1024);

    const { left } = await track.bounce(2048, new Float32Array(2048).fill(1));

    expect([left[0], left[2047]]).toEqual([0.5, 1]);
    expect(measureLargestStep(left)).toBeLessThan(0.01);
  });

  it('plays in real time while the DAW loads and saves states', async () => {
    const { track, id } = await fixture.studio.openTestPlugin(fixture.daw, 'probe', { blockFrameCount: 512 });
    await fixture.studio.client.setLinkLatency(id, 300);
    await track.startRender('realTime', ENDLESS_FRAME_COUNT);

    let previousId = id;
    for (let index = 0; index < 5; index++) {
      await track.automateParameter(0, 0.25);
      await track.loadState(await track.saveState());
      [{ id: previousId }] = await fixture.studio.waitForInstances(1, (instance) => instance.id !== previousId);
    }
    await track.automateParameter(0, 0.25);
    const { allocationCount } = await track.finishRender({ stopsEarly: true });

    expect(allocationCount).toBe(0);
    expect(await track.measureNoteLevel()).toBe(0.25);
  });
});
