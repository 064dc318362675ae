import type {
  ChainUpdate,
  EffectSlot,
  EffectsRequest,
  Knob,
  OpenRequest,
  Parameter,
  ParameterAddress,
  ParameterChange,
  PresetRequest,
  PresetResponse,
  RestoreProblem,
  SnapshotResponse,
  Sound,
} from '@lib/api';
import type { AudioBlock, RenderEvent, RenderRequest } from '@lib/audio/audioMessages';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import type { MidiMessage } from '@lib/midi/messages';
import { PeerError } from '@lib/network/peerError';
import { clampValue } from '@lib/parameters/range';
import type { ParameterValues } from '@lib/synth/plugin';
import { getErrorMessage } from '@lib/util/errors';

import { PluginInstance } from './pluginInstance';
import type { PluginProvider } from './pluginProvider';
import type { Effect } from './render/effectsChain';
import { renderAllSlices, Renderer, type SliceRenderer } from './render/renderer';
import { validateEffectSlots, validateKnobs, validateMidi } from './validation';

/** The plugins of one session, addressed as the protocol does. A method that throws a PeerError has changed nothing. */
export class PluginChain {
  readonly renderer: Renderer;
  private effects: Effect[] = [];

  /** An effect that fails to load is left out and reported as a problem. */
  static async load(
    provider: PluginProvider,
    { pluginId, sampleRate, effects: slots = [], sounds = [] }: OpenRequest,
  ): Promise<{ chain: PluginChain; problems: RestoreProblem[] }> {
    validateEffectSlots(slots);
    const mainInstance = await PluginInstance.load(provider, pluginId, MAIN_INSTANCE_ID, sampleRate);
    const chain = new PluginChain(provider, mainInstance, sampleRate);
    const problems: RestoreProblem[] = [];
    for (const slot of slots) {
      try {
        chain.effects.push(await chain.loadEffect(slot));
      } catch (error) {
        const detail = error instanceof PeerError ? error.detail : undefined;
        problems.push({ instanceId: slot.instanceId, kind: 'effect_failed', message: getErrorMessage(error), detail });
      }
    }
    chain.renderer.setEffects(chain.effects);
    return { chain, problems: [...problems, ...chain.restoreSounds(sounds).problems] };
  }

  private constructor(
    private readonly provider: PluginProvider,
    readonly mainInstance: PluginInstance,
    sampleRate: number,
  ) {
    this.renderer = new Renderer(mainInstance, sampleRate);
  }

  listInstances(): PluginInstance[] {
    return [this.mainInstance, ...this.effects.map(({ instance }) => instance)];
  }

  describeChain(problems: RestoreProblem[], instances = this.listInstances()): ChainUpdate {
    const effects = this.effects.map(({ instance, bypass }) => ({
      instanceId: instance.instanceId,
      pluginId: instance.entry.id,
      bypass,
    }));
    return { effects, instances: instances.map((instance) => instance.getDescription()), problems };
  }

  getInstance(instanceId: number): PluginInstance {
    const instance = this.findInstance(instanceId);
    if (!instance) {
      throw new PeerError('invalid_message', `the session has no instance ${instanceId}`);
    }
    return instance;
  }

  getParameter({ instanceId, index }: ParameterAddress): Parameter {
    return this.getInstance(instanceId).getParameter(index);
  }

  sendMidi(message: MidiMessage, frame = 0): void {
    validateMidi(message);
    this.renderer.events.addEvent({ frame, apply: () => this.renderer.applyMidi(message) });
  }

  setParameters(changes: ParameterChange[], frame = 0): void {
    const updates = changes.map((change) => ({
      instance: this.getInstance(change.instanceId),
      index: change.index,
      value: clampValue(change.value, this.getParameter(change)),
    }));
    for (const { instance, index, value } of updates) {
      instance.parameters[index].value = value;
    }
    this.renderer.events.addEvent({
      frame,
      apply: () => updates.forEach(({ instance, index, value }) => instance.applyBaseValue(index, value)),
    });
  }

