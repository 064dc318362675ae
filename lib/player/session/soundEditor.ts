import type { ChainUpdate, ParameterChange, SnapshotResponse, Sound } from '@lib/api/types.gen';
import type { ReplyBody } from '@lib/network/peerConnection';
import { PeerError, type PeerErrorCode } from '@lib/network/peerError';

import type { SnapshotSlot } from '../playerSession';
import type { InstanceTable } from './instanceTable';
import type { ParameterSender } from './parameterSender';
import type { MessageBody, SessionChannel } from './sessionChannel';
import type { SessionStore } from './sessionStore';
import type { UnrestoredParts } from './unrestoredParts';

/** A reconnect does not repair these. */
const SAVE_REFUSAL_CODES: PeerErrorCode[] = ['limit_exceeded', 'plugin_failed', 'storage_unavailable'];

/** Changes parameter values, directly or through presets and snapshots, so that player and host end up equal. */
export class SoundEditor {
  private isAutosaveRefused = false;
  private synchronizationCount = 0;

  constructor(
    private readonly store: SessionStore,
    private readonly channel: SessionChannel,
    private readonly table: InstanceTable,
    private readonly unrestored: UnrestoredParts,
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
    this.synchronizationCount++;
    const changes = this.table.copyValuesTo(instances);
    this.table.updateInstances(instances, effects);
    this.sender.addChanges(changes);
    this.store.reportProblems(problems);
  }

  async loadPreset(instanceId: number, presetIndex: number): Promise<void> {
    const reply = await this.requestChanges('preset', { instanceId, presetIndex });
    this.unrestored.discardState(instanceId);
    this.table.setPresetIndex(instanceId, reply.presetIndex);
    this.store.events.emit('stateLoad');
  }

  async saveSnapshot(slot: SnapshotSlot | 'undo'): Promise<Sound[]> {
    if (slot !== 'last') {
      this.store.events.emit('snapshotSaveStart');
    }
    this.sender.flush();
    const { sounds } = await (slot === 'last'
      ? this.saveLastSound()
      : this.channel.request('snapshot', { action: 'save', slot: String(slot) }));
    this.table.setStateHashes(sounds);
    return sounds;
  }

  async recallSnapshot(allSounds: Sound[]): Promise<void> {
    const sounds = allSounds.filter((sound) => this.table.getInstance(sound.instanceId)?.pluginId === sound.pluginId);
    const { problems } = await this.requestChanges('snapshot', { action: 'recall', sounds });
    const isRestored = (sound: Sound): boolean => problems.every(({ instanceId }) => instanceId !== sound.instanceId);
    this.table.setStateHashes(sounds.filter(isRestored));
    sounds.filter(isRestored).forEach(({ instanceId }) => this.unrestored.discardState(instanceId));
    sounds.forEach(({ instanceId, presetIndex }) => this.table.setPresetIndex(instanceId, presetIndex));
    this.store.reportProblems(problems);
    this.store.events.emit('stateLoad');
  }

  async deleteSnapshot(slot: SnapshotSlot): Promise<void> {
    await this.channel.request('snapshot', { action: 'delete', slot: String(slot) });
  }

  /** Sends a request that changes values on the host, and adopts those that the player has not edited since. */
  private async requestChanges<Type extends 'preset' | 'snapshot'>(
    type: Type,
    body: MessageBody<Type>,
  ): Promise<ReplyBody<Type>> {
    this.store.events.emit('stateLoadStart');
    let editCount = 0;
    let synchronizationCount = 0;
    const reply = await this.channel.request(type, body, () => {
      this.sender.flush();
      editCount = this.table.editCount;
      synchronizationCount = this.synchronizationCount;
    });
    const { changes } = reply as ReplyBody<'preset' | 'snapshot'>;
    this.table.applyHostChanges(changes, editCount);
    // A reply on the previous link can follow the resume, which has sent the host the earlier values.
    if (synchronizationCount !== this.synchronizationCount) {
      this.sender.addChanges(
        changes.map((change) => ({ ...change, value: this.table.getParameter(change)?.value ?? change.value })),
      );
    }
    return reply;
  }

  /** The user did not ask for this save, so the first of a series of refusals becomes a notice. */
  private async saveLastSound(): Promise<SnapshotResponse> {
    try {
      const sounds = this.unrestored.listSounds();
      const response = await this.channel.request('snapshot', {
        action: 'save',
        slot: 'last',
        sounds,
        omitsValues: true,
      });
      this.isAutosaveRefused = false;
      return response;
    } catch (error) {
      if (error instanceof PeerError && SAVE_REFUSAL_CODES.includes(error.code) && !this.isAutosaveRefused) {
        this.isAutosaveRefused = true;
        this.store.emitNotice('save_failed', 'Only the parameters of this sound can be kept for next time');
      }
      throw error;
    }
  }
}
