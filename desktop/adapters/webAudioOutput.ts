import { createStore } from 'zustand/vanilla';

import { OutputClock } from '@lib/audio/outputClock';
import { concatenateSamples } from '@lib/audio/stereoSamples';
import { UnderrunFader } from '@lib/audio/underrunFader';
import {
  type AudioOutput,
  type AudioOutputStatus,
  type AudioOutputStream,
  CLOSE_FADE_MS,
  CLOSE_FADE_TIME_CONSTANT_SECONDS,
} from '@lib/platform/audioOutput';
import { sleep } from '@lib/util/sleep';

import { OUTPUT_PROCESSOR_NAME, OUTPUT_PROCESSOR_SOURCE, type ProcessorMessage } from './outputProcessor';

/** A context that the browser's autoplay policy blocks never settles `resume`. It counts as interrupted. */
const RESUME_TIMEOUT_MS = 1000;

interface Engine {
  context: AudioContext;
  clock: OutputClock;
  moduleLoading: Promise<void>;
}

/** A browser does not tell whether its output is Bluetooth, so `isBluetooth` stays false. */
export function createWebAudioOutput(): AudioOutput {
  const status = createStore<AudioOutputStatus>(() => ({ isInterrupted: false, isBluetooth: false }));
  let engine: Engine | undefined;

  function updateStatus({ context, clock }: Engine): void {
    const isInterrupted = context.state !== 'running';
    if (isInterrupted) {
      clock.beginInterruption();
    } else {
      clock.endInterruption();
    }
    if (isInterrupted !== status.getState().isInterrupted) {
      status.setState({ isInterrupted });
    }
  }

  async function openStream(onClockAdvance: () => void): Promise<AudioOutputStream> {
    engine ??= createEngine(updateStatus);
    await engine.moduleLoading;
    await Promise.race([engine.context.resume(), sleep(RESUME_TIMEOUT_MS)]);
    updateStatus(engine);
    return createStream(engine, onClockAdvance, status.subscribe);
  }

  return {
    openStream,
    getStatus: status.getState,
    subscribe: status.subscribe,
    resume: () => void engine?.context.resume(),
  };
}

function createEngine(onStateChange: (engine: Engine) => void): Engine {
  const context = new AudioContext({ latencyHint: 'interactive' });
  const moduleUrl = URL.createObjectURL(new Blob([OUTPUT_PROCESSOR_SOURCE], { type: 'text/javascript' }));
  const engine = { context, clock: new OutputClock(context), moduleLoading: context.audioWorklet.addModule(moduleUrl) };
  context.onstatechange = () => onStateChange(engine);
  return engine;
}

function createStream(
  { context, clock }: Engine,
  onClockAdvance: () => void,
  subscribeToStatus: AudioOutput['subscribe'],
): AudioOutputStream {
  const processor = new AudioWorkletNode(context, OUTPUT_PROCESSOR_NAME, {
    numberOfInputs: 0,
    outputChannelCount: [2],
  });
  const gainNode = new GainNode(context);
  processor.connect(gainNode).connect(context.destination);
  processor.port.onmessage = onClockAdvance;
  const postMessage = (message: ProcessorMessage): void => processor.port.postMessage(message);

  let fader = new UnderrunFader();
  const unsubscribeFromStatus = subscribeToStatus(() => {
    fader = new UnderrunFader();
    postMessage('discard');
  });

  return {
    sampleRate: clock.sampleRate,
    getCurrentFrame: () => clock.getCurrentFrame(),
    writeSamples(startFrame, samples) {
      const write = fader.prepareWrite(clock.getCurrentFrame(), startFrame, samples);
      if (write && !clock.isInterrupted) {
        postMessage({
          startFrame: clock.convertToContextFrame(write.startFrame),
          samples: concatenateSamples([write.samples, write.tail]),
        });
      }
    },
    close() {
      unsubscribeFromStatus();
      processor.port.onmessage = null;
      gainNode.gain.setTargetAtTime(0, context.currentTime, CLOSE_FADE_TIME_CONSTANT_SECONDS);
      setTimeout(() => {
        postMessage('close');
        gainNode.disconnect();
      }, CLOSE_FADE_MS);
    },
  };
}
