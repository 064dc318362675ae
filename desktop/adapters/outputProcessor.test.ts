import { runInNewContext } from 'node:vm';

import { OUTPUT_PROCESSOR_SOURCE, type ProcessorMessage } from './outputProcessor';

/** Runs the worklet module with a quantum of four frames. */
function createProcessor() {
  const port = { onmessage: (_event: { data: ProcessorMessage }) => undefined, postMessage: jest.fn() };
  const registerProcessor = jest.fn();
  const scope = {
    currentFrame: 0,
    registerProcessor,
    AudioWorkletProcessor: class {
      port = port;
    },
  };
  runInNewContext(OUTPUT_PROCESSOR_SOURCE, scope);
  const processor = new registerProcessor.mock.calls[0][1]();
  const postMessage = (data: ProcessorMessage) => port.onmessage({ data });
  return {
    postMessage,
    postSamples(startFrame: number, values: number[]) {
      postMessage({ startFrame, samples: { left: Float32Array.from(values), right: Float32Array.from(values) } });
    },
    renderQuantum() {
      const left = new Float32Array(4);
      const isAlive: boolean = processor.process([], [[left, new Float32Array(4)]]);
      scope.currentFrame += left.length;
      return { samples: [...left], isAlive };
    },
  };
}

it('plays samples at their frames, across quanta', () => {
  const { postSamples, renderQuantum } = createProcessor();
  postSamples(3, [1, 2, 3]);
  expect([...renderQuantum().samples, ...renderQuantum().samples]).toEqual([0, 0, 0, 1, 2, 3, 0, 0]);
});

it("replaces an earlier message's tail with a later message", () => {
  const { postSamples, renderQuantum } = createProcessor();
  postSamples(0, [1, 1, 9, 9]);
  postSamples(2, [2, 2]);
  expect(renderQuantum().samples).toEqual([1, 1, 2, 2]);
});

it('discards what is scheduled', () => {
  const { postSamples, postMessage, renderQuantum } = createProcessor();
  postSamples(0, [1, 1]);
  postMessage('discard');
  expect(renderQuantum().samples).toEqual([0, 0, 0, 0]);
});

it('ends when it is closed', () => {
  const { postMessage, renderQuantum } = createProcessor();
  postMessage('close');
  expect(renderQuantum().isAlive).toBe(false);
});
