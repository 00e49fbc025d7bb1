import type { Firestore } from 'firebase-admin/firestore';
import { type Cleaning, closesAt, opensAt } from '@domain/cleaning';
import { present } from '@domain/lists';
import { type Relation, relationId } from '@domain/relation';
import type { Manager, Schedule } from '@domain/schedule';
import { dayOf, HOUR, type Instant } from '@domain/time';
import { type ById, readAll, readMany, table } from '../data/collections';

export interface People extends Pick<Schedule, 'hostName' | 'hostLeft' | 'managers'> {
  relations: ById<Relation>;
}

/** An hour after her last run of the day ends. For one that is under way, that is an hour from now at the earliest. */
async function busyUntil(db: Firestore, managerId: string, now: Instant): Promise<Instant> {
  const ofDay = await readAll(
    table(db, 'cleanings')
      .where('managerId', '==', managerId)
      .where('status', 'in', ['in_progress', 'done'])
      .where('date', '>=', dayOf(now)),
  );
  return Math.max(
    0,
    ...ofDay.filter(({ closedByHost }) => !closedByHost).map(({ finishedAt }) => (finishedAt ?? now) + HOUR),
  );
}

/**
 * The host, and those of `managerIds` who can be asked. Someone whose document cannot be read has not left: they
 * keep their cleanings, under the name that those hold.
 */
export async function loadPeople(
  db: Firestore,
  hostId: string,
  managerIds: string[],
  cleanings: Cleaning[],
  now: Instant,
): Promise<People> {
  const [users, relations] = await Promise.all([
    readMany(db, 'users', [hostId, ...managerIds]),
    readMany(
      db,
      'relations',
      managerIds.map((managerId) => relationId(hostId, managerId)),
    ),
  ]);
  const hasLeft = (userId: string): boolean =>
    !users.unreadable.includes(userId) && users.get(userId)?.value.deletionRequestedAt !== null;

  async function managerOf(id: string): Promise<[string, Manager] | null> {
    const user = users.get(id)?.value;
    if (
      hasLeft(id) ||
      user?.roles.includes('manager') === false ||
      relations.get(relationId(hostId, id))?.value.stopped
    )
      return null;
    const own = cleanings.filter(({ managerId }) => managerId === id);
    const isAwaited = own.some(
      (cleaning) => cleaning.status === 'accepted' && opensAt(cleaning) < now && now < closesAt(cleaning),
    );
    return [
      id,
      {
        name: user?.displayName ?? own[0]?.managerName ?? '',
        daysOff: user?.daysOff ?? [],
        hasDevice: Boolean(user?.pushToken),
        busyUntil: isAwaited ? await busyUntil(db, id, now) : 0,
      },
    ];
  }

  return {
    hostName: users.get(hostId)?.value.displayName ?? cleanings[0]?.hostName ?? '',
    hostLeft: hasLeft(hostId),
    managers: new Map(present(await Promise.all(managerIds.map(managerOf)))),
    relations,
  };
}
