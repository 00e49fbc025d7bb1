import type { Role } from '@domain/account';
import { byStartTime, type Cleaning, OPEN, TROUBLES } from '@domain/cleaning';
import type { OfferedRun } from '@domain/offeredRun';
import type { Run } from '@domain/run';
import { addDays, type Day, type Month } from '@domain/time';
import type { Source } from '@/store/live';
import { serverAction } from './call';
import { documentSource, type Filter, listSource, mapSource } from './firestore';

export const cleaningSource = (cleaningId: string): Source<Cleaning | null> =>
  documentSource('cleanings', cleaningId);

const soonestFirst = (role: Role, userId: string, filters: Filter[], max?: number): Source<Cleaning[]> =>
  mapSource(
    listSource('cleanings', { filters: [[`${role}Id`, '==', userId], ...filters], order: ['date'], max }),
    (cleanings) => cleanings.sort(byStartTime),
  );

export const upcomingSource = (role: Role, userId: string, today: Day, max: number): Source<Cleaning[]> =>
  soonestFirst(role, userId, [['date', '>=', today]], max);

export const pastSource = (hostId: string, today: Day, max: number): Source<Cleaning[]> =>
  listSource('cleanings', {
    filters: [
      ['hostId', '==', hostId],
      ['date', '<', today],
    ],
    order: ['date', 'desc'],
    max,
  });

const CONCERNS = { urgent: TROUBLES, unassigned: ['unassigned'], overdue: ['overdue'] };
export type Concern = keyof typeof CONCERNS;

/** The cleanings that a host has to do something about, the nearest first. */
export const concernSource = (concern: Concern, hostId: string, max: number): Source<Cleaning[]> =>
  listSource('cleanings', {
    filters: [
      ['hostId', '==', hostId],
      ['trouble', 'in', CONCERNS[concern]],
    ],
    order: ['date', concern === 'overdue' ? 'desc' : 'asc'],
    max,
  });

/** One of a host's cleanings today or tomorrow that nobody has accepted, if there is any. */
export const unacceptedSource = (hostId: string, today: Day): Source<Cleaning[]> =>
  soonestFirst(
    'host',
    hostId,
    [
      ['status', 'in', ['unassigned', 'requested']],
      ['date', '>=', today],
      ['date', '<=', addDays(today, 1)],
    ],
    1,
  );

export const placeCleaningsSource = (
  hostId: string,
  accommodationId: string,
  from: Day,
): Source<Cleaning[]> =>
  soonestFirst('host', hostId, [
    ['accommodationId', '==', accommodationId],
    ['date', '>=', from],
  ]);

export const daySource = (role: Role, userId: string, date: Day): Source<Cleaning[]> =>
  soonestFirst(role, userId, [
    ['date', '>=', date],
    ['date', '<=', date],
  ]);

/** The cleanings that a manager is asked for as well, or will be asked for. */
export const offeredSource = (as: 'secondId' | 'expectedId', managerId: string): Source<Cleaning[]> =>
  listSource('cleanings', { filters: [[as, '==', managerId]] });

export const managerOpenSource = (managerId: string): Source<Cleaning[]> =>
  soonestFirst('manager', managerId, [['status', 'in', OPEN]]);

export const inMonth = (month: Month): Filter[] => [
  ['date', '>=', `${month}-01`],
  ['date', '<=', `${month}-31`],
];

export const doneInMonthSource = (hostId: string, month: Month): Source<Cleaning[]> =>
  soonestFirst('host', hostId, [['status', '==', 'done'], ...inMonth(month)]);

export const managerMonthSource = (managerId: string, month: Month): Source<Cleaning[]> =>
  soonestFirst('manager', managerId, inMonth(month));

/** A cleaning that is requested anew starts a new run, so the request's time is part of the key. */
export const runSource = ({ id, requestedAt }: Cleaning): Source<Run | null> => ({
  ...documentSource('runs', id),
  key: `runs/${id}@${requestedAt}`,
  isNewer: (known, arriving) => (known?.revision ?? 0) > (arriving?.revision ?? 0),
});

export const offeredRunSource = (offerId: string): Source<OfferedRun | null> =>
  documentSource('offeredRuns', offerId);

export const addCleaning = serverAction('addCleaning');
export const reassignCleaning = serverAction('reassignCleaning');
export const cancelCleaning = serverAction('cancelCleaning');
export const answerRequest = serverAction('answerRequest');
export const editCleaning = serverAction('editCleaning');
export const askBackup = serverAction('askBackup');
export const markDone = serverAction('markDone');
export const sayOnMyWay = serverAction('sayOnMyWay');
export const recordRun = serverAction('recordRun');

export const offerRun = serverAction('offerRun');
export const judgeRun = serverAction('judgeRun');
