import pMap from 'p-map';
import { ROLES } from '@domain/account';
import { OPEN } from '@domain/cleaning';
import { groupBy } from '@domain/lists';
import { type Accommodation, HOST_FIELDS } from '@domain/place';
import type { Change } from '../data/change';
import { each, readAll, table } from '../data/collections';
import { passOver } from '../data/unreadable';
import { syncPlace } from '../feeds/syncFeed';
import type { Services } from '../services';
import { changeSchedule } from './changeSchedule';

export const EACH_PLACE = { concurrency: 16, stopOnError: false };

/** Time-outs, the 17:00 last call and the turn of the day. */
export async function assignDue(services: Services): Promise<void> {
  const due = table(services.db, 'schedules').where('nextCheckAt', '<=', services.clock.now());
  await pMap(each(due), ({ ref }) => changeSchedule(services, ref.id).catch(passOver), EACH_PLACE);
}

export async function followPlace(
  services: Services,
  { before, after }: Change<Accommodation>,
): Promise<void> {
  if (!after || HOST_FIELDS.every((field) => before?.[field] === after[field])) return;
  await changeSchedule(services, after.id);
  if (before?.archived && !after.archived) await syncPlace(services, after.id);
}

/** Runs assignment wherever the user is host or manager of an open cleaning. */
export async function assignAround(services: Services, userId: string): Promise<void> {
  const open = table(services.db, 'cleanings').where('status', 'in', OPEN).orderBy('date');
  const cleanings = await Promise.all(ROLES.map((role) => readAll(open.where(`${role}Id`, '==', userId))));
  await pMap(
    groupBy(cleanings.flat(), (cleaning) => cleaning.accommodationId),
    ([accommodationId, group]) =>
      changeSchedule(services, accommodationId, undefined, {
        actorId: userId,
        cleaningIds: group.map(({ id }) => id),
      }),
    EACH_PLACE,
  );
}
