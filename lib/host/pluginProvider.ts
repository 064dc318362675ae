import type { PluginEntry, PluginList } from '@lib/api';
import type { Plugin } from '@lib/synth/plugin';

export type CatalogEntry = Omit<PluginEntry, 'deviceId'>;

export interface Catalog extends Omit<PluginList, 'plugins'> {
  plugins: CatalogEntry[];
}

/** A source of plugins for the Host. */
export interface PluginProvider {
  getCatalog(): Catalog;
  /** The player gets the code of a PeerError, and `plugin_failed` for any other error. */
  loadPlugin(entry: CatalogEntry): Promise<Plugin>;
}
