import { Host } from '@lib/host/host';
import type { Catalog, PluginProvider } from '@lib/host/pluginProvider';
import { PeerError } from '@lib/network/peerError';
import type { PlayerConnection, SessionMessage } from '@lib/network/playerConnection';
import type { AudioOutput } from '@lib/platform/audioOutput';
import type { Plugin } from '@lib/synth/plugin';

import { addBlockListener } from './blockListener';
import { createCannedPlugin } from './cannedPlugins';

/**
 * `never_answers` ignores every session message, `refuses` fails every plugin load, and `crashes` fails every render.
 * `crashes_once` fails the next render and then clears itself.
 */
export type HostFault = 'never_answers' | 'refuses' | 'crashes' | 'crashes_once';

/** What a test may change while the host runs. */
export interface HostScript {
  catalog: Catalog;
  helperPresent: boolean;
  fault: HostFault | undefined;
}

/** The real Host with canned plugins and scripted faults. */
export class ScriptedHost extends Host {
  constructor(
    deviceId: string,
    private readonly script: HostScript,
    audioOutput?: AudioOutput,
  ) {
    super({ deviceId, provider: createProvider(script), audioOutput });
  }

  protected override routeMessage(connection: PlayerConnection, message: SessionMessage): void {
    if (this.script.fault !== 'never_answers') {
      super.routeMessage(connection, message);
    }
  }
}

function createProvider(script: HostScript): PluginProvider {
  return {
    getCatalog: () => script.catalog,
    async loadPlugin(entry) {
      if (entry.needsHelper && !script.helperPresent) {
        throw new PeerError('helper_required', 'Install the desktop helper to open this plugin');
      }
      if (script.fault === 'refuses') {
        throw new Error('its licence could not be verified');
      }
      return addCrashFault(createCannedPlugin(entry), script);
    },
  };
}

function addCrashFault(plugin: Plugin, script: HostScript): Plugin {
  return addBlockListener(plugin, () => {
    if (script.fault === 'crashes' || script.fault === 'crashes_once') {
      script.fault = script.fault === 'crashes' ? 'crashes' : undefined;
      throw new Error('scripted fault');
    }
  });
}
