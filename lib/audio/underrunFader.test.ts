import { FADE_FRAME_COUNT, UnderrunFader } from './underrunFader';

const SAMPLES = { left: new Float32Array(256).fill(0.5), right: new Float32Array(256).fill(-1) };

let fader: UnderrunFader;

beforeEach(() => {
  fader = new UnderrunFader();
  fader.prepareWrite(0, 0, SAMPLES);
});

it('passes on samples that continue the previous write without copying them', () => {
  const write = fader.prepareWrite(256, 256, SAMPLES);
  expect(write?.isContinuation).toBe(true);
  expect(write?.samples).toBe(SAMPLES);
});

it('leads each channel from its last sample to zero', () => {
  const { left, right } = fader.prepareWrite(0, 256, SAMPLES)!.tail;
  expect([left[63], right[63]]).toEqual([0.25, -0.5]);
  expect(left[FADE_FRAME_COUNT - 1]).toBe(0);
});

it('drops samples that are wholly late', () => {
  expect(fader.prepareWrite(512, 256, SAMPLES)).toBeUndefined();
});

it('fades in the part of a late write that is still due', () => {
  const { startFrame, samples } = fader.prepareWrite(384, 256, SAMPLES)!;
  expect(startFrame).toBe(384);
  expect([samples.left.length, samples.left[63], samples.left[127]]).toEqual([128, 0.25, 0.5]);
});

it('lets the tail finish before a write that follows a short gap', () => {
  expect(fader.prepareWrite(0, 260, SAMPLES)?.startFrame).toBe(256 + FADE_FRAME_COUNT);
});

it('continues a fade-in across writes', () => {
  fader.prepareWrite(448, 256, SAMPLES);
  expect(fader.prepareWrite(448, 512, SAMPLES)?.samples.left[31]).toBe(0.375);
});
