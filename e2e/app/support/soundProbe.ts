import type { Page } from '@playwright/test';

declare global {
  var soundProbe: AnalyserNode | undefined;
}

export interface CapturedSound {
  samples: Float32Array;
  sampleRate: number;
}

/** Copies whatever the page connects to its speakers into an analyser. Call it before the page loads. */
export async function installSoundProbe(page: Page): Promise<void> {
  await page.addInitScript(() => {
    AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
      apply(connect, source: AudioNode, connectArguments) {
        if (connectArguments[0] instanceof AudioDestinationNode) {
          globalThis.soundProbe ??= new AnalyserNode(source.context, { fftSize: 8192 });
          Reflect.apply(connect, source, [globalThis.soundProbe]);
        }
        return Reflect.apply(connect, source, connectArguments);
      },
    });
  });
}

/** Returns the last 8,192 frames that the page played, in mono. Rejects if it has never opened its output. */
export async function captureSound(page: Page): Promise<CapturedSound> {
  const { samples, sampleRate } = await page.evaluate(() => {
    const analyser = globalThis.soundProbe;
    if (!analyser) {
      throw new Error('the page has not connected any node to its audio destination');
    }
    const frames = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(frames);
    return { samples: [...frames], sampleRate: analyser.context.sampleRate };
  });
  return { samples: Float32Array.from(samples), sampleRate };
}
