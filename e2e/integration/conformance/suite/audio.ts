import type { RenderEvent } from '@lib/audio/audioMessages';
import { MAIN_INSTANCE_ID, MAX_EVENT_COUNT, MAX_FRAME_COUNT } from '@lib/constants/protocol';
import { CONTROL_CHANGE, NOTE_ON, SUSTAIN_CONTROLLER } from '@lib/midi/messages';

import { findOnsetIndex, generateSine, measurePeak, measurePitch } from '@/dev/testing/audioAnalysis';
import { SAMPLE_RATE } from '@/dev/testing/host/sessionDriver';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';
import {
  AUDIBLE_LEVEL,
  measureSettledRms,
  NOTE_OFF_A4,
  NOTE_ON_A4,
  PEDAL_DOWN,
  SILENT_LEVEL,
} from '../support/signals';

const TRANSPORT = {
  beatsPerMinute: 90,
  positionQuarterNotes: 5,
  barStartQuarterNotes: 4,
  timeSignatureNumerator: 4,
  timeSignatureDenominator: 4,
  isPlaying: true,
};

/** A waveform may start at zero, so its first non-zero sample can be one frame after the note-on. */
function expectOnset(samples: Float32Array, expectedIndex: number): void {
  expect([expectedIndex, expectedIndex + 1]).toContain(findOnsetIndex(samples));
}

export function defineAudioTests(fixture: Fixture): void {
  it.each([44_100, 48_000])('plays note 69 as 440 Hz at %d Hz', async (sampleRate) => {
    const session = await fixture.openSynth({ sampleRate });
    session.sendMidi(NOTE_ON_A4);
    expect(Math.abs(measurePitch(await session.renderSeconds(0.3), sampleRate) - 440)).toBeLessThan(3);
  });

  it.each([1, 100, MAX_FRAME_COUNT])('answers a request for %d frames with that range', async (frameCount) => {
    const startFrame = 2 ** 40;
    const block = await (await fixture.openSession()).renderBlock({ startFrame, frameCount });
    expect([block.isPushed, block.startFrame, block.left.length]).toEqual([false, startFrame, frameCount]);
  });

  it('rejects a request above the frame limit by name', async () => {
    const reply = (await fixture.openSession()).renderBlock({ frameCount: MAX_FRAME_COUNT + 1 });
    await expect(reply).rejects.toThrow(/status 1007.*8192/);
  });

  it('rejects a request above the event limit by name', async () => {
    const events = Array<RenderEvent>(MAX_EVENT_COUNT + 1).fill({ type: 'midi', frameOffset: 0, data: NOTE_OFF_A4 });
    const reply = (await fixture.openSession()).renderBlock({ frameCount: 1, events });
    await expect(reply).rejects.toThrow(/status 1007.*4096/);
  });

  it('starts a note at its frame', async () => {
    const session = await fixture.openSession();
    await session.renderBlock({ frameCount: 100 });
    session.sendMidi(NOTE_ON_A4, 433);
    expectOnset((await session.renderBlock({ frameCount: 512 })).left, 333);
  });

  it('starts a late note at once', async () => {
    const session = await fixture.openSession();
    await session.renderBlock({ frameCount: 512 });
    session.sendMidi(NOTE_ON_A4, 100);
    expectOnset((await session.renderBlock({ frameCount: 512 })).left, 0);
  });

  it('applies pending events at once when the timeline jumps', async () => {
    const session = await fixture.openSession();
    await session.renderBlock({ startFrame: 50_000, frameCount: 128 });
    session.sendMidi(NOTE_ON_A4, 60_000);
    expectOnset((await session.renderBlock({ startFrame: 0, frameCount: 512 })).left, 0);
  });

  it('does not let a note-off overtake its note-on', async () => {
    const session = await fixture.openSession();
    await session.renderBlock({ frameCount: 100 });
    session.sendMidi(NOTE_ON_A4, 2000);
    session.sendMidi(NOTE_OFF_A4, 1000);
    expect(await measureSettledRms(session)).toBeLessThan(SILENT_LEVEL);
  });

  it('holds a released note until the pedal is up', async () => {
    const session = await fixture.openSession();
    [PEDAL_DOWN, NOTE_ON_A4, NOTE_OFF_A4].forEach((message) => session.sendMidi(message));
    expect(await measureSettledRms(session)).toBeGreaterThan(AUDIBLE_LEVEL);
    session.sendMidi([CONTROL_CHANGE, SUSTAIN_CONTROLLER, 0]);
    expect(await measureSettledRms(session)).toBeLessThan(SILENT_LEVEL);
  });

  it.each([
    ['a system message', [0xf2, 0, 0]],
    ['a message without a status byte', [69, 100]],
    ['a note-on without a velocity', [NOTE_ON, 69]],
    ['a data byte above 127', [NOTE_ON, 200, 100]],
  ])('rejects %s as MIDI', async (_, data) => {
    const session = await fixture.openSession();
    session.sendMidi(data);
    expect((await session.waitForMessage('error')).body).toMatchObject(matchError('invalid_message', /MIDI/));
  });

  it("starts a DAW request's note at its offset", async () => {
    const events: RenderEvent[] = [{ type: 'midi', frameOffset: 301, data: NOTE_ON_A4 }];
    const session = await fixture.openSession();
    expectOnset(
      (await session.renderBlock({ frameCount: 512, isOffline: true, transport: TRANSPORT, events })).left,
      301,
    );
  });

  it("applies a DAW request's parameter event at its offset", async () => {
    const [plainSession, automatedSession] = await Promise.all([fixture.openSession(), fixture.openSession()]);
    const { index, min } = plainSession.getParameter('level');
    const noteOn: RenderEvent = { type: 'midi', frameOffset: 0, data: NOTE_ON_A4 };
    const change: RenderEvent = {
      type: 'parameter',
      frameOffset: 320,
      instanceId: MAIN_INSTANCE_ID,
      index,
      value: min,
    };
    const plain = await plainSession.renderBlock({ frameCount: 512, events: [noteOn] });
    const automated = await automatedSession.renderBlock({ frameCount: 512, events: [noteOn, change] });
    expectOnset(
      automated.left.map((sample, frame) => sample - plain.left[frame]),
      320,
    );
  });

  it('returns the input of a neutral effect bit for bit, with the peak of each channel', async () => {
    const input = { left: generateSine(440, SAMPLE_RATE, 1000, 0.9), right: generateSine(700, SAMPLE_RATE, 1000, 1.5) };
    const block = await (await fixture.openPassThrough()).renderBlock({ frameCount: 1000, input });
    expect(block).toMatchObject({ ...input, peakLeft: measurePeak(input.left), peakRight: measurePeak(input.right) });
  });

  it('accepts the highest tempo', async () => {
    const session = await fixture.openSession();
    session.sendNotification('tempo', { beatsPerMinute: 300 });
    await session.flushMessages();
    expect(session.hostMessages.items).toEqual([]);
  });

  it('rejects a tempo that is out of range by name', async () => {
    const session = await fixture.openSession();
    session.sendNotification('tempo', { beatsPerMinute: 301 });
    expect((await session.waitForMessage('error')).body).toMatchObject(matchError('invalid_message', /beatsPerMinute/));
  });
}
