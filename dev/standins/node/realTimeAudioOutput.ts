import { CapturingAudioOutput } from './capturingAudioOutput';
import { RealTimeClock } from './realTimeClock';

/** An output that consumes samples in real time, and so underruns as a sound card does. Close its `clock` after use. */
export class RealTimeAudioOutput extends CapturingAudioOutput {
  /** Several outputs can share one clock. */
  constructor(readonly clock: RealTimeClock = new RealTimeClock()) {
    super(clock.sampleRate, clock.getCurrentFrame());
    clock.addPeriodListener(() => this.handleClockAdvance());
  }

  getCurrentFrame(): number {
    return this.clock.getCurrentFrame();
  }
}
