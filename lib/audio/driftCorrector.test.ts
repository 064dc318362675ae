import { AdaptiveBuffer } from './adaptiveBuffer';
import { DriftCorrector } from './driftCorrector';
import { createSilence } from './stereoSamples';

/** A low rate keeps minutes of audio cheap. */
const SAMPLE_RATE = 8000;
const BLOCK = createSilence(256);

let corrector: DriftCorrector;
let senderFrame: number;
let outputTime: number;

beforeEach(() => {
  const buffer = new AdaptiveBuffer(SAMPLE_RATE);
  buffer.setFixedFrameCount(128);
  corrector = new DriftCorrector(SAMPLE_RATE, buffer);
  senderFrame = 1_000_000;
  outputTime = 0;
});

function pushBlocks(seconds: number, senderSpeed = 1, isSilent = false) {
  return Array.from({ length: (seconds * SAMPLE_RATE) / 256 }, () => {
    const currentFrame = 128 * Math.floor(outputTime / 128);
    const { startFrame, samples } = corrector.scheduleBlock(currentFrame, senderFrame, BLOCK, isSilent);
    senderFrame += 256;
    outputTime += 256 / senderSpeed;
    return { startFrame, endFrame: startFrame + samples.left.length, delayFrameCount: startFrame - currentFrame };
  });
}

function countGaps(blocks: ReturnType<typeof pushBlocks>) {
  return blocks.slice(1).filter((block, index) => block.startFrame !== blocks[index].endFrame).length;
}

it.each([0.9993, 1.0007])('follows a sender at %d times its speed without a gap or a growing delay', (senderSpeed) => {
  // Uncorrected, the delay would change by 672 frames.
  const blocks = pushBlocks(120, senderSpeed);
  expect(countGaps(blocks)).toBe(0);
  expect(Math.abs(blocks.at(-1)!.delayFrameCount - blocks[0].delayFrameCount)).toBeLessThan(200);
});

it('changes the speed by at most 0.1% while sound plays', () => {
  const blocks = pushBlocks(10, 1.02);
  expect((blocks.at(-1)!.endFrame - blocks[0].startFrame) / (256 * blocks.length)).toBeGreaterThanOrEqual(0.999);
});

it('removes excess delay in silence', () => {
  const [firstBlock] = pushBlocks(10, 1.02);
  expect(pushBlocks(2, 1, true).at(-1)!.delayFrameCount).toBeLessThanOrEqual(firstBlock.delayFrameCount + 256);
});

it.each([false, true])('plays on without gaps after the sender paused, with isSilent %s', (isSilent) => {
  pushBlocks(1);
  outputTime += SAMPLE_RATE;
  pushBlocks(0.1, 1, isSilent);
  const blocks = pushBlocks(6);
  expect(countGaps(blocks)).toBe(0);
  expect(Math.min(...blocks.map(({ delayFrameCount }) => delayFrameCount))).toBeGreaterThan(0);
});

it('bounds the delay when the sender renders faster than real time', () => {
  expect(pushBlocks(10, 20).at(-1)!.delayFrameCount).toBeLessThan(0.7 * SAMPLE_RATE);
});
