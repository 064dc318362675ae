import type { PluginList } from '@lib/api';
import { createSearchMatcher } from '@lib/text/search';

import { getPluginGroups, hasKind, isFavorite, type PluginGroup } from './pluginGroups';

export type PickerFilter = 'instrument' | 'effect' | 'favorites';

/** Why a device's list is empty or incomplete. */
export interface CatalogNotice {
  kind: 'busy' | 'empty' | 'error';
  message: string;
}

export type PickerItem =
  | { type: 'device'; key: string; deviceId: string; notice?: CatalogNotice }
  | { type: 'plugins'; key: string; groups: PluginGroup[]; columnCount: number };

export interface PickerCriteria {
  filter: PickerFilter;
  query: string;
  favoritePluginIds: readonly string[];
  columnCount: number;
  /** The device to list first. */
  firstDeviceId?: string;
}

function filterGroups(list: PluginList, { filter, query, favoritePluginIds }: PickerCriteria): PluginGroup[] {
  const matchesQuery = createSearchMatcher(query);
  const matchesFilter = (group: PluginGroup): boolean =>
    filter === 'favorites' ? isFavorite(group, favoritePluginIds) : hasKind(group, filter);
  return getPluginGroups(list).filter((group) => matchesFilter(group) && matchesQuery(group.searchText));
}

function getNotice(
  list: PluginList | undefined,
  matchCount: number,
  { filter, query }: PickerCriteria,
): CatalogNotice | undefined {
  if (!list) {
    return { kind: 'busy', message: 'Getting its plugins…' };
  }
  if (list.isScanning) {
    return { kind: 'busy', message: 'Scanning for plugins…' };
  }
  if (filter === 'favorites' || query.trim() !== '') {
    return undefined;
  }
  if (list.hostingError !== undefined) {
    return { kind: 'error', message: list.hostingError };
  }
  if (list.plugins.length === 0) {
    return {
      kind: 'empty',
      message: 'No plugins found. Install an LV2, VST3 or CLAP plugin there and it will show up here.',
    };
  }
  return matchCount === 0 ? { kind: 'empty', message: `No ${filter}s are installed there.` } : undefined;
}

function listDeviceItems(deviceId: string, list: PluginList | undefined, criteria: PickerCriteria): PickerItem[] {
  const groups = list ? filterGroups(list, criteria) : [];
  const notice = getNotice(list, groups.length, criteria);
  if (groups.length === 0 && !notice) {
    return [];
  }
  const { columnCount } = criteria;
  const items: PickerItem[] = [{ type: 'device', key: deviceId, deviceId, notice }];
  for (let index = 0; index < groups.length; index += columnCount) {
    items.push({
      type: 'plugins',
      key: groups[index].key,
      groups: groups.slice(index, index + columnCount),
      columnCount,
    });
  }
  return items;
}

/** Returns the Picker's rows: each device's heading, then its matching plugins, `columnCount` to a row. */
export function listPickerItems(
  pluginLists: ReadonlyMap<string, PluginList | undefined>,
  criteria: PickerCriteria,
): PickerItem[] {
  const rankDevice = (deviceId: string): number => (deviceId === criteria.firstDeviceId ? 0 : 1);
  return [...pluginLists]
    .sort(([firstId], [secondId]) => rankDevice(firstId) - rankDevice(secondId))
    .flatMap(([deviceId, list]) => listDeviceItems(deviceId, list, criteria));
}
