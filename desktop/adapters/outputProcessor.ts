import type { ScheduledSamples } from '@lib/audio/stereoSamples';

export const OUTPUT_PROCESSOR_NAME = 'plughop-output';

/** Samples are scheduled on the context's clock. Where two messages overlap, the later one plays. */
export type ProcessorMessage = ScheduledSamples | 'discard' | 'close';

/**
 * The AudioWorklet module. It posts an empty message after each quantum.
 * It is text because a worklet loads a module of its own, and Metro emits a single bundle.
 */
export const OUTPUT_PROCESSOR_SOURCE = `
registerProcessor('${OUTPUT_PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  chunks = [];
  isOpen = true;

  constructor() {
    super();
    this.port.onmessage = ({ data: message }) => {
      if (message === 'close') {
        this.isOpen = false;
      } else if (message === 'discard') {
        this.chunks = [];
      } else {
        this.chunks.push(message);
      }
    };
  }

  process(_inputs, [[left, right]]) {
    const { chunks } = this;
    while (chunks.length > 0 && chunks[0].startFrame + chunks[0].samples.left.length <= currentFrame) {
      chunks.shift();
    }
    for (const { startFrame, samples } of chunks) {
      const offset = startFrame - currentFrame;
      const endIndex = Math.min(left.length, offset + samples.left.length);
      for (let index = Math.max(0, offset); index < endIndex; index++) {
        left[index] = samples.left[index - offset];
        right[index] = samples.right[index - offset];
      }
    }
    this.port.postMessage(null);
    return this.isOpen;
  }
});
`;
