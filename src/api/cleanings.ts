import type { Role } from '@domain/account';
import { byStartTime, type Cleaning, NEEDS_HOST, OPEN } from '@domain/cleaning';
import type { Run } from '@domain/run';
import type { Day, Month } from '@domain/time';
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

export type Concern = 'unassigned' | 'overdue';

/** The cleanings that a host has to do something about. */
export function concernSource(concern: Concern, hostId: string, today: Day, max: number): Source<Cleaning[]> {
  const filters: Record<Concern, Filter[]> = {
    unassigned: [
      ['unassignedReason', 'in', NEEDS_HOST],
      ['date', '>=', today],
    ],
    overdue: [
      ['status', 'in', OPEN],
      ['date', '<', today],
    ],
  };
  return soonestFirst('host', hostId, filters[concern], max);
}

export const managerOpenSource = (managerId: string): Source<Cleaning[]> =>
  soonestFirst('manager', managerId, [['status', 'in', OPEN]]);

export const inMonth = (month: Month): Filter[] => [
  ['date', '>=', `${month}-01`],
  ['date', '<=', `${month}-31`],
];

export const managerMonthSource = (managerId: string, month: Month): Source<Cleaning[]> =>
  soonestFirst('manager', managerId, inMonth(month));

/** A cleaning that is requested anew starts a new run, so the request's time is part of the key. */
export const runSource = ({ id, requestedAt }: Cleaning): Source<Run | null> => ({
  ...documentSource('runs', id),
  key: `runs/${id}@${requestedAt}`,
  isNewer: (known, arriving) => (known?.revision ?? 0) > (arriving?.revision ?? 0),
});

export const addCleaning = serverAction('addCleaning');
export const reassignCleaning = serverAction('reassignCleaning');
export const cancelCleaning = serverAction('cancelCleaning');
export const answerRequest = serverAction('answerRequest');
export const recordRun = serverAction('recordRun');
