import type { Instance, Parameter, Sound } from '@lib/api';
import { PeerError } from '@lib/network/peerError';
import { quantizeValue } from '@lib/parameters/range';
import type { ParameterValues, Plugin, Processor } from '@lib/synth/plugin';
import { getErrorMessage } from '@lib/util/errors';

import type { CatalogEntry, PluginProvider } from './pluginProvider';

/**
 * One plugin within a session. A value passes three stages: `parameters` has the newest base value that the player
 * sent, `currentBaseValues` has it once its frame is reached, and the processor gets it after modulation.
 */
export class PluginInstance {
  readonly parameters: Parameter[];
  readonly currentBaseValues: number[];
  presetIndex = -1;
  processor: Processor;
  private readonly processorValues: ParameterValues;

  static async load(
    provider: PluginProvider,
    pluginId: string,
    instanceId: number,
    sampleRate: number,
  ): Promise<PluginInstance> {
    const entry = provider.getCatalog().plugins.find(({ id }) => id === pluginId);
    if (!entry) {
      throw new PeerError('plugin_not_found', `The plugin ${pluginId} is not installed`);
    }
    try {
      return new PluginInstance(instanceId, entry, await provider.loadPlugin(entry), sampleRate);
    } catch (error) {
      throw error instanceof PeerError
        ? error
        : new PeerError('plugin_failed', `${entry.name} failed to load`, { detail: getErrorMessage(error) });
    }
  }

  private constructor(
    readonly instanceId: number,
    readonly entry: CatalogEntry,
    private readonly plugin: Plugin,
    private readonly sampleRate: number,
  ) {
    this.parameters = Object.entries(plugin.parameters).map(([id, definition], index) => ({
      ...definition,
      index,
      id,
      value: definition.defaultValue,
    }));
    this.currentBaseValues = this.parameters.map(({ value }) => value);
    this.processorValues = this.getSound().values;
    this.processor = plugin.createProcessor(this.processorValues, sampleRate);
  }

  getDescription(): Instance {
    const { instanceId, entry, parameters, presetIndex } = this;
    return {
      instanceId,
      pluginId: entry.id,
      name: entry.name,
      hasWindow: entry.hasWindow,
      latencyFrames: 0,
      parameters: parameters.map((parameter) => ({ ...parameter })),
      presetNames: this.plugin.presets.map(({ name }) => name),
      presetIndex,
    };
  }

  getSound(): Sound {
    const values = Object.fromEntries(this.parameters.map(({ id, value }) => [id, value]));
    return { instanceId: this.instanceId, pluginId: this.entry.id, values, presetIndex: this.presetIndex };
  }

  /** Throws `invalid_message` for an unknown index. */
  getParameter(index: number): Parameter {
    if (index >= this.parameters.length) {
      throw new PeerError('invalid_message', `instance ${this.instanceId} has no parameter with index ${index}`);
    }
    return this.parameters[index];
  }

  /** Returns a value for every parameter. Throws `invalid_message` for an unknown index. */
  getPresetValues(presetIndex: number): ParameterValues {
    if (presetIndex >= this.plugin.presets.length) {
      throw new PeerError('invalid_message', `instance ${this.instanceId} has no preset with index ${presetIndex}`);
    }
    const { values } = this.plugin.presets[presetIndex];
    return Object.fromEntries(this.parameters.map(({ id, defaultValue }) => [id, values[id] ?? defaultValue]));
  }

  applyBaseValue(index: number, value: number): void {
    this.currentBaseValues[index] = value;
    this.setProcessorValue(index, value);
  }

  /** Returns the value that the processor gets, which is the nearest one that the parameter can take. */
  setProcessorValue(index: number, value: number): number {
    const parameter = this.parameters[index];
    const quantizedValue = quantizeValue(parameter, value);
    this.processorValues[parameter.id] = quantizedValue;
    return quantizedValue;
  }

  /** Discards voices and tails, and keeps the values. */
  resetProcessor(): void {
    this.processor = this.plugin.createProcessor(this.processorValues, this.sampleRate);
  }
}
