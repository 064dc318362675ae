import type { RecordStore } from '@lib/storage/recordStore';

import type { PlayerSession, SessionStatus } from '../playerSession';
import { DebouncedTask } from './debouncedTask';
import { getPluginRecordId, SOUND_RECORD } from './records';

/** Stores the sound shortly after each change, so that it survives a killed app, a crashed plugin and a restarted host. */
export class SoundAutosave {
  /** Separate from `stateTask`, so that the values are stored while the host does not answer. */
  private readonly recordTask = new DebouncedTask(() => this.writeRecord());
  private readonly stateTask = new DebouncedTask(() => this.saveState());
  private hasUnsavedState = false;
  private hasWindowInput = false;

  constructor(
    private readonly session: PlayerSession,
    private readonly recordStore: RecordStore,
  ) {
    let previousStatus = session.getStatus();
    session.on('status', (status) => {
      if (status.state === 'open' && (this.hasUnsavedState || hasSoundChanged(previousStatus, status))) {
        this.requestSave();
      }
      previousStatus = status;
    });
    session.on('parameters', () => this.requestSave());
    session.on('stateLoad', () => this.requestSave());
    session.on('windowInput', () => (this.hasWindowInput = true));
    // An edit in a plugin's window can change its state without changing a parameter, and long after the input.
    session.on('windowFrame', () => {
      if (this.hasWindowInput) {
        this.stateTask.requestRun();
      }
    });
  }

  requestSave(): void {
    this.recordTask.requestRun();
    this.stateTask.requestRun();
  }

  async flush(): Promise<void> {
    await Promise.all([this.recordTask.flush(), this.stateTask.flush()]);
  }

  private async saveState(): Promise<void> {
    try {
      await this.session.saveSnapshot('last');
      this.hasUnsavedState = false;
    } catch {
      // The values are stored all the same, and the state is saved when the session is open again.
      this.hasUnsavedState = true;
      return;
    }
    await this.writeRecord();
  }

  private async writeRecord(): Promise<void> {
    const { instances, beatsPerMinute, gainDb } = this.session.getStatus();
    // A session that never opened knows less than the stored record does.
    if (instances.length > 0) {
      const sound = { effects: this.session.getEffects(), sounds: this.session.getSounds(), beatsPerMinute, gainDb };
      await this.recordStore.writeRecord(SOUND_RECORD, sound, getPluginRecordId(this.session.plugin));
    }
  }
}

/** Opening is no change: a sound that the host restored only in part stays stored in full until the user edits it. */
function hasSoundChanged(previous: SessionStatus, current: SessionStatus): boolean {
  const fields = ['instances', 'effects', 'beatsPerMinute', 'gainDb'] as const;
  return previous.state === 'open' && fields.some((field) => previous[field] !== current[field]);
}
