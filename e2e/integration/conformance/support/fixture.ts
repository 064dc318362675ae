import type { EffectSlot, Sound } from '@lib/api';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import type { PeerConnection } from '@lib/network/peerConnection';

import { type OpenOptions, SessionDriver } from '@/dev/testing/host/sessionDriver';

import type { HostUnderTest } from './hostUnderTest';
import { TestPlayer } from './testPlayer';

/** One host and one paired player for the whole suite, and a new connection for each test. */
export class Fixture {
  host!: HostUnderTest;
  player!: TestPlayer;
  connection!: PeerConnection;
  private readonly otherPlayers: TestPlayer[] = [];
  private readonly sessions: SessionDriver[] = [];

  constructor(startHost: () => Promise<HostUnderTest>) {
    beforeAll(async () => {
      this.host = await startHost();
      this.player = await TestPlayer.create(this.host);
      await this.player.pairWithHost();
    });
    beforeEach(async () => {
      this.connection = await this.player.openConnection();
    });
    afterEach(async () => {
      // A test may have closed its session or its connection already.
      await Promise.allSettled(this.sessions.splice(0).map((session) => session.sendRequest('close', {})));
      this.otherPlayers.splice(0).forEach((player) => player.closeSockets());
      this.player.closeSockets();
    });
    afterAll(() => this.host.dispose());
  }

  /** The player is not paired. */
  async createOtherPlayer(deviceId?: string): Promise<TestPlayer> {
    const player = await TestPlayer.create(this.host, deviceId);
    this.otherPlayers.push(player);
    return player;
  }

  /** Opens the exact instrument unless `options` names another plugin. */
  async openSession(options: Partial<OpenOptions> = {}, connection = this.connection): Promise<SessionDriver> {
    const session = await SessionDriver.open(connection, { pluginId: this.host.plugins.exactInstrumentId, ...options });
    this.sessions.push(session);
    return session;
  }

  openSynth(options: Partial<OpenOptions> = {}): Promise<SessionDriver> {
    return this.openSession({ pluginId: this.host.plugins.synthId, ...options });
  }

  /** Opens a session whose main plugin passes on the input of each request, which gives a test an exact signal. */
  openPassThrough({ effects, sounds = [] }: Partial<OpenOptions> = {}): Promise<SessionDriver> {
    const { effectId: pluginId, neutralEffectValues: values } = this.host.plugins;
    const sound = { instanceId: MAIN_INSTANCE_ID, pluginId, values, presetIndex: -1 };
    return this.openSession({ pluginId, effects, sounds: [sound, ...sounds] });
  }

  createEffectSlot(instanceId: number, bypass = false): EffectSlot {
    return { instanceId, pluginId: this.host.plugins.effectId, bypass };
  }

  createEffectSound(instanceId: number, setting: 'neutral' | 'silent'): Sound {
    const { effectId, neutralEffectValues, silentEffectValues } = this.host.plugins;
    const values = setting === 'neutral' ? neutralEffectValues : silentEffectValues;
    return { instanceId, pluginId: effectId, values, presetIndex: -1 };
  }
}
