import type { ChainUpdate, ParameterChange, Sound } from '@lib/api/types.gen';

import type { SnapshotSlot } from '../playerSession';
import type { InstanceTable } from './instanceTable';
import type { ParameterSender } from './parameterSender';
import type { SessionChannel } from './sessionChannel';
import type { SessionStore } from './sessionStore';

/** Changes parameter values, directly or through presets and snapshots, so that player and host end up equal. */
export class SoundEditor {
  constructor(
    private readonly store: SessionStore,
    private readonly channel: SessionChannel,
    private readonly table: InstanceTable,
    private readonly sender: ParameterSender,
  ) {}

  setParameters(changes: readonly ParameterChange[]): void {
    const edits = this.table.validateEdits(changes);
    this.sender.addChanges(edits);
    this.table.applyEdits(edits);
  }

  /** Applies changes that the plugin made itself. An edit that is about to be sent wins, as it will on the host. */
  handlePluginChanges(changes: readonly ParameterChange[]): void {
    this.table.applyHostChanges(changes.filter((change) => !this.sender.isPending(change)));
  }

  /** Adopts the host's chain after an `open`. The player's values win, since the host may have missed an edit. */
  synchronizeChain({ instances, effects, problems }: ChainUpdate): void {
    this.sender.addChanges(this.table.copyValuesTo(instances));
    this.table.updateInstances(instances, effects);
    this.store.reportProblems(problems);
  }

  async loadPreset(instanceId: number, presetIndex: number): Promise<void> {
    this.sender.flush();
    const { editCount } = this.table;
    const reply = await this.channel.request('preset', { instanceId, presetIndex });
    this.table.applyHostChanges(reply.changes, editCount);
    this.table.setPresetIndex(instanceId, reply.presetIndex);
  }

  async saveSnapshot(slot: SnapshotSlot | 'undo'): Promise<Sound[]> {
    this.sender.flush();
    const { sounds } = await this.channel.request('snapshot', { action: 'save', slot: String(slot) });
    this.table.setStateHashes(sounds);
    return sounds;
  }

  async recallSnapshot(allSounds: Sound[]): Promise<void> {
    this.sender.flush();
    const { editCount } = this.table;
    const sounds = allSounds.filter((sound) => this.table.getInstance(sound.instanceId)?.pluginId === sound.pluginId);
    const { changes, problems } = await this.channel.request('snapshot', { action: 'recall', sounds });
    const isRestored = (sound: Sound): boolean => problems.every(({ instanceId }) => instanceId !== sound.instanceId);
    this.table.setStateHashes(sounds.filter(isRestored));
    this.table.applyHostChanges(changes, editCount);
    sounds.forEach(({ instanceId, presetIndex }) => this.table.setPresetIndex(instanceId, presetIndex));
    this.store.reportProblems(problems);
  }

  async deleteSnapshot(slot: SnapshotSlot): Promise<void> {
    await this.channel.request('snapshot', { action: 'delete', slot: String(slot) });
  }
}
