import { isDeepStrictEqual as same } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { NO_ACCESS, updateAccess } from '@domain/access';
import { nextCheckAt } from '@domain/assignment';
import { cleaningThread, placeThread } from '@domain/chat';
import { type Cleaning, isConfirmed, isOpen, managersOf } from '@domain/cleaning';
import { unique } from '@domain/lists';
import { announce } from '@domain/notices/changes';
import type { Notice } from '@domain/notices/outbox';
import { table, type Write } from '../data/collections';
import { saveIfUnchanged } from '../data/races';
import type { ScheduleState } from '../data/schemas';
import { overtakeRows } from '../notices/inbox';
import type { LoadedSchedule } from './loadSchedule';
import { questionWrites } from './questions';
import { relationWrites } from './relations';
import { type HeadChange, threadWrites } from './threads';

function nextState({ schedule, state, databaseNow }: LoadedSchedule): ScheduleState {
  const access = updateAccess(
    state?.value.access ?? NO_ACCESS,
    schedule,
    state?.value.teamIds ?? [],
    databaseNow,
  );

  return {
    revision: state?.value.revision ?? 0,
    nextCheckAt: nextCheckAt(schedule),
    access,
    managerIds: unique(schedule.cleanings.filter(isOpen).flatMap(managersOf)).sort(),
    teamIds: schedule.teamIds,
    terms: schedule.terms,
    arrivals: schedule.arrivals,
    unreached: [],
    doubted: unique([...(state?.value.doubted ?? []), ...schedule.doubts.keys()]).filter(
      (date) => date >= schedule.today,
    ),
    thread: placeThread(schedule),
  };
}

/** The writes and notices that take the stored schedule to its working copy, `extra` writes included. */
export async function difference(
  db: Firestore,
  loaded: LoadedSchedule,
  actorId: string | null,
  extra: Write[],
): Promise<{ writes: Write[]; notices: Notice[] }> {
  const { schedule, place, state, databaseNow } = loaded;
  const writes = [...extra];

  const saveCleaning = (after: Cleaning): Notice[] => {
    const before = loaded.cleanings.get(after.id);
    const ref = table(db, 'cleanings').doc(after.id);
    writes.push((batch) => (before ? batch.set(ref, after) : batch.create(ref, after)));

    const isStillHers =
      before?.managerId === after.managerId && (isConfirmed(after) || after.status === 'done');
    // It goes first, since `extra` may put another run in its place.
    if (before && isConfirmed(before) && !isStillHers)
      writes.unshift((batch) => batch.delete(table(db, 'runs').doc(after.id)));
    return announce(schedule, before, after, actorId);
  };

  const changed = schedule.cleanings.filter((cleaning) => !same(loaded.cleanings.get(cleaning.id), cleaning));
  const notices = changed.flatMap(saveCleaning);
  const next = nextState(loaded);
  const heads = changed.map((after): HeadChange => {
    const before = loaded.cleanings.get(after.id);
    return [before && cleaningThread(before), cleaningThread(after)];
  });
  const afterReading = await Promise.all([
    threadWrites(db, [...heads, [state?.value.thread, next.thread]], databaseNow),
    overtakeRows(
      db,
      changed.filter(({ id }) => loaded.cleanings.has(id)),
    ),
  ]);
  writes.push(
    ...afterReading.flat(),
    ...relationWrites(db, loaded),
    ...questionWrites(db, loaded, next.access),
  );

  if (writes.length > 0 || !same(place.value, schedule.place) || !same(state?.value, next)) {
    const { id } = schedule.place;
    writes.push(
      saveIfUnchanged(
        table(db, 'schedules').doc(id),
        { ...next, revision: next.revision + 1 },
        state?.version,
      ),
      // When the place itself is unchanged this stores nothing, but still fails if its host has just edited it.
      saveIfUnchanged(table(db, 'accommodations').doc(id), schedule.place, place.version),
    );
  }
  return { writes, notices };
}
