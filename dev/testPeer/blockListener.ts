import type { Plugin } from '@lib/synth/plugin';

/** Returns a copy of `plugin` that calls `onBlock` before it processes each block. */
export function addBlockListener(plugin: Plugin, onBlock: (frameCount: number) => void): Plugin {
  return {
    ...plugin,
    createProcessor(values, sampleRate) {
      const processor = plugin.createProcessor(values, sampleRate);
      return {
        handleMidi: (message) => processor.handleMidi?.(message),
        processBlock(block, frameCount, beatsPerMinute) {
          onBlock(frameCount);
          processor.processBlock(block, frameCount, beatsPerMinute);
        },
      };
    },
  };
}
