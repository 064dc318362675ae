import { createSilence, type StereoSamples } from '@lib/audio/stereoSamples';

import { getLowPassCoefficient } from '../dsp/onePole';
import { Smoother } from '../dsp/smoother';
import { defineLogarithmic, definePercentage } from '../parameterDefinitions';
import { MAX_BLOCK_FRAME_COUNT, type ParameterValues, type Plugin, type Processor } from '../plugin';
import { DelayLine } from './delayLine';
import { Diffuser } from './diffuser';
import { DECAY_INTERVAL_SECONDS, LEFT_TANK_LAYOUT, PlateTank, RIGHT_TANK_LAYOUT, scaleLength } from './plateTank';
import { WetDryMixer } from './wetDryMixer';

const MAX_PRE_DELAY_MS = 250;
/** The decay time is the time in which the tail falls by 60 dB. */
const DECAY_END_GAIN = 0.001;
/** Makes the tail of a held sound about as loud as the sound itself. */
const INPUT_GAIN = 0.55;

const INPUT_DIFFUSERS = [
  { lengths: [142, 107], gain: 0.75 },
  { lengths: [379, 277], gain: 0.625 },
];

const REVERB_PARAMETERS = {
  mix: definePercentage('Mix', 35),
  decay: defineLogarithmic('Decay', { unit: 's', min: 0.8, max: 20, defaultValue: 2.6 }),
  tone: defineLogarithmic('Tone', { unit: 'Hz', min: 500, max: 20_000, defaultValue: 5500 }),
  lowCut: defineLogarithmic('Low Cut', { unit: 'Hz', min: 20, max: 1000, defaultValue: 120 }),
  preDelay: defineLogarithmic('Pre-Delay', { unit: 'ms', min: 3, max: MAX_PRE_DELAY_MS, defaultValue: 15 }),
};
type ReverbParameterId = keyof typeof REVERB_PARAMETERS;

/** A plate reverb after Jon Dattorro's "Effect Design, Part 1" (1997), with fewer output taps. */
class Reverb implements Processor {
  private readonly monoInput = new Float32Array(MAX_BLOCK_FRAME_COUNT);
  private readonly tankInput = new Float32Array(MAX_BLOCK_FRAME_COUNT);
  private readonly wet = createSilence(MAX_BLOCK_FRAME_COUNT);
  private readonly preDelay: DelayLine;
  private readonly diffusers: Diffuser[];
  private readonly leftTank: PlateTank;
  private readonly rightTank: PlateTank;
  private readonly tankControls: { decayGain: Smoother; damping: Smoother };
  private readonly inputGain: Smoother;
  private readonly mixer: WetDryMixer;
  private lowBandSample = 0;
  private passBandSample = 0;

  constructor(
    private readonly values: Readonly<ParameterValues<ReverbParameterId>>,
    private readonly sampleRate: number,
  ) {
    this.preDelay = new DelayLine(MAX_PRE_DELAY_MS, sampleRate);
    this.diffusers = INPUT_DIFFUSERS.map(
      ({ lengths, gain }) =>
        new Diffuser(scaleLength(lengths[0], sampleRate), scaleLength(lengths[1], sampleRate), gain),
    );
    this.leftTank = new PlateTank(LEFT_TANK_LAYOUT, sampleRate);
    this.rightTank = new PlateTank(RIGHT_TANK_LAYOUT, sampleRate);
    this.tankControls = { decayGain: new Smoother(sampleRate), damping: new Smoother(sampleRate) };
    this.inputGain = new Smoother(sampleRate);
    this.mixer = new WetDryMixer(sampleRate);
  }

  processBlock(block: StereoSamples, frameCount: number): void {
    const { values, tankInput, tankControls, wet } = this;
    const decayGain = DECAY_END_GAIN ** (DECAY_INTERVAL_SECONDS / values.decay);
    tankControls.decayGain.advanceTo(decayGain, frameCount);
    tankControls.damping.advanceTo(getLowPassCoefficient(values.tone, this.sampleRate), frameCount);
    // The tank accumulates power by 1 / (1 - decayGain²), so this keeps a long tail from being louder than a short one.
    this.inputGain.advanceTo(INPUT_GAIN * Math.sqrt(1 - decayGain * decayGain), frameCount);

    this.computeMonoInput(block, frameCount);
    this.preDelay.readBlock(tankInput, frameCount, values.preDelay);
    this.preDelay.writeBlock(this.monoInput, frameCount);
    for (const diffuser of this.diffusers) {
      diffuser.processBlock(tankInput, frameCount);
    }
    this.leftTank.processBlock(tankInput, this.rightTank, wet.left, frameCount, tankControls);
    this.rightTank.processBlock(tankInput, this.leftTank, wet.right, frameCount, tankControls);
    this.mixer.mixBlock(block, wet, frameCount, values.mix / 100);
  }

  /** Keeps the band between the low cut and the tone. */
  private computeMonoInput({ left, right }: StereoSamples, frameCount: number): void {
    const { monoInput } = this;
    const { start, step } = this.inputGain;
    const lowCutCoefficient = getLowPassCoefficient(this.values.lowCut, this.sampleRate);
    const toneCoefficient = this.tankControls.damping.end;
    let { lowBandSample, passBandSample } = this;
    for (let frame = 0; frame < frameCount; frame++) {
      const sample = (left[frame] + right[frame]) / 2;
      const highBandSample = sample - lowBandSample;
      lowBandSample += lowCutCoefficient * highBandSample;
      passBandSample += toneCoefficient * (highBandSample - passBandSample);
      monoInput[frame] = (start + step * frame) * passBandSample;
    }
    this.lowBandSample = lowBandSample;
    this.passBandSample = passBandSample;
  }
}

export const REVERB_PLUGIN: Plugin<ReverbParameterId> = {
  parameters: REVERB_PARAMETERS,
  presets: [
    { name: 'Studio Plate', values: {} },
    { name: 'Small Room', values: { decay: 0.9, tone: 4000, preDelay: 4, mix: 30 } },
    { name: 'Concert Hall', values: { decay: 4.2, tone: 3800, lowCut: 80, preDelay: 35, mix: 45 } },
    { name: 'Endless Sky', values: { decay: 16, tone: 9000, lowCut: 250, preDelay: 80, mix: 65 } },
  ],
  createProcessor: (values, sampleRate) => new Reverb(values, sampleRate),
};
