import type { Role } from '@domain/account';
import { cleaningThreadId, latestFor } from '@domain/chat';
import { type Cleaning, isConfirmed } from '@domain/cleaning';
import { dayOf } from '@domain/time';
import { activeThreadsSource, messagesSource, readMarksSource, threadSource } from '@/api/chat';
import { cleaningSource, managerOpenSource, runSource, upcomingSource } from '@/api/cleanings';
import { accessSource, manualSource, placeListSource } from '@/api/places';
import { userSource } from '@/api/users';
import { services, type Stop } from '@/config/services';
import { FIRST_PAGE } from '@/hooks/useLive';
import { forget, type Live, peek, publish, retain, type Source, useLiveStore } from '@/store/live';
import { loadAll, remove, save } from './storage';

export const keptPrefix = (userId: string): string => `${userId}/kept/`;

function neededFor(cleaning: Cleaning, userId: string): Source<unknown>[] {
  const { id, accommodationId } = cleaning;
  const chat = threadSource(cleaningThreadId(cleaning));
  const thread = peek(chat).data;
  return [
    cleaningSource(id),
    runSource(cleaning),
    accessSource(accommodationId),
    manualSource(accommodationId),
    placeListSource(accommodationId, 'checklist'),
    placeListSource(accommodationId, 'supplies'),
    chat,
    ...(thread && latestFor(thread, userId) ? [messagesSource(thread, userId, FIRST_PAGE)] : []),
  ];
}

function restore(source: Source<unknown>, text: string | null | undefined): void {
  try {
    if (text && peek(source).data === undefined) publish(source, source.restore(JSON.parse(text)));
  } catch {
    // The server has the original.
  }
}

/**
 * Keeps on the phone a host's first page of cleanings, all that a manager's accepted ones need, and the chat list, and
 * nothing that the user may no longer read. `lastRoles` stand in until the server has answered.
 */
export async function keepForOffline(userId: string, lastRoles: Role[]): Promise<Stop> {
  const prefix = keptPrefix(userId);
  const open = managerOpenSource(userId);
  const unused = await loadAll(prefix);
  const held = new Map<string, { release: Stop; saved?: unknown }>();
  let isUpdating = false;

  const homeOf = (role: Role): Source<unknown> =>
    role === 'host' ? upcomingSource(role, userId, dayOf(services().clock.now()), FIRST_PAGE) : open;

  const wanted = (): Source<unknown>[] => [
    ...(peek(userSource(userId)).data?.roles ?? lastRoles).map(homeOf),
    activeThreadsSource(userId, FIRST_PAGE),
    readMarksSource(userId, FIRST_PAGE),
    ...(peek(open).data ?? []).filter(isConfirmed).flatMap((cleaning) => neededFor(cleaning, userId)),
  ];

  /** What is restored can call for more, so this goes on until nothing is new. */
  function holdWanted(): Source<unknown>[] {
    const sources = wanted();
    const added = sources.filter(({ key }) => !held.has(key));
    for (const source of added) {
      restore(source, unused.get(source.key));
      unused.delete(source.key);
      if (!held.has(source.key)) held.set(source.key, { release: retain(source) });
    }
    return added.length > 0 ? holdWanted() : sources;
  }

  function update(): void {
    if (isUpdating) return;
    isUpdating = true;
    const sources = new Map(holdWanted().map((source) => [source.key, source]));
    for (const [key, holding] of held) {
      const source = sources.get(key);
      const { data, error } = source ? peek(source) : ({ error: 'denied' } as Live<unknown>);
      if (error === 'denied') void remove(prefix + key);
      else if (data !== holding.saved) void save(prefix + key, data);
      holding.saved = data;
      if (source) continue;
      held.delete(key);
      holding.release();
      forget(key);
    }
    isUpdating = false;
  }

  update();
  for (const key of unused.keys()) void remove(prefix + key);
  unused.clear();
  const stopWatching = useLiveStore.subscribe(update);
  return () => {
    stopWatching();
    held.forEach(({ release }) => release());
  };
}
