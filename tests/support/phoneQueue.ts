import { randomUUID } from 'node:crypto';
import { Queue } from '@/features/queue/Queue';
import { seoul } from './schedule';

/** The app's real queue, with its storage and photo files in memory. */
export async function phoneQueue(transport, stored = {}) {
  const storage = new Map(Object.entries(stored));
  const files = new Map();
  const queue = new Queue({
    storage: {
      getAllKeys: async () => [...storage.keys()],
      getItem: async (key) => storage.get(key) ?? null,
      setItem: async (key, text) => storage.set(key, text),
      removeItem: async (key) => storage.delete(key),
    },
    files: { read: async (id) => files.get(id) ?? null, remove: async (id) => files.delete(id) },
    transport,
    clock: { now: () => seoul('2027-03-01 11:00') },
    newId: randomUUID,
  });
  await queue.open('queue');
  return { queue, storage, files, state: queue.store.getState };
}
