import type { PluginEntry, PluginFormat, PluginList } from '@lib/api';
import { FORMAT_LABELS } from '@lib/text/plugins';
import { normalizeSearchText } from '@lib/text/search';

/** One plugin on one device, in every format in which it is installed. */
export interface PluginGroup {
  key: string;
  /** At least one, each with another format. */
  variants: readonly PluginEntry[];
  /** Normalized, and starting with the name. */
  searchText: string;
}

/** The formats that describe their parameters best come first. */
const FORMAT_ORDER: PluginFormat[] = ['builtin', 'lv2', 'clap', 'vst3', 'shared'];
const INSTALLED_FORMATS: PluginFormat[] = ['lv2', 'clap', 'vst3'];

function areVariants(first: PluginEntry, second: PluginEntry): boolean {
  const vendors = [first.vendor, second.vendor].map(normalizeSearchText);
  return (
    first.format !== second.format &&
    [first, second].every(({ format }) => INSTALLED_FORMATS.includes(format)) &&
    (first.kind === second.kind || first.kind === 'unknown' || second.kind === 'unknown') &&
    (vendors[0] === vendors[1] || vendors.includes(''))
  );
}

function createGroup(variants: PluginEntry[]): PluginGroup {
  variants.sort((first, second) => FORMAT_ORDER.indexOf(first.format) - FORMAT_ORDER.indexOf(second.format));
  const [{ deviceId, id, name }] = variants;
  const details = variants.map(({ vendor, format }) => `${vendor}\n${FORMAT_LABELS[format]}`);
  return { key: `${deviceId}/${id}`, variants, searchText: normalizeSearchText([name, ...details].join('\n')) };
}

function groupPlugins(plugins: readonly PluginEntry[]): PluginGroup[] {
  const variantListsByName = new Map<string, PluginEntry[][]>();
  for (const plugin of plugins) {
    const name = plugin.name.toLowerCase();
    const variantLists = variantListsByName.get(name) ?? [];
    const variants = variantLists.find((list) => list.every((variant) => areVariants(variant, plugin)));
    if (variants) {
      variants.push(plugin);
    } else {
      variantLists.push([plugin]);
    }
    variantListsByName.set(name, variantLists);
  }
  // Not localeCompare: on Hermes each call crosses into the system's collator, and audio waits for the sort.
  return [...variantListsByName.values()]
    .flat()
    .map(createGroup)
    .sort(
      (first, second) => Number(first.searchText > second.searchText) - Number(first.searchText < second.searchText),
    );
}

const groupCache = new WeakMap<PluginList, PluginGroup[]>();

/** Returns the plugins of `list` by name. The same list gives the same objects. */
export function getPluginGroups(list: PluginList): readonly PluginGroup[] {
  const groups = groupCache.get(list) ?? groupPlugins(list.plugins);
  groupCache.set(list, groups);
  return groups;
}

/** Returns the format that a tap opens: the user's choice, or else the first that needs no helper. */
export function selectVariant({ variants }: PluginGroup, preferredPluginIds: readonly string[]): PluginEntry {
  return (
    variants.find(({ id }) => preferredPluginIds.includes(id)) ??
    variants.find(({ needsHelper }) => !needsHelper) ??
    variants[0]
  );
}

export function isFavorite({ variants }: PluginGroup, favoritePluginIds: readonly string[]): boolean {
  return variants.some(({ id }) => favoritePluginIds.includes(id));
}

/** A plugin that has never been read counts as both kinds. */
export function hasKind({ variants }: PluginGroup, kind: 'instrument' | 'effect'): boolean {
  return variants.every((variant) => variant.kind === kind || variant.kind === 'unknown');
}
