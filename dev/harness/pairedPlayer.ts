import { randomUUID } from 'node:crypto';

import type { PluginEntry, PluginFormat } from '@lib/api/types.gen';
import type { Peer } from '@lib/network/peer';
import type { PeerDirectory } from '@lib/network/peerDirectory';
import { openPlayerSession, type PlayerSessionOptions } from '@lib/player/openPlayerSession';
import type { PlayerSession } from '@lib/player/playerSession';

import { createNodePeerDirectory, type NodePeerDirectoryOptions, pairWithPeer } from '../standins/node/peerDirectory';
import { waitForValue } from '../testing/network/waitForValue';

/** A TestServer or a PhoneHost. */
export interface PairableHost {
  port: number;
  takePairingCode(): Promise<string>;
}

export interface PairedPlayerOptions extends NodePeerDirectoryOptions {
  /** Default: 127.0.0.1. */
  hostAddress?: string;
}

interface PluginPreference {
  kind?: 'instrument' | 'effect';
  /** Chosen if the plugin has it. */
  format?: PluginFormat;
}

const FORMAT_ORDER: PluginFormat[] = ['builtin', 'shared', 'lv2', 'vst3', 'clap'];

/** The app's own player code in Node, paired with one host over real sockets. */
export class PairedPlayer {
  private readonly sessions: PlayerSession[] = [];

  static async pair(host: PairableHost, options: PairedPlayerOptions = {}): Promise<PairedPlayer> {
    const directory = await createNodePeerDirectory(options);
    try {
      const address = `${options.hostAddress ?? '127.0.0.1'}:${host.port}`;
      const peer = await pairWithPeer(await directory.addPeerByAddress(address), () => host.takePairingCode());
      await waitForValue(peer, () => (peer.getPluginList()?.isScanning === false ? true : undefined));
      return new PairedPlayer(directory, peer);
    } catch (error) {
      directory.close();
      throw error;
    }
  }

  private constructor(
    readonly directory: PeerDirectory,
    readonly peer: Peer,
  ) {}

  /** Finds a plugin by its id, or by its name in any letter case. Throws with the reason if there is none. */
  findPlugin(name: string, { kind, format }: PluginPreference = {}): PluginEntry {
    const { plugins = [], hostingError } = this.peer.getPluginList() ?? {};
    const named = plugins.filter((plugin) => plugin.id === name || plugin.name.toLowerCase() === name.toLowerCase());
    if (named.length === 0) {
      throw new Error(hostingError ?? `no plugin is named "${name}" among the host's ${plugins.length} plugins`);
    }
    const formatOrder = [format, ...FORMAT_ORDER];
    const [plugin] = named
      .filter((candidate) => kind === undefined || candidate.kind === kind || candidate.kind === 'unknown')
      .sort((first, second) => formatOrder.indexOf(first.format) - formatOrder.indexOf(second.format));
    if (plugin === undefined) {
      throw new Error(`plugin "${name}" is an ${named[0].kind}, expected an ${kind}`);
    }
    return plugin;
  }

  /** Resolves when the session is open. */
  async openSession(
    plugin: string | PluginEntry,
    options: Omit<PlayerSessionOptions, 'id' | 'peer' | 'plugin'>,
  ): Promise<PlayerSession> {
    const entry = typeof plugin === 'string' ? this.findPlugin(plugin) : plugin;
    const session = openPlayerSession({ ...options, id: randomUUID(), peer: this.peer, plugin: entry });
    this.sessions.push(session);
    await session.waitUntilOpen();
    return session;
  }

  closeSessions(): void {
    this.sessions.splice(0).forEach((session) => session.close());
  }

  close(): void {
    this.closeSessions();
    this.directory.close();
  }
}
