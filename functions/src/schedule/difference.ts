import { isDeepStrictEqual as same } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { NO_ACCESS, updateAccess } from '@domain/access';
import { nextCheckAt } from '@domain/assignment';
import { cleaningThread, placeThread, type ThreadHead } from '@domain/chat';
import { type Cleaning, isConfirmed, isOpen } from '@domain/cleaning';
import { present, unique } from '@domain/lists';
import { noticeOfChange } from '@domain/notices/changes';
import type { Notice } from '@domain/notices/outbox';
import { table, type Write } from '../data/collections';
import { saveIfUnchanged } from '../data/races';
import type { ScheduleState } from '../data/schemas';
import type { LoadedSchedule } from './loadSchedule';

function nextState({ schedule, state, databaseNow }: LoadedSchedule): ScheduleState {
  const access = updateAccess(state?.value.access ?? NO_ACCESS, schedule, databaseNow);
  const holders = [...schedule.cleanings.filter(isOpen), ...Object.values(access.holds)];
  return {
    revision: state?.value.revision ?? 0,
    nextCheckAt: nextCheckAt(schedule),
    access,
    managerIds: unique(present(holders.map(({ managerId }) => managerId))).sort(),
    thread: placeThread(schedule),
  };
}

/** The writes and notices that take the stored schedule to its working copy, `extra` writes included. */
export function difference(
  db: Firestore,
  loaded: LoadedSchedule,
  actorId: string | null,
  extra: Write[],
): { writes: Write[]; notices: Notice[] } {
  const { schedule, place, state, databaseNow } = loaded;
  const writes = [...extra];

  const saveThread = (before: ThreadHead | undefined, after: ThreadHead, listed: boolean): void => {
    if (same(before, after)) return;
    const thread = listed ? { ...after, activeAt: databaseNow } : after;
    writes.push((batch) => batch.set(table(db, 'threads').doc(after.id), thread, { merge: true }));
  };

  const saveCleaning = (after: Cleaning): Notice | null => {
    const before = loaded.cleanings.get(after.id);
    if (same(before, after)) return null;
    const ref = table(db, 'cleanings').doc(after.id);
    writes.push((batch) => (before ? batch.set(ref, after) : batch.create(ref, after)));
    saveThread(before && cleaningThread(before), cleaningThread(after), after.managerId !== null);
    const runIsVoid = before && isConfirmed(before) && !isConfirmed(after) && after.status !== 'done';
    if (runIsVoid) writes.push((batch) => batch.delete(table(db, 'runs').doc(after.id)));
    return noticeOfChange(schedule, before, after, actorId);
  };

  const notices = present(schedule.cleanings.map(saveCleaning));
  const next = nextState(loaded);
  saveThread(state?.value.thread, next.thread, false);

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
