import { type CancelReason, type Cleaning, DEFAULT_WINDOW, isNotStarted } from './cleaning';
import type { Accommodation } from './place';
import type { Day, Instant } from './time';
import { transition } from './transitions';

/** A schedule holds the cleanings and bookings from this many days ago on. */
export const LOOKBACK_DAYS = 3;

/** What sync could not tell from the feed, and so asks the host. */
export type SyncDoubt = 'joined_stays' | 'guest_arrived';

/** One accommodation's cleanings as a working copy. Rules change it in place; the server saves the difference. */
export interface Schedule {
  place: Accommodation;
  cleanings: Cleaning[];
  /** Null once the host has asked for deletion. */
  hostName: string | null;
  /** The managers who can be asked, by id. */
  managerNames: Map<string, string>;
  /** By cleaning id. */
  doubts: Map<string, SyncDoubt>;
  now: Instant;
  today: Day;
  newId(): string;
}

export const NOBODY = { managerId: null, managerName: null, requestedTo: null } as const;

type NewCleaning = Pick<Cleaning, 'date'> &
  Partial<Pick<Cleaning, 'id' | 'bookingId' | 'windowStart' | 'windowEnd' | 'note'>>;

export function addCleaning(schedule: Schedule, fields: NewCleaning): Cleaning {
  const { place } = schedule;
  const cleaning: Cleaning = {
    id: schedule.newId(),
    accommodationId: place.id,
    bookingId: null,
    source: fields.bookingId ? 'booking' : 'manual',
    ...DEFAULT_WINDOW,
    note: '',
    fee: place.feeAmount,
    status: 'unassigned',
    unassignedReason: 'waiting',
    cancelReason: null,
    hadTurn: false,
    declines: [],
    scheduledAt: schedule.now,
    requestedAt: null,
    startedAt: null,
    finishedAt: null,
    region: place.region,
    placeName: place.name,
    hostId: place.hostId,
    hostName: schedule.hostName,
    ...NOBODY,
    ...fields,
  };
  schedule.cleanings.push(cleaning);
  return cleaning;
}

/** Whoever had the cleaning is asked again, because they agreed to another date. */
export function moveCleaning({ now }: Schedule, cleaning: Cleaning, date: Day): void {
  Object.assign(cleaning, { date, scheduledAt: now });
  if (cleaning.managerId) transition(cleaning, 'request', { requestedAt: now });
  else Object.assign(cleaning, { hadTurn: false, unassignedReason: 'waiting' });
}

/** The manager stays on a cancelled cleaning, so that they can still see what became of it. */
export function cancelCleaning(cleaning: Cleaning, cancelReason: CancelReason): void {
  transition(cleaning, 'cancel', { cancelReason });
}

export function reviveCleaning({ now }: Schedule, cleaning: Cleaning): void {
  transition(cleaning, 'revive', { ...NOBODY, hadTurn: false, requestedAt: null, scheduledAt: now });
}

export const upcoming = ({ cleanings, today }: Schedule): Cleaning[] =>
  cleanings.filter((cleaning) => isNotStarted(cleaning) && cleaning.date >= today);
