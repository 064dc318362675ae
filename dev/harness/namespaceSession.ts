import { clearInterval, setInterval } from 'node:timers';

import type { Link } from '@lib/network/link';
import type { PlayerSession } from '@lib/player/playerSession';

import { createNodePeerDirectory, type NodePeerDirectoryOptions } from '../standins/node/peerDirectory';
import { RealTimeAudioOutput } from '../standins/node/realTimeAudioOutput';
import { type AddCleanup, trackDisposable } from './commandLine';
import { PHONE_OPTIONS, startNamespaceServer, waitForDevice } from './namespaceDevices';
import { HOST_WIFI_ADDRESS, type NamespaceNetwork } from './namespaces';
import { PairedPlayer } from './pairedPlayer';
import type { TestServer, TestServerOptions } from './testServer';

export const NOTE_ON_C4 = [0x90, 60, 127];
/** A host releases held notes when it loses the player, so the note is struck again at this interval. */
const NOTE_INTERVAL_MS = 10;
/** Longer than the audio that is still buffered when a fault occurs. */
const STEADY_SOUND_MS = 500;

/** A session of Test Probe that plays in real time across a NamespaceNetwork. */
export class NamespaceSession {
  private constructor(
    readonly server: TestServer,
    readonly player: PairedPlayer,
    readonly session: PlayerSession,
    readonly audioOutput: RealTimeAudioOutput,
  ) {}

  static async start(
    network: NamespaceNetwork,
    addCleanup: AddCleanup,
    options: { server?: TestServerOptions; phone?: NodePeerDirectoryOptions } = {},
  ): Promise<NamespaceSession> {
    const server = await trackDisposable(addCleanup, startNamespaceServer(network, options.server));
    await measureDiscoveryMs();
    const player = await PairedPlayer.pair(server, {
      ...PHONE_OPTIONS,
      ...options.phone,
      hostAddress: HOST_WIFI_ADDRESS,
    });
    addCleanup(() => player.close());
    const audioOutput = new RealTimeAudioOutput();
    addCleanup(() => audioOutput.clock.close());
    return new NamespaceSession(server, player, await player.openSession('Test Probe', { audioOutput }), audioOutput);
  }

  async waitForLink(link: Link): Promise<void> {
    await waitForDevice(this.player.directory, { link, status: 'connected' });
  }

  /** Plays the note until it sounds steadily, and returns its level. */
  async measureNoteLevel(): Promise<number> {
    return (await this.playDuring(async () => undefined)).level;
  }

  /** Plays the note during `causeFault`, and until it sounds steadily afterwards. Returns the longest silence. */
  async measureSilenceMs(causeFault: () => Promise<unknown>): Promise<number> {
    return (await this.playDuring(causeFault)).silenceMs;
  }

  private async playDuring(runAction: () => Promise<unknown>): Promise<{ silenceMs: number; level: number }> {
    const result = { silenceMs: 0, level: 0 };
    let lastSoundTime = performance.now();
    let steadyStartTime = Infinity;
    let finishWait = (): void => undefined;
    const noteTimer = setInterval(() => this.session.sendMidi(NOTE_ON_C4), NOTE_INTERVAL_MS).unref();
    const unsubscribe = this.audioOutput.subscribeToQuanta(({ startFrame, samples }) => {
      const dueTime = this.audioOutput.clock.getDueTimeMs(startFrame);
      const peak = Math.max(...samples.left);
      if (peak > 0) {
        result.silenceMs = Math.max(result.silenceMs, dueTime - lastSoundTime);
        lastSoundTime = this.audioOutput.clock.getDueTimeMs(startFrame + samples.left.length);
      }
      // A fade is not constant.
      if (peak > 0 && dueTime >= steadyStartTime && samples.left.every((sample) => sample === peak)) {
        result.level = peak;
      }
      if (result.level > 0 || this.session.getStatus().error) {
        finishWait();
      }
    });
    try {
      await runAction();
      steadyStartTime = performance.now() + STEADY_SOUND_MS;
      await new Promise<void>((resolve) => (finishWait = resolve));
      const { state, error } = this.session.getStatus();
      if (error) {
        throw new Error(`the session is ${state}: ${error.message}`);
      }
      return result;
    } finally {
      clearInterval(noteTimer);
      unsubscribe();
    }
  }
}

/** Returns the time from the app's start until it lists the server, which also shows that the Wi-Fi works. */
export async function measureDiscoveryMs(): Promise<number> {
  const startTime = performance.now();
  const directory = await createNodePeerDirectory(PHONE_OPTIONS);
  await waitForDevice(directory, { status: 'found' });
  directory.close();
  return performance.now() - startTime;
}
