import { setTimeout as sleep } from 'node:timers/promises';

import { concatenateSamples, type StereoSamples } from '@lib/audio/stereoSamples';
import { encodeWavFrames, encodeWavHeader, getWavFrameOffset, WAV_HEADER_BYTES } from '@lib/audio/wav';
import { NOTE_OFF, NOTE_ON } from '@lib/midi/messages';
import type { PlayerSession } from '@lib/player/playerSession';

import type { LockstepAudioOutput } from '../standins/node/lockstepAudioOutput';

const NOTE_SECONDS = 2;
const NOTE_VELOCITY = 100;
/** Lets parameters glide to their values, and a plugin finish loading a preset on its own thread. */
const SETTLE_SECONDS = 0.4;
/** A whole number of quanta at 48 kHz. */
const STEP_SECONDS = 0.04;

/** Returns what the player hears while it holds `midiNote`. */
export async function captureNote(
  session: PlayerSession,
  output: LockstepAudioOutput,
  midiNote: number,
): Promise<StereoSamples> {
  await capturePaced(output, SETTLE_SECONDS);
  session.sendMidi([NOTE_ON, midiNote, NOTE_VELOCITY]);
  const samples = await capturePaced(output, NOTE_SECONDS);
  session.sendMidi([NOTE_OFF, midiNote, 0]);
  return samples;
}

export function encodeWavFile(samples: StereoSamples, sampleRate: number): Uint8Array {
  const bytes = new Uint8Array(getWavFrameOffset(samples.left.length));
  bytes.set(encodeWavHeader(sampleRate, samples.left.length));
  encodeWavFrames(samples, bytes, WAV_HEADER_BYTES);
  return bytes;
}

/** Runs no faster than real time, which plugins with threads of their own rely on. */
async function capturePaced(output: LockstepAudioOutput, seconds: number): Promise<StereoSamples> {
  const parts: StereoSamples[] = [];
  while (parts.length < Math.round(seconds / STEP_SECONDS)) {
    const [samples] = await Promise.all([output.captureSeconds(STEP_SECONDS), sleep(1000 * STEP_SECONDS)]);
    parts.push(samples);
  }
  return concatenateSamples(parts);
}
