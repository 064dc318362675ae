import { zUuid } from '@lib/api/zod.gen';
import type { Crypto } from '@lib/platform/crypto';
import type { RecordStore, RecordType } from '@lib/storage/recordStore';

const DEVICE_ID_RECORD: RecordType<string> = {
  name: 'device-id',
  label: 'This device’s identity',
  version: 1,
  schema: zUuid,
};

/** Returns this device's id, which the first call creates. */
export async function loadDeviceId(recordStore: RecordStore, crypto: Pick<Crypto, 'createUuid'>): Promise<string> {
  const storedId = await recordStore.readRecord(DEVICE_ID_RECORD);
  if (storedId !== undefined) {
    return storedId;
  }
  const deviceId = crypto.createUuid();
  await recordStore.writeRecord(DEVICE_ID_RECORD, deviceId);
  return deviceId;
}
