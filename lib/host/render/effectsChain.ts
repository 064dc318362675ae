import { copySamples, createSilence, type StereoSamples } from '@lib/audio/stereoSamples';
import { clampValue } from '@lib/parameters/range';
import { MAX_BLOCK_FRAME_COUNT } from '@lib/synth/plugin';

import type { PluginInstance } from '../pluginInstance';

/** Slow enough not to click, and fast enough to feel immediate. */
const FADE_SECONDS = 0.01;

export interface Effect {
  instance: PluginInstance;
  bypass: boolean;
}

interface Stage extends Effect {
  /** 0 passes the signal around the effect, and 1 through it. */
  gain: number;
  /** The stage must be faded out before `nextStages` can take over. */
  isLeaving: boolean;
}

/** Runs effects in series. An effect that is added, removed, bypassed or moved fades, and the others are unaffected. */
export class EffectsChain {
  private stages: Stage[] = [];
  private nextStages: Stage[] | undefined;
  private readonly dry = createSilence(MAX_BLOCK_FRAME_COUNT);

  constructor(private readonly sampleRate: number) {}

  listInstances(): PluginInstance[] {
    return this.stages.map(({ instance }) => instance);
  }

  /** Changes the chain without a fade, for use before the first block. */
  setEffects(effects: Effect[]): void {
    this.stages = effects.map((effect) => ({ ...effect, gain: effect.bypass ? 0 : 1, isLeaving: false }));
  }

  fadeToEffects(effects: Effect[]): void {
    const nextStages = effects.map((effect) => this.prepareStage(effect));
    const currentOrder = this.stages.filter((stage) => nextStages.includes(stage));
    const nextOrder = nextStages.filter((stage) => this.stages.includes(stage));
    for (const stage of this.stages) {
      stage.isLeaving = nextOrder[currentOrder.indexOf(stage)] !== stage;
    }
    this.nextStages = nextStages;
  }

  processBlock(block: StereoSamples, frameCount: number, beatsPerMinute: number): void {
    if (this.nextStages && this.stages.every(({ isLeaving, gain }) => !isLeaving || gain === 0)) {
      this.stages = this.nextStages.map((stage) => ({ ...stage, isLeaving: false }));
      this.nextStages = undefined;
    }
    for (const stage of this.stages) {
      const targetGain = stage.bypass || stage.isLeaving ? 0 : 1;
      if (stage.gain !== targetGain) {
        this.processFade(stage, targetGain, block, frameCount, beatsPerMinute);
      } else if (targetGain === 1) {
        stage.instance.processor.processBlock(block, frameCount, beatsPerMinute);
      }
    }
  }

  private prepareStage({ instance, bypass }: Effect): Stage {
    const stage = this.stages.find((candidate) => candidate.instance === instance);
    if (!stage) {
      return { instance, bypass, gain: 0, isLeaving: false };
    }
    if (stage.bypass && !bypass && stage.gain === 0) {
      // The processor still holds the tail from before the bypass.
      instance.resetProcessor();
    }
    stage.bypass = bypass;
    return stage;
  }

  /** Fades the effect's input as well as its output, because a delay would repeat an abrupt start as a click. */
  private processFade(
    stage: Stage,
    targetGain: number,
    block: StereoSamples,
    frameCount: number,
    beatsPerMinute: number,
  ): void {
    const startGain = stage.gain;
    const maxChange = frameCount / (FADE_SECONDS * this.sampleRate);
    stage.gain = clampValue(targetGain, { min: startGain - maxChange, max: startGain + maxChange });
    const gainStep = (stage.gain - startGain) / frameCount;
    const { left, right } = block;

    copySamples(block, this.dry);
    for (let frame = 0; frame < frameCount; frame++) {
      left[frame] *= startGain + gainStep * frame;
      right[frame] *= startGain + gainStep * frame;
    }
    stage.instance.processor.processBlock(block, frameCount, beatsPerMinute);
    for (let frame = 0; frame < frameCount; frame++) {
      const gain = startGain + gainStep * frame;
      left[frame] = gain * left[frame] + (1 - gain * gain) * this.dry.left[frame];
      right[frame] = gain * right[frame] + (1 - gain * gain) * this.dry.right[frame];
    }
  }
}
