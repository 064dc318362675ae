import type { EffectSlot, Sound } from '@lib/api';
import type { RenderRequest } from '@lib/audio/audioMessages';
import type { Plugin } from '@lib/synth/plugin';
import { DELAY_PLUGIN_ID } from '@lib/synth/pluginIds';

import { concatenateChunks, findOnsetIndex, measureLargestStep, measurePeak } from '@/dev/testing/audioAnalysis';

import { BUILTIN_PROVIDER } from './builtinProvider';
import { PluginChain } from './pluginChain';
import type { PluginProvider } from './pluginProvider';

const SAMPLE_RATE = 48_000;
const FRAME_COUNT = 8192;
const SIXTEENTH_NOTE_SYNC = 1;

/** Effects whose order shows in the result. */
const TRANSFORMS: Record<string, (sample: number) => number> = {
  identity: (sample) => sample,
  double: (sample) => 2 * sample,
  increment: (sample) => sample + 1,
};

function createTransformPlugin(transformSample: (sample: number) => number): Plugin {
  return {
    parameters: {},
    presets: [],
    createProcessor: () => ({ processBlock: ({ left }) => left.set(left.map(transformSample)) }),
  };
}

const provider: PluginProvider = {
  getCatalog() {
    const catalog = BUILTIN_PROVIDER.getCatalog();
    const entries = Object.keys(TRANSFORMS).map((id) => ({ ...catalog.plugins[0], id, kind: 'effect' as const }));
    return { ...catalog, plugins: [...catalog.plugins, ...entries] };
  },
  loadPlugin: async (entry) =>
    entry.id in TRANSFORMS ? createTransformPlugin(TRANSFORMS[entry.id]) : BUILTIN_PROVIDER.loadPlugin(entry),
};

const DELAY: EffectSlot = { instanceId: 1, pluginId: DELAY_PLUGIN_ID, bypass: false };
const DOUBLE: EffectSlot = { instanceId: 2, pluginId: 'double', bypass: false };
const INCREMENT: EffectSlot = { instanceId: 3, pluginId: 'increment', bypass: false };

function createDelaySounds(values: Sound['values']): Sound[] {
  return [{ ...DELAY, values: { mix: 100, feedback: 0, tone: 20_000, ...values }, presetIndex: -1 }];
}

async function loadChain(effects: EffectSlot[], sounds?: Sound[]) {
  return (await PluginChain.load(provider, { pluginId: 'identity', sampleRate: SAMPLE_RATE, effects, sounds })).chain;
}

function renderConstant(chain: PluginChain, level: number, request: Partial<RenderRequest> = {}) {
  const { frameCount = FRAME_COUNT } = request;
  const samples = new Float32Array(frameCount).fill(level);
  const input = { left: samples, right: samples };
  return chain.renderRequest({ startFrame: chain.renderer.nextFrame ?? 0, frameCount, input, ...request }).left;
}

it('processes effects in the order of the chain', async () => {
  const chain = await loadChain([DOUBLE, INCREMENT]);
  expect(renderConstant(chain, 1).at(-1)).toBe(3);
  await chain.setEffects({ effects: [INCREMENT, DOUBLE] });
  expect(renderConstant(chain, 1).at(-1)).toBe(4);
});

it('reaches the last of several chain changes that interrupt each other, without a click', async () => {
  const chain = await loadChain([DOUBLE, INCREMENT]);
  const chunks = [];
  for (const effects of [[INCREMENT, DOUBLE], [DOUBLE, INCREMENT], [], [INCREMENT], [INCREMENT, DOUBLE]]) {
    chunks.push(renderConstant(chain, 1, { frameCount: 200 }));
    await chain.setEffects({ effects });
  }
  const samples = concatenateChunks([...chunks, renderConstant(chain, 1)]);
  expect(samples.at(-1)).toBe(4);
  expect(measureLargestStep(samples)).toBeLessThan(0.02);
});

it("keeps a delay's echo when another effect is added", async () => {
  const chain = await loadChain([DELAY], createDelaySounds({ time: 100 }));
  renderConstant(chain, 0.25, { frameCount: 1000 });
  await chain.setEffects({ effects: [DELAY, DOUBLE] });
  expect(measurePeak(renderConstant(chain, 0))).toBeCloseTo(0.5);
});

it('plays no stale echo when a bypassed delay is enabled again', async () => {
  const chain = await loadChain([DELAY], createDelaySounds({ time: 100 }));
  renderConstant(chain, 0.25, { frameCount: 1000 });
  await chain.setEffects({ effects: [{ ...DELAY, bypass: true }] });
  renderConstant(chain, 0);
  await chain.setEffects({ effects: [DELAY] });
  expect(measurePeak(renderConstant(chain, 0))).toBe(0);
});

it('echoes no click from the moment at which a delay was added', async () => {
  const chain = await loadChain([]);
  renderConstant(chain, 1);
  await chain.setEffects({ effects: [DELAY], sounds: createDelaySounds({ time: 100 }) });
  expect(measureLargestStep(renderConstant(chain, 1))).toBeLessThan(0.01);
});

it("passes the tempo of a DAW's transport to the plugins", async () => {
  const chain = await loadChain([DELAY], createDelaySounds({ sync: SIXTEENTH_NOTE_SYNC }));
  const transport = {
    beatsPerMinute: 150,
    positionQuarterNotes: 0,
    barStartQuarterNotes: 0,
    timeSignatureNumerator: 4,
    timeSignatureDenominator: 4,
    isPlaying: true,
  };
  expect(findOnsetIndex(renderConstant(chain, 1, { transport }))).toBe(SAMPLE_RATE / 10);
});
