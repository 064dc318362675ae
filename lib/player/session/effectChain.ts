import type { ChainUpdate, EffectSlot, Instance, Sound } from '@lib/api/types.gen';
import { MAIN_INSTANCE_ID, MAX_EFFECT_COUNT } from '@lib/constants/protocol';
import { ignoreError, UserFacingError } from '@lib/util/errors';
import { TaskQueue } from '@lib/util/taskQueue';

import { EFFECT_LIMIT_MESSAGE, type RemovedEffect } from '../playerSession';
import type { InstanceTable } from './instanceTable';
import type { SessionChannel } from './sessionChannel';
import type { SessionStore } from './sessionStore';
import type { SoundEditor } from './soundEditor';
import type { UnrestoredParts } from './unrestoredParts';

/** Edits the effects chain. Each request replaces the whole chain, so an edit starts when the previous one is done. */
export class EffectChain {
  private readonly queue = new TaskQueue();
  /** Ids are not reused, so that a removed effect can return, and no knob moves to another effect. */
  private highestInstanceId = MAIN_INSTANCE_ID;
  /** The chain of the request that the host has not answered yet. */
  private requestedEffects: EffectSlot[] | undefined;

  constructor(
    private readonly store: SessionStore,
    private readonly channel: SessionChannel,
    private readonly table: InstanceTable,
    private readonly unrestored: UnrestoredParts,
    private readonly editor: SoundEditor,
  ) {}

  addEffect(pluginId: string): Promise<number> {
    return this.editChain(async (effects) => {
      const instanceId = ++this.highestInstanceId;
      await this.replaceChain([...effects, { instanceId, pluginId, bypass: false }]);
      return instanceId;
    });
  }

  moveEffect(instanceId: number, position: number): Promise<void> {
    return this.editChain((effects) => {
      const [slot] = effects.splice(this.findEffect(instanceId).position, 1);
      effects.splice(Math.max(0, position), 0, slot);
      return this.replaceChain(effects);
    });
  }

  setEffectBypass(instanceId: number, bypass: boolean): Promise<void> {
    return this.editChain((effects) => {
      const { position } = this.findEffect(instanceId);
      effects[position] = { ...effects[position], bypass };
      return this.replaceChain(effects);
    });
  }

  removeEffect(instanceId: number): Promise<RemovedEffect> {
    return this.editChain(async (effects) => {
      // A host that cannot store the state must still remove the effect. Undo then has the values and an older state.
      await this.editor.saveSnapshot('undo').catch(ignoreError);
      const { position, instance } = this.findEffect(instanceId);
      const [slot] = effects.splice(position, 1);
      await this.replaceChain(effects);
      return { name: instance.name, position, slot, sound: this.table.createSound(instance) };
    });
  }

  restoreEffect({ position, slot, sound }: RemovedEffect): Promise<void> {
    return this.editChain(async (effects) => {
      if (effects.every(({ instanceId }) => instanceId !== slot.instanceId)) {
        effects.splice(position, 0, slot);
        await this.replaceChain(effects, [sound]);
      }
    });
  }

  /** A host refuses a whole `param` message that names an effect which it has removed. */
  isBeingRemoved(id: number): boolean {
    return id !== MAIN_INSTANCE_ID && this.requestedEffects?.every(({ instanceId }) => instanceId !== id) === true;
  }

  /** `edit` gets a copy of the chain as it is when its turn comes. */
  private editChain<Result>(edit: (effects: EffectSlot[]) => Promise<Result>): Promise<Result> {
    return this.queue.runTask(() => {
      const { effects } = this.store.status;
      const usedIds = this.unrestored.completeEffects(effects).map(({ instanceId }) => instanceId);
      this.highestInstanceId = Math.max(this.highestInstanceId, ...usedIds);
      return edit([...effects]);
    });
  }

  private findEffect(instanceId: number): { position: number; instance: Instance } {
    const position = this.store.status.effects.findIndex((slot) => slot.instanceId === instanceId);
    const instance = this.table.getInstance(instanceId);
    if (position === -1 || instance === undefined) {
      throw new UserFacingError('That effect is no longer in the chain');
    }
    return { position, instance };
  }

  private async replaceChain(effects: EffectSlot[], sounds: Sound[] = []): Promise<void> {
    if (effects.length > MAX_EFFECT_COUNT) {
      throw new UserFacingError(EFFECT_LIMIT_MESSAGE);
    }
    this.requestedEffects = effects;
    try {
      this.adoptChain(await this.channel.request('effects', { effects, sounds }));
    } finally {
      this.requestedEffects = undefined;
    }
  }

  private adoptChain(chain: ChainUpdate): void {
    if (chain.effects.length !== this.store.status.effects.length) {
      this.unrestored.discardEffects();
    }
    this.table.updateInstances(chain.instances, chain.effects);
    this.store.reportProblems(chain.problems);
  }
}
