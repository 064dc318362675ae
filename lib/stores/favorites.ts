import { z } from 'zod';
import { create } from 'zustand';

import type { PluginEntry } from '@lib/api';
import type { RecordType } from '@lib/storage/recordStore';

import { getServices } from './services';

const favoritesSchema = z.object({
  favoritePluginIds: z.array(z.string()),
  /** For each plugin that has several formats, the id of the format that the user chose. */
  preferredPluginIds: z.array(z.string()),
});

type Favorites = z.infer<typeof favoritesSchema>;

const FAVORITES_RECORD: RecordType<Favorites> = {
  name: 'favorites',
  label: 'Your favorites',
  version: 1,
  schema: favoritesSchema,
};

export const useFavoritesStore = create<Favorites>(() => ({ favoritePluginIds: [], preferredPluginIds: [] }));

export async function loadFavorites(): Promise<void> {
  const favorites = await getServices().recordStore.readRecord(FAVORITES_RECORD);
  useFavoritesStore.setState(favorites ?? useFavoritesStore.getInitialState());
}

/** `variants` are the formats of one plugin. */
export function setFavorite(variants: readonly PluginEntry[], isFavorite: boolean): void {
  const otherIds = omitVariants(useFavoritesStore.getState().favoritePluginIds, variants);
  updateFavorites({ favoritePluginIds: isFavorite ? [...otherIds, ...variants.map(({ id }) => id)] : otherIds });
}

export function setPreferredVariant(variants: readonly PluginEntry[], pluginId: string): void {
  const otherIds = omitVariants(useFavoritesStore.getState().preferredPluginIds, variants);
  updateFavorites({ preferredPluginIds: [...otherIds, pluginId] });
}

function omitVariants(pluginIds: string[], variants: readonly PluginEntry[]): string[] {
  return pluginIds.filter((pluginId) => !variants.some(({ id }) => id === pluginId));
}

function updateFavorites(changes: Partial<Favorites>): void {
  useFavoritesStore.setState(changes);
  void getServices().recordStore.writeRecord(FAVORITES_RECORD, useFavoritesStore.getState());
}
