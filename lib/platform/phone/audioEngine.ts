import { type AudioBufferSourceNode, AudioContext } from 'react-native-audio-api';

import { OutputClock } from '@lib/audio/outputClock';
import { QUANTUM_FRAME_COUNT } from '@lib/audio/stereoSamples';
import { sleep } from '@lib/util/sleep';

import { chooseSampleRate } from './audioSession';

/** Long enough for a Bluetooth output to wake up. */
const START_TIMEOUT_MS = 5000;
/** The library has no event for a change of state. */
const STATE_POLL_INTERVAL_MS = 5;

export interface AudioEngine {
  context: AudioContext;
  clock: OutputClock;
  /** Held so that its events continue, which they do only until it is garbage collected. */
  tickerNode: AudioBufferSourceNode;
}

/** Resolves to a running engine. */
export async function createAudioEngine(onClockAdvance: () => void): Promise<AudioEngine> {
  const context = new AudioContext({ sampleRate: chooseSampleRate() });
  try {
    // Before any node starts, because that would start the driver too.
    await resumeContext(context);
  } catch (error) {
    await context.close();
    throw error;
  }
  return { context, clock: new OutputClock(context), tickerNode: startTicker(context, onClockAdvance) };
}

/**
 * Resolves once the driver runs. On Android that is later than `context.resume()`, and a second start in between is
 * refused, after which the library stays silent.
 */
export async function resumeContext(context: AudioContext): Promise<void> {
  await context.resume();
  const deadlineMs = performance.now() + START_TIMEOUT_MS;
  while (context.state !== 'running') {
    if (performance.now() >= deadlineMs) {
      throw new Error(`the audio driver did not start within ${START_TIMEOUT_MS} ms`);
    }
    await sleep(STATE_POLL_INTERVAL_MS);
  }
}

/** A silent loop one quantum long gives the wake-ups. An empty queue node gives none, and timers are too coarse. */
function startTicker(context: AudioContext, onClockAdvance: () => void): AudioBufferSourceNode {
  const tickerNode = context.createBufferSource();
  tickerNode.buffer = context.createBuffer(1, QUANTUM_FRAME_COUNT, context.sampleRate);
  tickerNode.loop = true;
  // 0 loops the whole buffer. The default is the buffer's duration, which can round down by a frame.
  tickerNode.loopEnd = 0;
  tickerNode.onLoopEnded = onClockAdvance;
  tickerNode.connect(context.destination);
  tickerNode.start();
  return tickerNode;
}
