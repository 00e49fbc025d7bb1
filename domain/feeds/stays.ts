import { z } from 'zod';
import { day } from '../fields';
import { instant, orNull, reference } from '../stored';
import type { Day } from '../time';
import type { FeedPlatform } from './platforms';

export const nightsSchema = z.object({ checkIn: day, checkOut: day });
export type Nights = z.output<typeof nightsSchema>;

export interface Stay extends Nights {
  /** Empty where the feed gives none. */
  uid: string;
}

export interface FetchedCalendar {
  platform: FeedPlatform;
  stays: Stay[];
  /** The coming events that are no stay. */
  passedOver: Nights[];
  /** Equal for two calendars with the same events. */
  digest: string;
}

export const bookingSchema = z.object({
  id: reference,
  accommodationId: reference,
  hostId: reference,
  externalUid: z.string(),
  checkIn: day,
  checkOut: day,
  cancelled: z.boolean(),
  calendarId: reference,
  /** Whether it is a range of closed nights, and not known to be one reservation. */
  closedNights: z.boolean().default(false),
  /** Its first night as the feed last had it, which can be after its arrival. */
  listedFrom: orNull(day),
  /** Since when a range has been absent, while it may yet come back. */
  missingSince: orNull(instant),
  /** Where a range used to end, before it grew or swallowed another. */
  formerCheckOuts: z.array(day).default([]),
});
export type Booking = z.output<typeof bookingSchema>;

type Likeness = (booking: Booking, stay: Stay, today: Day) => boolean;

const sameCheckout: Likeness = (booking, stay) => booking.checkOut === stay.checkOut;

const overlap: Likeness = (booking, stay) =>
  booking.checkIn < stay.checkOut && stay.checkIn < booking.checkOut;

// A UID that passes between a finished stay and other nights has been reused, and must not move a cleaning.
const sameUid: Likeness = (booking, stay, today) =>
  stay.uid !== '' &&
  booking.externalUid === stay.uid &&
  (booking.checkOut > today || overlap(booking, stay, today));

const live =
  (likeness: Likeness): Likeness =>
  (booking, stay, today) =>
    !booking.cancelled && likeness(booking, stay, today);

/** Strongest first. The first keeps stays apart in feeds that give several of them one UID. */
const LIKENESSES: Likeness[] = [
  live((...pair) => sameUid(...pair) && sameCheckout(...pair)),
  live(sameUid),
  live(sameCheckout),
  live(overlap),
  sameUid,
  sameCheckout,
];

/** Pairs each known booking with the stay that it has become, if any. */
export function matchStays(bookings: Booking[], stays: Stay[], today: Day): Map<Booking, Stay> {
  const pairs = new Map<Booking, Stay>();
  const free = [...stays];
  for (const alike of LIKENESSES) {
    for (const booking of bookings.filter((candidate) => !pairs.has(candidate))) {
      const index = free.findIndex((stay) => alike(booking, stay, today));
      const [stay] = index < 0 ? [] : free.splice(index, 1);
      if (stay) pairs.set(booking, stay);
    }
  }
  return pairs;
}
