import { isOpen } from '../cleaning';
import { present } from '../lists';
import type { NoticeKind } from '../notices/kinds';
import { createNotice, type Notice } from '../notices/outbox';
import { type Accommodation, NEVER_SYNCED } from '../place';
import type { Schedule } from '../schedule';
import { type Day, HOUR, type Instant } from '../time';
import { updateBookings } from './bookings';
import { type Feed, type LinkedCalendar, nextCheckouts, syncedAt } from './feed';
import { reconcile } from './reconcile';
import type { Booking, FetchedCalendar } from './stays';
import type { SyncError } from './syncError';

const FULL_FEED = 3;
const EMPTY_GRACE = 3 * HOUR;
const ALERT_AFTER = 6 * HOUR;

/** One attempt to read one calendar. */
export interface Reading {
  calendarId: string;
  /** When its download began. */
  at: Instant;
  result: FetchedCalendar | SyncError;
}

const isAlertDue = ({ failingSince, alerted }: LinkedCalendar, now: Instant): boolean =>
  !alerted && failingSince !== null && now - failingSince >= ALERT_AFTER;

/** Whether the readings could change anything. A scheduled sync that they cannot ends here, with nothing read or written. */
export const bringNews = ({ calendars }: Feed, readings: Reading[]): boolean =>
  readings.some(({ calendarId, at, result }) => {
    const calendar = calendars.find(({ id }) => id === calendarId);
    if (!calendar) return false;
    if (typeof result === 'string') return result !== calendar.error || isAlertDue(calendar, at);
    return result.digest !== calendar.digest || calendar.error !== null || calendar.behind;
  });

export interface SyncOptions {
  /** Whether the host asked for it, and so knows what the calendar should hold. */
  byHost?: boolean;
  /** When the job's last whole round began. */
  roundAt?: Instant;
}

/** Applies a reading to its calendar and that calendar's bookings. A fault leaves the bookings as they are. */
function applyReading(
  schedule: Schedule,
  feed: Feed,
  calendar: LinkedCalendar,
  bookings: Booking[],
  { at, result }: Reading,
  options: SyncOptions,
): Booking[] {
  const { now, today } = schedule;
  function fail(error: SyncError): Booking[] {
    Object.assign(calendar, {
      lastSyncAt: syncedAt(feed, calendar, options.roundAt),
      error,
      failingSince: calendar.failingSince ?? now,
    });
    return bookings;
  }
  if (typeof result === 'string') return fail(result);

  const { platform, stays, passedOver, digest } = result;
  const wasFull =
    bookings.filter(({ cancelled, checkOut }) => !cancelled && checkOut > today).length >= FULL_FEED;
  const wentEmpty = wasFull && stays.every(({ checkOut }) => checkOut <= today);
  calendar.emptySince = wentEmpty ? (calendar.emptySince ?? now) : null;
  if (calendar.emptySince !== null && now - calendar.emptySince < EMPTY_GRACE) return fail('suddenly_empty');

  Object.assign(calendar, {
    platform,
    passedOver,
    checkouts: nextCheckouts(stays, today),
    lastSyncAt: at,
    error: null,
    failingSince: null,
    alerted: false,
    behind: false,
  });
  const updated = updateBookings(schedule, calendar, bookings, stays, wentEmpty || Boolean(options.byHost));
  calendar.digest = updated.some(({ missingSince, checkOut }) => missingSince !== null && checkOut > today)
    ? null
    : digest;
  return updated;
}

function summarise({ place }: Schedule, feed: Feed): void {
  const { calendars } = feed;
  const syncError = calendars.find(({ error }) => error)?.error ?? null;
  const lastSyncAt = Math.max(0, ...present(calendars.map((calendar) => calendar.lastSyncAt))) || null;
  Object.assign(
    place,
    calendars.length === 0
      ? NEVER_SYNCED
      : { syncStatus: syncError ? 'failed' : 'ok', syncError, lastSyncAt },
  );
  feed.paused = place.archived;
  feed.alerted = !feed.paused && calendars.some(({ alerted }) => alerted);
}

export const calendarNotice = (
  id: string,
  { id: accommodationId, hostId, name }: Accommodation,
  kind: NoticeKind,
  date: Day,
  now: Instant,
): Notice =>
  createNotice(
    id,
    { type: 'calendar', hostId, placeName: name, accommodationId, date },
    [{ userId: hostId, role: 'host', kind }],
    now,
  );

/** What a step that changes a feed and its schedule in place gives back. */
export interface Synced {
  bookings: Booking[];
  notices: Notice[];
}

/** The sync step, for the server and the replay alike. */
export function applyReadings(
  schedule: Schedule,
  feed: Feed,
  before: Booking[],
  readings: Reading[],
  options: SyncOptions = {},
): Synced {
  const { place, now, today, newId } = schedule;
  const formerDates = new Set(schedule.cleanings.filter(isOpen).map(({ date }) => date));
  let bookings = before;
  for (const reading of place.archived ? [] : readings) {
    const calendar = feed.calendars.find(({ id }) => id === reading.calendarId);
    if (!calendar || (calendar.lastSyncAt ?? 0) > reading.at) continue;
    const isOwn = ({ calendarId }: Booking): boolean => calendarId === calendar.id;
    bookings = [
      ...bookings.filter((booking) => !isOwn(booking)),
      ...applyReading(schedule, feed, calendar, bookings.filter(isOwn), reading, options),
    ];
  }
  if (!place.archived) reconcile(schedule, before, bookings);

  // A doubt about a cleaning that has just left its date is told with that change.
  const notices = [...schedule.doubts.keys()]
    .filter((date) => !formerDates.has(date))
    .map((date) => calendarNotice(newId(), place, 'hidden_checkout', date, now));
  const down = feed.calendars.filter((calendar) => !place.archived && isAlertDue(calendar, now));
  down.forEach((calendar) => (calendar.alerted = true));
  if (down.length > 0) notices.push(calendarNotice(newId(), place, 'calendar_down', today, now));
  summarise(schedule, feed);
  return { bookings, notices };
}

/** Removes one calendar, or all. A cleaning goes with it unless another calendar has that checkout. */
export function unlinkCalendars(
  schedule: Schedule,
  feed: Feed,
  before: Booking[],
  calendarId: string | undefined,
): Synced {
  feed.calendars = feed.calendars.filter(({ id }) => calendarId !== undefined && id !== calendarId);
  const isLeft = (booking: Booking): boolean =>
    booking.checkOut < schedule.today || feed.calendars.some(({ id }) => id === booking.calendarId);
  const bookings = before.map((booking) => (isLeft(booking) ? booking : { ...booking, cancelled: true }));
  if (!schedule.place.archived) reconcile(schedule, before, bookings, 'unlinked');
  summarise(schedule, feed);
  return { bookings, notices: [] };
}
