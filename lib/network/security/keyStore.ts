import { hex } from '@scure/base';
import { z } from 'zod';

import type { DeviceIdentity } from '@lib/api';
import { zDeviceIdentity, zUuid } from '@lib/api/zod.gen';
import type { SecretStorage } from '@lib/platform/secretStorage';
import type { RecordStore, RecordType } from '@lib/storage/recordStore';
import { getErrorMessage } from '@lib/util/errors';
import { isSameJson } from '@lib/util/equality';

import { getIdentity } from '../localDevice';
import type { PairedDevice } from '../peerDirectory';
import { PeerError } from '../peerError';

const keyRecordSchema = z.object({ keyId: zUuid, device: zDeviceIdentity, pairedAt: z.iso.datetime() });
type KeyRecord = z.infer<typeof keyRecordSchema>;

/** The keys with which this device plays hosts. */
export const HOST_KEY_RECORD: RecordType<KeyRecord> = {
  name: 'host-key',
  label: 'A paired device',
  version: 1,
  schema: keyRecordSchema,
};
/** The keys with which other devices play this one. */
export const PLAYER_KEY_RECORD: RecordType<KeyRecord> = { ...HOST_KEY_RECORD, name: 'player-key' };

function throwStorageError(cause: unknown): never {
  throw new PeerError('storage_unavailable', 'The pairing key storage is unavailable', {
    detail: getErrorMessage(cause),
  });
}

/** The pairing keys of one direction. The secrets are in secret storage, and what they belong to is in records. */
export class KeyStore {
  private constructor(
    private readonly recordType: RecordType<KeyRecord>,
    private readonly recordStore: RecordStore,
    private readonly secretStorage: SecretStorage,
    /** Newest first. */
    private records: KeyRecord[],
  ) {}

  static async load(
    recordType: RecordType<KeyRecord>,
    recordStore: RecordStore,
    secretStorage: SecretStorage,
  ): Promise<KeyStore> {
    const records = await recordStore.listRecords(recordType);
    records.sort((first, second) => Date.parse(second.pairedAt) - Date.parse(first.pairedAt));
    return new KeyStore(recordType, recordStore, secretStorage, records);
  }

  findKey(keyId: string): KeyRecord | undefined {
    return this.records.find((record) => record.keyId === keyId);
  }

  /** Newest first. */
  listKeys(deviceId: string): KeyRecord[] {
    return this.records.filter((record) => record.device.id === deviceId);
  }

  hasKey(deviceId: string): boolean {
    return this.listKeys(deviceId).length > 0;
  }

  /** Returns each device once, the most recently paired first. */
  listDevices(): PairedDevice[] {
    return this.records
      .filter((record) => this.listKeys(record.device.id)[0] === record)
      .map(({ device, pairedAt }) => ({ ...device, pairedAt }));
  }

  /** Returns undefined if the secret is gone, as after a backup was restored to another phone. */
  async readSecret(keyId: string): Promise<Uint8Array | undefined> {
    const secret = await this.secretStorage.getSecret(this.getSecretName(keyId)).catch(throwStorageError);
    return secret === null ? undefined : hex.decode(secret);
  }

  async addKey(keyId: string, device: DeviceIdentity, secret: Uint8Array): Promise<void> {
    // The host chooses the id, so without this check one host could replace the key of another.
    if (this.findKey(keyId)) {
      throw new PeerError('invalid_message', `key id ${keyId} is already in use`);
    }
    const record = { keyId, device: getIdentity(device), pairedAt: new Date().toISOString() };
    await this.secretStorage.setSecret(this.getSecretName(keyId), hex.encode(secret)).catch(throwStorageError);
    if (!(await this.recordStore.writeRecord(this.recordType, record, keyId))) {
      throwStorageError('the record was not written');
    }
    this.records = [record, ...this.records];
  }

  /** Call it only with an identity that was authenticated with this key. */
  updateIdentity(keyId: string, device: DeviceIdentity): void {
    const record = this.findKey(keyId);
    if (record && !isSameJson(record.device, getIdentity(device))) {
      record.device = getIdentity(device);
      void this.recordStore.writeRecord(this.recordType, record, keyId);
    }
  }

  /** The keys are unusable at once, before the promise settles. */
  async deleteKeys(deviceId: string): Promise<void> {
    const deletedRecords = this.listKeys(deviceId);
    this.records = this.records.filter((record) => !deletedRecords.includes(record));
    for (const { keyId } of deletedRecords) {
      await this.recordStore.deleteRecord(this.recordType, keyId);
      await this.secretStorage.deleteSecret(this.getSecretName(keyId));
    }
  }

  private getSecretName(keyId: string): string {
    return `${this.recordType.name}.${keyId}`;
  }
}
