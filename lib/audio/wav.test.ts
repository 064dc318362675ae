import { hex } from '@scure/base';
import fc from 'fast-check';

import { decodeWavFrames, decodeWavSampleRate, encodeWavFrames, encodeWavHeader, MAX_WAV_FRAME_COUNT } from './wav';

function encodeFrame(left: number, right: number) {
  const bytes = new Uint8Array(6);
  encodeWavFrames({ left: Float32Array.of(left), right: Float32Array.of(right) }, bytes, 0);
  return bytes;
}

it('encodes full scale without wrapping around', () => {
  expect(hex.encode(encodeFrame(1, -1))).toBe('ffff7f010080');
});

it('rounds tiny samples of either sign to zero', () => {
  expect(hex.encode(encodeFrame(1e-9, -1e-9))).toBe('000000000000');
});

it('decodes a sample to within two 24-bit steps', () => {
  const property = fc.property(fc.float({ min: -1, max: 1, noNaN: true }), (sample) => {
    const { left, right } = decodeWavFrames(encodeFrame(sample, -sample));
    return Math.abs(left[0] - sample) < 2 ** -22 && Math.abs(right[0] + sample) < 2 ** -22;
  });
  fc.assert(property, { seed: 1 });
});

it('fits the longest file into the 32-bit RIFF size', () => {
  const riffByteCount = new DataView(encodeWavHeader(48_000, MAX_WAV_FRAME_COUNT).buffer).getUint32(4, true);
  expect(riffByteCount).toBe(36 + 6 * MAX_WAV_FRAME_COUNT);
});

it('reads the sample rate of its own header', () => {
  expect(decodeWavSampleRate(encodeWavHeader(44_100, 10))).toBe(44_100);
});

it('refuses the header of a 16-bit file', () => {
  expect(decodeWavSampleRate(encodeWavHeader(44_100, 10).fill(16, 34, 35))).toBeUndefined();
});

it('refuses a truncated header', () => {
  expect(decodeWavSampleRate(encodeWavHeader(44_100, 10).subarray(0, 20))).toBeUndefined();
});

it('never reads another sample rate from a header with a corrupted byte', () => {
  const property = fc.property(fc.nat(43), fc.nat(255), (index, byte) => {
    const header = encodeWavHeader(48_000, 10).fill(byte, index, index + 1);
    expect([48_000, undefined]).toContain(decodeWavSampleRate(header));
  });
  fc.assert(property, { seed: 1, examples: [[27, 0x80]] });
});
