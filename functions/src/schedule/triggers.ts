import pMap from 'p-map';
import { ROLES } from '@domain/account';
import { OPEN } from '@domain/cleaning';
import { groupBy } from '@domain/lists';
import type { Accommodation } from '@domain/place';
import { each, readAll, table } from '../data/collections';
import { syncPlace } from '../feeds/syncFeed';
import type { Services } from '../services';
import { changeSchedule } from './changeSchedule';

export const EACH_PLACE = { concurrency: 16, stopOnError: false };

/** Time-outs, the 17:00 last call and the turn of the day. */
export async function assignDue(services: Services): Promise<void> {
  const due = table(services.db, 'schedules').where('nextCheckAt', '<=', services.clock.now());
  await pMap(each(due), ({ id }) => changeSchedule(services, id), EACH_PLACE);
}

const HOST_FIELDS = [
  'name',
  'region',
  'feeAmount',
  'dedicatedManagerId',
  'backupManagerId',
  'archived',
] as const;

export async function followPlace(
  services: Services,
  before: Partial<Accommodation> | undefined,
  after: Partial<Accommodation> | undefined,
): Promise<void> {
  if (!after?.id || HOST_FIELDS.every((field) => before?.[field] === after[field])) return;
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
