import type { Firestore } from 'firebase-admin/firestore';
import type { AccessLedger } from '@domain/access';
import { type Cleaning, isOpen } from '@domain/cleaning';
import { unique } from '@domain/lists';
import type { Accommodation } from '@domain/place';
import { type HostQuestion, LAST_DAY, questionId } from '@domain/question';
import { table, type Write } from '../data/collections';
import type { LoadedSchedule } from './loadSchedule';

export const askHost =
  (
    db: Firestore,
    place: Accommodation,
    question: Pick<HostQuestion, 'id' | 'kind' | 'date' | 'until'>,
  ): Write =>
  (batch) =>
    batch.set(table(db, 'questions').doc(question.id), {
      ...question,
      hostId: place.hostId,
      accommodationId: place.id,
      placeName: place.name,
    });

/** The writes that put a change's questions to the host, and take away those that a new cleaning answers. */
export function questionWrites(
  db: Firestore,
  { schedule, state, cleanings }: LoadedSchedule,
  access: AccessLedger,
): Write[] {
  const { place, doubts, today, hostLeft } = schedule;
  if (hostLeft) return [];

  const isNewOnDate = ({ id, date }: Cleaning): boolean =>
    cleanings.get(id)?.date !== date || cleanings.get(id)?.status === 'cancelled';
  const coveredDates = unique(
    schedule.cleanings
      .filter(isOpen)
      .filter(isNewOnDate)
      .map(({ date }) => date),
  );
  const writes: Write[] = [
    ...coveredDates
      .filter((date) => state?.value.doubted.includes(date))
      .map(
        (date): Write =>
          (batch) =>
            batch.delete(table(db, 'questions').doc(questionId(place.id, date))),
      ),
    ...[...doubts].map(([date, kind]) =>
      askHost(db, place, { id: questionId(place.id, date), kind, date, until: date }),
    ),
  ];

  const isLockedOut = (managerId: string): boolean =>
    managerId !== place.hostId && !access.shownIds.includes(managerId);
  if (state?.value.access.shownIds.some(isLockedOut))
    writes.push(
      askHost(db, place, {
        id: questionId(place.id, 'code'),
        kind: 'change_code',
        date: today,
        until: LAST_DAY,
      }),
    );
  return writes;
}
