import { z } from 'zod';

import { zDeviceAddress, zDeviceIdentity } from '@lib/api/zod.gen';
import type { RecordStore, RecordType } from '@lib/storage/recordStore';
import { isSameJson } from '@lib/util/equality';

const deviceRecordSchema = z.object({
  identity: zDeviceIdentity,
  addresses: z.array(zDeviceAddress.extend({ isTyped: z.boolean() })).min(1),
});
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;

const DEVICE_RECORD: RecordType<DeviceRecord> = {
  name: 'device',
  label: 'A device’s address',
  version: 1,
  schema: deviceRecordSchema,
};

/** The addresses of paired and typed devices, which find them again where multicast does not. */
export class RememberedDevices {
  private constructor(
    private readonly recordStore: RecordStore,
    private readonly records: Map<string, DeviceRecord>,
  ) {}

  static async load(recordStore: RecordStore): Promise<RememberedDevices> {
    const records = await recordStore.listRecords(DEVICE_RECORD);
    return new RememberedDevices(recordStore, new Map(records.map((record) => [record.identity.id, record])));
  }

  listRecords(): DeviceRecord[] {
    return [...this.records.values()];
  }

  hasDevice(deviceId: string): boolean {
    return this.records.has(deviceId);
  }

  /** Writes only a record that changed. */
  async saveRecord(record: DeviceRecord): Promise<void> {
    const deviceId = record.identity.id;
    if (!isSameJson(record, this.records.get(deviceId))) {
      this.records.set(deviceId, record);
      await this.recordStore.writeRecord(DEVICE_RECORD, record, deviceId);
    }
  }

  async deleteRecord(deviceId: string): Promise<void> {
    this.records.delete(deviceId);
    await this.recordStore.deleteRecord(DEVICE_RECORD, deviceId);
  }
}
