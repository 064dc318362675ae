import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStore } from '@lib/storage/recordStore';
import { UserFacingError } from '@lib/util/errors';

import type { PlayerSession } from '../playerSession';
import { getSnapshotRecordId, type Snapshot, SNAPSHOT_RECORD } from './records';

export interface SnapshotsState {
  /** By slot; undefined for an empty slot. */
  slots: (Snapshot | undefined)[];
  /** The slot that was saved or recalled last, until the sound changes. */
  activeSlot: number | undefined;
}

/** The eight snapshots. This device stores their values and state hashes, and the host stores the states. */
export class Snapshots {
  readonly store: StoreApi<SnapshotsState>;

  constructor(
    private readonly session: PlayerSession,
    private readonly recordStore: RecordStore,
    slots: (Snapshot | undefined)[],
  ) {
    this.store = createStore<SnapshotsState>(() => ({ slots, activeSlot: undefined }));
    session.on('parameters', () => {
      if (this.store.getState().activeSlot !== undefined) {
        this.store.setState({ activeSlot: undefined });
      }
    });
  }

  /** Overwrites the slot, so the caller confirms first if it is filled. */
  async saveSlot(slot: number): Promise<void> {
    const snapshot = { sounds: await this.session.saveSnapshot(slot), savedAt: new Date().toISOString() };
    const recordId = getSnapshotRecordId(this.session.plugin, slot);
    if (!(await this.recordStore.writeRecord(SNAPSHOT_RECORD, snapshot, recordId))) {
      throw new UserFacingError('This device could not store it. Free some space and try again.');
    }
    this.setSlot(slot, snapshot);
  }

  async recallSlot(slot: number): Promise<void> {
    const snapshot = this.store.getState().slots[slot];
    if (snapshot === undefined) {
      throw new Error(`snapshot slot ${slot} is empty`);
    }
    await this.session.recallSnapshot(snapshot.sounds);
    this.store.setState({ activeSlot: slot });
  }

  async deleteSlot(slot: number): Promise<void> {
    await this.session.deleteSnapshot(slot);
    await this.recordStore.deleteRecord(SNAPSHOT_RECORD, getSnapshotRecordId(this.session.plugin, slot));
    this.setSlot(slot, undefined);
  }

  private setSlot(slot: number, snapshot: Snapshot | undefined): void {
    this.store.setState(({ slots }) => ({
      slots: slots.map((current, index) => (index === slot ? snapshot : current)),
      activeSlot: snapshot && slot,
    }));
  }
}
