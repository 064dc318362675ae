import { createNanoEvents } from 'nanoevents';

import type { EffectSlot, Instance, Parameter, ParameterAddress, ParameterChange, Sound } from '@lib/api/types.gen';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { clampValue } from '@lib/parameters/range';

import type { ChangeOrigin } from '../playerSession';
import type { SessionStore } from './sessionStore';

/** The protocol gives a parameter's index 16 bits. */
const PARAMETER_INDEX_RANGE = 2 ** 16;

/** A number, because one move of the morph slider looks up thousands of keys. */
export function getParameterKey({ instanceId, index }: ParameterAddress): number {
  return instanceId * PARAMETER_INDEX_RANGE + index;
}

/** The player's copy of a session's plugin instances: their parameter values and their newest state hashes. */
export class InstanceTable {
  /** Counts the player's edits. A reply does not overwrite an edit that was made after its request. */
  editCount = 0;
  private readonly editCountsByKey = new Map<number, number>();
  private readonly parameterEvents = createNanoEvents<Record<number, () => void>>();
  private readonly stateHashes = new Map<number, string | undefined>();

  constructor(
    private readonly store: SessionStore,
    private readonly initialSounds: Sound[],
  ) {
    this.setStateHashes(initialSounds);
  }

  getInstance(instanceId: number): Instance | undefined {
    return this.store.status.instances.find((instance) => instance.instanceId === instanceId);
  }

  getParameter({ instanceId, index }: ParameterAddress): Parameter | undefined {
    return this.getInstance(instanceId)?.parameters[index];
  }

  subscribeToParameter(address: ParameterAddress, listener: () => void): () => void {
    return this.parameterEvents.on(getParameterKey(address), listener);
  }

  /** Until the host has described the instances, these are the sounds that the session was asked to open with. */
  getSounds(): Sound[] {
    const { instances } = this.store.status;
    return instances.length === 0 ? this.initialSounds : instances.map((instance) => this.createSound(instance));
  }

  createSound({ instanceId, pluginId, presetIndex, parameters }: Instance): Sound {
    const values: Sound['values'] = {};
    for (const { id, value } of parameters) {
      values[id] = value;
    }
    const stateHash = this.stateHashes.get(instanceId);
    return { instanceId, pluginId, presetIndex, values, ...(stateHash !== undefined && { stateHash }) };
  }

  setStateHashes(sounds: readonly Sound[]): void {
    sounds.forEach(({ instanceId, stateHash }) => this.stateHashes.set(instanceId, stateHash));
  }

  /** Adds or replaces `newInstances`, and keeps the main instance and those of `effects`, in that order. */
  updateInstances(newInstances: readonly Instance[], effects: readonly EffectSlot[] = this.store.status.effects): void {
    const instances = [MAIN_INSTANCE_ID, ...effects.map(({ instanceId }) => instanceId)]
      .map((id) => newInstances.find(({ instanceId }) => instanceId === id) ?? this.getInstance(id))
      .filter((instance) => instance !== undefined);
    const replaced = newInstances.filter((next) => next.parameters !== this.getInstance(next.instanceId)?.parameters);
    this.store.updateStatus({ instances, effects });
    for (const { instanceId, parameters } of replaced) {
      parameters.forEach(({ index }) => this.parameterEvents.emit(getParameterKey({ instanceId, index })));
    }
  }

  setPresetIndex(instanceId: number, presetIndex: number): void {
    const instance = this.getInstance(instanceId);
    if (instance && instance.presetIndex !== presetIndex) {
      this.updateInstances([{ ...instance, presetIndex }]);
    }
  }

  /** Gives `reopenedInstances` this table's values, and returns the changes that the host needs to match them. */
  copyValuesTo(reopenedInstances: readonly Instance[]): ParameterChange[] {
    const changes: ParameterChange[] = [];
    for (const { instanceId, parameters } of reopenedInstances) {
      const valuesById = new Map(this.getInstance(instanceId)?.parameters.map(({ id, value }) => [id, value]));
      for (const parameter of parameters) {
        const value = valuesById.get(parameter.id);
        if (value !== undefined && value !== parameter.value) {
          parameter.value = clampValue(value, parameter);
          changes.push({ instanceId, index: parameter.index, value: parameter.value });
        }
      }
    }
    return changes;
  }

  /** Returns the edits that change a known parameter, clamped. Throws, before any takes effect, on a non-finite value. */
  validateEdits(edits: readonly ParameterChange[]): ParameterChange[] {
    const changes: ParameterChange[] = [];
    for (const edit of edits) {
      const { instanceId, index, value } = edit;
      if (!Number.isFinite(value)) {
        throw new RangeError(`value ${value} of parameter ${index} of instance ${instanceId} is not finite`);
      }
      const parameter = this.getParameter(edit);
      if (parameter !== undefined && clampValue(value, parameter) !== parameter.value) {
        changes.push({ instanceId, index, value: clampValue(value, parameter) });
      }
    }
    return changes;
  }

  applyEdits(edits: readonly ParameterChange[]): void {
    this.editCount++;
    edits.forEach((edit) => this.editCountsByKey.set(getParameterKey(edit), this.editCount));
    this.applyChanges(edits, 'player');
  }

  /** Skips each parameter that the player edited after `editCount` had the value `requestEditCount`. */
  applyHostChanges(changes: readonly ParameterChange[], requestEditCount: number = this.editCount): void {
    const isCurrent = (change: ParameterChange): boolean =>
      (this.editCountsByKey.get(getParameterKey(change)) ?? 0) <= requestEditCount;
    this.applyChanges(changes.filter(isCurrent), 'host');
  }

  applyDisplays(changes: readonly ParameterChange[]): void {
    changes.forEach((change) => this.updateParameter(change, undefined));
  }

  private applyChanges(changes: readonly ParameterChange[], origin: ChangeOrigin): void {
    changes.forEach((change) => this.updateParameter(change, change.value));
    if (changes.length > 0) {
      this.store.events.emit('parameters', changes, origin);
    }
  }

  private updateParameter(change: ParameterChange, value: number | undefined): void {
    const { instanceId, index, display } = change;
    const parameters = this.getInstance(instanceId)?.parameters;
    const parameter = parameters?.[index];
    if (parameters && parameter) {
      parameters[index] = { ...parameter, value: value ?? parameter.value, display: display ?? parameter.display };
      this.parameterEvents.emit(getParameterKey(change));
    }
  }
}
