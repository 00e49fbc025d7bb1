import { randomUUID } from 'node:crypto';
import type { Cleaning } from '@domain/cleaning';
import { present } from '@domain/lists';
import type { Accommodation } from '@domain/place';
import { LOOKBACK_DAYS, type Schedule } from '@domain/schedule';
import { addDays, dayOf, type Instant } from '@domain/time';
import { readable, readMany, readVersioned, table, type Versioned } from '../data/collections';
import type { ScheduleState } from '../data/schemas';
import type { Services } from '../services';

export interface Extras {
  /** Cleanings to include even if they are older than the schedule reaches. */
  cleaningIds?: string[];
  /** A manager who may be asked although they hold no slot. */
  managerId?: string;
}

export interface LoadedSchedule {
  /** The working copy. The other fields stay as they were read. */
  schedule: Schedule;
  place: Versioned<Accommodation>;
  state: Versioned<ScheduleState> | undefined;
  cleanings: Map<string, Cleaning>;
  databaseNow: Instant;
}

export async function loadSchedule(
  { db, clock }: Services,
  accommodationId: string,
  { cleaningIds = [], managerId }: Extras,
): Promise<LoadedSchedule | undefined> {
  // The state is read before the cleanings, so that its version vouches for them.
  const [place, state] = await Promise.all([
    readVersioned(db, 'accommodations', accommodationId),
    readVersioned(db, 'schedules', accommodationId),
  ]);
  if (!place) return undefined;

  const now = clock.now();
  const today = dayOf(now);
  const recent = await table(db, 'cleanings')
    .where('accommodationId', '==', accommodationId)
    .where('date', '>=', addDays(today, -LOOKBACK_DAYS))
    .get();
  const cleanings = new Map(readable(recent.docs).map(({ value }) => [value.id, value]));
  const olderIds = cleaningIds.filter((id) => !cleanings.has(id));
  for (const [id, { value }] of await readMany(db, 'cleanings', olderIds)) cleanings.set(id, value);

  const { hostId, dedicatedManagerId, backupManagerId } = place.value;
  const assignedIds = [...cleanings.values()].map((cleaning) => cleaning.managerId);
  const users = await readMany(
    db,
    'users',
    present([hostId, dedicatedManagerId, backupManagerId, managerId, ...assignedIds]),
  );
  const active = [...users.values()].map(({ value }) => value).filter((user) => !user.deletionRequestedAt);

  const schedule: Schedule = {
    place: { ...place.value },
    cleanings: structuredClone([...cleanings.values()]),
    hostName: active.find((user) => user.id === hostId)?.displayName ?? null,
    managerNames: new Map(
      active.filter((user) => user.roles.includes('manager')).map((user) => [user.id, user.displayName]),
    ),
    doubts: new Map(),
    now,
    today,
    newId: randomUUID,
  };
  return { schedule, place, state, cleanings, databaseNow: recent.readTime.toMillis() };
}
