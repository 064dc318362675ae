import type { RecordStore } from '@lib/storage/recordStore';

import { openPlayerSession, type PlayerSessionOptions } from '../openPlayerSession';
import { readPluginRecords } from './records';
import { SessionControls } from './sessionControls';

export interface OpenControlsOptions extends Omit<PlayerSessionOptions, 'effects' | 'sounds'> {
  recordStore: RecordStore;
  /** For a plugin that its stored sound crashes. That sound stays stored until the user edits the new one. */
  ignoresStoredSound?: boolean;
}

/** Requests a session with the plugin's stored sound and controls. It resolves before the session is open. */
export async function openSessionControls(options: OpenControlsOptions): Promise<SessionControls> {
  const { recordStore, ignoresStoredSound = false, ...sessionOptions } = options;
  const records = await readPluginRecords(recordStore, options.plugin);
  const sound = ignoresStoredSound ? undefined : records.sound;
  const session = openPlayerSession({ ...sessionOptions, effects: sound?.effects, sounds: sound?.sounds });
  return new SessionControls(session, recordStore, { ...records, sound });
}
