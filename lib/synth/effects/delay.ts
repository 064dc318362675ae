import { createSilence, type StereoSamples } from '@lib/audio/stereoSamples';

import { getLowPassCoefficient } from '../dsp/onePole';
import { Smoother } from '../dsp/smoother';
import { defineChoice, defineLinear, defineLogarithmic, definePercentage, defineToggle } from '../parameterDefinitions';
import { MAX_BLOCK_FRAME_COUNT, type ParameterValues, type Plugin, type Processor } from '../plugin';
import { DelayLine } from './delayLine';
import { WetDryMixer } from './wetDryMixer';

const MAX_DELAY_MS = 2000;
const MS_PER_MINUTE = 60_000;

const SYNC_OPTIONS = [
  { label: 'Off', beatCount: undefined },
  { label: '1/16', beatCount: 1 / 4 },
  { label: '1/8 triplet', beatCount: 1 / 3 },
  { label: '1/8', beatCount: 1 / 2 },
  { label: '1/8 dotted', beatCount: 3 / 4 },
  { label: '1/4', beatCount: 1 },
  { label: '1/2', beatCount: 2 },
];

const DELAY_PARAMETERS = {
  mix: definePercentage('Mix', 35),
  time: defineLogarithmic('Time', { unit: 'ms', min: 20, max: MAX_DELAY_MS, defaultValue: 375 }),
  feedback: defineLinear('Feedback', { unit: '%', min: 0, max: 90, defaultValue: 40 }),
  tone: defineLogarithmic('Tone', { unit: 'Hz', min: 500, max: 20_000, defaultValue: 4500 }),
  sync: defineChoice(
    'Tempo Sync',
    SYNC_OPTIONS.map((option) => option.label),
    0,
  ),
  pingPong: defineToggle('Ping-Pong', true),
};
type DelayParameterId = keyof typeof DELAY_PARAMETERS;

/** A stereo delay with a low-pass in its feedback path, so that each repeat is darker than the last. */
class Delay implements Processor {
  private readonly wet = createSilence(MAX_BLOCK_FRAME_COUNT);
  private readonly lineInput = createSilence(MAX_BLOCK_FRAME_COUNT);
  private readonly leftLine: DelayLine;
  private readonly rightLine: DelayLine;
  private readonly feedback: Smoother;
  private readonly pingPong: Smoother;
  private readonly tone: Smoother;
  private readonly mixer: WetDryMixer;
  private leftEcho = 0;
  private rightEcho = 0;

  constructor(
    private readonly values: Readonly<ParameterValues<DelayParameterId>>,
    private readonly sampleRate: number,
  ) {
    this.leftLine = new DelayLine(MAX_DELAY_MS, sampleRate);
    this.rightLine = new DelayLine(MAX_DELAY_MS, sampleRate);
    this.feedback = new Smoother(sampleRate);
    this.pingPong = new Smoother(sampleRate);
    this.tone = new Smoother(sampleRate);
    this.mixer = new WetDryMixer(sampleRate);
  }

  processBlock(block: StereoSamples, frameCount: number, beatsPerMinute: number): void {
    const delayMs = this.getDelayMs(beatsPerMinute);
    this.leftLine.readBlock(this.wet.left, frameCount, delayMs);
    this.rightLine.readBlock(this.wet.right, frameCount, delayMs);
    this.computeLineInput(block, frameCount);
    this.leftLine.writeBlock(this.lineInput.left, frameCount);
    this.rightLine.writeBlock(this.lineInput.right, frameCount);
    this.mixer.mixBlock(block, this.wet, frameCount, this.values.mix / 100);
  }

  /** A synced time above the maximum is halved until it fits, which keeps it on the beat. */
  private getDelayMs(beatsPerMinute: number): number {
    const { beatCount } = SYNC_OPTIONS[this.values.sync];
    if (beatCount === undefined) {
      return this.values.time;
    }
    const delayMs = (beatCount * MS_PER_MINUTE) / beatsPerMinute;
    return delayMs / 2 ** Math.max(Math.ceil(Math.log2(delayMs / MAX_DELAY_MS)), 0);
  }

  /** Also filters `wet`. In ping-pong, the input enters only the left line and each line feeds the other. */
  private computeLineInput({ left, right }: StereoSamples, frameCount: number): void {
    const { values } = this;
    this.feedback.advanceTo(values.feedback / 100, frameCount);
    this.pingPong.advanceTo(values.pingPong, frameCount);
    this.tone.advanceTo(getLowPassCoefficient(values.tone, this.sampleRate), frameCount);
    const { start: feedbackStart, step: feedbackStep } = this.feedback;
    const { start: pingPongStart, step: pingPongStep } = this.pingPong;
    const { start: toneStart, step: toneStep } = this.tone;
    const { left: wetLeft, right: wetRight } = this.wet;
    const { left: lineLeft, right: lineRight } = this.lineInput;
    let { leftEcho, rightEcho } = this;

    for (let frame = 0; frame < frameCount; frame++) {
      const feedback = feedbackStart + feedbackStep * frame;
      const pingPong = pingPongStart + pingPongStep * frame;
      const tone = toneStart + toneStep * frame;
      leftEcho += tone * (wetLeft[frame] - leftEcho);
      rightEcho += tone * (wetRight[frame] - rightEcho);
      wetLeft[frame] = leftEcho;
      wetRight[frame] = rightEcho;

      const dryLeft = left[frame];
      const dryRight = right[frame];
      const parallelLeft = dryLeft + feedback * leftEcho;
      const parallelRight = dryRight + feedback * rightEcho;
      lineLeft[frame] = parallelLeft + pingPong * ((dryLeft + dryRight) / 2 + feedback * rightEcho - parallelLeft);
      lineRight[frame] = parallelRight + pingPong * (feedback * leftEcho - parallelRight);
    }
    this.leftEcho = leftEcho;
    this.rightEcho = rightEcho;
  }
}

export const DELAY_PLUGIN: Plugin<DelayParameterId> = {
  parameters: DELAY_PARAMETERS,
  presets: [
    { name: 'Ping-Pong', values: {} },
    { name: 'Slapback', values: { time: 95, feedback: 8, tone: 3500, pingPong: 0, mix: 45 } },
    { name: 'Dotted Eighth', values: { sync: 4, feedback: 50, tone: 7000, mix: 45 } },
    { name: 'Dub Echo', values: { sync: 5, feedback: 72, tone: 1600, pingPong: 0, mix: 40 } },
  ],
  createProcessor: (values, sampleRate) => new Delay(values, sampleRate),
};
