import type { Firestore } from 'firebase-admin/firestore';
import { managersOf } from '@domain/cleaning';
import { unique } from '@domain/lists';
import { relationId } from '@domain/relation';
import { table, type Write } from '../data/collections';
import type { LoadedSchedule } from './loadSchedule';

/** The writes that keep each manager's relation to the host up to date. They only add, so they need no precondition. */
export function relationWrites(db: Firestore, { schedule, relations }: LoadedSchedule): Write[] {
  const {
    place: { hostId },
    hostName,
    hostLeft,
    cleanings,
    managers,
    teamIds,
  } = schedule;
  if (hostLeft) return [];

  return unique([...teamIds, ...cleanings.flatMap(managersOf)])
    .filter((managerId) => managers.has(managerId))
    .flatMap((managerId): Write[] => {
      const id = relationId(hostId, managerId);
      const stored = relations.get(id)?.value;
      const accepted =
        stored?.accepted || cleanings.some(({ acceptedIds }) => acceptedIds.includes(managerId));
      // A host who names a stranger in Mark done must not gain by it.
      const finished =
        stored?.finished ||
        (accepted &&
          cleanings.some((cleaning) => cleaning.status === 'done' && cleaning.managerId === managerId));
      if (stored?.hostName === hostName && stored.accepted === accepted && stored.finished === finished)
        return [];
      const fields = {
        id,
        hostId,
        hostName,
        managerId,
        ...(accepted && { accepted }),
        ...(finished && { finished }),
      };
      return [(batch) => batch.set(table(db, 'relations').doc(id), fields, { merge: true })];
    });
}
