import { z } from 'zod';

import type { KeyValueStorage } from '@lib/platform/keyValueStorage';

/** The format of one kind of stored record. */
export interface RecordType<Value> {
  /** The first segment of the storage key. */
  name: string;
  /** What the user calls the record, such as "Your settings". */
  label: string;
  /** Increase it, and migrate the earlier version, whenever `schema` would reject a released record. */
  version: number;
  schema: z.ZodType<Value>;
}

export interface StorageProblem {
  kind: 'damaged' | 'write_failed';
  label: string;
  cause: unknown;
}

const SINGLETON_ID = 'default';

/** Reads and writes versioned, validated records. Each record has its own key, so damage to one affects no other. */
export class RecordStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly reportProblem: (problem: StorageProblem) => void,
  ) {}

  /** Returns undefined if the record is absent or damaged. A damaged record moves to a `damaged/` key and is reported. */
  async readRecord<Value>(type: RecordType<Value>, id: string = SINGLETON_ID): Promise<Value | undefined> {
    const key = `${type.name}/${id}`;
    const text = await this.storage.getItem(key);
    if (text === null) {
      return undefined;
    }
    try {
      const envelope = z.object({ version: z.literal(type.version), value: z.unknown() }).parse(JSON.parse(text));
      return type.schema.parse(envelope.value);
    } catch (cause) {
      await this.storage.setItem(`damaged/${Date.now()}/${key}`, text);
      await this.storage.removeItem(key);
      this.reportProblem({ kind: 'damaged', label: type.label, cause });
      return undefined;
    }
  }

  /** Returns every undamaged record of `type`. */
  async listRecords<Value>(type: RecordType<Value>): Promise<Value[]> {
    const prefix = `${type.name}/`;
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const values = await Promise.all(keys.map((key) => this.readRecord(type, key.slice(prefix.length))));
    return values.filter((value) => value !== undefined);
  }

  /** Returns whether the record was stored. A failure is reported instead of thrown. */
  async writeRecord<Value>(type: RecordType<Value>, value: Value, id: string = SINGLETON_ID): Promise<boolean> {
    try {
      await this.storage.setItem(`${type.name}/${id}`, JSON.stringify({ version: type.version, value }));
      return true;
    } catch (cause) {
      this.reportProblem({ kind: 'write_failed', label: type.label, cause });
      return false;
    }
  }

  deleteRecord<Value>(type: RecordType<Value>, id: string = SINGLETON_ID): Promise<void> {
    return this.storage.removeItem(`${type.name}/${id}`);
  }
}
