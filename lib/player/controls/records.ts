import { z } from 'zod';

import type { PluginEntry } from '@lib/api/types.gen';
import { zEffectSlot, zModulation, zPluginEntry, zSound, zTempoBody, zVolumeBody } from '@lib/api/zod.gen';
import { MAX_EFFECT_COUNT, MAX_KNOB_COUNT, MAX_SNAPSHOT_COUNT } from '@lib/constants/protocol';
import type { RecordStore, RecordType } from '@lib/storage/recordStore';

/** Names a parameter by stable ids, so that a plugin update that reorders parameters moves no knob. */
const parameterReferenceSchema = z.object({ instanceId: z.int(), pluginId: z.string(), parameterId: z.string() });
export type ParameterReference = z.infer<typeof parameterReferenceSchema>;

/** `channel` is in 0..15. */
const midiBindingSchema = z.object({ channel: z.int(), controller: z.int() });
export type MidiBinding = z.infer<typeof midiBindingSchema>;

const storedKnobSchema = z.object({
  slot: z.int().nonnegative().lt(MAX_KNOB_COUNT),
  parameter: parameterReferenceSchema,
  range: z.object({ min: z.number(), max: z.number() }),
  modulation: zModulation,
  midiBinding: midiBindingSchema.optional(),
});
export type StoredKnob = z.infer<typeof storedKnobSchema>;

const storedXyPadSchema = z.object({ x: parameterReferenceSchema.optional(), y: parameterReferenceSchema.optional() });
export type StoredXyPad = z.infer<typeof storedXyPadSchema>;

const snapshotSlotSchema = z.int().nonnegative().lt(MAX_SNAPSHOT_COUNT);
const morphSchema = z.object({
  aSlot: snapshotSlotSchema.optional(),
  bSlot: snapshotSlotSchema.optional(),
  position: z.number().min(0).max(1),
});
export type MorphState = z.infer<typeof morphSchema>;

const storedControlsSchema = z.object({
  knobs: z.array(storedKnobSchema),
  xyPad: storedXyPadSchema,
  morph: morphSchema,
});
export type StoredControls = z.infer<typeof storedControlsSchema>;

const storedSoundSchema = z.object({
  effects: z.array(zEffectSlot).max(MAX_EFFECT_COUNT),
  sounds: z.array(zSound),
  ...zTempoBody.shape,
  ...zVolumeBody.shape,
});
export type StoredSound = z.infer<typeof storedSoundSchema>;

const snapshotSchema = z.object({ sounds: z.array(zSound), savedAt: z.iso.datetime() });
export type Snapshot = z.infer<typeof snapshotSchema>;

const lastPlayedSchema = z.object({
  /** Its `deviceId` is the host's. */
  plugin: zPluginEntry,
  hostName: z.string(),
  presetName: z.string().optional(),
  isTryOut: z.boolean(),
});
export type LastPlayed = z.infer<typeof lastPlayedSchema>;

export const CONTROLS_RECORD: RecordType<StoredControls> = {
  name: 'controls',
  label: "This plugin's knob setup",
  version: 1,
  schema: storedControlsSchema,
};
export const SOUND_RECORD: RecordType<StoredSound> = {
  name: 'sound',
  label: "This plugin's last sound",
  version: 1,
  schema: storedSoundSchema,
};
export const SNAPSHOT_RECORD: RecordType<Snapshot> = {
  name: 'snapshot',
  label: 'A snapshot',
  version: 1,
  schema: snapshotSchema,
};
export const LAST_PLAYED_RECORD: RecordType<LastPlayed> = {
  name: 'last-played',
  label: 'Play last',
  version: 1,
  schema: lastPlayedSchema,
};

/** What this device remembers about one plugin. A part is undefined until it has been stored. */
export interface PluginRecords {
  controls: StoredControls | undefined;
  sound: StoredSound | undefined;
  /** By slot. */
  snapshots: (Snapshot | undefined)[];
}

/** The id includes the host, because a state hash means nothing to another host. */
export function getPluginRecordId(plugin: PluginEntry): string {
  return `${plugin.deviceId}/${plugin.id}`;
}

export function getSnapshotRecordId(plugin: PluginEntry, slot: number): string {
  return `${getPluginRecordId(plugin)}/${slot}`;
}

export async function readPluginRecords(recordStore: RecordStore, plugin: PluginEntry): Promise<PluginRecords> {
  const [controls, sound, ...snapshots] = await Promise.all([
    recordStore.readRecord(CONTROLS_RECORD, getPluginRecordId(plugin)),
    recordStore.readRecord(SOUND_RECORD, getPluginRecordId(plugin)),
    ...Array.from({ length: MAX_SNAPSHOT_COUNT }, (_, slot) =>
      recordStore.readRecord(SNAPSHOT_RECORD, getSnapshotRecordId(plugin, slot)),
    ),
  ]);
  return { controls, sound, snapshots };
}
