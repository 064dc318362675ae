import { randomUUID } from 'node:crypto';

import type { ParameterAddress } from '@lib/api/types.gen';
import { MAIN_INSTANCE_ID, MAX_SNAPSHOT_COUNT } from '@lib/constants/protocol';
import { openPlayerSession, type PlayerSessionOptions } from '@lib/player/openPlayerSession';
import type { PlayerSession, SessionNotice } from '@lib/player/playerSession';

import { LOCKSTEP_BUFFER_SIZE, LockstepAudioOutput } from '../standins/node/lockstepAudioOutput';
import { findParameterAddress } from './parameters';
import { captureSettledAudio, collectNotices } from './sessionListener';

export type TestSessionOptions = Pick<PlayerSessionOptions, 'peer' | 'plugin' | 'effects' | 'sounds'> & {
  output?: LockstepAudioOutput;
};

/** A real PlayerSession on a lockstep output, with what tests ask of it. */
export class TestSession {
  readonly session: PlayerSession;
  readonly output: LockstepAudioOutput;
  readonly notices: SessionNotice[];

  constructor({ output = new LockstepAudioOutput(), ...options }: TestSessionOptions) {
    this.output = output;
    this.session = openPlayerSession({
      ...options,
      id: randomUUID(),
      audioOutput: output,
      bufferSize: LOCKSTEP_BUFFER_SIZE,
    });
    this.notices = collectNotices(this.session);
  }

  /** Returns the left channel, once every earlier note and change has taken effect. */
  readonly captureAudio = async (seconds?: number): Promise<Float32Array> =>
    (await captureSettledAudio(this.session, this.output, seconds)).left;

  readonly findAddress = (parameterId: string, instanceId?: number): ParameterAddress =>
    findParameterAddress(this.session, parameterId, instanceId);

  /** Returns the value that the host has, which the player's own copy could differ from. */
  readonly readHostValue = async (parameterId: string, instanceId: number = MAIN_INSTANCE_ID): Promise<number> => {
    const sounds = await this.session.saveSnapshot(MAX_SNAPSHOT_COUNT - 1);
    return sounds.find((sound) => sound.instanceId === instanceId)?.values[parameterId] ?? NaN;
  };
}
