import type { Modulation } from '@lib/api/types.gen';
import { Modulator } from '@lib/host/render/modulator';
import { clampValue } from '@lib/parameters/range';
import { isBipolar } from '@lib/player/controls/knobs';

const STEP_COUNT = 200;
/** A fixed duration makes a faster rate look faster. It stretches only where the curve would become unreadable. */
const PREFERRED_DURATION_SEC = 3;
const PERIOD_COUNT_RANGE = { min: 1, max: 12 };
/** The part of the preview during which its imaginary note sounds. */
const NOTE_SPAN = { start: 0.08, end: 0.45 };
/** Fixed, so that the curve keeps its outline while a slider moves. */
const RANDOM_VALUES = [0.85, 0.1, 0.62, 0.3, 0.97, 0.45, 0.03, 0.74, 0.55, 0.2, 0.9, 0.38];

export interface ModulationCurve {
  /** Evenly spaced outputs of the modulator, scaled to 0..1. */
  levels: number[];
  durationSec: number;
}

function chooseDurationSec({ type, rateHz, attackMs, releaseMs, timeMs }: Modulation): number {
  if (type === 'follower') {
    return Math.max(PREFERRED_DURATION_SEC, (3 * (attackMs + releaseMs)) / 1000);
  }
  if (type === 'swell') {
    return Math.max(PREFERRED_DURATION_SEC, (1.25 * timeMs) / 1000);
  }
  return clampValue(rateHz * PREFERRED_DURATION_SEC, PERIOD_COUNT_RANGE) / rateHz;
}

/** Runs the host's own modulator against one note, so the preview cannot differ from what is heard. */
export function computeModulationCurve(modulation: Modulation): ModulationCurve {
  const durationSec = chooseDurationSec(modulation);
  let randomIndex = 0;
  const modulator = new Modulator(
    modulation,
    STEP_COUNT / durationSec,
    () => RANDOM_VALUES[randomIndex++ % RANDOM_VALUES.length],
  );

  const noteOnStep = Math.round(NOTE_SPAN.start * STEP_COUNT);
  const levels = Array.from({ length: STEP_COUNT + 1 }, (_, step) => {
    const output = modulator.getOutput();
    if (step === noteOnStep) {
      modulator.handleNoteOn();
    }
    modulator.advanceFrames(1, step >= noteOnStep && step < NOTE_SPAN.end * STEP_COUNT ? 1 : 0);
    return isBipolar(modulation) ? (output + 1) / 2 : output;
  });
  return { levels, durationSec };
}
