import type { KeyValueStorage } from '@lib/platform/keyValueStorage';
import { ignoreError } from '@lib/util/errors';
import { TaskQueue } from '@lib/util/taskQueue';

import type { ListRecordsData, ListRecordsResponse, WriteRecordData } from '../api/desktop';
import type { LocalServer } from '../server/localServer';

/** A browser completes a `keepalive` request after its page has closed, but refuses one above 64 KiB. */
const MAX_KEEPALIVE_BYTES = 32 * 1024;
const RETRY_INTERVAL_MS = 5000;

type StorageServer = Pick<LocalServer, 'windowId'> & { client: Pick<LocalServer['client'], 'sendRequest'> };

/**
 * Records in the server's database. Only the active window changes them, so it reads its own copy. A write that fails
 * is repeated, so a database outage loses nothing while the window stays open.
 */
export class ServerStorage implements KeyValueStorage {
  private readonly writeQueue = new TaskQueue();
  private readonly unsavedKeys = new Set<string>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  private constructor(
    private readonly server: StorageServer,
    private readonly values: Map<string, string>,
  ) {}

  static async load(server: StorageServer): Promise<ServerStorage> {
    const values = await server.client.sendRequest<ListRecordsData, ListRecordsResponse>('GET', {
      url: '/desktop/v1/records',
    });
    return new ServerStorage(server, new Map(Object.entries(values)));
  }

  get hasUnsavedChanges(): boolean {
    return this.unsavedKeys.size > 0;
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async getAllKeys(): Promise<readonly string[]> {
    return [...this.values.keys()];
  }

  setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
    this.unsavedKeys.add(key);
    return this.saveChanges();
  }

  removeItem(key: string): Promise<void> {
    this.values.delete(key);
    this.unsavedKeys.add(key);
    return this.saveChanges();
  }

  /** Resolves once the server has every change so far. */
  saveChanges(): Promise<void> {
    return this.writeQueue.runTask(async () => {
      clearTimeout(this.retryTimer);
      try {
        for (const key of this.isClosed ? [] : [...this.unsavedKeys]) {
          await this.saveRecord(key);
        }
      } catch (error) {
        this.retryTimer = setTimeout(() => this.saveChanges().catch(ignoreError), RETRY_INTERVAL_MS);
        throw error;
      }
    });
  }

  /** Later changes stay in memory, because the server refuses a window that is no longer active. */
  close(): void {
    this.isClosed = true;
  }

  private async saveRecord(key: string): Promise<void> {
    const { client, windowId } = this.server;
    const body = { key, value: this.values.get(key) };
    const fetchOptions = { keepalive: new Blob([JSON.stringify(body)]).size <= MAX_KEEPALIVE_BYTES };
    await client.sendRequest<WriteRecordData>(
      'PUT',
      { url: '/desktop/v1/records', query: { windowId }, body },
      { fetchOptions },
    );
    if (this.values.get(key) === body.value) {
      this.unsavedKeys.delete(key);
    }
  }
}
