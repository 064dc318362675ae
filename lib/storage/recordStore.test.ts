import fc from 'fast-check';
import { z } from 'zod';

import { createMemoryStorage } from '@/dev/testing/memoryStorage';

import { RecordStore, type StorageProblem } from './recordStore';

const counterType = { name: 'counter', label: 'A counter', version: 1, schema: z.object({ count: z.number() }) };

function createStore() {
  const storage = createMemoryStorage();
  const problems: StorageProblem[] = [];
  return { storage, problems, store: new RecordStore(storage, (problem) => problems.push(problem)) };
}

it('reads back a written record', async () => {
  const { store } = createStore();
  await store.writeRecord(counterType, { count: 3 });
  expect(await store.readRecord(counterType)).toEqual({ count: 3 });
});

it('lists the other records when one is damaged', async () => {
  const { store, storage } = createStore();
  await storage.setItem('counter/a', '{"version":1,"value":{"count":"3"}}');
  await store.writeRecord(counterType, { count: 4 }, 'b');
  expect(await store.listRecords(counterType)).toEqual([{ count: 4 }]);
});

it('keeps any damaged text aside and reports it', async () => {
  const laterVersion = '{"version":2,"value":{"count":3}}';
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json(), fc.constant(laterVersion)), async (text) => {
      const { store, storage, problems } = createStore();
      await storage.setItem('counter/a', text);

      expect(await store.readRecord(counterType, 'a')).toBeUndefined();

      const [key] = await storage.getAllKeys();
      expect(key).toMatch(/^damaged\/\d+\/counter\/a$/);
      expect(await storage.getItem(key)).toBe(text);
      expect(problems).toMatchObject([{ kind: 'damaged', label: 'A counter' }]);
    }),
    { seed: 1 },
  );
});

it('reports a failed write', async () => {
  const { store, storage, problems } = createStore();
  storage.setItem = () => Promise.reject(new Error('disk full'));
  expect(await store.writeRecord(counterType, { count: 3 })).toBe(false);
  expect(problems).toMatchObject([{ kind: 'write_failed' }]);
});