  loadPreset({ instanceId, presetIndex }: PresetRequest): PresetResponse {
    const instance = this.getInstance(instanceId);
    const changes = this.setValues(instance, instance.getPresetValues(presetIndex));
    instance.presetIndex = presetIndex;
    return { instanceId, presetIndex, changes };
  }

  restoreSounds(sounds: Sound[], instances = this.listInstances()): Omit<SnapshotResponse, 'sounds'> {
    let changes: ParameterChange[] = [];
    const problems: RestoreProblem[] = [];
    for (const instance of instances) {
      const { instanceId, entry } = instance;
      const sound = sounds.find((candidate) => candidate.instanceId === instanceId && candidate.pluginId === entry.id);
      if (!sound) {
        continue;
      }
      changes = changes.concat(this.setValues(instance, sound.values));
      instance.presetIndex = sound.presetIndex;
      if (sound.stateHash || sound.stateBlob) {
        problems.push({ instanceId, kind: 'state_missing', message: `${entry.name} has no state besides its values` });
      }
    }
    return { changes, problems };
  }

  setKnobs(knobs: Knob[]): void {
    validateKnobs(knobs);
    knobs.forEach((knob) => this.getParameter(knob));
    this.renderer.modulators.setKnobs(knobs.map((knob) => ({ knob, instance: this.getInstance(knob.instanceId) })));
  }

  async setEffects({ effects: slots, sounds = [] }: EffectsRequest): Promise<ChainUpdate> {
    validateEffectSlots(slots);
    const previousInstances = this.listInstances();
    this.effects = await Promise.all(slots.map((slot) => this.loadEffect(slot)));
    this.renderer.setEffects(this.effects);
    const newInstances = this.listInstances().filter((instance) => !previousInstances.includes(instance));
    return this.describeChain(this.restoreSounds(sounds, newInstances).problems, newInstances);
  }

  renderRequest(request: RenderRequest): AudioBlock {
    return renderAllSlices(this.startRequest(request));
  }

  startRequest({ startFrame, frameCount, transport, events, input }: RenderRequest): SliceRenderer {
    if (transport && transport.beatsPerMinute > 0) {
      this.renderer.beatsPerMinute = transport.beatsPerMinute;
    }
    const queuedEvents = events?.map((event) => ({
      frame: startFrame + event.frameOffset,
      apply: () => this.applyRenderEvent(event),
    }));
    return this.renderer.startJob({ startFrame, frameCount, events: queuedEvents, input });
  }

  /** Ignores an unknown parameter, because a request that is in flight can name an effect that was just removed. */
  private applyRenderEvent(event: RenderEvent): void {
    if (event.type === 'midi') {
      this.renderer.applyMidi(event.data);
      return;
    }
    const instance = this.findInstance(event.instanceId);
    const parameter = instance?.parameters[event.index];
    if (parameter) {
      parameter.value = clampValue(event.value, parameter);
      instance.applyBaseValue(event.index, parameter.value);
    }
  }

  private findInstance(instanceId: number): PluginInstance | undefined {
    return this.listInstances().find((instance) => instance.instanceId === instanceId);
  }

  /** Reuses the instance if the chain already has it. */
  private async loadEffect({ instanceId, pluginId, bypass }: EffectSlot): Promise<Effect> {
    const existingInstance = this.findInstance(instanceId);
    if (existingInstance?.entry.id === pluginId) {
      return { instance: existingInstance, bypass };
    }
    const instance = await PluginInstance.load(this.provider, pluginId, instanceId, this.renderer.sampleRate);
    if (instance.entry.kind === 'instrument') {
      throw new PeerError('invalid_message', `plugin ${pluginId} is an instrument, not an effect`);
    }
    return { instance, bypass };
  }

  /** Returns the values that changed. */
  private setValues({ instanceId, parameters }: PluginInstance, values: ParameterValues): ParameterChange[] {
    const changes = parameters.flatMap((parameter) => {
      const value = clampValue(values[parameter.id] ?? parameter.value, parameter);
      return value === parameter.value ? [] : [{ instanceId, index: parameter.index, value }];
    });
    this.setParameters(changes);
    return changes;
  }
}
