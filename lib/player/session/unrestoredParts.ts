import type { ChainUpdate, EffectSlot, OpenRequest, Sound } from '@lib/api/types.gen';
import { MAX_EFFECT_COUNT } from '@lib/constants/protocol';

interface UnloadedEffect {
  position: number;
  slot: EffectSlot;
  sound: Sound | undefined;
}

/**
 * The effects and states that the host could not restore, as when its helper or database is down. They stay in the
 * sound that is stored and reopened, until the user replaces them.
 */
export class UnrestoredParts {
  private effects: UnloadedEffect[] = [];
  /** The sounds of the loaded instances that lack their state. */
  private readonly soundsByInstanceId = new Map<number, Sound>();

  /** The reply to a resume does not repeat the problems of the first `open`. */
  handleOpen({ effects = [], sounds = [] }: OpenRequest, chain: ChainUpdate, isResumed: boolean): void {
    const findSound = (id: number): Sound | undefined => sounds.find(({ instanceId }) => instanceId === id);
    this.effects = effects
      .map((slot, position) => ({ position, slot, sound: findSound(slot.instanceId) }))
      .filter(({ slot }) => chain.effects.every(({ instanceId }) => instanceId !== slot.instanceId))
      .slice(0, MAX_EFFECT_COUNT - chain.effects.length);
    if (!isResumed) {
      this.soundsByInstanceId.clear();
    }
    for (const { instanceId, kind } of chain.problems) {
      const sound = findSound(instanceId);
      if (kind === 'state_unavailable' && sound) {
        this.soundsByInstanceId.set(instanceId, sound);
      }
    }
  }

  /** Returns the sounds whose states the host must keep. */
  listSounds(): Sound[] {
    return [...this.soundsByInstanceId.values(), ...this.listEffectSounds()];
  }

  completeEffects(loadedEffects: readonly EffectSlot[]): EffectSlot[] {
    const effects = [...loadedEffects];
    this.effects.forEach(({ position, slot }) => effects.splice(position, 0, slot));
    return effects;
  }

  /** A loaded instance keeps its current values, which a host applies after the state. */
  completeSounds(loadedSounds: readonly Sound[]): Sound[] {
    const sounds = loadedSounds.map((sound) => {
      const stateHash = this.soundsByInstanceId.get(sound.instanceId)?.stateHash;
      return stateHash === undefined ? sound : { ...sound, stateHash };
    });
    return [...sounds, ...this.listEffectSounds()];
  }

  discardEffects(): void {
    this.effects = [];
  }

  discardState(instanceId: number): void {
    this.soundsByInstanceId.delete(instanceId);
  }

  private listEffectSounds(): Sound[] {
    return this.effects.flatMap(({ sound }) => sound ?? []);
  }
}
