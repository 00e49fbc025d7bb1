import { isDeepStrictEqual } from 'node:util';
import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { type Accommodation, HOST_FIELDS } from '@domain/place';
import type { Change } from '../data/change';
import { pages, readAll, table } from '../data/collections';
import { passOver } from '../data/unreadable';
import { followArchiving } from '../feeds/actions';
import type { Work } from '../services';
import { changeSchedule } from './changeSchedule';

/** Brings each place's schedule up to date. A fault at one holds up no other. */
async function refreshPlaces(
  work: Work,
  places: Iterable<{ id: string }> | AsyncIterable<{ id: string }>,
  actorId?: string,
): Promise<void> {
  await pMap(places, ({ id }) => changeSchedule(work, id, undefined, { actorId }).catch(passOver), {
    concurrency: 16,
    stopOnError: false,
  });
}

async function* snapshots(query: Query): AsyncGenerator<{ id: string }> {
  for await (const page of pages(query)) yield* page;
}

/** Takes every step whose deadline has come. */
export const assignDue = (work: Work): Promise<void> =>
  refreshPlaces(work, snapshots(table(work.db, 'schedules').where('nextCheckAt', '<=', work.clock.now())));

export async function followPlace(work: Work, { before, after }: Change<Accommodation>): Promise<void> {
  if (!after || HOST_FIELDS.every((field) => isDeepStrictEqual(before?.[field], after[field]))) return;
  const { id, hostId, saveId } = after;
  if (before && before.archived !== after.archived) await followArchiving(work, after);
  if (!saveId || saveId === before?.saveId) return changeSchedule(work, id);

  // The first place of a save acts for them all, so that each person gets one push.
  if (saveId.startsWith(`${id}_`)) {
    const together = await readAll(
      table(work.db, 'accommodations').where('hostId', '==', hostId).where('saveId', '==', saveId),
    );
    await refreshPlaces(work, [after, ...together.filter((place) => place.id !== id)]);
  }
}

/** Refreshes every schedule in which the user has a part. */
export async function assignAround(work: Work, userId: string): Promise<void> {
  const [places, schedules] = [table(work.db, 'accommodations'), table(work.db, 'schedules')];
  const results = await Promise.all(
    [
      places.where('hostId', '==', userId),
      ...['teamIds', 'managerIds', 'access.shownIds'].map((field) =>
        schedules.where(field, 'array-contains', userId),
      ),
    ].map((query: Query) => query.select().get()),
  );
  await refreshPlaces(
    work,
    new Map(results.flatMap(({ docs }) => docs).map((doc) => [doc.id, doc])).values(),
    userId,
  );
}
