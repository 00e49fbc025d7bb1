import type { SyncState } from '../place';
import type { Schedule } from '../schedule';
import { HOUR, type Instant } from '../time';
import { reconcile } from './reconcile';
import type { Booking, Calendar } from './stays';
import type { SyncError } from './syncError';

const FULL_FEED = 3;
const EMPTY_GRACE = 3 * HOUR;

export interface FetchedCalendar extends Calendar {
  /** Equal for two calendars with the same stays. */
  digest: string;
  /** When its download began. */
  fetchedAt: Instant;
}

export const syncSucceeded = ({ digest, fetchedAt }: FetchedCalendar): SyncState => ({
  syncStatus: 'ok',
  syncError: null,
  lastSyncAt: fetchedAt,
  syncDigest: digest,
  emptySince: null,
});

export const syncFailed = (syncError: SyncError): Partial<SyncState> => ({ syncStatus: 'failed', syncError });

/** Applies a calendar to a schedule, unless a full feed has gone empty too recently to be believed. */
export function applyCalendar(schedule: Schedule, bookings: Booking[], calendar: FetchedCalendar): Booking[] {
  const { place, now, today } = schedule;
  const wasFull =
    bookings.filter(({ cancelled, checkOut }) => !cancelled && checkOut > today).length >= FULL_FEED;
  const isEmpty = calendar.stays.every(({ checkOut }) => checkOut <= today);
  const emptySince = place.emptySince ?? now;
  if (wasFull && isEmpty && now - emptySince < EMPTY_GRACE) {
    Object.assign(place, syncFailed('suddenly_empty'), { emptySince });
    return bookings;
  }
  Object.assign(place, syncSucceeded(calendar));
  return reconcile(schedule, bookings, calendar);
}
