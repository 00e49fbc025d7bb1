import { randomUUID } from 'node:crypto';
import { NO_ACCESS } from '@domain/access';
import { type Cleaning, managersOf, OPEN } from '@domain/cleaning';
import { present, unique } from '@domain/lists';
import type { Accommodation } from '@domain/place';
import { LOOKBACK_DAYS, type Schedule } from '@domain/schedule';
import { addDays, dayOf, type Instant } from '@domain/time';
import { read, readable, readVersioned, table, type Versioned } from '../data/collections';
import type { ScheduleState } from '../data/schemas';
import type { Services } from '../services';
import { loadPeople, type People } from './people';

export interface Extras {
  /** A cleaning to include even if it is closed and older than the schedule reaches. */
  cleaningId?: string;
  /** A manager who may be asked although they hold no slot. */
  managerId?: string | null;
}

export interface LoadedSchedule {
  /** The working copy. The other fields stay as they were read. */
  schedule: Schedule;
  place: Versioned<Accommodation>;
  state: Versioned<ScheduleState> | undefined;
  cleanings: Map<string, Cleaning>;
  relations: People['relations'];
  databaseNow: Instant;
}

export async function loadSchedule(
  { db, clock }: Services,
  accommodationId: string,
  extras: Extras,
): Promise<LoadedSchedule | undefined> {
  // The state is read before the cleanings, so that its version vouches for them.
  const [place, state] = await Promise.all([
    readVersioned(db, 'accommodations', accommodationId),
    readVersioned(db, 'schedules', accommodationId),
  ]);
  if (!place) return undefined;

  const now = clock.now();
  const today = dayOf(now);
  const [atPlace, from] = [
    table(db, 'cleanings').where('accommodationId', '==', accommodationId),
    addDays(today, -LOOKBACK_DAYS),
  ];
  const [recent, older] = await Promise.all([
    atPlace.where('date', '>=', from).get(),
    atPlace.where('status', 'in', OPEN).where('date', '<', from).get(),
  ]);
  const cleanings = new Map(readable([...recent.docs, ...older.docs]).map(({ value }) => [value.id, value]));
  const extra =
    extras.cleaningId &&
    !cleanings.has(extras.cleaningId) &&
    (await read(db, 'cleanings', extras.cleaningId));
  if (extra) cleanings.set(extra.id, extra);

  const copies = structuredClone([...cleanings.values()]);
  for (const cleaning of copies.filter(({ status }) => status === 'requested')) {
    cleaning.unreached ||=
      state?.value.unreached.some(
        ({ cleaningId, managerId }) => cleaningId === cleaning.id && managerId === cleaning.managerId,
      ) ?? false;
  }

  const { hostId, dedicatedManagerId, backupManagerId } = place.value;
  const {
    teamIds = [],
    arrivals = [],
    terms = { fees: {}, handovers: [] },
    access = NO_ACCESS,
  } = state?.value ?? {};
  const managerIds = unique(
    present([
      dedicatedManagerId,
      backupManagerId,
      extras.managerId,
      ...teamIds,
      ...access.shownIds,
      ...copies.flatMap(managersOf),
    ]),
  );
  const { relations, ...people } = await loadPeople(db, hostId, managerIds, copies, now);

  const schedule: Schedule = {
    ...people,
    place: { ...place.value },
    cleanings: copies,
    teamIds,
    terms: structuredClone(terms),
    arrivals,
    doubts: new Map(),
    now,
    today,
    newId: randomUUID,
  };
  return { schedule, place, state, cleanings, relations, databaseNow: recent.readTime.toMillis() };
}
