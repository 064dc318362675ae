import { AdaptiveBuffer } from './adaptiveBuffer';

const SAMPLE_RATE = 48_000;

let buffer: AdaptiveBuffer;
let currentFrame: number;

beforeEach(() => {
  buffer = new AdaptiveBuffer(SAMPLE_RATE);
  currentFrame = 0;
  buffer.reset(currentFrame);
  receiveBlocksOnTime(10);
});

function receiveBlocksOnTime(seconds: number, isSilent = false) {
  for (const endFrame = currentFrame + seconds * SAMPLE_RATE; currentFrame < endFrame; currentFrame += 512) {
    buffer.addMeasurement(currentFrame, 0, 512, isSilent);
  }
}

/** The delayed blocks arrive as a burst, at eight times real time. */
function receiveBlocksAfterStall(stallFrameCount: number, { isThreadStall = false, isSilent = false } = {}) {
  for (const endFrame = currentFrame + stallFrameCount; currentFrame < endFrame; currentFrame += 128) {
    if (!isThreadStall) {
      buffer.addWakeUp(currentFrame);
    }
  }
  for (let neededFrameCount = stallFrameCount; neededFrameCount > 0; neededFrameCount -= 128) {
    buffer.addMeasurement((currentFrame += 16), neededFrameCount, 128, isSilent);
  }
}

function receiveRecurringStalls(...stall: Parameters<typeof receiveBlocksAfterStall>) {
  for (let count = 0; count < 3; count++) {
    receiveBlocksAfterStall(...stall);
    receiveBlocksOnTime(1);
  }
}

it('settles at one quantum on a link without delay', () => {
  expect(buffer.getLeadFrameCount()).toBe(128);
});

it('does not grow after one stall', () => {
  receiveBlocksAfterStall(2 * SAMPLE_RATE);
  receiveBlocksOnTime(1);
  expect(buffer.getLeadFrameCount()).toBe(128);
});

it('grows to cover stalls that recur', () => {
  receiveRecurringStalls(2048);
  expect(buffer.getLeadFrameCount()).toBeGreaterThanOrEqual(2048);
  expect(buffer.getLeadFrameCount()).toBeLessThanOrEqual(2560);
});

it('grows no further than half a second', () => {
  receiveRecurringStalls(SAMPLE_RATE);
  expect(buffer.getLeadFrameCount() / SAMPLE_RATE).toBeCloseTo(0.5, 2);
});

it('returns to one quantum after the stalls end', () => {
  receiveRecurringStalls(2048);
  receiveBlocksOnTime(29);
  expect(buffer.getLeadFrameCount()).toBe(128);
});

it('does not grow when its own thread stalls in silence', () => {
  receiveRecurringStalls(8192, { isThreadStall: true, isSilent: true });
  expect(buffer.getLeadFrameCount()).toBe(128);
});

it('grows when the link stalls in silence', () => {
  receiveRecurringStalls(2048, { isSilent: true });
  expect(buffer.getLeadFrameCount()).toBeGreaterThanOrEqual(2048);
});

it('covers audible stalls of its own thread for a few seconds only', () => {
  receiveRecurringStalls(2048, { isThreadStall: true });
  expect(buffer.getLeadFrameCount()).toBeGreaterThanOrEqual(2048);
  receiveBlocksOnTime(6, true);
  expect(buffer.getLeadFrameCount()).toBe(128);
});

it('does not classify an output with a large buffer as a stalling thread', () => {
  for (let count = 0; count < 200; count++) {
    buffer.addMeasurement((currentFrame += 4096), 4096, 4096, true);
  }
  expect(buffer.getLeadFrameCount()).toBeGreaterThanOrEqual(4096);
});

it('shrinks faster in silence', () => {
  const [soundingLead, silentLead] = [false, true].map((isSilent) => {
    buffer.reset(currentFrame);
    receiveBlocksOnTime(6, isSilent);
    return buffer.getLeadFrameCount();
  });
  expect(silentLead).toBeLessThan(soundingLead);
});

it('keeps a fixed size through stalls', () => {
  buffer.setFixedFrameCount(512);
  receiveRecurringStalls(2048);
  expect(buffer.getLeadFrameCount()).toBe(512);
});

it('raises a fixed size that the ping alone would exceed', () => {
  buffer.setFixedFrameCount(256);
  buffer.setPing(100);
  expect(buffer.getLeadFrameCount()).toBeGreaterThan(0.1 * SAMPLE_RATE);
});
