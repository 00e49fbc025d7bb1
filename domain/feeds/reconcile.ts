import { type CancelReason, type Cleaning, isNotStarted, isOpen } from '../cleaning';
import { present, unique } from '../lists';
import { addCleaning, cancelCleaning, moveCleaning, reviveCleaning, type Schedule } from '../schedule';
import type { Day } from '../time';
import { checkoutsOf, isInside, isOccupied } from './bookings';
import type { Booking } from './stays';

/** A place's bookings on either side of a sync. */
interface Shift {
  before: Booking[];
  after: Map<string, Booking>;
  formerCheckouts: Map<Day, Booking>;
  checkouts: Map<Day, Booking>;
}

/** The cleaning that serves a checkout on `date`: the calendar's own, or else one added by hand for that time. */
function standingOn({ cleanings, place }: Schedule, date: Day): Cleaning | undefined {
  const standing = cleanings.filter((cleaning) => cleaning.date === date && cleaning.status !== 'cancelled');
  return (
    standing.find(({ bookingId }) => bookingId) ??
    standing.find(
      ({ windowStart, windowEnd }) => windowStart < place.windowEnd && place.windowStart < windowEnd,
    )
  );
}

/** Gives a checkout its cleaning. One that the host cancelled comes back only when the stay is `fresh`. */
function cover(schedule: Schedule, date: Day, { id: bookingId }: Booking, fresh: boolean): void {
  const standing = standingOn(schedule, date);
  if (standing) {
    if (isOpen(standing)) standing.bookingId ??= bookingId;
    return;
  }
  const cancelled = schedule.cleanings.filter((cleaning) => cleaning.bookingId && cleaning.date === date);
  if (!fresh && cancelled.some(({ cancelReason }) => cancelReason === 'host')) return;

  const earlier = cancelled.find(({ source }) => source === 'booking');
  if (earlier) reviveCleaning(schedule, Object.assign(earlier, { bookingId }));
  else addCleaning(schedule, { date, bookingId });
}

/** Whether this is, for the host, another stay than the one whose cleaning they may have cancelled. */
function isFresh(booking: Booking, former: Booking | undefined, today: Day): boolean {
  return (
    !former ||
    (former.id === booking.id && former.externalUid !== booking.externalUid && today < former.checkIn)
  );
}

/** Moves and cancels the cleanings whose checkouts are no longer where they were. */
function followCheckouts(
  schedule: Schedule,
  { before, after, formerCheckouts, checkouts }: Shift,
  reason: CancelReason,
): void {
  const { today, doubts } = schedule;
  const leaving = schedule.cleanings.filter(
    (cleaning) =>
      cleaning.bookingId &&
      isNotStarted(cleaning) &&
      formerCheckouts.has(cleaning.date) &&
      !checkouts.has(cleaning.date),
  );

  for (const cleaning of leaving) {
    const stays = present(
      before
        .filter(({ cancelled, checkOut }) => !cancelled && checkOut === cleaning.date)
        .map(({ id }) => after.get(id)),
    );
    const moved = stays.find(({ cancelled, checkOut }) => !cancelled && checkouts.has(checkOut));
    if (cleaning.source === 'manual') {
      cleaning.bookingId = null;
    } else if (moved && moved.checkOut < today) {
      // The guest has left already, so the cleaning is still wanted.
    } else if (moved && !standingOn(schedule, moved.checkOut)) {
      moveCleaning(schedule, cleaning, moved.checkOut);
      cleaning.bookingId = moved.id;
    } else {
      if (reason === 'stay_gone' && stays.some(({ cancelled, checkIn }) => cancelled && checkIn <= today))
        doubts.set(cleaning.date, 'guest_arrived');
      cancelCleaning(cleaning, reason);
    }
  }
}

/** Where a range of closed nights has grown at either end, a guest may leave at the seam. */
function doubtSeams(schedule: Schedule, { before, after }: Shift): void {
  const bookings = [...after.values()];
  const wasRange = ({ cancelled, id }: Booking): boolean =>
    !cancelled && after.get(id)?.closedNights === true;
  for (const former of before.filter(wasRange)) {
    for (const seam of [former.checkIn, former.checkOut].filter((date) => date >= schedule.today)) {
      const isHidden = bookings.some(
        (range) =>
          range.calendarId === former.calendarId &&
          !range.cancelled &&
          isInside(seam, range) &&
          !before.some((was) => was.id === range.id && isInside(seam, was)),
      );
      if (isHidden && !standingOn(schedule, seam) && !isOccupied(seam, former, bookings))
        schedule.doubts.set(seam, 'joined_stays');
    }
  }
}

/** Makes the schedule agree with the bookings of all its calendars: one cleaning for each date on which a guest leaves. */
export function reconcile(
  schedule: Schedule,
  before: Booking[],
  after: Booking[],
  reason: CancelReason = 'stay_gone',
): void {
  const shift = {
    before,
    after: new Map(after.map((booking) => [booking.id, booking])),
    formerCheckouts: checkoutsOf(before),
    checkouts: checkoutsOf(after),
  };
  followCheckouts(schedule, shift, reason);
  for (const [date, booking] of shift.checkouts) {
    if (date >= schedule.today)
      cover(schedule, date, booking, isFresh(booking, shift.formerCheckouts.get(date), schedule.today));
  }
  doubtSeams(schedule, shift);
  schedule.arrivals = unique(
    after
      .filter(({ cancelled }) => !cancelled)
      .flatMap(({ checkIn, formerCheckOuts }) => [checkIn, ...formerCheckOuts]),
  ).sort();
}
