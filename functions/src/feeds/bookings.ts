import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import type { Booking } from '@domain/feeds/stays';
import { LOOKBACK_DAYS, type Schedule } from '@domain/schedule';
import { addDays } from '@domain/time';
import { readAll, table, type Write } from '../data/collections';

/** Reads a schedule's bookings and returns the writes for those that `edit` adds or changes. */
export async function editBookings(
  db: Firestore,
  { place, today }: Schedule,
  edit: (bookings: Booking[]) => Booking[],
): Promise<Write[]> {
  const bookings = table(db, 'bookings');
  const stored = await readAll(
    bookings.where('accommodationId', '==', place.id).where('checkOut', '>=', addDays(today, -LOOKBACK_DAYS)),
  );
  const before = new Map(stored.map((booking) => [booking.id, booking]));
  return edit(stored)
    .filter((booking) => !isDeepStrictEqual(before.get(booking.id), booking))
    .map((booking) => (batch) => batch.set(bookings.doc(booking.id), booking));
}
