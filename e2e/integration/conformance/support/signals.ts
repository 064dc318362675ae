import { CONTROL_CHANGE, NOTE_OFF, NOTE_ON, SUSTAIN_CONTROLLER } from '@lib/midi/messages';

import { measureRms } from '@/dev/testing/audioAnalysis';
import type { SessionDriver } from '@/dev/testing/host/sessionDriver';

export const NOTE_ON_A4 = [NOTE_ON, 69, 100];
export const NOTE_OFF_A4 = [NOTE_OFF, 69, 0];
export const PEDAL_DOWN = [CONTROL_CHANGE, SUSTAIN_CONTROLLER, 127];
/** -80 dBFS and -40 dBFS. */
export const SILENT_LEVEL = 0.0001;
export const AUDIBLE_LEVEL = 0.01;
export const INPUT_LEVEL = 0.5;
/** Longer than the envelopes of a synth's default sound. */
export const SETTLING_SECONDS = 0.8;
/** Longer than any fade. */
const INPUT_FRAME_COUNT = 8192;

/** Returns the RMS after releases and fades have ended. */
export async function measureSettledRms(session: SessionDriver): Promise<number> {
  return measureRms((await session.renderSeconds(SETTLING_SECONDS)).subarray(-session.sampleRate / 10));
}

/** Sends `input` on both channels, and returns the left output. */
async function processInput(session: SessionDriver, input: Float32Array): Promise<Float32Array> {
  return (await session.renderBlock({ frameCount: input.length, input: { left: input, right: input } })).left;
}

/** With a constant input, every step in the output is the host's own. */
export function processConstant(session: SessionDriver, level = INPUT_LEVEL): Promise<Float32Array> {
  return processInput(session, new Float32Array(INPUT_FRAME_COUNT).fill(level));
}
