import { hex } from '@scure/base';
import fc from 'fast-check';

import vectors from '@/server/api/vectors/audio.json';

import {
  type AudioBlock,
  AudioMessageError,
  decodeAudioBlock,
  decodeRenderRequest,
  encodeAudioBlock,
  encodeRenderRequest,
  type RenderRequest,
} from './audioMessages';

function convertSamples({ left, right }: { left: number[]; right: number[] }) {
  return { left: Float32Array.from(left), right: Float32Array.from(right) };
}

function convertBlock(block: (typeof vectors.blocks)[number]['block']): AudioBlock {
  const modulatedValues: number[] = [];
  block.modulatedValues.forEach(({ slot, value }) => (modulatedValues[slot] = value));
  const { isPushed, startFrame, peaks } = block;
  return { isPushed, startFrame, peakLeft: peaks[0], peakRight: peaks[1], modulatedValues, ...convertSamples(block) };
}

describe.each(vectors.requests)('the request vector "$name"', (vector) => {
  const { input } = vector.request;
  const request = { ...vector.request, input: input && convertSamples(input) } as RenderRequest;
  it('encodes', () => expect(hex.encode(encodeRenderRequest(request))).toBe(vector.hex));
  it('decodes', () => expect(decodeRenderRequest(hex.decode(vector.hex))).toEqual(request));
});

describe.each(vectors.blocks)('the block vector "$name"', (vector) => {
  const block = convertBlock(vector.block);
  it('encodes', () => expect(hex.encode(encodeAudioBlock(block))).toBe(vector.hex));
  it('decodes', () => expect(decodeAudioBlock(hex.decode(vector.hex))).toEqual(block));
  it('decodes from unaligned bytes', () => {
    expect(decodeAudioBlock(hex.decode(`00${vector.hex}`).subarray(1))).toEqual(block);
  });
});

it.each(vectors.malformedRequests)('rejects the request "$name"', (vector) => {
  expect(() => decodeRenderRequest(hex.decode(vector.hex))).toThrow(AudioMessageError);
});

it.each(vectors.malformedBlocks)('rejects the block "$name"', (vector) => {
  expect(() => decodeAudioBlock(hex.decode(vector.hex))).toThrow(AudioMessageError);
});

it.each([
  ['request', decodeRenderRequest, vectors.requests],
  ['block', decodeAudioBlock, vectors.blocks],
])('throws only AudioMessageError for a corrupted %s', (_, decode, validMessages) => {
  const messages = fc.constantFrom(...validMessages.map((vector) => vector.hex));
  const property = fc.property(messages, fc.nat(), fc.nat(255), fc.nat(4), (message, index, byte, cutByteCount) => {
    const bytes = hex.decode(message);
    bytes[index % bytes.length] = byte;
    try {
      return decode(bytes.subarray(0, bytes.length - cutByteCount)).startFrame >= 0;
    } catch (error) {
      return error instanceof AudioMessageError;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
