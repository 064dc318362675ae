import { decodeRenderRequest, encodeAudioBlock, encodeRenderRequest } from '@lib/audio/audioMessages';
import { QUANTUM_FRAME_COUNT } from '@lib/audio/stereoSamples';
import { BUILTIN_PROVIDER } from '@lib/host/builtinProvider';
import { PluginChain } from '@lib/host/pluginChain';
import { NOTE_ON } from '@lib/midi/messages';
import { DELAY_PLUGIN_ID, REVERB_PLUGIN_ID, SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { SAMPLE_RATE, type WorkloadFactory } from '../workload';

const CHORD = [36, 48, 55, 60, 64, 67, 72, 76];

export const createSynthWorkload: WorkloadFactory = () => createChainWorkload([]);

export const createSynthWithEffectsWorkload: WorkloadFactory = () =>
  createChainWorkload([DELAY_PLUGIN_ID, REVERB_PLUGIN_ID]);

/** Answers render requests as the host does, with eight notes held. */
async function createChainWorkload(effectIds: string[]): Promise<() => void> {
  const effects = effectIds.map((pluginId, index) => ({ instanceId: index + 1, pluginId, bypass: false }));
  const request = { pluginId: SYNTH_PLUGIN_ID, sampleRate: SAMPLE_RATE, effects };
  const { chain } = await PluginChain.load(BUILTIN_PROVIDER, request);
  CHORD.forEach((note) => chain.sendMidi([NOTE_ON, note, 100]));

  return () => {
    const bytes = encodeRenderRequest({ startFrame: chain.renderer.nextFrame ?? 0, frameCount: QUANTUM_FRAME_COUNT });
    const block = chain.renderRequest(decodeRenderRequest(bytes));
    encodeAudioBlock(block);
    if (block.peakLeft === 0) {
      throw new Error(`the block at frame ${block.startFrame} is silent`);
    }
  };
}
