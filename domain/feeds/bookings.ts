import { unique } from '../lists';
import type { Schedule } from '../schedule';
import { addDays, type Day, HOUR, timeOf } from '../time';
import type { LinkedCalendar } from './feed';
import { exportsClosedNights } from './platforms';
import { type Booking, matchStays, type Nights, type Stay } from './stays';

/** Feeds of closed nights often leave a range out of a fetch or two. */
const ABSENCE_GRACE = HOUR;

/** By this hour every platform has moved on to Seoul's date. */
const ALL_ON_TODAY = '09:00';

/** Whether a feed has cut nights off a stay because they are spent, or are tonight on a feed that begins tomorrow. */
const isTrimmed = (known: Booking, stay: Stay, today: Day): boolean =>
  !known.cancelled &&
  known.checkIn <= today &&
  known.checkIn < stay.checkIn &&
  stay.checkIn <= addDays(today, known.closedNights ? 1 : 0);

function listsTonight(
  { today, now }: Schedule,
  calendar: LinkedCalendar,
  stays: Stay[],
  stayOf: Map<Booking, Stay>,
): boolean {
  const [, justTrimmed] =
    [...stayOf].find(([known, stay]) => isTrimmed(known, stay, today) && known.listedFrom !== stay.checkIn) ??
    [];
  if (justTrimmed) return justTrimmed.checkIn <= today;
  return (
    calendar.listsTonight ||
    (timeOf(now) >= ALL_ON_TODAY &&
      stays.some(({ checkIn, checkOut }) => checkIn <= today && today < checkOut))
  );
}

export const isInside = (date: Day, { checkIn, checkOut }: Nights): boolean =>
  checkIn < date && date < checkOut;

/** One calendar's bookings after it has been read. With `atOnce`, an absent range is not waited for. */
export function updateBookings(
  schedule: Schedule,
  calendar: LinkedCalendar,
  stored: Booking[],
  stays: Stay[],
  atOnce: boolean,
): Booking[] {
  const { place, today, now } = schedule;
  const closedNights = exportsClosedNights(calendar.platform);
  const bookings = stored.map((booking) => ({ ...booking, closedNights }));
  const stayOf = matchStays(bookings, stays, today);
  const bookingOf = new Map([...stayOf].map(([booking, stay]) => [stay, booking]));
  const formerEnds = closedNights
    ? bookings
        .filter(({ cancelled }) => !cancelled)
        .flatMap(({ checkOut, formerCheckOuts }) => [checkOut, ...formerCheckOuts])
    : [];
  calendar.listsTonight = listsTonight(schedule, calendar, stays, stayOf);

  function absent(booking: Booking): Booking {
    const hasEnded =
      booking.checkOut <=
      addDays(today, closedNights && !calendar.listsTonight && booking.missingSince === null ? 1 : 0);
    if (booking.cancelled || hasEnded) return booking;
    const missingSince = booking.missingSince ?? now;
    const mayReturn =
      closedNights &&
      !atOnce &&
      now - missingSince <= ABSENCE_GRACE &&
      !stays.some((stay) => isInside(booking.checkOut, stay));
    return mayReturn ? { ...booking, missingSince } : { ...booking, cancelled: true, missingSince: null };
  }

  function listed(stay: Stay): Booking {
    const known = bookingOf.get(stay);
    const nights = {
      checkIn: known && isTrimmed(known, stay, today) ? known.checkIn : stay.checkIn,
      checkOut: stay.checkOut,
    };
    return {
      ...nights,
      id: known?.id ?? schedule.newId(),
      accommodationId: place.id,
      hostId: place.hostId,
      calendarId: calendar.id,
      externalUid: stay.uid,
      cancelled: false,
      closedNights,
      listedFrom: stay.checkIn,
      missingSince: null,
      formerCheckOuts: unique(formerEnds.filter((date) => isInside(date, nights))).sort(),
    };
  }

  return [
    ...bookings.filter((booking) => !stayOf.has(booking)).map(absent),
    ...stays.filter((stay) => stay.checkOut >= today || bookingOf.has(stay)).map(listed),
  ];
}

/** Whether another calendar's reservation has a guest in the place all through `date`. */
export const isOccupied = (date: Day, { calendarId }: Booking, bookings: Booking[]): boolean =>
  bookings.some(
    (other) =>
      !other.cancelled && !other.closedNights && other.calendarId !== calendarId && isInside(date, other),
  );

/** The dates on which a guest leaves, over all of a place's calendars, each with the booking that best accounts for it. */
export function checkoutsOf(bookings: Booking[]): Map<Day, Booking> {
  const live = bookings.filter(({ cancelled }) => !cancelled);
  const reservations = live.filter(({ closedNights }) => !closedNights);
  const arrivals = new Set(reservations.map(({ checkIn }) => checkIn));
  // A range that grew by another calendar's reservation still has its own guest leaving where it used to end.
  const ofRanges = live
    .filter(({ closedNights }) => closedNights)
    .flatMap((range) =>
      [range.checkOut, ...range.formerCheckOuts.filter((date) => arrivals.has(date))]
        .filter((date) => !isOccupied(date, range, reservations))
        .map((date) => [date, range] as const),
    );
  return new Map([...ofRanges, ...reservations.map((booking) => [booking.checkOut, booking] as const)]);
}
