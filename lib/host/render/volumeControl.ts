import type { StereoSamples } from '@lib/audio/stereoSamples';
import { SILENT_GAIN_DB } from '@lib/constants/protocol';
import { Smoother } from '@lib/synth/dsp/smoother';

/** A smoothed gain that leaves the samples bit-exact at 0 dB. */
export class VolumeControl {
  gainDb = 0;
  private readonly gain: Smoother;

  constructor(sampleRate: number) {
    this.gain = new Smoother(sampleRate);
  }

  /** Returns whether the samples changed. After `isMuted` the gain fades back in. */
  processBlock({ left, right }: StereoSamples, frameCount: number, isMuted: boolean): boolean {
    this.gain.advanceTo(isMuted || this.gainDb <= SILENT_GAIN_DB ? 0 : 10 ** (this.gainDb / 20), frameCount);
    const { start, step } = this.gain;
    if (start === 1 && step === 0) {
      return false;
    }
    for (let frame = 0; frame < frameCount; frame++) {
      const gain = start + step * frame;
      left[frame] *= gain;
      right[frame] *= gain;
    }
    return true;
  }
}
