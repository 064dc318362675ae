import type { PluginEntry } from '@lib/api';
import type { PlayerSession } from '@lib/player/playerSession';

import { PairedPlayer } from '../../dev/harness/pairedPlayer';
import type { TestServer } from '../../dev/harness/testServer';
import { RealTimeAudioOutput } from '../../dev/standins/node/realTimeAudioOutput';
import { RealTimeClock } from '../../dev/standins/node/realTimeClock';
import { concatenateChunks } from '../../dev/testing/audioAnalysis';
import { waitForValue } from '../../dev/testing/network/waitForValue';

/** The app's player, at 48 kHz on a clock of its own, as it plays a DAW's shared channel. */
export class ChannelListener {
  readonly output: RealTimeAudioOutput;
  private readonly clock = new RealTimeClock();
  private session: PlayerSession | undefined;

  static async pair(server: TestServer): Promise<ChannelListener> {
    return new ChannelListener(await PairedPlayer.pair(server, { interfaces: 'lo' }));
  }

  private constructor(private readonly player: PairedPlayer) {
    this.output = new RealTimeAudioOutput(this.clock);
  }

  listPluginNames(): string[] {
    return this.player.peer.getPluginList()?.plugins.map(({ name }) => name) ?? [];
  }

  waitForChannel(channelName: string): Promise<PluginEntry> {
    const { peer } = this.player;
    return waitForValue(peer, () =>
      peer.getPluginList()?.plugins.find(({ name, format }) => name === channelName && format === 'shared'),
    );
  }

  async openChannel(channelName: string): Promise<PlayerSession> {
    this.session = await this.player.openSession(await this.waitForChannel(channelName), { audioOutput: this.output });
    return this.session;
  }

  /** Returns the left channel of the next blocks. Unlike the output, it has no gap where a block was late. */
  receiveAudio(minFrameCount: number): Promise<Float32Array> {
    const blocks: Float32Array[] = [];
    let frameCount = 0;
    return new Promise((resolve) => {
      const unsubscribe = this.session?.on('audio', ({ left }) => {
        blocks.push(left.slice());
        frameCount += left.length;
        if (frameCount >= minFrameCount) {
          unsubscribe?.();
          resolve(concatenateChunks(blocks));
        }
      });
    });
  }

  async close(): Promise<void> {
    this.player.close();
    await this.clock.close();
  }
}
