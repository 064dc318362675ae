/** 24-bit stereo PCM in a WAV file with the canonical 44-byte header. */
import { encodeUtf8 } from '@lib/util/utf8';

import { createSilence, type StereoSamples } from './stereoSamples';

export const WAV_BIT_DEPTH = 24;
export const WAV_HEADER_BYTES = 44;
const CHANNEL_COUNT = 2;
const SAMPLE_BYTES = WAV_BIT_DEPTH / 8;
export const WAV_FRAME_BYTES = CHANNEL_COUNT * SAMPLE_BYTES;
/** Keeps the whole file below 4 GiB, the limit of the header's 32-bit sizes. */
export const MAX_WAV_FRAME_COUNT = Math.floor((2 ** 32 - 1 - WAV_HEADER_BYTES) / WAV_FRAME_BYTES);

const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const SAMPLE_RATE_OFFSET = 24;
const DATA_SIZE_OFFSET = 40;
/** The byte rate of a higher one overflows its 32-bit field. */
const MAX_SAMPLE_RATE = (2 ** 32 - 1) / WAV_FRAME_BYTES;
const FULL_SCALE = 2 ** (WAV_BIT_DEPTH - 1) - 1;

export function encodeWavHeader(sampleRate: number, frameCount: number): Uint8Array {
  const dataByteCount = frameCount * WAV_FRAME_BYTES;
  const bytes = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(encodeUtf8('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - CHUNK_HEADER_BYTES + dataByteCount, true);
  bytes.set(encodeUtf8('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(SAMPLE_RATE_OFFSET, sampleRate, true);
  view.setUint32(28, sampleRate * WAV_FRAME_BYTES, true);
  view.setUint16(32, WAV_FRAME_BYTES, true);
  view.setUint16(34, WAV_BIT_DEPTH, true);
  bytes.set(encodeUtf8('data'), 36);
  view.setUint32(DATA_SIZE_OFFSET, dataByteCount, true);
  return bytes;
}

/** Returns undefined unless `header` is one that `encodeWavHeader` could have written. */
export function decodeWavSampleRate(header: Uint8Array): number | undefined {
  if (header.length < WAV_HEADER_BYTES) {
    return undefined;
  }
  const sampleRate = new DataView(header.buffer, header.byteOffset).getUint32(SAMPLE_RATE_OFFSET, true);
  const expectedFormat = encodeWavHeader(sampleRate, 0).subarray(CHUNK_HEADER_BYTES, DATA_SIZE_OFFSET);
  const isKnownFormat = expectedFormat.every((byte, index) => byte === header[CHUNK_HEADER_BYTES + index]);
  return isKnownFormat && sampleRate > 0 && sampleRate <= MAX_SAMPLE_RATE ? sampleRate : undefined;
}

export function getWavFrameOffset(frameIndex: number): number {
  return WAV_HEADER_BYTES + frameIndex * WAV_FRAME_BYTES;
}

/** Returns the number of whole frames in a file of `byteCount` bytes. */
export function countWavFrames(byteCount: number): number {
  return Math.max(0, Math.floor((byteCount - WAV_HEADER_BYTES) / WAV_FRAME_BYTES));
}

/** Writes `samples`, which must be within -1..1, into `target` from `byteOffset`. */
export function encodeWavFrames(samples: StereoSamples, target: Uint8Array, byteOffset: number): void {
  encodeChannel(samples.left, target, byteOffset);
  encodeChannel(samples.right, target, byteOffset + SAMPLE_BYTES);
}

export function decodeWavFrames(bytes: Uint8Array): StereoSamples {
  const samples = createSilence(Math.floor(bytes.length / WAV_FRAME_BYTES));
  decodeChannel(bytes, 0, samples.left);
  decodeChannel(bytes, SAMPLE_BYTES, samples.right);
  return samples;
}

function encodeChannel(channel: Float32Array, target: Uint8Array, byteOffset: number): void {
  // Adding 2^24 leaves the low 24 bits as they are, and lets truncation round. Hermes does not inline Math.round.
  const roundingOffset = 2 ** WAV_BIT_DEPTH + 0.5;
  const frameCount = channel.length;
  for (let index = 0, offset = byteOffset; index < frameCount; index++, offset += WAV_FRAME_BYTES) {
    const value = (channel[index] * FULL_SCALE + roundingOffset) | 0;
    target[offset] = value;
    target[offset + 1] = value >> 8;
    target[offset + 2] = value >> 16;
  }
}

function decodeChannel(bytes: Uint8Array, byteOffset: number, channel: Float32Array): void {
  const frameCount = channel.length;
  for (let index = 0, offset = byteOffset; index < frameCount; index++, offset += WAV_FRAME_BYTES) {
    channel[index] = ((bytes[offset] << 8) | (bytes[offset + 1] << 16) | (bytes[offset + 2] << 24)) / 2 ** 31;
  }
}
