import { z } from 'zod';
import { create } from 'zustand';

import type { PlatformDevice } from '@lib/platform/device';
import type { RecordStore, RecordType } from '@lib/storage/recordStore';
import { createNameSchema } from '@lib/text/nameSchema';
import { UserFacingError } from '@lib/util/errors';

import { getServices } from './services';

const MAX_DEVICE_NAME_LENGTH = 60;

const deviceNameSchema = createNameSchema(MAX_DEVICE_NAME_LENGTH);

const settingsSchema = z.object({
  deviceName: z.string().min(1).max(MAX_DEVICE_NAME_LENGTH),
  preferredLink: z.enum(['auto', 'cable', 'wifi']),
  bufferSize: z.union([z.literal('auto'), z.number().int().positive()]),
  tryOutLatencyMs: z.literal([18, 100]),
});

export type Settings = z.infer<typeof settingsSchema>;

const SETTINGS_RECORD: RecordType<Settings> = {
  name: 'settings',
  label: 'Your settings',
  version: 1,
  schema: settingsSchema,
};

const DEFAULT_SETTINGS: Settings = { deviceName: '', preferredLink: 'auto', bufferSize: 'auto', tryOutLatencyMs: 18 };

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
  void getServices().recordStore.writeRecord(SETTINGS_RECORD, useSettingsStore.getState());
}

/** Throws a UserFacingError if `name` is not valid. */
export function renameDevice(name: string): void {
  const { data: deviceName, error } = deviceNameSchema.safeParse(name);
  if (error) {
    throw new UserFacingError(error.issues[0].message);
  }
  updateSettings({ deviceName });
}

/** Runs before `setServices`, because the services are created from the settings. */
export async function loadSettings(recordStore: RecordStore, device: PlatformDevice): Promise<Settings> {
  const storedSettings = await recordStore.readRecord(SETTINGS_RECORD);
  const deviceName = device.currentName ?? storedSettings?.deviceName ?? device.defaultName;
  const settings = { ...DEFAULT_SETTINGS, ...storedSettings, deviceName: deviceName.slice(0, MAX_DEVICE_NAME_LENGTH) };
  useSettingsStore.setState(settings);
  return settings;
}

export function openSystemSettings(): void {
  getServices().platform.device.openSystemSettings();
}

export function getAppVersion(): string {
  return getServices().platform.device.appVersion;
}
