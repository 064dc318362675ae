import { randomUUID } from 'node:crypto';

import type { ParameterAddress, PluginEntry } from '@lib/api/types.gen';
import type { Peer } from '@lib/network/peer';
import { type OpenControlsOptions, openSessionControls } from '@lib/player/controls/openSessionControls';
import { requireParameter } from '@lib/player/controls/parameterReference';
import type { SessionControls } from '@lib/player/controls/sessionControls';

import { LockstepAudioOutput } from '../standins/node/lockstepAudioOutput';
import { createMemoryRecordStore } from './memoryStorage';
import { findParameterAddress } from './parameters';

/** An open session's controls, with parameters addressed by id. */
export interface ControlsDriver {
  controls: SessionControls;
  getAddress(parameterId: string, instanceId?: number): ParameterAddress;
  getValue(parameterId: string, instanceId?: number): number;
  setValue(parameterId: string, value: number, instanceId?: number): void;
  /** Returns the left channel of the next `seconds` that the player hears. */
  captureSeconds(seconds: number): Promise<Float32Array>;
}

export const SAMPLE_RATE = 48_000;

export async function openControlsDriver(
  peer: Peer,
  plugin: PluginEntry,
  options: Partial<OpenControlsOptions> = {},
): Promise<ControlsDriver> {
  const audioOutput = new LockstepAudioOutput(SAMPLE_RATE);
  const defaults = { id: randomUUID(), bufferSize: 1024, recordStore: createMemoryRecordStore() };
  const controls = await openSessionControls({ ...defaults, peer, plugin, audioOutput, ...options });
  const { session } = controls;
  await session.waitUntilOpen();

  const getAddress: ControlsDriver['getAddress'] = (parameterId, instanceId) =>
    findParameterAddress(session, parameterId, instanceId);

  return {
    controls,
    getAddress,
    getValue: (parameterId, instanceId) => requireParameter(session, getAddress(parameterId, instanceId)).value,
    setValue: (parameterId, value, instanceId) => session.setParameter(getAddress(parameterId, instanceId), value),
    captureSeconds: async (seconds) => (await audioOutput.captureSeconds(seconds)).left,
  };
}
