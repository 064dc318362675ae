import { ignoreError } from '@lib/util/errors';

import type { RecordChange } from '../api/desktop';
import type { RequestData } from '../server/client';
import { ServerStorage } from './serverStorage';

class FakeServer {
  readonly records = new Map<string, string | undefined>([['settings', 'stored']]);
  isDatabaseDown = false;

  async sendRequest<Result>(method: string, { body }: RequestData): Promise<Result> {
    if (this.isDatabaseDown) {
      throw new Error('the database does not answer');
    }
    if (method === 'PUT') {
      const { key, value } = body as RecordChange;
      this.records.set(key, value);
    }
    return Object.fromEntries(this.records) as Result;
  }
}

let server: FakeServer;
let storage: ServerStorage;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer();
  storage = await ServerStorage.load({ client: server, windowId: 'window' });
});

it('stores the last of overlapping writes', async () => {
  await Promise.all([
    storage.setItem('settings', 'first'),
    storage.removeItem('settings'),
    storage.setItem('settings', 'last'),
  ]);

  expect(server.records.get('settings')).toBe('last');
});

it('reads during a database outage', async () => {
  server.isDatabaseDown = true;

  expect(await storage.getItem('settings')).toBe('stored');
});

it('rejects a write during a database outage', async () => {
  server.isDatabaseDown = true;
  await expect(storage.setItem('settings', 'changed')).rejects.toThrow('does not answer');
});

it('repeats a failed write once the database is back', async () => {
  server.isDatabaseDown = true;
  await storage.setItem('settings', 'changed').catch(ignoreError);
  server.isDatabaseDown = false;
  await jest.runOnlyPendingTimersAsync();
  expect(server.records.get('settings')).toBe('changed');
  expect(storage.hasUnsavedChanges).toBe(false);
});

it('sends nothing after it is closed', async () => {
  storage.close();

  await storage.setItem('settings', 'changed');

  expect(server.records.get('settings')).toBe('stored');
});
