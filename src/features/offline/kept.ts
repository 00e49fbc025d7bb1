import { type Cleaning, isConfirmed } from '@domain/cleaning';
import { cleaningSource, managerOpenSource, runSource } from '@/api/cleanings';
import { accessSource, manualSource, placeListSource } from '@/api/places';
import type { Stop } from '@/config/services';
import { forget, peek, retain, type Source, useLiveStore } from '@/store/live';
import { loadAll, remove, save } from './storage';

const prefixOf = (userId: string): string => `${userId}/kept/`;

/** What is in storage, by source key. */
let stored = new Map<string, unknown>();

const neededFor = (cleaning: Cleaning): Source<unknown>[] => [
  cleaningSource(cleaning.id),
  runSource(cleaning),
  accessSource(cleaning.accommodationId),
  manualSource(cleaning.accommodationId),
  placeListSource(cleaning.accommodationId, 'checklist'),
  placeListSource(cleaning.accommodationId, 'supplies'),
];

/** Puts what was kept on the phone where screens look for live data. */
export async function restoreKept(userId: string): Promise<void> {
  stored = await loadAll(prefixOf(userId));
  useLiveStore.setState(Object.fromEntries([...stored].map(([key, data]) => [key, { data }])));
}

/** Keeps on the phone all that the user's accepted cleanings need, and nothing that they may no longer read. */
export function keepForOffline(userId: string): Stop {
  const prefix = prefixOf(userId);
  const open = managerOpenSource(userId);
  const retained = new Map<string, Stop>();

  function update(): void {
    const sources: Source<unknown>[] = [
      open,
      ...(peek(open).data ?? []).filter(isConfirmed).flatMap(neededFor),
    ];
    const wanted = new Set(sources.map(({ key }) => key));

    for (const source of sources) {
      if (!retained.has(source.key)) retained.set(source.key, retain(source));
      const { data } = peek(source);
      if (data === stored.get(source.key)) continue;
      stored.set(source.key, data);
      void (data === undefined ? remove(prefix + source.key) : save(prefix + source.key, data));
    }

    for (const key of new Set([...stored.keys(), ...retained.keys()])) {
      if (wanted.has(key)) continue;
      const release = retained.get(key);
      stored.delete(key);
      retained.delete(key);
      void remove(prefix + key);
      release?.();
      forget(key);
    }
  }

  update();
  const stopWatching = useLiveStore.subscribe(update);
  return () => {
    stopWatching();
    retained.forEach((release) => release());
  };
}
