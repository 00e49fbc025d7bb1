import { z } from 'zod';
import { type CancelReason, type Cleaning, cleaningSchema, isNotStarted } from './cleaning';
import { day } from './fields';
import { type Accommodation, SLOTS } from './place';
import type { SyncDoubt } from './question';
import { reference } from './stored';
import type { Day, Instant } from './time';
import { NOBODY, transition } from './transitions';

/** A schedule holds every open cleaning, and the other cleanings and the bookings from this many days ago on. */
export const LOOKBACK_DAYS = 3;

export interface Manager {
  name: string;
  daysOff: number[];
  hasDevice: boolean;
  /** Until when her work elsewhere explains a late start here. */
  busyUntil: Instant;
}

/** What was settled in choosing applicants. */
export const termsSchema = z.object({
  /** The fees that differ from the place's, by manager. */
  fees: z.record(z.string(), z.int()),
  /** Before `from`, the slot's cleanings are still its previous holder's. */
  handovers: z.array(z.object({ slot: z.enum(SLOTS), previousId: reference, from: day })),
});
export type Terms = z.output<typeof termsSchema>;

/** One accommodation's cleanings as a working copy. Rules change it in place; the server saves the difference. */
export interface Schedule {
  place: Accommodation;
  cleanings: Cleaning[];
  hostName: string;
  /** Whether the host has asked for deletion. */
  hostLeft: boolean;
  /** The managers who can be asked, by id. */
  managers: Map<string, Manager>;
  /** Who held a slot when assignment last ran. */
  teamIds: string[];
  terms: Terms;
  /** The dates on which a guest arrives. */
  arrivals: Day[];
  /** The dates on which sync has just found that a cleaning may be missing. */
  doubts: Map<Day, SyncDoubt>;
  now: Instant;
  today: Day;
  newId(): string;
}

type NewCleaning = Pick<Cleaning, 'date'> &
  Partial<Pick<Cleaning, 'id' | 'bookingId' | 'windowStart' | 'windowEnd' | 'note'>>;

export function addCleaning(schedule: Schedule, fields: NewCleaning): Cleaning {
  const { place, now } = schedule;
  const cleaning = cleaningSchema.parse({
    id: schedule.newId(),
    accommodationId: place.id,
    bookingId: null,
    source: fields.bookingId ? 'booking' : 'manual',
    windowStart: place.windowStart,
    windowEnd: place.windowEnd,
    note: '',
    fee: place.feeAmount,
    status: 'unassigned',
    unassignedReason: 'waiting',
    cancelReason: null,
    hadTurn: false,
    declines: [],
    scheduledAt: now,
    watchedSince: now,
    requestedAt: null,
    startedAt: null,
    finishedAt: null,
    region: place.region,
    placeName: place.name,
    hostId: place.hostId,
    hostName: schedule.hostName,
    ...NOBODY,
    ...fields,
  } satisfies z.input<typeof cleaningSchema>);
  schedule.cleanings.push(cleaning);
  return cleaning;
}

/** Begins a new round of asking, in which every step of the watch is taken again. */
export function restartWatch({ now }: Schedule, cleaning: Cleaning): void {
  Object.assign(cleaning, { watchedSince: now, steps: {} });
}

function askAfresh(schedule: Schedule, cleaning: Cleaning): void {
  cleaning.scheduledAt = schedule.now;
  restartWatch(schedule, cleaning);
  if (cleaning.managerId) transition(cleaning, 'request', { requestedAt: schedule.now });
  else Object.assign(cleaning, { hadTurn: false, unassignedReason: 'waiting' });
}

/** Whoever had the cleaning is asked first, because they agreed to another date. */
export function moveCleaning(schedule: Schedule, cleaning: Cleaning, date: Day): void {
  Object.assign(cleaning, { date, takenOffIds: [] });
  askAfresh(schedule, cleaning);
}

/** The manager stays on a cancelled cleaning, so that they can still see what became of it. */
export function cancelCleaning(cleaning: Cleaning, cancelReason: CancelReason): void {
  transition(cleaning, 'cancel', { cancelReason });
}

/** Whoever had the cleaning is asked first. */
export function reviveCleaning(schedule: Schedule, cleaning: Cleaning): void {
  transition(cleaning, 'revive');
  askAfresh(schedule, cleaning);
}

export const upcoming = ({ cleanings, today }: Schedule): Cleaning[] =>
  cleanings.filter((cleaning) => isNotStarted(cleaning) && cleaning.date >= today);
