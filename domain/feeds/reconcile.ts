import { type Cleaning, isNotStarted } from '../cleaning';
import { addCleaning, cancelCleaning, moveCleaning, reviveCleaning, type Schedule } from '../schedule';
import { type Booking, type Calendar, matchStays, type Stay } from './stays';

function cleaningsOn({ cleanings }: Schedule, date: string): Cleaning[] {
  return cleanings.filter((cleaning) => cleaning.source === 'booking' && cleaning.date === date);
}

const standingOn = (schedule: Schedule, date: string): Cleaning | undefined =>
  cleaningsOn(schedule, date).find((cleaning) => cleaning.status !== 'cancelled');

/** Gives a checkout its cleaning. One that the host cancelled comes back only when the stay is `fresh`. */
function cover(schedule: Schedule, booking: Booking, fresh: boolean): void {
  if (standingOn(schedule, booking.checkOut)) return;
  const cancelled = cleaningsOn(schedule, booking.checkOut);
  if (!fresh && cancelled.some((cleaning) => cleaning.cancelReason === 'host')) return;
  const [earlier] = cancelled;
  if (earlier) {
    reviveCleaning(schedule, earlier);
    earlier.bookingId = booking.id;
  } else {
    addCleaning(schedule, { date: booking.checkOut, bookingId: booking.id });
  }
}

/** Whether this is, for the host, another stay than the one whose cleaning they may have cancelled. */
function isFresh(stay: Stay, booking: Booking | undefined, today: string): boolean {
  if (!booking || booking.cancelled || booking.checkOut !== stay.checkOut) return true;
  return booking.externalUid !== stay.uid && today < booking.checkIn;
}

function toBooking({ place, today, newId }: Schedule, stay: Stay, known: Booking | undefined): Booking {
  // Some feeds cut the nights already spent off a stay. The arrival that was first seen stands.
  const trimmed = known && !known.cancelled && known.checkIn < stay.checkIn && stay.checkIn <= today;
  return {
    id: known?.id ?? newId(),
    accommodationId: place.id,
    hostId: place.hostId,
    externalUid: stay.uid,
    checkIn: trimmed ? known.checkIn : stay.checkIn,
    checkOut: stay.checkOut,
    cancelled: false,
  };
}

/** Moves and cancels the cleanings whose checkouts are no longer where they were. */
function followCheckouts(
  schedule: Schedule,
  calendar: Calendar,
  bookings: Booking[],
  stayOf: Map<Booking, Stay>,
): void {
  const { today, doubts } = schedule;
  const keepsItsDate = (booking: Booking): boolean => {
    const checkOut = stayOf.get(booking)?.checkOut;
    return checkOut ? checkOut === booking.checkOut || checkOut < today : booking.checkOut <= today;
  };
  const live = bookings.filter((booking) => !booking.cancelled);
  const keptDates = new Set(live.filter(keepsItsDate).map((booking) => booking.checkOut));

  // Where two stays shared a cleaning, it goes with one that moved rather than with one that vanished.
  const leaving = new Map<Cleaning, Booking>();
  for (const booking of live.filter(({ checkOut }) => !keptDates.has(checkOut))) {
    const cleaning = standingOn(schedule, booking.checkOut);
    if (!cleaning || !isNotStarted(cleaning)) continue;
    if (!leaving.has(cleaning) || stayOf.has(booking)) leaving.set(cleaning, booking);
  }

  const taken = new Set(
    schedule.cleanings
      .filter((cleaning) => cleaning.source === 'booking' && cleaning.status !== 'cancelled')
      .filter((cleaning) => !leaving.has(cleaning))
      .map((cleaning) => cleaning.date),
  );
  for (const [cleaning, booking] of leaving) {
    const checkOut = stayOf.get(booking)?.checkOut;
    if (!checkOut && booking.checkIn <= today) doubts.set(cleaning.date, 'guest_arrived');
    if (checkOut && checkOut > booking.checkOut && calendar.joinsStays)
      doubts.set(cleaning.date, 'joined_stays');
    if (checkOut && !taken.has(checkOut)) {
      taken.add(checkOut);
      moveCleaning(schedule, cleaning, checkOut);
      cleaning.bookingId = booking.id;
    } else {
      cancelCleaning(cleaning, 'stay_gone');
    }
  }
}

/** Makes the schedule agree with the calendar, and returns the bookings as they now stand. */
export function reconcile(schedule: Schedule, bookings: Booking[], calendar: Calendar): Booking[] {
  const { today } = schedule;
  const stayOf = matchStays(bookings, calendar.stays, today);
  const bookingOf = new Map([...stayOf].map(([booking, stay]) => [stay, booking]));
  followCheckouts(schedule, calendar, bookings, stayOf);

  const result = bookings
    .filter((booking) => !stayOf.has(booking))
    .map((booking) => ({ ...booking, cancelled: booking.cancelled || booking.checkOut > today }));
  for (const stay of calendar.stays) {
    const known = bookingOf.get(stay);
    const isOver = stay.checkOut < today;
    if (isOver && !known) continue;
    const booking = toBooking(schedule, stay, known);
    result.push(booking);
    if (!isOver) cover(schedule, booking, isFresh(stay, known, today));
  }
  return result;
}
